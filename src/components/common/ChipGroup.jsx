import { ScrollView, StyleSheet, View } from 'react-native';
import { SIZE } from '../../config/theme';

/** Wraps its chips, or scrolls them from edge to edge. `label` names it for screen readers. */
export default function ChipGroup({
  label,
  role = 'radiogroup',
  isScrollable = false,
  style,
  children,
}) {
  if (!isScrollable) {
    return (
      <View role={role} aria-label={label} style={[styles.wrapped, style]}>
        {children}
      </View>
    );
  }

  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 10 },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollContent: {
    gap: 8,
    paddingHorizontal: SIZE.screenPadding,
    paddingVertical: 6,
  },
});
