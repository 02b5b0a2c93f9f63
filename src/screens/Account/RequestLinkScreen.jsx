import { useTranslation } from 'react-i18next';
import AuthStep from '../../components/account/AuthStep';
import EmailField from '../../components/account/EmailField';
import SubmitButton from '../../components/common/SubmitButton';
import useMagicLinkRequest from '../../hooks/useMagicLinkRequest';
import useSchemaForm from '../../hooks/useSchemaForm';
import { emailSchema } from '../../utils/accountSchemas';

export default function RequestLinkScreen({ navigation, route }) {
  const { purpose, email: initialEmail = '' } = route.params;
  const { t } = useTranslation('account');
  const [sendLink, { error }] = useMagicLinkRequest();
  const { control, submitForm, isSubmitting } = useSchemaForm({
    schema: emailSchema,
    defaultValues: { email: initialEmail },
    onValid: requestLink,
  });

  async function requestLink({ email }) {
    if (await sendLink({ email, purpose })) {
      navigation.navigate('CheckInbox', { email, purpose });
    }
  }

  return (
    <AuthStep
      canGoBack
      title={t(`requestLink.${purpose}.title`)}
      message={t(`requestLink.${purpose}.message`)}
      error={error}
      footer={
        <SubmitButton
          label={t('requestLink.submit')}
          icon="email-outline"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <EmailField
        autoFocus
        control={control}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </AuthStep>
  );
}
