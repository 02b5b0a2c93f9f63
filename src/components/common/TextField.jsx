import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useHasLargeText from '../../hooks/useHasLargeText';
import useThemedStyles from '../../hooks/useThemedStyles';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import FieldMessage from './FieldMessage';

export default function TextField({
  ref,
  label,
  errorText,
  helperText,
  prefix,
  trailing,
  isLarge = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => inputRef.current);

  const { value, placeholder, multiline } = inputProps;
  const isLabelRaised = Boolean(
    isFocused || value || placeholder || prefix || multiline || hasLargeText,
  );
  const labelColor = isFocused ? 'primary' : 'onSurfaceVariant';

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={style}>
      <FieldFrame isFocused={isFocused} hasError={Boolean(errorText)}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current.focus()}
          style={styles.content}
        >
          <AppText
            aria-hidden
            variant={isLabelRaised ? 'caption' : 'input'}
            color={errorText ? 'error' : labelColor}
            numberOfLines={isLabelRaised ? 2 : 1}
            style={!isLabelRaised && styles.restingLabel}
          >
            {label}
          </AppText>
          <View style={styles.inputRow}>
            {prefix && (
              <AppText aria-hidden variant={isLarge ? 'figure' : 'input'}>
                {prefix}
              </AppText>
            )}
            <TextInput
              ref={inputRef}
              aria-label={label}
              maxFontSizeMultiplier={isLarge ? 1.15 : 2}
              placeholderTextColor={
                isLarge ? colors.outline : colors.onSurfaceVariant
              }
              cursorColor={colors.primary}
              onFocus={handleFocus}
              onBlur={handleBlur}
              style={[
                styles.input,
                isLarge && styles.largeInput,
                multiline && styles.multilineInput,
              ]}
              {...inputProps}
            />
          </View>
        </Pressable>
        {trailing}
      </FieldFrame>
      <FieldMessage errorText={errorText} helperText={helperText} />
    </View>
  );
}

const createStyles = ({ colors, fonts }) =>
  StyleSheet.create({
    content: {
      flex: 1,
      alignSelf: 'stretch',
      justifyContent: 'center',
      paddingLeft: 16,
      paddingRight: 12,
      paddingVertical: 8,
    },
    restingLabel: {
      position: 'absolute',
      left: 16,
      right: 12,
      pointerEvents: 'none',
    },
    inputRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    // FieldFrame draws the focus indicator.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 22,
      padding: 0,
      outlineWidth: 0,
      outlineStyle: 'solid',
      color: colors.onSurface,
      fontFamily: fonts.input.fontFamily,
      fontSize: fonts.input.fontSize,
    },
    largeInput: {
      fontSize: fonts.figure.fontSize,
      fontWeight: fonts.figure.fontWeight,
    },
    multilineInput: { minHeight: 52, textAlignVertical: 'top' },
  });
