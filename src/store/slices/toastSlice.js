import { createSlice } from '@reduxjs/toolkit';

const toastSlice = createSlice({
  name: 'toast',
  initialState: { current: null },
  reducers: {
    toastShown(state, { payload }) {
      state.current = payload;
    },
    toastHidden(state) {
      state.current = null;
    },
  },
  selectors: { selectToast: state => state.current },
});

export const { toastShown, toastHidden } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
export default toastSlice.reducer;
