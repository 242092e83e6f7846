import { describe, expect, it } from 'vitest';
import { timeZoneSchema } from '../src/http/schemas.js';
import { createCompanyFixture, TEST_PASSWORD } from './support/factories.js';
import { createClient } from './support/testServer.js';

describe('POST /admin/sites', () => {
  it('creates a site with a trimmed name', async () => {
    const { admin } = await createCompanyFixture();

    const response = await admin.client
      .post('/admin/sites')
      .send({ name: '  South plant ', timeZone: 'Europe/Lisbon' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ name: 'South plant', timeZone: 'Europe/Lisbon' });
  });

  it.each([
    ['name', { name: ' ', timeZone: 'UTC' }],
    ['name', { name: 'x'.repeat(61), timeZone: 'UTC' }],
    ['name', { name: 'north dc', timeZone: 'UTC' }],
    ['timeZone', { name: 'South plant', timeZone: 'Mars/Olympus' }],
  ])('returns 400 that names %s for %j', async (expectedPath, body) => {
    const { admin } = await createCompanyFixture();

    const response = await admin.client.post('/admin/sites').send(body);

    expect(response.status).toBe(400);
    expect(response.body.details).toMatchObject([{ path: expectedPath }]);
  });
});

describe('PATCH /admin/sites/{id}', () => {
  it('keeps the time zone when only the name changes', async () => {
    const { admin, site } = await createCompanyFixture();

    await admin.client.patch(`/admin/sites/${site.id}`).send({ name: 'North hub' });

    const response = await admin.client.get('/admin/sites');
    expect(response.body).toMatchObject([{ name: 'North hub', timeZone: site.timeZone }]);
  });
});

describe('DELETE /admin/sites/{id}', () => {
  it('removes the site from the list', async () => {
    const { admin, site } = await createCompanyFixture();

    await admin.client.delete(`/admin/sites/${site.id}`);

    const response = await admin.client.get('/admin/sites');
    expect(response.body).toEqual([]);
  });

  it('unassigns the users of the site', async () => {
    const { admin, operator, site } = await createCompanyFixture();

    await admin.client.delete(`/admin/sites/${site.id}`);

    const response = await createClient()
      .post('/auth/login')
      .send({ email: operator.email, password: TEST_PASSWORD });
    expect(response.body.user.siteIds).toEqual([]);
  });
});

describe('GET /admin/time-zones', () => {
  it('lists UTC and the regional time zones by their current names', async () => {
    const { admin } = await createCompanyFixture();

    const response = await admin.client.get('/admin/time-zones');

    expect(response.body).toEqual(
      expect.arrayContaining(['America/New_York', 'Asia/Kolkata', 'Europe/Kyiv', 'UTC']),
    );
  });

  it('lists only names that a site accepts', async () => {
    const { admin } = await createCompanyFixture();

    const response = await admin.client.get('/admin/time-zones');

    expect(response.body.filter((name) => !timeZoneSchema.safeParse(name).success)).toEqual([]);
  });
});
