import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Tables } from '../database/tables.js';
import type { Site, SiteInput } from './sites.schemas.js';

const SITE_COLUMNS = ['id', 'name', 'timeZone'] as const;

function selectCompanySites(
  database: Database,
  companyId: string,
): SelectQueryBuilder<Tables, 'sites', Site> {
  return database
    .selectFrom('sites')
    .select(SITE_COLUMNS)
    .where('companyId', '=', companyId)
    .where('deletedAt', 'is', null);
}

export function listCompanySites(database: Database, companyId: string): Promise<Site[]> {
  return selectCompanySites(database, companyId)
    .orderBy(sql`lower(name)`)
    .execute();
}

export function findSiteForUpdate(
  database: Database,
  companyId: string,
  siteId: string,
): Promise<Site | undefined> {
  return selectCompanySites(database, companyId)
    .where('id', '=', siteId)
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

/** Lists the company's sites, and delays their deletion until the transaction ends. */
export function listSitesForShare(transaction: Database, companyId: string): Promise<Site[]> {
  return selectCompanySites(transaction, companyId).forShare().execute();
}

export async function getSiteTimeZone(database: Database, siteId: string): Promise<string> {
  const site = await database
    .selectFrom('sites')
    .select('timeZone')
    .where('id', '=', siteId)
    .executeTakeFirstOrThrow();
  return site.timeZone;
}
