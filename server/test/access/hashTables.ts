import { sql } from 'kysely';
import { database } from '../support/testServer.js';

// A refused request may start a grace period or count as a failed attempt. A revoked session still
// shows, in session_tokens.
const IGNORED_TABLES = ['sessions', 'rate_limits'];

const tables = await database.introspection.getTables();
const hashColumns = tables
  .filter(({ name }) => !IGNORED_TABLES.includes(name))
  .map(
    ({ schema, name }) =>
      sql`(select sum(hashtext(source::text)) from ${sql.id(schema, name)} as source) as ${sql.id(name)}`,
  );

/** Returns a hash of the rows of each table, the job queue included. */
export async function hashTables() {
  const { rows } = await sql`select ${sql.join(hashColumns)}`.execute(database);
  return rows[0];
}
