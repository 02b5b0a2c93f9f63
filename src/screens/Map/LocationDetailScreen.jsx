import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { isRefusal } from '../../api/errors';
import { useGetLocationQuery } from '../../api/generated/api';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/layout/Screen';
import ScrollScreen from '../../components/layout/ScrollScreen';
import TopBar from '../../components/layout/TopBar';
import LocationMap from '../../components/map/LocationMap';
import LocationSheet from '../../components/map/LocationSheet';
import { RADIUS, SIZE } from '../../config/theme';
import useHasLargeText from '../../hooks/useHasLargeText';
import useLiveQueryOptions from '../../hooks/useLiveQueryOptions';
import useMapFilters from '../../hooks/useMapFilters';
import usePosition from '../../hooks/usePosition';
import useThemedStyles from '../../hooks/useThemedStyles';
import { selectVisitedLocation } from '../../store/slices/visitedAreasSlice';

const BACK_BUTTON_MARGIN = 10;
const MAX_SHEET_HEIGHT = 620;

export default function LocationDetailScreen({
  navigation,
  route: {
    params: { locationId },
  },
}) {
  const { t } = useTranslation('map');
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const { position } = usePosition();
  const { activeFilters } = useMapFilters();
  // The filters make the price and availability equal those of the marker.
  const query = useGetLocationQuery(
    { locationId, ...activeFilters },
    useLiveQueryOptions(),
  );
  const summary = useSelector(state =>
    selectVisitedLocation(state, locationId),
  );
  const location = query.currentData ?? summary;

  if (isRefusal(query.error)) {
    return (
      <ScrollScreen topBar={<TopBar />}>
        <EmptyState
          icon="map-marker-off"
          title={t('detail.unavailableTitle')}
          message={t('detail.unavailableMessage')}
          action={{
            variant: 'tonal',
            label: t('detail.openMap'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
          }}
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen key={locationId}>
      <View style={[styles.mapArea, { paddingTop: insets.top }]}>
        {location && <LocationMap location={location} position={position} />}
        <IconButton
          variant="floating"
          icon="chevron-left"
          color="onSurface"
          label={t('common:actions.back')}
          onPress={() => navigation.goBack()}
          style={styles.backButton}
        />
      </View>
      <View style={[styles.sheet, !hasLargeText && styles.limitedSheet]}>
        <LocationSheet query={query} location={location} position={position} />
      </View>
    </Screen>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    mapArea: { flexGrow: 1 },
    backButton: {
      marginVertical: BACK_BUTTON_MARGIN,
      marginLeft: SIZE.screenPadding,
    },
    sheet: {
      flexShrink: 1,
      paddingTop: 18,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
      boxShadow: shadows.sheet,
    },
    limitedSheet: { maxHeight: MAX_SHEET_HEIGHT },
  });
