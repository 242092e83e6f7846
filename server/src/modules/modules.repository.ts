import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Tables } from '../database/tables.js';
import type { Field } from './fields.schemas.js';
import { MAX_REPORT_COUNT, type AdminModule, type Module } from './modules.schemas.js';

// The site condition and order select the (site_id, module_id) index. Without them the planner
// expects an early match, and scans every report for a module that has none.
const ADMIN_COLUMNS = [
  'modules.revision',
  sql<number>`(
    select count(*)::integer from (
      select from reports
      where site_id = any(array(select id from sites where company_id = modules.company_id))
        and module_id = modules.id
      order by site_id, status
      limit ${MAX_REPORT_COUNT}
    ) as counted_reports
  )`.as('reportCount'),
] as const;

function selectCompanyModules(
  database: Database,
  companyId: string,
): SelectQueryBuilder<Tables, 'modules' | 'moduleVersions', Module> {
  return database
    .selectFrom('modules')
    .innerJoin('moduleVersions', (join) =>
      join
        .onRef('moduleVersions.moduleId', '=', 'modules.id')
        .onRef('moduleVersions.version', '=', 'modules.version'),
    )
    .select(['id', 'name', 'icon', 'active', 'modules.version', 'fields'])
    .where('companyId', '=', companyId)
    .where('deletedAt', 'is', null)
    .orderBy('modules.createdAt')
    .orderBy('id');
}

export function listCompanyModules(database: Database, companyId: string): Promise<Module[]> {
  return selectCompanyModules(database, companyId).execute();
}

export function listAdminModules(database: Database, companyId: string): Promise<AdminModule[]> {
  return selectCompanyModules(database, companyId).select(ADMIN_COLUMNS).execute();
}

export async function findModuleForUpdate(
  transaction: Database,
  companyId: string,
  moduleId: string,
): Promise<AdminModule | undefined> {
  // The lock has its own statement: one that waited for it would not see a concurrent new version.
  await transaction
    .selectFrom('modules')
    .select('id')
    .where('id', '=', moduleId)
    .where('companyId', '=', companyId)
    .forNoKeyUpdate()
    .execute();
  return selectCompanyModules(transaction, companyId)
    .select(ADMIN_COLUMNS)
    .where('id', '=', moduleId)
    .executeTakeFirst();
}

export function insertModule(
  database: Database,
  values: Insertable<Tables['modules']>,
): Promise<Omit<AdminModule, 'fields' | 'reportCount'>> {
  return database
    .insertInto('modules')
    .values(values)
    .returning(['id', 'name', 'icon', 'active', 'version', 'revision'])
    .executeTakeFirstOrThrow();
}

export async function insertModuleVersion(
  database: Database,
  { id, version, fields }: Module,
): Promise<void> {
  await database
    .insertInto('moduleVersions')
    .values({ moduleId: id, version, fields: JSON.stringify(fields) })
    .execute();
}

export async function listFieldsOfAllVersions(
  database: Database,
  moduleId: string,
): Promise<Field[]> {
  const versions = await database
    .selectFrom('moduleVersions')
    .select('fields')
    .where('moduleId', '=', moduleId)
    .execute();
  return versions.flatMap((version) => version.fields);
}

export async function saveModule(
  database: Database,
  { id, name, icon, active, version, revision }: AdminModule,
): Promise<void> {
  await database
    .updateTable('modules')
    .set({ name, icon, active, version, revision })
    .where('id', '=', id)
    .execute();
}

export async function markModuleDeleted(database: Database, moduleId: string): Promise<void> {
  await database
    .updateTable('modules')
    .set({ deletedAt: new Date() })
    .where('id', '=', moduleId)
    .execute();
}
