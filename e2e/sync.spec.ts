import { apiUrl } from './support/addresses';
import { expect, test } from './support/fixtures';
import { createApiClient, createCompany, listServerReports } from './support/server';

const TWO_PHOTOS = [{ width: 1600 }, { width: 1600 }];

let users;

test.beforeEach(async ({ app }) => {
  users = await createCompany('modules');
  await app.signIn(users.operator);
});

async function findUserUrl(adminClient, { email }) {
  const { data } = await adminClient.get('/admin/users');
  return `/admin/users/${data.find((user) => user.email === email).id}`;
}

test('acceptance 4: a report saved offline is pending, and syncs after reconnecting', async ({
  app,
}) => {
  await app.setOffline(true);
  await app.fileReport({ photoCount: 2 });
  await app.pressButton('1 not sent');
  await expect(app.getByRole('button', /Damaged pallet Pending/)).toBeVisible();

  await app.setOffline(false);

  await expect(app.getByRole('button', /Damaged pallet.*Synced/)).toBeVisible();
  expect(await listServerReports(users.operator)).toMatchObject([{ photos: TWO_PHOTOS }]);
});

test('acceptance 5: a report sent twice is stored once', async ({ app }) => {
  const responseStatuses = [];
  await app.page.route(`${apiUrl}/reports/*`, async (route) => {
    const response = await route.fetch();
    responseStatuses.push(response.status());
    await (responseStatuses.length === 1 ? route.abort() : route.fulfill({ response }));
  });
  await app.fileReport();

  await app.openTab('Account');
  await app.pressButton('Sync now');

  await expect(app.getByText('All reports sent')).toBeVisible();
  expect(responseStatuses).toEqual([201, 200]);
  expect(await listServerReports(users.operator)).toHaveLength(1);
});

test('acceptance 11: cancelling the sign-out warning keeps three pending reports', async ({
  app,
}) => {
  await app.setOffline(true);
  await app.fileReport();
  await app.fileReport();
  await app.fileReport();
  await app.openTab('Account');

  await app.pressButton('Sign out');
  await expect(app.getByText('3 reports not sent will be lost')).toBeVisible();
  await app.pressButton('Cancel');

  await app.openTab('My reports');
  await expect(app.getByRole('button', /Pending/)).toHaveCount(3);
});

test('a scanned report with two photos survives an offline restart and arrives once', async ({
  app,
}) => {
  await app.setOffline(true);
  await app.pressButton('Scan');
  await app.presentBarcode('PAL-00482');
  await app.pressButton('Damaged pallet');
  await app.chooseOption('Torn');
  await app.takePhotos(2);
  await app.pressButton('Save report');
  await expect(app.getByText('Saved')).toBeVisible();

  await app.page.reload();
  await expect(app.getByRole('button', '1 not sent')).toBeVisible();
  await app.setOffline(false);

  await expect(app.getByRole('button', 'All sent')).toBeVisible();
  expect(await listServerReports(users.operator)).toMatchObject([
    { reference: 'PAL-00482', photos: TWO_PHOTOS },
  ]);
});

test.describe('a synced report', () => {
  test.beforeEach(async ({ app }) => {
    await app.fileReport({ photoCount: 1 });
    await app.openTab('My reports');
    await app.pressButton(/Synced/);
    await app.setOffline(true);
  });

  test('is edited offline, with an added photo', async ({ app }) => {
    await app.pressButton('Edit');
    await app.chooseOption('Wet');
    await app.takePhotos(1);
    await app.pressButton('Save changes');

    await app.setOffline(false);

    await expect
      .poll(() => listServerReports(users.operator))
      .toMatchObject([{ firstChoice: 'Wet', revision: 2, photos: TWO_PHOTOS }]);
  });

  test('is deleted offline', async ({ app }) => {
    await app.pressButton('Delete');
    await app.pressButton('Delete report');
    await expect(app.getByText('1 not sent yet')).toBeVisible();

    await app.setOffline(false);

    await expect(app.getByText('Nothing waiting to be sent')).toBeVisible();
    expect(await listServerReports(users.operator)).toEqual([]);
  });
});

test.describe('with one report waiting', () => {
  test.beforeEach(async ({ app }) => {
    await app.setOffline(true);
    await app.fileReport({ photoCount: 2 });
  });

  test('a deactivated operator is signed out after it is sent', async ({ app }) => {
    const adminClient = await createApiClient(users.admin);
    await adminClient.patch(await findUserUrl(adminClient, users.operator), { active: false });

    await app.setOffline(false);

    await expect(app.getByText('Your account was deactivated.')).toBeVisible();
    expect(await listServerReports(users.admin)).toMatchObject([{ photos: TWO_PHOTOS }]);
  });

  test("it outlasts a revoked session and another user's shift on the same phone", async ({
    app,
  }) => {
    const adminClient = await createApiClient(users.admin);
    await adminClient.delete(`${await findUserUrl(adminClient, users.operator)}/sessions`);
    await app.setOffline(false);
    await expect(app.getByText(/1 report waits on this phone/)).toBeVisible();
    await app.submitSignIn(users.secondOperator);
    await app.openTab('Account');
    await app.pressButton('Sign out');

    await app.submitSignIn(users.operator);

    await expect
      .poll(() => listServerReports(users.admin))
      .toMatchObject([{ authorName: 'Sam Okoro', photos: TWO_PHOTOS }]);
  });
});
