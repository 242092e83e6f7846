import { screen } from '@testing-library/react-native';
import testAccounts from '../../../dev/test-accounts.json';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillInput, pressButton } from '../../../dev/testing/steps';

const { operator, reviewer } = testAccounts.users;

async function submitSignIn(email, password = testAccounts.password) {
  await fillInput('Email', email);
  await fillInput('Password', password);
  await pressButton('Sign in');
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

describe('Forgot password', () => {
  async function requestLink(email) {
    await fillInput('Email', email);
    await pressButton('Forgot password?');
    await pressButton('Send the link');
  }

  it('requests a link for the email typed on Sign-in', async () => {
    const { server } = await renderApp();

    await requestLink(operator.email);

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
    expect(server.listRequests()).toMatchObject([
      { requestLine: 'POST /auth/forgot-password', body: { email: operator.email } },
    ]);
  });

  it('rejects a malformed email', async () => {
    await renderApp();

    await requestLink('sam@');

    expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  });

  it('asks for a connection when the server is unreachable', async () => {
    const { server } = await renderApp();
    server.faults.addFault('offline');

    await requestLink(operator.email);

    expect(await screen.findByText(/^Connection needed/)).toBeOnTheScreen();
  });
});
