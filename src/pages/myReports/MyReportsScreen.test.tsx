import { screen } from '@testing-library/react-native';
import { createServerReport, startTestServer } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { openTab, pressButton, pullToRefresh } from '../../../dev/testing/steps';

async function openMyReports(server) {
  const app = await renderApp({ server, signedInAs: 'operator' });
  await openTab('My reports');
  return app;
}

async function saveRejectedReport() {
  const app = await openMyReports();
  app.server.faults.addFault('validation_failed', { match: /^PUT \/reports/, count: 1 });
  await app.saveReport();
}

it('lists unsent reports together with those on the server', async () => {
  const server = await startTestServer();
  createServerReport(server, { reference: 'PO-7' });
  const app = await openMyReports(server);
  app.goOffline();

  await app.saveReport({ reference: 'PO-8' });

  expect(await screen.findByRole('button', { name: /PO-8/ })).toHaveTextContent(/Pending/);
  expect(screen.getByRole('button', { name: /PO-7/ })).toHaveTextContent(/Synced/);
});

it('lists a report once while it is both on the server and in the outbox', async () => {
  const app = await openMyReports();
  app.server.faults.holdRequests({ match: /^PUT .*\/photos\// });
  await app.saveReport({ reference: 'PO-7', photoCount: 1 });
  await screen.findByText(/#1001/);
  await app.waitForQueries();
  createServerReport(app.server, { reference: 'PO-8' });

  pullToRefresh();

  await screen.findByText(/PO-8/);
  expect(screen.getAllByRole('button', { name: /PO-7/ })).toHaveLength(1);
});

it('shows which photo is uploading', async () => {
  const app = await openMyReports();
  app.server.faults.holdRequests({ match: /^PUT .*\/photos\// });

  await app.saveReport({ photoCount: 2 });

  expect(await screen.findByText('Photo 1 of 2')).toBeOnTheScreen();
});

it('gives the reason for a failure in the user’s words', async () => {
  await saveRejectedReport();

  expect(await screen.findByText('The server did not accept a value')).toBeOnTheScreen();
});

it('sends a failed report on Retry', async () => {
  await saveRejectedReport();

  await pressButton('Retry');

  expect(await screen.findByText(/#1001.*Synced/)).toBeOnTheScreen();
});

it('shows sent reports after an offline restart', async () => {
  const server = await startTestServer();
  createServerReport(server, { reference: 'PO-7' });
  const app = await openMyReports(server);
  app.goOffline();

  await app.restartApp();
  await openTab('My reports');

  expect(await screen.findByRole('button', { name: /PO-7/ })).toBeOnTheScreen();
});
