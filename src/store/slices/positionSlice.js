import { createSlice } from '@reduxjs/toolkit';

const positionSlice = createSlice({
  name: 'position',
  initialState: { position: null, permissionStatus: null },
  reducers: {
    positionChanged(state, { payload: position }) {
      state.position = position;
    },
    locationPermissionChanged(state, { payload: status }) {
      // Android reports 'blocked' only for a request; a check reports it as 'denied'.
      const isStillBlocked =
        state.permissionStatus === 'blocked' && status === 'denied';
      state.permissionStatus = isStillBlocked ? 'blocked' : status;
      if (status !== 'granted') {
        state.position = null;
      }
    },
  },
});

export const { positionChanged, locationPermissionChanged } =
  positionSlice.actions;
export const selectPositionState = positionSlice.selectSlice;
export default positionSlice.reducer;
