import type { FailureCode } from '../api/failures';
import type { Comment, Photo, Report } from '../api/generatedApi';
import type { LocalReport } from '../domain/report';
import {
  appendItems,
  createPhotoItems,
  removeItems,
  updateItems,
  type OutboxItem,
  type OutboxRecord,
} from './records';
import { computeRetryDelayMs, isRetryableFailure } from './retryPolicy';

/** The resource that the server returned for an item. A delete returns none. */
export interface Acknowledgement {
  report?: Report;
  photo?: Photo;
  comment?: Comment;
}

export type SendOutcome = Acknowledgement | { failureCode: FailureCode };

function upsertEntry<Entry extends { id: string }>(entries: Entry[], entry?: Entry): Entry[] {
  return entry ? [...entries.filter(({ id }) => id !== entry.id), entry] : entries;
}

function mergeAcknowledgement(
  known: LocalReport,
  { report, photo, comment }: Acknowledgement,
): LocalReport {
  const merged = report ?? known;
  return {
    ...merged,
    photos: upsertEntry(merged.photos, photo),
    comments: upsertEntry(merged.comments, comment),
    thumbnailPhotoId: merged.thumbnailPhotoId ?? photo?.id ?? null,
  };
}

export function isStatusConflict(item: OutboxItem, code: FailureCode): boolean {
  return item.kind === 'status' && (code === 'report_changed' || code === 'invalid_transition');
}

function hasBaseRevision({ kind }: OutboxItem): boolean {
  return kind === 'edit' || kind === 'status';
}

function applyRejection(
  record: OutboxRecord,
  item: OutboxItem,
  lastError: FailureCode,
): OutboxRecord {
  if (isStatusConflict(item, lastError)) {
    return removeItems(record, ({ kind }) => kind === 'status');
  }
  if (hasBaseRevision(item)) {
    // Each later baseRevision counts this item, and could match someone else's change instead.
    return updateItems(record, hasBaseRevision, { lastError });
  }
  const rejected = updateItems(record, ({ id }) => id === item.id, { lastError });
  if (item.kind === 'delete') {
    // The report stays on the server, so it still needs the photos that the delete replaced.
    const photoItems = createPhotoItems(record.localPhotoIds, item.queuedAt);
    return { ...appendItems(rejected, photoItems), isDeleted: false };
  }
  return rejected;
}

export function applyOutcome(
  record: OutboxRecord,
  itemId: string,
  outcome: SendOutcome,
  nowMs: number,
): OutboxRecord {
  const isSentItem = ({ id }: OutboxItem): boolean => id === itemId;
  const item = record.items.find(isSentItem);
  if (!item) {
    // A delete replaced the item during its request.
    return record;
  }
  if (!('failureCode' in outcome)) {
    return {
      ...removeItems(record, isSentItem),
      report: mergeAcknowledgement(record.report, outcome),
    };
  }

  const { failureCode } = outcome;
  if (failureCode === 'gone') {
    return item.kind === 'photo'
      ? removeItems(record, isSentItem)
      : { ...record, items: [], isDeleted: true };
  }
  if (!isRetryableFailure(failureCode)) {
    return applyRejection(record, item, failureCode);
  }
  return updateItems(record, isSentItem, {
    attempts: item.attempts + 1,
    nextAttemptAtMs: nowMs + computeRetryDelayMs(item.attempts),
    lastError: failureCode,
  });
}
