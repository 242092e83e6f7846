import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createApp } from '../../src/app.js';
import { createDependencies } from '../../src/dependencies.js';
import { createClient, dependencies } from '../support/testServer.js';

function createClientWithoutDatabase() {
  const { config } = dependencies;
  const DATABASE_URL = `${config.DATABASE_URL}_missing`;
  return supertest(createApp(createDependencies({ ...config, DATABASE_URL })));
}

describe('GET /health', () => {
  it('returns 200 when the database responds', async () => {
    await createClient().get('/health').expect(200, { status: 'ok' });
  });

  it('returns 503 when the database does not', async () => {
    const response = await createClientWithoutDatabase().get('/health');

    expect(response.status).toBe(503);
    expect(response.body.code).toBe('unavailable');
  });
});

describe('without the database', () => {
  it('a request gets a retryable 500 that hides the cause, not a 401', async () => {
    const response = await createClientWithoutDatabase()
      .get('/bootstrap')
      .auth('token', { type: 'bearer' });

    expect(response.status).toBe(500);
    expect(response.text).not.toContain('_missing');
  });

  it('the set-password page offers to try again', async () => {
    await createClientWithoutDatabase()
      .get('/set-password?token=token')
      .expect(500, /Try again/);
  });
});
