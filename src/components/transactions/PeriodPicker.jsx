import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormatters from '../../hooks/useFormatters';
import { getAmsterdamDate, toAmsterdamTime } from '../../utils/dates';
import {
  hasPeriodStarted,
  listMonthPeriods,
  listQuarterPeriods,
} from '../../utils/statementPeriods';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import IconButton from '../common/IconButton';
import SectionTitle from '../common/SectionTitle';

// Dutch law requires financial records to be kept this long.
const RETENTION_YEARS = 7;

export default function PeriodPicker({ selectedPeriod, disabled, onSelect }) {
  const { t } = useTranslation('transactions');
  const { formatMonth, formatMonthName } = useFormatters();
  const [year, setYear] = useState(selectedPeriod.year);
  const currentYear = toAmsterdamTime(Date.now()).year();

  const renderChip = (period, label, fullLabel) => (
    <Chip
      key={period.id}
      label={label}
      aria-label={fullLabel}
      isSelected={period.id === selectedPeriod.id}
      disabled={disabled || !hasPeriodStarted(period, getAmsterdamDate())}
      onPress={() => onSelect(period)}
      style={styles.chip}
    />
  );

  return (
    <View style={styles.picker}>
      <View style={styles.yearRow}>
        <IconButton
          icon="chevron-left"
          label={t('statement.previousYear')}
          disabled={year <= currentYear - RETENTION_YEARS}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="subheading" aria-live="polite">
          {year}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('statement.nextYear')}
          disabled={year >= currentYear}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <SectionTitle title={t('statement.quarter')} />
      <ChipGroup label={t('statement.quarter')}>
        {listQuarterPeriods(year).map(period =>
          renderChip(
            period,
            t('statement.shortQuarterName', period),
            t('statement.quarterName', period),
          ),
        )}
      </ChipGroup>
      <SectionTitle title={t('statement.month')} />
      <ChipGroup label={t('statement.month')}>
        {listMonthPeriods(year).map(period =>
          renderChip(
            period,
            formatMonthName(period.id, { isShort: true }),
            formatMonth(period.id),
          ),
        )}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6 },
  yearRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    marginBottom: -12,
  },
  chip: { flexGrow: 1, flexBasis: '21%', paddingHorizontal: 4 },
});
