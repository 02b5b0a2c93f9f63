import { createSlice } from '@reduxjs/toolkit';

export const selectUnsentClaimCount = state => state.claimDrafts.ids.length;

export default createSlice({ name: 'claimDrafts', initialState: { ids: [] }, reducers: {} }).reducer;
