import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  locationPermissionChanged,
  positionChanged,
  selectPositionState,
} from '../store/slices/positionSlice';
import useIsScreenActive from './useIsScreenActive';
import usePlatform from './usePlatform';

// The watch survives a lost signal, and the last position stays the best estimate.
function ignorePositionError() {}

/**
 * Watches the phone's position while the calling screen is active. `position` is null without
 * permission and until the first fix after each resume; `permissionStatus` is null until read.
 */
export default function usePosition() {
  const dispatch = useDispatch();
  const { geolocation, permissions } = usePlatform();
  const { position, permissionStatus } = useSelector(selectPositionState);
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (isScreenActive) {
      permissions
        .getStatus('location')
        .then(status => dispatch(locationPermissionChanged(status)));
    }
  }, [dispatch, isScreenActive, permissions]);

  useEffect(() => {
    if (!isScreenActive || permissionStatus !== 'granted') {
      return undefined;
    }
    return geolocation.watchPosition({
      onPosition: newPosition => dispatch(positionChanged(newPosition)),
      onError: ignorePositionError,
      inBackground: false,
    });
  }, [dispatch, geolocation, isScreenActive, permissionStatus]);

  const requestPermission = useCallback(async () => {
    const status = await permissions.requestPermission('location');
    dispatch(locationPermissionChanged(status));
    return status;
  }, [dispatch, permissions]);

  return { position, permissionStatus, requestPermission };
}
