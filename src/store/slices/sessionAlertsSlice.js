import { createSlice } from '@reduxjs/toolkit';

/** Remembers what the driver has been alerted to, so that no alert repeats after a restart. */
const sessionAlertsSlice = createSlice({
  name: 'sessionAlerts',
  initialState: { remindedSessionId: null, seenFailureIdByType: {} },
  reducers: {
    distanceReminderShown(state, { payload: sessionId }) {
      state.remindedSessionId = sessionId;
    },
    failedStartSeen(state, { payload: { id, type } }) {
      state.seenFailureIdByType[type] = id;
    },
  },
  selectors: {
    selectRemindedSessionId: state => state.remindedSessionId,
    selectSeenFailureIdByType: state => state.seenFailureIdByType,
  },
});

export const { distanceReminderShown, failedStartSeen } =
  sessionAlertsSlice.actions;
export const { selectRemindedSessionId, selectSeenFailureIdByType } =
  sessionAlertsSlice.selectors;
export default sessionAlertsSlice.reducer;
