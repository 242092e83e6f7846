import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { Server } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { createApp } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createDependencies } from '../../src/dependencies.js';

// Vitest evaluates this module once per test file, so each file has its own database and server.
const temporaryDatabase = await createTemporaryDatabase();

export const environment = {
  DATABASE_URL: temporaryDatabase.url,
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'https://floortag.example.com',
  SMTP_URL: 'smtp://smtp.invalid',
  MAIL_FROM: 'Floortag <floortag@example.com>',
  PHOTO_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'floortag-photos-')),
  LOG_LEVEL: 'silent',
};

export const dependencies = createDependencies(parseConfig(environment));
export const { database } = dependencies;

await migrateDatabase(dependencies.pool);

export const httpServer: Server = createApp(dependencies).listen(0, environment.HOST);
await once(httpServer, 'listening');

/** Returns a client that sends `sessionToken`, or an anonymous client. */
export function createClient(sessionToken?: string) {
  const agent = supertest.agent(httpServer);
  return sessionToken ? agent.auth(sessionToken, { type: 'bearer' }) : agent;
}

afterAll(async () => {
  httpServer.close().closeAllConnections();
  await dependencies.pool.end();
  await temporaryDatabase.drop();
  await rm(environment.PHOTO_DIRECTORY, { recursive: true });
});
