import { useTranslation } from 'react-i18next';
import FormTextField from '../common/FormTextField';

export default function NameField(fieldProps) {
  const { t } = useTranslation('account');

  return (
    <FormTextField
      name="name"
      label={t('fields.name')}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
