import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import MetricsCard from '../common/MetricsCard';
import SessionEstimate from './SessionEstimate';
import SessionTimer from './SessionTimer';

export default function SessionMetrics({ session }) {
  const { t } = useTranslation('sessions');
  const { formatDuration, formatEuroCents, formatNumber } = useFormatters();
  const formatWholeMinutes = seconds =>
    formatDuration(seconds - (seconds % 60));

  const metricsOfType =
    session.type === 'charge'
      ? [
          {
            label: t('metrics.time'),
            value: <SessionTimer session={session} />,
          },
          {
            label: t('metrics.power'),
            value:
              session.powerKw === null
                ? '–'
                : t('map:power', { kw: formatNumber(session.powerKw, 1) }),
          },
        ]
      : [
          {
            label: t('metrics.parked'),
            value: (
              <SessionTimer
                session={session}
                formatSeconds={formatWholeMinutes}
              />
            ),
          },
          {
            label: t('metrics.perHour'),
            value:
              session.tariffCentsPerHour === null
                ? t('unknown')
                : formatEuroCents(session.tariffCentsPerHour),
          },
        ];
  const estimate = {
    label: t('metrics.estimate'),
    value: <SessionEstimate session={session} />,
  };

  return <MetricsCard metrics={[...metricsOfType, estimate]} />;
}
