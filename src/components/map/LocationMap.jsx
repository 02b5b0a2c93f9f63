import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';
import useLocationTexts from '../../hooks/useLocationTexts';
import usePlatform from '../../hooks/usePlatform';
import { getMarkerAppearance } from '../../utils/locationAppearance';
import {
  buildEnclosingRegion,
  buildRegion,
  toCoordinates,
} from '../../utils/mapGeometry';
import LocationMarker from './LocationMarker';
import MapCanvas from './MapCanvas';
import PositionMarker from './PositionMarker';

const POINT_SPAN_DEGREES = 0.028;
const BOUNDARY_SCALE = 1.25;
const FILL_ALPHA_HEX = '24';

const buildLocationRegion = location =>
  location.boundary
    ? buildEnclosingRegion(location.boundary.flat(2), BOUNDARY_SCALE)
    : buildRegion(location, POINT_SPAN_DEGREES);

/** Shows one location, with a zone's boundary, in the space that the sheet below leaves. */
export default function LocationMap({ location, position }) {
  const { t } = useTranslation('map');
  const zoneColor = useTheme().tones.park.text;
  const { Polygon } = usePlatform().map;
  const { describeLocation, getMarkerLabel } = useLocationTexts();
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const { lat, lon, boundary, zoneCode } = location;
  const polygons = useMemo(
    () =>
      (boundary ?? []).map(([outerRing, ...holes]) => ({
        coordinates: toCoordinates(outerRing),
        holes: holes.map(toCoordinates),
      })),
    [boundary],
  );

  const showLocation = useEffectEvent(() =>
    mapRef.current.animateToRegion(buildLocationRegion(location), 0),
  );
  useEffect(() => {
    if (isReady && height > 0) {
      showLocation();
    }
  }, [isReady, height, boundary]);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.container}
    >
      <MapCanvas
        ref={mapRef}
        initialRegion={buildLocationRegion(location)}
        paddingBottom={RADIUS.sheet}
        onMapReady={() => setIsReady(true)}
      >
        {polygons.map((polygon, index) => (
          <Polygon
            key={index}
            testID="zone-boundary"
            strokeColor={zoneColor}
            strokeWidth={2}
            fillColor={zoneColor + FILL_ALPHA_HEX}
            {...polygon}
          />
        ))}
        {position && (
          <PositionMarker point={position} label={t('position.marker')} />
        )}
        <LocationMarker
          lat={lat}
          lon={lon}
          label={zoneCode ?? getMarkerLabel(location)}
          accessibilityLabel={describeLocation(location)}
          {...getMarkerAppearance(location)}
        />
      </MapCanvas>
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends under the sheet's rounded corners.
  container: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: -RADIUS.sheet,
    left: 0,
  },
});
