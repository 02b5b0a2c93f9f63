import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_FILTERS, DEFAULT_FUEL_TYPE } from '../../config/map';
import { getPointKey } from '../../utils/mapGeometry';

const MAX_RECENT_DESTINATION_COUNT = 6;

const mapPreferencesSlice = createSlice({
  name: 'mapPreferences',
  // Types are stored as hidden, so that a newly allowed service appears on the map.
  initialState: {
    hiddenTypes: [],
    filters: DEFAULT_FILTERS,
    nearbySort: 'distance',
    mapsApp: null,
    recentDestinations: [],
    isPositionPromptDismissed: false,
  },
  reducers: {
    locationTypeToggled(state, { payload: type }) {
      state.hiddenTypes = state.hiddenTypes.includes(type)
        ? state.hiddenTypes.filter(hiddenType => hiddenType !== type)
        : [...state.hiddenTypes, type];
    },
    filtersChanged(state, { payload: changes }) {
      Object.assign(state.filters, changes);
    },
    nearbySortChanged(state, { payload: sort }) {
      state.nearbySort = sort;
    },
    mapsAppChanged(state, { payload: mapsApp }) {
      state.mapsApp = mapsApp;
    },
    destinationChosen(state, { payload: destination }) {
      const otherDestinations = state.recentDestinations.filter(
        recent => getPointKey(recent) !== getPointKey(destination),
      );
      state.recentDestinations = [destination, ...otherDestinations].slice(
        0,
        MAX_RECENT_DESTINATION_COUNT,
      );
    },
    recentDestinationsCleared(state) {
      state.recentDestinations = [];
    },
    positionPromptDismissed(state) {
      state.isPositionPromptDismissed = true;
    },
    positionPromptRequested(state) {
      state.isPositionPromptDismissed = false;
    },
  },
  selectors: {
    selectHiddenTypes: state => state.hiddenTypes,
    selectMapFilters: state => state.filters,
    selectPricedFuelType: state => state.filters.fuelType ?? DEFAULT_FUEL_TYPE,
    selectNearbySort: state => state.nearbySort,
    selectMapsApp: state => state.mapsApp,
    selectRecentDestinations: state => state.recentDestinations,
    selectIsPositionPromptDismissed: state => state.isPositionPromptDismissed,
  },
});

export const {
  locationTypeToggled,
  filtersChanged,
  nearbySortChanged,
  mapsAppChanged,
  destinationChosen,
  recentDestinationsCleared,
  positionPromptDismissed,
  positionPromptRequested,
} = mapPreferencesSlice.actions;
export const {
  selectHiddenTypes,
  selectMapFilters,
  selectPricedFuelType,
  selectNearbySort,
  selectMapsApp,
  selectRecentDestinations,
  selectIsPositionPromptDismissed,
} = mapPreferencesSlice.selectors;
export default mapPreferencesSlice.reducer;
