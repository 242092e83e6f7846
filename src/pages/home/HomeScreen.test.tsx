import { screen } from '@testing-library/react-native';
import { createServerModule, startTestServer } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pullToRefresh } from '../../../dev/testing/steps';

describe('the modules', () => {
  it('leave out a deactivated one', async () => {
    const server = await startTestServer();
    server.seed.modules.expiredStock.active = false;

    await renderApp({ server, signedInAs: 'operator' });

    expect(screen.getByRole('button', { name: 'Damaged pallet' })).toBeOnTheScreen();
    expect(screen.queryByText('Expired stock')).not.toBeOnTheScreen();
  });

  it('include a new one after a pull', async () => {
    const { server } = await renderApp({ signedInAs: 'operator' });
    createServerModule(server, 'Near miss', []);

    pullToRefresh();

    expect(await screen.findByRole('button', { name: 'Near miss' })).toBeOnTheScreen();
  });

  it('replace the empty state once the operator has a site', async () => {
    const server = await startTestServer();
    const { users, sites } = server.seed;
    users.operator.siteIds = [];
    const app = await renderApp({ server, signedInAs: 'operator', isOffline: true });
    await screen.findByText('No site yet, ask your administrator');
    users.operator.siteIds = [sites.north.id];

    app.goOnline();

    expect(await screen.findByRole('button', { name: 'Damaged pallet' })).toBeOnTheScreen();
  });
});

it('shows no site picker to an operator with one site', async () => {
  await renderApp({ signedInAs: 'operator' });

  expect(screen.getByText('North warehouse')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Site/ })).not.toBeOnTheScreen();
});

describe('the sync badge', () => {
  it('counts reports, not their photos', async () => {
    const app = await renderApp({ signedInAs: 'operator', isOffline: true });

    await app.saveReport({ photoCount: 2 });
    await app.saveReport();

    expect(await screen.findByRole('button', { name: '2 not sent' })).toBeOnTheScreen();
  });

  it('says that all is sent after reconnecting', async () => {
    const app = await renderApp({ signedInAs: 'operator', isOffline: true });
    await app.saveReport();
    await screen.findByText('1 not sent');

    app.goOnline();

    expect(await screen.findByRole('button', { name: 'All sent' })).toBeOnTheScreen();
  });

  it('opens My reports', async () => {
    await renderApp({ signedInAs: 'operator' });

    await pressButton('All sent');

    expect(await screen.findByRole('heading', { name: 'No reports yet' })).toBeOnTheScreen();
  });
});
