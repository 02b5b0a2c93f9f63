import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useThemedStyles from '../../hooks/useThemedStyles';
import StaticMarker from './StaticMarker';

const HALO_SIZE = 42;

/** The driver's position, or the start of a route. */
function PositionMarker({ point, label }) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();

  return (
    <StaticMarker
      key={colors.route}
      lat={point.lat}
      lon={point.lon}
      width={HALO_SIZE}
      height={HALO_SIZE}
      zIndex={1}
      accessibilityLabel={label}
    >
      <View style={[StyleSheet.absoluteFill, styles.halo]} />
      <View style={styles.dot} />
    </StaticMarker>
  );
}

export default memo(PositionMarker);

const createStyles = ({ colors }) =>
  StyleSheet.create({
    halo: {
      borderRadius: HALO_SIZE / 2,
      backgroundColor: colors.route,
      opacity: 0.2,
    },
    dot: {
      width: 20,
      height: 20,
      borderWidth: 3,
      borderRadius: 10,
      borderColor: colors.onSolid,
      backgroundColor: colors.route,
    },
  });
