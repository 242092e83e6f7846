import { api } from '../api/api';
import { NETWORK_FAILURE } from '../api/failures';
import type { LoginResult } from '../api/generatedApi';
import { SessionClient } from '../api/SessionClient';
import { SerialQueue } from '../domain/SerialQueue';
import { selectOutboxSummary } from '../redux/outboxSelectors';
import { sessionEnded, type SignOutNotice } from '../redux/sessionSlice';
import { saveCacheEntry } from './cacheStorage';
import { logWarning } from './logWarning';
import {
  deleteSession,
  loadSession,
  loadSignOutNotice,
  saveSession,
  saveSignOutNotice,
  type StoredSession,
} from './sessionStorage';
import { getCollectionKeyPrefix, getUserKeyPrefix, listKeys } from './storageKeys';
import { UserSession, type SessionDependencies } from './UserSession';

/** Starts and ends user sessions, one transition at a time. */
export class SessionManager {
  currentSession: UserSession | null = null;
  private readonly transitionQueue = new SerialQueue();

  constructor(private readonly dependencies: SessionDependencies) {}

  /** Opens the stored session unless one is open. Without one, the app shows Sign-in. */
  restoreSession(): Promise<void> {
    const { adapters, store, photoFiles } = this.dependencies;
    return this.transitionQueue.runTask(async () => {
      if (this.currentSession) {
        return;
      }
      try {
        const storedSession = await loadSession(adapters);
        if (storedSession) {
          await this.startSession(storedSession);
        } else {
          store.dispatch(sessionEnded(await loadSignOutNotice(adapters)));
        }
      } catch (error) {
        // Nothing is deleted, so the next sign-in finds the user's reports.
        logWarning('Restoring the session', error);
        store.dispatch(sessionEnded());
        return;
      }
      void photoFiles.deleteOrphanedDirectories();
    });
  }

  /** Stores what the app needs to open offline, and starts the session. */
  signIn({ user, sessionToken, refreshToken }: LoginResult): Promise<void> {
    const { adapters, apiClient } = this.dependencies;
    return this.transitionQueue.runTask(async () => {
      if (this.currentSession) {
        return;
      }
      const { data, error } = await apiClient.sendJson({ url: '/bootstrap' }, sessionToken);
      if (!data?.user) {
        throw error ?? NETWORK_FAILURE;
      }
      const storedSession = { userId: user.id, sessionToken, refreshToken };
      await this.deleteKeys(getCollectionKeyPrefix(user.id, 'cache'));
      await saveCacheEntry(adapters.storage, user.id, 'bootstrap', data);
      await saveSession(adapters, storedSession);
      await this.startSession(storedSession);
    });
  }

  /** The sign-out that the user confirmed, and the only operation that deletes unsent reports. */
  signOut(session: UserSession): Promise<void> {
    const { apiClient, photoFiles } = this.dependencies;
    void new SessionClient(apiClient, session.client.tokens).sendJson({
      method: 'POST',
      url: '/auth/logout',
    });
    return this.endSession(session, undefined, async () => {
      await this.deleteKeys(getUserKeyPrefix(session.userId));
      await photoFiles.deleteOrphanedDirectories();
    });
  }

  /** Keeps the user's records, drafts and photos for their next sign-in. */
  private forceSignOut(session: UserSession, reason: SignOutNotice['reason']): Promise<void> {
    const { adapters, store } = this.dependencies;
    const state = store.getState();
    const notice: SignOutNotice = {
      reason,
      displayName: state.cache.bootstrap?.user.displayName ?? '',
      unsentCount: selectOutboxSummary(state).unsentCount,
    };
    session.processor.stop();
    return this.endSession(session, notice, async () => {
      await this.deleteKeys(getCollectionKeyPrefix(session.userId, 'cache'));
      await saveSignOutNotice(adapters, notice);
    });
  }

  private async startSession(storedSession: StoredSession): Promise<void> {
    const session: UserSession = new UserSession(this.dependencies, storedSession, (reason) =>
      this.forceSignOut(session, reason),
    );
    this.currentSession = session;
    try {
      await session.start();
    } catch (error) {
      this.currentSession = null;
      throw error;
    }
  }

  private endSession(
    session: UserSession,
    notice: SignOutNotice | undefined,
    deleteUserData: () => Promise<void>,
  ): Promise<void> {
    const { adapters, store } = this.dependencies;
    return this.transitionQueue.runTask(async () => {
      if (this.currentSession !== session) {
        return;
      }
      await session.stop();
      try {
        await deleteSession(adapters);
        await deleteUserData();
        await adapters.fileTransfer.clearCaches();
      } catch (error) {
        logWarning('Deleting the data of the ended session', error);
      }
      this.currentSession = null;
      store.dispatch(sessionEnded(notice));
      store.dispatch(api.util.resetApiState());
    });
  }

  private async deleteKeys(keyPrefix: string): Promise<void> {
    const { storage } = this.dependencies.adapters;
    await storage.multiRemove(await listKeys(storage, keyPrefix));
  }
}
