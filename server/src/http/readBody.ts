import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { ApiError } from './errors.js';

const MAX_BODY_BYTES = 256 * 1024;

type BodyParser = ReturnType<typeof express.json>;
type BodyReader = (request: Request, response: Response) => Promise<unknown>;

export function createBodyReader(parser: BodyParser, maxBytes = MAX_BODY_BYTES): BodyReader {
  const parseBody = promisify(parser);
  return async (request, response) => {
    // The parser enforces the limit too, but responds only after the client has sent everything.
    if (Number(request.headers['content-length']) > maxBytes) {
      throw new ApiError('payload_too_large', `body exceeds ${maxBytes} bytes`);
    }
    await parseBody(request, response);
    return request.body;
  };
}

export const readJsonBody = createBodyReader(express.json({ limit: MAX_BODY_BYTES }));

export const readFormBody = createBodyReader(express.urlencoded({ limit: MAX_BODY_BYTES }));
