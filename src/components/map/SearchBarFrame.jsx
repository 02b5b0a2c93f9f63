import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE } from '../../config/theme';
import useThemedStyles from '../../hooks/useThemedStyles';

/** The floating bar under the status bar, at the same position on the map and in the search. */
export default function SearchBarFrame({ style, children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: insets.top + 8 }, style]}>
      {children}
    </View>
  );
}

const createStyles = ({ colors, shadows, dark }) =>
  StyleSheet.create({
    bar: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: SIZE.screenPadding,
      marginBottom: 6,
      paddingHorizontal: 2,
      borderWidth: 1,
      borderRadius: 26,
      borderColor: dark ? colors.outlineVariant : colors.surface,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
  });
