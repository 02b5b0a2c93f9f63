import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import useFormatters from '../../hooks/useFormatters';
import TextField from '../common/TextField';

// `0,50` and `1.234,56` are invalid while they are being typed, so an error waits for a pause.
const ERROR_DELAY_MS = 500;
const MAX_AMOUNT_LENGTH = 16;

export default function AmountField({ control, availableCents, disabled }) {
  const { t } = useTranslation('claims');
  const { formatEuroCents, formatNumber } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'amount' });
  const [debouncedValue] = useDebounce(field.value, ERROR_DELAY_MS);
  const error = debouncedValue === field.value ? fieldState.error : undefined;

  return (
    <TextField
      isLarge
      ref={field.ref}
      label={t('form.amount')}
      prefix="€"
      placeholder={formatNumber(0, 2, 2)}
      inputMode="decimal"
      maxLength={MAX_AMOUNT_LENGTH}
      readOnly={disabled}
      value={field.value}
      onChangeText={text => field.onChange(text.replace(/^\s*€\s*/, ''))}
      errorText={
        error &&
        t(error.message, {
          text: field.value,
          digits: field.value.replace(/\D/g, ''),
        })
      }
      helperText={
        availableCents > 0
          ? t('form.budgetLeft', { amount: formatEuroCents(availableCents) })
          : undefined
      }
    />
  );
}
