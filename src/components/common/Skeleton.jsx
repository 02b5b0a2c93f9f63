import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useTheme } from 'react-native-paper';
import usePlatform from '../../hooks/usePlatform';
import useReducedMotion from '../../hooks/useReducedMotion';

const PULSE_DURATION_MS = 1400;

export default function Skeleton({
  width = '100%',
  height = 14,
  radius = 7,
  isOnHeader = false,
  style,
}) {
  const { colors } = useTheme();
  const { hasNativeAnimationDriver } = usePlatform();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const pulse = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: hasNativeAnimationDriver,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [progress, isMotionReduced, hasNativeAnimationDriver]);

  const opacity = progress.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.45, 1],
  });
  const backgroundColor = isOnHeader ? colors.headerTrack : colors.skeleton;

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius, backgroundColor, opacity },
        style,
      ]}
    />
  );
}
