import assert from 'node:assert';
import { hash } from 'node:crypto';
import {
  sql,
  type PostgresCursor,
  type PostgresPool,
  type PostgresPoolClient,
  type PostgresQueryResult,
} from 'kysely';
import type pg from 'pg';

const MARKER = '/* prepared */';

/**
 * Makes the query that contains it a prepared statement, which each connection plans only once. Use
 * it for frequent queries whose best plan does not depend on their parameters.
 */
export const PREPARED = sql.raw(MARKER);

function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  function query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  function query(text: string | PostgresCursor<unknown>, values: readonly unknown[] = []): unknown {
    assert(typeof text === 'string', 'The dialect is configured without a cursor');
    const name = text.includes(MARKER) ? hash('sha1', text) : undefined;
    return client.query({ name, text, values: [...values] });
  }
  return { query, release: client.release };
}

/** Kysely has no option for pg's statement names, so this pool adds them to `PREPARED` queries. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return { connect: () => pool.connect().then(wrapClient), end: () => pool.end() };
}
