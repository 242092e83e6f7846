import * as SecureStore from 'expo-secure-store';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

it('stores an item that is readable while the phone is locked and is not backed up', async () => {
  await secureStorage.setItem('tokens', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('returns a stored item', async () => {
  await secureStorage.setItem('tokens', 'secret');

  expect(await secureStorage.getItem('tokens')).toBe('secret');
});

it('returns null for a removed item', async () => {
  await secureStorage.setItem('tokens', 'secret');

  await secureStorage.removeItem('tokens');

  expect(await secureStorage.getItem('tokens')).toBeNull();
});
