import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Button from '../common/Button';

const MIN_ICON_WINDOW_WIDTH = 360;

/** Navigate beside the primary button of a Location Detail panel, which takes the other props. */
export default function LocationActions({
  navigateButton,
  icon,
  ...buttonProps
}) {
  const { width } = useWindowDimensions();

  return (
    <View style={styles.actions}>
      {navigateButton}
      <Button
        icon={width >= MIN_ICON_WINDOW_WIDTH ? icon : undefined}
        style={styles.button}
        {...buttonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
});
