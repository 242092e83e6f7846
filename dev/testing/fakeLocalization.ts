import { registerCleanup } from './testLifecycle';

const DEFAULT_SETTINGS = { decimalSeparator: '.', timeZone: 'Europe/Paris' };

let settings = DEFAULT_SETTINGS;

/** Changes what expo-localization returns, until the end of the current test. */
export function setDeviceLocale(changes: Partial<typeof DEFAULT_SETTINGS>) {
  settings = { ...settings, ...changes };
  registerCleanup(() => {
    settings = DEFAULT_SETTINGS;
  });
}

export function getLocales() {
  return [{ decimalSeparator: settings.decimalSeparator }];
}

export function getCalendars() {
  return [{ timeZone: settings.timeZone }];
}
