import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/time.js';
import { patchUser } from '../support/accountRequests.js';
import { createTestField, createTestSite, createTestUser } from '../support/factories.js';
import {
  createModuleFixture,
  createReportFixture,
  createTestJpeg,
  createTestReport,
  fetchReport,
  listReportIds,
  patchReport,
  postComment,
  postStatus,
  putPhoto,
  putReport,
} from '../support/reportFactories.js';
import { database } from '../support/testServer.js';
import { addModuleVersion, unassignSites, updateRow } from './adminChanges.js';

const jpeg = await createTestJpeg();

const AUTHOR_REQUESTS = [
  ['create', 201, ({ operator, module, site }) => putReport(operator, { module, site })],
  ['edit', 200, ({ operator, report }) => patchReport(operator, report)],
  ['delete', 204, ({ operator, report }) => operator.client.delete(`/reports/${report.id}`)],
  ['photo', 201, ({ operator, report, photoId }) => putPhoto(operator, report, photoId, jpeg)],
];
const OUTBOX_REQUESTS = [
  ...AUTHOR_REQUESTS,
  ['comment', 201, ({ reviewer, report }) => postComment(reviewer, report)],
  ['status change', 200, ({ reviewer, report }) => postStatus(reviewer, report)],
];

describe.each([
  ['module was deactivated', ({ module }) => updateRow('modules', module, { active: false })],
  ['module was deleted', ({ module }) => updateRow('modules', module, { deletedAt: new Date() })],
  [
    'site was deleted',
    ({ admin, site }) => admin.client.delete(`/admin/sites/${site.id}`).expect(204),
  ],
  ['site was unassigned', ({ operator }) => unassignSites(operator)],
  [
    'author became a reviewer without sites',
    async ({ operator }) => {
      await updateRow('users', operator, { role: 'reviewer' });
      await unassignSites(operator);
    },
  ],
])('after the %s', (_description, applyChange) => {
  it.each(AUTHOR_REQUESTS)('a queued %s returns %i', async (_name, expectedStatus, sendRequest) => {
    const fixture = await createReportFixture();
    await applyChange(fixture);

    const response = await sendRequest(fixture);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('after an admin was demoted', () => {
  async function demoteAdmin({ company, admin }) {
    const otherAdmin = await createTestUser(company, { role: 'admin' });
    await patchUser(otherAdmin, admin, { role: 'reviewer' }).expect(200);
  }

  it('accepts a queued report for a site that the admin had through that role', async () => {
    const fixture = await createModuleFixture();
    await demoteAdmin(fixture);

    const response = await putReport(fixture.admin, fixture);

    expect(response.status).toBe(201);
  });

  it('returns 404 for a site that was created later', async () => {
    const { company, admin, module } = await createModuleFixture();
    await demoteAdmin({ company, admin });

    const response = await putReport(admin, { module, site: await createTestSite(company) });

    expect(response.status).toBe(404);
  });

  it('lists no reports of the former sites', async () => {
    const fixture = await createReportFixture();

    await demoteAdmin(fixture);

    expect(await listReportIds(fixture.admin)).toEqual([]);
  });
});

describe('after an option was removed and a required field was added', () => {
  function changeFields({ module, choiceField }) {
    return addModuleVersion(module, [
      { ...choiceField, options: ['Crushed', 'Wet'] },
      createTestField({ required: true }),
    ]);
  }

  it('validates a queued create against its own version', async () => {
    const fixture = await createModuleFixture();
    await changeFields(fixture);
    const values = { [fixture.choiceField.id]: 'Torn' };

    const report = await createTestReport(fixture.operator, fixture, { values });

    expect(report).toMatchObject({ moduleVersion: 1, values });
  });

  it('responds to a queued create with the same report as a later read', async () => {
    const fixture = await createModuleFixture();
    await changeFields(fixture);

    const report = await createTestReport(fixture.operator, fixture);

    expect(await fetchReport(fixture.reviewer, report)).toEqual(report);
  });

  it("validates an edit against the report's version", async () => {
    const fixture = await createReportFixture();
    await changeFields(fixture);

    const response = await patchReport(fixture.operator, fixture.report);

    expect(response.status).toBe(200);
  });
});

describe('after deactivation', () => {
  async function createDeactivatedFixture(graceElapsedHours) {
    const fixture = await createReportFixture();
    const graceStartedAt = new Date(Date.now() - graceElapsedHours * HOUR_MS);
    for (const user of [fixture.operator, fixture.reviewer]) {
      await updateRow('users', user, { active: false });
      await database
        .updateTable('sessions')
        .set({ graceStartedAt })
        .where('userId', '=', user.id)
        .execute();
    }
    return fixture;
  }

  it.each(OUTBOX_REQUESTS)(
    'a queued %s returns %i within 24 hours',
    async (_name, expectedStatus, sendRequest) => {
      const response = await sendRequest(await createDeactivatedFixture(23));

      expect(response.status).toBe(expectedStatus);
    },
  );

  it.each(OUTBOX_REQUESTS)(
    'a queued %s is rejected after 24 hours',
    async (_name, _status, sendRequest) => {
      const response = await sendRequest(await createDeactivatedFixture(25));

      expect(response.body.code).toBe('user_deactivated');
    },
  );

  it('the list is rejected at once', async () => {
    const { reviewer } = await createDeactivatedFixture(0);

    const response = await reviewer.client.get('/reports');

    expect(response.body.code).toBe('user_deactivated');
  });
});
