import { useTranslation } from 'react-i18next';
import { SERVICE_ICONS } from '../../config/services';
import useBudget from '../../hooks/useBudget';
import useConnectorTexts from '../../hooks/useConnectorTexts';
import useFormatters from '../../hooks/useFormatters';
import useClockValue from '../../hooks/useClockValue';
import { joinTexts } from '../../utils/joinTexts';
import { projectBudget } from '../../utils/sessionEstimates';
import { isRunningStatus } from '../../utils/sessionStatus';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import ValueRow from '../common/ValueRow';
import BudgetLeftRow from '../common/BudgetLeftRow';
import LicensePlate from './LicensePlate';

function ChargerRow({ session }) {
  const { t } = useTranslation('sessions');
  const texts = useConnectorTexts();
  const { connector, location } = session;

  return (
    <ListRow
      icon={SERVICE_ICONS.charge}
      tone="charge"
      title={location?.name ?? t('unlistedCharger')}
      subtitle={joinTexts([
        connector && texts.formatType(connector.type),
        connector && texts.formatEvseNumber(connector.evseNumber),
        texts.formatEnergyPrice(session),
        session.origin === 'token' && t('startedWithToken'),
      ])}
    />
  );
}

function ZoneRow({ session }) {
  const { t } = useTranslation('sessions');
  const { location, licensePlate, licensePlateCountryCode } = session;

  return (
    <ListRow
      title={t('map:zoneTitle', { zoneCode: location.zoneCode })}
      subtitle={joinTexts([location.name, location.city], ', ')}
      badge={
        <LicensePlate
          plate={{ licensePlate, countryCode: licensePlateCountryCode }}
        />
      }
    />
  );
}

function ProjectedBudgetRow({ budget, session }) {
  const { t } = useTranslation('sessions');
  const availableCents = useClockValue(
    nowMs => projectBudget(budget, session, nowMs).availableCents,
  );

  return (
    <BudgetLeftRow label={t('budgetAfter')} availableCents={availableCents} />
  );
}

export default function SessionDetails({ session, status }) {
  const { t } = useTranslation('sessions');
  const { formatDayTime } = useFormatters();
  const budget = useBudget(session.type);
  const hasProjection =
    isRunningStatus(status) &&
    projectBudget(budget, session, Date.now()) !== null;

  return (
    <Card hasDividers>
      {session.type === 'charge' ? (
        <ChargerRow session={session} />
      ) : (
        <ZoneRow session={session} />
      )}
      {status === 'active' && session.endsAt && (
        <ValueRow
          label={t('endTime.stopsAt')}
          value={formatDayTime(session.endsAt)}
        />
      )}
      {hasProjection && (
        <ProjectedBudgetRow budget={budget} session={session} />
      )}
    </Card>
  );
}
