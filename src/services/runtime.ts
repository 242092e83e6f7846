import { ApiClient } from '../api/ApiClient';
import { systemClock, type Clock } from '../outbox/clock';
import { createStore, type AppStore } from '../redux/store';
import type { Adapters } from './adapters';
import { PhotoFiles } from './PhotoFiles';
import { SessionManager } from './SessionManager';
import { showToast } from './showToast';

/** The objects that live as long as the process. The UI and the background task share them. */
export interface Runtime {
  adapters: Adapters;
  apiClient: ApiClient;
  store: AppStore;
  photoFiles: PhotoFiles;
  sessionManager: SessionManager;
}

export function createRuntime(
  adapters: Adapters,
  apiUrl: string | undefined,
  clock: Clock = systemClock,
): Runtime {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the Floortag server');
  }
  const apiClient = new ApiClient(apiUrl, adapters.fileTransfer);
  const store: AppStore = createStore({
    sendJson: (request) => (sessionManager.currentSession?.client ?? apiClient).sendJson(request),
  });
  const photoFiles: PhotoFiles = new PhotoFiles(
    adapters,
    (reportId) => sessionManager.currentSession?.drafts.hasDraft(reportId) ?? false,
  );
  const services = { adapters, apiClient, store, photoFiles };
  const sessionManager = new SessionManager({
    ...services,
    clock,
    onStatusConflict: () => showToast({ kind: 'warning', title: 'Report changed, reloaded' }),
  });
  return { ...services, sessionManager };
}

/** The background task. The operating system may start it in a process that has no UI. */
export async function syncInBackground({ sessionManager }: Runtime): Promise<void> {
  await sessionManager.restoreSession();
  await sessionManager.currentSession?.processor.processOutbox('interval');
}
