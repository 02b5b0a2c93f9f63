import { restoreSignIn } from '../../src/services/auth';
import { createStore } from '../../src/store/createStore';
import { flushSlice } from '../../src/store/slicePersistence';
import { draftOwnerAssigned } from '../../src/store/slices/draftOwnerSlice';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';

const STORAGE_KEY = 'state:draftOwner';
const STORED_VALUE = '{"userId":"first"}';

function createStoreWithStoredSlice() {
  const platform = createFakePlatform();
  const { storedItems } = platform.controls;
  storedItems.set(STORAGE_KEY, STORED_VALUE);
  platform.crashReporter.captureException.mockImplementation(() => {});
  return {
    store: createStore(platform),
    storage: platform.keyValueStorage,
    storedItems,
  };
}

test('restores a stored slice', async () => {
  const { store } = createStoreWithStoredSlice();

  await store.dispatch(restoreSignIn());

  expect(store.getState().draftOwner).toEqual({ userId: 'first' });
});

test('flushSlice rejects when the disk is full', async () => {
  const { store, storage } = createStoreWithStoredSlice();
  await store.dispatch(restoreSignIn());
  storage.setItem.mockRejectedValue(new Error('SQLITE_FULL'));

  store.dispatch(draftOwnerAssigned('second'));

  await expect(store.dispatch(flushSlice('draftOwner'))).rejects.toThrow(
    'SQLITE_FULL',
  );
});

test('never overwrites a slice that could not be read', async () => {
  const { store, storage, storedItems } = createStoreWithStoredSlice();
  storage.getItem.mockRejectedValue(new Error('SQLITE_BUSY'));
  await store.dispatch(restoreSignIn());

  store.dispatch(draftOwnerAssigned('second'));

  await expect(store.dispatch(flushSlice('draftOwner'))).rejects.toThrow(
    'was not read',
  );
  expect(storedItems.get(STORAGE_KEY)).toBe(STORED_VALUE);
});

test('never reassigns drafts that could not be read', async () => {
  const { store, storage, storedItems } = createStoreWithStoredSlice();
  storage.getItem.mockImplementation(async key => {
    if (key === 'state:claimDrafts') {
      throw new Error('SQLITE_BUSY');
    }
    return storedItems.get(key) ?? null;
  });
  await store.dispatch(restoreSignIn());

  store.dispatch(draftOwnerAssigned('second'));
  await jest.advanceTimersByTimeAsync(0);

  expect(storedItems.get(STORAGE_KEY)).toBe(STORED_VALUE);
});
