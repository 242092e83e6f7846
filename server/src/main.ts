import { once } from 'node:events';
import { parseConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { startServer } from './server.js';

const server = await startServer(createDependencies(parseConfig(process.env)));
await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await server.stop();
