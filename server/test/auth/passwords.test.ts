import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.js';
import {
  createInvitationFixture,
  createResetToken,
  NEW_PASSWORD,
  patchUser,
  postChangePassword,
  postLogin,
  postRefresh,
  postSetPassword,
} from '../support/accountRequests.js';
import { advanceClock } from '../support/clock.js';
import { createCompanyFixture } from '../support/factories.js';

describe('POST /auth/set-password', () => {
  it('lets an invitee sign in', async () => {
    const { invitee, token } = await createInvitationFixture();

    await postSetPassword(token).expect(204);

    await postLogin(invitee, NEW_PASSWORD).expect(200);
  });

  it.each([
    [9, 400],
    [10, 204],
    [128, 204],
    [129, 400],
  ])('answers a password of %i code points with %i', async (length, expectedStatus) => {
    const { token } = await createInvitationFixture();

    const response = await postSetPassword(token, '📦'.repeat(length));

    expect(response.status).toBe(expectedStatus);
  });

  it('treats composed and decomposed accents as the same password', async () => {
    const { invitee, token } = await createInvitationFixture();

    await postSetPassword(token, 'entrepôt fermé'.normalize('NFC'));

    await postLogin(invitee, 'entrepôt fermé'.normalize('NFD')).expect(200);
  });

  it.each([
    [7 * DAY_MS - MINUTE_MS, 204],
    [7 * DAY_MS, 400],
  ])('answers an invitation token aged %i ms with %i', async (ageMs, expectedStatus) => {
    const { token } = await createInvitationFixture();
    advanceClock(ageMs);

    const response = await postSetPassword(token);

    expect(response.status).toBe(expectedStatus);
  });

  it('rejects a reset token after 1 hour', async () => {
    const { admin, operator } = await createCompanyFixture();
    const token = await createResetToken(admin, operator);
    advanceClock(HOUR_MS);

    const response = await postSetPassword(token);

    expect(response.body.details).toMatchObject([{ path: 'token', code: 'token_expired' }]);
  });

  it("consumes all of the user's tokens", async () => {
    const { admin, operator } = await createCompanyFixture();
    const otherToken = await createResetToken(admin, operator);
    await postSetPassword(await createResetToken(admin, operator));

    const response = await postSetPassword(otherToken);

    expect(response.body.details).toMatchObject([{ path: 'token', code: 'token_used' }]);
  });

  it('accepts one of two concurrent uses of a token', async () => {
    const { token } = await createInvitationFixture();

    const responses = await Promise.all([postSetPassword(token), postSetPassword(token)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 400]);
  });

  it("revokes the user's sessions and old password", async () => {
    const { admin, operator } = await createCompanyFixture();

    await postSetPassword(await createResetToken(admin, operator));

    await postRefresh(operator).expect(401);
    await postLogin(operator).expect(401);
  });

  it('rejects a token issued before a deactivation, even after reactivation', async () => {
    const { admin, invitee, token } = await createInvitationFixture();
    await patchUser(admin, invitee, { active: false });
    await patchUser(admin, invitee, { active: true });

    const response = await postSetPassword(token);

    expect(response.status).toBe(400);
  });
});

describe('POST /auth/change-password', () => {
  it('replaces the password', async () => {
    const { operator } = await createCompanyFixture();

    await postChangePassword(operator).expect(204);

    await postLogin(operator).expect(401);
    await postLogin(operator, NEW_PASSWORD).expect(200);
  });

  it("revokes every session except the caller's", async () => {
    const { operator } = await createCompanyFixture();
    const { body: otherSession } = await postLogin(operator);

    await postChangePassword(operator);

    await postRefresh(otherSession).expect(401);
    await postRefresh(operator).expect(200);
  });

  it('consumes an unused reset token', async () => {
    const { admin, operator } = await createCompanyFixture();
    const token = await createResetToken(admin, operator);

    await postChangePassword(operator);

    await postSetPassword(token).expect(400);
  });

  it.each([
    ['currentPassword', 'incorrect_password'],
    ['newPassword', 'too_small'],
  ])('returns 400 with path %s and code %s', async (path, code) => {
    const { operator } = await createCompanyFixture();

    const response = await postChangePassword(operator, { [path]: 'invalid' });

    expect(response.status).toBe(400);
    expect(response.body.details).toMatchObject([{ path, code }]);
  });
});
