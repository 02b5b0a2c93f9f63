import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

const MAX_FONT_SCALE = 2;
// Headings and figures are already large, so they stop growing at this size.
const MAX_SCALED_FONT_SIZE = 36;

/** `variant` is a key of the theme's fonts; `color` is a key of its colors, or a color value. */
export default function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}) {
  const { colors, fonts } = useTheme();
  const maxFontScale = Math.min(
    MAX_FONT_SCALE,
    MAX_SCALED_FONT_SIZE / fonts[variant].fontSize,
  );

  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={Math.max(1, maxFontScale)}
      style={[
        styles.text,
        { color: colors[color] ?? color },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
