import { StatusBar, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../../components/common/AppText';
import Logo from '../../components/common/Logo';
import Spinner from '../../components/common/Spinner';

/** Continues the native launch screen while the sign-in state is unknown. */
export default function SplashScreen({ message }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.screen, { backgroundColor: colors.header }]}>
      <StatusBar barStyle="light-content" />
      <Logo size={100} />
      <View style={styles.progress}>
        <Spinner color="onHeaderVariant" />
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
