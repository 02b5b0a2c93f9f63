import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';
import usePlatform from '../../hooks/usePlatform';
import useReducedMotion from '../../hooks/useReducedMotion';

const STROKE_WIDTH = 14;
const INDETERMINATE_PROGRESS = 0.2;
const ROTATION_DURATION_MS = 1400;

/** Returns an angle that rests at 12 o'clock and turns while `isRotating`. */
function useRotation(isRotating) {
  const { hasNativeAnimationDriver } = usePlatform();
  const [turnCount] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isRotating) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(turnCount, {
        toValue: 1,
        duration: ROTATION_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: hasNativeAnimationDriver,
      }),
    );
    animation.start();
    return () => {
      animation.stop();
      turnCount.setValue(0);
    };
  }, [isRotating, turnCount, hasNativeAnimationDriver]);

  return turnCount.interpolate({
    inputRange: [0, 1],
    outputRange: ['-90deg', '270deg'],
  });
}

/** A decorative ring around `children`, which state its value. `progress` is from 0 to 1. */
export default function ProgressRing({
  size,
  progress = 0,
  color = 'accent',
  isIndeterminate = false,
  children,
}) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const rotate = useRotation(isIndeterminate && !isMotionReduced);
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcFraction = isIndeterminate
    ? INDETERMINATE_PROGRESS
    : Math.min(progress, 1);
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}
      >
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.headerTrack} />
          {arcFraction > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeDasharray={[circumference * arcFraction, circumference]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: STROKE_WIDTH + 8,
  },
});
