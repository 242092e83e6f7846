import { expect, test } from './support/fixtures';
import { sendReport } from './support/reviewData';
import { createCompany, listEmails, waitForEmail } from './support/server';

test('acceptance 6: a subscribed reviewer gets one email with the reference and site', async ({
  app,
  otherApp,
}) => {
  const { reviewer, operator } = await createCompany('modules');
  await app.signIn(reviewer);
  await app.openTab('Emails');
  await app.chooseOption('South plant');
  const subscriptionResponse = app.page.waitForResponse('**/preferences/subscriptions');
  await app.getByRole('switch', 'Damaged pallet').click();
  await subscriptionResponse;

  await otherApp.signIn(operator);
  await otherApp.pressButton(/^Site:/);
  await otherApp.chooseOption('South plant');
  await otherApp.fileReport({ reference: 'PAL-00482' });

  const email = await waitForEmail(reviewer.email);
  expect(email.text).toContain('PAL-00482');
  expect(email.text).toContain('South plant');
  expect(await listEmails(reviewer.email)).toHaveLength(1);
});

test('the email’s link opens the report after sign-in', async ({ app, request }) => {
  const { reviewer, operator } = await createCompany('modules');
  await sendReport(operator, { reference: 'PAL-00482' });
  const email = await waitForEmail(reviewer.email);
  const [pageUrl] = email.text.match(/http\S+\/open\/reports\/[\w-]+/);
  const pageHtml = await (await request.get(pageUrl)).text();
  const [, appPath] = pageHtml.match(/floortag:\/\/(reports\/[\w-]+)/);

  await app.page.goto(`/#/${appPath}`);
  await app.submitSignIn(reviewer);

  await expect(app.getByRole('heading', 'Damaged pallet')).toBeVisible();
  await expect(app.getByText('PAL-00482')).toBeVisible();
});
