import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Mounted while open: a dialog on Android, a calendar on iOS. Dates are local YYYY-MM-DD. */
export default function DatePicker({ value, locale, onChange, onDismiss }) {
  // Android resets its dialog whenever a callback's identity changes.
  const callbacksRef = useRef(null);
  useEffect(() => {
    callbacksRef.current = { onChange, onDismiss };
  });
  const handleValueChange = useCallback((event, date) => {
    callbacksRef.current.onChange(dayjs(date).format('YYYY-MM-DD'));
  }, []);
  const handleDismiss = useCallback(() => callbacksRef.current.onDismiss(), []);
  const { colors } = useTheme();

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={dayjs(value).toDate()}
      locale={locale}
      accentColor={colors.primary}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
