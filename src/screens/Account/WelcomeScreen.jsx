import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useUpdateMeMutation } from '../../api/generated/api';
import AuthStep from '../../components/account/AuthStep';
import NameField from '../../components/account/NameField';
import SubmitButton from '../../components/common/SubmitButton';
import Button from '../../components/common/Button';
import useSchemaForm from '../../hooks/useSchemaForm';
import { signOut } from '../../services/auth';
import { nameSchema } from '../../utils/accountSchemas';

export default function WelcomeScreen() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const [updateMe, { error }] = useUpdateMeMutation();
  const { control, submitForm, isSubmitting } = useSchemaForm({
    schema: nameSchema,
    defaultValues: { name: '' },
    onValid: values => updateMe({ updateUserRequest: values }),
  });

  return (
    <AuthStep
      title={t('welcome.title')}
      message={t('welcome.message')}
      error={error}
      footer={
        <SubmitButton
          label={t('common:actions.continue')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
      secondaryContent={
        <Button
          label={t('signOut.action')}
          variant="text"
          size="small"
          onPress={() => dispatch(signOut())}
        />
      }
    >
      <NameField autoFocus control={control} onSubmitEditing={submitForm} />
    </AuthStep>
  );
}
