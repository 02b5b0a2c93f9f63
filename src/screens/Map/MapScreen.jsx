import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Screen from '../../components/layout/Screen';
import LocationChooser from '../../components/map/LocationChooser';
import MapCanvas from '../../components/map/MapCanvas';
import MapControls from '../../components/map/MapControls';
import MapNotice from '../../components/map/MapNotice';
import MapSearchBar from '../../components/map/MapSearchBar';
import MapSheet from '../../components/map/MapSheet';
import MarkerLayer from '../../components/map/MarkerLayer';
import NearbyPanel from '../../components/map/NearbyPanel';
import PositionMarker from '../../components/map/PositionMarker';
import RouteOverlay from '../../components/map/RouteOverlay';
import RoutePanel from '../../components/map/RoutePanel';
import ServiceChips from '../../components/map/ServiceChips';
import SessionBar from '../../components/sessions/SessionBar';
import { SIZE } from '../../config/theme';
import useMapCamera from '../../hooks/useMapCamera';
import useMapPadding from '../../hooks/useMapPadding';
import useMapSheet from '../../hooks/useMapSheet';
import usePosition from '../../hooks/usePosition';
import useTripRoute from '../../hooks/useTripRoute';
import useViewportLocations from '../../hooks/useViewportLocations';
import { selectTrip } from '../../store/slices/tripSlice';
import { isCluster, isCorridorDot } from '../../utils/markerLayout';

// About 3 km, at which most locations have their own marker.
const CORRIDOR_DOT_SPAN_DEGREES = 0.04;

export default function MapScreen({ navigation }) {
  const { t } = useTranslation('map');
  const [chooser, setChooser] = useState({ isVisible: false, locations: [] });
  const positionState = usePosition();
  const trip = useSelector(selectTrip);
  const routeState = useTripRoute(trip);
  const sheet = useMapSheet(trip);
  const { position } = positionState;
  const { route } = routeState;
  const { topInset, routePadding, canvasProps } = useMapPadding(
    sheet.halfOpenHeight,
  );
  const camera = useMapCamera({ position, trip, route, routePadding });
  const viewport = useViewportLocations(camera.bbox);

  const closeChooser = () => setChooser({ ...chooser, isVisible: false });

  function openLocation({ id }) {
    closeChooser();
    navigation.navigate('LocationDetail', { locationId: id });
  }

  function handleMarkerPress(marker) {
    if (isCluster(marker)) {
      const [minLon, , maxLon] = marker.bbox;
      camera.centerOnPoint(marker, { spanDegrees: maxLon - minLon });
    } else if (isCorridorDot(marker)) {
      const spanDegrees = Math.min(
        CORRIDOR_DOT_SPAN_DEGREES,
        (camera.bbox[2] - camera.bbox[0]) / 2,
      );
      camera.centerOnPoint(marker, { spanDegrees });
    } else if (marker.locations.length > 1) {
      setChooser({ isVisible: true, locations: marker.locations });
    } else {
      openLocation(marker.locations[0]);
    }
  }

  function handlePanDrag() {
    camera.cancelCentering();
    sheet.collapseSheet();
  }

  return (
    // The keyboard of the search is still open when the map fits a new route.
    <Screen avoidsKeyboard={false}>
      <MapCanvas
        testID="map"
        onPanDrag={handlePanDrag}
        {...canvasProps}
        {...camera.mapProps}
      >
        {route && <RouteOverlay trip={trip} line={route.coordinates} />}
        {position && (
          <PositionMarker point={position} label={t('position.marker')} />
        )}
        <MarkerLayer
          bbox={camera.bbox}
          locations={viewport.locations}
          clusters={viewport.clusters}
          route={route}
          onPress={handleMarkerPress}
        />
      </MapCanvas>
      <View style={[styles.overlay, { paddingBottom: sheet.collapsedHeight }]}>
        <MapSearchBar trip={trip} />
        <ServiceChips />
        <MapNotice viewport={viewport} />
        <View style={styles.controls}>
          <MapControls
            positionState={positionState}
            onLocate={camera.centerOnPosition}
          />
          <SessionBar />
        </View>
      </View>
      <MapSheet sheet={sheet} topInset={topInset}>
        {trip ? (
          <RoutePanel sheet={sheet} trip={trip} routeState={routeState} />
        ) : (
          <NearbyPanel
            sheet={sheet}
            bbox={camera.bbox}
            viewport={viewport}
            position={position}
          />
        )}
      </MapSheet>
      <LocationChooser
        {...chooser}
        onSelect={openLocation}
        onDismiss={closeChooser}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  controls: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: 12,
    paddingHorizontal: SIZE.screenPadding,
    // Leaves the map provider's logo and legal link visible.
    paddingBottom: 30,
    pointerEvents: 'box-none',
  },
});
