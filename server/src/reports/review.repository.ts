import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Tables } from '../database/tables.js';

export type CommentRow = Selectable<Tables['comments']>;

export function findComment(
  database: Database,
  reportId: string,
  commentId: string,
): Promise<CommentRow | undefined> {
  return database
    .selectFrom('comments')
    .selectAll()
    .where('reportId', '=', reportId)
    .where('id', '=', commentId)
    .executeTakeFirst();
}

export function insertComment(
  database: Database,
  comment: Insertable<Tables['comments']>,
): Promise<CommentRow> {
  return database.insertInto('comments').values(comment).returningAll().executeTakeFirstOrThrow();
}

export function findStatusChange(
  database: Database,
  reportId: string,
  statusChangeId: string,
): Promise<{ byId: string } | undefined> {
  return database
    .selectFrom('statusChanges')
    .select('byId')
    .where('reportId', '=', reportId)
    .where('id', '=', statusChangeId)
    .executeTakeFirst();
}

export async function insertStatusChange(
  database: Database,
  statusChange: Insertable<Tables['statusChanges']>,
): Promise<void> {
  await database.insertInto('statusChanges').values(statusChange).execute();
}
