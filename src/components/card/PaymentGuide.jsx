import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { SERVICE_BY_LOCATION_TYPE, SERVICE_ICONS } from '../../config/services';
import useCurrentUser from '../../hooks/useCurrentUser';
import { joinTexts } from '../../utils/joinTexts';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import BudgetLeftRow from '../common/BudgetLeftRow';

/** The location, the budget that is left for it, and how to pay there. */
export default function PaymentGuide({ location, budget, wallet }) {
  const { t } = useTranslation('card');
  const { role } = useCurrentUser();
  const service = SERVICE_BY_LOCATION_TYPE[location.type];
  const walletName = Platform.OS === 'ios' ? 'apple' : 'google';
  const isBudgetExhausted = budget?.availableCents <= 0;

  return (
    <>
      <Card hasDividers>
        <ListRow
          accessible
          icon={SERVICE_ICONS[service]}
          tone={service}
          title={location.name}
          subtitle={joinTexts([location.address, location.city], ', ')}
        />
        {budget && (
          <BudgetLeftRow
            label={t(`common:budget.leftByService.${service}`)}
            availableCents={budget.availableCents}
          />
        )}
      </Card>
      {isBudgetExhausted && (
        <AppText color="onSurfaceVariant" align="center">
          {t('pay.budgetHint', { context: role })}
        </AppText>
      )}
      {!isBudgetExhausted && wallet.status !== 'unavailable' && (
        <Card hasDividers>
          <ListRow
            accessible
            icon="cellphone"
            title={t('pay.open.title')}
            subtitle={t(`pay.open.${walletName}`)}
          />
          <ListRow
            accessible
            icon="contactless-payment"
            title={t('pay.tap.title')}
            subtitle={t(`pay.tap.${service}`)}
          />
        </Card>
      )}
    </>
  );
}
