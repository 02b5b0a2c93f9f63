import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** Views that keep react-native-maps' props. The map's ref is `mapCamera`. */
export function createFakeMap(mapCamera) {
  function MapView({ ref, onMapReady, ...mapProps }) {
    useImperativeHandle(ref, () => mapCamera);
    const reportReady = useEffectEvent(onMapReady);
    useEffect(() => reportReady(), []);
    return <View {...mapProps} testID="map-view" />;
  }

  return {
    MapView,
    Marker: props => <Pressable role="button" {...props} testID="map-marker" />,
    Polyline: props => <View {...props} testID="map-polyline" />,
    Polygon: props => <View {...props} testID="map-polygon" />,
  };
}
