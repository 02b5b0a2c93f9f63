import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
import useMapSheet, { getCollapsedHeight } from '../../hooks/useMapSheet';
import usePosition from '../../hooks/usePosition';
import useTripRoute from '../../hooks/useTripRoute';
import useViewportLocations from '../../hooks/useViewportLocations';
import { selectTrip } from '../../store/slices/tripSlice';

const SEARCH_AND_CHIPS_HEIGHT = 116;
const ROUTE_MARGIN = 30;

export default function MapScreen({ navigation }) {
  const { t } = useTranslation('map');
  const insets = useSafeAreaInsets();
  const [chooser, setChooser] = useState({ isVisible: false, locations: [] });
  const positionState = usePosition();
  const trip = useSelector(selectTrip);
  const routeState = useTripRoute(trip);
  const sheet = useMapSheet(trip);
  const { position } = positionState;
  const { route } = routeState;

  // Constant, because a change of mapPadding moves the camera on Android.
  const mapPadding = {
    top: insets.top + SEARCH_AND_CHIPS_HEIGHT,
    right: 0,
    bottom: getCollapsedHeight(),
    left: 0,
  };
  const routePadding = {
    top: ROUTE_MARGIN,
    right: ROUTE_MARGIN,
    bottom: ROUTE_MARGIN + sheet.halfOpenHeight - mapPadding.bottom,
    left: ROUTE_MARGIN,
  };
  const camera = useMapCamera({ position, trip, route, routePadding });
  const viewport = useViewportLocations(camera.bbox);

  const closeChooser = () => setChooser({ ...chooser, isVisible: false });

  function openLocation({ id }) {
    closeChooser();
    navigation.navigate('LocationDetail', { locationId: id });
  }

  function handleMarkerPress(marker) {
    if (!marker.locations) {
      const [minLon, , maxLon] = marker.bbox;
      camera.centerOnPoint(marker, { spanDegrees: maxLon - minLon });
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
    <Screen>
      <MapCanvas
        testID="map"
        mapPadding={mapPadding}
        onPanDrag={handlePanDrag}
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
      <MapSheet sheet={sheet} topInset={mapPadding.top}>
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
