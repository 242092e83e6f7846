import { randomUUID } from 'expo-crypto';
import { api } from '../api/api';
import type { ApiClient } from '../api/ApiClient';
import type { FailureCode } from '../api/failures';
import { SessionClient, type Tokens } from '../api/SessionClient';
import type { Clock } from '../outbox/clock';
import { Outbox } from '../outbox/Outbox';
import { OutboxProcessor } from '../outbox/OutboxProcessor';
import type { OutboxItem } from '../outbox/records';
import { RecordStore } from '../outbox/RecordStore';
import { isRetryableFailure } from '../outbox/retryPolicy';
import { listSendableItems } from '../outbox/sendOrder';
import { isStatusConflict } from '../outbox/sendOutcomes';
import { startSyncTriggers } from '../outbox/syncTriggers';
import { createOutboxTransport } from '../outbox/transport';
import { itemAcknowledged, MAX_RECENT_REPORTS } from '../redux/cacheSlice';
import { draftsChanged } from '../redux/draftsSlice';
import { activityChanged, recordChanged, recordRemoved } from '../redux/outboxSlice';
import { sessionStarted, sessionTokenChanged, type SignOutNotice } from '../redux/sessionSlice';
import type { AppStore } from '../redux/store';
import type { Adapters } from './adapters';
import { subscribeToBootstrap } from './bootstrapSubscription';
import { loadCache, persistCache } from './cacheStorage';
import { createDeviceEvents } from './deviceEvents';
import { DraftStore } from './DraftStore';
import { logWarning } from './logWarning';
import type { PhotoFiles } from './PhotoFiles';
import { saveTokens, type StoredSession } from './sessionStorage';

export interface SessionDependencies {
  adapters: Adapters;
  apiClient: ApiClient;
  store: AppStore;
  photoFiles: PhotoFiles;
  clock: Clock;
  onStatusConflict(): void;
}

/** Connects one signed-in user's client, outbox and drafts to the store. */
export class UserSession {
  readonly userId: string;
  readonly client: SessionClient;
  readonly drafts: DraftStore;
  readonly processor: OutboxProcessor;
  readonly outbox: Outbox;
  private readonly records: RecordStore;
  private stopFunctions: (() => void | Promise<void>)[] = [];
  private isDeactivated = false;
  /** Acknowledgements since the report queries were last invalidated. */
  private acknowledgementCount = 0;

  constructor(
    private readonly dependencies: SessionDependencies,
    { userId, ...tokens }: StoredSession,
    private readonly onForcedSignOut: (reason: SignOutNotice['reason']) => void,
  ) {
    const { adapters, apiClient, store, photoFiles, clock } = dependencies;
    this.userId = userId;
    this.client = new SessionClient(apiClient, tokens, {
      onTokensChanged: (changedTokens) => this.handleTokensChanged(changedTokens),
      onRefreshRejected: ({ code }) =>
        onForcedSignOut(code === 'user_deactivated' ? 'deactivated' : 'expired'),
      onUserDeactivated: () => this.handleUserDeactivated(),
    });
    this.drafts = new DraftStore(adapters.storage, userId, (drafts) =>
      store.dispatch(draftsChanged(drafts)),
    );
    this.records = new RecordStore(adapters.storage, userId, {
      onRecordChanged: (record) => store.dispatch(recordChanged(record)),
      // A draft that outlived its record would be saved again under an id that the server has.
      prepareRecordRemoval: ({ report }) => this.drafts.deleteDraft(report.id),
      onRecordRemoved(record) {
        store.dispatch(recordRemoved({ record, removedAtMs: clock.getTimeMs() }));
        void photoFiles.deleteDirectoryIfUnused(userId, record.report.id);
      },
    });
    this.processor = new OutboxProcessor({
      records: this.records,
      transport: createOutboxTransport(this.client, adapters.photoStorage),
      network: adapters.network,
      clock,
      listener: {
        onActivityChanged: (activity) => store.dispatch(activityChanged(activity)),
        onItemAcknowledged: () => this.handleItemAcknowledged(),
        onItemFailed: (item, code) => this.handleItemFailed(item, code),
        onStorageError: (error) => logWarning('Writing an outbox record', error),
        onRunFinished: () => this.handleRunFinished(),
      },
    });
    this.outbox = new Outbox({
      records: this.records,
      processor: this.processor,
      clock,
      generateId: randomUUID,
    });
  }

  /** Opens the session from local storage alone. No request is awaited. */
  async start(): Promise<void> {
    const { adapters, store, clock } = this.dependencies;
    const [cache] = await Promise.all([
      loadCache(adapters.storage, this.userId),
      this.records.loadRecords(),
    ]);
    if (!cache.bootstrap) {
      throw new Error(`No cached bootstrap for user ${this.userId}`);
    }
    const drafts = await this.drafts.loadDrafts(
      (reportId) => this.records.getRecord(reportId) !== undefined,
    );
    store.dispatch(
      sessionStarted({
        sessionToken: this.client.tokens.sessionToken,
        cache,
        records: this.records.listRecords(),
        unreadableCount: this.records.unreadableReportIds.size,
        drafts,
      }),
    );
    this.stopFunctions = [
      persistCache(store, adapters.storage, this.userId),
      subscribeToBootstrap(store),
      startSyncTriggers(this.processor, createDeviceEvents(store), clock),
    ];
  }

  /** Resolves when the session can no longer write to storage. */
  async stop(): Promise<void> {
    this.processor.stop();
    this.client.close();
    await Promise.all([
      ...this.stopFunctions.map((stop) => stop()),
      this.records.close(),
      this.drafts.close(),
    ]);
  }

  private handleTokensChanged(tokens: Tokens): void {
    const { adapters, store } = this.dependencies;
    store.dispatch(sessionTokenChanged(tokens.sessionToken));
    saveTokens(adapters, { ...tokens, userId: this.userId }).catch((error) =>
      logWarning('Storing the tokens', error),
    );
  }

  private handleItemAcknowledged(): void {
    const { store, clock } = this.dependencies;
    store.dispatch(itemAcknowledged(clock.getTimeMs()));
    this.acknowledgementCount += 1;
    // An invalidation downloads the open lists again. It waits for the end of the run, as long as
    // the cache of recent reports can supply the rows that those lists lack.
    if (this.acknowledgementCount >= MAX_RECENT_REPORTS) {
      this.invalidateReports();
    }
  }

  private handleItemFailed(item: OutboxItem, code: FailureCode): void {
    if (isStatusConflict(item, code)) {
      this.dependencies.onStatusConflict();
    }
    if (!isRetryableFailure(code)) {
      this.invalidateReports();
    }
    // An outbox route returns this code only after the grace period.
    if (code === 'user_deactivated') {
      this.onForcedSignOut('deactivated');
    }
  }

  private handleUserDeactivated(): void {
    if (!this.isDeactivated) {
      this.isDeactivated = true;
      void this.processor.processOutbox('manual');
    }
  }

  private handleRunFinished(): void {
    if (this.acknowledgementCount > 0) {
      this.invalidateReports();
    }
    if (this.isDeactivated && this.records.listRecords().flatMap(listSendableItems).length === 0) {
      this.onForcedSignOut('deactivated');
    }
  }

  private invalidateReports(): void {
    this.acknowledgementCount = 0;
    this.dependencies.store.dispatch(api.util.invalidateTags(['reports']));
  }
}
