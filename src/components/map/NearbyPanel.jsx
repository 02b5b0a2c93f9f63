import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../config/theme';
import useCurrentUser from '../../hooks/useCurrentUser';
import useFormatters from '../../hooks/useFormatters';
import useMapFilters from '../../hooks/useMapFilters';
import {
  getBboxCenter,
  getBboxWidthMeters,
  isInBbox,
} from '../../utils/mapGeometry';
import AppText from '../common/AppText';
import Skeleton from '../common/Skeleton';
import Touchable from '../common/Touchable';
import FilterButton from './FilterButton';
import NearbyList from './NearbyList';
import SheetMessage from './SheetMessage';
import { CollapsedSheetSkeleton } from './SheetSkeleton';

const MAX_NEARBY_WIDTH_METERS = 20000;

const countLocations = ({ locations, clusters }, bbox) =>
  [...locations, ...clusters]
    .filter(marker => isInBbox(marker, bbox))
    .reduce((total, marker) => total + (marker.locationCount ?? 1), 0);

/** The map sheet's content without a route. The list loads only while the sheet is open. */
export default function NearbyPanel({ sheet, bbox, viewport, position }) {
  const { t } = useTranslation('map');
  const { formatNumber } = useFormatters();
  const { allowedTypes, types } = useMapFilters();
  const { role } = useCurrentUser();
  const isPositionVisible = position !== null && isInBbox(position, bbox);
  const isNearby =
    isPositionVisible && getBboxWidthMeters(bbox) <= MAX_NEARBY_WIDTH_METERS;
  const count = countLocations(viewport, bbox);
  const isLoading = viewport.isLoading && count === 0;

  function getTitle() {
    // The list reaches beyond the visible map, so the count would not match it.
    if (sheet.isOpen) {
      return t(
        isPositionVisible ? 'nearby.nearPosition' : 'nearby.nearMapCenter',
      );
    }
    if (viewport.error && count === 0) {
      return t('nearby.notLoaded');
    }
    return t(isNearby ? 'nearby.countNearby' : 'nearby.countInView', {
      count,
      formattedCount: formatNumber(count),
    });
  }

  function renderContent() {
    if (types.length === 0) {
      const key = allowedTypes.length === 0 ? 'noServices' : 'noTypes';
      return (
        <SheetMessage
          icon="map-marker-off"
          title={t(`nearby.${key}Title`)}
          message={t(`nearby.${key}Message`, { context: role })}
        />
      );
    }
    return (
      <NearbyList
        center={isPositionVisible ? position : getBboxCenter(bbox)}
        isCenterPosition={isPositionVisible}
        fallbackLocations={viewport.locations}
      />
    );
  }

  return (
    <>
      <View onLayout={sheet.measureHeader} style={styles.header}>
        <Touchable
          aria-label={isLoading ? t('nearby.loading') : getTitle()}
          aria-expanded={sheet.isOpen}
          onPress={sheet.toggleSheet}
          style={styles.title}
        >
          {isLoading ? (
            <Skeleton width={150} height={18} />
          ) : (
            <AppText
              variant="subheading"
              maxFontSizeMultiplier={1.5}
              numberOfLines={2}
            >
              {getTitle()}
            </AppText>
          )}
        </Touchable>
        <FilterButton />
      </View>
      {sheet.isOpen ? renderContent() : <CollapsedSheetSkeleton />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SIZE.screenPadding,
    paddingRight: 8,
  },
  title: { minHeight: SIZE.touchTarget, flex: 1, justifyContent: 'center' },
});
