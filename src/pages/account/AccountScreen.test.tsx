import { screen } from '@testing-library/react-native';
import testAccounts from '../../../dev/test-accounts.json';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillInput, goBack, openTab, pressButton, pressRadio } from '../../../dev/testing/steps';
import { DARK_THEME } from '../../theme/themes';

async function openAccount(options) {
  const app = await renderApp({ signedInAs: 'operator', ...options });
  await openTab('Account');
  return app;
}

async function openAccountWithUnsentReport() {
  const app = await openAccount({ isOffline: true });
  await app.saveReport({ photoCount: 1 });
  await screen.findByText('1 report not sent');
  return app;
}

describe('Sync now', () => {
  it('sends although the phone reports no connection', async () => {
    const { server } = await openAccountWithUnsentReport();
    server.faults.isOffline = false;

    await pressButton('Sync now');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    expect(server.database.listReports()).toHaveLength(1);
  });

  it('says what could not be sent', async () => {
    await openAccountWithUnsentReport();

    await pressButton('Sync now');

    expect(await screen.findByText('Could not send 1 report')).toBeOnTheScreen();
  });
});

it('keeps the dark appearance after a restart', async () => {
  const app = await openAccount();
  await pressRadio('Dark');

  await app.restartApp();

  expect(await screen.findByText('What happened?')).toHaveStyle({ color: DARK_THEME.colors.text });
});

describe('signing out', () => {
  it('sends an unsent report first, and then asks nothing', async () => {
    const { server } = await openAccountWithUnsentReport();
    server.faults.isOffline = false;

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(server.database.listReports()).toHaveLength(1);
  });

  it('deletes the user’s data once the warning is confirmed', async () => {
    const { adapters } = await openAccountWithUnsentReport();
    await pressButton('Sign out');
    await screen.findByText('1 report not sent will be lost');

    await pressButton('Sign out and delete it');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await adapters.storage.getAllKeys()).toEqual([]);
    expect(await adapters.photoStorage.listReportIds()).toEqual([]);
  });

  it('warns about a draft', async () => {
    await renderApp({ signedInAs: 'operator' });
    await pressButton('Expired stock');
    await fillInput('Reference', 'PO-7');
    await goBack();
    await openTab('Account');

    await pressButton('Sign out');

    expect(await screen.findByText('1 unfinished draft will be lost')).toBeOnTheScreen();
  });
});

describe('Change password', () => {
  const NEW_PASSWORD = 'a-longer-password';

  async function changePassword(currentPassword, newPassword) {
    await pressButton('Change password');
    await fillInput('Current password', currentPassword);
    await fillInput('New password', newPassword);
    await pressButton('Save password');
  }

  it('stores the new password', async () => {
    const { server, session } = await openAccount();

    await changePassword(testAccounts.password, NEW_PASSWORD);

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
    expect(server.database.passwordsByUserId.get(session.userId)).toBe(NEW_PASSWORD);
  });

  it.each([
    ['This is not your current password', 'not-the-password', NEW_PASSWORD],
    ['Use 10 to 128 characters', testAccounts.password, '123456789'],
  ])('shows "%s"', async (expectedMessage, currentPassword, newPassword) => {
    await openAccount();

    await changePassword(currentPassword, newPassword);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
