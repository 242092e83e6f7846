import { describe, expect, it } from 'vitest';
import { updateUser } from '../../src/users/users.service.js';
import {
  createInvitationFixture,
  expirePasswordTokens,
  patchUser,
  postSetPassword,
} from '../support/accountRequests.js';
import { createCompanyFixture, createTestSite, createTestUser } from '../support/factories.js';
import { createModuleFixture, putReport } from '../support/reportFactories.js';
import { dependencies } from '../support/testServer.js';

describe('GET /admin/users', () => {
  it("lists the company's users by name, regardless of case", async () => {
    const { admin, company } = await createCompanyFixture();
    await createTestUser(company, { displayName: 'de Vries' });
    await createCompanyFixture();

    const response = await admin.client.get('/admin/users');

    const names = response.body.map((user) => user.displayName);
    expect(names).toEqual(['Ana Kovac', 'de Vries', 'Mara Lind', 'Sam Okoro']);
  });

  it.each([
    ['expired', ({ invitee }) => expirePasswordTokens(invitee)],
    ['accepted', ({ token }) => postSetPassword(token)],
  ])('marks an invitation as %s', async (invitation, changeInvitation) => {
    const fixture = await createInvitationFixture();
    await changeInvitation(fixture);

    const response = await fixture.admin.client.get('/admin/users');

    expect(response.body).toContainEqual({ ...fixture.invitee, invitation });
  });
});

describe('PATCH /admin/users/{id}', () => {
  it.each([{}, { displayName: 'Sam O.' }, { role: 'reviewer' }, { siteIds: [] }])(
    'changes only %j',
    async (changes) => {
      const { admin, invitee } = await createInvitationFixture();

      const response = await patchUser(admin, invitee, changes);

      expect(response.body).toEqual({ ...invitee, ...changes });
    },
  );

  it('assigns a former site again', async () => {
    const { admin, operator, site } = await createCompanyFixture();
    await patchUser(admin, operator, { siteIds: [] });

    const response = await patchUser(admin, operator, { siteIds: [site.id] });

    expect(response.body.siteIds).toEqual([site.id]);
  });

  it('still accepts a report captured at a former site', async () => {
    const { admin, company, operator, ...fixture } = await createModuleFixture();
    const otherSite = await createTestSite(company);

    await patchUser(admin, operator, { siteIds: [otherSite.id] }).expect(200);

    await putReport(operator, fixture).expect(201);
  });

  it('returns 404 for a deleted site', async () => {
    const { admin, operator, site } = await createCompanyFixture();
    await admin.client.delete(`/admin/sites/${site.id}`);

    const response = await patchUser(admin, operator, { siteIds: [site.id] });

    expect(response.status).toBe(404);
  });
});

describe('the last active admin', () => {
  it.each([
    ['active', { active: false }],
    ['role', { role: 'reviewer' }],
  ])('gets 400 last_admin with path %s for %j', async (path, changes) => {
    const { admin } = await createCompanyFixture();

    const response = await patchUser(admin, admin, changes);

    expect(response.body.details).toMatchObject([{ path, code: 'last_admin' }]);
    await admin.client.get('/admin/users').expect(200);
  });

  it.each([
    ['active', {}, 200],
    ['deactivated', { active: false }, 400],
    ['only invited', { passwordHash: null }, 400],
  ])('is determined with another admin who is %s', async (_name, overrides, expectedStatus) => {
    const { admin, company } = await createCompanyFixture();
    await createTestUser(company, { role: 'admin', ...overrides });

    const response = await patchUser(admin, admin, { role: 'reviewer' });

    expect(response.status).toBe(expectedStatus);
  });

  it('remains when all admins are demoted concurrently', async () => {
    const { admin, company } = await createCompanyFixture();
    const otherAdmins = await Promise.all(
      Array.from({ length: 5 }, () => createTestUser(company, { role: 'admin' })),
    );

    const results = await Promise.allSettled(
      [admin, ...otherAdmins].map(({ id }) =>
        updateUser(dependencies, admin, id, { role: 'reviewer' }),
      ),
    );

    const rejections = results.filter(({ status }) => status === 'rejected');
    expect(rejections).toMatchObject([{ reason: { details: [{ code: 'last_admin' }] } }]);
  });
});

describe('POST /admin/users/{id}/password-reset', () => {
  it('returns 400 for a deactivated user', async () => {
    const { admin, operator } = await createCompanyFixture();
    await patchUser(admin, operator, { active: false });

    const response = await admin.client.post(`/admin/users/${operator.id}/password-reset`);

    expect(response.body.details).toMatchObject([{ path: 'id', code: 'user_deactivated' }]);
  });
});
