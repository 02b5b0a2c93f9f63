import { useEffect, useState } from 'react';
import { Animated, Image } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  clampTransform,
  INITIAL_TRANSFORM,
  scaleTransform,
} from '../utils/zoom';
import usePlatform from './usePlatform';
import useReducedMotion from './useReducedMotion';

const DOUBLE_TAP_SCALE = 3;
const ANIMATION_DURATION_MS = 200;
const VIEWPORT_CENTER = { x: 0, y: 0 };

/** Holds the transform outside React state, so that a gesture causes no render. */
function createZoomController(hasNativeAnimationDriver) {
  const values = {
    scale: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
  };
  const state = {
    transform: INITIAL_TRANSFORM,
    viewportSize: { width: 1, height: 1 },
    imageSize: null,
    isMotionReduced: false,
  };

  function setTransform(transform, { isAnimated = false } = {}) {
    const { imageSize, viewportSize, isMotionReduced } = state;
    state.transform = clampTransform(
      transform,
      imageSize ?? viewportSize,
      viewportSize,
    );
    Object.entries(state.transform).forEach(([name, toValue]) => {
      if (isAnimated && !isMotionReduced) {
        Animated.timing(values[name], {
          toValue,
          duration: ANIMATION_DURATION_MS,
          useNativeDriver: hasNativeAnimationDriver,
        }).start();
      } else {
        values[name].setValue(toValue);
      }
    });
  }

  const getFocalPoint = (x, y) => ({
    x: x - state.viewportSize.width / 2,
    y: y - state.viewportSize.height / 2,
  });

  const zoomBy = (factor, focalPoint = VIEWPORT_CENTER) =>
    setTransform(scaleTransform(state.transform, factor, focalPoint), {
      isAnimated: true,
    });

  const handlePinch = ({ scaleChange, focalX, focalY }) =>
    setTransform(
      scaleTransform(
        state.transform,
        scaleChange,
        getFocalPoint(focalX, focalY),
      ),
    );

  function handlePan({ changeX, changeY }) {
    const { scale, x, y } = state.transform;
    setTransform({ scale, x: x + changeX, y: y + changeY });
  }

  function handleDoubleTap({ x, y }) {
    const factor = state.transform.scale > 1 ? 0 : DOUBLE_TAP_SCALE;
    zoomBy(factor, getFocalPoint(x, y));
  }

  return {
    gesture: Gesture.Simultaneous(
      Gesture.Pinch().runOnJS(true).onChange(handlePinch),
      Gesture.Pan().runOnJS(true).averageTouches(true).onChange(handlePan),
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDistance(24)
        .onStart(handleDoubleTap),
    ),
    imageStyle: {
      transform: [
        { translateX: values.x },
        { translateY: values.y },
        { scale: values.scale },
      ],
    },
    zoomBy,
    updateState: changes => Object.assign(state, changes),
  };
}

/** Pinch, pan and double tap for the image at `uri`, which is fitted inside its viewport. */
export default function useZoomGesture(uri) {
  const { hasNativeAnimationDriver } = usePlatform();
  const [{ updateState, ...controller }] = useState(() =>
    createZoomController(hasNativeAnimationDriver),
  );
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    updateState({ isMotionReduced });
  }, [isMotionReduced, updateState]);

  useEffect(() => {
    Image.getSize(uri, (width, height) =>
      updateState({ imageSize: { width, height } }),
    );
  }, [uri, updateState]);

  return {
    ...controller,
    handleViewportLayout: event =>
      updateState({ viewportSize: event.nativeEvent.layout }),
  };
}
