import { useTranslation } from 'react-i18next';
import useBudget from '../../hooks/useBudget';
import useFormatters from '../../hooks/useFormatters';
import Card from '../common/Card';
import ValueRow from '../common/ValueRow';
import BudgetLeftRow from '../common/BudgetLeftRow';
import TransactionStatusBadge from './TransactionStatusBadge';

export default function TransactionFacts({ transaction }) {
  const { t } = useTranslation('transactions');
  const { formatEuroCents, formatMonth } = useFormatters();
  const {
    amountCents,
    budgetMonth,
    fuelType,
    occurredAt,
    service,
    source,
    vatCents,
  } = transaction;
  const budget = useBudget(service);

  return (
    <Card hasDividers>
      <ValueRow label={t('facts.status')}>
        <TransactionStatusBadge transaction={transaction} />
      </ValueRow>
      {fuelType && (
        <ValueRow
          label={t('facts.fuelType')}
          value={t(`map:fuels.${fuelType}`, fuelType)}
        />
      )}
      {vatCents !== null && (
        <ValueRow
          label={t('facts.excludingVat')}
          value={formatEuroCents(amountCents - vatCents)}
        />
      )}
      {vatCents !== null && (
        <ValueRow label={t('facts.vat')} value={formatEuroCents(vatCents)} />
      )}
      <ValueRow label={t('facts.source')} value={t(`sources.${source}`)} />
      {formatMonth(budgetMonth) !== formatMonth(occurredAt) && (
        <ValueRow
          label={t('facts.budgetMonth')}
          value={formatMonth(budgetMonth)}
        />
      )}
      {budget?.periodStart === budgetMonth && (
        <BudgetLeftRow
          label={t(`common:budget.leftByService.${service}`)}
          availableCents={budget.availableCents}
        />
      )}
    </Card>
  );
}
