import { useIsFocused } from '@react-navigation/native';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useThemedStyles from '../../hooks/useThemedStyles';
import HeaderCircle from './HeaderCircle';
import ScreenFooter from './ScreenFooter';

/**
 * The root of every screen. The `navy` variant is for content that starts with a NavyHeader: it
 * keeps the status bar's background navy after the header has scrolled away.
 */
export default function Screen({
  variant = 'plain',
  avoidsKeyboard = true,
  footer,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const { dark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isNavy = variant === 'navy';

  return (
    // Edge-to-edge Android does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isFocused && avoidsKeyboard}
      style={styles.screen}
    >
      {isFocused && (
        <StatusBar
          barStyle={isNavy || dark ? 'light-content' : 'dark-content'}
        />
      )}
      <View style={styles.content}>{children}</View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
      {isNavy && (
        <View style={[styles.statusBarBackground, { height: insets.top }]}>
          <HeaderCircle corner="topRight" />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flex: 1 },
    statusBarBackground: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      overflow: 'hidden',
      backgroundColor: colors.header,
    },
  });
