import { sql } from 'kysely';
import { z } from 'zod';
import { definePublicRoute } from '../http/defineRoute.js';
import { ApiError } from '../http/errors.js';

export const healthRoutes = [
  definePublicRoute({
    operationId: 'getHealth',
    summary: 'Check that the database responds',
    tag: 'health',
    method: 'get',
    path: '/health',
    statuses: { 200: 'The database responds' },
    result: z.object({ status: z.literal('ok') }),
    async handle({ dependencies }, response) {
      try {
        await sql`select 1`.execute(dependencies.database);
      } catch {
        throw new ApiError('unavailable', 'The database does not respond');
      }
      response.json({ status: 'ok' });
    },
  }),
];
