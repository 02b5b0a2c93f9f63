import { useTranslation } from 'react-i18next';
import { getDisplayStatus } from '../../utils/transactions';
import StatusBadge from '../common/StatusBadge';

const STATUS_TONES = {
  pending: 'neutral',
  settled: 'success',
  declined: 'error',
  reversed: 'neutral',
  refunded: 'success',
  submitted: 'primary',
  approved: 'success',
  rejected: 'error',
};

export default function TransactionStatusBadge({ transaction }) {
  const { t } = useTranslation('transactions');
  const status = getDisplayStatus(transaction);
  return (
    <StatusBadge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
  );
}
