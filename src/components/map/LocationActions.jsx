import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useHasLargeText from '../../hooks/useHasLargeText';
import Button from '../common/Button';

const MIN_ICON_WINDOW_WIDTH = 360;

/** Navigate beside the primary button of a Location Detail panel, which takes the other props. */
export default function LocationActions({
  navigateButton,
  icon,
  ...buttonProps
}) {
  const isInline = !useHasLargeText();
  const { width } = useWindowDimensions();

  return (
    <View style={[styles.actions, isInline && styles.inlineActions]}>
      {navigateButton}
      <Button
        icon={width >= MIN_ICON_WINDOW_WIDTH ? icon : undefined}
        style={isInline && styles.inlineButton}
        {...buttonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10 },
  inlineActions: { flexDirection: 'row' },
  inlineButton: { flex: 1 },
});
