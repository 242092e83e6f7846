import { randomUUID } from 'node:crypto';
import { createSession } from '../../src/auth/auth.service.js';
import { hashPassword } from '../../src/auth/passwords.js';
import { createClient, database } from './testServer.js';

export const TEST_PASSWORD = 'correct horse battery';
const passwordHash = await hashPassword(TEST_PASSWORD);

function insertRow(table, values) {
  return database.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();
}

export function createTestCompany() {
  return insertRow('companies', { name: 'Example Logistics' });
}

export function createTestSite(company, overrides = {}) {
  const name = `Site ${randomUUID().slice(0, 8)}`;
  return insertRow('sites', {
    companyId: company.id,
    name,
    timeZone: 'Europe/Paris',
    ...overrides,
  });
}

/** Creates a user with a session. `user.client` sends requests as that user. */
export async function createTestUser(company, { sites = [], ...overrides } = {}) {
  const user = await insertRow('users', {
    companyId: company.id,
    email: `${randomUUID()}@example.com`,
    displayName: 'Sam Okoro',
    role: 'operator',
    passwordHash,
    ...overrides,
  });
  for (const site of sites) {
    await insertRow('siteAssignments', { userId: user.id, siteId: site.id });
  }
  const tokens = await createSession(database, user.id);
  return { ...user, ...tokens, client: createClient(tokens.sessionToken) };
}

export function createTestField(overrides = {}) {
  return { id: randomUUID(), label: 'Note', kind: 'text', required: false, ...overrides };
}

export async function createTestModule(
  company,
  { fields = [createTestField()], ...overrides } = {},
) {
  const module = await insertRow('modules', {
    companyId: company.id,
    name: 'Damaged pallet',
    icon: 'damaged-box',
    ...overrides,
  });
  await insertRow('moduleVersions', {
    moduleId: module.id,
    version: module.version,
    fields: JSON.stringify(fields),
    createdAt: module.createdAt,
  });
  return { ...module, fields };
}

/** Creates a company with one site and one user of each role. */
export async function createCompanyFixture() {
  const company = await createTestCompany();
  const site = await createTestSite(company, { name: 'North DC' });
  const sites = [site];
  return {
    company,
    site,
    operator: await createTestUser(company, { sites }),
    reviewer: await createTestUser(company, { role: 'reviewer', displayName: 'Mara Lind', sites }),
    admin: await createTestUser(company, { role: 'admin', displayName: 'Ana Kovac' }),
  };
}
