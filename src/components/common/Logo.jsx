import { useTheme } from 'react-native-paper';
import Svg, { Circle, Path } from 'react-native-svg';

/** The Ritpas mark, for a navy background. */
export default function Logo({ size = 56 }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 50 50">
      <Path
        d="M12 41V8h13a9.5 9.5 0 0 1 0 19h-3l8 8"
        fill="none"
        stroke={colors.accent}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={37.5} cy={41} r={4} fill={colors.onHeader} />
    </Svg>
  );
}
