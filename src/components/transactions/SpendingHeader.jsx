import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Skeleton from '../common/Skeleton';
import NavyHeader from '../layout/NavyHeader';
import BudgetBars from './BudgetBars';

function SpendingSkeleton() {
  return (
    <>
      <Skeleton isOnHeader width={110} />
      <Skeleton isOnHeader width={160} height={31} />
      <View style={styles.row}>
        <Skeleton isOnHeader width="48%" height={70} radius={RADIUS.input} />
        <Skeleton isOnHeader width="48%" height={70} radius={RADIUS.input} />
      </View>
    </>
  );
}

function SpendingError({ onRetry }) {
  const { t } = useTranslation('transactions');
  return (
    <View style={styles.row}>
      <AppText color="onHeaderVariant" style={styles.errorText}>
        {t('header.budgetsFailed')}
      </AppText>
      <Button
        variant="onHeader"
        size="small"
        icon="refresh"
        label={t('header.reload')}
        onPress={onRetry}
      />
    </View>
  );
}

function Spending({ budgets, onExport }) {
  const { t } = useTranslation('transactions');
  const { formatEuroCents, formatMonthName } = useFormatters();
  return (
    <>
      <View style={styles.row}>
        <View accessible>
          <AppText variant="caption" color="onHeaderVariant">
            {t('header.spentIn', {
              month: formatMonthName(budgets.periodStart),
            })}
          </AppText>
          <AppText variant="figure" color="onHeader">
            {formatEuroCents(budgets.totalSpentCents)}
          </AppText>
        </View>
        <Button
          variant="onHeader"
          size="small"
          icon="tray-arrow-down"
          label={t('header.export')}
          onPress={onExport}
          style={styles.exportButton}
        />
      </View>
      {budgets.items.length > 0 && <BudgetBars budgets={budgets.items} />}
    </>
  );
}

export default function SpendingHeader({ budgetsQuery, onExport }) {
  const { t } = useTranslation();
  const { currentData: budgets, isError, refetch } = budgetsQuery;
  const placeholder = isError ? (
    <SpendingError onRetry={refetch} />
  ) : (
    <SpendingSkeleton />
  );

  return (
    <NavyHeader title={t('tabs.Transactions')} style={styles.header}>
      {budgets ? (
        <Spending budgets={budgets} onExport={onExport} />
      ) : (
        placeholder
      )}
    </NavyHeader>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  exportButton: { alignSelf: 'flex-end', marginBottom: 2, borderRadius: 20 },
  errorText: { flex: 1 },
});
