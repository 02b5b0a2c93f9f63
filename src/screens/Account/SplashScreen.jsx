import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StatusBar, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../../components/common/AppText';
import Logo from '../../components/common/Logo';

/** Continues the native launch screen while the sign-in state is unknown. */
export default function SplashScreen({ message }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.screen, { backgroundColor: colors.header }]}>
      <StatusBar barStyle="light-content" />
      <Logo size={100} />
      <View style={styles.progress}>
        <ActivityIndicator
          aria-label={t('loading')}
          color={colors.onHeaderVariant}
        />
        {message && (
          <AppText color="onHeaderVariant" align="center">
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  progress: { position: 'absolute', top: '66%', left: 24, right: 24, gap: 12 },
});
