import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { signInExpired } from '../api/actions';
import { baseApi } from '../api/baseApi';
import { createHttpClient } from '../api/httpClient';
import { createTokenStore } from '../api/tokenStore';
import { createOfflineCache } from './offlineCache';
import { addOfflineCacheListeners } from './offlineCacheListeners';
import { rootReducer } from './rootReducer';
import { createSlicePersistence } from './slicePersistence';

/** Thunks, listeners and the base query receive their dependencies as the `extra` argument. */
export function createStore(platform) {
  const tokenStore = createTokenStore(platform);
  const extra = {
    platform,
    tokenStore,
    httpClient: createHttpClient({
      platform,
      tokenStore,
      onSignInExpired: () => store.dispatch(signInExpired()),
    }),
    offlineCache: createOfflineCache(platform),
  };

  const listeners = createListenerMiddleware({
    extra,
    onError: error => platform.crashReporter.captureException(error),
  });
  addOfflineCacheListeners(listeners.startListening);

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks traverse every cached map reply on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
    // The default waits for an animation frame, and none fires while the app is in the background.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  extra.slicePersistence = createSlicePersistence(store, platform);

  return store;
}
