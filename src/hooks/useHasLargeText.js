import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** Whether the system font is so large that side-by-side text must stack. */
export default function useHasLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
