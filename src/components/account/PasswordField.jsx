import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormTextField from '../common/FormTextField';
import IconButton from '../common/IconButton';

export default function PasswordField({ name, ...fieldProps }) {
  const { t } = useTranslation('account');
  const [isRevealed, setIsRevealed] = useState(false);
  const isNew = name === 'newPassword';

  return (
    <FormTextField
      name={name}
      label={t(`fields.${name}`)}
      helperText={isNew ? t('fields.newPasswordHelp') : undefined}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
          color="onSurfaceVariant"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
