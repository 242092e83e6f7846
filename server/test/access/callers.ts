import { createTestCompany, createTestSite, createTestUser } from '../support/factories.js';
import { createClient, database } from '../support/testServer.js';

async function deactivateUser(user, graceStartedAt = null) {
  await database.updateTable('users').set({ active: false }).where('id', '=', user.id).execute();
  await database
    .updateTable('sessions')
    .set({ graceStartedAt })
    .where('userId', '=', user.id)
    .execute();
  return user;
}

/** Each function returns a user with that relation to the fixture's company and report. */
export const CALLER_FACTORIES = {
  anonymous: () => ({ client: createClient() }),
  author: ({ operator }) => operator,
  reviewer: ({ reviewer }) => reviewer,
  admin: ({ admin }) => admin,
  otherOperator: ({ company, site }) => createTestUser(company, { sites: [site] }),
  otherSiteReviewer: async ({ company }) =>
    createTestUser(company, { role: 'reviewer', sites: [await createTestSite(company)] }),
  otherCompanyAdmin: async () => createTestUser(await createTestCompany(), { role: 'admin' }),
  deactivatedAuthor: ({ operator }) => deactivateUser(operator),
  deactivatedAdmin: ({ admin }) => deactivateUser(admin),
  authorAfterGracePeriod: ({ operator }) => deactivateUser(operator, new Date(0)),
};
