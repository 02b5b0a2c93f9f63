import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import useNow from '../../hooks/useNow';
import { estimateCostCents } from '../../utils/sessionEstimates';

/** Text content that re-renders alone on each tick. */
export default function SessionEstimate({ session }) {
  const { t } = useTranslation('sessions');
  const { formatEuroCents } = useFormatters();
  const costCents = estimateCostCents(session, useNow());

  return costCents === null
    ? t('unknown')
    : formatEuroCents(costCents, { currency: session.currency });
}
