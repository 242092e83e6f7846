import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { CameraPermission } from '../services/adapters';
import { useAdapters } from '../services/contexts';

interface CameraAccess {
  /** `undetermined` until `requestAccess` has been called. */
  permission: CameraPermission;
  requestAccess(): Promise<boolean>;
}

export function useCameraAccess(): CameraAccess {
  const { camera } = useAdapters();
  const [permission, setPermission] = useState<CameraPermission>('undetermined');

  // The user may grant access in Settings and come back.
  useEffect(() => {
    if (permission !== 'denied') {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', async (status) => {
      if (status === 'active' && (await camera.getPermission()) === 'granted') {
        setPermission('granted');
      }
    });
    return () => subscription.remove();
  }, [camera, permission]);

  const requestAccess = useCallback(async () => {
    const result = await camera.requestPermission();
    setPermission(result);
    return result === 'granted';
  }, [camera]);

  return { permission, requestAccess };
}
