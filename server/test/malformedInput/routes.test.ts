import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { ACCESS_TABLE, CALLER_NAMES } from '../access/accessTable.js';
import { CALLER_FACTORIES } from '../access/callers.js';
import { encodeBody, operations, sendRequest } from '../access/operations.js';
import { buildValidRequests, createRouteFixture } from '../access/validRequests.js';
import { database } from '../support/testServer.js';
import {
  createByteMutationArbitrary,
  createJsonMutationArbitrary,
  MALFORMED_HEADERS,
  rawBodyArbitrary,
  urlComponentArbitrary,
} from './arbitraries.js';
import { checkProperty } from './checkProperty.js';

async function prepareRequest({ operationId }) {
  const fixture = await createRouteFixture();
  const callerName = CALLER_NAMES[ACCESS_TABLE[operationId].findIndex((status) => status < 400)];
  const { client } = await CALLER_FACTORIES[callerName](fixture);
  return { client, request: buildValidRequests(fixture)[operationId] };
}

/** Sends the operation's valid request many times, each with generated parts replacing its own. */
async function expectNoServerError(operation, createPartsArbitrary) {
  let { client, request } = await prepareRequest(operation);
  await checkProperty(fc.gen(), async (generate) => {
    const parts = generate(createPartsArbitrary, request);

    const response = await sendRequest(client, operation, { ...request, ...parts });

    expect(response.status).toBeLessThan(500);
    // After an accepted write, later requests would be replays that never reach the database.
    if (response.ok && operation.method !== 'get') {
      ({ client, request } = await prepareRequest(operation));
    }
  });
}

function listParameterNames({ parameters = [] }, location) {
  return parameters.filter((parameter) => parameter.in === location).map(({ name }) => name);
}

function listOperationsWithParameters(location) {
  return operations.filter((operation) => listParameterNames(operation, location).length > 0);
}

const operationsWithBody = operations.filter((operation) => operation.requestBody);
const operationsWithJson = operationsWithBody.filter(
  ({ requestBody }) => 'application/json' in requestBody.content,
);

// A 429 would hide what the handler does with the input.
beforeEach(() => database.deleteFrom('rateLimits').execute());

describe('no request gets a 5xx response', () => {
  it.each(listOperationsWithParameters('path'))(
    '$operationId with a malformed path',
    async (operation) => {
      const nameArbitrary = fc.constantFrom(...listParameterNames(operation, 'path'));

      await expectNoServerError(operation, ({ params }) =>
        fc
          .tuple(nameArbitrary, urlComponentArbitrary)
          .map(([name, value]) => ({ params: { ...params, [name]: value } })),
      );
    },
  );

  it.each(listOperationsWithParameters('query'))(
    '$operationId with a malformed query',
    async (operation) => {
      const nameArbitrary = fc.constantFrom(...listParameterNames(operation, 'query'));
      const valuesArbitrary = fc.array(urlComponentArbitrary, { maxLength: 2 });

      await expectNoServerError(operation, ({ query }) =>
        fc
          .tuple(nameArbitrary, fc.oneof(urlComponentArbitrary, valuesArbitrary))
          .map(([name, value]) => ({ query: { ...query, [name]: value } })),
      );
    },
  );

  it.each(operationsWithJson)('$operationId with an unexpected JSON value', async (operation) => {
    await expectNoServerError(operation, ({ body }) =>
      fc.record({ body: createJsonMutationArbitrary(body) }),
    );
  });

  it.each(operationsWithBody)('$operationId with a corrupt body', async (operation) => {
    await expectNoServerError(operation, ({ body }) =>
      fc.record({
        body: fc.oneof(rawBodyArbitrary, createByteMutationArbitrary(encodeBody(body))),
      }),
    );
  });

  it.each(operations)('$operationId with a malformed header', async (operation) => {
    const { client, request } = await prepareRequest(operation);

    for (const header of MALFORMED_HEADERS) {
      const headers = { ...request.headers, ...header };
      const response = await sendRequest(client, operation, { ...request, headers });
      expect(response.status, JSON.stringify(header)).toBeLessThan(500);
    }
  });
});
