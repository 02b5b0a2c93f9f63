import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatLicensePlate } from '../../utils/licensePlates';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';
import LicensePlate from './LicensePlate';

export default function SavedPlateRow({
  plate,
  isSelected,
  canDelete,
  onSelect,
  onDelete,
}) {
  const { t } = useTranslation('sessions');
  const label = formatLicensePlate(plate);

  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={onSelect}
        style={styles.option}
      >
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? 'primary' : 'outline'}
        />
        <LicensePlate plate={plate} />
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        color="onSurfaceVariant"
        label={t('plates.delete', { plate: label })}
        disabled={!canDelete}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  option: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
});
