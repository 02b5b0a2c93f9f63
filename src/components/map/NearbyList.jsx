import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SIZE } from '../../config/theme';
import useErrorMessage from '../../hooks/useErrorMessage';
import useFormatters from '../../hooks/useFormatters';
import useNearbyLocations from '../../hooks/useNearbyLocations';
import {
  nearbySortChanged,
  selectNearbySort,
} from '../../store/slices/mapPreferencesSlice';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import LocationList from './LocationList';
import SheetMessage from './SheetMessage';
import SheetSkeleton from './SheetSkeleton';
import StaleListNote from './StaleListNote';

const SORTS = ['distance', 'price'];

export default function NearbyList({
  center,
  isCenterPosition,
  fallbackLocations,
}) {
  const { t } = useTranslation('map');
  const dispatch = useDispatch();
  const { formatDistance } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const sort = useSelector(selectNearbySort);
  const { locations, error, refetch } = useNearbyLocations({
    center,
    sort,
    fallbackLocations,
  });

  function renderEmptyState() {
    if (locations) {
      return (
        <SheetMessage
          icon="map-search-outline"
          title={t('nearby.emptyTitle')}
          message={t('nearby.emptyMessage')}
        />
      );
    }
    if (error) {
      return (
        <SheetMessage
          icon="alert-circle-outline"
          tone="error"
          title={t('common:errorState.title')}
          message={getErrorMessage(error)}
          onRetry={refetch}
        />
      );
    }
    return <SheetSkeleton />;
  }

  const header = (
    <View style={styles.header}>
      <ChipGroup label={t('nearby.sort')}>
        {SORTS.map(value => (
          <Chip
            key={value}
            label={t(`nearby.${value}`)}
            isSelected={sort === value}
            onPress={() => dispatch(nearbySortChanged(value))}
          />
        ))}
      </ChipGroup>
      {!isCenterPosition && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('nearby.fromMapCenter')}
        </AppText>
      )}
      {error && locations && <StaleListNote />}
    </View>
  );

  return (
    <LocationList
      locations={locations}
      getDistanceText={location => formatDistance(location.distanceMeters)}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyState()}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 8,
    paddingHorizontal: SIZE.screenPadding,
    paddingBottom: 2,
  },
});
