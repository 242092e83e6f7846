import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { restoreAppearance } from '../services/appearanceStorage';
import { reportDeviceState } from '../services/deviceEvents';
import type { Runtime } from '../services/runtime';

/** Returns true once the first screen can be shown. It waits for local storage only. */
export function useAppLaunch(runtime: Runtime): boolean {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void Promise.all([restoreAppearance(runtime), runtime.sessionManager.restoreSession()]).then(
      () => setIsRestored(true),
    );
    return reportDeviceState(runtime.store, runtime.adapters.network);
  }, [runtime]);

  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);
  return isReady;
}
