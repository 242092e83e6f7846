import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import type { PhotoKey } from './photos.schemas.js';

export async function schedulePhotoRemovals(
  database: Database,
  reportId: string,
  photoIds: string[],
  dueAt: Date,
): Promise<void> {
  if (photoIds.length > 0) {
    const removals = photoIds.map((photoId) => ({ reportId, photoId, dueAt }));
    await database.insertInto('photoRemovals').values(removals).execute();
  }
}

export async function reschedulePhotoRemovals(
  database: Database,
  reportId: string,
  dueAt: Date,
): Promise<void> {
  await database
    .updateTable('photoRemovals')
    .set({ dueAt })
    .where('reportId', '=', reportId)
    .execute();
}

export async function cancelPhotoRemovals(
  database: Database,
  reportId: string,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length > 0) {
    await database
      .deleteFrom('photoRemovals')
      .where('reportId', '=', reportId)
      .where('photoId', 'in', photoIds)
      .execute();
  }
}

export async function deleteDuePhotoRows(database: Database): Promise<void> {
  await sql`
    delete from photos where (report_id, id) in (
      select report_id, photo_id from photo_removals where due_at <= now() for update skip locked
    )
  `.execute(database);
}

/**
 * Deletes and returns up to `limit` due removals whose photo has no row. An edit that lists one of
 * these photos again waits for `transaction`, so the next upload cannot race with the file removal.
 */
export async function dequeueDueRemovals(
  transaction: Database,
  limit: number,
): Promise<PhotoKey[]> {
  const { rows } = await sql<PhotoKey>`
    delete from photo_removals where (report_id, photo_id) in (
      select report_id, photo_id from photo_removals as removals
      where due_at <= now() and not exists (
        select from photos where report_id = removals.report_id and id = removals.photo_id
      )
      limit ${limit}
      for update skip locked
    )
    returning report_id, photo_id as id
  `.execute(transaction);
  return rows;
}
