import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import usePlatform from '../../hooks/usePlatform';

/**
 * The platform's map, north up and without its own buttons or points of interest. It extends under
 * the status bar; `paddingTop` starts below it.
 */
export default function MapCanvas({
  paddingTop = 0,
  paddingBottom,
  ...mapProps
}) {
  const { MapView } = usePlatform().map;
  const insets = useSafeAreaInsets();
  // On iOS, mapPadding sets layoutMargins, to which UIKit adds the safe area itself.
  const statusBarPadding = Platform.OS === 'ios' ? 0 : insets.top;

  return (
    <MapView
      mapPadding={{
        top: statusBarPadding + paddingTop,
        right: 0,
        bottom: paddingBottom,
        left: 0,
      }}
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
