import { once } from 'node:events';
import { createApp } from './app.js';
import type { Dependencies } from './dependencies.js';
import type { RequestListener } from 'node:http';
import { createServer } from 'node:http';

export interface RunningServer {
  /** Resolves when the running requests have finished and the pool is closed. */
  stop(): Promise<void>;
}

export async function startServer(
  dependencies: Dependencies,
  app: RequestListener = createApp(dependencies),
): Promise<RunningServer> {
  const { config, logger, pool } = dependencies;
  const httpServer = createServer(app).listen(config.PORT, config.HOST);
  await once(httpServer, 'listening');
  logger.info({ host: config.HOST, port: config.PORT }, 'server listening');

  return {
    async stop() {
      await once(httpServer.close(), 'close');
      await pool.end();
    },
  };
}
