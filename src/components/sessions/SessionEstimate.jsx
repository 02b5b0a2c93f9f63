import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import useClockValue from '../../hooks/useClockValue';
import { estimateCostCents } from '../../utils/sessionEstimates';

/** Text content that re-renders alone when time changes the estimate. */
export default function SessionEstimate({ session }) {
  const { t } = useTranslation('sessions');
  const { formatEuroCents } = useFormatters();
  const costCents = useClockValue(nowMs => estimateCostCents(session, nowMs));

  return costCents === null
    ? t('unknown')
    : formatEuroCents(costCents, { currency: session.currency });
}
