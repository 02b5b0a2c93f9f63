import { StyleSheet } from 'react-native';
import { SIZE } from '../../config/theme';
import usePlatform from '../../hooks/usePlatform';
import useThemedStyles from '../../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const CHIP_HEIGHT = 38;
// The map's sheet stops below a row of floating chips of CHIP_HEIGHT.
const MAX_FLOATING_FONT_SCALE = 1.35;
const VERTICAL_HIT_SLOP = (SIZE.touchTarget - CHIP_HEIGHT) / 2;

export default function Chip({
  label,
  icon,
  iconColor = 'onSurface',
  isSelected = false,
  isFloating = false,
  role = 'radio',
  onPress,
  style,
  ...pressableProps
}) {
  const styles = useThemedStyles(createStyles);
  const { haptics } = usePlatform();

  function handlePress() {
    haptics.triggerFeedback('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      onPress={handlePress}
      style={[
        styles.chip,
        isFloating && styles.floating,
        isSelected && styles.selected,
        pressableProps.disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {icon && (
        <Icon
          name={icon}
          size={18}
          color={isSelected ? 'onPrimary' : iconColor}
        />
      )}
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'onPrimary' : 'onSurface'}
        maxFontSizeMultiplier={isFloating ? MAX_FLOATING_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    chip: {
      minWidth: SIZE.touchTarget,
      minHeight: CHIP_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 13,
      paddingVertical: 4,
      borderWidth: 1,
      borderRadius: CHIP_HEIGHT,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    floating: { boxShadow: shadows.card },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    disabled: { opacity: 0.4 },
    label: { flexShrink: 1, fontSize: 14 },
  });
