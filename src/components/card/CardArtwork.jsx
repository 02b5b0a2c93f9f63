import { useId } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const ROAD_PATH = 'M372 14C316 24 288 48 292 84s24 50 6 76-34 34-36 72';

// The artwork is the same in the light and the dark theme, like a physical card.
const ACTIVE_GRADIENT = ['#3560F0', '#1A3DB5', '#0B1F6E'];
const BLOCKED_GRADIENT = ['#5E6788', '#414967', '#262C44'];

export default function CardArtwork({ isBlocked }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const gradient = isBlocked ? BLOCKED_GRADIENT : ACTIVE_GRADIENT;

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 350 216"
      preserveAspectRatio="xMaxYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
          {gradient.map((color, index) => (
            <Stop key={color} offset={index / 2} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={350} height={216} fill={`url(#${gradientId})`} />
      <Path
        d={ROAD_PATH}
        fill="none"
        stroke={colors.headerOverlay}
        strokeWidth={44}
      />
      <Path
        d={ROAD_PATH}
        fill="none"
        stroke={isBlocked ? colors.onHeaderVariant : colors.accent}
        strokeWidth={2.5}
        strokeDasharray="10 12"
        strokeLinecap="round"
      />
    </Svg>
  );
}
