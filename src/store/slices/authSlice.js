import { createSlice } from '@reduxjs/toolkit';

const authSlice = createSlice({
  name: 'auth',
  initialState: {
    /** @type {'restoring' | 'restoreFailed' | 'signedOut' | 'signedIn' | 'signingOut'} */
    status: 'restoring',
    /** @type {'expired' | 'accountDeleted' | null} */
    signOutReason: null,
    magicLinkCode: null,
    isPasswordResetPending: false,
  },
  reducers: {
    restoreFailed(state) {
      state.status = 'restoreFailed';
    },
    signInRestored(state, { payload: hasTokens }) {
      state.status = hasTokens ? 'signedIn' : 'signedOut';
    },
    magicLinkOpened(state, { payload: code }) {
      state.magicLinkCode = code;
    },
    magicLinkDismissed(state) {
      state.magicLinkCode = null;
    },
    signedIn(state, { payload }) {
      state.status = 'signedIn';
      state.magicLinkCode = null;
      state.isPasswordResetPending = payload.isPasswordReset;
    },
    passwordResetEnded(state) {
      state.isPasswordResetPending = false;
    },
    signOutStarted(state) {
      state.status = 'signingOut';
    },
    signedOut(state, { payload: reason = null }) {
      state.status = 'signedOut';
      state.signOutReason = reason;
    },
  },
  selectors: {
    selectAuthStatus: state => state.status,
    selectSignOutReason: state => state.signOutReason,
    selectMagicLinkCode: state => state.magicLinkCode,
    selectIsPasswordResetPending: state => state.isPasswordResetPending,
  },
});

export const {
  restoreFailed,
  signInRestored,
  magicLinkOpened,
  magicLinkDismissed,
  signedIn,
  passwordResetEnded,
  signOutStarted,
  signedOut,
} = authSlice.actions;
export const {
  selectAuthStatus,
  selectSignOutReason,
  selectMagicLinkCode,
  selectIsPasswordResetPending,
} = authSlice.selectors;
export default authSlice.reducer;
