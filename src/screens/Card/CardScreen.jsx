import { useTranslation } from 'react-i18next';
import {
  useGetCardQuery,
  useGetChargeTokenQuery,
} from '../../api/generated/api';
import BlockCardSwitch from '../../components/card/BlockCardSwitch';
import ChargeTokenSection from '../../components/card/ChargeTokenSection';
import PaymentCard, {
  HEADER_OVERLAP,
  PaymentCardSkeleton,
} from '../../components/card/PaymentCard';
import WalletAction from '../../components/card/WalletAction';
import QueryState from '../../components/common/QueryState';
import StaleNotice from '../../components/common/StaleNotice';
import NavyHeader from '../../components/layout/NavyHeader';
import ScrollScreen from '../../components/layout/ScrollScreen';
import useSessionBarInset from '../../hooks/useSessionBarInset';
import useWallet from '../../hooks/useWallet';

export default function CardScreen() {
  const { t } = useTranslation();
  const bottomInset = useSessionBarInset();
  const cardQuery = useGetCardQuery();
  const tokenQuery = useGetChargeTokenQuery();
  const wallet = useWallet(cardQuery.currentData);
  const hasFailed = cardQuery.isError && !cardQuery.currentData;

  return (
    <ScrollScreen
      header={
        <NavyHeader
          title={t('tabs.Card')}
          overlap={hasFailed ? 0 : HEADER_OVERLAP}
        />
      }
      bottomInset={bottomInset}
      onRefresh={() => Promise.all([cardQuery.refetch(), tokenQuery.refetch()])}
    >
      <QueryState query={cardQuery} skeleton={<PaymentCardSkeleton />}>
        {card => (
          <>
            <PaymentCard card={card} />
            <StaleNotice query={cardQuery} message={t('card:card.offline')} />
            <WalletAction card={card} wallet={wallet} />
            <BlockCardSwitch card={card} />
            <ChargeTokenSection query={tokenQuery} />
          </>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
