import type { FailureCode } from '../api/failures';
import type { NetworkMonitor } from '../services/adapters';
import { getTimestamp, type Clock } from './clock';
import { markAttempted, type OutboxItem } from './records';
import type { RecordStore } from './RecordStore';
import {
  computeRemainingBackoffMs,
  isItemDue,
  isItemFailed,
  type SyncTrigger,
} from './retryPolicy';
import { findNextRowItem, listSendableItems, listSendablePhotoItems } from './sendOrder';
import { applyOutcome } from './sendOutcomes';
import type { OutboxTransport } from './transport';

const MIN_BACKOFF_TIMER_MS = 1000;

/** The request in flight. It is never stored, so a restart cannot leave a report `syncing`. */
export interface SyncActivity {
  reportId: string;
  /** The uploaded fraction of a photo; null for other items. */
  photoProgress: number | null;
}

export interface ProcessorListener {
  onActivityChanged(activity: SyncActivity | null): void;
  onItemAcknowledged(): void;
  onItemFailed(item: OutboxItem, code: FailureCode): void;
  /** Local storage failed. The item stays queued. */
  onStorageError(error: unknown): void;
  onRunFinished(): void;
}

export interface ProcessorDependencies {
  records: RecordStore;
  transport: OutboxTransport;
  network: NetworkMonitor;
  clock: Clock;
  listener: ProcessorListener;
}

/** Sends the due outbox items, one request at a time. */
export class OutboxProcessor {
  private readonly waitingTriggers = new Set<SyncTrigger>();
  private currentRun: Promise<void> | null = null;
  private cancelBackoffTimer?: () => void;
  private isConnected = true;
  private isStopped = false;

  constructor(private readonly dependencies: ProcessorDependencies) {}

  /** Resolves when no item is due. A call during a run adds a pass to that run. */
  processOutbox(trigger: SyncTrigger): Promise<void> {
    this.waitingTriggers.add(trigger);
    this.currentRun ??= this.runPasses();
    return this.currentRun;
  }

  async waitUntilIdle(): Promise<void> {
    await this.currentRun;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelBackoffTimer?.();
  }

  private async runPasses(): Promise<void> {
    const triggers = new Set<SyncTrigger>();
    try {
      while (this.waitingTriggers.size > 0) {
        this.waitingTriggers.forEach((trigger) => triggers.add(trigger));
        this.waitingTriggers.clear();
        if ((await this.runPass(triggers)) === 'finished') {
          triggers.clear();
        }
      }
    } finally {
      this.currentRun = null;
    }
    if (!this.isStopped) {
      this.dependencies.listener.onRunFinished();
    }
  }

  private async runPass(triggers: ReadonlySet<SyncTrigger>): Promise<'finished' | 'interrupted'> {
    const { records, network, clock } = this.dependencies;
    this.isConnected = await network.checkConnection();
    const canSend = (): boolean => this.isConnected || triggers.has('manual');
    if (!canSend()) {
      return 'finished';
    }
    const startedAtMs = clock.getTimeMs();
    const isDue = (item: OutboxItem): boolean =>
      canSend() && isItemDue(item, triggers, clock.getTimeMs());

    for (const { report } of records.listRecords()) {
      await this.sendRowItems(report.id, isDue);
    }
    for (const record of records.listRecords()) {
      for (const item of listSendablePhotoItems(record).filter(isDue)) {
        // A report saved in the meantime goes before the remaining photos.
        if (this.waitingTriggers.has('save')) {
          return 'interrupted';
        }
        await this.sendItem(record.report.id, item.id);
      }
    }
    this.scheduleBackoffTimer(startedAtMs);
    return 'finished';
  }

  private async sendRowItems(
    reportId: string,
    isDue: (item: OutboxItem) => boolean,
  ): Promise<void> {
    const sentIds = new Set<string>();
    for (;;) {
      const record = this.dependencies.records.getRecord(reportId);
      const item = record && findNextRowItem(record);
      if (!item || sentIds.has(item.id) || !isDue(item)) {
        return;
      }
      sentIds.add(item.id);
      await this.sendItem(reportId, item.id);
    }
  }

  private async sendItem(reportId: string, itemId: string): Promise<void> {
    if (this.isStopped) {
      return;
    }
    try {
      await this.attemptItem(reportId, itemId);
    } catch (error) {
      this.dependencies.listener.onStorageError(error);
    }
    this.reportActivity(null);
  }

  private async attemptItem(reportId: string, itemId: string): Promise<void> {
    const { records, transport, network, clock, listener } = this.dependencies;
    // The server may commit a request whose response is lost, so the attempt is stored first.
    const record = await records.updateRecord(
      reportId,
      (latest) => latest && markAttempted(latest, itemId),
    );
    const item = record?.items.find(({ id }) => id === itemId);
    if (!record || !item || this.isStopped) {
      return;
    }

    this.reportActivity({ reportId, photoProgress: item.kind === 'photo' ? 0 : null });
    const outcome = await transport.sendItem({
      report: record.report,
      item,
      sentAt: getTimestamp(clock),
      onProgress: (photoProgress) => this.reportActivity({ reportId, photoProgress }),
    });
    if (this.isStopped) {
      return;
    }

    await records.updateRecord(
      reportId,
      (latest) => latest && applyOutcome(latest, itemId, outcome, clock.getTimeMs()),
    );
    if ('failureCode' in outcome) {
      listener.onItemFailed(item, outcome.failureCode);
      this.isConnected = await network.checkConnection();
    } else {
      listener.onItemAcknowledged();
    }
  }

  private reportActivity(activity: SyncActivity | null): void {
    if (!this.isStopped) {
      this.dependencies.listener.onActivityChanged(activity);
    }
  }

  // An item that was already due when the pass started is left to the other triggers. Otherwise a
  // storage failure, which cannot record a backoff, would repeat without a pause.
  private scheduleBackoffTimer(passStartedAtMs: number): void {
    const { records, clock } = this.dependencies;
    const delaysMs = records
      .listRecords()
      .flatMap(listSendableItems)
      .filter((item) => !isItemFailed(item) && item.nextAttemptAtMs > passStartedAtMs)
      .map((item) => computeRemainingBackoffMs(item, clock.getTimeMs()));
    this.cancelBackoffTimer?.();
    if (delaysMs.length > 0 && !this.isStopped) {
      const delayMs = Math.max(Math.min(...delaysMs), MIN_BACKOFF_TIMER_MS);
      this.cancelBackoffTimer = clock.startTimer(() => this.processOutbox('backoff'), delayMs);
    }
  }
}
