import type { Database } from '../database/connection.js';
import { isUniqueViolation } from '../database/errors.js';
import type { Dependencies } from '../dependencies.js';
import type { Caller } from '../http/authenticate.js';
import { NotFoundError, ValidationError } from '../http/errors.js';
import { canAccessSite } from './siteAccess.js';
import {
  findSiteForUpdate,
  insertSite,
  listCompanySites,
  markSiteDeleted,
  saveSite,
} from './sites.repository.js';
import type { Site, SiteChanges, SiteInput } from './sites.schemas.js';

function rethrowDuplicateName(error: unknown): never {
  if (isUniqueViolation(error, 'sites_name_key')) {
    const message = 'Another site of the company has this name';
    throw new ValidationError([{ path: 'name', code: 'already_in_use', message }]);
  }
  throw error;
}

async function lockSite(transaction: Database, caller: Caller, siteId: string): Promise<Site> {
  const site = await findSiteForUpdate(transaction, caller.companyId, siteId);
  if (!site) {
    throw new NotFoundError('site', siteId);
  }
  return site;
}

/** Lists the caller's sites. An admin has all of the company's. */
export async function listSites({ database }: Dependencies, caller: Caller): Promise<Site[]> {
  const sites = await listCompanySites(database, caller.companyId);
  return sites.filter((site) => canAccessSite(caller, site.id));
}

export function createSite(
  { database }: Dependencies,
  caller: Caller,
  input: SiteInput,
): Promise<Site> {
  return insertSite(database, caller.companyId, input).catch(rethrowDuplicateName);
}

export function updateSite(
  { database }: Dependencies,
  caller: Caller,
  siteId: string,
  changes: SiteChanges,
): Promise<Site> {
  return database.transaction().execute(async (transaction) => {
    const site = { ...(await lockSite(transaction, caller, siteId)), ...changes };
    await saveSite(transaction, site).catch(rethrowDuplicateName);
    return site;
  });
}

export function deleteSite(
  { database }: Dependencies,
  caller: Caller,
  siteId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockSite(transaction, caller, siteId);
    await markSiteDeleted(transaction, siteId);
  });
}
