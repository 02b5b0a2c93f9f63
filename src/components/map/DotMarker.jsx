import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import StaticMarker from './StaticMarker';

// Smaller than a touch target, so that it takes no taps from the labelled marker beside it.
const MARKER_SIZE = 30;

export default function DotMarker({ tone, isDimmed, ...markerProps }) {
  const { colors, tones } = useTheme();
  const color = isDimmed ? colors.outline : tones[tone].solid;

  return (
    <StaticMarker
      key={color}
      width={MARKER_SIZE}
      height={MARKER_SIZE}
      zIndex={isDimmed ? 0 : 1}
      {...markerProps}
    >
      <View
        style={[
          styles.dot,
          isDimmed && styles.dimmed,
          { borderColor: colors.onSolid, backgroundColor: color },
        ]}
      />
    </StaticMarker>
  );
}

const styles = StyleSheet.create({
  dot: { width: 14, height: 14, borderWidth: 2, borderRadius: 7 },
  dimmed: { width: 10, height: 10, borderWidth: 1.5, opacity: 0.75 },
});
