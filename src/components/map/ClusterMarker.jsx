import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SIZE } from '../../config/theme';
import MarkerLabel from './MarkerLabel';
import StaticMarker from './StaticMarker';

const HALO_WIDTH = 4;
const HALO_ALPHA_HEX = '38';

export default function ClusterMarker({ label, ...markerProps }) {
  const { solid: color, text: haloColor } = useTheme().tones.primary;
  const diameter = 26 + 4 * label.length;
  const size = Math.max(SIZE.touchTarget, diameter + 2 * HALO_WIDTH);

  return (
    <StaticMarker
      key={[color, label].join()}
      width={size}
      height={size}
      zIndex={2}
      {...markerProps}
    >
      <View
        style={[styles.halo, { backgroundColor: haloColor + HALO_ALPHA_HEX }]}
      >
        <View
          style={[
            styles.circle,
            { width: diameter, height: diameter, backgroundColor: color },
          ]}
        >
          <MarkerLabel>{label}</MarkerLabel>
        </View>
      </View>
    </StaticMarker>
  );
}

const styles = StyleSheet.create({
  halo: { padding: HALO_WIDTH, borderRadius: SIZE.touchTarget },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE.touchTarget,
  },
});
