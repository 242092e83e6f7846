import { expect, test } from './support/fixtures';
import { sendReport, sendStatusChanges } from './support/reviewData';
import { createCompany, listServerReports } from './support/server';

test('acceptance 7: resolving with a comment shows in the history and locks the operator’s copy', async ({
  app,
  otherApp,
}) => {
  const { reviewer, operator } = await createCompany('modules');
  await sendReport(operator, { reference: 'PAL-7' });
  await app.signIn(reviewer);

  await app.pressButton(/PAL-7/);
  await app.pressButton('Change status');
  await app.chooseOption(/^Resolved/);
  await app.getInput('Comment').fill('Carrier accepted the claim.');
  await app.pressButton('Mark as resolved');

  await expect(app.getByText('You changed Open to Resolved')).toBeVisible();
  await expect(app.getByRole('dialog', 'Change status')).toBeHidden();
  await expect(app.getByText('Carrier accepted the claim.')).toBeVisible();
  await otherApp.signIn(operator);
  await otherApp.openTab('My reports');
  await otherApp.pressButton(/PAL-7/);
  await expect(otherApp.getByText(/^Read-only/)).toBeVisible();
  await expect(otherApp.getByRole('button', /^(Edit|Delete)$/)).toHaveCount(0);
});

test('acceptance 8: the status control of a closed report is disabled for a reviewer', async ({
  app,
}) => {
  const { reviewer, operator } = await createCompany('modules');
  const report = await sendReport(operator, { reference: 'PAL-8' });
  await sendStatusChanges(reviewer, report, ['resolved', 'closed']);
  await app.signIn(reviewer);

  await app.pressButton(/PAL-8/);

  await expect(app.getByRole('button', 'Change status')).toBeDisabled();
});

test('an admin reopens a closed report', async ({ app }) => {
  const { admin, operator } = await createCompany('modules');
  const report = await sendReport(operator, { reference: 'PAL-8' });
  await sendStatusChanges(admin, report, ['resolved', 'closed']);
  await app.signIn(admin);

  await app.pressButton(/PAL-8/);
  await app.pressButton('Reopen');
  await app.pressButton('Reopen the report');

  await expect(app.getByText('You changed Closed to Open')).toBeVisible();
});

test('the list and its counts show a status change after going back', async ({ app }) => {
  const { reviewer, operator } = await createCompany('modules');
  await sendReport(operator, { reference: 'PAL-1' });
  await app.signIn(reviewer);
  await expect(app.getByText('1 open · 0 in progress')).toBeVisible();

  await app.pressButton(/PAL-1/);
  await app.pressButton('Change status');
  await app.pressButton('Mark as in progress');
  await app.pressButton('Back');

  await expect(app.getByRole('button', /In progress.*PAL-1/)).toBeVisible();
  await expect(app.getByText('0 open · 1 in progress')).toBeVisible();
});

test('the second of two status changes shows "Report changed, reloaded"', async ({ app }) => {
  const { reviewer, admin, operator } = await createCompany('modules');
  const report = await sendReport(operator, { reference: 'PAL-1' });
  await app.signIn(reviewer);
  await app.pressButton(/PAL-1/);
  await app.pressButton('Change status');
  await sendStatusChanges(admin, report, ['resolved']);

  await app.pressButton('Mark as in progress');

  await expect(app.getByText('Report changed, reloaded')).toBeVisible();
  await expect(app.getByText('Ana Kovac changed Open to Resolved')).toBeVisible();
});

test('a comment written offline is pending, and is sent on reconnect', async ({ app }) => {
  const { reviewer, operator } = await createCompany('modules');
  await sendReport(operator, { reference: 'PAL-1' });
  await app.signIn(reviewer);
  await app.pressButton(/PAL-1/);
  await app.pressButton('Comment');
  await app.setOffline(true);
  await app.getInput('Comment').fill('Moved to quarantine.');
  await app.pressButton('Add comment');
  await expect(app.getByText('Pending')).toBeVisible();

  await app.setOffline(false);

  await expect(app.getByText('Pending')).toBeHidden();
  const [report] = await listServerReports(reviewer);
  expect(report.comments).toMatchObject([{ text: 'Moved to quarantine.' }]);
});
