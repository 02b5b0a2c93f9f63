import { StyleSheet } from 'react-native';
import Icon from './Icon';
import ListRow from './ListRow';

export default function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? 'primary' : 'outline'}
          style={rowProps.disabled && styles.disabled}
        />
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
});
