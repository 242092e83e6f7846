import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { Server } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';
import { createApp } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import { createDependencies } from '../../src/dependencies.js';

// This module is evaluated once per test file, which starts with a new server and empty tables.
const workerIndex = Number(process.env.VITEST_POOL_ID) - 1;

export const environment = {
  DATABASE_URL: inject('databaseUrls')[workerIndex],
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

const tableNames = (await database.introspection.getTables())
  .filter(({ name, isView }) => !isView && name !== 'migrations')
  .map(({ schema, name }) => sql.id(schema, name));
await sql`truncate ${sql.join(tableNames)}`.execute(database);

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
  await rm(environment.PHOTO_DIRECTORY, { recursive: true });
});
