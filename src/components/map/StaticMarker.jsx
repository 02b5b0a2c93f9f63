import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import usePlatform from '../../hooks/usePlatform';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * A marker centered on its point. Android draws the children into a bitmap once, which needs one
 * root view of a fixed size. Give the marker a new `key` to change how it looks.
 */
export default function StaticMarker({
  lat,
  lon,
  width,
  height,
  children,
  ...markerProps
}) {
  const { Marker } = usePlatform().map;
  const [isLaidOut, setIsLaidOut] = useState(false);

  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!isLaidOut}
      {...markerProps}
    >
      <View
        collapsable={false}
        onLayout={() => setIsLaidOut(true)}
        style={[styles.root, { width, height }]}
      >
        {children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  root: { alignItems: 'center', justifyContent: 'center' },
});
