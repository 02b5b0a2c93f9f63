import { useTranslation } from 'react-i18next';
import { Animated, Image, StatusBar, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../components/common/IconButton';
import TopBar from '../../components/layout/TopBar';
import { darkTheme } from '../../config/theme';
import useZoomGesture from '../../hooks/useZoomGesture';

const BUTTON_ZOOM_FACTOR = 2;

export default function ReceiptViewerScreen({ route }) {
  const { t } = useTranslation('claims');
  const insets = useSafeAreaInsets();
  const { uri } = route.params;
  const { gesture, imageStyle, zoomBy, handleViewportLayout } =
    useZoomGesture(uri);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top + 4, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <TopBar
        isOnHeader
        title={t('receipt.title')}
        navigationIcon="close"
        trailing={
          <View style={styles.zoomButtons}>
            <IconButton
              icon="magnify-minus-outline"
              label={t('receipt.zoomOut')}
              variant="onHeader"
              onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
            />
            <IconButton
              icon="magnify-plus-outline"
              label={t('receipt.zoomIn')}
              variant="onHeader"
              onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
            />
          </View>
        }
      />
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={handleViewportLayout}
          style={styles.viewport}
        >
          <Animated.View
            testID="zoomed-receipt"
            style={[StyleSheet.absoluteFill, imageStyle]}
          >
            <Image
              accessible
              role="img"
              aria-label={t('receipt.title')}
              source={{ uri }}
              resizeMode="contain"
              // Android otherwise downsamples a large photo, which blurs small print when zoomed.
              resizeMethod="none"
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.background },
  zoomButtons: { flexDirection: 'row', marginRight: -10 },
  viewport: { flex: 1, overflow: 'hidden' },
});
