import { AppState } from 'react-native';
import { baseApi } from '../api/baseApi';
import {
  appActivityChanged,
  selectIsAppActive,
} from '../store/slices/connectionSlice';

/** Mirrors the foreground state into the store, and refetches on resume. Returns the stop function. */
export const startAppActivityMonitor = () => (dispatch, getState) => {
  function handleAppState(appState) {
    // iOS reports 'inactive' under a permission dialog, while the app is still visible.
    const isActive = appState !== 'background';
    if (isActive !== selectIsAppActive(getState())) {
      const { onFocus, onFocusLost } = baseApi.internalActions;
      dispatch(appActivityChanged(isActive));
      dispatch(isActive ? onFocus() : onFocusLost());
    }
  }

  handleAppState(AppState.currentState);
  const subscription = AppState.addEventListener('change', handleAppState);
  return () => subscription.remove();
};
