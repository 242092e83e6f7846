import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillInput, goBack, pressButton, pressRadio } from '../../../dev/testing/steps';

const PALLET_NUMBER = '340123450000000017';
const OTHER_PALLET_NUMBER = '337612040000482150';
const LOT = 'L2611A';
const CONTENTS_BARCODE = `]C102037612040051813748\u001d10${LOT}`;

async function openScanner(permission = 'granted') {
  const app = await renderApp({ signedInAs: 'operator' });
  app.adapters.camera.permission = permission;
  await pressButton('Scan');
  return app;
}

describe('a label', () => {
  it.each([
    ['with the prefix that Android reports', `]C100${PALLET_NUMBER}`],
    ['without a prefix', `00${PALLET_NUMBER}`],
  ])('%s opens the form with its pallet number', async (_description, barcode) => {
    const app = await openScanner();

    await app.presentBarcode(barcode);
    await pressButton('Damaged pallet');

    expect(await screen.findByLabelText('Reference')).toHaveDisplayValue(PALLET_NUMBER);
  });

  it('has its barcodes merged, however often the camera repeats them', async () => {
    const app = await openScanner();

    await app.presentBarcode(CONTENTS_BARCODE);
    await app.presentBarcode(`00${PALLET_NUMBER}`);
    await app.presentBarcode(CONTENTS_BARCODE);

    expect(screen.getByText('2 barcodes read')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: PALLET_NUMBER })).toBeChecked();
    expect(screen.getByRole('radio', { name: LOT })).not.toBeChecked();
  });

  it('can be filed under its lot', async () => {
    const app = await openScanner();
    await app.presentBarcode(`00${PALLET_NUMBER}`);
    await app.presentBarcode(CONTENTS_BARCODE);

    await pressRadio(LOT);
    await pressButton('Damaged pallet');

    expect(await screen.findByLabelText('Reference')).toHaveDisplayValue(LOT);
  });

  it('is kept when a barcode of another label comes into view', async () => {
    const app = await openScanner();
    await app.presentBarcode(`00${PALLET_NUMBER}`);

    await app.presentBarcode(`00${OTHER_PALLET_NUMBER}`);

    expect(screen.getByText('That barcode is from another label.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: PALLET_NUMBER })).toBeChecked();
  });

  it('is replaced by the other label on "Start again"', async () => {
    const app = await openScanner();
    await app.presentBarcode(`00${PALLET_NUMBER}`);
    await app.presentBarcode(CONTENTS_BARCODE);
    await app.presentBarcode(`00${OTHER_PALLET_NUMBER}`);

    await pressButton('Start again');

    expect(screen.getByRole('radio', { name: OTHER_PALLET_NUMBER })).toBeChecked();
    expect(screen.queryByText(LOT)).not.toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  async function typeReference(reference) {
    await pressButton('Type it instead');
    await fillInput('Order, lot or pallet number', reference);
    await pressButton('Continue');
  }

  it('leads to the form while the camera is denied', async () => {
    await openScanner('denied');

    await typeReference('000471');
    await pressButton('Damaged pallet');

    expect(await screen.findByLabelText('Reference')).toHaveDisplayValue('000471');
  });

  it('rejects a reference above 40 characters', async () => {
    await openScanner();

    await typeReference('A'.repeat(41));

    expect(await screen.findByText('At most 40 characters, this has 41')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it('offers Settings when access is denied', async () => {
    const app = await openScanner('denied');

    await pressButton('Open Settings');

    expect(app.adapters.camera.hasOpenedSettings).toBe(true);
  });

  it('starts once access is granted in Settings', async () => {
    const app = await openScanner('denied');
    await screen.findByText('Camera access off, enable it in Settings');

    app.adapters.camera.permission = 'granted';
    app.returnToForeground();

    expect(await screen.findByLabelText('Scanner view')).toBeOnTheScreen();
  });

  it('says that it did not start', async () => {
    const app = await openScanner();
    await app.waitForScanner();

    act(() => app.adapters.camera.scannerProps.onError());

    expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  });

  it('turns its torch on', async () => {
    const app = await openScanner();

    await pressButton('Turn the torch on');

    expect(app.adapters.camera.scannerProps.isTorchOn).toBe(true);
  });

  it('is released on going back', async () => {
    const app = await openScanner();
    await app.waitForScanner();

    await goBack('Close');

    expect(app.adapters.camera.scannerProps).toBeNull();
  });

  it('is released when a link opens a report over it', async () => {
    const app = await openScanner();
    const report = await app.saveReport();
    await app.waitForScanner();

    app.openLink(`floortag://reports/${report.id}`);

    expect(app.adapters.camera.scannerProps).toBeNull();
  });
});
