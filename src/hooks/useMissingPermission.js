import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import usePlatform from './usePlatform';

/**
 * Reads the permissions in the constant array `names` while `isNeeded`, and only in the foreground.
 * `missingName` is the first that is not granted, null if all are, or undefined until they are read.
 */
export default function useMissingPermission(names, isNeeded = true) {
  const { permissions, crashReporter } = usePlatform();
  const [missingName, setMissingName] = useState(undefined);
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    if (!isNeeded) {
      setMissingName(undefined);
      return undefined;
    }
    let isCurrent = true;

    async function readPermissions() {
      const statuses = await Promise.all(
        names.map(name => permissions.getStatus(name)),
      );
      if (isCurrent) {
        setMissingName(
          names.find((name, index) => statuses[index] !== 'granted') ?? null,
        );
      }
    }

    // An iOS permission dialog makes the app only 'inactive', which useIsAppActive does not report.
    function handleAppState(appState) {
      if (appState !== 'background') {
        readPermissions().catch(crashReporter.captureException);
      }
    }

    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => {
      isCurrent = false;
      subscription.remove();
    };
  }, [names, isNeeded, requestCount, permissions, crashReporter]);

  async function requestMissingPermission() {
    if ((await permissions.requestPermission(missingName)) === 'blocked') {
      await permissions.openSettings();
    }
    setRequestCount(count => count + 1);
  }

  return { missingName, requestMissingPermission };
}
