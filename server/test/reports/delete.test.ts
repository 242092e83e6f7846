import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestUser } from '../support/factories.js';
import {
  createModuleFixture,
  createReportFixture,
  createTestJpeg,
  listReportIds,
  patchReport,
  postComment,
  postStatus,
  putPhoto,
  putReport,
  updateTestReport,
} from '../support/reportFactories.js';
import { interleaveRequests } from './interleaveRequests.js';

const jpeg = await createTestJpeg();

function deleteReport(user, { id }) {
  return user.client.delete(`/reports/${id}`);
}

async function createDeletedFixture() {
  const fixture = await createReportFixture();
  await deleteReport(fixture.operator, fixture.report).expect(204);
  return fixture;
}

describe('DELETE /reports/{id}', () => {
  it('removes the report from the list', async () => {
    const { admin } = await createDeletedFixture();

    expect(await listReportIds(admin)).toEqual([]);
  });

  it('returns 204 when repeated', async () => {
    const { operator, report } = await createDeletedFixture();

    const response = await deleteReport(operator, report);

    expect(response.status).toBe(204);
  });

  it.each(['in_progress', 'resolved', 'closed'])(
    'returns 409 report_locked when the status is %s',
    async (status) => {
      const { operator, report } = await createReportFixture();
      await updateTestReport(report, { status });

      const response = await deleteReport(operator, report);

      expect(response.status).toBe(409);
      expect(response.body.code).toBe('report_locked');
    },
  );

  it('returns 404 to another user and keeps the report', async () => {
    const { admin, report } = await createReportFixture();

    const response = await deleteReport(admin, report);

    expect(response.status).toBe(404);
    expect(await listReportIds(admin)).toEqual([report.id]);
  });

  it('prevents a create that arrives later', async () => {
    const fixture = await createModuleFixture();
    const id = randomUUID();
    await deleteReport(fixture.operator, { id }).expect(204);

    const response = await putReport(fixture.operator, fixture, { id });

    expect(response.status).toBe(410);
    expect(await listReportIds(fixture.admin)).toEqual([]);
  });

  it('removes a report whose create has started but not committed', async () => {
    const { operator, admin, module, site, report: earlierReport } = await createReportFixture();
    const id = randomUUID();

    await interleaveRequests('reportCounters', [
      putReport(operator, { module, site }, { id }),
      deleteReport(operator, { id }).expect(204),
    ]);

    expect(await listReportIds(admin)).toEqual([earlierReport.id]);
  });

  it('prevents a create that starts before the delete commits', async () => {
    const fixture = await createModuleFixture();
    const id = randomUUID();

    // The tombstone references its author, so the delete blocks just before its commit.
    const responses = await interleaveRequests('users', [
      deleteReport(fixture.operator, { id }),
      putReport(fixture.operator, fixture, { id }),
    ]);

    expect(responses.map((response) => response.status)).toEqual([204, 410]);
  });

  it("does not prevent another user's create", async () => {
    const fixture = await createModuleFixture();
    const id = randomUUID();
    await deleteReport(fixture.admin, { id }).expect(204);

    const response = await putReport(fixture.operator, fixture, { id });

    expect(response.status).toBe(201);
  });
});

describe.each([
  ['create', 'operator', (user, fixture) => putReport(user, fixture, { id: fixture.report.id })],
  ['edit', 'operator', (user, { report }) => patchReport(user, report)],
  ['photo', 'operator', (user, { report, photoId }) => putPhoto(user, report, photoId, jpeg)],
  ['comment', 'reviewer', (user, { report }) => postComment(user, report)],
  ['status change', 'reviewer', (user, { report }) => postStatus(user, report)],
])('a queued %s of a deleted report', (_name, role, sendRequest) => {
  it(`returns 410 to its ${role}`, async () => {
    const fixture = await createDeletedFixture();

    const response = await sendRequest(fixture[role], fixture);

    expect(response.status).toBe(410);
    expect(response.body.code).toBe('gone');
  });

  it(`returns 404 to another ${role}, who could not read it`, async () => {
    const fixture = await createDeletedFixture();
    const sites = role === 'operator' ? [fixture.site] : [];
    const otherUser = await createTestUser(fixture.company, { role, sites });

    const response = await sendRequest(otherUser, fixture);

    expect(response.status).toBe(404);
  });
});
