import type { Insertable, Selectable, SqlBool, Updateable } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Tables } from '../database/tables.js';
import type { Field } from '../modules/fields.schemas.js';
import type { User } from '../users/users.schemas.js';
import { buildScopeCondition } from './reportScope.js';

export type LockedReport = Selectable<Tables['reports']> & { isInScope: SqlBool };

/** Locks the report until the transaction ends. `isInScope` tells whether `user` may read it. */
export function findReportForUpdate(
  transaction: Database,
  user: User,
  reportId: string,
): Promise<LockedReport | undefined> {
  return transaction
    .selectFrom('reports')
    .selectAll()
    .select(buildScopeCondition(user).as('isInScope'))
    .where('id', '=', reportId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function getReportFields(database: Database, report: LockedReport): Promise<Field[]> {
  const { fields } = await database
    .selectFrom('moduleVersions')
    .select('fields')
    .where('moduleId', '=', report.moduleId)
    .where('version', '=', report.moduleVersion)
    .executeTakeFirstOrThrow();
  return fields;
}

export async function updateReportRow(
  database: Database,
  reportId: string,
  changes: Updateable<Tables['reports']>,
): Promise<void> {
  await database.updateTable('reports').set(changes).where('id', '=', reportId).execute();
}

export async function deleteReportRow(database: Database, reportId: string): Promise<void> {
  await database.deleteFrom('reports').where('id', '=', reportId).execute();
}

export async function isEditStored(
  database: Database,
  reportId: string,
  editId: string,
): Promise<boolean> {
  const edit = await database
    .selectFrom('reportEdits')
    .select('id')
    .where('reportId', '=', reportId)
    .where('id', '=', editId)
    .executeTakeFirst();
  return edit !== undefined;
}

export async function insertEdit(
  database: Database,
  edit: Insertable<Tables['reportEdits']>,
): Promise<void> {
  await database.insertInto('reportEdits').values(edit).execute();
}
