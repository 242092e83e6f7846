import { randomUUID } from 'node:crypto';
import { createCompanyFixture, TEST_PASSWORD } from './factories.js';
import { createClient, database } from './testServer.js';

export const NEW_PASSWORD = 'pallet jack 2 seventeen';

export function postLogin({ email }, password = TEST_PASSWORD, client = createClient()) {
  return client.post('/auth/login').send({ email, password });
}

export function postRefresh({ refreshToken }) {
  return createClient().post('/auth/refresh').send({ refreshToken });
}

export function postForgotPassword({ email }, client = createClient()) {
  return client.post('/auth/forgot-password').send({ email });
}

export function postSetPassword(token, password = NEW_PASSWORD, client = createClient()) {
  return client.post('/auth/set-password').send({ token, password });
}

export function postChangePassword(user, overrides = {}) {
  return user.client
    .post('/auth/change-password')
    .send({ currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD, ...overrides });
}

export function postInvitation({ admin, site }, overrides = {}) {
  return admin.client.post('/users/invite').send({
    email: `${randomUUID()}@example.com`,
    displayName: 'Lee Martin',
    role: 'operator',
    siteIds: [site.id],
    ...overrides,
  });
}

export function patchUser(admin, user, changes) {
  return admin.client.patch(`/admin/users/${user.id}`).send(changes);
}

/** Returns the token of the set-password URL in `text`. */
export function extractToken(text) {
  return /\/set-password\?token=(\S+)/.exec(text)[1];
}

export async function createResetToken(admin, user) {
  const response = await admin.client.post(`/admin/users/${user.id}/password-reset`).expect(201);
  return extractToken(response.body.setPasswordUrl);
}

/** Extends the company fixture with an operator whose invitation is pending. */
export async function createInvitationFixture(overrides = {}) {
  const fixture = await createCompanyFixture();
  const { body } = await postInvitation(fixture, overrides).expect(201);
  return { ...fixture, invitee: body.user, token: extractToken(body.setPasswordUrl) };
}

export async function expirePasswordTokens(user) {
  await database
    .updateTable('passwordTokens')
    .set({ expiresAt: new Date(0) })
    .where('userId', '=', user.id)
    .execute();
}
