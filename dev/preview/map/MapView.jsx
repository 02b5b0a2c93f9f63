import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import BaseMap from './BaseMap';
import { LeafletMapContext, toLatLng } from './leafletMap';
import './map.css';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const ANIMATION_SECONDS = 0.4;

const MAP_OPTIONS = {
  attributionControl: false,
  zoomControl: false,
  // BaseMap redraws on `move` events, which a CSS zoom animation does not send.
  zoomAnimation: false,
  trackResize: false,
  zoomSnap: 0,
  minZoom: 6,
  maxZoom: 19,
};

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return [
    [latitude - latitudeDelta / 2, longitude - longitudeDelta / 2],
    [latitude + latitudeDelta / 2, longitude + longitudeDelta / 2],
  ];
}

function buildFitOptions(mapPadding, edgePadding = NO_PADDING) {
  const getPadding = side => mapPadding[side] + edgePadding[side];
  return {
    paddingTopLeft: ['left', 'top'].map(getPadding),
    paddingBottomRight: ['right', 'bottom'].map(getPadding),
    duration: ANIMATION_SECONDS,
  };
}

/** As on a phone, the region excludes `mapPadding`. */
function getRegion(map, { top, right, bottom, left }) {
  const bounds = L.latLngBounds(
    map.containerPointToLatLng([left, top]),
    map.containerPointToLatLng(map.getSize().subtract([right, bottom])),
  );
  return {
    latitude: bounds.getCenter().lat,
    longitude: bounds.getCenter().lng,
    latitudeDelta: bounds.getNorth() - bounds.getSouth(),
    longitudeDelta: bounds.getEast() - bounds.getWest(),
  };
}

/**
 * The part of react-native-maps' MapView that the app uses, on Leaflet.
 * Tests move it by dispatching a `setregion` event, with a region as `detail`.
 */
export default function MapView({
  ref,
  style,
  testID,
  initialRegion,
  mapPadding = NO_PADDING,
  onLayout,
  onMapReady,
  onPanDrag,
  onRegionChangeComplete,
  children,
}) {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);

  useImperativeHandle(ref, () => {
    const moveCamera = (bounds, { edgePadding, animated }) =>
      map.flyToBounds(bounds, {
        ...buildFitOptions(mapPadding, edgePadding),
        animate: animated,
      });
    return {
      animateToRegion: (region, durationMs) =>
        moveCamera(toBounds(region), { animated: durationMs > 0 }),
      fitToCoordinates: (coordinates, options) =>
        moveCamera(coordinates.map(toLatLng), options),
    };
  }, [map, mapPadding]);

  const showRegion = useEffectEvent((leafletMap, region = initialRegion) =>
    leafletMap.fitBounds(toBounds(region), {
      ...buildFitOptions(mapPadding),
      animate: false,
    }),
  );
  const reportReady = useEffectEvent(() => onMapReady?.());
  const reportDrag = useEffectEvent(() => onPanDrag?.());
  const reportRegion = useEffectEvent(() =>
    onRegionChangeComplete?.(getRegion(map, mapPadding)),
  );

  useEffect(() => {
    const container = containerRef.current;
    const leafletMap = L.map(container, MAP_OPTIONS);
    const handleSetRegion = event => {
      reportDrag();
      showRegion(leafletMap, event.detail);
    };
    // A covered screen has no size; its map keeps the last one.
    const observer = new ResizeObserver(() => {
      if (container.clientWidth > 0) {
        leafletMap.invalidateSize();
      }
    });
    showRegion(leafletMap);
    observer.observe(container);
    container.addEventListener('setregion', handleSetRegion);
    setMap(leafletMap);
    return () => {
      container.removeEventListener('setregion', handleSetRegion);
      observer.disconnect();
      leafletMap.remove();
    };
  }, []);

  useEffect(() => {
    if (map) {
      map.on({ dragstart: () => reportDrag(), moveend: () => reportRegion() });
      reportReady();
      reportRegion();
    }
  }, [map]);

  return (
    <View onLayout={onLayout} style={style}>
      {map && <BaseMap map={map} />}
      <div
        ref={containerRef}
        className="map-layer"
        data-testid={map && testID}
      />
      <small className="map-credit" style={{ bottom: mapPadding.bottom }}>
        Schematic · © OpenStreetMap contributors, GeoNames
      </small>
      {map && <LeafletMapContext value={map}>{children}</LeafletMapContext>}
    </View>
  );
}
