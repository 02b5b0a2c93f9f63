import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZE } from '../../config/theme';
import useHasLargeText from '../../hooks/useHasLargeText';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

const NARROW_WINDOW_WIDTH = 360;

/**
 * `leading`, `badge` and `trailing` are elements. The badge sits under `value`. On a narrow phone,
 * `hasLongTitle` puts the title above both, because a long word would break beside them.
 */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  titleColor,
  hasLongTitle = false,
  subtitle,
  subtitleColor = 'onSurfaceVariant',
  subtitleLineCount,
  value,
  valueStyle,
  badge,
  trailing,
  hasChevron = false,
  style,
  ...containerProps
}) {
  const hasLargeText = useHasLargeText();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const showsLeading = !hasLargeText || !(trailing || isNarrow);
  const isTitleAbove = hasLongTitle && isNarrow && !hasLargeText;
  const Container = containerProps.onPress ? Touchable : View;

  const titleText = (
    <AppText
      variant="bodyStrong"
      color={titleColor}
      android_hyphenationFrequency="normal"
      numberOfLines={hasLargeText ? 4 : 2}
      style={isTitleAbove && styles.fullWidthTitle}
    >
      {title}
    </AppText>
  );

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {showsLeading && (icon ? <IconTile icon={icon} tone={tone} /> : leading)}
      <View
        style={[
          styles.content,
          !hasLargeText && styles.inlineContent,
          isTitleAbove && styles.wrappedContent,
        ]}
      >
        {isTitleAbove && titleText}
        <View style={!hasLargeText && styles.inlineTexts}>
          {!isTitleAbove && titleText}
          {Boolean(subtitle) && (
            <AppText
              variant="caption"
              color={subtitleColor}
              numberOfLines={subtitleLineCount}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {Boolean(value || badge) && (
          <View
            style={hasLargeText ? styles.stackedValues : styles.inlineValues}
          >
            {Boolean(value) && (
              <AppText variant="bodyStrong" style={valueStyle}>
                {value}
              </AppText>
            )}
            {badge}
          </View>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  content: { flex: 1, columnGap: 8, rowGap: 2 },
  inlineContent: { flexDirection: 'row', alignItems: 'center' },
  wrappedContent: { flexWrap: 'wrap', alignItems: 'flex-start' },
  fullWidthTitle: { width: '100%' },
  inlineTexts: { flex: 1 },
  inlineValues: { alignItems: 'flex-end', gap: 1 },
  stackedValues: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
});
