import { users as testUsers } from '../../dev/test-accounts.json';
import { failRequests, holdRequests } from '../support/apiFaults';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

async function openLoadedList(app) {
  await app.signIn(testUsers.reviewer);
  await expect(app.getByRole('button', /#\d+ · /).first()).toBeVisible();
  await expect(app.getByText(/\d+ open/)).toBeVisible();
}

async function pickDate(app, label: string, calendarDate: string) {
  await app.pressButton(new RegExp(`^${label}(:|$)`));
  await app.page.getByLabel('Date picker').fill(calendarDate);
  await app.pressButton('Done');
  await expect(app.page.getByLabel('Date picker')).toBeHidden();
}

test('report list and filters', async ({ app }) => {
  await openLoadedList(app);
  await app.pressButton('Site');
  await app.chooseOption('North DC');
  await captureScreen(app, 'reports-list');
  await app.pressButton('Module');
  await captureScreen(app, 'reports-module-filter');
  await app.chooseOption('All modules');
  await app.pressButton('Status');
  await captureScreen(app, 'reports-status-filter');
  await app.chooseOption('Any status');
  await app.pressButton('Date');
  await captureScreen(app, 'reports-date-filter');
  await pickDate(app, 'From', '2025-03-10');
  await pickDate(app, 'To', '2025-03-01');
  await captureScreen(app, 'reports-date-filter-error');
  await pickDate(app, 'To', '2025-03-20');
  await app.pressButton('Show reports');
  await expect(app.getByText('No reports match')).toBeVisible();
  await captureScreen(app, 'reports-no-match');
});

test('search and scan', async ({ app }) => {
  await openLoadedList(app);
  await app.pressButton('Status');
  await app.chooseOption('Resolved');
  await app.getInput('Search reference').fill('L26');
  await expect(app.getByText('Filters narrow this search')).toBeVisible();
  await captureScreen(app, 'reports-search-narrowed');
  await app.pressButton('Scan');
  await captureScreen(app, 'reports-scanner');
  await app.presentBarcode('PAL-99120');
  await expect(app.getByText('No reports match')).toBeVisible();
  await captureScreen(app, 'reports-search-no-match');
});

test('report list offline', async ({ app }) => {
  await openLoadedList(app);
  await app.setOffline(true);
  await captureScreen(app, 'reports-offline');
  await app.getInput('Search reference').fill('PAL-99120');
  await expect(app.getByText(/^Only saved data/)).toBeVisible();
  await captureScreen(app, 'reports-offline-no-match');
  await app.pressButton('Export');
  await captureScreen(app, 'export-offline');
});

test('report list loading and error', async ({ app }) => {
  await failRequests(app, '/reports');
  const releaseRequests = await holdRequests(app, '/reports');
  await app.signIn(testUsers.reviewer);
  await captureScreen(app, 'reports-loading', { isAnimated: true });
  releaseRequests();
  await expect(app.getByRole('button', 'Retry')).toBeVisible();
  await captureScreen(app, 'reports-error');
});

test('export sheet', async ({ app }) => {
  await openLoadedList(app);
  await app.pressButton('Site');
  await app.chooseOption('North DC');
  await app.pressButton('Date');
  await app.chooseOption('Last 7 days');
  await app.pressButton('Export');
  await captureScreen(app, 'export');
  await failRequests(app, '/exports/reports');
  const releaseRequests = await holdRequests(app, '/exports/reports');
  await app.pressButton('Export and share');
  await app.getByRole('button', 'Cancel').hover();
  await captureScreen(app, 'export-progress', { isAnimated: true });
  releaseRequests();
  await expect(app.getByRole('button', 'Retry')).toBeVisible();
  await captureScreen(app, 'export-error');
});
