import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../config/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A label with its `value`, or with `children` in the value's position. */
export default function ValueRow({
  label,
  value,
  children,
  style,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container accessible style={[styles.row, style]} {...containerProps}>
      <View style={styles.content}>
        <AppText color="onSurfaceVariant">{label}</AppText>
        {children ?? (
          <AppText variant="bodyStrong" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {containerProps.onPress && <Icon name="chevron-right" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
    rowGap: 2,
  },
  value: { flexShrink: 1 },
});
