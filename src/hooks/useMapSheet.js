import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { SHEET_HANDLE_HEIGHT } from '../config/map';
import { SIZE } from '../config/theme';

const COLLAPSED_INDEX = 0;
const HALF_OPEN_INDEX = 1;
const FULLY_OPEN_INDEX = 2;
const HALF_OPEN_WINDOW_FRACTION = 0.39;
const MIN_LIST_HEIGHT = 180;

export const getCollapsedHeight = (headerHeight = SIZE.touchTarget) =>
  SHEET_HANDLE_HEIGHT + headerHeight + SIZE.tabBarClearance;

/** The state of the map's bottom sheet. It opens for a new `trip` and collapses when that is closed. */
export default function useMapSheet(trip) {
  const [index, setIndex] = useState(COLLAPSED_INDEX);
  const [headerHeight, setHeaderHeight] = useState(SIZE.touchTarget);
  const [previousTrip, setPreviousTrip] = useState(null);
  if (trip !== previousTrip) {
    setPreviousTrip(trip);
    setIndex(trip ? HALF_OPEN_INDEX : COLLAPSED_INDEX);
  }

  const collapsedHeight = getCollapsedHeight(headerHeight);
  const halfOpenHeight = Math.max(
    Math.round(useWindowDimensions().height * HALF_OPEN_WINDOW_FRACTION),
    collapsedHeight + SIZE.touchTarget,
  );
  const isOpen = index > COLLAPSED_INDEX;
  const openIndex =
    halfOpenHeight - collapsedHeight < MIN_LIST_HEIGHT
      ? FULLY_OPEN_INDEX
      : HALF_OPEN_INDEX;

  return {
    index,
    isOpen,
    collapsedHeight,
    halfOpenHeight,
    snapPoints: useMemo(
      () => [collapsedHeight, halfOpenHeight, '100%'],
      [collapsedHeight, halfOpenHeight],
    ),
    setIndex,
    collapseSheet: () => setIndex(COLLAPSED_INDEX),
    toggleSheet: () => setIndex(isOpen ? COLLAPSED_INDEX : openIndex),
    measureHeader: event =>
      setHeaderHeight(
        Math.max(SIZE.touchTarget, event.nativeEvent.layout.height),
      ),
  };
}
