import { randomUUID } from 'node:crypto';
import type { AppDriver } from './support/AppDriver';
import { startEmptyServer } from './support/emptyServer';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/server';

const admin = { email: 'nora@lakeside.example', password: 'quiet forklift morning' };
const operator = {
  email: `omar.${randomUUID()}@lakeside.example`,
  password: 'seven pallets on the dock',
};

let server;

test.beforeEach(async ({ app, otherApp }) => {
  server = await startEmptyServer();
  for (const { page } of [app, otherApp]) {
    await page.addInitScript(
      (url) => location.protocol === 'http:' && localStorage.setItem('preview:apiUrl', url),
      server.url,
    );
  }
});

test.afterEach(() => server.stop());

async function setPassword({ page }: AppDriver, textWithLink: string, password: string) {
  await page.goto(textWithLink.match(/http\S+\/set-password\S+/)[0]);
  await page.getByLabel('New password').fill(password);
  await page.getByRole('button', { name: 'Set password' }).click();
  await expect(page.getByRole('heading', { name: 'Your password is set' })).toBeVisible();
}

test("an empty database leads from create-company to an invited operator's first synced report", async ({
  app,
  otherApp,
}) => {
  test.slow();
  const output = await server.runCreateCompany([
    '--name=Lakeside Foods',
    `--admin-email=${admin.email}`,
    '--admin-name=Nora Weiss',
  ]);
  await setPassword(app, output, admin.password);
  await app.signIn(admin);
  await expect(app.getByText('0 of 3')).toBeVisible();

  await app.pressButton(/^Add a site/);
  await app.getInput('Name').fill('Main warehouse');
  await app.pressButton('Add site');
  await expect(app.getByText('1 of 3')).toBeVisible();

  await app.pressButton('Damaged pallet');
  await app.pressButton('Save module');
  await expect(app.getByText('2 of 3')).toBeVisible();

  await app.pressButton(/^Invite your team/);
  await app.getInput('Name').fill('Omar Haddad');
  await app.getInput('Email').fill(operator.email);
  await app.pressButton('Send invitation');
  await app.pressButton('Done');
  await expect(app.getByText('Set up Floortag')).toBeHidden();

  await setPassword(otherApp, (await waitForEmail(operator.email)).text, operator.password);
  await otherApp.signIn(operator);
  await otherApp.fileReport({ reference: 'PO-1001', photoCount: 1 });
  await expect(otherApp.getByRole('button', 'All sent')).toBeVisible();

  await app.openTab('Reports');
  await expect(app.getByRole('button', /PO-1001/)).toContainText('Omar Haddad');
});
