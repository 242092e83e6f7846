import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { PREPARED } from '../../src/database/preparedStatements.js';
import { database } from '../support/testServer.js';

describe('prepared statements', () => {
  it.each([
    ['with', 1, sql`${PREPARED} select ${'a'}::text as with_marker`],
    ['without', 0, sql`select ${'a'}::text as without_marker`],
  ])('running a query %s PREPARED twice leaves %i of them', async (name, expectedCount, query) => {
    const { rows } = await database.connection().execute(async (connection) => {
      await query.execute(connection);
      await query.execute(connection);
      return sql`select name from pg_prepared_statements where statement ~ ${`${name}_marker`}`.execute(
        connection,
      );
    });

    expect(rows).toHaveLength(expectedCount);
  });
});
