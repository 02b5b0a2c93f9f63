import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './authSlice';

const initialState = { position: null, permissionStatus: null };

const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    positionChanged(state, { payload: position }) {
      state.position = position;
    },
    locationPermissionChanged(state, { payload: permissionStatus }) {
      state.permissionStatus = permissionStatus;
      if (permissionStatus !== 'granted') {
        state.position = null;
      }
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { positionChanged, locationPermissionChanged } =
  positionSlice.actions;
export const selectPositionState = positionSlice.selectSlice;
export default positionSlice.reducer;
