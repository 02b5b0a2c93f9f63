import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SIZE } from '../../config/theme';
import useThemedStyles from '../../hooks/useThemedStyles';
import Icon from '../common/Icon';
import MarkerLabel from './MarkerLabel';
import StaticMarker from './StaticMarker';

const MAX_CHARACTER_WIDTH = 8.5;
const OTHER_COUNT_WIDTH = 30;

/** `otherCount` is the number of further locations at the same coordinate. */
export default function LocationMarker({
  icon,
  tone,
  label,
  otherCount = 0,
  ...markerProps
}) {
  const styles = useThemedStyles(createStyles);
  const color = useTheme().tones[tone].solid;
  const width =
    SIZE.touchTarget +
    Math.ceil(label.length * MAX_CHARACTER_WIDTH) +
    (otherCount > 0 ? OTHER_COUNT_WIDTH : 0);

  return (
    <StaticMarker
      key={[icon, color, label, otherCount].join()}
      width={width}
      height={SIZE.touchTarget}
      zIndex={3}
      {...markerProps}
    >
      <View style={[styles.pill, { backgroundColor: color }]}>
        <Icon name={icon} size={16} color="onSolid" />
        {label !== '' && (
          <MarkerLabel style={styles.label}>{label}</MarkerLabel>
        )}
        {otherCount > 0 && (
          <View style={styles.otherCount}>
            <MarkerLabel
              color={color}
              style={styles.otherCountLabel}
            >{`+${otherCount}`}</MarkerLabel>
          </View>
        )}
      </View>
    </StaticMarker>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    pill: {
      height: 30,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: 5,
      borderWidth: 2,
      borderRadius: 15,
      borderColor: colors.onSolid,
      boxShadow: '0 2px 5px rgba(6, 12, 40, 0.28)',
    },
    label: { marginRight: 3 },
    otherCount: {
      paddingHorizontal: 4,
      borderRadius: 9,
      backgroundColor: colors.onSolid,
    },
    otherCountLabel: { fontSize: 11 },
  });
