import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { MAX_EXPORTS_PER_INSTANCE, MAX_EXPORTS_PER_USER } from '../../src/exports/exportLimiter.js';
import { createTestField, createTestModule, createTestUser } from '../support/factories.js';
import { createModuleFixture, createTestReport, putReport } from '../support/reportFactories.js';
import { dependencies, httpServer } from '../support/testServer.js';
import { duplicateReport, requestExport } from './downloads.js';

/** With 10 KB per report, the CSV is several times larger than the socket buffers. */
const REPORT_COUNT = 3000;

let fixture;

beforeAll(async () => {
  fixture = await createModuleFixture();
  const fields = Array.from({ length: 20 }, () => createTestField());
  const module = await createTestModule(fixture.company, { fields });
  const values = Object.fromEntries(fields.map((field) => [field.id, 'x'.repeat(500)]));
  const report = await createTestReport(fixture.operator, { ...fixture, module }, { values });
  await duplicateReport(report, REPORT_COUNT);
});

/** Starts a download without reading it, and resolves once the server waits for the client. */
async function startStalledExport(user) {
  const request = get({
    host: '127.0.0.1',
    port: httpServer.address().port,
    path: '/exports/reports?format=csv',
    headers: { authorization: `Bearer ${user.sessionToken}` },
  });
  const [[, serverResponse], [response]] = await Promise.all([
    once(httpServer, 'request'),
    once(request, 'response'),
  ]);
  const closed = once(serverResponse, 'close');
  const abortDownload = async () => {
    response.destroy();
    await closed;
  };
  onTestFinished(abortDownload);
  await expect.poll(() => serverResponse.writableNeedDrain, { timeout: 30_000 }).toBe(true);
  return { response, serverResponse, abortDownload };
}

async function reachUserLimit(user) {
  const downloads = [];
  while (downloads.length < MAX_EXPORTS_PER_USER) {
    downloads.push(await startStalledExport(user));
  }
  return downloads;
}

async function reachInstanceLimit() {
  for (let index = 0; index < MAX_EXPORTS_PER_INSTANCE; index += 1) {
    await startStalledExport(await createTestUser(fixture.company, { role: 'admin' }));
  }
}

function requestEmptyExport(user) {
  return requestExport(user, 'csv', { status: 'closed' });
}

describe('a slow export', () => {
  it('holds no database connection while it waits for the client', async () => {
    await startStalledExport(fixture.reviewer);

    expect(dependencies.pool.idleCount).toBe(dependencies.pool.totalCount);
  });

  it('does not block report uploads', async () => {
    const otherCompany = await createModuleFixture();
    await reachInstanceLimit();

    const response = await putReport(otherCompany.operator, otherCompany);

    expect(response.status).toBe(201);
  });

  it('is refused with 429 when the instance runs its maximum', async () => {
    await reachInstanceLimit();

    const response = await requestEmptyExport(fixture.reviewer);

    expect(response.status).toBe(429);
    expect(response.headers['retry-after']).toBe('10');
  });

  it('counts against the limit of its own user only', async () => {
    await reachUserLimit(fixture.reviewer);

    expect((await requestEmptyExport(fixture.reviewer)).status).toBe(429);
    expect((await requestEmptyExport(fixture.admin)).status).toBe(200);
  });

  it('stops counting against the limit once it is abandoned', async () => {
    const [download] = await reachUserLimit(fixture.reviewer);

    await download.abortDownload();

    expect((await requestEmptyExport(fixture.reviewer)).status).toBe(200);
  });

  it('is disconnected by the idle timeout, so the file does not look complete', async () => {
    const { response, serverResponse } = await startStalledExport(fixture.reviewer);
    expect(serverResponse.socket.timeout).toBe(60_000);

    serverResponse.socket.emit('timeout');

    await expect(text(response)).rejects.toThrow('aborted');
  });

  it('leaves out a report that arrives during the download', async () => {
    const { response } = await startStalledExport(fixture.reviewer);

    await createTestReport(fixture.operator, fixture, { createdAt: '2026-01-01T00:00:00Z' });

    const records = (await text(response)).split('\r\n').slice(1, -1);
    expect(records.length).toBe(REPORT_COUNT);
  });
});
