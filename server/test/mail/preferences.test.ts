import { describe, expect, it } from 'vitest';
import { patchUser } from '../support/accountRequests.js';
import { createTestModule, createTestSite } from '../support/factories.js';
import { putStatusEmails, putSubscription } from '../support/preferenceRequests.js';
import { createModuleFixture } from '../support/reportFactories.js';

async function getPreferences(user) {
  const response = await user.client.get('/bootstrap');
  return response.body.preferences;
}

describe('PUT /preferences/subscriptions', () => {
  it.each(['reviewer', 'admin'])('subscribes the %s once when repeated', async (role) => {
    const { site, module, [role]: user } = await createModuleFixture();
    await putSubscription(user, { site, module });

    const response = await putSubscription(user, { site, module });

    expect(response.body.subscriptions).toEqual([{ siteId: site.id, moduleId: module.id }]);
  });

  it('unsubscribes from the listed modules only', async () => {
    const { company, reviewer, site, module } = await createModuleFixture();
    const otherModule = await createTestModule(company);
    await putSubscription(reviewer, { site, module });
    await putSubscription(reviewer, { site, module: otherModule });

    const response = await putSubscription(reviewer, { site, module }, false);

    expect(response.body.subscriptions).toEqual([{ siteId: site.id, moduleId: otherModule.id }]);
  });

  it('returns 404 for a site that the reviewer does not have', async () => {
    const { company, reviewer, module } = await createModuleFixture();

    const response = await putSubscription(reviewer, {
      site: await createTestSite(company),
      module,
    });

    expect(response.status).toBe(404);
  });

  it.each(['site', 'module'])("returns 404 for another company's %s", async (resourceName) => {
    const fixture = await createModuleFixture();
    const { [resourceName]: resource } = await createModuleFixture();

    const response = await putSubscription(fixture.admin, { ...fixture, [resourceName]: resource });

    expect(response.status).toBe(404);
  });

  it.each([
    ['an unassigned site', ({ admin, reviewer }) => patchUser(admin, reviewer, { siteIds: [] })],
    ['a deleted module', ({ admin, module }) => admin.client.delete(`/admin/modules/${module.id}`)],
  ])('no longer lists the subscription of %s', async (_name, removeResource) => {
    const fixture = await createModuleFixture();
    await putSubscription(fixture.reviewer, fixture).expect(200);

    await removeResource(fixture);

    expect(await getPreferences(fixture.reviewer)).toMatchObject({ subscriptions: [] });
  });
});

describe('PUT /preferences/status-emails', () => {
  it('changes the setting of the caller only', async () => {
    const { admin, reviewer } = await createModuleFixture();

    await putStatusEmails(reviewer, false);

    expect(await getPreferences(reviewer)).toMatchObject({ onStatus: false });
    expect(await getPreferences(admin)).toMatchObject({ onStatus: true });
  });
});
