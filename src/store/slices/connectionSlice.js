import { createSlice } from '@reduxjs/toolkit';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isAppActive: true, isOnline: true, isSocketConnected: false },
  reducers: {
    appActivityChanged(state, { payload }) {
      state.isAppActive = payload;
    },
    onlineStatusChanged(state, { payload }) {
      state.isOnline = payload;
    },
    socketStatusChanged(state, { payload }) {
      state.isSocketConnected = payload;
    },
  },
  selectors: {
    selectIsAppActive: state => state.isAppActive,
    selectIsOnline: state => state.isOnline,
    selectIsSocketConnected: state => state.isSocketConnected,
  },
});

export const { appActivityChanged, onlineStatusChanged, socketStatusChanged } =
  connectionSlice.actions;
export const { selectIsAppActive, selectIsOnline, selectIsSocketConnected } =
  connectionSlice.selectors;
export default connectionSlice.reducer;
