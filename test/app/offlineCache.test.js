import { createOfflineCache } from '../../src/store/offlineCache';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';

async function writeLocations(cache, count, data) {
  for (let index = 0; index < count; index += 1) {
    await cache.writeEntry({
      endpointName: 'getLocation',
      cacheKey: `location-${index}`,
      data,
    });
  }
}

test('keeps the 100 newest entries of an endpoint', async () => {
  const cache = createOfflineCache(createFakePlatform());

  await writeLocations(cache, 101, 'reply');

  expect(await cache.readEntry('location-0')).toBeNull();
  expect(await cache.readEntry('location-1')).toEqual({ data: 'reply' });
});

test("evicts the oldest entries when an endpoint's replies exceed 900,000 characters", async () => {
  const cache = createOfflineCache(createFakePlatform());

  await writeLocations(cache, 3, 'x'.repeat(400000));

  expect(await cache.readEntry('location-0')).toBeNull();
  expect(await cache.readEntry('location-1')).not.toBeNull();
});

test("never evicts another endpoint's entry", async () => {
  const cache = createOfflineCache(createFakePlatform());
  await cache.writeEntry({
    endpointName: 'getPolicy',
    cacheKey: 'policy',
    data: 'reply',
  });

  await writeLocations(cache, 101, 'reply');

  expect(await cache.readEntry('policy')).toEqual({ data: 'reply' });
});

test('removes the entries of another app version, and nothing else', async () => {
  const platform = createFakePlatform();
  platform.controls.storedItems.set('state:claimDrafts', '{}');
  await writeLocations(createOfflineCache(platform), 1, 'reply');

  await createOfflineCache({
    ...platform,
    config: { appVersion: '2.0.0' },
  }).removeOtherVersions();

  expect([...platform.controls.storedItems.keys()]).toEqual([
    'state:claimDrafts',
  ]);
});
