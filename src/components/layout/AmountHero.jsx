import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Skeleton from '../common/Skeleton';

/** The `overlap` of the NavyHeader that holds an AmountHero. */
export const AMOUNT_HERO_OVERLAP = 44;

const SYMBOL_SIZE = 64;

export function AmountHeroSkeleton() {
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

/** The content of a NavyHeader whose top bar has no title: an icon, an amount and what it is for. */
export default function AmountHero({
  icon,
  iconColor = 'onHeader',
  iconBackground = 'headerTrack',
  amount,
  hasStrikethrough = false,
  title,
  subtitle,
}) {
  const { colors } = useTheme();

  return (
    <View style={styles.hero}>
      <View
        style={[styles.symbol, { backgroundColor: colors[iconBackground] }]}
      >
        <Icon name={icon} size={34} color={iconColor} />
      </View>
      <AppText
        variant="display"
        color="onHeader"
        align="center"
        style={hasStrikethrough && styles.strikethrough}
      >
        {amount}
      </AppText>
      <AppText role="heading" variant="label" color="onHeader" align="center">
        {title}
      </AppText>
      <AppText variant="caption" color="onHeaderVariant" align="center">
        {subtitle}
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
  strikethrough: { textDecorationLine: 'line-through' },
});
