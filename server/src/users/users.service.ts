import { clearGracePeriods, deleteUserSessions } from '../auth/auth.repository.js';
import { createSetPasswordUrl, getTokenPurpose } from '../auth/passwordLinks.js';
import { deletePasswordTokens } from '../auth/passwordTokens.repository.js';
import type { Database } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import type { Caller } from '../http/authenticate.js';
import { assertIdsInScope, NotFoundError, ValidationError } from '../http/errors.js';
import { enqueuePasswordEmail } from '../jobs/passwordEmailJobs.js';
import { listSitesForShare } from '../sites/sites.repository.js';
import { lockCompany } from './companies.repository.js';
import {
  findUser,
  hasActiveAdmin,
  insertPastSiteAssignments,
  listCompanyUsers,
  replaceSiteAssignments,
  saveUser,
} from './users.repository.js';
import type { AdminUser, PasswordReset, UserChanges } from './users.schemas.js';

export async function getCompanyUser(
  database: Database,
  companyId: string,
  userId: string,
): Promise<AdminUser> {
  const user = await findUser(database, 'id', userId);
  if (user?.companyId !== companyId) {
    throw new NotFoundError('user', userId);
  }
  return user;
}

export async function assignSites(
  transaction: Database,
  companyId: string,
  userId: string,
  siteIds: string[],
): Promise<void> {
  assertIdsInScope('site', siteIds, await listSitesForShare(transaction, companyId));
  await replaceSiteAssignments(transaction, userId, siteIds);
}

export function listUsers({ database }: Dependencies, caller: Caller): Promise<AdminUser[]> {
  return listCompanyUsers(database, caller.companyId);
}

export function updateUser(
  { database }: Dependencies,
  { companyId }: Caller,
  userId: string,
  changes: UserChanges,
): Promise<AdminUser> {
  return database.transaction().execute(async (transaction) => {
    // Without the lock, two admins who demote each other would each see one admin remaining.
    await lockCompany(transaction, companyId);
    const user = await getCompanyUser(transaction, companyId, userId);
    const { displayName, role, active } = { ...user, ...changes };
    await saveUser(transaction, userId, { displayName, role, active });
    if (!(await hasActiveAdmin(transaction, companyId))) {
      const message = 'The last active admin cannot be deactivated or demoted';
      throw new ValidationError([
        { path: active ? 'role' : 'active', code: 'last_admin', message },
      ]);
    }
    if (user.role === 'admin' && role !== 'admin') {
      // The admin had every site, and may still have unsent reports for any of them.
      await insertPastSiteAssignments(transaction, user);
    }
    if (changes.siteIds) {
      await assignSites(transaction, companyId, userId, changes.siteIds);
    }
    if (active !== user.active) {
      await clearGracePeriods(transaction, userId);
      await deletePasswordTokens(transaction, userId);
    }
    return getCompanyUser(transaction, companyId, userId);
  });
}

export function createPasswordReset(
  { database, config }: Dependencies,
  caller: Caller,
  userId: string,
): Promise<PasswordReset> {
  return database.transaction().execute(async (transaction) => {
    const user = await getCompanyUser(transaction, caller.companyId, userId);
    if (!user.active) {
      const message = 'A deactivated user cannot set a password';
      throw new ValidationError([{ path: 'id', code: 'user_deactivated', message }]);
    }
    const purpose = getTokenPurpose(user);
    await enqueuePasswordEmail(transaction, user.email, purpose);
    return { setPasswordUrl: await createSetPasswordUrl(transaction, config, userId, purpose) };
  });
}

export async function revokeUserSessions(
  { database }: Dependencies,
  caller: Caller,
  userId: string,
): Promise<void> {
  await getCompanyUser(database, caller.companyId, userId);
  await deleteUserSessions(database, userId);
}
