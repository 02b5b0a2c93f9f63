import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import useFormatters from '../../hooks/useFormatters';
import usePlatform from '../../hooks/usePlatform';
import { addDays, getAmsterdamDate } from '../../utils/dates';
import PickerField from './PickerField';

/** A `YYYY-MM-DD` field of a react-hook-form, which opens the platform's date picker. */
export default function FormDateField({ control, name, label, disabled }) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = usePlatform();
  const { formatDate, formatDay } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getAmsterdamDate();
  const hasRelativeName = [
    addDays(today, -1),
    today,
    addDays(today, 1),
  ].includes(field.value);

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function selectDate(date) {
    setIsPickerOpen(false);
    field.onChange(date);
  }

  return (
    <>
      <PickerField
        label={label}
        value={
          hasRelativeName
            ? `${formatDay(field.value)}, ${formatDate(field.value)}`
            : formatDate(field.value)
        }
        icon="calendar-blank-outline"
        errorText={fieldState.error && t(fieldState.error.message)}
        disabled={disabled}
        onPress={togglePicker}
      />
      {isPickerOpen && (
        <DatePicker
          value={field.value}
          locale={i18n.language}
          onChange={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
