import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import QueryState from '../../components/common/QueryState';
import StaleNotice from '../../components/common/StaleNotice';
import NavyHeader from '../../components/layout/NavyHeader';
import ScrollScreen from '../../components/layout/ScrollScreen';
import TopBar from '../../components/layout/TopBar';
import TransactionDetail from '../../components/transactions/TransactionDetail';
import TransactionHero, {
  TransactionHeroSkeleton,
} from '../../components/transactions/TransactionHero';
import useTransaction from '../../hooks/useTransaction';

const CARD_OVERLAP = 44;

/** With `isReceipt`, this is the confirmation that follows a session or a card payment. */
export default function TransactionDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { transactionId, isReceipt = false } = route.params;
  const query = useTransaction(transactionId);

  const hero = query.currentData ? (
    <TransactionHero transaction={query.currentData} isReceipt={isReceipt} />
  ) : (
    !query.isError && <TransactionHeroSkeleton />
  );

  return (
    <ScrollScreen
      onRefresh={query.refetch}
      header={
        <NavyHeader
          overlap={hero ? CARD_OVERLAP : 0}
          topBar={
            <TopBar isOnHeader navigationIcon={isReceipt ? 'close' : 'back'} />
          }
        >
          {hero}
        </NavyHeader>
      }
      footer={
        isReceipt && (
          <Button
            label={t('actions.done')}
            onPress={() => navigation.goBack()}
          />
        )
      }
    >
      <QueryState query={query}>
        {transaction => <TransactionDetail transaction={transaction} />}
      </QueryState>
      <StaleNotice query={query} />
    </ScrollScreen>
  );
}
