import { listPhotoIds } from '../domain/report';
import type { OutboxItem, OutboxRecord } from './records';
import { isItemRejected } from './retryPolicy';

/** Returns the next create, edit, delete, comment or status change. These go in order. */
export function findNextRowItem(record: OutboxRecord): OutboxItem | undefined {
  if (record.items.some((item) => item.kind === 'report' && isItemRejected(item))) {
    return undefined;
  }
  return record.items.find((item) => item.kind !== 'photo' && !isItemRejected(item));
}

/**
 * The server returns 410 for a photo that its report does not list, and a 410 completes the item.
 * A photo therefore waits for the create or edit that adds it.
 */
export function listSendablePhotoItems({ report, items }: OutboxRecord): OutboxItem[] {
  if (items.some((item) => item.kind === 'report')) {
    return [];
  }
  const acknowledgedIds = listPhotoIds(report.values);
  const waitingIds = items
    .flatMap((item) => (item.kind === 'edit' ? listPhotoIds(item.content.values) : []))
    .filter((photoId) => !acknowledgedIds.includes(photoId));
  return items.filter(
    (item) => item.kind === 'photo' && !isItemRejected(item) && !waitingIds.includes(item.id),
  );
}

export function listSendableItems(record: OutboxRecord): OutboxItem[] {
  const rowItem = findNextRowItem(record);
  const photoItems = listSendablePhotoItems(record);
  return rowItem ? [rowItem, ...photoItems] : photoItems;
}
