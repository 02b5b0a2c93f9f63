import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../config/theme';
import useCanClaim from '../../hooks/useCanClaim';
import useIsOnline from '../../hooks/useIsOnline';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Notice from '../common/Notice';
import OfflineNotice from '../common/OfflineNotice';
import Spinner from '../common/Spinner';
import BlockCardSwitch from './BlockCardSwitch';
import WalletAction from './WalletAction';

function WaitingForPayment() {
  const { t } = useTranslation('card');

  return useIsOnline() ? (
    <View style={styles.waiting}>
      <Spinner />
      <AppText variant="bodyStrong" color="primary" style={styles.waitingText}>
        {t('pay.waiting')}
      </AppText>
    </View>
  ) : (
    <OfflineNotice message={t('pay.offline')} />
  );
}

/** The first reason why the driver cannot pay, with the next step; otherwise the waiting state. */
export default function PaymentFooter({ card, budget, wallet }) {
  const { t } = useTranslation('card');
  const navigation = useNavigation();
  const canClaim = useCanClaim();

  if (budget?.availableCents <= 0) {
    return (
      <>
        <Notice tone="error" message={t('errors:budget_exhausted')} />
        <Button
          variant="tonal"
          label={t('transactions:declineActions.openPolicy.label')}
          onPress={() => navigation.navigate('MyPolicy')}
        />
      </>
    );
  }
  if (card.status === 'blocked') {
    return (
      <>
        <OfflineNotice />
        <BlockCardSwitch card={card} />
      </>
    );
  }
  if (wallet.status === 'present') {
    return <WaitingForPayment />;
  }
  if (wallet.status === 'unavailable' && canClaim) {
    return (
      <>
        <Notice
          tone="neutral"
          icon="wallet-outline"
          message={t('pay.claimInstead')}
        />
        <Button
          variant="tonal"
          label={t('transactions:declineActions.createClaim.label')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Expenses' })}
        />
      </>
    );
  }
  return (
    <>
      <OfflineNotice />
      {wallet.status === 'absent' && (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t('pay.addToWalletFirst')}
        </AppText>
      )}
      <WalletAction card={card} wallet={wallet} />
    </>
  );
}

const styles = StyleSheet.create({
  waiting: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  waitingText: { flexShrink: 1 },
});
