import { users as testUsers } from '../../dev/test-accounts.json';
import { failRequests, holdRequests } from '../support/apiFaults';
import { expect, test } from '../support/fixtures';
import { createApiClient, createCompany } from '../support/server';
import { captureScreen } from './captureScreen';

test('Overview', async ({ app }) => {
  const chart = app.getByRole('slider', 'Reports per day');
  await app.signIn(testUsers.reviewer);
  await app.openTab('Overview');
  await expect(chart).toBeVisible();
  await captureScreen(app, 'overview');
  await app.pressButton(/^Period/);
  await captureScreen(app, 'overview-period');
  await app.chooseOption('90 days');
  await expect(chart).toBeVisible();
  await app.setOffline(true);
  await captureScreen(app, 'overview-90-days-offline');
  await app.setOffline(false);
  await app.pressButton(/^Period/);
  await app.chooseOption('30 days');
  await chart.hover();
  await app.page.mouse.down();
  await captureScreen(app, 'overview-day-pressed');
});

test('Overview loading and error', async ({ app }) => {
  await failRequests(app, '/overview');
  const releaseRequests = await holdRequests(app, '/overview');
  await app.signIn(testUsers.reviewer);
  await app.openTab('Overview');
  await captureScreen(app, 'overview-loading', { isAnimated: true });
  releaseRequests();
  await expect(app.getByRole('button', 'Retry')).toBeVisible();
  await captureScreen(app, 'overview-error');
});

test('Emails', async ({ app }) => {
  await failRequests(app, '/preferences/subscriptions');
  await app.signIn(testUsers.reviewer);
  await app.openTab('Emails');
  await captureScreen(app, 'emails');
  await app.setOffline(true);
  await captureScreen(app, 'emails-offline');
  await app.setOffline(false);
  await app.getByRole('switch', 'Picking error').click();
  await app.getByText('Change not saved').hover();
  await captureScreen(app, 'emails-error', { isAnimated: true });
});

test('empty company', async ({ app }) => {
  const { admin } = await createCompany('empty');
  await app.signIn(admin);
  await app.openTab('Reports');
  await expect(app.getByText('No reports yet')).toBeVisible();
  await captureScreen(app, 'reports-empty-company');
  await app.openTab('Overview');
  await expect(app.getByText('No reports in 14 days')).toBeVisible();
  await captureScreen(app, 'overview-empty');
  await app.openTab('Account');
  await app.pressButton('Emails');
  await captureScreen(app, 'emails-empty-company');
});

test('new reviewer, with and without a site', async ({ app }) => {
  const { admin, reviewer } = await createCompany('modules');
  const adminClient = await createApiClient(admin);
  await app.signIn(reviewer);
  await app.openTab('Emails');
  await app.getByRole('switch', /^Every new report/).click();
  await app.getByRole('switch', /^Every new report/).click();
  await app.openTab('Reports');
  await expect(app.getByText('Get reports by email')).toBeVisible();
  await captureScreen(app, 'reports-empty-email-hint');
  await adminClient.delete(`/admin/sites/${reviewer.siteIds[0]}`);
  await adminClient.delete(`/admin/sites/${reviewer.siteIds[1]}`);
  await app.page.reload();
  await expect(app.getByText(/^No site yet/)).toBeVisible();
  await captureScreen(app, 'reports-no-site');
});
