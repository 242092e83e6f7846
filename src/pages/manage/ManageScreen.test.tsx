import { screen } from '@testing-library/react-native';
import { createField, createServerModule, startTestServer } from '../../../dev/testing/factories';
import { setDeviceLocale } from '../../../dev/testing/fakeLocalization';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  dismissSheet,
  fillInput,
  goBack,
  openTab,
  performAccessibilityAction,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../../../dev/testing/steps';

async function openSection(sectionName, server) {
  const app = await renderApp({ server, signedInAs: 'admin' });
  await openTab('Manage');
  await pressRadio(sectionName);
  return app;
}

describe('the module editor', () => {
  const FIELDS = [createField('Carrier', 'text', { required: true }), createField('Dock', 'text')];

  async function openEditor(fields = FIELDS) {
    const server = await startTestServer();
    const module = createServerModule(server, 'Incident', fields);
    const app = await openSection('Modules', server);
    await pressButton('Incident');
    await app.waitForQueries();
    return { database: server.database, module };
  }

  async function startField(kindName) {
    await openEditor([]);
    await pressButton('Add field');
    await fillInput('Label', 'Cause');
    await pressRadio(kindName);
  }

  it('creates a module from a template', async () => {
    const { server } = await openSection('Modules');
    await pressButton('New module');
    await pressButton('Near miss');

    await pressButton('Save module');

    await screen.findByText('Module saved');
    expect([...server.database.modules.values()].at(-1)).toMatchObject({
      name: 'Near miss',
      fields: expect.arrayContaining([expect.objectContaining({ label: 'Hazard' })]),
    });
  });

  it('rejects a name above 40 characters', async () => {
    await openEditor([]);
    await fillInput('Module name', 'a'.repeat(41));

    await pressButton('Save module');

    expect(await screen.findByText('At most 40 characters, this has 41')).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter at least 2 options'],
    ['JAM', 'This option is already in the list'],
  ])('rejects the options "Jam" and "%s"', async (secondOption, expectedMessage) => {
    await startField('Choice');
    await fillInput('Option 1', 'Jam');
    await fillInput('Option 2', secondOption);

    await pressButton('Add field');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('offers no option beyond 30', async () => {
    const options = Array.from({ length: 30 }, (_, index) => `Dock ${index}`);
    await openEditor([createField('Dock', 'choice', { options })]);

    await pressButton('Dock');

    expect(screen.getByText('A choice holds at most 30 options')).toBeOnTheScreen();
    expect(screen.queryByText('Add option')).not.toBeOnTheScreen();
  });

  it('offers no field beyond 50', async () => {
    await openEditor(
      Array.from({ length: 50 }, (_, index) => createField(`Dock ${index}`, 'text')),
    );

    expect(screen.getByText('A module holds at most 50 fields')).toBeOnTheScreen();
    expect(screen.queryByText('Add field')).not.toBeOnTheScreen();
  });

  it('rejects a minimum above the maximum', async () => {
    await startField('Number');
    await fillInput('Minimum', '10');
    await fillInput('Maximum', '9');

    await pressButton('Add field');

    expect(await screen.findByText('Must not be above the maximum')).toBeOnTheScreen();
  });

  it.each([
    ['moveUp', 'Dock'],
    ['moveDown', 'Carrier'],
  ])('reorders the fields with the accessibility action %s', async (actionName, fieldLabel) => {
    const { database, module } = await openEditor();

    performAccessibilityAction(screen.getByRole('button', { name: fieldLabel }), actionName);
    await pressButton('Save module');

    await screen.findByText('Module saved');
    const { fields } = database.modules.get(module.id);
    expect(fields.map(({ label }) => label)).toEqual(['Dock', 'Carrier']);
  });

  it('previews the operator’s form with its validation', async () => {
    await openEditor();
    await pressButton('Preview');

    await pressButton('Check answers');

    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  });

  it('closes with unsaved changes only after a confirmation', async () => {
    await openEditor([]);
    await fillInput('Module name', 'Spill');

    await goBack();
    await pressButton('Discard changes');

    expect(await screen.findByRole('button', { name: 'Incident' })).toBeOnTheScreen();
  });

  it('does not overwrite a change that another admin saved first', async () => {
    const { database, module } = await openEditor([]);
    await fillInput('Module name', 'Spill');
    database.saveModule({ ...module, name: 'Leak' }, module.id);

    await pressButton('Save module');

    expect(await screen.findByText('Another administrator saved first')).toBeOnTheScreen();
    expect(database.modules.get(module.id).name).toBe('Leak');
  });
});

describe('users', () => {
  async function fillInvitation(name = 'Lea Roth') {
    const app = await openSection('Users');
    await pressButton('Invite a user');
    await fillInput('Name', name);
    await fillInput('Email', 'lea@example.com');
    return app;
  }

  it('are found whatever the case and accents of the search', async () => {
    await openSection('Users');
    await screen.findByText('Sam Okoro');

    await fillInput('Search name or email', 'INÊS');

    expect(screen.getByText('Ines Duarte')).toBeOnTheScreen();
    expect(screen.queryByText('Sam Okoro')).not.toBeOnTheScreen();
  });

  it('need a site to be invited as an operator', async () => {
    await fillInvitation();

    await pressButton('Send invitation');

    expect(await screen.findByText('Choose at least one site')).toBeOnTheScreen();
  });

  it('cannot have a name above 60 characters', async () => {
    await fillInvitation('a'.repeat(61));

    await pressButton('Send invitation');

    expect(await screen.findByText('At most 60 characters, this has 61')).toBeOnTheScreen();
  });

  it('pass their role and sites on to the next invitation', async () => {
    await fillInvitation();
    await pressRadio('Reviewer');
    await pressCheckbox('South factory');
    await pressButton('Send invitation');

    await pressButton('Invite another');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
    expect(screen.getByRole('radio', { name: 'Reviewer' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'South factory' })).toBeChecked();
  });

  it('are invited with the input that was kept while offline', async () => {
    const app = await fillInvitation();
    await pressCheckbox('South factory');
    app.goOffline();
    await pressButton('Send invitation');
    await app.server.waitForRequests(/^POST \/users\/invite/);
    await screen.findByText(/^Connection needed\./);

    app.goOnline();
    await pressButton('Send invitation');

    expect(await screen.findByText(/^Lea Roth can open the email/)).toBeOnTheScreen();
  });

  it('can be reactivated after a deactivation', async () => {
    const { server } = await openSection('Users');
    await pressButton('Sam Okoro');
    await pressButton('Deactivate');
    await pressButton('Deactivate account');

    await pressButton('Reactivate');

    await screen.findByText('Account reactivated');
    expect(server.seed.users.operator.active).toBe(true);
  });
});

describe('a site', () => {
  async function fillNewSite(name) {
    const app = await openSection('Sites');
    await pressButton('New site');
    await fillInput('Name', name);
    return app;
  }

  it('gets the time zone of the admin’s phone', async () => {
    setDeviceLocale({ timeZone: 'America/New_York' });
    await fillNewSite('East depot');

    await pressButton('Add site');

    const row = await screen.findByRole('button', { name: 'East depot' });
    expect(row).toHaveTextContent(/New York/);
  });

  it.each([
    ['Another site has this name', 'north warehouse'],
    ['At most 60 characters, this has 61', 'a'.repeat(61)],
  ])('is rejected with "%s"', async (expectedMessage, name) => {
    await fillNewSite(name);

    await pressButton('Add site');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps its typed name when the sheet is dismissed by mistake', async () => {
    await fillNewSite('East depot');

    dismissSheet('Add a site');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('East depot');
  });

  it('names the users whom its deletion leaves without a site', async () => {
    await openSection('Sites');
    await pressButton('North warehouse');

    await pressButton('Delete');

    expect(
      await screen.findByText(/Ines Duarte and Sam Okoro will have no site left/),
    ).toBeOnTheScreen();
  });
});
