import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { openTab, pressButton, pressRadio, pressSwitch } from '../../../dev/testing/steps';

async function openEmails() {
  const app = await renderApp({ signedInAs: 'reviewer' });
  await openTab('Emails');
  return app;
}

function getPreferences({ server, session }) {
  return server.database.preferencesByUserId.get(session.userId);
}

it('subscribes to a module at the selected site only', async () => {
  const app = await openEmails();
  const { sites, modules } = app.server.seed;
  await pressRadio('South factory');

  await pressSwitch('Expired stock');

  await waitFor(() =>
    expect(getPreferences(app).subscriptions).toEqual([
      { siteId: sites.south.id, moduleId: modules.expiredStock.id },
    ]),
  );
});

it('subscribes to all modules of a site with one toggle', async () => {
  const app = await openEmails();

  await pressSwitch('Every new report at North warehouse');

  await waitFor(() => expect(getPreferences(app).subscriptions).toHaveLength(2));
  expect(screen.getByRole('switch', { name: 'Damaged pallet' })).toBeChecked();
});

it('rolls a toggle back when its change fails', async () => {
  const { server } = await openEmails();
  server.faults.addFault('internal_error', { match: /^PUT \/preferences/ });

  await pressSwitch('Damaged pallet');

  await screen.findByText('Change not saved');
  expect(screen.getByRole('switch', { name: 'Damaged pallet' })).not.toBeChecked();
});

it('disables the toggles offline', async () => {
  const app = await openEmails();

  app.goOffline();

  expect(await screen.findByText(/^Connection needed/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { disabled: false })).not.toBeOnTheScreen();
});

it('lets an admin turn on status emails from Account', async () => {
  const app = await renderApp({ signedInAs: 'admin' });
  await openTab('Account');
  await pressButton('Emails');

  await pressSwitch('Status changes');

  await waitFor(() => expect(getPreferences(app).onStatus).toBe(true));
});
