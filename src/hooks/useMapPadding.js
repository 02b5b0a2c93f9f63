import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getCollapsedHeight } from './useMapSheet';

const SEARCH_AND_CHIPS_HEIGHT = 116;
const ROUTE_MARGIN = 30;
// Google Maps throws when the padding fills the view, as it would in split-screen mode.
const MAX_ROUTE_PADDING_FRACTION = 0.75;

/**
 * The parts of the Map tab's map that its controls cover. `canvasProps` go to the MapCanvas, and
 * `routePadding` keeps a route above a sheet of `openSheetHeight`.
 */
export default function useMapPadding(openSheetHeight) {
  const [mapHeight, setMapHeight] = useState(useWindowDimensions().height);
  const topInset = useSafeAreaInsets().top + SEARCH_AND_CHIPS_HEIGHT;
  // Constant, because a change of the map's padding moves the camera on Android.
  const paddingBottom = getCollapsedHeight();

  const visibleHeight = Math.max(0, mapHeight - topInset - paddingBottom);
  const routeBottom = ROUTE_MARGIN + openSheetHeight - paddingBottom;
  const scale = Math.min(
    1,
    (visibleHeight * MAX_ROUTE_PADDING_FRACTION) / (ROUTE_MARGIN + routeBottom),
  );

  return {
    topInset,
    routePadding: {
      top: Math.round(ROUTE_MARGIN * scale),
      right: ROUTE_MARGIN,
      bottom: Math.round(routeBottom * scale),
      left: ROUTE_MARGIN,
    },
    canvasProps: {
      paddingTop: SEARCH_AND_CHIPS_HEIGHT,
      paddingBottom,
      onLayout: ({ nativeEvent: { layout } }) =>
        // A covered screen may report a height of 0.
        setMapHeight(height => layout.height || height),
    },
  };
}
