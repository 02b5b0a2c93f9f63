import { combineReducers, createAction } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import auth from './slices/authSlice';
import claimDrafts from './slices/claimDraftsSlice';
import connection from './slices/connectionSlice';
import draftOwner from './slices/draftOwnerSlice';
import links from './slices/linksSlice';
import mapPreferences from './slices/mapPreferencesSlice';
import modals from './slices/modalsSlice';
import sessionAlerts from './slices/sessionAlertsSlice';
import position from './slices/positionSlice';
import toast from './slices/toastSlice';
import trip from './slices/tripSlice';
import visitedAreas from './slices/visitedAreasSlice';

/** Payload: `{sliceName, storedState}`. Fields that were not stored keep their initial value. */
export const sliceRestored = createAction('store/sliceRestored');

/** Payload: the names of the slices that return to their initial state. */
export const slicesReset = createAction('store/slicesReset');

const reduceSlices = combineReducers({
  [baseApi.reducerPath]: baseApi.reducer,
  auth,
  claimDrafts,
  connection,
  draftOwner,
  links,
  mapPreferences,
  modals,
  sessionAlerts,
  position,
  toast,
  trip,
  visitedAreas,
});

export function rootReducer(state, action) {
  if (sliceRestored.match(action)) {
    const { sliceName, storedState } = action.payload;
    return { ...state, [sliceName]: { ...state[sliceName], ...storedState } };
  }
  if (slicesReset.match(action)) {
    const keptEntries = Object.entries(state).filter(
      ([sliceName]) => !action.payload.includes(sliceName),
    );
    return reduceSlices(Object.fromEntries(keptEntries), action);
  }
  return reduceSlices(state, action);
}
