import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/time.js';
import { createTestModule, createTestSite } from '../support/factories.js';
import {
  createModuleFixture,
  createTestReport,
  updateTestReport,
} from '../support/reportFactories.js';

const PERIOD = { from: '2026-06-01T00:00:00Z', to: '2026-06-04T00:00:00Z' };
const BEFORE_PERIOD = '2026-05-20T08:00:00.000Z';
const IN_PERIOD = '2026-06-02T08:00:00.000Z';

async function createReportAt(fixture, reportedAt, columns = {}) {
  const report = await createTestReport(fixture.operator, fixture);
  await updateTestReport(report, { reportedAt, ...columns });
  return report;
}

function createResolvedReport(fixture, reportedAt, resolutionHours) {
  const resolvedAt = new Date(Date.parse(reportedAt) + resolutionHours * HOUR_MS);
  return createReportAt(fixture, reportedAt, { status: 'resolved', resolvedAt });
}

async function getOverview(user, query = {}) {
  const response = await user.client
    .get('/overview')
    .query({ ...PERIOD, ...query })
    .expect(200);
  return response.body;
}

describe('GET /overview', () => {
  it('returns zeros for a company without reports', async () => {
    const { reviewer } = await createModuleFixture();

    expect(await getOverview(reviewer)).toEqual({
      openCount: 0,
      inProgressCount: 0,
      medianResolutionMs: null,
      oldestOpenReport: null,
      totalCount: 0,
      days: ['2026-06-01', '2026-06-02', '2026-06-03'].map((date) => ({ date, count: 0 })),
      modules: [],
    });
  });

  it('includes from and excludes to', async () => {
    const fixture = await createModuleFixture();
    await createReportAt(fixture, PERIOD.from);
    await createReportAt(fixture, PERIOD.to);

    const overview = await getOverview(fixture.reviewer);

    expect(overview.totalCount).toBe(1);
    expect(overview.days.map((day) => day.count)).toEqual([1, 0, 0]);
  });

  it('counts unresolved reports regardless of the period', async () => {
    const fixture = await createModuleFixture();
    for (const status of ['open', 'open', 'in_progress', 'resolved', 'closed']) {
      await createReportAt(fixture, BEFORE_PERIOD, { status });
    }

    expect(await getOverview(fixture.reviewer)).toMatchObject({ openCount: 2, inProgressCount: 1 });
  });

  it('returns the oldest report that is still open', async () => {
    const fixture = await createModuleFixture();
    await createReportAt(fixture, '2026-01-01T00:00:00Z', { status: 'in_progress' });
    await createReportAt(fixture, IN_PERIOD);
    const { id } = await createReportAt(fixture, BEFORE_PERIOD);

    const overview = await getOverview(fixture.reviewer);

    expect(overview.oldestOpenReport).toEqual({ id, reportedAt: BEFORE_PERIOD });
  });

  it('computes the median over the resolved reports of the period', async () => {
    const fixture = await createModuleFixture();
    for (const resolutionHours of [1, 4, 8, 100]) {
      await createResolvedReport(fixture, IN_PERIOD, resolutionHours);
    }
    await createResolvedReport(fixture, BEFORE_PERIOD, 500);
    await createReportAt(fixture, IN_PERIOD);

    const overview = await getOverview(fixture.reviewer);

    expect(overview.medianResolutionMs).toBe(6 * HOUR_MS);
  });

  it('sorts modules by their report count', async () => {
    const fixture = await createModuleFixture();
    const module = await createTestModule(fixture.company, { name: 'Near miss', icon: 'warning' });
    await createReportAt(fixture, IN_PERIOD);
    await createReportAt({ ...fixture, module }, IN_PERIOD);
    await createReportAt({ ...fixture, module }, IN_PERIOD);

    const overview = await getOverview(fixture.reviewer);

    expect(overview.modules).toEqual([
      { moduleId: module.id, name: 'Near miss', icon: 'warning', count: 2 },
      { moduleId: fixture.module.id, name: 'Damaged pallet', icon: 'damaged-box', count: 1 },
    ]);
  });

  it('limits every figure to the requested site', async () => {
    const fixture = await createModuleFixture();
    const site = await createTestSite(fixture.company);
    const emptyOverview = await getOverview(fixture.admin);
    await createReportAt(fixture, IN_PERIOD);
    await createResolvedReport(fixture, IN_PERIOD, 1);

    expect(await getOverview(fixture.admin, { site: site.id })).toEqual(emptyOverview);
  });

  it.each([
    ['of 23 hours', 'Europe/Paris', '2026-03-29', '2026-03-28T23:00Z', '2026-03-29T22:00Z'],
    ['of 25 hours', 'Europe/Paris', '2026-10-25', '2026-10-24T22:00Z', '2026-10-25T23:00Z'],
    ['without 00:00', 'America/Santiago', '2025-09-07', '2025-09-07T04:00Z', '2025-09-08T03:00Z'],
    ['at UTC+05:45', 'Asia/Kathmandu', '2026-06-02', '2026-06-01T18:15Z', '2026-06-02T18:15Z'],
    ['in summer', 'CET', '2026-06-02', '2026-06-01T22:00Z', '2026-06-02T22:00Z'],
  ])('finds both ends of a day %s in %s', async (_description, timeZone, date, start, end) => {
    const fixture = await createModuleFixture();
    const [startMs, endMs] = [Date.parse(start), Date.parse(end)];
    for (const timeMs of [startMs - 1, startMs, endMs - 1, endMs]) {
      await createReportAt(fixture, new Date(timeMs));
    }
    const period = { from: new Date(startMs - HOUR_MS), to: new Date(endMs + HOUR_MS) };

    const overview = await getOverview(fixture.reviewer, { ...period, timeZone });

    expect(overview.days).toMatchObject([{ count: 1 }, { date, count: 2 }, { count: 1 }]);
  });

  it.each([
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['from', { from: 'yesterday' }],
    ['from', { from: undefined }],
    ['from', { from: '0001-01-01T00:00:00Z', to: '0001-01-02T00:00:00Z' }],
    ['to', { to: PERIOD.from }],
    ['to', { to: '2027-07-01T00:00:00Z' }],
  ])('returns 400 that names %s for %j', async (expectedPath, query) => {
    const { reviewer } = await createModuleFixture();

    const response = await reviewer.client.get('/overview').query({ ...PERIOD, ...query });

    expect(response.status).toBe(400);
    expect(response.body.details).toMatchObject([{ path: expectedPath }]);
  });
});

describe('GET /overview/counts', () => {
  it('counts the unresolved reports of the requested site', async () => {
    const fixture = await createModuleFixture();
    const otherSite = await createTestSite(fixture.company);
    await createReportAt(fixture, IN_PERIOD, { status: 'in_progress' });
    await createReportAt(fixture, IN_PERIOD, { siteId: otherSite.id });

    const response = await fixture.admin.client.get(`/overview/counts?site=${fixture.site.id}`);

    expect(response.body).toEqual({ openCount: 0, inProgressCount: 1 });
  });
});
