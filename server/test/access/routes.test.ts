import { beforeAll, describe, expect, it } from 'vitest';
import { ACCESS_TABLE, CALLER_NAMES } from './accessTable.js';
import { CALLER_FACTORIES } from './callers.js';
import { hashTables } from './hashTables.js';
import { findOperation, operations, sendRequest } from './operations.js';
import { buildValidRequests, createRouteFixture } from './validRequests.js';

/** Returns a function that sends an operation's valid request as the caller named `callerName`. */
async function createSender(fixture, callerName) {
  const { client } = await CALLER_FACTORIES[callerName](fixture);
  const requests = buildValidRequests(fixture);
  return (operationId) => sendRequest(client, findOperation(operationId), requests[operationId]);
}

describe('the access table', () => {
  it('lists every operation of openapi.json', () => {
    const operationIds = operations.map((operation) => operation.operationId);

    expect(Object.keys(ACCESS_TABLE).sort()).toEqual(operationIds.sort());
  });
});

describe.each(CALLER_NAMES)('for %s', (callerName) => {
  const cases = Object.entries(ACCESS_TABLE).map(([operationId, statuses]) => [
    operationId,
    statuses[CALLER_NAMES.indexOf(callerName)],
  ]);
  const allowedCases = cases.filter(([, expectedStatus]) => expectedStatus < 400);
  const refusedCases = cases.filter((accessCase) => !allowedCases.includes(accessCase));

  it.each(allowedCases)('%s returns %i', async (operationId, expectedStatus) => {
    const sendOperation = await createSender(await createRouteFixture(), callerName);

    const response = await sendOperation(operationId);

    expect(response.status).toBe(expectedStatus);
  });

  // A refused request changes nothing, so these tests share one fixture.
  let sendRefusedOperation;
  beforeAll(async () => {
    sendRefusedOperation = await createSender(await createRouteFixture(), callerName);
  });

  it.each(refusedCases)(
    '%s returns %i and changes nothing',
    async (operationId, expectedStatus) => {
      const initialHashes = await hashTables();

      const response = await sendRefusedOperation(operationId);

      expect(response.status).toBe(expectedStatus);
      expect(await hashTables()).toEqual(initialHashes);
    },
  );
});

const OUTSIDE_COMPANY = ['otherCompanyAdmin'];
const OUTSIDE_SITE = [...OUTSIDE_COMPANY, 'otherSiteReviewer'];

describe.each([
  ['listReports', ({ report }) => report.id, [...OUTSIDE_SITE, 'otherOperator']],
  ['exportReports', ({ report }) => report.reference, OUTSIDE_SITE],
  ['exportReports', ({ module }) => module.name, OUTSIDE_SITE],
  ['getOverview', ({ report }) => report.id, OUTSIDE_SITE],
  ['getOverview', () => '"count":1', OUTSIDE_SITE],
  ['getStatusCounts', () => '"openCount":1', OUTSIDE_SITE],
  ['getBootstrap', ({ site }) => site.id, OUTSIDE_SITE],
  ['getBootstrap', ({ module }) => module.id, OUTSIDE_COMPANY],
  ['listModules', ({ module }) => module.id, OUTSIDE_COMPANY],
  ['listSites', ({ site }) => site.id, OUTSIDE_COMPANY],
  ['listUsers', ({ operator }) => operator.email, OUTSIDE_COMPANY],
])('the response of %s', (operationId, getScopedText, outsiderNames) => {
  let fixture;
  beforeAll(async () => {
    fixture = await createRouteFixture();
  });

  it("holds the company's data for its admin", async () => {
    const sendOperation = await createSender(fixture, 'admin');

    expect((await sendOperation(operationId)).text).toContain(getScopedText(fixture));
  });

  it.each(outsiderNames)('hides that data from %s', async (callerName) => {
    const sendOperation = await createSender(fixture, callerName);

    expect((await sendOperation(operationId)).text).not.toContain(getScopedText(fixture));
  });
});
