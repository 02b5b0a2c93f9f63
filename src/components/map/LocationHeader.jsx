import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormatters from '../../hooks/useFormatters';
import useHasLargeText from '../../hooks/useHasLargeText';
import useLocationTexts from '../../hooks/useLocationTexts';
import useNow from '../../hooks/useNow';
import { joinTexts } from '../../utils/joinTexts';
import { getTypeAppearance } from '../../utils/locationAppearance';
import { getLocationDistanceMeters } from '../../utils/mapGeometry';
import { describeOpeningState } from '../../utils/openingHours';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import StatusBadge from '../common/StatusBadge';

const OPENING_STATE_INTERVAL_MS = 60000;

/** `location` is a Location, or a LocationSummary while the rest loads. */
export default function LocationHeader({ location, position }) {
  const { t } = useTranslation('map');
  const { formatDistance } = useFormatters();
  const { formatAddress, formatAmount, getTitle } = useLocationTexts();
  const isInline = !useHasLargeText();
  const nowMs = useNow(OPENING_STATE_INTERVAL_MS);
  const { type, name, network, operatorName, openingState, price, washType } =
    location;
  const distanceMeters =
    position && getLocationDistanceMeters(position, location);
  const distanceText =
    position &&
    (distanceMeters === 0 ? t('detail.here') : formatDistance(distanceMeters));
  const isZone = type === 'park_zone';
  const hasHourlyTariff = isZone || type === 'garage';

  return (
    <View style={styles.header}>
      <View style={isInline && styles.titleRow}>
        {isInline && <IconTile {...getTypeAppearance(type)} />}
        <View style={isInline && styles.texts}>
          <AppText role="heading" variant="heading">
            {getTitle(location)}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {joinTexts([
              formatAddress(location) || t(`types.${type}`),
              !isZone && distanceText,
            ])}
          </AppText>
        </View>
        {hasHourlyTariff && price && (
          <View
            accessible
            style={isInline ? styles.inlineTariff : styles.stackedTariff}
          >
            <AppText variant="heading">{formatAmount(price)}</AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {t('detail.perHour')}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.badges}>
        {openingState && (
          <StatusBadge {...describeOpeningState(location, nowMs, t)} />
        )}
        {hasHourlyTariff && !price && (
          <StatusBadge label={t('detail.tariffUnknown')} />
        )}
        {washType && (
          <StatusBadge tone="wash" label={t(`washTypes.${washType}`)} />
        )}
        {network !== 'none' && (
          <StatusBadge tone="primary" label={t(`networks.${network}`)} />
        )}
        {operatorName && !name.includes(operatorName) && (
          <StatusBadge label={operatorName} />
        )}
        {isZone && distanceText && (
          <StatusBadge icon="map-marker" label={distanceText} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flexGrow: 1, flexBasis: 130 },
  inlineTariff: { alignItems: 'flex-end' },
  stackedTariff: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
