import { describe, expect, it } from 'vitest';
import { createCompanyFixture, createTestModule, createTestSite } from './support/factories.js';

describe('GET /bootstrap', () => {
  it('returns no modules or subscriptions for a new company', async () => {
    const { company, operator } = await createCompanyFixture();

    const response = await operator.client.get('/bootstrap');

    expect(response.body).toMatchObject({
      user: { id: operator.id },
      company: { id: company.id, name: company.name },
      modules: [],
      preferences: { onStatus: true, subscriptions: [] },
    });
  });

  it.each([
    ['operator', ['North DC']],
    ['reviewer', ['North DC']],
    ['admin', ['east yard', 'North DC']],
  ])('returns the sites of the %s', async (role, expectedNames) => {
    const fixture = await createCompanyFixture();
    await createTestSite(fixture.company, { name: 'east yard' });
    await createTestSite(fixture.company, { deletedAt: new Date() });

    const response = await fixture[role].client.get('/bootstrap');

    expect(response.body.sites.map((site) => site.name)).toEqual(expectedNames);
  });

  it('returns the modules that are not deleted, in creation order', async () => {
    const { company, operator } = await createCompanyFixture();
    const inactiveModule = await createTestModule(company, { name: 'A', active: false });
    const oldestModule = await createTestModule(company, { name: 'B', createdAt: new Date(0) });
    await createTestModule(company, { deletedAt: new Date() });

    const response = await operator.client.get('/bootstrap');

    expect(response.body.modules).toMatchObject([
      { id: oldestModule.id, active: true, fields: oldestModule.fields },
      { id: inactiveModule.id, active: false },
    ]);
  });

  it.each([
    ['operator', { open: [], closed: [] }],
    ['reviewer', { open: ['in_progress', 'resolved'], closed: [] }],
    ['admin', { open: ['in_progress', 'resolved'], closed: ['open'] }],
  ])('returns the status transitions of the %s', async (role, expectedTransitions) => {
    const fixture = await createCompanyFixture();

    const response = await fixture[role].client.get('/bootstrap');

    expect(response.body.statusTransitions).toMatchObject(expectedTransitions);
  });
});
