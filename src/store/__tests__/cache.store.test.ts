import { NoConnection } from '@/services/api-error';
import { createCacheStorage } from '@/services/cache-storage.service';
import { createShelf } from '@/services/storage.service';

import { createStorage } from '../../../test/support/phone/storage';
import { openCache } from '../cache.store';

const resource = { path: '/me' };
let api, cache;

beforeEach(async () => {
  api = jest.fn(async () => ({ status: 200, data: 'new', etag: 'b' }));
  cache = await openCache(api, createCacheStorage(createShelf(createStorage())));
});

function delayNextReply(data) {
  let release;
  api.mockReturnValueOnce(new Promise(resolve => (release = () => resolve({ status: 200, data }))));
  return release;
}

test('equal requests in flight are shared', async () => {
  await Promise.all([cache.refresh(resource), cache.refresh(resource)]);
  expect(api).toHaveBeenCalledTimes(1);
});

test('a failed read keeps the stored copy', async () => {
  await cache.refresh(resource);
  api.mockRejectedValue(new NoConnection());
  await cache.refresh(resource);
  expect(cache.get(resource)).toBe('new');
});

test('a burst of changes during a read costs one more read', async () => {
  const release = delayNextReply('old');
  const reads = [cache.refresh(resource), ...[1, 2, 3].map(() => cache.reload(resource))];
  release();
  await Promise.all(reads);
  expect([api.mock.calls.length, cache.get(resource)]).toEqual([2, 'new']);
});

test('a late reply never overwrites newer data', async () => {
  const shown = [];
  cache.store.subscribe(() => shown.push(cache.get(resource)));
  const release = delayNextReply('old');
  const reading = cache.refresh(resource);
  cache.put(resource, 'new');
  release();
  await reading;
  expect(shown).not.toContain('old');
});
