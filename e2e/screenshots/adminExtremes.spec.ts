import { randomUUID } from 'node:crypto';
import { apiUrl } from '../support/addresses';
import { changeServerModule, openManage } from '../support/adminSteps';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const LONG_MODULE_NAME = 'Temperature excursion on inbound trailer';
const LONG_LABEL = 'Which loading dock was the refrigerated trailer assigned to?';
const LONG_SITE_NAME = 'Aéroport Charles-de-Gaulle temperature-controlled cross-dock';
const LONG_USER_NAME = 'María de los Ángeles Fernández-Villanueva y Santa Cruz';
const USER_COUNT = 5000;

test('a 40-character name, 50 fields and 30 options', async ({ app }) => {
  const options = Array.from({ length: 30 }, (_, index) => `Dock ${index + 1}`);
  const fields = Array.from({ length: 50 }, (_, index) => ({
    id: randomUUID(),
    label: index === 0 ? LONG_LABEL : `Check ${index}`,
    kind: index === 0 ? 'choice' : 'yesno',
    required: true,
    options,
  }));
  await openManage(app, 'modules', (client) =>
    changeServerModule(client, 'Picking error', { name: LONG_MODULE_NAME, fields }),
  );
  await expect(app.getByText(LONG_MODULE_NAME)).toBeVisible();
  await captureScreen(app, 'manage-extreme-modules');
  await app.pressButton(/^Temperature excursion/);
  await captureScreen(app, 'manage-extreme-editor');
  await app.pressButton(/^Which loading dock/);
  await app.getByText('A choice holds at most 30 options').scrollIntoViewIfNeeded();
  await captureScreen(app, 'manage-extreme-options');
  await app.pressButton('Back');
  await app.getByRole('button', 'Delete module').scrollIntoViewIfNeeded();
  await captureScreen(app, 'manage-extreme-fields');
});

test('20 sites and 5,000 users', async ({ app }) => {
  // Inviting thousands of users would take minutes, so the response is lengthened instead.
  await app.page.route(`${apiUrl}/admin/users`, async (route) => {
    const response = await route.fetch();
    const users = await response.json();
    const json = Array.from({ length: USER_COUNT }, (_, index) => ({
      ...users[index % users.length],
      id: randomUUID(),
      email: `warehouse.employee.${index + 1}@distribution.example.com`,
      ...(index === 1 && { displayName: LONG_USER_NAME }),
    }));
    await route.fulfill({ response, json });
  });
  const siteNames = [
    LONG_SITE_NAME,
    ...Array.from({ length: 17 }, (_, index) => `Depot ${index + 11}`),
  ];
  await openManage(app, 'modules', (client) =>
    Promise.all(
      siteNames.map((name) =>
        client.post('/admin/sites', { name, timeZone: 'America/Los_Angeles' }),
      ),
    ),
  );
  await app.chooseOption('Sites');
  await expect(app.getByText(LONG_SITE_NAME)).toBeVisible();
  await captureScreen(app, 'manage-extreme-sites');
  await app.chooseOption('Users');
  await expect(app.getByText(LONG_USER_NAME)).toBeVisible();
  await captureScreen(app, 'manage-extreme-users');
  await app.getInput('Search name or email').fill('angeles maria');
  await app.pressButton(/^María/);
  await captureScreen(app, 'manage-extreme-user');
  await app.pressButton('Back');
  await app.pressButton('Invite a user');
  await app.pressButton('Select all sites');
  await app.getByRole('button', 'Send invitation').scrollIntoViewIfNeeded();
  await captureScreen(app, 'manage-extreme-invite');
});
