import { SerialQueue } from '../domain/SerialQueue';
import type { CacheState } from '../redux/cacheSlice';
import { watchState, type AppStore } from '../redux/store';
import type { KeyValueStorage } from './adapters';
import { logWarning } from './logWarning';
import { getCollectionKeyPrefix, readCollection } from './storageKeys';

/** An entry that cannot be read is left out, because the server can replace it. */
export async function loadCache(
  storage: KeyValueStorage,
  userId: string,
): Promise<Partial<CacheState>> {
  const entries = await readCollection(storage, getCollectionKeyPrefix(userId, 'cache'));
  const readableEntries = entries.filter(({ value }) => value !== undefined);
  return Object.fromEntries(readableEntries.map(({ keySuffix, value }) => [keySuffix, value]));
}

export function saveCacheEntry(
  storage: KeyValueStorage,
  userId: string,
  name: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(getCollectionKeyPrefix(userId, 'cache') + name, JSON.stringify(value));
}

/** Stores each cache entry that changes. The returned function stops after the queued writes. */
export function persistCache(
  store: AppStore,
  storage: KeyValueStorage,
  userId: string,
): () => Promise<void> {
  const writeQueue = new SerialQueue();
  let latestCache = store.getState().cache;
  const storedValues = new Map<string, unknown>(Object.entries(latestCache));

  async function saveChangedEntries(): Promise<void> {
    for (const [name, value] of Object.entries(latestCache)) {
      if (storedValues.get(name) !== value) {
        storedValues.set(name, value);
        await saveCacheEntry(storage, userId, name, value).catch((error) =>
          logWarning(`Caching ${name}`, error),
        );
      }
    }
  }

  const unsubscribe = watchState(
    store,
    (state) => state.cache,
    (cache) => {
      latestCache = cache;
      void writeQueue.runTask(saveChangedEntries);
    },
  );
  return () => {
    unsubscribe();
    return writeQueue.waitUntilIdle();
  };
}
