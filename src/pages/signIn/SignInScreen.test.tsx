import { screen, userEvent } from '@testing-library/react-native';
import testAccounts from '../../../dev/test-accounts.json';
import { renderApp } from '../../../dev/testing/renderApp';

const { operator, reviewer } = testAccounts.users;

async function submitSignIn(email, password = testAccounts.password) {
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('opens Home for an operator', async () => {
  await renderApp();

  await submitSignIn(operator.email);

  expect(await screen.findByRole('button', { name: 'Damaged pallet' })).toBeOnTheScreen();
});

it('opens the back office for a reviewer', async () => {
  await renderApp();

  await submitSignIn(reviewer.email);

  expect(await screen.findByRole('tab', { name: 'Overview' })).toBeOnTheScreen();
});

it('asks for a missing password without sending a request', async () => {
  const { server } = await renderApp();

  await submitSignIn(operator.email, '');

  expect(await screen.findByText('Enter your password')).toBeOnTheScreen();
  expect(server.listRequests()).toEqual([]);
});

it('keeps the email after a wrong password', async () => {
  await renderApp();

  await submitSignIn(operator.email, 'not-the-password');

  expect(await screen.findByText('Wrong email or password')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(operator.email);
});

it.each(['offline', 'captive_portal'] as const)(
  'asks for a connection on the fault %s',
  async (fault) => {
    const { server } = await renderApp();
    server.faults.addFault(fault);

    await submitSignIn(operator.email);

    expect(await screen.findByText('Connection needed for first sign-in')).toBeOnTheScreen();
  },
);

it('is skipped when the app starts offline with a stored session', async () => {
  const app = await renderApp();
  await submitSignIn(operator.email);
  await screen.findByRole('heading', { name: 'What happened?' });
  app.goOffline();

  await app.restartApp();

  expect(screen.getByRole('button', { name: 'Damaged pallet' })).toBeOnTheScreen();
});

it('says how many reports wait after the session has ended', async () => {
  const app = await renderApp({ signedInAs: 'operator', isOffline: true });
  await app.saveReport();
  await app.saveReport();
  app.server.sessions.revokeSessions(app.session.userId);

  app.goOnline();

  expect(
    await screen.findByText(
      'Your session has ended. 2 reports wait on this phone until Sam Okoro signs in again.',
    ),
  ).toBeOnTheScreen();
});
