import { isFulfilled, isPending, isRejectedWithValue } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { isRefusal } from '../api/errors';
import { selectAuthStatus } from './slices/authSlice';

const UNCACHED_ENDPOINTS = [
  'getDraftFileUri',
  'getReceiptFileUri',
  'checkDuplicateClaim',
  'getRoute',
  'listLocations',
  'listNearbyLocations',
  'searchDestinations',
  'getWalletStatus',
];
const MAX_CACHED_PAGE_COUNT = 4;

const matchCachedQuery = hasStatus => (action, state) =>
  hasStatus(action) &&
  action.meta.arg?.type === 'query' &&
  !UNCACHED_ENDPOINTS.includes(action.meta.arg.endpointName) &&
  selectAuthStatus(state) === 'signedIn';

const selectQuery = (state, { endpointName, originalArgs }) =>
  baseApi.endpoints[endpointName].select(originalArgs)(state);

function isAwaitingData(state, request) {
  const query = selectQuery(state, request);
  return (
    !query.isUninitialized &&
    query.data === undefined &&
    !isRefusal(query.error)
  );
}

const limitPages = data =>
  data?.pageParams
    ? {
        pages: data.pages.slice(0, MAX_CACHED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_CACHED_PAGE_COUNT),
      }
    : data;

async function restoreResponse(
  { meta: { arg: request } },
  { dispatch, getState, extra },
) {
  if (!isAwaitingData(getState(), request)) {
    return;
  }
  const entry = await extra.offlineCache.readEntry(request.queryCacheKey);
  if (entry && isAwaitingData(getState(), request)) {
    // A patch, unlike an upsert, leaves the running request and its outcome untouched.
    dispatch(
      baseApi.util.patchQueryData(request.endpointName, request.originalArgs, [
        { op: 'replace', path: [], value: entry.data },
      ]),
    );
  }
}

async function storeResponse({ meta: { arg: request } }, { getState, extra }) {
  const { data } = selectQuery(getState(), request);
  if (data !== undefined) {
    await extra.offlineCache.writeEntry({
      endpointName: request.endpointName,
      cacheKey: request.queryCacheKey,
      data: limitPages(data),
    });
  }
}

async function removeRefusedResponse({ meta, payload: error }, { extra }) {
  if (isRefusal(error)) {
    await extra.offlineCache.removeEntry(meta.arg.queryCacheKey);
  }
}

/** Stores every query's reply, and supplies it as `data` until the server replies again. */
export function addOfflineCacheListeners(startListening) {
  startListening({
    predicate: matchCachedQuery(isPending),
    effect: restoreResponse,
  });
  startListening({
    predicate: matchCachedQuery(isFulfilled),
    effect: storeResponse,
  });
  startListening({
    predicate: matchCachedQuery(isRejectedWithValue),
    effect: removeRefusedResponse,
  });
}
