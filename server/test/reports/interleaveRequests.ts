import { sql } from 'kysely';
import { vi } from 'vitest';
import { database } from '../support/testServer.js';

const LOCK_WAIT_TIMEOUT_MS = 30_000;

async function countBlockedQueries() {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}

/**
 * Makes a race deterministic: locks the rows of `table`, starts each request once the previous one
 * is blocked in PostgreSQL, then releases the rows and returns the responses.
 */
export async function interleaveRequests(table, requests) {
  const responses = [];
  await database.transaction().execute(async (transaction) => {
    await transaction.selectFrom(table).selectAll().forUpdate().execute();
    for (const request of requests) {
      // supertest sends a request when a promise adopts it.
      responses.push(Promise.resolve(request));
      await vi.waitUntil(
        async () => (await countBlockedQueries()) === responses.length,
        LOCK_WAIT_TIMEOUT_MS,
      );
    }
  });
  return Promise.all(responses);
}
