import type { Tokens } from '../api/SessionClient';
import { isObject, parseJson } from '../domain/json';
import type { SignOutNotice } from '../redux/sessionSlice';
import type { Adapters } from './adapters';
import { DEVICE_KEYS } from './storageKeys';

type Storages = Pick<Adapters, 'storage' | 'secureStorage'>;

export interface StoredSession extends Tokens {
  userId: string;
}

function isSessionOfUser(value: unknown, userId: string): value is StoredSession {
  return isObject(value) && value.userId === userId;
}

function isSignOutNotice(value: unknown): value is SignOutNotice {
  return isObject(value) && 'reason' in value;
}

export async function loadSession({
  storage,
  secureStorage,
}: Storages): Promise<StoredSession | null> {
  const userId = await storage.getItem(DEVICE_KEYS.signedInUserId);
  if (userId === null) {
    // The iOS keychain survives a reinstallation, and AsyncStorage does not.
    await secureStorage.removeItem(DEVICE_KEYS.tokens);
    return null;
  }
  const session = parseJson(await secureStorage.getItem(DEVICE_KEYS.tokens));
  return isSessionOfUser(session, userId) ? session : null;
}

export function saveTokens({ secureStorage }: Storages, session: StoredSession): Promise<void> {
  return secureStorage.setItem(DEVICE_KEYS.tokens, JSON.stringify(session));
}

export async function saveSession(storages: Storages, session: StoredSession): Promise<void> {
  await storages.storage.removeItem(DEVICE_KEYS.signOutNotice);
  await saveTokens(storages, session);
  await storages.storage.setItem(DEVICE_KEYS.signedInUserId, session.userId);
}

export async function deleteSession({ storage, secureStorage }: Storages): Promise<void> {
  await Promise.all([
    storage.removeItem(DEVICE_KEYS.signedInUserId),
    secureStorage.removeItem(DEVICE_KEYS.tokens),
  ]);
}

export async function loadSignOutNotice({ storage }: Storages): Promise<SignOutNotice | undefined> {
  const notice = parseJson(await storage.getItem(DEVICE_KEYS.signOutNotice));
  return isSignOutNotice(notice) ? notice : undefined;
}

export function saveSignOutNotice({ storage }: Storages, notice: SignOutNotice): Promise<void> {
  return storage.setItem(DEVICE_KEYS.signOutNotice, JSON.stringify(notice));
}
