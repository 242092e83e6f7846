import { randomBytes } from 'node:crypto';
import express, { type Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../src/dependencies.js';
import { parseInput } from '../src/http/parseInput.js';
import { SEED_LEVELS, seedExampleCompany } from './seed/seedCompanies.js';

const companyRequestSchema = z.object({ seed: z.enum(SEED_LEVELS) });

/** Routes through which each end-to-end test gets a company of its own. */
export function createTestRouter({ config, database }: Dependencies): Router {
  const router = express.Router();

  router.post('/companies', express.json(), async (request, response) => {
    const options = {
      level: parseInput(companyRequestSchema, request.body).seed,
      config,
      emailSuffix: `.${randomBytes(3).toString('hex')}`,
    };
    const users = await database
      .transaction()
      .execute((transaction) => seedExampleCompany(transaction, options));
    response.status(201).json({ users });
  });

  router.get('/environment', (_request, response) => {
    const variables = Object.entries(config).map(([name, value]) => [name, String(value)]);
    response.json(Object.fromEntries(variables));
  });

  return router;
}
