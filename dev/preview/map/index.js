export { default as MapView } from './MapView';
export { default as Marker } from './Marker';
export { Polygon, Polyline } from './shapes';
