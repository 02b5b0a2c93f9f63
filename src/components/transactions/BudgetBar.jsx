import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Bar } from 'react-native-progress';
import { SERVICE_ICONS } from '../../config/services';
import useFormatters from '../../hooks/useFormatters';
import useHasLargeText from '../../hooks/useHasLargeText';
import usePlatform from '../../hooks/usePlatform';
import useReducedMotion from '../../hooks/useReducedMotion';
import { getBudgetUsage } from '../../utils/budgetUsage';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import HeaderCard from '../layout/HeaderCard';

// From this amount, what is left is rounded down to whole euros so that it fits beside the name.
const MIN_ROUNDED_CENTS = 1000;

const LEVEL_COLORS = {
  normal: { bar: 'accent', text: 'accent' },
  warning: { bar: 'budgetWarning', text: 'budgetWarning' },
  exhausted: { bar: 'budgetExhausted', text: 'onHeaderError' },
};

const roundAvailableCents = cents =>
  cents < MIN_ROUNDED_CENTS ? cents : cents - (cents % 100);

export default function BudgetBar({ budget, style }) {
  const { t } = useTranslation('transactions');
  const { colors } = useTheme();
  const { formatEuroCents } = useFormatters();
  const { hasNativeAnimationDriver } = usePlatform();
  const isMotionReduced = useReducedMotion();
  const hasLargeText = useHasLargeText();
  const { fraction, level } = getBudgetUsage(budget);

  const formatAmount = cents =>
    formatEuroCents(cents, { trimsWholeEuros: true });
  const name = t(`common:services.${budget.service}`);
  const spent = formatAmount(budget.spentCents);
  const limit = formatAmount(budget.limitCents);
  const remainder =
    level === 'exhausted'
      ? t('common:budget.usedUp')
      : t('common:budget.left', {
          amount: formatAmount(roundAvailableCents(budget.availableCents)),
        });

  return (
    <HeaderCard
      accessible
      role="progressbar"
      aria-label={name}
      aria-valuetext={t(`budgetLevels.${level}`, { spent, limit, remainder })}
      style={[styles.card, style]}
    >
      <View style={[styles.titleRow, hasLargeText && styles.largeTitleRow]}>
        <View style={styles.name}>
          <Icon
            name={SERVICE_ICONS[budget.service]}
            size={16}
            color="onHeader"
          />
          <AppText variant="captionStrong" color="onHeader">
            {name}
          </AppText>
        </View>
        <AppText variant="badge" color={LEVEL_COLORS[level].text}>
          {remainder}
        </AppText>
      </View>
      <Bar
        progress={fraction}
        width={null}
        height={6}
        borderWidth={0}
        borderRadius={3}
        color={colors[LEVEL_COLORS[level].bar]}
        unfilledColor={colors.headerTrack}
        animated={!isMotionReduced}
        useNativeDriver={hasNativeAnimationDriver}
      />
      <AppText variant="badge" color="onHeaderVariant" style={styles.amounts}>
        {spent} / {limit}
      </AppText>
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 5 },
  titleRow: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
  },
  largeTitleRow: { columnGap: 16 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  amounts: { fontWeight: '400' },
});
