import type { FailureCode } from '../api/failures';
import { replaceContent, type LocalReport, type ReportContent } from '../domain/report';
import type { OutboxItem, OutboxRecord } from './records';
import { isItemFailed, isItemRejected } from './retryPolicy';

/** A report or photo is never dismissed: it leaves the phone by being sent or deleted. */
export function isDismissible(item: OutboxItem): boolean {
  return isItemRejected(item) && item.kind !== 'report' && item.kind !== 'photo';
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

/** After a lost response, the server's copy of the report already includes a queued item. */
export function listUnappliedItems(report: LocalReport, items: OutboxItem[]): OutboxItem[] {
  const appliedIds = [...report.edits, ...report.statusChanges, ...report.comments].map(
    ({ id }) => id,
  );
  return items.filter((item) => !appliedIds.includes(item.id));
}

/** Returns `report` as it will be once the server accepts the queued edits and status changes. */
export function applyQueuedChanges(report: LocalReport, items: OutboxItem[]): LocalReport {
  let result = report;
  for (const item of listUnappliedItems(report, items)) {
    if (item.kind === 'edit' && !isItemRejected(item)) {
      result = { ...replaceContent(result, item.content), revision: item.baseRevision + 1 };
    }
    if (item.kind === 'status' && !isItemRejected(item)) {
      result = { ...result, status: item.to, revision: item.baseRevision + 1 };
    }
  }
  return result;
}
