import { access, constants, mkdir } from 'node:fs/promises';
import { ConfigError } from '../config.js';
import { listPendingMigrations } from '../database/migrate.js';
import type { Dependencies } from '../dependencies.js';

export async function assertDatabaseReachable({ config, pool }: Dependencies): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (cause) {
    // The whole URL would reveal the password.
    const { host, pathname } = new URL(config.DATABASE_URL);
    throw new ConfigError(`DATABASE_URL: cannot connect to ${host}${pathname}`, { cause });
  }
}

export async function assertDatabaseMigrated(dependencies: Dependencies): Promise<void> {
  await assertDatabaseReachable(dependencies);
  const names = await listPendingMigrations(dependencies.pool);
  if (names.length > 0) {
    throw new ConfigError(`Pending migrations: ${names.join(', ')}. Run \`npm run migrate\`.`);
  }
}

export async function ensurePhotoDirectory({ config }: Dependencies): Promise<void> {
  try {
    await mkdir(config.PHOTO_DIRECTORY, { recursive: true });
    await access(config.PHOTO_DIRECTORY, constants.W_OK);
  } catch (cause) {
    throw new ConfigError('PHOTO_DIRECTORY: not a writable directory', { cause });
  }
}
