import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useIsCompactLayout from '../../hooks/useIsCompactLayout';
import useIsKeyboardVisible from '../../hooks/useIsKeyboardVisible';
import AppText from '../common/AppText';
import Logo from '../common/Logo';
import NavyHeader from '../layout/NavyHeader';

/** Shrinks on small phones and while typing, so that the whole form stays visible. */
export default function SignInHeader() {
  const { t } = useTranslation('account');
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useIsCompactLayout() || isKeyboardVisible;

  return (
    <NavyHeader style={[styles.content, !isCompact && styles.tallContent]}>
      <View style={isCompact ? styles.inlineBrand : styles.stackedBrand}>
        <View style={styles.logo}>
          <Logo size={isCompact ? 44 : 56} />
        </View>
        <AppText role="heading" variant="figure" color="onHeader">
          {t('appName')}
        </AppText>
      </View>
      {!isKeyboardVisible && (
        <AppText variant="input" color="onHeaderVariant" style={styles.tagline}>
          {t('signIn.tagline')}
        </AppText>
      )}
    </NavyHeader>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingHorizontal: 24, paddingTop: 8 },
  tallContent: { paddingTop: 48, paddingBottom: 20 },
  inlineBrand: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  stackedBrand: { gap: 12 },
  logo: { marginLeft: -8 },
  tagline: { lineHeight: 24 },
});
