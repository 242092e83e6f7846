import { pino } from 'pino';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { parseConfig } from '../../src/config.js';
import { createDependencies } from '../../src/dependencies.js';
import { startServer } from '../../src/server.js';
import { smtpServer } from './jobs.js';
import { environment } from './testServer.js';

/** Starts a server with its own pool, worker and log on the test database, until the test ends. */
export async function startInstance(overrides = {}) {
  const logLines: string[] = [];
  const logger = pino({ level: 'debug' }, { write: (line) => logLines.push(line) });
  const config = parseConfig({ ...environment, SMTP_URL: smtpServer.url, ...overrides });
  const server = await startServer(createDependencies(config, logger));
  onTestFinished(async () => {
    if (server.httpServer.listening) {
      await server.stop();
    }
  });
  const url = `http://${config.HOST}:${server.httpServer.address().port}`;

  return {
    ...server,
    logLines,
    client: supertest.agent(url),
    /** Returns a copy of `user` whose client calls this instance. */
    connectUser(user) {
      return { ...user, client: supertest.agent(url).auth(user.sessionToken, { type: 'bearer' }) };
    },
  };
}
