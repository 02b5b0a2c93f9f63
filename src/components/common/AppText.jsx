import { StyleSheet, useWindowDimensions } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

const MAX_FONT_SCALE = 2;
// Headings and figures are already large, so they stop growing at this size.
const MAX_SCALED_FONT_SIZE = 36;

const getMaxFontScale = ({ fontSize }) =>
  Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize));

const scaleFont = ({ fontSize, lineHeight }, fontScale) => ({
  fontSize: fontSize * fontScale,
  lineHeight: lineHeight * fontScale,
});

/** `variant` is a key of the theme's fonts; `color` is a key of its colors, or a color value. */
export default function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...textProps
}) {
  const { colors, fonts } = useTheme();
  const { fontScale } = useWindowDimensions();
  const font = fonts[variant];
  const maxFontScale = maxFontSizeMultiplier ?? getMaxFontScale(font);
  // Android applies `maxFontSizeMultiplier` to the font size but not to the line height.
  const isCapped = allowFontScaling && fontScale > maxFontScale;

  return (
    <Text
      variant={variant}
      allowFontScaling={allowFontScaling && !isCapped}
      style={[
        styles.text,
        { color: colors[color] ?? color },
        align && { textAlign: align },
        style,
        isCapped && scaleFont(StyleSheet.flatten([font, style]), maxFontScale),
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
