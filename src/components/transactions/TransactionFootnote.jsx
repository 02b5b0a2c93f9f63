import { useTranslation } from 'react-i18next';
import { isCountedAsSpent } from '../../utils/transactions';
import AppText from '../common/AppText';

/** Explains an amount that can still change, or that does not count. */
export default function TransactionFootnote({ transaction }) {
  const { t } = useTranslation('transactions');
  if (transaction.status === 'settled') {
    return null;
  }
  return (
    <AppText variant="caption" color="onSurfaceVariant" align="center">
      {isCountedAsSpent(transaction)
        ? t('footnotes.pending', { context: transaction.source })
        : t('footnotes.uncounted')}
    </AppText>
  );
}
