import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SIZE } from '../../config/theme';
import useBudget from '../../hooks/useBudget';
import useFormatters from '../../hooks/useFormatters';
import useHasLargeText from '../../hooks/useHasLargeText';
import { selectPricedFuelType } from '../../store/slices/mapPreferencesSlice';
import { describeWeeklyHours } from '../../utils/openingHours';
import Divider from '../common/Divider';
import Notice from '../common/Notice';
import ScreenFooter from '../layout/ScreenFooter';
import BudgetLeftRow from '../common/BudgetLeftRow';
import DetailTable from './DetailTable';
import LocationActions from './LocationActions';

/** Fills the Location Detail sheet of a fuel station, garage or car wash. */
export default function CardPaymentPanel({ location, header, navigateButton }) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const { formatEuroCents } = useFormatters();
  const fuelType = useSelector(selectPricedFuelType);
  const { id, type, fuelPrices, openingHours, openingState } = location;
  const budget = useBudget(type);
  const hasLargeText = useHasLargeText();

  const priceRows = fuelPrices.map(({ fuel, centsPerLitre }) => ({
    label: t(`fuels.${fuel}`),
    value: formatEuroCents(centsPerLitre, { fractionDigits: 3 }),
    isHighlighted: fuel === fuelType,
  }));
  const hasWeeklyHours = openingHours?.length > 0 && !openingState.isAlwaysOpen;

  const budgetRow = budget && (
    <BudgetLeftRow
      label={t(`common:budget.leftByService.${type}`)}
      availableCents={budget.availableCents}
      style={styles.budget}
    />
  );

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {header}
        {priceRows.length > 0 && (
          <DetailTable title={t('detail.fuelPrices')} rows={priceRows} />
        )}
        {type === 'fuel' && priceRows.length === 0 && (
          <Notice tone="neutral" message={t('detail.fuelPricesUnknown')} />
        )}
        {hasWeeklyHours && (
          <DetailTable
            title={t('hours.title')}
            rows={describeWeeklyHours(openingHours, t).map(
              ({ days, hours }) => ({
                label: days,
                value: hours ?? t('hours.closed'),
              }),
            )}
          />
        )}
        {hasLargeText && budgetRow}
      </ScrollView>
      <Divider />
      <ScreenFooter>
        {!hasLargeText && budgetRow}
        <LocationActions
          navigateButton={navigateButton}
          icon="contactless-payment"
          label={t('detail.payWithCard')}
          onPress={() => navigation.navigate('PayWithCard', { locationId: id })}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 12,
    paddingHorizontal: SIZE.screenPadding,
    paddingBottom: 14,
  },
  budget: { minHeight: 0, paddingHorizontal: 2, paddingVertical: 2 },
});
