import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useIsOnline from '../../hooks/useIsOnline';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import OfflineNotice from '../common/OfflineNotice';

export default function PaymentSteps({ service }) {
  const { t } = useTranslation('card');
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  return (
    <>
      <Card hasDividers>
        <ListRow
          accessible
          icon="cellphone"
          title={t('pay.open.title')}
          subtitle={t(
            `pay.open.${Platform.select({ ios: 'apple', default: 'google' })}`,
          )}
        />
        <ListRow
          accessible
          icon="contactless-payment"
          title={t('pay.tap.title')}
          subtitle={t(`pay.tap.${service}`)}
        />
      </Card>
      <OfflineNotice message={t('pay.offline')} />
      {isOnline && (
        <View style={styles.waiting}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText color="onSurfaceVariant" style={styles.waitingText}>
            {t('pay.waiting')}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  waiting: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingVertical: 8,
  },
  waitingText: { flexShrink: 1 },
});
