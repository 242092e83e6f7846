import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

const SHUTDOWN_TIMEOUT_MS = 30_000;

export async function startHttpServer(
  app: RequestListener,
  host: string,
  port: number,
): Promise<Server> {
  const server = createServer(app).listen(port, host);
  // `close` ends only the connections that are idle at that moment; a busy one would stay open.
  server.on('request', (_request, response) => {
    response.on('finish', () => {
      if (!server.listening) {
        server.closeIdleConnections();
      }
    });
  });
  await once(server, 'listening');
  return server;
}

/** Refuses new connections, and resolves when the running requests have finished or timed out. */
export async function stopHttpServer(server: Server): Promise<void> {
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearTimeout(timeout);
}
