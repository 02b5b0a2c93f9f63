import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ScreenFooter from '../../components/layout/ScreenFooter';

/** Shown after a render error or a failed launch. It depends on neither navigation nor the API. */
export default function RecoveryScreen({ onRetry, onSignIn }) {
  const { t } = useTranslation('account');
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, backgroundColor: colors.background },
      ]}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="car-wrench"
          title={t('recovery.title')}
          message={t('recovery.message')}
        />
      </ScrollView>
      <ScreenFooter>
        <Button
          label={t('recovery.restart')}
          icon="refresh"
          onPress={() => onRetry()}
        />
        {onSignIn && (
          <Button
            label={t('recovery.signIn')}
            variant="text"
            onPress={() => onSignIn()}
          />
        )}
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
