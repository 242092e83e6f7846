import { sql } from 'kysely';
import type { Database } from '../database/connection.js';

export async function deleteExpiredRows(database: Database): Promise<void> {
  const now = new Date();
  for (const table of ['sessions', 'sessionTokens', 'passwordTokens'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<', now).execute();
  }
  await database.deleteFrom('rateLimits').where('expire', '<', String(now.getTime())).execute();
}

/**
 * Releases the email jobs of a worker that died or lost the database, which graphile-worker would
 * keep locked for 4 hours. The SMTP timeouts end a stalled attempt well within the 2 minutes.
 */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by))
    from graphile_worker.jobs
    where locked_at < now() - interval '2 minutes' and starts_with(task_identifier, 'send_')
  `.execute(database);
}
