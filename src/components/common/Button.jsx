import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SIZE } from '../../config/theme';
import useHasLargeText from '../../hooks/useHasLargeText';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const SMALL_HEIGHT = 40;

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  accent: { background: 'accent', content: 'onAccent' },
  danger: { background: 'danger', content: 'onDanger' },
  onHeader: { background: 'headerOverlay', content: 'onHeader' },
  text: { content: 'primary' },
  dangerText: { content: 'error' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isIconOnly = false,
  isLoading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';
  // Large text needs the icon's width.
  const showsIcon = !useHasLargeText() || isIconOnly;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={isSmall ? (SIZE.touchTarget - SMALL_HEIGHT) / 2 : 0}
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && showsIcon && !isLoading && (
        <Icon name={icon} size={isSmall ? 18 : 21} color={content} />
      )}
      {!isIconOnly && (
        <AppText
          variant={isSmall ? 'bodyStrong' : 'label'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  small: {
    minHeight: SMALL_HEIGHT,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.tile,
  },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
