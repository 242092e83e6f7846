import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/time.js';
import { createInvitationFixture, postLogin, postRefresh } from '../support/accountRequests.js';
import { advanceClock } from '../support/clock.js';
import { createCompanyFixture } from '../support/factories.js';
import { createClient } from '../support/testServer.js';

describe('POST /auth/login', () => {
  it('returns the user with company, role and sites, and no password hash', async () => {
    const { company, operator, site } = await createCompanyFixture();

    const response = await postLogin(operator);

    expect(response.body.user).toEqual({
      id: operator.id,
      authSubject: operator.authSubject,
      companyId: company.id,
      email: operator.email,
      displayName: 'Sam Okoro',
      role: 'operator',
      siteIds: [site.id],
      active: true,
    });
  });

  it('returns a session token that authenticates requests', async () => {
    const { operator } = await createCompanyFixture();
    const { body } = await postLogin(operator);

    const response = await createClient(body.sessionToken).get('/bootstrap');

    expect(response.body.user.id).toBe(operator.id);
  });

  it('ignores case and surrounding spaces in the email', async () => {
    const { operator } = await createCompanyFixture();

    const response = await postLogin({ email: ` ${operator.email.toUpperCase()} ` });

    expect(response.status).toBe(200);
  });

  it('returns the same 401 for a wrong password, an unknown email and an invitee', async () => {
    const { operator, invitee } = await createInvitationFixture();

    const wrongPassword = await postLogin(operator, 'wrong password').expect(401);
    const unknownEmail = await postLogin({ email: 'unknown@example.com' }).expect(401);
    const noPassword = await postLogin(invitee).expect(401);

    expect(wrongPassword.body.code).toBe('invalid_credentials');
    expect([unknownEmail.text, noPassword.text]).toEqual([wrongPassword.text, wrongPassword.text]);
  });
});

describe('session token', () => {
  it('expires after 1 hour', async () => {
    const { operator } = await createCompanyFixture();
    advanceClock(HOUR_MS);

    const response = await operator.client.get('/bootstrap');

    expect(response.status).toBe(401);
  });

  it('cannot be replaced by the refresh token', async () => {
    const { operator } = await createCompanyFixture();

    const response = await createClient(operator.refreshToken).get('/bootstrap');

    expect(response.status).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  it('replaces an expired session token', async () => {
    const { operator } = await createCompanyFixture();
    advanceClock(HOUR_MS);

    const { body } = await postRefresh(operator);

    await createClient(body.sessionToken).get('/bootstrap').expect(200);
  });

  it('keeps the earlier session token valid', async () => {
    const { operator } = await createCompanyFixture();

    await postRefresh(operator).expect(200);

    await operator.client.get('/bootstrap').expect(200);
  });

  it('returns 401 after 90 days without use', async () => {
    const { operator } = await createCompanyFixture();
    advanceClock(90 * DAY_MS);

    const response = await postRefresh(operator);

    expect(response.status).toBe(401);
  });

  it('counts the 90 days from the last use', async () => {
    const { operator } = await createCompanyFixture();
    advanceClock(89 * DAY_MS);
    await postRefresh(operator);
    advanceClock(89 * DAY_MS);

    const response = await postRefresh(operator);

    expect(response.status).toBe(200);
  });
});

describe('POST /auth/logout', () => {
  it('revokes both tokens of the session', async () => {
    const { operator } = await createCompanyFixture();

    await operator.client.post('/auth/logout').expect(204);

    await operator.client.get('/bootstrap').expect(401);
    await postRefresh(operator).expect(401);
  });

  it("keeps the user's other sessions", async () => {
    const { operator } = await createCompanyFixture();
    const { body: otherSession } = await postLogin(operator);

    await operator.client.post('/auth/logout');

    await postRefresh(otherSession).expect(200);
  });
});
