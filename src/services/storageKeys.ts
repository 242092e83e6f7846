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

export function getKeySuffix(key: string): string {
  return key.slice(key.lastIndexOf(':') + 1);
}
