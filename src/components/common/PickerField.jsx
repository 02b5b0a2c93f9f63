import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import FieldMessage from './FieldMessage';
import Icon from './Icon';
import Touchable from './Touchable';

/** Looks like a TextField, and opens a picker. */
export default function PickerField({
  label,
  value,
  icon = 'chevron-down',
  errorText,
  helperText,
  style,
  ...pressableProps
}) {
  return (
    <View style={style}>
      <Touchable aria-label={`${label}, ${value}`} {...pressableProps}>
        <FieldFrame hasError={Boolean(errorText)}>
          <View style={styles.content}>
            <AppText
              variant="caption"
              color={errorText ? 'error' : 'onSurfaceVariant'}
            >
              {label}
            </AppText>
            <AppText variant="input">{value}</AppText>
          </View>
          <Icon name={icon} style={styles.icon} />
        </FieldFrame>
      </Touchable>
      <FieldMessage errorText={errorText} helperText={helperText} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingLeft: 16, paddingVertical: 8 },
  icon: { marginHorizontal: 12 },
});
