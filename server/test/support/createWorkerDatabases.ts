import { pino } from 'pino';
import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { createPool } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrate.js';

async function prepareDatabase({ url }) {
  const pool = createPool(url, pino({ level: 'silent' }));
  await migrateDatabase(pool).finally(() => pool.end());
}

/** Creates a migrated database for each Vitest worker, and returns the function that drops them. */
export default async function createWorkerDatabases(project: TestProject) {
  const databases = await Promise.all(
    Array.from({ length: project.config.maxWorkers }, createTemporaryDatabase),
  );
  const dropDatabases = () => Promise.all(databases.map((database) => database.drop()));
  try {
    for (const database of databases) {
      await prepareDatabase(database);
    }
  } catch (error) {
    await dropDatabases();
    throw error;
  }
  const databaseUrls = databases.map((database) => database.url);
  project.provide('databaseUrls', databaseUrls);
  return dropDatabases;
}
