import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import { MINUTE_MS } from '../time.js';

/** A phone that loses its network never closes the connection. */
const IDLE_TIMEOUT_MS = MINUTE_MS;

export interface Download {
  /** The extension determines the media type. */
  fileName: string;
  content: AsyncIterable<Buffer | string>;
}

function ignoreDisconnect(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
    throw error;
  }
}

/**
 * Reads `content` only as fast as the client does. If reading fails, the connection is destroyed,
 * so a partial file never looks complete.
 */
export function streamDownload(response: Response, { fileName, content }: Download): Promise<void> {
  response.attachment(fileName).setTimeout(IDLE_TIMEOUT_MS);
  return pipeline(content, response).catch(ignoreDisconnect);
}
