import { useWindowDimensions } from 'react-native';
import useHasLargeText from './useHasLargeText';

const COMPACT_WINDOW_HEIGHT = 740;

/** Whether illustrations must give way to text: on a small phone, or with a large system font. */
export default function useIsCompactLayout() {
  const { height } = useWindowDimensions();
  return useHasLargeText() || height < COMPACT_WINDOW_HEIGHT;
}
