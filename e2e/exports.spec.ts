import { readFile } from 'node:fs/promises';
import { failRequests, holdRequests } from './support/apiFaults';
import { expect, test } from './support/fixtures';
import { PALLET_LABEL, PALLET_NUMBER, sendReport } from './support/reviewData';
import { createCompany } from './support/server';

/** The preview turns the share sheet into a download. */
async function downloadWithButton(app, buttonName: string) {
  const downloadEvent = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test.beforeEach(async ({ app }) => {
  const { reviewer, operator } = await createCompany('modules');
  await sendReport(operator, PALLET_LABEL);
  await sendReport(operator, { reference: 'SO-88213', siteName: 'South plant' });
  await app.signIn(reviewer);
});

test('the CSV export holds the filtered reports only', async ({ app }) => {
  await app.pressButton('Site');
  await app.chooseOption('North DC');
  await app.pressButton('Export');
  await app.chooseOption(/^CSV/);

  const file = await downloadWithButton(app, 'Export and share');

  expect(file.name).toMatch(/^reports-\d{4}-\d\d-\d\d\.csv$/);
  expect(file.text).toContain(PALLET_NUMBER);
  expect(file.text).not.toContain('SO-88213');
});

test('the default export is an Excel workbook', async ({ app }) => {
  await app.pressButton('Export');

  const file = await downloadWithButton(app, 'Export and share');

  expect(file.name).toMatch(/\.xlsx$/);
  expect(file.text).toContain('xl/workbook.xml');
  await expect(app.getByRole('dialog', 'Export reports')).toBeHidden();
});

test('Cancel aborts a running export without an error', async ({ app }) => {
  await holdRequests(app, '/exports/reports');
  await app.pressButton('Export');
  const requestEvent = app.page.waitForRequest(/\/exports\/reports/);
  await app.pressButton('Export and share');
  const request = await requestEvent;
  await expect(app.getByRole('progressbar', 'Exporting')).toBeVisible();

  await app.pressButton('Cancel');

  await expect.poll(() => request.failure()?.errorText).toBe('net::ERR_ABORTED');
  await expect(app.getByRole('button', 'Export and share')).toBeEnabled();
});

test('a failed export succeeds on Retry', async ({ app }) => {
  const restoreRequests = await failRequests(app, '/exports/reports');
  await app.pressButton('Export');
  await app.pressButton('Export and share');
  await expect(app.getByText('The download did not finish')).toBeVisible();
  await restoreRequests();

  const file = await downloadWithButton(app, 'Retry');

  expect(file.name).toMatch(/\.xlsx$/);
});

test('a report is shared as a PDF', async ({ app }) => {
  await app.pressButton(/SO-88213/);

  const file = await downloadWithButton(app, 'Share as PDF');

  expect(file.name).toBe('report-2.pdf');
  expect(file.text).toMatch(/^%PDF-/);
});
