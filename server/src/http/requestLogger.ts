import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Logger, SerializedError } from 'pino';
import { pinoHttp, type HttpLogger } from 'pino-http';

export function createRequestLogger(logger: Logger): HttpLogger {
  return pinoHttp({
    logger,
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    // Headers and query strings hold tokens, so only these properties are logged.
    serializers: {
      req: ({ id, method, url }: IncomingMessage) => ({ id, method, path: url?.split('?')[0] }),
      res: ({ statusCode }: ServerResponse) => ({ statusCode }),
      // The `detail` of a PostgreSQL error quotes the rejected row.
      err: ({ type, message, code, stack }: SerializedError) => ({ type, message, code, stack }),
    },
  });
}
