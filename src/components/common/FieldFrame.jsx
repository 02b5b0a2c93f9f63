import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/theme';
import useThemedStyles from '../../hooks/useThemedStyles';

/** The outline of a form field. It is an overlay, so its width never shifts the content. */
export default function FieldFrame({ isFocused = false, hasError, children }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.frame}>
      {children}
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.outline,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}
      />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      minHeight: 58,
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: 4,
      borderRadius: RADIUS.input,
      backgroundColor: colors.surface,
    },
    outline: {
      borderWidth: 1,
      borderRadius: RADIUS.input,
      borderColor: colors.outline,
      pointerEvents: 'none',
    },
    focused: { borderWidth: 2, borderColor: colors.primary },
    invalid: { borderColor: colors.error },
  });
