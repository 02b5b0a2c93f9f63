import { useTranslation } from 'react-i18next';
import { useRequestMagicLinkMutation } from '../../api/generated/api';
import AuthStep from '../../components/account/AuthStep';
import EmailField from '../../components/account/EmailField';
import SubmitButton from '../../components/common/SubmitButton';
import useSchemaForm from '../../hooks/useSchemaForm';
import { emailSchema } from '../../utils/accountSchemas';

export default function RequestLinkScreen({ navigation, route }) {
  const { purpose, email: initialEmail = '' } = route.params;
  const { t, i18n } = useTranslation('account');
  const [requestMagicLink, { error }] = useRequestMagicLinkMutation();
  const { control, submitForm, isSubmitting } = useSchemaForm({
    schema: emailSchema,
    defaultValues: { email: initialEmail },
    onValid: sendLink,
  });

  async function sendLink({ email }) {
    const result = await requestMagicLink({
      magicLinkRequest: { email, purpose, locale: i18n.language },
    });
    if (!result.error) {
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
