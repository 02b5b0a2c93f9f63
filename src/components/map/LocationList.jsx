import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SIZE } from '../../config/theme';
import Divider from '../common/Divider';
import LocationRow from './LocationRow';

/** The scrolling content of the map's sheet. Each row opens Location Detail. */
export default function LocationList({
  locations,
  getDistanceText,
  ...listProps
}) {
  const navigation = useNavigation();

  return (
    <BottomSheetFlatList
      testID="location-list"
      data={locations}
      keyExtractor={location => location.id}
      renderItem={({ item }) => (
        <LocationRow
          location={item}
          distanceText={getDistanceText(item)}
          onPress={() =>
            navigation.navigate('LocationDetail', { locationId: item.id })
          }
        />
      )}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 10, paddingBottom: SIZE.tabBarClearance },
});
