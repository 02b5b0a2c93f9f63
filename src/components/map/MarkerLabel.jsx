import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';

/** Markers have a fixed size, so their text does not scale; the nearby list does. */
export default function MarkerLabel({ color = 'onSolid', style, children }) {
  return (
    <AppText
      variant="captionStrong"
      color={color}
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { fontWeight: '700' },
});
