import { beforeEach, describe, expect, it } from 'vitest';
import { countAttempt, getSignInLimits, limitFailures } from '../../src/auth/rateLimits.js';
import { MINUTE_MS } from '../../src/time.js';
import {
  NEW_PASSWORD,
  postChangePassword,
  postForgotPassword,
  postLogin,
  postSetPassword,
} from '../support/accountRequests.js';
import { advanceClock } from '../support/clock.js';
import { createCompanyFixture, TEST_PASSWORD } from '../support/factories.js';
import { startInstance } from '../support/instances.js';
import { createClient, database, dependencies } from '../support/testServer.js';

function repeatConcurrently(count, callback) {
  return Promise.all(Array.from({ length: count }, (_, index) => callback(index)));
}

function failSignIns(user, count) {
  return repeatConcurrently(count, () => postLogin(user, 'wrong password'));
}

function postForwardedLogin({ client }, user, password, ipAddress) {
  return postLogin(user, password, client).set('X-Forwarded-For', ipAddress);
}

beforeEach(() => database.deleteFrom('rateLimits').execute());

describe('sign-in limit', () => {
  it('refuses the right password on another instance after 10 failures', async () => {
    const { operator } = await createCompanyFixture();
    const instance = await startInstance();
    await failSignIns(operator, 10);

    const response = await postLogin(operator, TEST_PASSWORD, instance.client);

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('answers only 10 of 15 concurrent guesses, also for an unknown account', async () => {
    const responses = await failSignIns({ email: 'unknown@example.com' }, 15);

    expect(responses.filter(({ status }) => status !== 429)).toHaveLength(10);
  });

  it('refuses a right guess when the limit was reached during its verification', async () => {
    const { pool } = dependencies;
    const limits = getSignInLimits('sam@example.com', '192.0.2.1');

    const attempt = limitFailures(pool, limits, () =>
      repeatConcurrently(10, () => countAttempt(pool, limits)),
    );

    await expect(attempt).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('does not count a successful sign-in', async () => {
    const { operator } = await createCompanyFixture();
    await failSignIns(operator, 9);

    await postLogin(operator).expect(200);

    await postLogin(operator).expect(200);
  });

  it('leaves other accounts at the same address unaffected', async () => {
    const { operator, reviewer } = await createCompanyFixture();

    await failSignIns(operator, 10);

    await postLogin(reviewer).expect(200);
  });

  it('ends after 15 minutes', async () => {
    const { operator } = await createCompanyFixture();
    await failSignIns(operator, 10);

    advanceClock(15 * MINUTE_MS);

    await postLogin(operator).expect(200);
  });

  it.each([
    ['0', 429],
    ['1', 200],
  ])(
    'with TRUST_PROXY=%s answers another forwarded address with %i',
    async (TRUST_PROXY, expectedStatus) => {
      const { operator } = await createCompanyFixture();
      const instance = await startInstance({ TRUST_PROXY });
      await failSignIns(operator, 10);

      const response = await postForwardedLogin(instance, operator, TEST_PASSWORD, '192.0.2.1');

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('refuses an account after 50 failures from different addresses', async () => {
    const { operator } = await createCompanyFixture();
    const instance = await startInstance({ TRUST_PROXY: '1' });

    await repeatConcurrently(50, (index) =>
      postForwardedLogin(instance, operator, 'wrong password', `192.0.2.${index}`),
    );

    await postLogin(operator).expect(429);
  });

  it('also covers the current password of a password change', async () => {
    const { operator } = await createCompanyFixture();

    await repeatConcurrently(10, () => postChangePassword(operator, { currentPassword: 'wrong' }));

    await postChangePassword(operator).expect(429);
  });
});

describe('forgot-password limit', () => {
  it('refuses the fourth request for an email on another instance', async () => {
    const account = { email: 'unknown@example.com' };
    const instance = await startInstance();

    await repeatConcurrently(3, () => postForgotPassword(account).expect(204));

    await postForgotPassword(account, instance.client).expect(429);
  });
});

describe('set-password limit', () => {
  it('refuses an address on every instance after 100 invalid tokens', async () => {
    const instance = await startInstance();

    await repeatConcurrently(100, (index) => postSetPassword(`token-${index}`).expect(400));

    await postSetPassword('token', NEW_PASSWORD, instance.client).expect(429);
    await createClient()
      .get('/set-password?token=token')
      .expect(429, /Too many attempts/);
  });
});
