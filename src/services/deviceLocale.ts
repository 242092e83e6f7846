import { getCalendars, getLocales } from 'expo-localization';

export function getDecimalSeparator(): string {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
