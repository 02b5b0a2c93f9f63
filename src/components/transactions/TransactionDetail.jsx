import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useTransactionMetrics from '../../hooks/useTransactionMetrics';
import ReceiptImage from '../claims/ReceiptImage';
import Button from '../common/Button';
import MetricsCard from '../common/MetricsCard';
import DeclineNotice from './DeclineNotice';
import TransactionFacts from './TransactionFacts';
import TransactionFootnote from './TransactionFootnote';
import TransactionLocation from './TransactionLocation';

export default function TransactionDetail({ transaction }) {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();
  const metrics = useTransactionMetrics(transaction);
  const { claimId, declineReason } = transaction;

  return (
    <>
      {declineReason && <DeclineNotice reason={declineReason} />}
      {metrics.length > 0 && <MetricsCard metrics={metrics} />}
      <TransactionFacts transaction={transaction} />
      <TransactionLocation transaction={transaction} />
      <TransactionFootnote transaction={transaction} />
      {claimId && (
        <>
          <Button
            variant="tonal"
            label={t('openClaim')}
            onPress={() => navigation.navigate('ClaimDetail', { claimId })}
          />
          <ReceiptImage claimId={claimId} />
        </>
      )}
    </>
  );
}
