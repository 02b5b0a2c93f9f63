import { addListener } from '@reduxjs/toolkit';
import { signInExpired } from '../api/actions';
import { api } from '../api/generated/api';
import {
  restoreFailed,
  selectAuthStatus,
  signedIn,
  signedOut,
  signInRestored,
  signOutStarted,
} from '../store/slices/authSlice';
import { deleteLocalData } from './localData';

const REVOCATION_TIMEOUT_MS = 3000;
const DELETION_CACHE_KEY = 'deleteAccount';

const selectDeletion = api.endpoints.deleteAccount.select(DELETION_CACHE_KEY);

/** Loads the stored state and tokens at launch. */
export const restoreSignIn = () => async (dispatch, getState, extra) => {
  const { platform, tokenStore, offlineCache, slicePersistence } = extra;
  const reportError = error => platform.crashReporter.captureException(error);
  try {
    await Promise.all([
      tokenStore.restoreTokens(),
      slicePersistence.restoreSlices(),
    ]);
    const hasTokens = tokenStore.getTokens() !== null;
    if (!hasTokens) {
      // Completes a sign-out that was interrupted.
      await dispatch(deleteLocalData({ keepsDrafts: true }));
    }
    dispatch(signInRestored(hasTokens));
  } catch (error) {
    // A locked keychain rejects, which says nothing about whether the user is signed in.
    reportError(error);
    dispatch(restoreFailed());
  }
  await offlineCache.removeOtherVersions().catch(reportError);
};

/** @param reply The token pair of a password sign-in, or that of a magic link with its `purpose`. */
export const completeSignIn = reply => async (dispatch, getState, extra) => {
  // After an account switch or an unreadable keychain, the previous user's data is still stored.
  await dispatch(deleteLocalData({ keepsDrafts: true }));
  await extra.tokenStore.saveTokens(reply);
  dispatch(signedIn({ isPasswordReset: reply.purpose === 'reset_password' }));
};

// Signing out must work offline, so a failed revocation only leaves the erased tokens to expire.
const revokeTokens = httpClient =>
  httpClient
    .sendRequest({
      method: 'POST',
      url: '/auth/logout',
      timeout: REVOCATION_TIMEOUT_MS,
    })
    .catch(() => null);

/** Replaces the current sign-in with that of a redeemed magic link's `reply`. */
export const switchAccount =
  reply =>
  async (dispatch, getState, { httpClient }) => {
    dispatch(signOutStarted());
    await revokeTokens(httpClient);
    dispatch(api.util.resetApiState());
    await dispatch(completeSignIn(reply));
  };

const endSignIn =
  ({ reason, keepsDrafts, revokesTokens = false }) =>
  async (dispatch, getState, { httpClient }) => {
    if (selectAuthStatus(getState()) !== 'signedIn') {
      return;
    }
    // Unmounts the user's screens first, so that no query refills the cache.
    dispatch(signOutStarted());
    if (revokesTokens) {
      await revokeTokens(httpClient);
    }
    await dispatch(deleteLocalData({ keepsDrafts }));
    dispatch(api.util.resetApiState());
    dispatch(signedOut(reason));
  };

export const signOut = ({ keepsDrafts = false } = {}) =>
  endSignIn({ keepsDrafts, revokesTokens: true });

/** Rejects with the API error when the server did not delete the account. */
export const deleteAccount = () => async dispatch => {
  await dispatch(
    api.endpoints.deleteAccount.initiate(undefined, {
      fixedCacheKey: DELETION_CACHE_KEY,
    }),
  ).unwrap();
  await dispatch(endSignIn({ reason: 'accountDeleted', keepsDrafts: false }));
};

/** Restores the sign-in, and ends it when the server refuses its tokens. Returns the stop function. */
export const startAuth = () => dispatch => {
  dispatch(restoreSignIn());
  return dispatch(
    addListener({
      // An account deletion revokes the tokens before its reply arrives.
      predicate: (action, state) =>
        signInExpired.match(action) && !selectDeletion(state).isLoading,
      effect: () =>
        dispatch(endSignIn({ reason: 'expired', keepsDrafts: true })),
    }),
  );
};
