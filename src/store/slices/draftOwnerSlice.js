import { createSlice } from '@reduxjs/toolkit';
import { selectUnsentClaimCount } from './claimDraftsSlice';

/** The user whose claim drafts are on this phone. Both outlive a forced sign-out. */
const draftOwnerSlice = createSlice({
  name: 'draftOwner',
  initialState: { userId: null },
  reducers: {
    draftOwnerAssigned(state, { payload }) {
      state.userId = payload;
    },
  },
});

export function selectHasOtherUserDrafts(state, userId) {
  const ownerId = state.draftOwner.userId ?? userId;
  return ownerId !== userId && selectUnsentClaimCount(state) > 0;
}

export const { draftOwnerAssigned } = draftOwnerSlice.actions;
export default draftOwnerSlice.reducer;
