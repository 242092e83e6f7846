import { screen } from '@testing-library/react-native';
import { createServerReport, startTestServer } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  openTab,
  performAccessibilityAction,
  pressButton,
  selectOption,
} from '../../../dev/testing/steps';

async function openOverview() {
  const server = await startTestServer();
  createServerReport(server, { reference: 'PO-1' });
  createServerReport(server, { reference: 'PO-2', site: server.seed.sites.south });
  createServerReport(server, { reference: 'PO-3', status: 'in_progress' });
  const app = await renderApp({ server, signedInAs: 'reviewer' });
  await openTab('Overview');
  await screen.findByLabelText('Open: 2');
  return app;
}

it('counts the selected site only', async () => {
  await openOverview();

  await selectOption('Site', 'South factory');

  expect(await screen.findByRole('button', { name: 'Open: 1' })).toBeOnTheScreen();
});

it('opens the reports behind a figure', async () => {
  await openOverview();

  await pressButton('In progress: 1');

  expect(await screen.findByText(/PO-\d/)).toHaveTextContent(/PO-3/);
});

it('lets a screen reader step through the days of the chart', async () => {
  await openOverview();
  const chart = screen.getByRole('adjustable', { name: 'Reports per day' });

  performAccessibilityAction(chart, 'decrement');

  expect(chart).toHaveAccessibilityValue({ text: 'Yesterday: 0 reports' });
});

it('shows the cached figures after an offline restart', async () => {
  const app = await openOverview();
  app.goOffline();

  await app.restartApp();
  await openTab('Overview');

  expect(await screen.findByRole('button', { name: 'Open: 2' })).toBeOnTheScreen();
  expect(screen.getByText(/^Offline – data as of/)).toBeOnTheScreen();
});

it('names the selected period when it has no reports', async () => {
  await renderApp({ signedInAs: 'reviewer' });
  await openTab('Overview');

  await selectOption('Period: 14 days', '7 days');

  expect(await screen.findByText('No reports in 7 days')).toBeOnTheScreen();
});

it('loads on Retry after a server error', async () => {
  const { server } = await renderApp({ signedInAs: 'reviewer' });
  server.faults.addFault('internal_error', { match: /^GET \/overview\?/, count: 1 });
  await openTab('Overview');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Open: 0' })).toBeOnTheScreen();
});
