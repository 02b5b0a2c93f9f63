import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SIZE } from '../../config/theme';
import useErrorMessage from '../../hooks/useErrorMessage';
import useHasLargeText from '../../hooks/useHasLargeText';
import StaleNotice from '../common/StaleNotice';
import ScreenFooter from '../layout/ScreenFooter';
import ChargingPanel from '../sessions/ChargingPanel';
import ParkingPanel from '../sessions/ParkingPanel';
import CardPaymentPanel from './CardPaymentPanel';
import LocationHeader from './LocationHeader';
import NavigateButton from './NavigateButton';
import SheetMessage from './SheetMessage';
import SheetSkeleton from './SheetSkeleton';

const PANELS = {
  charge: ChargingPanel,
  park_zone: ParkingPanel,
  fuel: CardPaymentPanel,
  garage: CardPaymentPanel,
  wash: CardPaymentPanel,
};

/**
 * The content of the Location Detail sheet. Until `query` has data, `location` is the summary from
 * the map, if there is one. That is enough to navigate, also offline.
 */
export default function LocationSheet({ query, location, position }) {
  const { t } = useTranslation('map');
  const getErrorMessage = useErrorMessage();
  const hasLargeText = useHasLargeText();
  const header = location && (
    <View style={styles.header}>
      <LocationHeader location={location} position={position} />
      <StaleNotice query={query} />
    </View>
  );

  if (query.currentData) {
    const Panel = PANELS[location.type];
    return (
      <Panel
        location={location}
        header={header}
        navigateButton={
          <NavigateButton destination={location} isIconOnly={hasLargeText} />
        }
      />
    );
  }

  function renderStatus() {
    if (query.isError) {
      return (
        <SheetMessage
          icon="alert-circle-outline"
          tone="error"
          title={t('detail.failed')}
          message={getErrorMessage(query.error)}
          onRetry={query.refetch}
        />
      );
    }
    return <SheetSkeleton />;
  }

  return (
    <>
      <ScrollView alwaysBounceVertical={false}>
        <View style={styles.paddedHeader}>{header}</View>
        {renderStatus()}
      </ScrollView>
      <ScreenFooter>
        {location && (
          <NavigateButton variant="primary" destination={location} />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
  paddedHeader: { paddingHorizontal: SIZE.screenPadding },
});
