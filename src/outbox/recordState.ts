import type { FailureCode } from '../api/failures';
import { replaceContent, type LocalReport, type ReportContent } from '../domain/report';
import type { OutboxItem, OutboxRecord } from './records';
import { isItemFailed, isItemRejected } from './retryPolicy';

/** A report or a photo file is never dismissed: it leaves the phone by being sent or deleted. */
export function isDismissible(item: OutboxItem): boolean {
  if (item.kind === 'photo') {
    return item.lastError === 'photo_missing';
  }
  return isItemRejected(item) && item.kind !== 'report';
}

export interface RecordFailure {
  item: OutboxItem;
  code: FailureCode;
}

export function findRecordFailure(record: OutboxRecord): RecordFailure | undefined {
  const item = record.items.find(isItemFailed);
  return item?.lastError ? { item, code: item.lastError } : undefined;
}

export function findRejectedEditContent(
  record: OutboxRecord | undefined,
): ReportContent | undefined {
  const rejectedEdits = record?.items.filter((item) => item.kind === 'edit').filter(isItemRejected);
  return rejectedEdits?.at(-1)?.content;
}

/** Whether the report's history has the edit, status change or comment with `itemId`. */
export function hasHistoryEntry(report: LocalReport, itemId: string): boolean {
  return [report.edits, report.statusChanges, report.comments].some((entries) =>
    entries.some(({ id }) => id === itemId),
  );
}

/** After a lost response, the server's copy of the report already includes a queued item. */
export function listUnappliedItems(report: LocalReport, items: OutboxItem[]): OutboxItem[] {
  return items.filter((item) => !hasHistoryEntry(report, item.id));
}

/** Returns `report` as it will be once the server accepts the queued edits and status changes. */
export function applyQueuedChanges(report: LocalReport, items: OutboxItem[]): LocalReport {
  const isPending = (item: OutboxItem): boolean =>
    !isItemRejected(item) && !hasHistoryEntry(report, item.id);
  let result = report;
  for (const item of items) {
    if (item.kind === 'edit' && isPending(item)) {
      result = { ...replaceContent(result, item.content), revision: item.baseRevision + 1 };
    }
    if (item.kind === 'status' && isPending(item)) {
      result = { ...result, status: item.to, revision: item.baseRevision + 1 };
    }
  }
  return result;
}
