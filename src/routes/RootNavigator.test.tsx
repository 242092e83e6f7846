import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { createServerReport, startTestServer } from '../../dev/testing/factories';
import { renderApp } from '../../dev/testing/renderApp';
import { fillInput, goBack, pressButton } from '../../dev/testing/steps';
import { expectConsoleMessage } from '../../dev/testing/testLifecycle';

afterEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

describe('a report link', () => {
  it('that launches the app leaves the list behind the report', async () => {
    const server = await startTestServer();
    const { id } = createServerReport(server);
    jest.mocked(Linking.getInitialURL).mockResolvedValue(`floortag://reports/${id}`);
    await renderApp({ server, signedInAs: 'reviewer' });
    await screen.findByText('History');

    await goBack();

    expect(screen.getByRole('heading', { name: 'Reports' })).toBeOnTheScreen();
  });

  it('says when its report is not available', async () => {
    const app = await renderApp({ signedInAs: 'reviewer' });

    app.openLink(`floortag://reports/${randomUUID()}`);

    expect(await screen.findByText('Report not available')).toBeOnTheScreen();
  });

  it('releases the camera of the form that it covers', async () => {
    const app = await renderApp({ signedInAs: 'operator' });
    await pressButton('Expired stock');
    await pressButton('Scan Item barcode');
    await app.waitForScanner();

    app.openLink(`floortag://reports/${randomUUID()}`);

    expect(app.adapters.camera.scannerProps).toBeNull();
  });
});

it('keeps an open form when the user’s role changes', async () => {
  const app = await renderApp({ signedInAs: 'operator' });
  await pressButton('Expired stock');
  await fillInput('Reference', 'PO-7');
  app.server.seed.users.operator.role = 'reviewer';

  app.returnToForeground();

  await screen.findByText('Overview', { includeHiddenElements: true });
  expect(screen.getByLabelText('Reference')).toHaveDisplayValue('PO-7');
});

describe('reopening after a rendering error', () => {
  async function renderAppWithBrokenScanner() {
    expectConsoleMessage(/Injected rendering error/);
    const app = await renderApp({ signedInAs: 'operator' });
    app.adapters.camera.ScannerView = () => {
      throw new Error('Injected rendering error');
    };
  }

  it('keeps the draft', async () => {
    await renderAppWithBrokenScanner();
    await pressButton('Expired stock');
    await fillInput('Reference', 'PO-7');
    await pressButton('Scan Item barcode');

    await pressButton('Reopen Floortag');

    expect(await screen.findByRole('button', { name: 'Expired stock, draft' })).toBeOnTheScreen();
  });

  it('does not follow the launch link again', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(`floortag://reports/${randomUUID()}`);
    await renderAppWithBrokenScanner();
    await goBack();
    await pressButton('Scan');

    await pressButton('Reopen Floortag');

    expect(await screen.findByRole('heading', { name: 'What happened?' })).toBeVisible();
  });
});
