import { describe, expect, it } from 'vitest';
import { patchUser } from '../support/accountRequests.js';
import { listJobs, receiveEmails } from '../support/jobs.js';
import { putStatusEmails, putSubscription } from '../support/preferenceRequests.js';
import {
  createModuleFixture,
  createReportFixture,
  createTestReport,
  postComment,
  postStatus,
  updateTestReport,
} from '../support/reportFactories.js';

async function createNewReportFixture({ reference = 'PO-4471', note = 'Dock 4' } = {}) {
  const fixture = await createModuleFixture();
  await putSubscription(fixture.reviewer, fixture).expect(200);
  const report = await createTestReport(fixture.operator, fixture, {
    reference,
    labelValues: { 10: 'L2611A' },
    values: { [fixture.choiceField.id]: 'Torn', [fixture.textField.id]: note },
  });
  return { ...fixture, report };
}

async function createStatusChangeFixture() {
  const fixture = await createReportFixture();
  await postComment(fixture.reviewer, fixture.report, { text: 'Claim sent' }).expect(201);
  await postStatus(fixture.admin, fixture.report, { to: 'in_progress' }).expect(200);
  return fixture;
}

describe('new report email', () => {
  it('is sent once, with the module, site and reference in its subject', async () => {
    const { reviewer } = await createNewReportFixture();

    const messages = await receiveEmails(reviewer);

    expect(messages).toMatchObject([
      { subject: 'New report: Damaged pallet #1 at North DC (PO-4471)' },
    ]);
  });

  it.each(['text', 'html'])('has the author, values and link in its %s part', async (part) => {
    const { reviewer, report } = await createNewReportFixture();

    const [message] = await receiveEmails(reviewer);

    const url = `https://floortag.example.com/open/reports/${report.id}`;
    for (const expectedText of ['North DC', 'Sam Okoro', 'PO-4471', 'Torn', 'L2611A', url]) {
      expect(message[part]).toContain(expectedText);
    }
  });

  it("shows the time in the site's time zone", async () => {
    const { reviewer, report } = await createNewReportFixture();
    await updateTestReport(report, { reportedAt: new Date('2026-07-01T22:30:00Z') });

    const [message] = await receiveEmails(reviewer);

    expect(message.text).toContain('2 Jul 2026, 00:30 CEST');
  });

  it('omits a missing reference', async () => {
    const { reviewer } = await createNewReportFixture({ reference: null });

    const [message] = await receiveEmails(reviewer);

    expect(message.subject).toBe('New report: Damaged pallet #1 at North DC');
    expect(message.text).not.toContain('Reference');
  });

  it("escapes users' text in the HTML part only", async () => {
    const { reviewer } = await createNewReportFixture({ note: '<b>A & B</b>' });

    const [message] = await receiveEmails(reviewer);

    expect(message.html).toContain('&lt;b&gt;A &amp; B&lt;/b&gt;');
    expect(message.text).toContain('Note: <b>A & B</b>');
  });

  it('adds no header for a line break in the subject', async () => {
    const { reviewer } = await createNewReportFixture({ reference: 'A\r\nCc: x@example.com' });

    const [message] = await receiveEmails(reviewer);

    expect(message.cc).toBeUndefined();
  });

  it.each([
    ['deactivation', ({ admin, reviewer }) => patchUser(admin, reviewer, { active: false })],
    ['demotion', ({ admin, reviewer }) => patchUser(admin, reviewer, { role: 'operator' })],
    ['losing the site', ({ admin, reviewer }) => patchUser(admin, reviewer, { siteIds: [] })],
    ['unsubscribing', (fixture) => putSubscription(fixture.reviewer, fixture, false)],
    ['deletion', ({ operator, report }) => operator.client.delete(`/reports/${report.id}`)],
  ])('is dropped from the queue after %s', async (_name, revokeAccess) => {
    const fixture = await createNewReportFixture();

    await revokeAccess(fixture);

    expect(await receiveEmails(fixture.reviewer)).toEqual([]);
    expect(await listJobs()).toEqual([]);
  });
});

describe('status change email', () => {
  it('tells a commenter who changed the status', async () => {
    const { reviewer } = await createStatusChangeFixture();

    const [message] = await receiveEmails(reviewer);

    expect(message.subject).toBe('In progress: Damaged pallet #1 at North DC (PO-4471)');
    expect(message.text).toContain('Ana Kovac changed the status from Open to In progress');
  });

  it('quotes the latest comment', async () => {
    const { admin, reviewer, report } = await createStatusChangeFixture();
    await postComment(admin, report, { text: 'Carrier accepted' });

    const [message] = await receiveEmails(reviewer);

    expect(message.text).toContain('Latest comment, by Ana Kovac:\nCarrier accepted');
  });

  it('is not sent after the recipient turns status emails off', async () => {
    const { reviewer } = await createStatusChangeFixture();

    await putStatusEmails(reviewer, false);

    expect(await receiveEmails(reviewer)).toEqual([]);
  });
});
