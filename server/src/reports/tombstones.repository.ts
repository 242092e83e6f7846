import type { Insertable } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Tables } from '../database/tables.js';
import type { User } from '../users/users.schemas.js';
import { buildScopeCondition } from './reportScope.js';

/** Waits for a running create of this report by `authorId`, and prevents any later one. */
export async function claimReportId(
  transaction: Database,
  reportId: string,
  authorId: string,
): Promise<void> {
  await transaction
    .insertInto('reportClaims')
    .values({ reportId, authorId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function insertTombstone(
  database: Database,
  tombstone: Insertable<Tables['reportTombstones']>,
): Promise<void> {
  await database
    .insertInto('reportTombstones')
    .values(tombstone)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function isDeletedByAuthor(
  database: Database,
  reportId: string,
  authorId: string,
): Promise<boolean> {
  const tombstone = await database
    .selectFrom('reportTombstones')
    .select('reportId')
    .where('reportId', '=', reportId)
    .where('authorId', '=', authorId)
    .executeTakeFirst();
  return tombstone !== undefined;
}

export async function isDeletedFromScope(
  database: Database,
  reportId: string,
  user: User,
): Promise<boolean> {
  const tombstone = await database
    .selectFrom('reportTombstones as reports')
    .select('reportId')
    .where('reportId', '=', reportId)
    .where(buildScopeCondition(user))
    .executeTakeFirst();
  return tombstone !== undefined;
}
