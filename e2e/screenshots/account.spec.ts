import { users as testUsers } from '../../dev/test-accounts.json';
import { expect, test } from '../support/fixtures';
import { createCompany } from '../support/server';
import { captureScreen } from './captureScreen';

test('sign-in and forgot password', async ({ app }) => {
  const { admin } = await createCompany('empty');
  await app.page.goto('/');
  await expect(app.getInput('Email')).toBeVisible();
  await captureScreen(app, 'sign-in');
  await app.pressButton('Sign in');
  await captureScreen(app, 'sign-in-errors');
  await app.setOffline(true);
  await app.submitSignIn(admin);
  await expect(app.getByText('Connection needed for first sign-in')).toBeVisible();
  await captureScreen(app, 'sign-in-offline');
  await app.setOffline(false);
  await app.pressButton('Forgot password?');
  await captureScreen(app, 'forgot-password');
  await app.pressButton('Send the link');
  await expect(app.getByText('Check your email')).toBeVisible();
  await captureScreen(app, 'forgot-password-sent');
});

test('account, password and sign-out', async ({ app }) => {
  await app.signIn(testUsers.operator);
  await app.openTab('Account');
  await captureScreen(app, 'account');
  await app.pressButton('Change password');
  await captureScreen(app, 'change-password');
  await app.setOffline(true);
  await app.pressButton('Save password');
  await captureScreen(app, 'change-password-offline-errors');
  await app.page.reload();
  await app.fileReport();
  await app.fileReport();
  await app.fileReport();
  await app.page.reload();
  await app.openTab('Account');
  await captureScreen(app, 'account-unsent');
  await app.pressButton('Sign out');
  await expect(app.getByText('3 reports not sent will be lost')).toBeVisible();
  await captureScreen(app, 'account-sign-out-warning');
});
