import { StyleSheet } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import AppText from './AppText';

export default function FieldMessage({ errorText, helperText }) {
  useAnnouncement(errorText);

  if (!errorText && !helperText) {
    return null;
  }

  return (
    <AppText
      role={errorText ? 'alert' : undefined}
      variant="caption"
      color={errorText ? 'error' : 'onSurfaceVariant'}
      style={styles.message}
    >
      {errorText || helperText}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 4, paddingTop: 5 },
});
