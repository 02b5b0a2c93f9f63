import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import ValueRow from '../common/ValueRow';

export default function BudgetLeftRow({ budget: { service, availableCents } }) {
  const { t } = useTranslation('transactions');
  const { formatEuroCents } = useFormatters();
  return (
    <ValueRow
      label={t(`facts.budgetLeft.${service}`)}
      value={
        availableCents > 0
          ? formatEuroCents(availableCents)
          : t('common:budget.usedUp')
      }
    />
  );
}
