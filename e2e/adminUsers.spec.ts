import { previewUrl } from './support/addresses';
import { dismissSheet, openManage } from './support/adminSteps';
import { expect, test } from './support/fixtures';
import { createApiClient } from './support/server';

let company;

test.beforeEach(async ({ app }) => {
  company = await openManage(app, 'modules');
  await app.chooseOption('Users');
});

test('an email that is in use gets an inline message, whatever its case', async ({ app }) => {
  await app.pressButton('Invite a user');
  await app.getInput('Name').fill('Sam Again');
  await app.getInput('Email').fill(` ${company.operator.email.toUpperCase()} `);
  await app.chooseOption('Admin');

  await app.pressButton('Send invitation');

  await expect(app.getByText('This email is already in use')).toBeVisible();
});

test('a dismissed invitation asks first and keeps its input', async ({ app }) => {
  await app.pressButton('Invite a user');
  await app.getInput('Name').fill('Lee Martin');

  await dismissSheet(app, 'Invite a user');
  await app.pressButton('Keep editing');

  await expect(app.getInput('Name')).toHaveValue('Lee Martin');
});

test('resending an expired invitation renews it', async ({ app }) => {
  await app.pressButton(/Priya Nair.*Expired/);

  await app.pressButton(/^Resend invitation/);
  await app.pressButton('Done');

  await expect(app.getByText('Invited')).toBeVisible();
});

test('a shared reset link opens the set-password page of that user', async ({ app }) => {
  await app.page
    .context()
    .grantPermissions(['clipboard-read', 'clipboard-write'], { origin: previewUrl });
  await app.pressButton(/Mara Lind/);

  await app.pressButton(/^Reset password/);
  await app.pressButton('Share link');

  const sharedText = await app.page.evaluate(() => navigator.clipboard.readText());
  await app.page.goto(sharedText.match(/http\S+/)[0]);
  await expect(app.getInput('Email')).toHaveValue(company.reviewer.email);
});

test('signing out everywhere ends the sessions of that user', async ({ app }) => {
  const reviewerClient = await createApiClient(company.reviewer);
  await app.pressButton(/Mara Lind/);

  await app.pressButton(/^Sign out everywhere/);
  await app.pressButton('Sign out all phones');

  await expect(app.getByText('Signed out everywhere')).toBeVisible();
  await expect(reviewerClient.get('/bootstrap')).rejects.toMatchObject({ status: 401 });
});

test('the last admin cannot be demoted', async ({ app }) => {
  await app.pressButton(/Ana Kovac/);

  await app.chooseOption('Reviewer');
  await app.pressButton('Save changes');

  await expect(app.getByText(/^The company needs one active admin/)).toBeVisible();
});

test('an operator whose only site is deleted sees an empty state', async ({ app, otherApp }) => {
  await app.chooseOption('Sites');
  await app.pressButton(/^North DC/);

  await app.pressButton('Delete');
  await app.pressButton('Delete site');

  await expect(app.getByText('Site deleted')).toBeVisible();
  await otherApp.signIn(company.secondOperator);
  await expect(otherApp.getByText('No site yet, ask your administrator')).toBeVisible();
});

test('a site is renamed and moved to a time zone found by its city', async ({ app }) => {
  await app.chooseOption('Sites');
  await app.pressButton(/^North DC/);

  await app.getInput('Name').fill('Harbor hub');
  await app.pressButton(/^Time zone/);
  await app.getInput('Search').fill('new york');
  await app.chooseOption('America/New York');
  await app.pressButton('Save site');

  await expect(app.getByRole('button', /^Harbor hub/)).toContainText('America/New York');
});
