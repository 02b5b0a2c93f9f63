import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import usePlatform from '../../hooks/usePlatform';
import { getPointKey, toCoordinates } from '../../utils/mapGeometry';
import Icon from '../common/Icon';
import PositionMarker from './PositionMarker';
import StaticMarker from './StaticMarker';

const PIN_SIZE = 38;

function RouteOverlay({ trip: { origin, destination }, line }) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const { Polyline } = usePlatform().map;
  const coordinates = useMemo(() => toCoordinates(line), [line]);

  return (
    <>
      <Polyline
        // Android restores a polyline's first coordinates when the screen returns.
        key={[origin, destination].map(getPointKey).join()}
        testID="route-line"
        coordinates={coordinates}
        strokeColor={colors.route}
        strokeWidth={5}
      />
      <PositionMarker point={origin} label={t('route.origin')} />
      <StaticMarker
        key={colors.primary}
        lat={destination.lat}
        lon={destination.lon}
        width={PIN_SIZE}
        height={2 * PIN_SIZE}
        zIndex={4}
        accessibilityLabel={t('route.destination')}
      >
        <Icon
          name="map-marker"
          size={PIN_SIZE}
          color="primary"
          style={styles.pin}
        />
      </StaticMarker>
    </>
  );
}

export default memo(RouteOverlay);

const styles = StyleSheet.create({
  // Puts the pin's tip at the center of the marker.
  pin: { marginBottom: PIN_SIZE - 6 },
});
