import type { Database } from '../database/connection.js';
import type { Site, SiteInput } from './sites.schemas.js';

const SITE_COLUMNS = ['id', 'name', 'timeZone'] as const;

export function listCompanySites(database: Database, companyId: string): Promise<Site[]> {
  return database
    .selectFrom('sites')
    .select(SITE_COLUMNS)
    .where('companyId', '=', companyId)
    .where('deletedAt', 'is', null)
    .orderBy('name')
    .execute();
}

export function findSiteForUpdate(
  database: Database,
  companyId: string,
  siteId: string,
): Promise<Site | undefined> {
  return database
    .selectFrom('sites')
    .select(SITE_COLUMNS)
    .where('id', '=', siteId)
    .where('companyId', '=', companyId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function insertSite(database: Database, companyId: string, input: SiteInput): Promise<Site> {
  return database
    .insertInto('sites')
    .values({ ...input, companyId })
    .returning(SITE_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function saveSite(database: Database, { id, name, timeZone }: Site): Promise<void> {
  await database.updateTable('sites').set({ name, timeZone }).where('id', '=', id).execute();
}

export async function markSiteDeleted(database: Database, siteId: string): Promise<void> {
  const deletedAt = new Date();
  await database.updateTable('sites').set({ deletedAt }).where('id', '=', siteId).execute();
  await database
    .updateTable('siteAssignments')
    .set({ unassignedAt: deletedAt })
    .where('siteId', '=', siteId)
    .where('unassignedAt', 'is', null)
    .execute();
}
