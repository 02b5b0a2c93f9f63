import { addListener } from '@reduxjs/toolkit';
import { connectionFailed } from '../api/actions';
import { baseApi } from '../api/baseApi';
import {
  onlineStatusChanged,
  selectIsAppActive,
  selectIsOnline,
} from '../store/slices/connectionSlice';
import { watchState } from '../store/watchState';

const PROBE_INTERVAL_MS = 5000;

/**
 * Keeps `isOnline` equal to "the API answers". A failed request or a network change triggers a
 * probe, which repeats while the app is offline and in the foreground. Returns the stop function.
 */
export const startConnectivityMonitor =
  () =>
  (dispatch, getState, { platform, httpClient }) => {
    let probeTimer;
    let currentProbe = null;

    function cancelProbe() {
      clearTimeout(probeTimer);
      currentProbe = null;
    }

    function setOnlineStatus(isOnline) {
      cancelProbe();
      if (isOnline !== selectIsOnline(getState())) {
        const { onOnline, onOffline } = baseApi.internalActions;
        dispatch(onlineStatusChanged(isOnline));
        dispatch(isOnline ? onOnline() : onOffline());
      }
      if (!isOnline && selectIsAppActive(getState())) {
        probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
      }
    }

    async function probeServer() {
      if (currentProbe) {
        return;
      }
      const probe = httpClient.checkHealth();
      currentProbe = probe;
      const isHealthy = await probe;
      if (currentProbe === probe) {
        setOnlineStatus(isHealthy);
      }
    }

    function restartProbeWhenOffline() {
      if (!selectIsOnline(getState())) {
        cancelProbe();
        probeServer();
      }
    }

    const stopFunctions = [
      cancelProbe,
      dispatch(
        addListener({
          actionCreator: connectionFailed,
          effect: () => selectIsOnline(getState()) && probeServer(),
        }),
      ),
      dispatch(
        watchState(selectIsAppActive, isActive =>
          isActive ? restartProbeWhenOffline() : cancelProbe(),
        ),
      ),
      platform.network.subscribe(isConnected =>
        isConnected ? restartProbeWhenOffline() : setOnlineStatus(false),
      ),
    ];
    return () => stopFunctions.forEach(stop => stop());
  };
