import { describe, expect, it } from 'vitest';
import { createCompanyFixture, createTestSite, createTestUser } from '../support/factories.js';
import {
  createPhotoFixture,
  createReportFixture,
  createTestReport,
  listReportIds,
} from '../support/reportFactories.js';
import { unassignSites } from './adminChanges.js';

const { company, site, operator, reviewer, admin, report, photo } = await createPhotoFixture();
const otherSite = await createTestSite(company);
const formerReviewer = await createTestUser(company, { role: 'reviewer', sites: [site] });
await unassignSites(formerReviewer);

describe.each([
  ['the author', operator, true],
  ['a reviewer of the site', reviewer, true],
  ['an admin without sites', admin, true],
  ['another operator of the site', await createTestUser(company, { sites: [site] }), false],
  [
    'a reviewer of another site',
    await createTestUser(company, { role: 'reviewer', sites: [otherSite] }),
    false,
  ],
  ['a former reviewer of the site', formerReviewer, false],
  ['an admin of another company', (await createCompanyFixture()).admin, false],
])('%s', (_description, user, isInScope) => {
  const expectedStatus = isInScope ? 200 : 404;
  const expectedIds = isInScope ? [report.id] : [];

  it.each([
    ['detail', `/reports/${report.id}`],
    ['photo', photo.remoteUrl],
    ['thumbnail', `${photo.remoteUrl}?size=thumbnail`],
  ])(`gets ${expectedStatus} for the %s`, async (_name, path) => {
    const response = await user.client.get(path);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['no filter', {}],
    ['its site', { site: site.id }],
    ['its module', { module: report.moduleId }],
    ['its reference', { ref: report.reference }],
    ['its number', { ref: `#${report.reportNumber}` }],
  ])(`${isInScope ? 'finds' : 'does not find'} the report with %s`, async (_name, query) => {
    expect(await listReportIds(user, query)).toEqual(expectedIds);
  });
});

describe('the read scope', () => {
  it("merges the reports of a reviewer's sites, newest first", async () => {
    const fixture = await createReportFixture();
    const sites = [fixture.site, await createTestSite(fixture.company)];
    const user = await createTestUser(fixture.company, { role: 'reviewer', sites });
    const oldest = await createTestReport(user, fixture, { createdAt: '2024-03-01T00:00:00Z' });
    const middle = await createTestReport(user, fixture, {
      siteId: sites[1].id,
      createdAt: '2024-03-02T00:00:00Z',
    });

    expect(await listReportIds(user)).toEqual([fixture.report.id, middle.id, oldest.id]);
  });

  it('keeps the reports of a deleted site for admins but not for reviewers', async () => {
    const fixture = await createReportFixture();

    await fixture.admin.client.delete(`/admin/sites/${fixture.site.id}`);

    expect(await listReportIds(fixture.admin)).toEqual([fixture.report.id]);
    expect(await listReportIds(fixture.reviewer)).toEqual([]);
  });

  it("keeps an operator's own reports after the site is unassigned", async () => {
    const fixture = await createReportFixture();

    await unassignSites(fixture.operator);

    expect(await listReportIds(fixture.operator)).toEqual([fixture.report.id]);
  });
});
