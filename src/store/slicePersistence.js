import { parseStoredJson } from '../utils/json';
import { createTaskQueue } from '../utils/taskQueue';
import { sliceRestored, slicesReset } from './rootReducer';

export const DRAFT_SLICES = ['claimDrafts', 'draftOwner'];
export const PREFERENCE_SLICES = [
  'mapPreferences',
  'sessionAlerts',
  'visitedAreas',
];

const getStorageKey = sliceName => `state:${sliceName}`;

/** Resolves once the slice's current state is on disk, and rejects when it cannot be written. */
export const flushSlice = sliceName => (dispatch, getState, extra) =>
  extra.slicePersistence.writeSlice(sliceName);

/** Stores each client-only slice under its own key whenever it changes. */
export function createSlicePersistence(
  store,
  { keyValueStorage, crashReporter },
) {
  const enqueueTask = createTaskQueue();
  // Has no entry for a slice whose read failed, so that its stored value is never overwritten.
  const writtenStates = new Map();
  const reportError = error => crashReporter.captureException(error);

  /** Restores all of `sliceNames`, or none if one of them cannot be read. */
  async function restoreSliceGroup(sliceNames) {
    const storedTexts = await Promise.all(
      sliceNames.map(sliceName =>
        keyValueStorage.getItem(getStorageKey(sliceName)),
      ),
    );
    sliceNames.forEach((sliceName, index) => {
      const storedState = parseStoredJson(storedTexts[index]);
      store.dispatch(sliceRestored({ sliceName, storedState }));
      writtenStates.set(sliceName, store.getState()[sliceName]);
    });
  }

  // Drafts and their owner form one group: with only one of them, the next user would get the drafts.
  const restoreSlices = () =>
    Promise.all([
      restoreSliceGroup(DRAFT_SLICES).catch(reportError),
      ...PREFERENCE_SLICES.map(sliceName =>
        restoreSliceGroup([sliceName]).catch(reportError),
      ),
    ]);

  const writeSlice = sliceName =>
    enqueueTask(async () => {
      if (!writtenStates.has(sliceName)) {
        throw new Error(
          `Cannot write sliceName=${sliceName}: its stored value was not read`,
        );
      }
      const state = store.getState()[sliceName];
      if (state !== writtenStates.get(sliceName)) {
        await keyValueStorage.setItem(
          getStorageKey(sliceName),
          JSON.stringify(state),
        );
        writtenStates.set(sliceName, state);
      }
    });

  const deleteSlices = sliceNames =>
    enqueueTask(async () => {
      store.dispatch(slicesReset(sliceNames));
      for (const sliceName of sliceNames) {
        const initialState = store.getState()[sliceName];
        await keyValueStorage.removeItem(getStorageKey(sliceName));
        writtenStates.set(sliceName, initialState);
      }
    });

  let previousState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    for (const sliceName of writtenStates.keys()) {
      if (state[sliceName] !== previousState[sliceName]) {
        writeSlice(sliceName).catch(reportError);
      }
    }
    previousState = state;
  });

  return { restoreSlices, writeSlice, deleteSlices };
}
