import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

const POLLING_INTERVAL_MS = 30_000;

/** The options that make a query poll while its screen is visible. */
export function usePollingOptions(): { pollingInterval: number; skipPollingIfUnfocused: boolean } {
  return {
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  };
}

export function useRefetchOnScreenFocus(refetch: () => unknown): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);
}
