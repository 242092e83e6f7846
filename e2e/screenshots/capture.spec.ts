import { users as testUsers } from '../../dev/test-accounts.json';
import { apiUrl } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { createCompany } from '../support/server';
import { captureScreen } from './captureScreen';

test('scan, form and offline save', async ({ app }) => {
  await app.signIn(testUsers.operator);
  await expect(app.getByText(/^Last:/)).toBeVisible();
  await captureScreen(app, 'home');
  await app.pressButton(/^Site:/);
  await captureScreen(app, 'home-site-picker');
  await app.chooseOption('North DC');
  await app.setOffline(true);
  await app.pressButton('Scan');
  await captureScreen(app, 'scanner-idle');
  await app.presentBarcode();
  await captureScreen(app, 'scanner-read');
  await app.presentBarcode('(00)337612040000482150');
  await captureScreen(app, 'scanner-other-label');
  await app.pressButton('Damaged pallet');
  await app.chooseOption('Crushed');
  await app.getInput('Cartons affected').fill('4');
  await app.chooseOption('No');
  await app.pressButton('Camera');
  await app.pressButton('Take a photo');
  await app.pressButton('Take a photo');
  await captureScreen(app, 'form-photo-camera');
  await app.pressButton('Done');
  await captureScreen(app, 'form-filled');
  await app.pressButton('View photo 1');
  await captureScreen(app, 'form-photo-viewer');
  await app.pressButton('Close');
  await app.pressButton('Save report');
  await expect(app.getByText('Saved')).toBeVisible();
  await captureScreen(app, 'home-saved-offline');
  await app.page.reload();
  await app.openTab('My reports');
  await captureScreen(app, 'my-reports-offline');
  await app.pressButton(/Pending/);
  await captureScreen(app, 'detail-pending');
  await app.pressButton('Delete');
  await captureScreen(app, 'detail-delete');
  await app.pressButton('Cancel');
  await app.pressButton('Edit');
  await app.chooseOption('Wet');
  await captureScreen(app, 'form-edit');
  await app.pressButton('Back');
  await captureScreen(app, 'form-edit-unsaved');
});

test('validation, camera denied and drafts', async ({ app }) => {
  await app.signIn(testUsers.operator);
  await app.denyCamera();
  await app.pressButton('Damaged pallet');
  await app.getInput('Cartons affected').fill('120');
  await app.pressButton('Camera');
  await app.pressButton('Save report');
  await captureScreen(app, 'form-errors-camera-denied');
  await app.pressButton('Back');
  await captureScreen(app, 'home-draft');
  await app.pressButton('Scan');
  await captureScreen(app, 'scanner-denied');
  await app.pressButton('Type it instead');
  await app.getInput('Order, lot or pallet number').fill('PAL-00482');
  await captureScreen(app, 'scanner-manual-entry');
  await app.pressButton('Continue');
  await app.pressButton('Damaged pallet');
  await captureScreen(app, 'form-draft-or-scan');
  await app.pressButton('Finish the draft');
  await captureScreen(app, 'form-draft');
});

test('dropdown, date and barcode fields', async ({ app }) => {
  await app.signIn(testUsers.operator);
  for (const moduleName of ['Picking error', 'Delivery problem', 'Machine stop']) {
    await app.pressButton(moduleName);
    await captureScreen(app, `form-${moduleName.toLowerCase().replace(' ', '-')}`);
    await app.pressButton('Back');
  }
});

test('empty company', async ({ app }) => {
  await app.signIn(testUsers.emptyCompanyOperator);
  await captureScreen(app, 'home-no-modules');
  await app.openTab('My reports');
  await expect(app.getByText('No reports yet')).toBeVisible();
  await captureScreen(app, 'my-reports-empty');
});

test('a synced report opened offline', async ({ app }) => {
  const { operator } = await createCompany('modules');
  await app.signIn(operator);
  await app.fileReport({ reference: 'PO-1008', photoCount: 2 });
  await expect(app.getByRole('button', 'All sent')).toBeVisible();
  await app.setOffline(true);
  await app.openTab('My reports');
  await app.pressButton(/PO-1008/);
  await expect(app.getByText('Photo shows when online')).toHaveCount(2);
  await captureScreen(app, 'detail-photos-offline');
});

test('sync states', async ({ app }) => {
  const { operator } = await createCompany('reports');
  await app.signIn(operator);
  const headers = { 'Access-Control-Allow-Origin': '*' };
  const rejection = { status: 400, headers, json: { code: 'validation_failed', message: '' } };
  await app.page.route(`${apiUrl}/reports/*`, (route) => route.fulfill(rejection), { times: 1 });
  await app.page.route(
    `${apiUrl}/reports/*/photos/*`,
    (route) => route.request().method() === 'PUT' || route.fallback(),
  );
  await app.fileReport({ reference: 'Aisle 14' });
  await app.fileReport({ reference: '340123450000000017', photoCount: 2 });
  await app.fileReport({ reference: 'SO-88213' });
  await app.openTab('My reports');
  await expect(app.getByText('Saved')).toBeHidden();
  await captureScreen(app, 'my-reports-sync-states');
  await app.pressButton(/Failed/);
  await captureScreen(app, 'detail-failed');
});
