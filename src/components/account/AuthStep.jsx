import { StyleSheet, View } from 'react-native';
import useIsCompactLayout from '../../hooks/useIsCompactLayout';
import useIsKeyboardVisible from '../../hooks/useIsKeyboardVisible';
import AppText from '../common/AppText';
import Logo from '../common/Logo';
import WriteNotice from '../common/WriteNotice';
import NavyHeader from '../layout/NavyHeader';
import ScrollScreen from '../layout/ScrollScreen';
import TopBar from '../layout/TopBar';

/** The layout of each single-question screen between the sign-in and the map. */
export default function AuthStep({
  title,
  message,
  canGoBack = false,
  error,
  footer,
  secondaryContent,
  children,
}) {
  const isKeyboardVisible = useIsKeyboardVisible();
  // The whole header would push the field behind the keyboard.
  const isHeaderCollapsed = useIsCompactLayout() && isKeyboardVisible;

  return (
    <ScrollScreen
      header={
        <NavyHeader
          topBar={canGoBack && <TopBar isOnHeader />}
          style={styles.header}
        >
          {!canGoBack && !isHeaderCollapsed && (
            <View style={styles.logo}>
              <Logo size={44} />
            </View>
          )}
          <AppText role="heading" variant="title" color="onHeader">
            {title}
          </AppText>
          {!isHeaderCollapsed && (
            <AppText color="onHeaderVariant">{message}</AppText>
          )}
        </NavyHeader>
      }
      footer={footer}
      contentStyle={styles.content}
    >
      {children}
      <WriteNotice error={error} />
      {secondaryContent && (
        <View style={styles.secondary}>{secondaryContent}</View>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingHorizontal: 20, paddingVertical: 8 },
  logo: { marginLeft: -8, marginBottom: 4 },
  content: { paddingTop: 22 },
  secondary: { marginTop: 'auto', paddingTop: 12 },
});
