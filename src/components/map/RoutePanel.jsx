import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRefusal } from '../../api/errors';
import { SIZE } from '../../config/theme';
import useErrorMessage from '../../hooks/useErrorMessage';
import useFormatters from '../../hooks/useFormatters';
import useHasLargeText from '../../hooks/useHasLargeText';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Touchable from '../common/Touchable';
import FilterButton from './FilterButton';
import LocationList from './LocationList';
import NavigateButton from './NavigateButton';
import SheetMessage from './SheetMessage';
import SheetSkeleton from './SheetSkeleton';
import StaleListNote from './StaleListNote';

/** The map sheet's content for a trip. Navigate works also when there is no route to draw. */
export default function RoutePanel({
  sheet,
  trip,
  routeState: { route, hasLoadedStops, error, refetch },
}) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const { formatDistance, formatDuration } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const hasLargeText = useHasLargeText();

  function renderStatus() {
    if (error && route?.stops.length > 0) {
      return <StaleListNote style={styles.staleNote} />;
    }
    if (error) {
      const isFinal = isRefusal(error);
      return (
        <SheetMessage
          icon={isFinal ? 'map-marker-remove' : 'alert-circle-outline'}
          tone={isFinal ? 'warning' : 'error'}
          title={t(isFinal ? 'route.impossible' : 'route.failed')}
          message={getErrorMessage(error)}
          onRetry={isFinal ? undefined : refetch}
        />
      );
    }
    if (!hasLoadedStops) {
      return <SheetSkeleton />;
    }
    if (route.stops.length === 0) {
      return (
        <SheetMessage
          icon="map-search-outline"
          title={t('route.emptyTitle')}
          message={t('route.emptyMessage')}
        />
      );
    }
    return null;
  }

  const footer = (
    <View style={styles.footer}>
      <Button
        size="small"
        variant="text"
        icon="map-marker-path"
        label={t('route.changeOrigin')}
        onPress={() =>
          navigation.navigate('DestinationSearch', { keepsDestination: true })
        }
      />
      <FilterButton />
    </View>
  );

  return (
    <>
      <View onLayout={sheet.measureHeader} style={styles.header}>
        <Touchable
          aria-expanded={sheet.isOpen}
          onPress={sheet.toggleSheet}
          style={styles.summary}
        >
          <AppText variant="heading" numberOfLines={1}>
            {route
              ? formatDuration(route.durationSeconds)
              : trip.destination.name}
          </AppText>
          {route && (
            <AppText variant="caption" color="onSurfaceVariant">
              {t('route.summary', {
                distance: formatDistance(route.distanceMeters),
                corridor: formatDistance(route.corridorMeters),
              })}
            </AppText>
          )}
        </Touchable>
        <NavigateButton
          variant="primary"
          destination={trip.destination}
          isIconOnly={hasLargeText}
          style={styles.navigateButton}
        />
      </View>
      <LocationList
        locations={route?.stops}
        getDistanceText={stop =>
          t('route.after', { distance: formatDistance(stop.metersAlongRoute) })
        }
        ListHeaderComponent={renderStatus()}
        ListFooterComponent={footer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SIZE.screenPadding,
  },
  summary: {
    minHeight: SIZE.touchTarget,
    flexGrow: 1,
    flexBasis: 130,
    justifyContent: 'center',
  },
  navigateButton: { minHeight: SIZE.touchTarget },
  staleNote: { paddingHorizontal: SIZE.screenPadding },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: 6,
  },
});
