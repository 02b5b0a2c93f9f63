import { useTranslation } from 'react-i18next';
import { SERVICE_ICONS } from '../../config/services';
import useBudget from '../../hooks/useBudget';
import useFormatters from '../../hooks/useFormatters';
import useNow from '../../hooks/useNow';
import { formatTimer } from '../../utils/durations';
import { joinTexts } from '../../utils/joinTexts';
import { getElapsedSeconds, projectBudget } from '../../utils/sessionEstimates';
import { isFailedStatus } from '../../utils/sessionStatus';
import LabelledRing from './LabelledRing';

const STATUS_ICONS = {
  startFailed: 'alert',
  stopFailed: 'alert',
  cancelled: 'cancel',
  ended: 'check-bold',
};

/** Returns the ring's `progress` and `caption` for the share of the budget, if that is known. */
function useBudgetGauge(session, nowMs) {
  const { t } = useTranslation('sessions');
  const projection = projectBudget(useBudget(session.type), session, nowMs);
  if (!projection) {
    return {};
  }
  const percent = Math.round(projection.spentFraction * 100);
  return {
    progress: projection.spentFraction,
    caption: t('ring.budget', { percent }),
  };
}

function ChargingRing({ session }) {
  const { t } = useTranslation('sessions');
  const { formatNumber } = useFormatters();
  const budgetGauge = useBudgetGauge(session, Date.now());
  const percent = session.batteryPercent;
  const gauge =
    percent === null
      ? budgetGauge
      : { progress: percent / 100, caption: t('ring.battery', { percent }) };

  return (
    <LabelledRing
      kind="energy"
      icon={SERVICE_ICONS.charge}
      value={session.kwh === null ? '–' : formatNumber(session.kwh, 1, 1)}
      caption={joinTexts(['kWh', gauge.caption])}
      progress={gauge.progress}
    />
  );
}

function ParkingRing({ session }) {
  const { t } = useTranslation('sessions');
  const { formatDuration } = useFormatters();
  const nowMs = useNow();
  const budgetGauge = useBudgetGauge(session, nowMs);
  const elapsedSeconds = getElapsedSeconds(session, nowMs);

  function getRemainingTimeGauge() {
    const remainingSeconds = Math.max(
      0,
      (Date.parse(session.endsAt) - nowMs) / 1000,
    );
    return {
      progress: remainingSeconds / (elapsedSeconds + remainingSeconds),
      caption: t('ring.remaining', {
        duration: formatDuration(remainingSeconds),
      }),
    };
  }

  const gauge = session.endsAt ? getRemainingTimeGauge() : budgetGauge;
  return (
    <LabelledRing
      kind="timer"
      icon={SERVICE_ICONS.park}
      value={formatTimer(elapsedSeconds)}
      {...gauge}
    />
  );
}

export default function SessionRing({ session, status }) {
  const { t } = useTranslation('sessions');

  if (status === 'active') {
    return session.type === 'charge' ? (
      <ChargingRing session={session} />
    ) : (
      <ParkingRing session={session} />
    );
  }
  return (
    <LabelledRing
      kind="status"
      icon={STATUS_ICONS[status] ?? SERVICE_ICONS[session.type]}
      color={
        isFailedStatus(status) || status === 'cancelled'
          ? 'onHeaderError'
          : 'accent'
      }
      value={t(`${session.type}.status.${status}`)}
      progress={status === 'cancelled' ? 0 : 1}
      isIndeterminate={status === 'starting' || status === 'stopping'}
    />
  );
}
