import { api } from './generated/api';

export const OPEN_SESSIONS_ARG = { open: true };
export const RECENT_SESSIONS_ARG = { limit: 5 };

const selectOpenSessionsQuery =
  api.endpoints.listSessions.select(OPEN_SESSIONS_ARG);

/** Pushes and replies can overtake each other; `revision` orders them. Either may be undefined. */
export const pickLatestRevision = (first, second) =>
  !first || second?.revision > first.revision ? second : first;

function mergeIntoOpenSessions(items, session) {
  const mergedItems = items.some(item => item.id === session.id)
    ? items.map(item =>
        item.id === session.id ? pickLatestRevision(item, session) : item,
      )
    : [session, ...items];
  return mergedItems.filter(item => item.endedAt === null);
}

export const updateSessionQuery = session =>
  api.util.updateQueryData(
    'getSession',
    { sessionId: session.id },
    cachedSession => pickLatestRevision(cachedSession, session),
  );

/** Writes a pushed or returned Session into the cached queries. */
export const cacheSession = session => (dispatch, getState) => {
  const openSessions = selectOpenSessionsQuery(getState()).data?.items;
  const knownSession = openSessions?.find(item => item.id === session.id);

  dispatch(updateSessionQuery(session));
  dispatch(
    api.util.updateQueryData('listSessions', OPEN_SESSIONS_ARG, list => {
      list.items = mergeIntoOpenSessions(list.items, session);
    }),
  );
  // A refetch supersedes an older reply in flight and renews the offline copy. Meter values need neither.
  if (knownSession?.state !== session.state) {
    dispatch(api.util.invalidateTags(['Sessions']));
  }
};
