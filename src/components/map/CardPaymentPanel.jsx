import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { DEFAULT_FUEL_TYPE } from '../../config/map';
import { SIZE } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import { selectMapFilters } from '../../store/slices/mapPreferencesSlice';
import { describeWeeklyHours } from '../../utils/openingHours';
import Button from '../common/Button';
import Notice from '../common/Notice';
import ScreenFooter from '../layout/ScreenFooter';
import DetailTable from './DetailTable';

/** Fills the Location Detail sheet of a fuel station, garage or car wash. */
export default function CardPaymentPanel({ location, header, navigateButton }) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const { formatEuroCents } = useFormatters();
  const fuelType = useSelector(selectMapFilters).fuelType ?? DEFAULT_FUEL_TYPE;
  const { id, type, fuelPrices, openingHours, openingState } = location;

  const priceRows = fuelPrices.map(({ fuel, centsPerLitre }) => ({
    label: t(`fuels.${fuel}`),
    value: formatEuroCents(centsPerLitre, { fractionDigits: 3 }),
    isHighlighted: fuel === fuelType,
  }));
  const hasWeeklyHours = openingHours?.length > 0 && !openingState.isAlwaysOpen;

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
      </ScrollView>
      <ScreenFooter>
        <View style={styles.actions}>
          {navigateButton}
          <Button
            icon="contactless-payment"
            label={t('detail.payWithCard')}
            onPress={() =>
              navigation.navigate('PayWithCard', { locationId: id })
            }
            style={styles.payButton}
          />
        </View>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SIZE.screenPadding, paddingBottom: 4 },
  actions: { flexDirection: 'row', gap: 10 },
  payButton: { flex: 1 },
});
