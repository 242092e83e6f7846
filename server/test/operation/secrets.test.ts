import { describe, expect, it } from 'vitest';
import {
  extractToken,
  NEW_PASSWORD,
  postInvitation,
  postLogin,
  postSetPassword,
} from '../support/accountRequests.js';
import { createCompanyFixture } from '../support/factories.js';
import { startInstance } from '../support/instances.js';
import { smtpServer } from '../support/jobs.js';
import { dependencies } from '../support/testServer.js';

/** Takes a user from invitation to sign-in, and returns every secret involved. */
async function onboardUser({ client, connectUser }) {
  const { admin, site } = await createCompanyFixture();
  const { body: invitation } = await postInvitation({ admin: connectUser(admin), site });
  const { user } = invitation;
  await expect.poll(() => smtpServer.listMessagesTo(user.email)).toHaveLength(1);
  const emailedToken = extractToken(smtpServer.listMessagesTo(user.email)[0].text);
  await client.get(`/set-password?token=${emailedToken}`).expect(200);
  await postSetPassword(emailedToken, NEW_PASSWORD, client).expect(204);
  await client.post('/auth/login').type('json').send(`{"password":"${NEW_PASSWORD}",`).expect(400);
  const { body: session } = await postLogin(user, NEW_PASSWORD, client).expect(200);
  await client.post('/auth/refresh').send(session).expect(200);
  return [
    admin.sessionToken,
    extractToken(invitation.setPasswordUrl),
    emailedToken,
    NEW_PASSWORD,
    session.sessionToken,
    session.refreshToken,
  ];
}

async function dumpDatabase() {
  const { rows } = await dependencies.pool.query(`
    select query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')
    from pg_tables where schemaname in ('public', 'graphile_worker')
  `);
  return JSON.stringify(rows);
}

describe('the log', () => {
  it('holds no token or password', async () => {
    const instance = await startInstance();

    const secrets = await onboardUser(instance);

    const log = instance.logLines.join('');
    expect(log).toContain('"path":"/set-password"');
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });

  it('has a JSON entry with the request id of the response', async () => {
    const { client, logLines } = await startInstance();

    const response = await client.get('/health');

    const entry = logLines.map((line) => JSON.parse(line)).find(({ req }) => req);
    expect(entry).toMatchObject({
      req: { id: response.headers['x-request-id'], method: 'GET', path: '/health' },
      res: { statusCode: 200 },
    });
  });
});

describe('the database', () => {
  it('holds no token or password', async () => {
    const secrets = await onboardUser(await startInstance());

    const dump = await dumpDatabase();

    expect(dump).toContain('$argon2id$');
    expect(secrets.filter((secret) => dump.includes(secret))).toEqual([]);
  });

  it('holds no token in a queued email', async () => {
    const { body: invitation } = await postInvitation(await createCompanyFixture());

    const dump = await dumpDatabase();

    expect(dump).toContain('eventId');
    expect(dump).not.toContain(extractToken(invitation.setPasswordUrl));
  });
});
