import {
  listPhotoIds,
  replaceContent,
  type LocalReport,
  type ReportContent,
} from '../domain/report';
import {
  appendItems,
  createItem,
  createPhotoItems,
  createRecord,
  removeItems,
  type OutboxRecord,
} from './records';
import { isItemRejected } from './retryPolicy';

export function createReportRecord(report: LocalReport): OutboxRecord {
  const localPhotoIds = listPhotoIds(report.values);
  const items = [
    createItem(report.id, { kind: 'report' }, report.createdAt),
    ...createPhotoItems(localPhotoIds, report.createdAt),
  ];
  return { ...createRecord(report), items, localPhotoIds };
}

function isNeverAttempted({ items }: OutboxRecord): boolean {
  return items.some((item) => item.kind === 'report' && !item.isAttempted);
}

function isRejectedAsInvalid({ items }: OutboxRecord): boolean {
  return items.some((item) => item.kind === 'report' && item.lastError === 'validation_failed');
}

interface Edit {
  id: string;
  queuedAt: string;
  /** The report as the form showed it, with earlier queued changes applied. */
  editedReport: LocalReport;
  content: ReportContent;
}

export function applyEdit(
  record: OutboxRecord,
  { id, queuedAt, editedReport, content }: Edit,
): OutboxRecord {
  if (isNeverAttempted(record) || isRejectedAsInvalid(record)) {
    const reviewItems = record.items.filter(({ kind }) => kind === 'comment' || kind === 'status');
    return appendItems(createReportRecord(replaceContent(record.report, content)), reviewItems);
  }

  const knownPhotoIds = [...listPhotoIds(editedReport.values), ...record.localPhotoIds];
  const addedPhotoIds = listPhotoIds(content.values).filter(
    (photoId) => !knownPhotoIds.includes(photoId),
  );
  // The form starts from the content of a rejected edit, so the new edit supersedes it.
  const remaining = removeItems(record, (item) => item.kind === 'edit' && isItemRejected(item));
  return {
    ...appendItems(remaining, [
      createItem(id, { kind: 'edit', baseRevision: editedReport.revision, content }, queuedAt),
      ...createPhotoItems(addedPhotoIds, queuedAt),
    ]),
    localPhotoIds: [...record.localPhotoIds, ...addedPhotoIds],
  };
}

export function applyDelete(record: OutboxRecord, id: string, queuedAt: string): OutboxRecord {
  const items = isNeverAttempted(record) ? [] : [createItem(id, { kind: 'delete' }, queuedAt)];
  return { ...record, items, isDeleted: true };
}
