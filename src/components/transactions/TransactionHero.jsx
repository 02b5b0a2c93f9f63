import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useFormatters from '../../hooks/useFormatters';
import useTransactionTexts from '../../hooks/useTransactionTexts';
import { isCountedAsSpent } from '../../utils/transactions';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Skeleton from '../common/Skeleton';
import { getTransactionIcon } from './transactionIcon';

const SYMBOL_SIZE = 64;

function getSymbol(transaction, isReceipt) {
  if (transaction.status === 'declined') {
    return {
      icon: 'exclamation-thick',
      color: 'onDanger',
      background: 'danger',
    };
  }
  if (isReceipt && isCountedAsSpent(transaction)) {
    return { icon: 'check', color: 'onAccent', background: 'accent' };
  }
  const { icon } = getTransactionIcon(transaction);
  return { icon, color: 'onHeader', background: 'headerTrack' };
}

export function TransactionHeroSkeleton() {
  return (
    <View style={[styles.hero, styles.skeleton]}>
      <Skeleton
        isOnHeader
        width={SYMBOL_SIZE}
        height={SYMBOL_SIZE}
        radius={SYMBOL_SIZE / 2}
      />
      <Skeleton isOnHeader width={150} height={44} />
      <Skeleton isOnHeader width={200} height={30} />
    </View>
  );
}

export default function TransactionHero({ transaction, isReceipt }) {
  const { colors } = useTheme();
  const { formatDayTime, formatEuroCents } = useFormatters();
  const { title } = useTransactionTexts(transaction);
  const { icon, color, background } = getSymbol(transaction, isReceipt);

  return (
    <View style={styles.hero}>
      <View style={[styles.symbol, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={34} color={color} />
      </View>
      <AppText
        variant="display"
        color="onHeader"
        align="center"
        style={!isCountedAsSpent(transaction) && styles.uncountedAmount}
      >
        {formatEuroCents(transaction.amountCents)}
      </AppText>
      <AppText role="heading" variant="label" color="onHeader" align="center">
        {title}
      </AppText>
      <AppText variant="caption" color="onHeaderVariant" align="center">
        {formatDayTime(transaction.occurredAt)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The hero overlaps the top bar, whose button must stay tappable.
  hero: { alignItems: 'center', gap: 2, marginTop: -12, pointerEvents: 'none' },
  skeleton: { gap: 16 },
  symbol: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: SYMBOL_SIZE / 2,
  },
  uncountedAmount: { textDecorationLine: 'line-through' },
});
