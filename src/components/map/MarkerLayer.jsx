import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import useFormatters from '../../hooks/useFormatters';
import useLocationTexts from '../../hooks/useLocationTexts';
import { joinTexts } from '../../utils/joinTexts';
import {
  getMarkerAppearance,
  getTypeAppearance,
} from '../../utils/locationAppearance';
import {
  isCluster,
  isCorridorDot,
  layOutMarkers,
} from '../../utils/markerLayout';
import MapMarker from './MapMarker';

// The native map removes and adds again a marker whose index among its siblings changes.
const compareIds = (first, second) => (first.id < second.id ? -1 : 1);

/** `onPress` receives a cluster, a corridor dot, or `{locations}` with all locations at a coordinate. */
export default function MarkerLayer({
  bbox,
  locations,
  clusters,
  route,
  onPress,
}) {
  const { t } = useTranslation('map');
  const { formatNumber } = useFormatters();
  const { describeLocation, formatPower, getMarkerLabel } = useLocationTexts();
  const degreesPerPoint = (bbox[2] - bbox[0]) / useWindowDimensions().width;
  const markers = useMemo(
    () =>
      layOutMarkers({ locations, clusters, route, bbox, degreesPerPoint }).sort(
        compareIds,
      ),
    [locations, clusters, route, bbox, degreesPerPoint],
  );

  const pressHandlerRef = useRef(null);
  useEffect(() => {
    pressHandlerRef.current = id =>
      onPress(markers.find(marker => marker.id === id));
  });
  const handlePress = useCallback(id => pressHandlerRef.current(id), []);

  function describeCluster({ locationCount }) {
    const thousands = formatNumber(
      locationCount / 1000,
      locationCount < 10000 ? 1 : 0,
    );
    return {
      tone: 'primary',
      label: locationCount < 1000 ? String(locationCount) : `${thousands}k`,
      description: t('markers.cluster', { count: locationCount }),
    };
  }

  function describeLocations([location, ...otherLocations]) {
    const otherCount = otherLocations.length;
    return {
      ...getMarkerAppearance(location),
      label: (route && formatPower(location.maxKw)) ?? getMarkerLabel(location),
      otherCount,
      description: joinTexts(
        [
          describeLocation(location),
          otherCount > 0 && t('markers.others', { count: otherCount }),
        ],
        ', ',
      ),
    };
  }

  function describeMarker(marker) {
    if (isCorridorDot(marker)) {
      const typeName = t(`types.${marker.locationType}`);
      return {
        tone: getTypeAppearance(marker.locationType).tone,
        description: t('markers.corridorDot', { typeName }),
      };
    }
    return isCluster(marker)
      ? describeCluster(marker)
      : describeLocations(marker.locations);
  }

  function describeRouteState(marker) {
    if (marker.variant !== 'dimmed') {
      return t('markers.onRoute');
    }
    // A dimmed cluster can be partly on the route.
    return isCluster(marker) ? null : t('markers.offRoute');
  }

  return markers.map(marker => {
    const { id, lat, lon, variant } = marker;
    const { description, ...appearance } = describeMarker(marker);
    const routeState = route && describeRouteState(marker);
    return (
      <MapMarker
        key={id}
        id={id}
        lat={lat}
        lon={lon}
        variant={variant}
        accessibilityLabel={joinTexts([description, routeState], ', ')}
        onPress={handlePress}
        {...appearance}
      />
    );
  });
}
