import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildUrl, operations } from '../access/operations.js';
import { buildValidRequests, createRouteFixture } from '../access/validRequests.js';
import { httpServer } from '../support/testServer.js';

const MAX_BODY_BYTES = 256 * 1024;
const MAX_PHOTO_BYTES = 1024 * 1024;

describe('a body that exceeds its limit', () => {
  it.each(operations.filter((operation) => operation.requestBody))(
    '$operationId returns 413 before the body is sent',
    async (operation) => {
      const maxBytes = operation.operationId === 'uploadPhoto' ? MAX_PHOTO_BYTES : MAX_BODY_BYTES;
      const fixture = await createRouteFixture();
      const clientRequest = request({
        host: '127.0.0.1',
        port: httpServer.address().port,
        method: operation.method,
        path: buildUrl(operation, buildValidRequests(fixture)[operation.operationId]),
        headers: {
          Authorization: `Bearer ${fixture.admin.sessionToken}`,
          'Content-Type': Object.keys(operation.requestBody.content)[0],
          'Content-Length': maxBytes + 1,
        },
      });
      onTestFinished(() => void clientRequest.destroy());

      clientRequest.flushHeaders();

      const [response] = await once(clientRequest, 'response');
      expect(response.statusCode).toBe(413);
      expect((await json(response)).message).toContain(String(maxBytes));
    },
  );
});
