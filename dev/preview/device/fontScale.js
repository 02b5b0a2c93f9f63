import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function scaleTextProps(props, fontScale) {
  const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = props;
  const factor = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier)
    : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  return {
    ...props,
    style: [
      props.style,
      fontSize && { fontSize: fontSize * factor },
      lineHeight && { lineHeight: lineHeight * factor },
    ],
  };
}

/** Applies a phone's text size setting, which react-native-web fixes at 1. */
export function emulateFontScale(fontScale) {
  const getDimensions = Dimensions.get;
  const windowDimensions = { ...getDimensions('window'), fontScale };
  Dimensions.get = name =>
    name === 'window' ? windowDimensions : getDimensions(name);

  for (const Component of [Text, TextInput]) {
    const { render } = Component;
    Component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
}
