import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import useReducedMotion from './useReducedMotion';

/** Returns an Animated.Value that springs to `toValue`, or jumps to it under reduced motion. */
export default function useSpringValue(
  toValue,
  { initialValue = toValue, overshootClamping = false } = {},
) {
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
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [value, toValue, overshootClamping, isMotionReduced]);

  return value;
}
