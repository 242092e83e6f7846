import { isObject, serializeDurably } from '../domain/json';
import { SerialQueue } from '../domain/SerialQueue';
import type { KeyValueStorage } from '../services/adapters';
import { getCollectionKeyPrefix, readCollection } from '../services/storageKeys';
import { OUTBOX_SCHEMA_VERSION, type OutboxRecord } from './records';

export interface RecordListener {
  onRecordChanged(record: OutboxRecord): void;
  /** Runs before a record without items leaves storage. A rejection keeps the stored record. */
  prepareRecordRemoval(record: OutboxRecord): Promise<void>;
  onRecordRemoved(record: OutboxRecord): void;
}

function isOutboxRecord(value: unknown): value is OutboxRecord {
  return (
    isObject(value) &&
    value.schemaVersion === OUTBOX_SCHEMA_VERSION &&
    isObject(value.report) &&
    isObject(value.report.values) &&
    Array.isArray(value.localPhotoIds) &&
    Array.isArray(value.items) &&
    value.items.every(isObject)
  );
}

/** One user's outbox records. Memory changes only after the storage write has succeeded. */
export class RecordStore {
  /** Records that stay in storage untouched, for a release that can read them. */
  readonly unreadableReportIds = new Set<string>();
  private readonly records = new Map<string, OutboxRecord>();
  private readonly writeQueue = new SerialQueue();
  private readonly keyPrefix: string;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    private readonly listener: RecordListener,
  ) {
    this.keyPrefix = getCollectionKeyPrefix(userId, 'outbox');
  }

  async loadRecords(): Promise<void> {
    const records: OutboxRecord[] = [];
    for (const { keySuffix, value } of await readCollection(this.storage, this.keyPrefix)) {
      if (isOutboxRecord(value)) {
        records.push(value);
      } else {
        this.unreadableReportIds.add(keySuffix);
      }
    }
    records.sort((first, second) => (first.report.createdAt < second.report.createdAt ? -1 : 1));
    for (const record of records) {
      this.records.set(record.report.id, record);
    }
  }

  getRecord(reportId: string): OutboxRecord | undefined {
    return this.records.get(reportId);
  }

  listRecords(): OutboxRecord[] {
    return [...this.records.values()];
  }

  /** Applies `change` to the latest value of the record. A record left without items is removed. */
  updateRecord(
    reportId: string,
    change: (record: OutboxRecord | undefined) => OutboxRecord | undefined,
  ): Promise<OutboxRecord | undefined> {
    return this.writeQueue.runTask(async () => {
      if (this.isClosed || this.unreadableReportIds.has(reportId)) {
        throw new Error(`Outbox record ${reportId} is unreadable or its store is closed`);
      }
      const current = this.records.get(reportId);
      const updated = change(current);
      if (updated && updated !== current) {
        await (updated.items.length > 0 ? this.writeRecord(updated) : this.removeRecord(updated));
      }
      return updated;
    });
  }

  /** Resolves after the queued writes. Later writes are rejected. */
  close(): Promise<void> {
    return this.writeQueue.runTask(async () => {
      this.isClosed = true;
    });
  }

  private async writeRecord(record: OutboxRecord): Promise<void> {
    await this.storage.setItem(this.keyPrefix + record.report.id, serializeDurably(record));
    this.records.set(record.report.id, record);
    this.listener.onRecordChanged(record);
  }

  private async removeRecord(record: OutboxRecord): Promise<void> {
    await this.listener.prepareRecordRemoval(record);
    await this.storage.removeItem(this.keyPrefix + record.report.id);
    this.records.delete(record.report.id);
    this.listener.onRecordRemoved(record);
  }
}
