import { randomUUID } from 'node:crypto';
import { apiUrl } from '../support/addresses';
import { changeServerModule } from '../support/adminSteps';
import { failRequests, holdRequests } from '../support/apiFaults';
import { expect, test } from '../support/fixtures';
import { createApiClient, createCompany } from '../support/server';
import { captureScreen } from './captureScreen';

const LONG_MODULE_NAME = 'Temperature excursion on inbound trailer';
const LONG_LABEL = 'Which loading dock was the refrigerated trailer assigned to?';

test('a 40-character name, 30 options, a date and too much text', async ({ app }) => {
  const { admin, operator } = await createCompany('modules');
  const options = Array.from({ length: 30 }, (_, index) => `Dock ${index + 1}`);
  const fields = [
    { label: LONG_LABEL, kind: 'choice', options },
    { label: 'Delivery date', kind: 'date' },
    { label: 'Note', kind: 'text' },
  ].map((field) => ({ ...field, id: randomUUID(), required: true }));
  const client = await createApiClient(admin);
  await changeServerModule(client, 'Picking error', { name: LONG_MODULE_NAME, fields });
  await app.signIn(operator);
  await captureScreen(app, 'home-long-name');
  await app.pressButton(LONG_MODULE_NAME);
  await captureScreen(app, 'form-long');
  await app.pressButton(LONG_LABEL);
  await app.getInput('Search').fill('2');
  await captureScreen(app, 'form-long-dropdown');
  await app.chooseOption('Dock 12');
  await app.pressButton('Today');
  await app.getInput('Note').fill('The doors were left open at the dock. '.repeat(14));
  await app.pressButton('Save report');
  await captureScreen(app, 'form-long-text-error');
});

test('My reports while loading and after an error', async ({ app }) => {
  const { operator } = await createCompany('modules');
  await failRequests(app, '/reports');
  const releaseRequests = await holdRequests(app, '/reports');
  await app.signIn(operator);
  await app.openTab('My reports');
  await captureScreen(app, 'my-reports-loading', { isAnimated: true });
  releaseRequests();
  await expect(app.getByText('This did not load')).toBeVisible();
  await captureScreen(app, 'my-reports-error');
});

test('no site, and an ended session', async ({ app }) => {
  const { admin, operator } = await createCompany('modules');
  const client = await createApiClient(admin);
  await app.signIn(operator);
  await app.setOffline(true);
  await app.fileReport();
  await app.page.reload();
  await client.delete(`/admin/users/${operator.id}/sessions`);
  await app.setOffline(false);
  await expect(app.getByText(/^Your session has ended/)).toBeVisible();
  await captureScreen(app, 'sign-in-session-ended');
  await client.patch(`/admin/users/${operator.id}`, { siteIds: [] });
  await app.submitSignIn(operator);
  await expect(app.getByText('No site yet, ask your administrator')).toBeVisible();
  await captureScreen(app, 'home-no-site');
});

test('crash fallback', async ({ app, warnings }) => {
  const { operator } = await createCompany('modules');
  await app.page.route(`${apiUrl}/bootstrap`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), modules: null } });
  });
  await app.page.goto('/');
  await app.submitSignIn(operator);
  await expect(app.getByText('Something went wrong')).toBeVisible();
  await captureScreen(app, 'crash');
  expect(warnings.splice(0)).toContainEqual(expect.stringContaining('TypeError'));
});
