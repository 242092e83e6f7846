import type { Dependencies } from '../dependencies.js';
import type { Caller } from '../http/authenticate.js';
import { assertIdsInScope } from '../http/errors.js';
import { listCompanyModules } from '../modules/modules.repository.js';
import { canAccessSite } from '../sites/siteAccess.js';
import { listSites } from '../sites/sites.service.js';
import { saveUser } from '../users/users.repository.js';
import {
  isStatusEmailEnabled,
  listSubscriptions,
  saveSubscriptions,
} from './notifications.repository.js';
import type { Preferences, SubscriptionChanges } from './notifications.schemas.js';

export async function getPreferences(
  { database }: Dependencies,
  caller: Caller,
): Promise<Preferences> {
  const subscriptions = await listSubscriptions(database, caller.id);
  return {
    onStatus: await isStatusEmailEnabled(database, caller.id),
    subscriptions: subscriptions.filter(({ siteId }) => canAccessSite(caller, siteId)),
  };
}

export async function updateSubscriptions(
  dependencies: Dependencies,
  caller: Caller,
  changes: SubscriptionChanges,
): Promise<Preferences> {
  const { database } = dependencies;
  assertIdsInScope('site', [changes.siteId], await listSites(dependencies, caller));
  const modules = await listCompanyModules(database, caller.companyId);
  assertIdsInScope('module', changes.moduleIds, modules);
  await saveSubscriptions(database, caller.id, changes);
  return getPreferences(dependencies, caller);
}

export async function updateStatusEmails(
  dependencies: Dependencies,
  caller: Caller,
  onStatus: boolean,
): Promise<Preferences> {
  await saveUser(dependencies.database, caller.id, { onStatus });
  return getPreferences(dependencies, caller);
}
