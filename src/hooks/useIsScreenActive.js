import { useIsFocused } from '@react-navigation/native';
import useIsAppActive from './useIsAppActive';

/** Whether the calling screen is focused while the app is in the foreground. */
export default function useIsScreenActive() {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
