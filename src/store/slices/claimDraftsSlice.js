import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { isRefusal } from '../../api/errors';

/**
 * A claim that is on this phone and not yet submitted. Only a `queued` draft is sent.
 *
 * @typedef {object} ClaimDraft
 * @property {string} id Also the idempotency key of its requests.
 * @property {'unfinished' | 'queued' | 'refused'} status
 * @property {{receiptPath, amount, date, category, note}} values The form, as typed.
 * @property {import('../../api/errors').ApiError | null} error Why the last attempt failed.
 * @property {string | null} claimId The server's claim, once it is known.
 * @property {string | null} rejectReason Set only if the draft corrects a rejected claim.
 * @property {number} createdAt
 */

const adapter = createEntityAdapter({
  sortComparer: (first, second) => second.createdAt - first.createdAt,
});

const createUpdateReducer =
  getChanges =>
  (state, { payload }) =>
    adapter.updateOne(state, { id: payload.id, changes: getChanges(payload) });

const claimDraftsSlice = createSlice({
  name: 'claimDrafts',
  initialState: adapter.getInitialState(),
  reducers: {
    draftCreated: adapter.addOne,
    draftRemoved: adapter.removeOne,
    draftEdited: createUpdateReducer(({ values }) => ({
      values,
      status: 'unfinished',
      error: null,
    })),
    draftQueued: createUpdateReducer(() => ({ status: 'queued', error: null })),
    draftLinked: createUpdateReducer(({ claimId }) => ({ claimId })),
    draftFailed: createUpdateReducer(
      ({ error, isPermanent = isRefusal(error) }) => ({
        status: isPermanent ? 'refused' : 'queued',
        error,
      }),
    ),
  },
});

export const {
  draftCreated,
  draftRemoved,
  draftEdited,
  draftQueued,
  draftLinked,
  draftFailed,
} = claimDraftsSlice.actions;

export const {
  selectAll: selectDrafts,
  selectById: selectDraft,
  selectTotal: selectUnsentClaimCount,
} = adapter.getSelectors(state => state.claimDrafts);

export default claimDraftsSlice.reducer;
