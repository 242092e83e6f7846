import { expect, test } from '../support/fixtures';
import { sendComment, sendReport } from '../support/reviewData';
import { createApiClient, createCompany } from '../support/server';
import { captureScreen } from './captureScreen';

const SITE_COUNT = 20;
const LONG_SITE_NAME = 'Antwerp Left Bank Cold Store and Returns';
const LONG_MODULE_NAME = 'Damaged pallet found on inbound trailers';
const LONG_USER_NAME = 'Maximiliana Featherstonehaugh-Villanueva';
const LONG_REFERENCE = 'RETURN20270108ANTWERP0000482150000000017';
const LONG_TEXT = 'The top two layers had shifted against the trailer. '.repeat(10).slice(0, 500);

async function createExtremeCompany() {
  const { admin, operator } = await createCompany('modules');
  const client = await createApiClient(admin);
  const report = await sendReport(operator, {
    reference: LONG_REFERENCE,
    valuesByLabel: { Note: LONG_TEXT },
  });
  await sendComment(admin, report, LONG_TEXT);
  await client.patch(`/admin/sites/${report.siteId}`, { name: LONG_SITE_NAME });
  await client.patch(`/admin/users/${operator.id}`, { displayName: LONG_USER_NAME });
  await client.put(`/admin/modules/${report.moduleId}`, {
    name: LONG_MODULE_NAME,
    icon: report.moduleIcon,
    active: true,
    fields: report.fields,
    baseVersion: report.moduleVersion,
  });
  for (let index = operator.siteIds.length; index < SITE_COUNT; index++) {
    await client.post('/admin/sites', { name: `Depot ${index + 10}`, timeZone: 'Europe/Paris' });
  }
  return admin;
}

test('long names, long text and 20 sites', async ({ app }) => {
  await app.signIn(await createExtremeCompany());
  await app.openTab('Overview');
  await app.pressButton('Site');
  await captureScreen(app, 'review-long-site-filter');
  await app.chooseOption(LONG_SITE_NAME);
  await expect(app.getByText('By module')).toBeVisible();
  await captureScreen(app, 'review-long-overview');
  await app.pressButton(`${LONG_MODULE_NAME}: 1 report`);
  await captureScreen(app, 'review-long-list');
  await app.pressButton(/#1 · /);
  await expect(app.getByText('Note')).toBeVisible();
  await captureScreen(app, 'review-long-detail');
  await app.pressButton('Back');
  await app.openTab('Account');
  await app.pressButton('Emails');
  await captureScreen(app, 'review-long-emails');
});
