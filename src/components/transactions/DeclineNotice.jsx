import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useCanClaim from '../../hooks/useCanClaim';
import useCurrentUser from '../../hooks/useCurrentUser';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';

const ACTION_BY_REASON = {
  budget_exhausted: 'openPolicy',
  card_blocked: 'openCard',
  issuer_declined: 'createClaim',
  merchant_not_supported: 'createClaim',
  region_not_allowed: 'openPolicy',
  service_not_allowed: 'openPolicy',
};

/** Why a payment was declined, and what the driver can do next. */
export default function DeclineNotice({ reason }) {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();
  const canClaim = useCanClaim();
  const { role } = useCurrentUser();
  const preferredAction = ACTION_BY_REASON[reason];
  const action =
    preferredAction === 'createClaim' && !canClaim
      ? 'openPolicy'
      : preferredAction;

  const handlersByAction = {
    openPolicy: () => navigation.navigate('MyPolicy'),
    openCard: () => navigation.popTo('Tabs', { screen: 'Card' }),
    createClaim: () => navigation.popTo('Tabs', { screen: 'Expenses' }),
  };

  return (
    <Card isPadded style={styles.card}>
      <AppText role="alert" variant="label" color="error">
        {t(`declineReasons.${reason}.title`)}
      </AppText>
      <AppText color="onSurfaceVariant">
        {t(`declineReasons.${reason}.message`)}{' '}
        {t(`declineActions.${action}.message`, { context: role })}
      </AppText>
      <Button
        variant="tonal"
        size="small"
        label={t(`declineActions.${action}.label`)}
        onPress={handlersByAction[action]}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  button: { marginTop: 8 },
});
