import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE } from '../../config/theme';
import useIsKeyboardVisible from '../../hooks/useIsKeyboardVisible';

/** Holds the primary actions above the home indicator, or directly above the keyboard. */
export default function ScreenFooter({ style, children }) {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: Math.max(bottomInset + 4, 14) },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingHorizontal: SIZE.screenPadding, paddingTop: 10 },
});
