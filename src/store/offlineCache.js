import { parseStoredJson } from '../utils/json';
import { createTaskQueue } from '../utils/taskQueue';

const KEY_PREFIX = 'cache:';

// The limits apply per endpoint, so that panning the map never evicts the policy or the card.
const MAX_ENDPOINT_ENTRY_COUNT = 100;
const MAX_ENDPOINT_CHARACTER_COUNT = 900000;

/** Returns how many leading entries of `index` fit the limits. */
function countFittingEntries(index) {
  let characterCount = 0;
  const overflowIndex = index.findIndex(entry => {
    characterCount += entry.characterCount;
    return characterCount > MAX_ENDPOINT_CHARACTER_COUNT;
  });
  return Math.min(
    overflowIndex === -1 ? index.length : overflowIndex,
    MAX_ENDPOINT_ENTRY_COUNT,
  );
}

/**
 * Keeps the most recent reply of each query on disk. An index per endpoint lists its
 * entries, newest first. Keys contain the app version, so an update never reads an older shape.
 */
export function createOfflineCache({ keyValueStorage, config }) {
  const versionPrefix = `${KEY_PREFIX}${config.appVersion}:`;
  const enqueueTask = createTaskQueue();

  const getEntryKey = cacheKey => `${versionPrefix}entry:${cacheKey}`;
  const getIndexKey = endpointName => `${versionPrefix}index:${endpointName}`;
  const readJson = async key =>
    parseStoredJson(await keyValueStorage.getItem(key));
  const removeKeys = keys =>
    Promise.all(keys.map(key => keyValueStorage.removeItem(key)));
  const readIndex = async endpointName =>
    (await readJson(getIndexKey(endpointName))) ?? [];

  async function writeEntry({ endpointName, cacheKey, data }) {
    const json = JSON.stringify({ data });
    if (json.length > MAX_ENDPOINT_CHARACTER_COUNT) {
      return;
    }
    const otherEntries = (await readIndex(endpointName)).filter(
      entry => entry.cacheKey !== cacheKey,
    );
    const index = [{ cacheKey, characterCount: json.length }, ...otherEntries];
    const evictedEntries = index.splice(countFittingEntries(index));
    // In this order, an interrupted write leaves no entry that the index does not list.
    await removeKeys(evictedEntries.map(entry => getEntryKey(entry.cacheKey)));
    await keyValueStorage.setItem(
      getIndexKey(endpointName),
      JSON.stringify(index),
    );
    await keyValueStorage.setItem(getEntryKey(cacheKey), json);
  }

  async function removeMatchingKeys(isMatch) {
    const keys = await keyValueStorage.getAllKeys();
    await removeKeys(
      keys.filter(key => key.startsWith(KEY_PREFIX) && isMatch(key)),
    );
  }

  return {
    waitUntilIdle: () => enqueueTask(() => {}),
    readEntry: cacheKey => enqueueTask(() => readJson(getEntryKey(cacheKey))),
    writeEntry: entry => enqueueTask(() => writeEntry(entry)),
    removeEntry: cacheKey =>
      enqueueTask(() => removeKeys([getEntryKey(cacheKey)])),
    removeOtherVersions: () =>
      enqueueTask(() =>
        removeMatchingKeys(key => !key.startsWith(versionPrefix)),
      ),
    removeAllEntries: () => enqueueTask(() => removeMatchingKeys(() => true)),
  };
}
