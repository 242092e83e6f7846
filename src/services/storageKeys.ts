import { parseJson } from '../domain/json';
import type { KeyValueStorage } from './adapters';

export const DEVICE_KEYS = {
  /** In the secure store. */
  tokens: 'floortag.tokens',
  signedInUserId: 'floortag:signedInUserId',
  signOutNotice: 'floortag:signOutNotice',
  appearance: 'floortag:appearance',
} as const;

export function getUserKeyPrefix(userId: string): string {
  return `floortag:user:${userId}:`;
}

/** Outbox and draft keys end with the report id. */
export function getCollectionKeyPrefix(
  userId: string,
  collection: 'outbox' | 'draft' | 'cache',
): string {
  return `${getUserKeyPrefix(userId)}${collection}:`;
}

export async function listKeys(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(keyPrefix));
}

/** Returns the parsed value of each key with `keyPrefix`, or undefined where it is unreadable. */
export async function readCollection(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<{ keySuffix: string; value: unknown }[]> {
  const keys = await listKeys(storage, keyPrefix);
  async function readEntry(key: string): Promise<[string, string | null]> {
    return [key, await storage.getItem(key).catch(() => null)];
  }
  // One unreadable value rejects the whole batch.
  const entries = await storage.multiGet(keys).catch(() => Promise.all(keys.map(readEntry)));
  return entries.map(([key, json]) => ({ keySuffix: getKeySuffix(key), value: parseJson(json) }));
}

export function getKeySuffix(key: string): string {
  return key.slice(key.lastIndexOf(':') + 1);
}
