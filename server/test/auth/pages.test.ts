import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createInvitationFixture,
  expirePasswordTokens,
  NEW_PASSWORD,
  postLogin,
  postSetPassword,
} from '../support/accountRequests.js';
import { createClient } from '../support/testServer.js';

function getPasswordPage(token) {
  return createClient().get('/set-password').query({ token });
}

function postPasswordForm(token, password) {
  return createClient().post('/set-password').query({ token }).type('form').send({ password });
}

describe('GET /set-password', () => {
  it('shows the form with the account', async () => {
    const { invitee, token } = await createInvitationFixture();

    const response = await getPasswordPage(token);

    expect(response.text).toContain('<form method="post">');
    expect(response.text).toContain(invitee.email);
  });

  it('does not consume the token', async () => {
    const { token } = await createInvitationFixture();

    await getPasswordPage(token);

    await postSetPassword(token).expect(204);
  });

  it("escapes the user's name", async () => {
    const { token } = await createInvitationFixture({ displayName: '<b>Lee</b>' });

    const response = await getPasswordPage(token);

    expect(response.text).toContain('&lt;b&gt;Lee&lt;/b&gt;');
  });

  it('shows the expired state', async () => {
    const { invitee, token } = await createInvitationFixture();

    await expirePasswordTokens(invitee);

    await getPasswordPage(token).expect(410, /This link has expired/);
  });

  it.each(['unknown', '', undefined])('shows the expired state for token %j', async (token) => {
    await getPasswordPage(token).expect(410, /This link has expired/);
  });

  it('shows the used state', async () => {
    const { token } = await createInvitationFixture();

    await postSetPassword(token);

    await getPasswordPage(token).expect(410, /This link was already used/);
  });

  it('works over plain HTTP and keeps the token out of caches and referrers', async () => {
    const { headers } = await getPasswordPage('unknown');

    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });
});

describe('POST /set-password', () => {
  it('sets the password and confirms it', async () => {
    const { invitee, token } = await createInvitationFixture();

    await postPasswordForm(token, NEW_PASSWORD).expect(200, /Your password is set/);

    await postLogin(invitee, NEW_PASSWORD).expect(200);
  });

  it('shows the form with an error for a short password', async () => {
    const { token } = await createInvitationFixture();

    const response = await postPasswordForm(token, 'short');

    expect(response.status).toBe(400);
    expect(response.text).toContain('Use 10 to 128 characters.');
  });
});

describe('GET /open/reports/{id}', () => {
  it('links to the report in the app, whether or not it exists', async () => {
    const reportId = randomUUID();

    const response = await createClient().get(`/open/reports/${reportId}`);

    expect(response.text).toContain(`href="floortag://reports/${reportId}"`);
  });
});

describe('GET /assets', () => {
  it.each([
    ['page.css', 'text/css'],
    ['setPassword.js', 'text/javascript'],
    ['logo.png', 'image/png'],
    ['Inter_700Bold.ttf', 'font/ttf'],
  ])('serves %s as %s', async (fileName, expectedType) => {
    const response = await createClient().get(`/assets/${fileName}`);

    expect(response.type).toBe(expectedType);
  });
});
