import { Animated, StyleSheet, View } from 'react-native';
import useSpringValue from '../../hooks/useSpringValue';
import useThemedStyles from '../../hooks/useThemedStyles';
import ListRow from './ListRow';

const THUMB_TRAVEL = 20;

/** The whole row is the switch, which gives one large target and one screen reader stop. */
export default function SwitchRow({
  value,
  onValueChange,
  disabled = false,
  ...rowProps
}) {
  const styles = useThemedStyles(createStyles);
  const translateX = useSpringValue(value ? THUMB_TRAVEL : 0, {
    overshootClamping: true,
  });

  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.checkedTrack,
            disabled && styles.disabled,
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              value && styles.checkedThumb,
              { transform: [{ translateX }] },
            ]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      width: 30 + THUMB_TRAVEL,
      padding: 3,
      borderRadius: 15,
      backgroundColor: colors.outline,
    },
    checkedTrack: { backgroundColor: colors.primary },
    thumb: {
      width: 24,
      height: 24,
      borderRadius: 12,
      backgroundColor: colors.onSolid,
    },
    checkedThumb: { backgroundColor: colors.onPrimary },
    disabled: { opacity: 0.4 },
  });
