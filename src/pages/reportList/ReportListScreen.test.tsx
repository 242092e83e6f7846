import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, ActionSheetIOS, Platform } from 'react-native';
import { createServerReport, startTestServer } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  fillInput,
  pressButton,
  pressRadio,
  pullToRefresh,
  selectOption,
} from '../../../dev/testing/steps';

/** Each report differs from PO-1 in one filtered property. */
async function openList() {
  const server = await startTestServer();
  const { sites, modules } = server.seed;
  createServerReport(server, { reference: 'PO-1' });
  createServerReport(server, { reference: 'PO-2', site: sites.south });
  createServerReport(server, { reference: 'PO-3', module: modules.expiredStock });
  createServerReport(server, { reference: 'PO-4', status: 'resolved' });
  createServerReport(server, { reference: 'PO-5', createdAt: new Date(2025, 2, 14).toISOString() });
  const app = await renderApp({ server, signedInAs: 'reviewer' });
  await screen.findByText(/PO-5/);
  return app;
}

function listReferences() {
  const references = ['PO-1', 'PO-2', 'PO-3', 'PO-4', 'PO-5'];
  return references.filter((reference) => screen.queryByText(reference, { exact: false }));
}

describe('the filters', () => {
  it.each([
    ['Site', 'South factory', 'PO-2'],
    ['Module', 'Expired stock', 'PO-3'],
    ['Status', 'Resolved', 'PO-4'],
  ])('narrow the list by %s', async (filterName, optionName, expectedReference) => {
    const app = await openList();

    await selectOption(filterName, optionName);

    await app.waitForQueries();
    await waitFor(() => expect(listReferences()).toEqual([expectedReference]));
  });

  it('include the last day of a date range', async () => {
    const app = await openList();
    await pressButton('Date');
    await pressButton('To');
    await app.pickDate('2025-03-14');

    await pressButton('Show reports');

    await app.waitForQueries();
    await waitFor(() => expect(listReferences()).toEqual(['PO-5']));
  });

  it('reject a date range that ends before it starts', async () => {
    const app = await openList();
    await pressButton('Date');
    await pressButton('From');
    await app.pickDate('2025-03-14');

    await pressButton('To');
    await app.pickDate('2025-03-13');

    expect(screen.getByText('Choose a day on or after the first one')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show reports' })).toBeDisabled();
  });

  if (Platform.OS === 'ios') {
    it('open as an action sheet under VoiceOver', async () => {
      await openList();
      jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
      jest
        .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
        .mockImplementationOnce(({ options }, onSelect) => onSelect(options.indexOf('Resolved')));

      await pressButton('Status');

      expect(await screen.findByRole('button', { name: 'Status: Resolved' })).toBeOnTheScreen();
    });
  }
});

describe('the search', () => {
  it('finds a report by its number', async () => {
    await openList();

    await fillInput('Search reference', '#1003');

    await waitFor(() => expect(listReferences()).toEqual(['PO-3']));
  });

  it('offers to drop the filters that narrow it', async () => {
    await openList();
    await selectOption('Status', 'Resolved');
    await fillInput('Search reference', 'po-2');
    await screen.findByText('No reports match');

    await pressButton('Search all');

    await waitFor(() => expect(listReferences()).toEqual(['PO-2']));
  });
});

describe('offline', () => {
  it('filters the cached reports', async () => {
    const app = await openList();
    app.goOffline();

    await selectOption('Status', 'Resolved');

    await waitFor(() => expect(listReferences()).toEqual(['PO-4']));
    expect(screen.getByText(/^Offline – data as of/)).toBeOnTheScreen();
  });

  it('says that an empty search covered only saved data', async () => {
    const app = await openList();
    app.goOffline();

    await fillInput('Search reference', 'PO-9');

    expect(await screen.findByText(/^Only saved data was searched/)).toBeOnTheScreen();
  });

  it('disables the export', async () => {
    await renderApp({ signedInAs: 'reviewer', isOffline: true });

    await pressButton('Export');

    expect(screen.getByRole('button', { name: 'Export and share' })).toBeDisabled();
  });
});

it('shows a new report after a pull', async () => {
  const { server } = await renderApp({ signedInAs: 'reviewer' });
  createServerReport(server, { reference: 'PO-1' });

  pullToRefresh();

  expect(await screen.findByText(/PO-1/)).toBeOnTheScreen();
});

it('loads on Retry after a server error', async () => {
  const server = await startTestServer();
  createServerReport(server, { reference: 'PO-1' });
  server.faults.addFault('internal_error', { match: /^GET \/reports/, count: 1 });
  await renderApp({ server, signedInAs: 'reviewer' });

  await pressButton('Retry');

  expect(await screen.findByText(/PO-1/)).toBeOnTheScreen();
});

it('keeps the email hint dismissed after a restart', async () => {
  const app = await renderApp({ signedInAs: 'reviewer' });
  await pressButton('Dismiss the email hint');
  await screen.findByText('No reports yet');

  await app.restartApp();

  await screen.findByText('No reports yet');
  expect(screen.queryByText('Get reports by email')).not.toBeOnTheScreen();
});

it('passes the chosen export format to the share sheet', async () => {
  const { adapters } = await renderApp({ signedInAs: 'reviewer' });
  await pressButton('Export');
  await pressRadio('CSV');

  await pressButton('Export and share');

  await waitFor(() =>
    expect(adapters.sharing.sharedFiles).toEqual([
      { fileUri: expect.stringMatching(/reports-[\d-]+\.csv$/), mimeType: 'text/csv' },
    ]),
  );
});
