import { createSlice } from '@reduxjs/toolkit';

/**
 * iOS silently drops a modal that opens beside another one. A modal that no tap opens therefore
 * waits while `selectIsModalOpen` is true.
 */
const modalsSlice = createSlice({
  name: 'modals',
  initialState: { openCount: 0 },
  reducers: {
    modalOpened(state) {
      state.openCount += 1;
    },
    modalClosed(state) {
      state.openCount -= 1;
    },
  },
  selectors: { selectIsModalOpen: state => state.openCount > 0 },
});

export const { modalOpened, modalClosed } = modalsSlice.actions;
export const { selectIsModalOpen } = modalsSlice.selectors;
export default modalsSlice.reducer;
