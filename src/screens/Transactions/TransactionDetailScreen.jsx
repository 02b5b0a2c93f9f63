import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import QueryState from '../../components/common/QueryState';
import StaleNotice from '../../components/common/StaleNotice';
import {
  AMOUNT_HERO_OVERLAP,
  AmountHeroSkeleton,
} from '../../components/layout/AmountHero';
import NavyHeader from '../../components/layout/NavyHeader';
import ScrollScreen from '../../components/layout/ScrollScreen';
import TopBar from '../../components/layout/TopBar';
import TransactionDetail from '../../components/transactions/TransactionDetail';
import TransactionHero from '../../components/transactions/TransactionHero';
import useTransaction from '../../hooks/useTransaction';

/** With `isReceipt`, this is the confirmation that follows a session or a card payment. */
export default function TransactionDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { transactionId, isReceipt = false } = route.params;
  const query = useTransaction(transactionId);

  const hero = query.currentData ? (
    <TransactionHero transaction={query.currentData} isReceipt={isReceipt} />
  ) : (
    !query.isError && <AmountHeroSkeleton />
  );

  return (
    <ScrollScreen
      onRefresh={query.refetch}
      header={
        <NavyHeader
          overlap={hero ? AMOUNT_HERO_OVERLAP : 0}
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
