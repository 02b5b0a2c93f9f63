import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSetPasswordMutation } from '../../api/generated/api';
import AuthStep from '../../components/account/AuthStep';
import PasswordField from '../../components/account/PasswordField';
import SubmitButton from '../../components/common/SubmitButton';
import Button from '../../components/common/Button';
import useSchemaForm from '../../hooks/useSchemaForm';
import useToast from '../../hooks/useToast';
import { passwordResetEnded } from '../../store/slices/authSlice';
import { newPasswordSchema } from '../../utils/accountSchemas';

export default function ResetPasswordScreen() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const showToast = useToast();
  const [setPassword, { error }] = useSetPasswordMutation();
  const { control, submitForm, isSubmitting } = useSchemaForm({
    schema: newPasswordSchema,
    defaultValues: { newPassword: '' },
    onValid: savePassword,
  });

  async function savePassword(values) {
    const result = await setPassword({ setPasswordRequest: values });
    if (!result.error) {
      showToast(t('password.saved'));
      dispatch(passwordResetEnded());
    }
  }

  // The server asks for the current password again once the reset link's time limit has passed.
  const hasResetExpired = error?.code === 'incorrect_password';

  return (
    <AuthStep
      title={t('password.resetTitle')}
      message={t('password.otherDevices')}
      error={hasResetExpired ? { code: 'invalid_magic_link' } : error}
      footer={
        <SubmitButton
          label={t('password.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
      secondaryContent={
        <Button
          label={t('password.skip')}
          variant="text"
          size="small"
          onPress={() => dispatch(passwordResetEnded())}
        />
      }
    >
      <PasswordField
        autoFocus
        control={control}
        name="newPassword"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </AuthStep>
  );
}
