import { createSlice } from '@reduxjs/toolkit';

/** The route of a deep link, from its arrival until the user is signed in and it can open. */
const linksSlice = createSlice({
  name: 'links',
  initialState: { pendingRoute: null },
  reducers: {
    routeRequested(state, { payload: route }) {
      state.pendingRoute = route;
    },
    routeOpened(state) {
      state.pendingRoute = null;
    },
  },
  selectors: { selectPendingRoute: state => state.pendingRoute },
});

export const { routeRequested, routeOpened } = linksSlice.actions;
export const { selectPendingRoute } = linksSlice.selectors;
export default linksSlice.reducer;
