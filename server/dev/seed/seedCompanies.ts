import type { Config } from '../../src/config.js';
import type { Database } from '../../src/database/connection.js';
import { insertSite } from '../../src/sites/sites.repository.js';
import { computeExpiry, DAY_MS } from '../../src/time.js';
import {
  seedCompany,
  seedUser,
  TEST_USERS,
  type SeededCompany,
  type SeededUser,
} from './seedAccounts.js';
import { seedModules } from './seedModules.js';
import { seedReports } from './seedReports.js';

/** `empty` has only an admin; `modules` adds sites, users and modules; `reports` adds reports. */
export const SEED_LEVELS = ['empty', 'modules', 'reports'] as const;

const SUBSCRIBED_MODULE_NAMES = ['Damaged pallet', 'Delivery problem', 'Cold chain break'];

interface SeedOptions {
  level: (typeof SEED_LEVELS)[number];
  config: Config;
  emailSuffix?: string;
}

async function seedSite(database: Database, company: SeededCompany, name: string): Promise<string> {
  const site = await insertSite(database, company.id, { name, timeZone: 'Europe/Paris' });
  return site.id;
}

/** Seeds one user for each badge of the user list: invited, expired and deactivated. */
async function seedUsersWithoutAccess(
  database: Database,
  company: SeededCompany,
  siteIds: string[],
): Promise<void> {
  const users = [
    {
      email: 'leo@example.com',
      displayName: 'Leo Martin',
      invitationExpiresAt: computeExpiry(6 * DAY_MS),
    },
    {
      email: 'priya@example.com',
      displayName: 'Priya Nair',
      invitationExpiresAt: computeExpiry(-2 * DAY_MS),
    },
    { email: 'jon@example.com', displayName: 'Jon Petit', active: false },
  ];
  for (const user of users) {
    await seedUser(database, company, { ...user, siteIds });
  }
}

/** Seeds Example Logistics, and returns its users by their key in dev/test-accounts.json. */
export async function seedExampleCompany(
  database: Database,
  { level, config, emailSuffix }: SeedOptions,
): Promise<Record<string, SeededUser>> {
  const company = await seedCompany(database, 'Example Logistics', emailSuffix);
  const admin = await seedUser(database, company, { ...TEST_USERS.admin, role: 'admin' });
  if (level === 'empty') {
    return { admin };
  }

  const northSiteId = await seedSite(database, company, 'North DC');
  const southSiteId = await seedSite(database, company, 'South plant');
  const siteIds = [northSiteId, southSiteId];
  const reviewer = await seedUser(database, company, {
    ...TEST_USERS.reviewer,
    role: 'reviewer',
    siteIds,
  });
  const operator = await seedUser(database, company, { ...TEST_USERS.operator, siteIds });
  const secondOperator = await seedUser(database, company, {
    ...TEST_USERS.secondOperator,
    siteIds: [northSiteId],
  });
  const thirdOperator = await seedUser(database, company, {
    email: 'tom@example.com',
    displayName: 'Tom Berg',
    siteIds,
  });
  await seedUsersWithoutAccess(database, company, [southSiteId]);

  const modules = await seedModules(database, company.id);
  const subscriptions = modules
    .filter((module) => SUBSCRIBED_MODULE_NAMES.includes(module.name))
    .map((module) => ({ siteId: northSiteId, moduleId: module.id, userId: reviewer.id }));
  await database.insertInto('subscriptions').values(subscriptions).execute();

  if (level === 'reports') {
    await seedReports(database, {
      companyId: company.id,
      modules,
      authors: [operator, secondOperator, thirdOperator],
      reviewerId: reviewer.id,
      config,
    });
  }
  return { admin, operator, secondOperator, reviewer };
}

async function seedCompanyWithoutModules(database: Database): Promise<void> {
  const company = await seedCompany(database, 'Harbor Foods');
  const siteIds = [await seedSite(database, company, 'Main warehouse')];
  await seedUser(database, company, { ...TEST_USERS.emptyCompanyAdmin, role: 'admin' });
  await seedUser(database, company, { ...TEST_USERS.emptyCompanyOperator, siteIds });
}

/** Rows are inserted directly, so they can be backdated and no email is queued. */
export function seedDatabaseIfEmpty(database: Database, config: Config): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const company = await transaction.selectFrom('companies').select('id').executeTakeFirst();
    if (!company) {
      await seedExampleCompany(transaction, { level: 'reports', config });
      await seedCompanyWithoutModules(transaction);
    }
  });
}
