import { runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type pg from 'pg';
import { createDatabase } from './connection.js';
import * as accounts from './migrations/0001_accounts.js';
import * as modules from './migrations/0002_modules.js';
import * as reports from './migrations/0003_reports.js';
import * as notifications from './migrations/0004_notifications.js';

const migrations = {
  '0001_accounts': accounts,
  '0002_modules': modules,
  '0003_reports': reports,
  '0004_notifications': notifications,
};

function createMigrator(pool: pg.Pool): Migrator {
  return new Migrator({
    db: createDatabase(pool),
    provider: { getMigrations: async () => migrations },
  });
}

export async function listPendingMigrations(pool: pg.Pool): Promise<string[]> {
  const allMigrations = await createMigrator(pool).getMigrations();
  return allMigrations.filter(({ executedAt }) => !executedAt).map(({ name }) => name);
}

/** Migrates the application schema and the job queue, and returns the applied migration names. */
export async function migrateDatabase(pool: pg.Pool): Promise<string[]> {
  await runMigrations({ pgPool: pool });
  const { error, results = [] } = await createMigrator(pool).migrateToLatest();
  if (error) {
    throw error;
  }
  return results.map((result) => result.migrationName);
}
