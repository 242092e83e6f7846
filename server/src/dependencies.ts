import type pg from 'pg';
import { pino, type Logger } from 'pino';
import type { Config } from './config.js';
import { createDatabase, createPool, type Database } from './database/connection.js';
import { ExportLimiter } from './exports/exportLimiter.js';

export interface Dependencies {
  config: Config;
  logger: Logger;
  /** The pool behind `database`, for libraries that take a pg pool. */
  pool: pg.Pool;
  database: Database;
  exportLimiter: ExportLimiter;
}

export function createDependencies(
  config: Config,
  logger: Logger = pino({ level: config.LOG_LEVEL }),
): Dependencies {
  const pool = createPool(config.DATABASE_URL, logger);
  return {
    config,
    logger,
    pool,
    database: createDatabase(pool),
    exportLimiter: new ExportLimiter(),
  };
}
