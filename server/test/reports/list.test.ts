import { describe, expect, it } from 'vitest';
import { createTestField, createTestModule, createTestSite } from '../support/factories.js';
import {
  createModuleFixture,
  createReportFixture,
  createTestReport,
  listReportIds,
  postStatus,
  sendConcurrently,
} from '../support/reportFactories.js';

function createReportOnDay(fixture, day) {
  return createTestReport(fixture.operator, fixture, { createdAt: `${day}T00:00:00Z` });
}

describe('GET /reports', () => {
  it('sorts by the time of capture, newest first', async () => {
    const fixture = await createModuleFixture();
    const newer = await createReportOnDay(fixture, '2024-03-02');
    const older = await createReportOnDay(fixture, '2024-03-01');

    expect(await listReportIds(fixture.reviewer)).toEqual([newer.id, older.id]);
  });

  it('names the module, site and author of each report', async () => {
    const { reviewer } = await createReportFixture();

    const response = await reviewer.client.get('/reports');

    expect(response.body.items).toMatchObject([
      { moduleName: 'Damaged pallet', siteName: 'North DC', authorName: 'Sam Okoro' },
    ]);
  });

  it('shows the first filled choice in field order', async () => {
    const { company, operator, site } = await createModuleFixture();
    const fields = [1, 2, 3].map(() => createTestField({ kind: 'choice', options: ['A', 'B'] }));
    const module = await createTestModule(company, { name: 'Audit', fields });
    const values = { [fields[2].id]: 'A', [fields[1].id]: 'B' };
    await createTestReport(operator, { module, site }, { values });

    const response = await operator.client.get('/reports');

    expect(response.body.items).toMatchObject([{ firstChoice: 'B' }]);
  });

  it('filters by site', async () => {
    const { company, admin, module } = await createReportFixture();
    const site = await createTestSite(company);
    const report = await createTestReport(admin, { module, site });

    expect(await listReportIds(admin, { site: site.id })).toEqual([report.id]);
  });

  it('filters by module', async () => {
    const { company, admin, site } = await createReportFixture();
    const module = await createTestModule(company, { name: 'Near miss' });
    const report = await createTestReport(admin, { module, site });

    expect(await listReportIds(admin, { module: module.id })).toEqual([report.id]);
  });

  it('filters by status', async () => {
    const { reviewer, module, site, report } = await createReportFixture();
    await createTestReport(reviewer, { module, site });
    await postStatus(reviewer, report, { to: 'resolved' });

    expect(await listReportIds(reviewer, { status: 'resolved' })).toEqual([report.id]);
  });

  it('includes from and excludes to', async () => {
    const fixture = await createModuleFixture();
    await createReportOnDay(fixture, '2024-03-01');
    const report = await createReportOnDay(fixture, '2024-03-02');
    await createReportOnDay(fixture, '2024-03-03');
    const period = { from: '2024-03-02T01:00:00+01:00', to: '2024-03-03T00:00:00Z' };

    expect(await listReportIds(fixture.reviewer, period)).toEqual([report.id]);
  });

  it.each([
    ['site', 'site=north'],
    ['module', 'module=1'],
    ['status', 'status=done'],
    ['status', 'status=open&status=closed'],
    ['from', 'from=2024-03-01'],
    ['to', 'to=tomorrow'],
    ['to', 'from=2024-03-02T00:00:00Z&to=2024-03-01T00:00:00Z'],
    ['ref', `ref=${'7'.repeat(501)}`],
    ['cursor', 'cursor=page-2'],
  ])('returns 400 that names %s (case %#)', async (expectedPath, queryString) => {
    const { reviewer } = await createModuleFixture();

    const response = await reviewer.client.get(`/reports?${queryString}`);

    expect(response.status).toBe(400);
    expect(response.body.details).toMatchObject([{ path: expectedPath }]);
  });
});

describe('pagination', () => {
  async function createSimultaneousReports(count) {
    const fixture = await createModuleFixture();
    const reports = await sendConcurrently(count, () => createReportOnDay(fixture, '2024-03-01'));
    const { body: firstPage } = await fixture.reviewer.client.get('/reports');
    return {
      ...fixture,
      firstPage,
      sortedIds: reports
        .map(({ id }) => id)
        .sort()
        .reverse(),
    };
  }

  it('has no next page at exactly 50 reports', async () => {
    const { firstPage } = await createSimultaneousReports(50);

    expect(firstPage.items).toHaveLength(50);
    expect(firstPage.nextCursor).toBeNull();
  });

  it('neither repeats nor skips a report while others arrive', async () => {
    const { reviewer, module, site, firstPage, sortedIds } = await createSimultaneousReports(53);
    await createTestReport(reviewer, { module, site });

    const secondPageIds = await listReportIds(reviewer, { cursor: firstPage.nextCursor });

    expect([...firstPage.items.map(({ id }) => id), ...secondPageIds]).toEqual(sortedIds);
  });

  it('continues after the last report of the page was deleted', async () => {
    const { operator, reviewer, firstPage, sortedIds } = await createSimultaneousReports(51);
    await operator.client.delete(`/reports/${sortedIds[49]}`).expect(204);

    const secondPageIds = await listReportIds(reviewer, { cursor: firstPage.nextCursor });

    expect(secondPageIds).toEqual([sortedIds[50]]);
  });
});
