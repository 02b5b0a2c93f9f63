import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import usePlatform from './usePlatform';
import useReducedMotion from './useReducedMotion';

/** Returns an Animated.Value that springs to `toValue`, or jumps to it under reduced motion. */
export default function useSpringValue(
  toValue,
  { initialValue = toValue, overshootClamping = false } = {},
) {
  const { hasNativeAnimationDriver } = usePlatform();
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(toValue);
      return undefined;
    }
    const animation = Animated.spring(value, {
      toValue,
      overshootClamping,
      stiffness: 260,
      damping: 25,
      useNativeDriver: hasNativeAnimationDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [
    value,
    toValue,
    overshootClamping,
    isMotionReduced,
    hasNativeAnimationDriver,
  ]);

  return value;
}
