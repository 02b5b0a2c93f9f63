import { useEffect, useState } from 'react';
import useCurrentUser from './useCurrentUser';
import useIsAppActive from './useIsAppActive';
import usePlatform from './usePlatform';
import useUpdateUser from './useUpdateUser';

// Both systems grant background location only after foreground location.
const REQUIRED_PERMISSIONS = [
  'location',
  'notifications',
  'backgroundLocation',
];

async function findMissingPermission(resolveStatus) {
  for (const name of REQUIRED_PERMISSIONS) {
    const status = await resolveStatus(name);
    if (status !== 'granted') {
      return { name, status };
    }
  }
  return null;
}

// On Android only a request reports 'blocked'; a later check of that permission reports 'denied'.
const isStillBlocked = (previous, checked) =>
  previous?.status === 'blocked' &&
  previous.name === checked?.name &&
  checked.status === 'denied';

/** The user's background location setting, and the first permission that it still lacks. */
export default function useBackgroundLocation() {
  const { permissions, crashReporter } = usePlatform();
  const { bgLocation } = useCurrentUser();
  const isAppActive = useIsAppActive();
  const updateUser = useUpdateUser();
  const [missingPermission, setMissingPermission] = useState(null);

  // The user may have changed a permission in the system's settings.
  useEffect(() => {
    if (isAppActive) {
      findMissingPermission(permissions.getStatus).then(
        checked =>
          setMissingPermission(previous =>
            isStillBlocked(previous, checked) ? previous : checked,
          ),
        error => crashReporter.captureException(error),
      );
    }
  }, [permissions, crashReporter, isAppActive]);

  async function requestPermissions() {
    setMissingPermission(
      await findMissingPermission(permissions.requestPermission),
    );
  }

  async function enableBackgroundLocation() {
    await requestPermissions();
    await updateUser({ bgLocation: true });
  }

  return {
    isEnabled: bgLocation,
    missingPermission,
    requestPermissions,
    enableBackgroundLocation,
    disableBackgroundLocation: () => updateUser({ bgLocation: false }),
  };
}
