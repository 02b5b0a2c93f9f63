import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ClaimDetails from '../../components/claims/ClaimDetails';
import ClaimHero from '../../components/claims/ClaimHero';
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
import useCanClaim from '../../hooks/useCanClaim';
import useClaim from '../../hooks/useClaim';
import { prepareCorrection } from '../../services/claimCorrections';

export default function ClaimDetailScreen({ navigation, route }) {
  const { t } = useTranslation('claims');
  const dispatch = useDispatch();
  const query = useClaim(route.params.claimId);
  const canClaim = useCanClaim();
  const [isPreparing, setIsPreparing] = useState(false);
  const claim = query.currentData;
  const isCorrectable = canClaim && claim?.status === 'rejected';

  async function openCorrection() {
    setIsPreparing(true);
    const draftId = await dispatch(prepareCorrection(claim));
    setIsPreparing(false);
    if (navigation.isFocused()) {
      navigation.navigate('ClaimForm', { draftId });
    }
  }

  const hero = claim ? (
    <ClaimHero claim={claim} />
  ) : (
    !query.isError && <AmountHeroSkeleton />
  );

  return (
    <ScrollScreen
      header={
        <NavyHeader
          overlap={hero ? AMOUNT_HERO_OVERLAP : 0}
          topBar={<TopBar isOnHeader />}
        >
          {hero}
        </NavyHeader>
      }
      footer={
        isCorrectable && (
          <Button
            icon="pencil-outline"
            label={t('detail.correct')}
            isLoading={isPreparing}
            onPress={openCorrection}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {() => <ClaimDetails claim={claim} />}
      </QueryState>
      <StaleNotice query={query} />
    </ScrollScreen>
  );
}
