import useFormatters from '../../hooks/useFormatters';
import useTransactionTexts from '../../hooks/useTransactionTexts';
import { isCountedAsSpent } from '../../utils/transactions';
import AmountHero from '../layout/AmountHero';
import { getTransactionIcon } from './transactionIcon';

function getIconProps(transaction, isReceipt) {
  if (transaction.status === 'declined') {
    return {
      icon: 'exclamation-thick',
      iconColor: 'onDanger',
      iconBackground: 'danger',
    };
  }
  if (isReceipt && isCountedAsSpent(transaction)) {
    return { icon: 'check', iconColor: 'onAccent', iconBackground: 'accent' };
  }
  return { icon: getTransactionIcon(transaction).icon };
}

export default function TransactionHero({ transaction, isReceipt }) {
  const { formatDayTime, formatEuroCents } = useFormatters();
  const { title } = useTransactionTexts(transaction);

  return (
    <AmountHero
      {...getIconProps(transaction, isReceipt)}
      amount={formatEuroCents(transaction.amountCents)}
      hasStrikethrough={!isCountedAsSpent(transaction)}
      title={title}
      subtitle={formatDayTime(transaction.occurredAt)}
    />
  );
}
