import L from 'leaflet';
import { use, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { LeafletMapContext, toLatLng } from './leafletMap';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function createMarker(coordinate, isInteractive) {
  return L.marker(toLatLng(coordinate), {
    icon: L.divIcon({ className: 'map-marker', iconSize: null }),
    interactive: isInteractive,
    keyboard: false,
  });
}

/** The part of react-native-maps' Marker that the app uses, on Leaflet. */
export default function Marker({
  coordinate,
  anchor = CENTER_ANCHOR,
  zIndex = 0,
  accessibilityLabel,
  testID,
  onPress,
  children,
}) {
  const map = use(LeafletMapContext);
  const [marker] = useState(() => createMarker(coordinate, Boolean(onPress)));
  const [element, setElement] = useState(null);
  const { latitude, longitude } = coordinate;

  useLayoutEffect(() => {
    setElement(marker.addTo(map).getElement());
    return () => marker.remove();
  }, [map, marker]);

  useLayoutEffect(() => {
    // Leaflet adds the marker's y coordinate in pixels to this offset.
    marker.setLatLng([latitude, longitude]).setZIndexOffset(zIndex * 10000);
    marker.getElement().style.translate = `${-anchor.x * 100}% ${-anchor.y * 100}%`;
  }, [marker, latitude, longitude, zIndex, anchor.x, anchor.y]);

  return (
    element &&
    createPortal(
      <div
        role={onPress ? 'button' : 'img'}
        aria-label={accessibilityLabel}
        data-testid={testID}
        onClick={() => !map.dragging.moved() && onPress?.()}
      >
        {children}
      </div>,
      element,
    )
  );
}
