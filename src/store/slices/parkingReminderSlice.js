import { createSlice } from '@reduxjs/toolkit';

/** Remembers what the driver has been alerted to, so that no alert repeats after a restart. */
const parkingReminderSlice = createSlice({
  name: 'parkingReminder',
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
  parkingReminderSlice.actions;
export const { selectRemindedSessionId, selectSeenFailureIdByType } =
  parkingReminderSlice.selectors;
export default parkingReminderSlice.reducer;
