import { expect, test } from './support/fixtures';
import { PALLET_LABEL, PALLET_NUMBER, sendReport } from './support/reviewData';
import { createApiClient, createCompany } from './support/server';

function getRows(app) {
  return app.getByRole('button', /#\d+ · /);
}

async function signInWithTwoReports(app) {
  const { reviewer, operator } = await createCompany('modules');
  await sendReport(operator, PALLET_LABEL);
  await sendReport(operator, { reference: 'SO-88213' });
  await app.signIn(reviewer);
  await expect(getRows(app)).toHaveCount(2);
}

async function scrollListUntilVisible(app, row) {
  await getRows(app).first().hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 400);
    await expect(row).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('acceptance 9: a search does not find a report of another site', async ({ app }) => {
  const { admin, reviewer, operator } = await createCompany('modules');
  const { siteId } = await sendReport(operator, { reference: 'NORTH-1' });
  await sendReport(operator, { reference: 'SOUTH-1', siteName: 'South plant' });
  const adminClient = await createApiClient(admin);
  await adminClient.patch(`/admin/users/${reviewer.id}`, { siteIds: [siteId] });
  await app.signIn(reviewer);
  await expect(getRows(app)).toHaveText([/NORTH-1/]);

  await app.getInput('Search reference').fill('SOUTH-1');

  await expect(app.getByText('No reports match')).toBeVisible();
});

test('a lot search finds a report filed under its pallet number', async ({ app }) => {
  await signInWithTwoReports(app);

  const searchResponse = app.page.waitForResponse(/ref=l2611a/);
  await app.getInput('Search reference').fill(' l2611a ');

  expect((await (await searchResponse).json()).items).toHaveLength(1);
  await expect(getRows(app)).toHaveText([new RegExp(PALLET_NUMBER)]);
});

test('the camera finds the reports of a pallet label', async ({ app }) => {
  await signInWithTwoReports(app);
  await app.openTab('Account');

  await app.pressButton('Scan');
  await app.presentBarcode(`]C100${PALLET_NUMBER}`);

  await expect(app.getInput('Search reference')).toHaveValue(PALLET_NUMBER);
  await expect(getRows(app)).toHaveText([new RegExp(PALLET_NUMBER)]);
});

test('"Type it instead" moves from the camera to the search box', async ({ app }) => {
  await signInWithTwoReports(app);
  await app.openTab('Account');

  await app.pressButton('Scan');
  await app.pressButton('Type it instead');

  await expect(app.getInput('Search reference')).toBeFocused();
});

test('a keyboard scanner finds the reports of a pallet label', async ({ app }) => {
  await signInWithTwoReports(app);

  await app.getInput('Search reference').fill(`]C100${PALLET_NUMBER}`);
  await app.page.keyboard.press('Enter');

  await expect(app.getInput('Search reference')).toHaveValue(PALLET_NUMBER);
  await expect(getRows(app)).toHaveText([new RegExp(PALLET_NUMBER)]);
});

test('the cached list shows after an offline restart', async ({ app }) => {
  await signInWithTwoReports(app);
  await expect(app.getByText('2 open · 0 in progress')).toBeVisible();

  await app.setOffline(true);
  await app.page.reload();

  await expect(app.getByText(/^Offline – data as of \d\d:\d\d$/)).toBeVisible();
  await expect(getRows(app)).toHaveCount(2);
  await expect(app.getByText('2 open · 0 in progress')).toBeVisible();
});

test('scrolling loads the reports after the first 50', async ({ app }) => {
  const { reviewer, operator } = await createCompany('reports');
  const { reportNumber } = await sendReport(operator);
  await app.signIn(reviewer);
  const secondPageRow = app.getByRole('button', new RegExp(`#${reportNumber - 55} · `));

  await scrollListUntilVisible(app, secondPageRow);

  await expect(secondPageRow).toBeVisible();
});

test('a refresh that adds a report keeps the scroll position', async ({ app }) => {
  const { reviewer, operator } = await createCompany('reports');
  const { reportNumber } = await sendReport(operator);
  await app.page.clock.install();
  await app.signIn(reviewer);
  const row = app.getByRole('button', new RegExp(`#${reportNumber - 15} · `));
  await scrollListUntilVisible(app, row);
  await row.hover();
  const { y: initialY } = await row.boundingBox();

  await sendReport(operator);
  const refreshResponse = app.page.waitForResponse(/\/reports$/);
  await app.page.clock.fastForward(30_000);
  await (await refreshResponse).finished();
  await app.page.clock.runFor(1000);

  expect((await row.boundingBox()).y).toBeCloseTo(initialY, -1);
});

test('a tap on the last bar of Overview opens today’s reports', async ({ app }) => {
  await signInWithTwoReports(app);
  await app.openTab('Overview');
  const chart = app.getByRole('slider', 'Reports per day');
  const { width, height } = await chart.boundingBox();

  await chart.click({ position: { x: width - 5, y: height / 2 } });

  await expect(app.getByRole('button', 'Date: Today')).toBeVisible();
  await expect(getRows(app)).toHaveCount(2);
});
