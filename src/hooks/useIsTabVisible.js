import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/** Whether no stack screen covers the tabs. For components outside the navigators. */
export default function useIsTabVisible() {
  const navigation = useNavigation();
  const subscribe = useCallback(
    listener => navigation.addListener('state', listener),
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => !navigation.getRootState()?.index,
  );
}
