import { api } from './generated/api';

/** Shows a mutation's reply at once, so that the screen does not wait for the refetch. */
const cacheReplyAs = queryName => ({
  onQueryStarted: (arg, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) =>
        dispatch(api.util.updateQueryData(queryName, undefined, () => data)),
      // The caller of the mutation shows the error.
      () => {},
    ),
});

export const {
  useActivateChargeTokenMutation,
  useBlockCardMutation,
  useReportChargeTokenMutation,
  useRequestChargeTokenMutation,
  useUnblockCardMutation,
} = api.enhanceEndpoints({
  endpoints: {
    activateChargeToken: cacheReplyAs('getChargeToken'),
    blockCard: cacheReplyAs('getCard'),
    reportChargeToken: cacheReplyAs('getChargeToken'),
    requestChargeToken: cacheReplyAs('getChargeToken'),
    unblockCard: cacheReplyAs('getCard'),
  },
});
