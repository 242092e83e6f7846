import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createTestModule, createTestSite } from '../support/factories.js';
import {
  createModuleFixture,
  createReportFixture,
  createTestReport,
  postComment,
  postStatus,
  putReport,
  sendConcurrently,
} from '../support/reportFactories.js';
import { database } from '../support/testServer.js';
import { updateRow } from './adminChanges.js';

// graphile-worker's public `jobs` view omits the payload.
async function listJobs(reportId) {
  const { rows } = await sql`
    select task_identifier as task, payload
    from graphile_worker.jobs join graphile_worker._private_jobs using (id)
    where payload ->> 'reportId' = ${reportId}
  `.execute(database);
  return rows;
}

describe('a new report', () => {
  async function createSubscriptionFixture(roles = ['reviewer']) {
    const fixture = await createModuleFixture();
    const subscriptions = roles.map((role) => ({
      siteId: fixture.site.id,
      moduleId: fixture.module.id,
      userId: fixture[role].id,
    }));
    await database.insertInto('subscriptions').values(subscriptions).execute();
    return fixture;
  }

  it('enqueues one job per subscriber', async () => {
    const fixture = await createSubscriptionFixture(['reviewer', 'admin']);

    const { id: reportId } = await createTestReport(fixture.operator, fixture);

    expect(new Set(await listJobs(reportId))).toEqual(
      new Set([
        { task: 'send_new_report_email', payload: { reportId, userId: fixture.reviewer.id } },
        { task: 'send_new_report_email', payload: { reportId, userId: fixture.admin.id } },
      ]),
    );
  });

  it('enqueues no job on a replay', async () => {
    const fixture = await createSubscriptionFixture();
    const id = randomUUID();

    await sendConcurrently(5, () => putReport(fixture.operator, fixture, { id }));

    expect(await listJobs(id)).toHaveLength(1);
  });

  it('enqueues no job for its author', async () => {
    const fixture = await createSubscriptionFixture();

    const report = await createTestReport(fixture.reviewer, fixture);

    expect(await listJobs(report.id)).toEqual([]);
  });

  it.each([{ active: false }, { role: 'operator' }])(
    'enqueues no job for a subscriber with %j',
    async (columns) => {
      const fixture = await createSubscriptionFixture();
      await updateRow('users', fixture.reviewer, columns);

      const report = await createTestReport(fixture.operator, fixture);

      expect(await listJobs(report.id)).toEqual([]);
    },
  );

  it.each([
    ['site', createTestSite],
    ['module', createTestModule],
  ])('enqueues no job for a subscriber of another %s', async (resource, createResource) => {
    const fixture = await createSubscriptionFixture();
    const otherResource = await createResource(fixture.company, { name: 'Other' });

    const report = await createTestReport(fixture.admin, { ...fixture, [resource]: otherResource });

    expect(await listJobs(report.id)).toEqual([]);
  });
});

describe('a status change', () => {
  const statusChangeId = randomUUID();

  async function createCommentFixture() {
    const fixture = await createReportFixture();
    await postComment(fixture.reviewer, fixture.report).expect(201);
    return fixture;
  }

  it('enqueues one job for a reviewer who commented twice', async () => {
    const { reviewer, admin, report } = await createCommentFixture();
    await postComment(reviewer, report);

    await postStatus(admin, report, { statusChangeId });

    expect(await listJobs(report.id)).toEqual([
      {
        task: 'send_status_change_email',
        payload: { reportId: report.id, statusChangeId, userId: reviewer.id },
      },
    ]);
  });

  it('enqueues no job on a replay', async () => {
    const { admin, report } = await createCommentFixture();

    await sendConcurrently(3, () => postStatus(admin, report, { statusChangeId }));

    expect(await listJobs(report.id)).toHaveLength(1);
  });

  it('enqueues no job for the reviewer who made it', async () => {
    const { reviewer, report } = await createCommentFixture();

    await postStatus(reviewer, report).expect(200);

    expect(await listJobs(report.id)).toEqual([]);
  });

  it.each([{ onStatus: false }, { active: false }, { role: 'operator' }])(
    'enqueues no job for a commenter with %j',
    async (columns) => {
      const { reviewer, admin, report } = await createCommentFixture();
      await updateRow('users', reviewer, columns);

      await postStatus(admin, report).expect(200);

      expect(await listJobs(report.id)).toEqual([]);
    },
  );
});
