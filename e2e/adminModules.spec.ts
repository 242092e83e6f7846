import {
  changeServerModule,
  findServerModule,
  openManage,
  startFieldDrag,
} from './support/adminSteps';
import { expect, test } from './support/fixtures';
import { sendReport } from './support/reviewData';

test("acceptance 2: a new module appears on the operator's Home after a refresh", async ({
  app,
  otherApp,
}) => {
  const { operator } = await openManage(app, 'modules', async (client) => {
    const { data: modules } = await client.get('/admin/modules');
    await Promise.all(modules.map(({ id }) => client.delete(`/admin/modules/${id}`)));
  });
  await otherApp.signIn(operator);
  await expect(otherApp.getByText('No module yet, ask your administrator')).toBeVisible();

  await app.pressButton('New module');
  await app.pressButton('Blank module');
  await app.getInput('Module name').fill('Damaged pallet');
  await app.pressButton('Add field');
  await app.getInput('Label').fill('Damage');
  await app.chooseOption('Choice');
  await app.getByRole('switch', 'Required').click();
  await app.getInput('Option 1').fill('Crushed');
  await app.getInput('Option 2').fill('Torn');
  await app.pressButton('Add option');
  await app.getInput('Option 3').fill('Wet');
  await app.pressButton('Add field');
  await expect(app.getByText('Choice · 3 options · Required')).toBeVisible();
  await app.pressButton('Add field');
  await app.getInput('Label').fill('Photos');
  await app.chooseOption('Photos');
  await app.pressButton('Add field');
  await app.pressButton('Save module');
  await expect(app.getByText('2 fields · 0 reports')).toBeVisible();

  await otherApp.pressButton('Refresh');
  await otherApp.pressButton('Damaged pallet');
  await expect(otherApp.page.getByRole('radio')).toHaveText(['Crushed', 'Torn', 'Wet']);
  await expect(otherApp.getByText('Required')).toBeVisible();
  await expect(otherApp.getByRole('button', 'Camera')).toBeVisible();
});

test('the toggle in the list deactivates a module', async ({ app }) => {
  const { client } = await openManage(app, 'modules');

  await app.getByRole('switch', 'Near miss active').click();

  await expect.poll(() => findServerModule(client, 'Near miss')).toMatchObject({ active: false });
  await expect(app.getByRole('button', /^Near miss/)).toContainText('Hidden from operators');
});

test.describe('in the editor of a saved module', () => {
  let company;

  test.beforeEach(async ({ app }) => {
    company = await openManage(app, 'modules');
    await app.pressButton(/^Damaged pallet/);
  });

  test('a mouse drag reorders the fields in a new version', async ({ app }) => {
    const { version } = await findServerModule(company.client, 'Damaged pallet');

    await startFieldDrag(app, /^Photos/, /^Cartons affected/);
    await app.page.mouse.up();
    await expect(app.getByText(/^Saving creates version/)).toBeVisible();
    await app.pressButton('Save module');

    await expect(app.getByText('Module saved')).toBeVisible();
    const module = await findServerModule(company.client, 'Damaged pallet');
    expect(module.version).toBe(version + 1);
    expect(module.fields.map(({ label }) => label)).toEqual([
      'Damage',
      'Photos',
      'Cartons affected',
      'Can it still ship?',
      'Note',
    ]);
  });

  test('an earlier report keeps the answer of a removed field', async ({ app }) => {
    await sendReport(company.operator, {
      reference: 'PO-77',
      valuesByLabel: { Note: 'Top layer only' },
    });

    await app.pressButton(/^Note/);
    await app.pressButton('Remove');
    await app.pressButton('Remove field');
    await app.pressButton('Save module');

    await app.openTab('Reports');
    await app.pressButton(/PO-77/);
    await expect(app.getByText(/Note.*\(removed field\)/)).toBeVisible();
    await expect(app.getByText('Top layer only')).toBeVisible();
  });

  test('a module without reports is deleted', async ({ app }) => {
    await app.pressButton('Delete module');
    await app.pressButton('Delete for everyone');

    await expect(app.getByRole('button', /^Picking error/)).toBeVisible();
    await expect(app.getByRole('button', /^Damaged pallet/)).toBeHidden();
  });

  test('deleting a module whose first report has just arrived offers to deactivate it', async ({
    app,
  }) => {
    await app.pressButton('Delete module');
    await sendReport(company.operator);

    await app.pressButton('Delete for everyone');
    await app.pressButton('Deactivate module');

    await expect(app.getByRole('switch', 'Damaged pallet active')).not.toBeChecked();
  });

  test('a change made offline is kept, and can be saved after reconnecting', async ({ app }) => {
    await app.setOffline(true);
    await app.getInput('Module name').fill('Broken pallet');
    await app.pressButton('Save module');
    await expect(app.getByText(/^Connection needed/)).toBeVisible();

    await app.setOffline(false);
    await app.pressButton('Save module');

    await expect(app.getByRole('button', /^Broken pallet/)).toBeVisible();
  });

  test.describe('after another admin saved first', () => {
    test.beforeEach(async ({ app }) => {
      await app.getInput('Module name').fill('Broken pallet');
      await changeServerModule(company.client, 'Damaged pallet', { name: 'Pallet damage' });
      await app.pressButton('Save module');
    });

    test('the input is kept', async ({ app }) => {
      await app.pressButton('Keep editing');

      await expect(app.getByText('Another administrator saved this module first')).toBeVisible();
      await expect(app.getInput('Module name')).toHaveValue('Broken pallet');
    });

    test("the input can replace the other admin's changes", async ({ app }) => {
      await app.pressButton('Replace theirs with mine');

      await expect(app.getByRole('button', /^Broken pallet/)).toBeVisible();
    });

    test("the other admin's changes can be loaded", async ({ app }) => {
      await app.pressButton('Discard mine and load theirs');

      await expect(app.getInput('Module name')).toHaveValue('Pallet damage');
    });
  });
});
