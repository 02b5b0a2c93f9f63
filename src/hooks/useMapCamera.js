import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { NEIGHBORHOOD_SPAN_DEGREES, NETHERLANDS_REGION } from '../config/map';
import {
  buildRegion,
  getRegionBbox,
  toCoordinates,
} from '../utils/mapGeometry';
import useReducedMotion from './useReducedMotion';

const ANIMATION_DURATION_MS = 400;
// A fling or a pinch can end in several region events.
const REGION_DEBOUNCE_MS = 150;

/**
 * Tracks the visible `bbox`. Centers on the first position unless the driver has moved the map, and
 * fits each new route inside `routePadding`. `mapProps` go to the MapView.
 */
export default function useMapCamera({ position, trip, route, routePadding }) {
  const mapRef = useRef(null);
  const isAwaitingPositionRef = useRef(true);
  const isAnimated = !useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  const [region, setRegion] = useState(NETHERLANDS_REGION);
  const handleRegionChange = useDebouncedCallback(
    setRegion,
    REGION_DEBOUNCE_MS,
  );

  function cancelCentering() {
    isAwaitingPositionRef.current = false;
  }

  function centerOnPoint(
    point,
    { spanDegrees = NEIGHBORHOOD_SPAN_DEGREES, animates = isAnimated } = {},
  ) {
    cancelCentering();
    mapRef.current.animateToRegion(
      buildRegion(point, spanDegrees),
      animates ? ANIMATION_DURATION_MS : 0,
    );
  }

  /** Without a fix yet, the map centers as soon as one arrives. */
  function centerOnPosition() {
    isAwaitingPositionRef.current = true;
    if (position) {
      centerOnPoint(position);
    }
  }

  const showFirstPosition = useEffectEvent(() =>
    centerOnPoint(position, { animates: false }),
  );
  useEffect(() => {
    if (isReady && position && isAwaitingPositionRef.current) {
      showFirstPosition();
    }
  }, [isReady, position]);

  const showRoute = useEffectEvent(() => {
    cancelCentering();
    mapRef.current.fitToCoordinates(toCoordinates(route.coordinates), {
      edgePadding: routePadding,
      animated: isAnimated,
    });
  });
  const hasRoute = Boolean(route);
  useEffect(() => {
    if (isReady && hasRoute) {
      showRoute();
    }
  }, [isReady, hasRoute, trip]);

  return {
    bbox: useMemo(() => getRegionBbox(region), [region]),
    cancelCentering,
    centerOnPoint,
    centerOnPosition,
    mapProps: {
      ref: mapRef,
      initialRegion: NETHERLANDS_REGION,
      onMapReady: () => setIsReady(true),
      onRegionChangeComplete: newRegion => handleRegionChange(newRegion),
    },
  };
}
