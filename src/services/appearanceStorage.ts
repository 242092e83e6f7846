import { appearanceChanged, type Appearance } from '../redux/deviceSlice';
import { logWarning } from './logWarning';
import type { Runtime } from './runtime';
import { DEVICE_KEYS } from './storageKeys';

export async function restoreAppearance({ adapters, store }: Runtime): Promise<void> {
  const appearance = await adapters.storage
    .getItem(DEVICE_KEYS.appearance)
    .catch((error) => logWarning('Reading the appearance', error));
  if (appearance === 'light' || appearance === 'dark') {
    store.dispatch(appearanceChanged(appearance));
  }
}

export function saveAppearance({ adapters, store }: Runtime, appearance: Appearance): void {
  store.dispatch(appearanceChanged(appearance));
  adapters.storage
    .setItem(DEVICE_KEYS.appearance, appearance)
    .catch((error) => logWarning('Storing the appearance', error));
}
