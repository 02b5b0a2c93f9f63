import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useFormatters from '../../hooks/useFormatters';
import useHasLargeText from '../../hooks/useHasLargeText';
import AppText from '../common/AppText';
import Skeleton from '../common/Skeleton';
import HeaderCard from '../layout/HeaderCard';

const NARROW_WINDOW_WIDTH = 375;

export default function ClaimTotals({ query }) {
  const { t } = useTranslation('claims');
  const { formatEuroCents, formatMonthName } = useFormatters();
  const hasLargeText = useHasLargeText();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const totals = query.currentData;

  if (!totals && query.isError) {
    return null;
  }
  const month = formatMonthName(totals?.periodStart ?? Date.now(), {
    isShort: isNarrow,
  });
  const figures = [
    {
      label: t('totals.awaitingApproval'),
      cents: totals?.awaitingApprovalCents,
    },
    { label: t('totals.approved', { month }), cents: totals?.approvedCents },
  ];

  return (
    <View style={[styles.cards, !hasLargeText && styles.inlineCards]}>
      {figures.map(({ label, cents }) => (
        <HeaderCard
          key={label}
          accessible
          style={!hasLargeText && styles.inlineCard}
        >
          <AppText variant="caption" color="onHeaderVariant">
            {label}
          </AppText>
          {totals ? (
            <AppText variant="heading" color="onHeader">
              {formatEuroCents(cents)}
            </AppText>
          ) : (
            <Skeleton
              isOnHeader
              width={84}
              height={19}
              style={styles.skeleton}
            />
          )}
        </HeaderCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8 },
  inlineCards: { flexDirection: 'row' },
  inlineCard: { flex: 1, justifyContent: 'space-between' },
  skeleton: { marginVertical: 4 },
});
