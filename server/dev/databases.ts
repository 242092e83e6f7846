import { randomBytes } from 'node:crypto';
import dotenv from 'dotenv';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/floortag';

dotenv.config({ path: new URL('../../.env', import.meta.url), quiet: true });

export const developmentDatabaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(developmentDatabaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function queryMaintenanceDatabase(text: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (cause) {
    const { host, username } = new URL(developmentDatabaseUrl);
    throw new Error(
      `Cannot log in to PostgreSQL at ${host} as ${username}. Start PostgreSQL, run ` +
        '`createuser --createdb --pwprompt floortag`, and set DATABASE_URL in .env to the URL ' +
        'of that role (see .env.example).',
      { cause },
    );
  }
  return client.query(text, values).finally(() => client.end());
}

export async function createDevelopmentDatabaseIfMissing(): Promise<void> {
  const name = decodeURIComponent(new URL(developmentDatabaseUrl).pathname.slice(1));
  const result = await queryMaintenanceDatabase('select from pg_database where datname = $1', [
    name,
  ]);
  if (result.rowCount === 0) {
    await queryMaintenanceDatabase(`create database ${pg.escapeIdentifier(name)}`);
  }
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `floortag_temporary_${randomBytes(6).toString('hex')}`;
  await queryMaintenanceDatabase(`create database ${name}`);
  return {
    url: buildDatabaseUrl(name),
    async drop() {
      await queryMaintenanceDatabase(`drop database ${name}`);
    },
  };
}
