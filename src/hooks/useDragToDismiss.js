import { useEffect, useRef, useState } from 'react';
import { Animated, PanResponder } from 'react-native';
import usePlatform from './usePlatform';

const DISMISS_DISTANCE = 80;

/** Returns the handlers of a sheet's drag area and the downward offset that follows the finger. */
export default function useDragToDismiss(onDismiss) {
  const { hasNativeAnimationDriver } = usePlatform();
  const onDismissRef = useRef(onDismiss);
  useEffect(() => {
    onDismissRef.current = onDismiss;
  });

  const [drag] = useState(() => {
    const dragOffset = new Animated.Value(0);
    const resetOffset = () =>
      Animated.spring(dragOffset, {
        toValue: 0,
        overshootClamping: true,
        useNativeDriver: hasNativeAnimationDriver,
      }).start();
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (event, { dy }) =>
        dragOffset.setValue(Math.max(0, dy)),
      onPanResponderTerminate: resetOffset,
      onPanResponderRelease: (event, { dy }) => {
        resetOffset();
        if (dy > DISMISS_DISTANCE) {
          onDismissRef.current();
        }
      },
    });
    return { dragOffset, panHandlers };
  });

  return drag;
}
