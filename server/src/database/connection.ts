import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { enablePreparedStatements } from './preparedStatements.js';
import type { Tables } from './tables.js';

const MAX_POOL_CONNECTIONS = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_POOL_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners, a PostgreSQL restart terminates the process: the pool emits the errors
  // of idle clients, and a checked-out client emits its own.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
    // Keys inside jsonb values are data, so the plugin must not rename them.
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
