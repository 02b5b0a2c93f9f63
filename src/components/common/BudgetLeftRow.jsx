import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import AppText from './AppText';
import ValueRow from './ValueRow';

export default function BudgetLeftRow({ label, availableCents, style }) {
  const { t } = useTranslation();
  const { formatEuroCents } = useFormatters();
  const isUsedUp = availableCents <= 0;

  return (
    <ValueRow label={label} style={style}>
      <AppText variant="bodyStrong" color={isUsedUp ? 'error' : 'onSurface'}>
        {isUsedUp ? t('budget.usedUp') : formatEuroCents(availableCents)}
      </AppText>
    </ValueRow>
  );
}
