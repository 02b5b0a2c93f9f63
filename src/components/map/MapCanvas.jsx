import { StyleSheet } from 'react-native';
import usePlatform from '../../hooks/usePlatform';

/** The platform's map, north up and without its own buttons or points of interest. */
export default function MapCanvas(mapProps) {
  const { MapView } = usePlatform().map;

  return (
    <MapView
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
      {...mapProps}
    />
  );
}
