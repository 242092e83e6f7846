import type { RequestListener, Server } from 'node:http';
import { createApp } from './app.js';
import type { Dependencies } from './dependencies.js';
import { startHttpServer, stopHttpServer } from './http/httpServer.js';
import { startWorker } from './jobs/worker.js';

export interface RunningServer {
  httpServer: Server;
  /** Resolves when the running requests and jobs have finished and the pool is closed. */
  stop(): Promise<void>;
}

/** Serves `app` and runs the job worker. */
export async function startServer(
  dependencies: Dependencies,
  app: RequestListener = createApp(dependencies),
): Promise<RunningServer> {
  const { config, logger, pool } = dependencies;
  const httpServer = await startHttpServer(app, config.HOST, config.PORT);
  const worker = await startWorker(dependencies);
  logger.info(httpServer.address(), 'server listening');

  return {
    httpServer,
    async stop() {
      logger.info('server stopping');
      await Promise.all([stopHttpServer(httpServer), worker.stop()]);
      await pool.end();
    },
  };
}
