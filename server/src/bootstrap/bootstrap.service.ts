import type { Dependencies } from '../dependencies.js';
import type { Caller } from '../http/authenticate.js';
import { listCompanyModules } from '../modules/modules.repository.js';
import { getPreferences } from '../notifications/notifications.service.js';
import { getStatusTransitions } from '../reports/statusTransitions.js';
import { listSites } from '../sites/sites.service.js';
import { getCompany } from '../users/companies.repository.js';
import type { Bootstrap } from './bootstrap.schemas.js';

export async function getBootstrap(dependencies: Dependencies, caller: Caller): Promise<Bootstrap> {
  const { sessionId, ...user } = caller;
  const [company, sites, modules, preferences] = await Promise.all([
    getCompany(dependencies.database, caller.companyId),
    listSites(dependencies, caller),
    listCompanyModules(dependencies.database, caller.companyId),
    getPreferences(dependencies, caller),
  ]);
  return {
    user,
    company,
    sites,
    modules,
    preferences,
    statusTransitions: getStatusTransitions(caller.role),
  };
}
