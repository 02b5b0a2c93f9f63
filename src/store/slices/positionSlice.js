import { createSlice } from '@reduxjs/toolkit';
import { appActivityChanged } from './connectionSlice';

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
  extraReducers: builder =>
    // The phone moves unobserved in the background.
    builder.addCase(appActivityChanged, (state, { payload: isAppActive }) => {
      if (!isAppActive) {
        state.position = null;
      }
    }),
});

export const { positionChanged, locationPermissionChanged } =
  positionSlice.actions;
export const selectPositionState = positionSlice.selectSlice;
export default positionSlice.reducer;
