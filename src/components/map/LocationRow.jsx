import { useTranslation } from 'react-i18next';
import useLocationTexts from '../../hooks/useLocationTexts';
import { joinTexts } from '../../utils/joinTexts';
import {
  getAvailabilityTone,
  getTypeAppearance,
} from '../../utils/locationAppearance';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import StatusBadge from '../common/StatusBadge';

/** `distanceText` starts the subtitle. A route stop may be marked `isCheapest`. */
export default function LocationRow({
  location,
  distanceText,
  onPress,
  style,
}) {
  const { t } = useTranslation('map');
  const {
    describeLocation,
    formatAvailability,
    formatPower,
    formatPrice,
    getFuelName,
    getTitle,
  } = useLocationTexts();
  const { type, network, maxKw, isCheapest } = location;
  const availability = formatAvailability(location);
  const cheapestText = isCheapest && t('route.cheapest');
  const fuelName = getFuelName(location);
  const summary =
    formatPower(maxKw) ??
    (network === 'none' ? t(`types.${type}`) : t(`networks.${network}`));

  const renderBadge = () => {
    if (availability) {
      return (
        <StatusBadge
          label={availability}
          tone={getAvailabilityTone(location)}
        />
      );
    }
    if (cheapestText) {
      return <StatusBadge label={cheapestText} tone="success" />;
    }
    return (
      fuelName && (
        <AppText variant="caption" color="onSurfaceVariant">
          {fuelName}
        </AppText>
      )
    );
  };

  return (
    <ListRow
      {...getTypeAppearance(type)}
      aria-label={joinTexts(
        [describeLocation(location), cheapestText, distanceText, fuelName],
        ', ',
      )}
      title={getTitle(location)}
      hasLongTitle
      subtitle={joinTexts([
        distanceText,
        summary,
        availability && cheapestText,
      ])}
      value={formatPrice(location)}
      badge={renderBadge()}
      onPress={onPress}
      style={style}
    />
  );
}
