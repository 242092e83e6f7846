import { describe, expect, it } from 'vitest';
import { ACCESS_TABLE, CALLER_NAMES } from './accessTable.js';
import { CALLER_FACTORIES } from './callers.js';
import { hashTables } from './hashTables.js';
import { findOperation, operations, sendRequest } from './operations.js';
import { buildValidRequests, createRouteFixture } from './validRequests.js';

const accessCases = Object.entries(ACCESS_TABLE).flatMap(([operationId, statuses]) =>
  CALLER_NAMES.map((callerName, index) => ({
    operationId,
    callerName,
    expectedStatus: statuses[index],
  })),
);
const allowedCases = accessCases.filter(({ expectedStatus }) => expectedStatus < 400);
const refusedCases = accessCases.filter((accessCase) => !allowedCases.includes(accessCase));

async function prepareRequest(operationId, callerName) {
  const fixture = await createRouteFixture();
  const { client } = await CALLER_FACTORIES[callerName](fixture);
  const request = buildValidRequests(fixture)[operationId];
  return { fixture, send: () => sendRequest(client, findOperation(operationId), request) };
}

describe('the access table', () => {
  it('lists every operation of openapi.json', () => {
    const operationIds = operations.map((operation) => operation.operationId);

    expect(Object.keys(ACCESS_TABLE).sort()).toEqual(operationIds.sort());
  });

  it.each(allowedCases)(
    '$operationId returns $expectedStatus to $callerName',
    async ({ operationId, callerName, expectedStatus }) => {
      const { send } = await prepareRequest(operationId, callerName);

      const response = await send();

      expect(response.status).toBe(expectedStatus);
    },
  );

  it.each(refusedCases)(
    '$operationId returns $expectedStatus to $callerName and changes nothing',
    async ({ operationId, callerName, expectedStatus }) => {
      const { send } = await prepareRequest(operationId, callerName);
      const initialHashes = await hashTables();

      const response = await send();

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
  it("holds the company's data for its admin", async () => {
    const { fixture, send } = await prepareRequest(operationId, 'admin');

    expect((await send()).text).toContain(getScopedText(fixture));
  });

  it.each(outsiderNames)('hides that data from %s', async (callerName) => {
    const { fixture, send } = await prepareRequest(operationId, callerName);

    expect((await send()).text).not.toContain(getScopedText(fixture));
  });
});
