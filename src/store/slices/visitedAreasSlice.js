import { createSlice } from '@reduxjs/toolkit';

// Keeps the stored slice far below Android's limit of about 2 MB per value.
const MAX_STORED_MARKER_COUNT = 1000;
const MAX_STORED_AREA_COUNT = 60;

function limitAreas(areas) {
  let markerCount = 0;
  return areas
    .slice(0, MAX_STORED_AREA_COUNT)
    .filter(({ locations, clusters }) => {
      markerCount += locations.length + clusters.length;
      return markerCount <= MAX_STORED_MARKER_COUNT;
    });
}

/** The latest map replies, newest first: `{bbox, types, filterKey, locations, clusters}`. */
const visitedAreasSlice = createSlice({
  name: 'visitedAreas',
  initialState: { areas: [] },
  reducers: {
    areaVisited(state, { payload: area }) {
      const otherAreas = state.areas.filter(
        ({ bbox, filterKey }) =>
          filterKey !== area.filterKey || bbox.join() !== area.bbox.join(),
      );
      state.areas = limitAreas([area, ...otherAreas]);
    },
  },
  selectors: {
    selectVisitedAreas: state => state.areas,
    selectVisitedLocation: (state, locationId) =>
      state.areas
        .flatMap(area => area.locations)
        .find(location => location.id === locationId),
  },
});

export const { areaVisited } = visitedAreasSlice.actions;
export const { selectVisitedAreas, selectVisitedLocation } =
  visitedAreasSlice.selectors;
export default visitedAreasSlice.reducer;
