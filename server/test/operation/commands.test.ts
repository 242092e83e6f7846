import { execFile } from 'node:child_process';
import { describe, expect, it } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.js';
import {
  extractToken,
  NEW_PASSWORD,
  postLogin,
  postSetPassword,
} from '../support/accountRequests.js';
import { createCompanyFixture } from '../support/factories.js';
import { createClient, database, environment } from '../support/testServer.js';

function runScript(scriptPath, { args = [], variables = {} } = {}) {
  const options = { env: { ...environment, ...variables } };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', scriptPath, ...args],
      options,
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

function runCreateCompany(name, email) {
  const args = ['--name', name, '--admin-email', email, '--admin-name', 'Ana Kovac'];
  return runScript('src/cli/createCompany.ts', { args });
}

describe.concurrent('create-company', () => {
  it('prints a link through which the admin reaches an empty company', async () => {
    const { stdout } = await runCreateCompany(' Harbor Foods ', 'Ana@Example.com');

    await postSetPassword(extractToken(stdout));
    const { body: session } = await postLogin({ email: 'ana@example.com' }, NEW_PASSWORD);
    const response = await createClient(session.sessionToken).get('/bootstrap');
    expect(response.body).toMatchObject({
      user: { role: 'admin' },
      company: { name: 'Harbor Foods' },
      sites: [],
      modules: [],
    });
  });

  it('creates no company when the email is in use', async () => {
    const { admin } = await createCompanyFixture();

    const result = await runCreateCompany('Rejected', admin.email);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: `email: ${admin.email} belongs to another user\n`,
    });
    const companies = await database.selectFrom('companies').select('name').execute();
    expect(companies).not.toContainEqual({ name: 'Rejected' });
  });

  it('prints the usage and the missing options', async () => {
    const { stderr } = await runScript('src/cli/createCompany.ts', { args: ['--name', 'Harbor'] });

    expect(stderr).toMatch(/^Usage: .*\n {2}admin-email: Missing\n {2}admin-name: Missing\n$/);
  });
});

describe.concurrent('server startup', () => {
  it.each([
    ['PORT', 'http', /^Invalid environment variables:\n {2}PORT: Expected a port number\n$/],
    [
      'DATABASE_URL',
      `${environment.DATABASE_URL}_missing`,
      /^DATABASE_URL: cannot connect[^@\n]*\n$/,
    ],
    ['PHOTO_DIRECTORY', 'package.json', /^PHOTO_DIRECTORY: not a writable directory.*\n$/],
  ])('exits with one message for an invalid %s', async (name, value, expectedPattern) => {
    const result = await runScript('src/main.ts', { variables: { [name]: value } });

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(expectedPattern) });
  });

  it('refuses a database with pending migrations', async ({ onTestFinished }) => {
    const emptyDatabase = await createTemporaryDatabase();
    onTestFinished(() => emptyDatabase.drop());

    const { stderr } = await runScript('src/main.ts', {
      variables: { DATABASE_URL: emptyDatabase.url },
    });

    expect(stderr).toMatch(/^Pending migrations: .* Run `npm run migrate`.\n$/);
  });
});
