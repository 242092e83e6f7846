import type { FailureCode } from '../api/failures';
import type { ReportStatus } from '../api/generatedApi';
import type { LocalReport, ReportContent } from '../domain/report';

export const OUTBOX_SCHEMA_VERSION = 1;

export type OutboxOperation =
  | { kind: 'report' }
  | { kind: 'edit'; baseRevision: number; content: ReportContent }
  | { kind: 'delete' }
  | { kind: 'photo' }
  | { kind: 'comment'; text: string }
  | { kind: 'status'; baseRevision: number; to: ReportStatus };

export interface DeliveryState {
  /** The idempotency key: the id of the report, edit, photo, comment or status change. */
  id: string;
  queuedAt: string;
  /** Stored before the first request. From then on the server may have the item, so it is immutable. */
  isAttempted: boolean;
  /** The number of failed attempts. */
  attempts: number;
  nextAttemptAtMs: number;
  lastError: FailureCode | null;
}

export type OutboxItem = OutboxOperation & DeliveryState;

/** One storage value per report, so that one write changes the report and its items together. */
export interface OutboxRecord {
  schemaVersion: typeof OUTBOX_SCHEMA_VERSION;
  /** The content that a `report` item sends; afterwards, the last known state on the server. */
  report: LocalReport;
  /** The unacknowledged items, in the order they were queued. */
  items: OutboxItem[];
  /** The photos whose files are in the report's directory. */
  localPhotoIds: string[];
  isDeleted: boolean;
}

export function createItem(id: string, operation: OutboxOperation, queuedAt: string): OutboxItem {
  return {
    ...operation,
    id,
    queuedAt,
    isAttempted: false,
    attempts: 0,
    nextAttemptAtMs: 0,
    lastError: null,
  };
}

export function createRecord(report: LocalReport): OutboxRecord {
  return {
    schemaVersion: OUTBOX_SCHEMA_VERSION,
    report,
    items: [],
    localPhotoIds: [],
    isDeleted: false,
  };
}

export function updateItems(
  record: OutboxRecord,
  matches: (item: OutboxItem) => boolean,
  changes: Partial<DeliveryState>,
): OutboxRecord {
  const items = record.items.map((item) => (matches(item) ? { ...item, ...changes } : item));
  return { ...record, items };
}

/** Returns `record` itself for a replay, which then needs no write. */
export function markAttempted(record: OutboxRecord, itemId: string): OutboxRecord {
  const isFirstAttempt = (item: OutboxItem): boolean => item.id === itemId && !item.isAttempted;
  return record.items.some(isFirstAttempt)
    ? updateItems(record, isFirstAttempt, { isAttempted: true })
    : record;
}

export function removeItems(
  record: OutboxRecord,
  matches: (item: OutboxItem) => boolean,
): OutboxRecord {
  return { ...record, items: record.items.filter((item) => !matches(item)) };
}

export function appendItems(record: OutboxRecord, items: OutboxItem[]): OutboxRecord {
  return { ...record, items: [...record.items, ...items] };
}

export function createPhotoItems(photoIds: string[], queuedAt: string): OutboxItem[] {
  return photoIds.map((photoId) => createItem(photoId, { kind: 'photo' }, queuedAt));
}
