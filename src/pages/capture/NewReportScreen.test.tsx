import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import {
  createField,
  createServerModule,
  createSourceImage,
  startTestServer,
} from '../../../dev/testing/factories';
import { setDeviceLocale } from '../../../dev/testing/fakeLocalization';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  fillInput,
  goBack,
  openTab,
  pressButton,
  pressRadio,
  scanWithKeyboard,
  selectOption,
} from '../../../dev/testing/steps';
import { expectConsoleMessage } from '../../../dev/testing/testLifecycle';

const PALLET_NUMBER = '340123450000000017';
const NOTE = createField('Note', 'text');
const WEIGHT = createField('Weight', 'number', { required: true, min: 0, max: 9999 });
const DAMAGE = createField('Damage', 'choice', { options: ['Crushed', 'Torn'] });
const USE_BY = createField('Use by', 'date');
const CAN_SHIP = createField('Can it ship?', 'yesno', { required: true });
const ITEM = createField('Item', 'barcode');
const PHOTOS = createField('Photos', 'photos');

/** Opens the form of a module named "Incident" that has `fields`. */
async function openForm(...fields) {
  const server = await startTestServer();
  createServerModule(server, 'Incident', fields);
  const app = await renderApp({ server, signedInAs: 'operator' });
  await pressButton('Incident');
  return app;
}

/** Returns the server's reports once the saved one has arrived. */
async function saveAndSync(app) {
  await pressButton('Save report');
  await screen.findByText('Saved');
  await app.waitForEmptyOutbox();
  return app.server.database.listReports();
}

async function restartAndOpenDraft(app) {
  await app.session.drafts.waitForWrites();
  await app.restartApp();
  await pressButton('Incident, draft');
}

describe('saving', () => {
  beforeEach(() => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  });

  it('sends a value of each of the seven field kinds', async () => {
    const app = await openForm(NOTE, WEIGHT, DAMAGE, USE_BY, CAN_SHIP, ITEM, PHOTOS);
    await fillInput('Note', 'Dock 3');
    await pressButton('Increase Weight');
    await pressRadio('Torn');
    await pressButton('Use by');
    await app.pickDate('2027-03-28');
    await pressRadio('Yes');
    await pressButton('Scan Item');
    await app.presentBarcode('A-0042');
    await pressButton('Library');
    await screen.findByLabelText('View photo 1');

    const [report] = await saveAndSync(app);

    expect(report.values).toEqual({
      [NOTE.id]: 'Dock 3',
      [WEIGHT.id]: 1,
      [DAMAGE.id]: 'Torn',
      [USE_BY.id]: '2027-03-28',
      [CAN_SHIP.id]: true,
      [ITEM.id]: 'A-0042',
      [PHOTOS.id]: [report.photos[0].id],
    });
  });

  it('asks for each required field in the words of its kind', async () => {
    const fields = [NOTE, WEIGHT, DAMAGE, USE_BY, CAN_SHIP, ITEM, PHOTOS];
    await openForm(...fields.map((field) => ({ ...field, required: true })));

    await pressButton('Save report');

    const alerts = await screen.findAllByRole('alert');
    expect(alerts.map(({ props }) => props.children)).toEqual([
      'Fill this in',
      'Enter a number',
      'Choose one',
      'Choose a date',
      'Choose Yes or No',
      'Scan or type a code',
      'Add a photo',
    ]);
  });

  it('announces an error to screen readers', async () => {
    await openForm(WEIGHT);
    await fillInput('Weight', '-1');

    await pressButton('Save report');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter 0 to 9999'),
    );
  });

  it('accepts 0 and No in required fields', async () => {
    const app = await openForm(WEIGHT, CAN_SHIP);
    await fillInput('Weight', '0');
    await pressRadio('No');

    const [report] = await saveAndSync(app);

    expect(report.values).toEqual({ [WEIGHT.id]: 0, [CAN_SHIP.id]: false });
  });

  it('happens once after a double press', async () => {
    const app = await openForm(NOTE);
    const saveButton = screen.getByRole('button', { name: 'Save report' });

    // Both presses arrive before the render that disables the button.
    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByText('Saved');
    await app.waitForEmptyOutbox();
    expect(app.server.listRequests(/^PUT \/reports/)).toHaveLength(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
  });

  it('keeps the form and says why when storage fails', async () => {
    expectConsoleMessage(/Writing to the outbox failed/);
    const app = await openForm(NOTE);
    await fillInput('Note', 'Dock 3');
    app.adapters.storage.failingWriteKeys = /:outbox:/;

    await pressButton('Save report');

    expect(await screen.findByText(/Free some space and try again/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dock 3');
  });

  it('does not leave "Saved" above the next form', async () => {
    const app = await openForm(NOTE);
    await saveAndSync(app);

    await pressButton('Incident');

    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });

  it('offers the scanner for another report of the same module', async () => {
    const app = await openForm(NOTE);
    await pressButton('Save report');

    await pressButton('Report another');
    await app.presentBarcode('A-0042');

    expect(screen.getByRole('button', { name: 'Continue to Incident' })).toBeOnTheScreen();
  });
});

describe('a number', () => {
  it('keeps its decimal comma through a save, an edit and a second save', async () => {
    setDeviceLocale({ decimalSeparator: ',' });
    const app = await openForm(WEIGHT, NOTE);
    await fillInput('Weight', '12,5');
    const [report] = await saveAndSync(app);
    await openTab('My reports');
    await pressButton('Incident');
    await pressButton('Edit');
    await screen.findByDisplayValue('12,5');

    await fillInput('Note', 'Weighed again');
    await pressButton('Save changes');

    await waitFor(() => expect(report.revision).toBe(2));
    expect(report.values[WEIGHT.id]).toBe(12.5);
  });

  it.each([
    ['1.2.3', 'Enter a number, like 12 or 12,5'],
    ['8-3', 'Enter a number, like 12 or 12,5'],
    ['1.234', 'Write 1234 or 1,234'],
  ])('typed as %s in a French locale shows "%s"', async (text, expectedMessage) => {
    setDeviceLocale({ decimalSeparator: ',' });
    await openForm(WEIGHT);
    await fillInput('Weight', text);

    await pressButton('Save report');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue(text);
  });

  it('that may be negative gets a keyboard with a minus sign', async () => {
    await openForm(createField('Temperature', 'number', { min: -80 }));

    expect(screen.getByLabelText('Temperature')).toHaveProp(
      'keyboardType',
      Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
    );
  });
});

describe('a code', () => {
  it('from a keyboard scanner fills the reference with the pallet number', async () => {
    await openForm(NOTE);

    await scanWithKeyboard('Reference', `]C100${PALLET_NUMBER}`);

    expect(screen.getByLabelText('Reference')).toHaveDisplayValue(PALLET_NUMBER);
  });

  it('from a keyboard scanner stays focused and selected, so that the next one replaces it', async () => {
    await openForm(NOTE);

    await scanWithKeyboard('Reference', 'A-0042');

    expect(screen.getByLabelText('Reference').props).toMatchObject({
      submitBehavior: 'submit',
      selection: { start: 0, end: 6 },
    });
  });

  it.each(['Reference', 'Item'])('that ends with Enter in %s does not save', async (label) => {
    const app = await openForm(ITEM);

    await scanWithKeyboard(label, 'A-0042');

    await restartAndOpenDraft(app);
    expect(screen.getByLabelText(label)).toHaveDisplayValue('A-0042');
    expect(app.server.database.listReports()).toEqual([]);
  });

  it('loses its label values when the reference is retyped', async () => {
    const app = await openForm(NOTE);
    await scanWithKeyboard('Reference', `]C100${PALLET_NUMBER}10L2611A`);

    await fillInput('Reference', 'PO-7');

    const [report] = await saveAndSync(app);
    expect([report.reference, report.labelValues]).toEqual(['PO-7', {}]);
  });

  it('with control characters syncs without U+0000 and with separate GS1 elements', async () => {
    const code = ']C110L26\u000011A\u001d3748';
    const app = await openForm(ITEM, NOTE);
    await pressButton('Scan Item');
    await app.presentBarcode(code);
    await fillInput('Note', code);

    const [report] = await saveAndSync(app);

    expect(report.values).toEqual({
      [ITEM.id]: '(10)L2611A(37)48',
      [NOTE.id]: ']C110L2611A\u001d3748',
    });
  });
});

describe('photos', () => {
  it('stay in the form on going back from the camera', async () => {
    await openForm(PHOTOS);
    await pressButton('Camera');
    await pressButton('Take a photo');
    await pressButton('Take a photo');
    await screen.findByText('2 of 6 photos');

    await goBack('Close');

    expect(await screen.findByLabelText('View photo 2')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Photo view')).not.toBeOnTheScreen();
  });

  it('disable the shutter at the sixth', async () => {
    const app = await openForm(PHOTOS);
    app.adapters.photoLibrary.selectedImages = Array.from({ length: 5 }, () => createSourceImage());
    await pressButton('Library');
    await screen.findByLabelText('View photo 5');
    await pressButton('Camera');

    await pressButton('Take a photo');

    await screen.findByLabelText('View photo 6');
    expect(screen.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
  });

  it('share the limit of 6 across fields', async () => {
    const app = await openForm(PHOTOS, createField('Paperwork', 'photos'));
    app.adapters.photoLibrary.selectedImages = Array.from({ length: 6 }, () => createSourceImage());

    fireEvent.press(screen.getAllByRole('button', { name: 'Library' })[0]);

    await screen.findByLabelText('View photo 6');
    expect(screen.queryByRole('button', { name: /Camera|Library/ })).not.toBeOnTheScreen();
  });

  it('are not sent once removed in the viewer', async () => {
    const app = await openForm(PHOTOS);
    await pressButton('Library');
    await pressButton('View photo 1');

    await pressButton('Remove photo');

    await saveAndSync(app);
    expect(app.server.database.photoFilesById.size).toBe(0);
  });

  it('come from the library while the camera is denied', async () => {
    const app = await openForm(PHOTOS);
    app.adapters.camera.permission = 'denied';
    await pressButton('Camera');
    await screen.findByText('Camera access off, enable it in Settings');

    await pressButton('Library');

    expect(await screen.findByLabelText('View photo 1')).toBeOnTheScreen();
  });

  it('lose the permission message once access is granted in Settings', async () => {
    const app = await openForm(PHOTOS);
    app.adapters.camera.permission = 'denied';
    await pressButton('Camera');
    await pressButton('Open');
    app.adapters.camera.permission = 'granted';

    app.returnToForeground();

    await waitFor(() => expect(screen.queryByText(/^Camera access off/)).not.toBeOnTheScreen());
  });

  it('that cannot be stored show a message', async () => {
    expectConsoleMessage(/Importing a photo failed/);
    const app = await openForm(PHOTOS);
    app.adapters.photoStorage.isFull = true;

    await pressButton('Library');

    expect(await screen.findByText('Photo not added')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  async function scanOverDraft() {
    const app = await openForm(NOTE);
    await fillInput('Reference', 'OLD-1');
    await fillInput('Note', 'Dock 3');
    await goBack();
    await pressButton('Scan');
    await app.presentBarcode('NEW-2');
    await pressButton('Incident');
  }

  it('survives process death while the camera is open', async () => {
    const app = await openForm(NOTE, WEIGHT, DAMAGE, PHOTOS);
    await fillInput('Note', 'Dock 3');
    await fillInput('Weight', '12');
    await pressRadio('Torn');
    await pressButton('Camera');
    await pressButton('Take a photo');
    await screen.findByLabelText('View photo 1');

    await restartAndOpenDraft(app);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dock 3');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('12');
    expect(screen.getByRole('radio', { name: 'Torn' })).toBeChecked();
    expect(screen.getByLabelText('View photo 1')).toBeOnTheScreen();
  });

  it('recovers the photo that was picked after process death', async () => {
    const app = await openForm(PHOTOS);
    const { photoLibrary } = app.adapters;
    photoLibrary.pickImages = () => new Promise(() => {});
    await pressButton('Library');
    photoLibrary.recoverableImages = [createSourceImage()];

    await restartAndOpenDraft(app);

    expect(await screen.findByLabelText('View photo 1')).toBeOnTheScreen();
  });

  it('is saved under its own version after the module has changed', async () => {
    const app = await renderApp({ signedInAs: 'operator' });
    const module = app.server.seed.modules.damagedPallet;
    await pressButton('Damaged pallet');
    await pressRadio('Torn');
    await app.session.drafts.waitForWrites();
    app.server.database.saveModule({ ...module, name: 'Incident', fields: [WEIGHT] }, module.id);
    await restartAndOpenDraft(app);

    const [report] = await saveAndSync(app);

    expect(report).toMatchObject({ moduleVersion: 1, firstChoice: 'Torn' });
  });

  it('is dropped once its report is saved', async () => {
    const app = await openForm(NOTE);
    await fillInput('Note', 'Dock 3');

    await saveAndSync(app);

    expect(screen.queryByLabelText('Incident, draft')).not.toBeOnTheScreen();
  });

  it('keeps its reference when the operator finishes it after a new scan', async () => {
    await scanOverDraft();

    await pressButton('Finish the draft');

    expect(screen.getByLabelText('Reference')).toHaveDisplayValue('OLD-1');
  });

  it('passes no answer to the new scan that replaces it', async () => {
    await scanOverDraft();

    await pressButton('Discard it and use the new scan');

    expect(screen.getByLabelText('Reference')).toHaveDisplayValue('NEW-2');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });
});

it('files a report at the last site used, also after a restart', async () => {
  const server = await startTestServer();
  server.seed.users.operator.siteIds.push(server.seed.sites.south.id);
  const app = await renderApp({ server, signedInAs: 'operator' });
  await pressButton('Expired stock');
  await selectOption('Site: North warehouse', 'South factory');
  await goBack();
  await app.restartApp();
  await pressButton('Expired stock');

  const [report] = await saveAndSync(app);

  expect(report.siteName).toBe('South factory');
});
