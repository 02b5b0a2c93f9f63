import { createSlice } from '@reduxjs/toolkit';

/** The `{origin, destination}` of the route on the map, or null. */
const tripSlice = createSlice({
  name: 'trip',
  initialState: null,
  reducers: {
    tripPlanned: (state, { payload: trip }) => trip,
    tripCleared: () => null,
  },
});

export const { tripPlanned, tripCleared } = tripSlice.actions;
export const selectTrip = tripSlice.selectSlice;
export default tripSlice.reducer;
