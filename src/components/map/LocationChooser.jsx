import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ModalSheet from '../common/ModalSheet';
import LocationRow from './LocationRow';

/** Lists the locations that share one coordinate. */
export default function LocationChooser({
  isVisible,
  locations,
  onSelect,
  onDismiss,
}) {
  const { t } = useTranslation('map');

  return (
    <ModalSheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={t('markers.chooserTitle', { count: locations.length })}
    >
      <View>
        {locations.map(location => (
          <LocationRow
            key={location.id}
            location={location}
            onPress={() => onSelect(location)}
            style={styles.row}
          />
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
