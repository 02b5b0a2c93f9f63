import { useTranslation } from 'react-i18next';
import { SERVICE_BY_LOCATION_TYPE, SERVICE_ICONS } from '../../config/services';
import useBudget from '../../hooks/useBudget';
import useFormatters from '../../hooks/useFormatters';
import useWallet from '../../hooks/useWallet';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import OfflineNotice from '../common/OfflineNotice';
import ValueRow from '../common/ValueRow';
import BlockCardSwitch from './BlockCardSwitch';
import PaymentSteps from './PaymentSteps';
import WalletAction from './WalletAction';

/** The first obstacle to paying at `location` with its remedy, or else how to pay. */
export default function PaymentGuide({ card, location }) {
  const { t } = useTranslation('card');
  const { formatEuroCents } = useFormatters();
  const service = SERVICE_BY_LOCATION_TYPE[location.type];
  const budget = useBudget(service);
  const wallet = useWallet(card);

  function renderNextStep() {
    if (budget?.availableCents <= 0) {
      return (
        <>
          <Notice tone="error" message={t('errors:budget_exhausted')} />
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {t('pay.budgetHint')}
          </AppText>
        </>
      );
    }
    if (card.status === 'active' && wallet.status === 'present') {
      return <PaymentSteps service={service} />;
    }
    return (
      <>
        <OfflineNotice />
        {card.status === 'blocked' && <BlockCardSwitch card={card} />}
        {card.status === 'active' && wallet.status === 'absent' && (
          <AppText color="onSurfaceVariant" align="center">
            {t('pay.addToWalletFirst')}
          </AppText>
        )}
        <WalletAction card={card} wallet={wallet} />
      </>
    );
  }

  return (
    <>
      <Card hasDividers>
        <ListRow
          accessible
          icon={SERVICE_ICONS[service]}
          tone={service}
          title={location.name}
          subtitle={[location.address, location.city]
            .filter(Boolean)
            .join(', ')}
        />
        {budget?.availableCents > 0 && (
          <ValueRow
            label={t(`transactions:facts.budgetLeft.${service}`)}
            value={formatEuroCents(budget.availableCents)}
          />
        )}
      </Card>
      {renderNextStep()}
    </>
  );
}
