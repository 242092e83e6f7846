import { users as testUsers } from '../dev/test-accounts.json';
import { expect, test } from './support/fixtures';
import { createCompany, listServerReports } from './support/server';

const PALLET_NUMBER = '340123450000000017';

test('acceptance 1: an operator of a company without modules is told to ask', async ({ app }) => {
  await app.signIn(testUsers.emptyCompanyOperator);

  await expect(app.getByText('No module yet, ask your administrator')).toBeVisible();
});

test.describe('with modules', () => {
  let operator;

  test.beforeEach(async ({ app }) => {
    ({ operator } = await createCompany('modules'));
    await app.signIn(operator);
  });

  test('acceptance 3: an empty required choice shows an error and saves nothing', async ({
    app,
  }) => {
    await app.pressButton('Damaged pallet');

    await app.pressButton('Save report');

    await expect(app.getByText('Choose one')).toBeVisible();
    await app.pressButton('Back');
    await app.openTab('My reports');
    await expect(app.getByText('No reports yet')).toBeVisible();
  });

  test('acceptance 10: with the camera denied, the report is saved without photos', async ({
    app,
  }) => {
    await app.denyCamera();
    await app.pressButton('Damaged pallet');

    await app.pressButton('Camera');

    await expect(app.getByText('Camera access off, enable it in Settings')).toBeVisible();
    await app.chooseOption('Torn');
    await app.pressButton('Save report');
    await expect
      .poll(() => listServerReports(operator))
      .toMatchObject([{ firstChoice: 'Torn', photos: [] }]);
  });

  test('a report with a scanned reference takes four taps', async ({ app }) => {
    await app.pressButton('Scan');
    await app.presentBarcode();
    await app.pressButton('Damaged pallet');
    await app.chooseOption('Crushed');
    await app.pressButton('Save report');

    await expect(app.getByText('Saved')).toBeVisible();
    await expect
      .poll(() => listServerReports(operator))
      .toMatchObject([
        { reference: PALLET_NUMBER, labelValues: { '10': 'L2611A' }, firstChoice: 'Crushed' },
      ]);
  });

  test('a report with a scanned reference and a photo takes seven taps', async ({ app }) => {
    await app.pressButton('Scan');
    await app.presentBarcode();
    await app.pressButton('Damaged pallet');
    await app.chooseOption('Crushed');
    await app.pressButton('Camera');
    await app.pressButton('Take a photo');
    await app.pressButton('Done');
    await app.pressButton('Save report');

    await expect
      .poll(() => listServerReports(operator))
      .toMatchObject([{ reference: PALLET_NUMBER, photos: [{ width: 1600 }] }]);
  });

  test('Save scrolls to the first error', async ({ app }) => {
    await app.page.setViewportSize({ width: 320, height: 480 });
    await app.pressButton('Damaged pallet');
    await app.getInput('Note').scrollIntoViewIfNeeded();
    await expect(app.getByRole('radio', 'Crushed')).not.toBeInViewport();

    await app.pressButton('Save report');

    await expect(app.getByText('Choose one')).toBeInViewport();
  });

  test('a draft and its photo survive a restart', async ({ app }) => {
    await app.pressButton('Damaged pallet');
    await app.chooseOption('Wet');
    await app.takePhotos(1);
    await expect(app.getByRole('button', 'View photo 1')).toBeVisible();

    await app.page.reload();

    await app.pressButton('Damaged pallet, draft');
    await app.pressButton('Save report');
    await expect
      .poll(() => listServerReports(operator))
      .toMatchObject([{ firstChoice: 'Wet', photos: [{ width: 1600 }] }]);
  });

  test('a swipe in the photo viewer shows the next photo', async ({ app }) => {
    await app.pressButton('Damaged pallet');
    await app.takePhotos(2);
    await expect(app.getByRole('button', 'View photo 2')).toBeVisible();
    await app.pressButton('View photo 1');
    await app.getByRole('button', 'Next photo').hover();

    await app.page.mouse.move(360, 420);
    await app.page.mouse.down();
    await app.page.mouse.move(20, 420, { steps: 12 });
    await app.page.mouse.up();

    await expect(app.getByText('Photo 2 of 2')).toBeVisible();
  });
});
