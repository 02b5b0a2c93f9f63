import { useTranslation } from 'react-i18next';
import { useSetPasswordMutation } from '../../api/generated/api';
import PasswordField from '../../components/account/PasswordField';
import SubmitButton from '../../components/common/SubmitButton';
import AppText from '../../components/common/AppText';
import Notice from '../../components/common/Notice';
import WriteNotice from '../../components/common/WriteNotice';
import ScrollScreen from '../../components/layout/ScrollScreen';
import TopBar from '../../components/layout/TopBar';
import useCurrentUser from '../../hooks/useCurrentUser';
import useMagicLinkRequest from '../../hooks/useMagicLinkRequest';
import useSchemaForm from '../../hooks/useSchemaForm';
import useToast from '../../hooks/useToast';
import {
  changePasswordSchema,
  newPasswordSchema,
} from '../../utils/accountSchemas';

const isIncorrectPassword = error => error?.code === 'incorrect_password';

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { email, hasPassword } = useCurrentUser();
  const showToast = useToast();
  const [setPassword, passwordRequest] = useSetPasswordMutation();
  const [sendLink, linkRequest] = useMagicLinkRequest();
  const form = useSchemaForm({
    schema: hasPassword ? changePasswordSchema : newPasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onValid: savePassword,
  });
  const error = [passwordRequest.error, linkRequest.error].find(
    candidate => candidate && !isIncorrectPassword(candidate),
  );

  async function savePassword({ currentPassword, newPassword }) {
    const result = await setPassword({
      setPasswordRequest: {
        currentPassword: currentPassword || null,
        newPassword,
      },
    });
    if (isIncorrectPassword(result.error)) {
      form.setError(
        'currentPassword',
        { message: 'errors:incorrect_password' },
        { shouldFocus: true },
      );
    } else if (!result.error) {
      showToast(t('password.saved'));
      navigation.popTo('Profile');
    }
  }

  return (
    <ScrollScreen
      topBar={
        <TopBar
          title={t(hasPassword ? 'password.changeTitle' : 'password.setTitle')}
        />
      }
      footer={
        <>
          <WriteNotice error={error} />
          <SubmitButton
            label={t('password.submit')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <AppText color="onSurfaceVariant">{t('password.otherDevices')}</AppText>
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <PasswordField
        control={form.control}
        name="newPassword"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      {linkRequest.isSuccess && (
        <Notice tone="success" message={t('checkInbox.message', { email })} />
      )}
      {hasPassword && !linkRequest.isSuccess && (
        <SubmitButton
          label={t('signIn.forgotPassword')}
          variant="text"
          isLoading={linkRequest.isLoading}
          onPress={() => sendLink({ email, purpose: 'reset_password' })}
        />
      )}
    </ScrollScreen>
  );
}
