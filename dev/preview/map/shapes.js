import L from 'leaflet';
import { use, useEffect } from 'react';
import { LeafletMapContext, toLatLng } from './leafletMap';

const NO_HOLES = [];

function useShape(createLayer, props) {
  const { coordinates, holes = NO_HOLES, testID } = props;
  const { strokeColor, strokeWidth, fillColor } = props;
  const map = use(LeafletMapContext);

  useEffect(() => {
    const lines = [coordinates, ...holes].map(line => line.map(toLatLng));
    const layer = createLayer(lines, {
      color: strokeColor,
      weight: strokeWidth,
      fillColor,
      fillOpacity: 1,
      interactive: false,
    }).addTo(map);
    layer.getElement().dataset.testid = testID;
    return () => layer.remove();
  }, [
    map,
    createLayer,
    coordinates,
    holes,
    strokeColor,
    strokeWidth,
    fillColor,
    testID,
  ]);
}

export function Polyline(props) {
  useShape(L.polyline, props);
  return null;
}

export function Polygon(props) {
  useShape(L.polygon, props);
  return null;
}
