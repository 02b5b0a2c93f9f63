import { StyleSheet } from 'react-native';
import { SIZE } from '../../config/theme';
import useThemedStyles from '../../hooks/useThemedStyles';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = {
  plain: 'onSurface',
  onHeader: 'onHeader',
  floating: 'primary',
};

export default function IconButton({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  style,
  ...pressableProps
}) {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        variant === 'floating' && styles.floating,
        pressableProps.disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <Icon
        name={icon}
        size={icon.startsWith('chevron') ? 28 : 24}
        color={color}
      />
    </Touchable>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    button: {
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: SIZE.touchTarget / 2,
    },
    floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
    disabled: { opacity: 0.4 },
  });
