import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCardQuery, useGetLocationQuery } from '../../api/generated/api';
import PaymentCard, {
  HEADER_OVERLAP,
  PaymentCardSkeleton,
} from '../../components/card/PaymentCard';
import PaymentFooter from '../../components/card/PaymentFooter';
import PaymentGuide from '../../components/card/PaymentGuide';
import ListSkeleton from '../../components/common/ListSkeleton';
import QueryState from '../../components/common/QueryState';
import NavyHeader from '../../components/layout/NavyHeader';
import ScrollScreen from '../../components/layout/ScrollScreen';
import TopBar from '../../components/layout/TopBar';
import { SERVICE_BY_LOCATION_TYPE } from '../../config/services';
import useBudget from '../../hooks/useBudget';
import useMapFilters from '../../hooks/useMapFilters';
import useNewCardPayment from '../../hooks/useNewCardPayment';
import usePlatform from '../../hooks/usePlatform';
import useWallet from '../../hooks/useWallet';
import { showOverTabs } from '../../utils/navigationActions';

export default function PayWithCardScreen({ navigation, route }) {
  const { t } = useTranslation('card');
  const { haptics } = usePlatform();
  const cardQuery = useGetCardQuery();
  const wallet = useWallet(cardQuery.currentData);
  const { activeFilters } = useMapFilters();
  // With the filters, this is Location Detail's cache entry, so it needs no connection.
  const locationQuery = useGetLocationQuery({
    locationId: route.params.locationId,
    ...activeFilters,
  });
  const budget = useBudget(
    SERVICE_BY_LOCATION_TYPE[locationQuery.currentData?.type],
  );
  const payment = useNewCardPayment();
  const isFocused = useIsFocused();
  const hasFailed = cardQuery.isError && !cardQuery.currentData;

  // `replace` replaces the focused screen, whichever screen calls it.
  useEffect(() => {
    if (!payment || !isFocused) {
      return;
    }
    const params = { transactionId: payment.id, isReceipt: true };
    if (payment.status === 'declined') {
      haptics.triggerFeedback('error');
      navigation.replace('TransactionDetail', params);
    } else {
      haptics.triggerFeedback('success');
      navigation.dispatch(showOverTabs('TransactionDetail', params));
    }
  }, [haptics, isFocused, navigation, payment]);

  return (
    <ScrollScreen
      footer={
        cardQuery.currentData && (
          <PaymentFooter
            card={cardQuery.currentData}
            budget={budget}
            wallet={wallet}
          />
        )
      }
      header={
        <NavyHeader
          overlap={hasFailed ? 0 : HEADER_OVERLAP}
          topBar={
            <TopBar isOnHeader title={t('pay.title')} navigationIcon="close" />
          }
        />
      }
    >
      <QueryState query={cardQuery} skeleton={<PaymentCardSkeleton />}>
        {card => (
          <>
            <PaymentCard card={card} />
            <QueryState
              query={locationQuery}
              skeleton={<ListSkeleton rowCount={2} />}
            >
              {location => (
                <PaymentGuide
                  location={location}
                  budget={budget}
                  wallet={wallet}
                />
              )}
            </QueryState>
          </>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
