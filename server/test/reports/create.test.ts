import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestSite, createTestUser } from '../support/factories.js';
import {
  createModuleFixture,
  createReportFixture,
  createTestReport,
  fetchReport,
  listReportIds,
  listSortedStatuses,
  putReport,
  sendConcurrently,
} from '../support/reportFactories.js';

function buildLabelValues(count, value) {
  return Object.fromEntries(Array.from({ length: count }, (_, index) => [7000 + index, value]));
}

describe('PUT /reports/{id}', () => {
  it('stores an open report at revision 1', async () => {
    const { operator, module, site, choiceField } = await createModuleFixture();
    const content = { id: randomUUID(), reference: 'PO-4471', values: { [choiceField.id]: 'Wet' } };

    const response = await putReport(operator, { module, site }, content);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      ...content,
      authorId: operator.id,
      status: 'open',
      revision: 1,
    });
  });

  it('numbers concurrent reports consecutively', async () => {
    const fixture = await createModuleFixture();

    const reports = await sendConcurrently(5, () => createTestReport(fixture.operator, fixture));

    expect(reports.map((report) => report.reportNumber).sort()).toEqual([1, 2, 3, 4, 5]);
  });

  it('numbers the reports of each company from 1', async () => {
    await createReportFixture();

    const { report } = await createReportFixture();

    expect(report.reportNumber).toBe(1);
  });

  it.each([
    ['  PO-4471\r\n', 'PO-4471'],
    ['00\u000012', '0012'],
    ['   ', null],
    ['📦'.repeat(40), '📦'.repeat(40)],
  ])('stores the reference %j as %j', async (reference, expectedReference) => {
    const fixture = await createModuleFixture();

    const report = await createTestReport(fixture.operator, fixture, { reference });

    expect(report.reference).toBe(expectedReference);
  });

  it('accepts 50 label values of 90 characters', async () => {
    const fixture = await createModuleFixture();
    const labelValues = buildLabelValues(50, 'x'.repeat(90));

    const report = await createTestReport(fixture.operator, fixture, { labelValues });

    expect(report.labelValues).toEqual(labelValues);
  });

  it.each([
    ['id', { id: 'report-1' }],
    ['moduleId', { moduleId: undefined }],
    ['moduleVersion', { moduleVersion: 2 ** 31 }],
    ['reference', { reference: 'x'.repeat(41) }],
    ['labelValues', { labelValues: buildLabelValues(51, 'x') }],
    ['labelValues.lot', { labelValues: { lot: 'L1' } }],
    ['labelValues.10', { labelValues: { 10: 'x'.repeat(91) } }],
    ['createdAt', { createdAt: '2027-02-30T00:00:00Z' }],
    ['sentAt', { sentAt: 'yesterday' }],
  ])('returns 400 that names %s', async (expectedPath, overrides) => {
    const fixture = await createModuleFixture();

    const response = await putReport(fixture.operator, fixture, overrides);

    expect(response.status).toBe(400);
    expect(response.body.details).toMatchObject([{ path: expectedPath }]);
  });

  it('returns 404 for a site that the author never had', async () => {
    const { company, operator, module } = await createModuleFixture();

    const response = await putReport(operator, { module, site: await createTestSite(company) });

    expect(response.status).toBe(404);
  });

  it('accepts any site of the company from an admin', async () => {
    const { company, admin, module } = await createModuleFixture();

    const response = await putReport(admin, { module, site: await createTestSite(company) });

    expect(response.status).toBe(201);
  });

  it.each(['site', 'module'])('returns 404 for the %s of another company', async (resource) => {
    const fixture = await createModuleFixture();
    const otherFixture = await createModuleFixture();

    const response = await putReport(fixture.admin, {
      ...fixture,
      [resource]: otherFixture[resource],
    });

    expect(response.status).toBe(404);
  });

  it('returns 404 for a moduleVersion that does not exist', async () => {
    const fixture = await createModuleFixture();

    const response = await putReport(fixture.operator, fixture, { moduleVersion: 2 });

    expect(response.status).toBe(404);
  });
});

describe('a duplicate PUT /reports/{id}', () => {
  it('returns 200 with the unchanged report', async () => {
    const { operator, module, site, report } = await createReportFixture();

    const response = await putReport(operator, { module, site }, { id: report.id, reference: 'B' });

    expect(response.status).toBe(200);
    expect(response.body).toEqual(report);
  });

  it('is recognized when the id is in upper case', async () => {
    const { operator, module, site, report } = await createReportFixture();

    const response = await putReport(operator, { module, site }, { id: report.id.toUpperCase() });

    expect(response.status).toBe(200);
  });

  it('stores one report when the requests are concurrent', async () => {
    const fixture = await createModuleFixture();
    const id = randomUUID();

    const responses = await sendConcurrently(5, () => putReport(fixture.operator, fixture, { id }));

    expect(listSortedStatuses(responses)).toEqual([200, 200, 200, 200, 201]);
    expect(await listReportIds(fixture.admin)).toEqual([id]);
  });

  it('consumes no report number', async () => {
    const fixture = await createModuleFixture();
    const id = randomUUID();
    await sendConcurrently(5, () => putReport(fixture.operator, fixture, { id }));

    const nextReport = await createTestReport(fixture.operator, fixture);

    expect(nextReport.reportNumber).toBe(2);
  });

  it('returns 404 to another user and changes nothing', async () => {
    const { company, operator, module, site, report } = await createReportFixture();
    const otherOperator = await createTestUser(company, { sites: [site] });

    const response = await putReport(otherOperator, { module, site }, { id: report.id });

    expect(response.status).toBe(404);
    expect(await fetchReport(operator, report)).toEqual(report);
  });
});
