import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField from './TextField';

/** A TextField bound to react-hook-form. Validation messages are i18n keys with their namespace. */
export default function FormTextField({ control, name, ...fieldProps }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorText={fieldState.error && t(fieldState.error.message)}
      {...fieldProps}
    />
  );
}
