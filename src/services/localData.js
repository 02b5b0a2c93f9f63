import { baseApi } from '../api/baseApi';
import { DRAFTS_DIRECTORY, RECEIPTS_DIRECTORY } from '../config/claims';
import { slicesReset } from '../store/rootReducer';
import { DRAFT_SLICES, PREFERENCE_SLICES } from '../store/slicePersistence';
import { selectIsOnline } from '../store/slices/connectionSlice';

const IN_MEMORY_SLICES = ['position', 'toast', 'trip'];

export const deleteDrafts =
  () =>
  async (dispatch, getState, { platform, slicePersistence }) => {
    await platform.files.deleteDirectory(DRAFTS_DIRECTORY);
    await slicePersistence.deleteSlices(DRAFT_SLICES);
  };

/** Erases what the phone holds of the user. Every deletion runs, also when one of them fails. */
export const deleteLocalData =
  ({ keepsDrafts }) =>
  async (dispatch, getState, extra) => {
    const { files, notifications, crashReporter } = extra.platform;
    dispatch(slicesReset(IN_MEMORY_SLICES));
    const deletions = [
      extra.tokenStore.clearTokens(),
      extra.offlineCache.removeAllEntries(),
      extra.slicePersistence.deleteSlices(PREFERENCE_SLICES),
      files.deleteDirectory(RECEIPTS_DIRECTORY),
      files.clearTemporaryFiles(),
      notifications.cancelAllNotifications(),
      ...(keepsDrafts ? [] : [dispatch(deleteDrafts())]),
    ];
    await Promise.all(
      deletions.map(deletion =>
        deletion.catch(error => crashReporter.captureException(error)),
      ),
    );
  };

/** Recovers from a render error that a cached reply would cause again on every launch. */
export const discardCachedReplies =
  () =>
  (dispatch, getState, { offlineCache, platform }) => {
    // Offline, the cache is all that the app has.
    if (selectIsOnline(getState())) {
      offlineCache
        .removeAllEntries()
        .catch(error => platform.crashReporter.captureException(error));
      dispatch(baseApi.util.resetApiState());
    }
  };
