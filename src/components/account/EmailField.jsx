import { useTranslation } from 'react-i18next';
import FormTextField from '../common/FormTextField';

export default function EmailField(fieldProps) {
  const { t } = useTranslation('account');

  return (
    <FormTextField
      name="email"
      label={t('fields.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      textContentType="username"
      {...fieldProps}
    />
  );
}
