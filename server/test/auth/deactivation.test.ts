import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { patchUser, postLogin, postRefresh } from '../support/accountRequests.js';
import { createModuleFixture, putReport } from '../support/reportFactories.js';
import { database } from '../support/testServer.js';

async function createDeactivationFixture() {
  const fixture = await createModuleFixture();
  await patchUser(fixture.admin, fixture.operator, { active: false }).expect(200);
  return fixture;
}

/** Ends the user's grace periods that have started. */
async function endGracePeriods(user) {
  await database
    .updateTable('sessions')
    .set({ graceStartedAt: new Date(Date.now() - DAY_MS - MINUTE_MS) })
    .where('userId', '=', user.id)
    .where('graceStartedAt', 'is not', null)
    .execute();
}

describe('a deactivated user', () => {
  it.each([
    ['sign-in', (user) => postLogin(user)],
    ['bootstrap', (user) => user.client.get('/bootstrap')],
  ])('gets 403 user_deactivated on %s', async (_name, sendRequest) => {
    const { operator } = await createDeactivationFixture();

    const response = await sendRequest(operator);

    expect(response.status).toBe(403);
    expect(response.body.code).toBe('user_deactivated');
  });

  it('is not revealed by a sign-in with a wrong password', async () => {
    const { operator } = await createDeactivationFixture();

    const response = await postLogin(operator, 'wrong password');

    expect(response.body.code).toBe('invalid_credentials');
  });

  it('can refresh, send a report and sign out during the grace period', async () => {
    const { operator, ...fixture } = await createDeactivationFixture();

    await postRefresh(operator).expect(200);
    await putReport(operator, fixture).expect(201);
    await operator.client.post('/auth/logout').expect(204);
  });

  it('can neither refresh nor send 24 hours after the first request', async () => {
    const { operator, ...fixture } = await createDeactivationFixture();
    await operator.client.get('/bootstrap');

    await endGracePeriods(operator);

    await postRefresh(operator).expect(403);
    await putReport(operator, fixture).expect(403);
  });

  it('keeps the grace period until the first request', async () => {
    const { operator, ...fixture } = await createDeactivationFixture();

    await endGracePeriods(operator);

    await putReport(operator, fixture).expect(201);
  });

  it('loses the grace period when signed out everywhere', async () => {
    const { admin, operator, ...fixture } = await createDeactivationFixture();

    await admin.client.delete(`/admin/users/${operator.id}/sessions`).expect(204);

    await putReport(operator, fixture).expect(401);
    await postRefresh(operator).expect(401);
  });

  it('keeps the session after reactivation', async () => {
    const { admin, operator } = await createDeactivationFixture();

    await patchUser(admin, operator, { active: true });

    await operator.client.get('/bootstrap').expect(200);
  });

  it('gets a new grace period on a second deactivation', async () => {
    const { admin, operator, ...fixture } = await createDeactivationFixture();
    await operator.client.get('/bootstrap');
    await endGracePeriods(operator);

    await patchUser(admin, operator, { active: true });
    await patchUser(admin, operator, { active: false });

    await putReport(operator, fixture).expect(201);
  });
});
