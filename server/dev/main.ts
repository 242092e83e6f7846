import { parseArgs } from 'node:util';
import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createDependencies } from '../src/dependencies.js';
import { startServer } from '../src/server.js';
import { seedDatabaseIfEmpty } from './seed/seedCompanies.js';
import { createTemporaryStorage, openDevelopmentStorage } from './storage.js';
import { createTestRouter } from './testRoutes.js';

const { temporary: isTemporary, unseeded: isUnseeded } = parseArgs({
  options: { temporary: { type: 'boolean' }, unseeded: { type: 'boolean' } },
}).values;

// The listeners stay registered: npm and tsx forward a signal that the process group has already
// received, and an unhandled repeat would interrupt the cleanup.
const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

const storage = isTemporary ? await createTemporaryStorage() : await openDevelopmentStorage();
const port = process.env.PORT ?? '3000';
const dependencies = createDependencies(
  parseConfig({
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: `http://localhost:${port}`,
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'Floortag <floortag@example.com>',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: storage.databaseUrl,
    PHOTO_DIRECTORY: storage.photoDirectory,
  }),
);

await migrateDatabase(dependencies.pool);
if (!isUnseeded) {
  await seedDatabaseIfEmpty(dependencies.database, dependencies.config);
}

const app = express();
app.use(cors({ exposedHeaders: '*', maxAge: 3600 }));
if (isTemporary) {
  app.use('/dev', createTestRouter(dependencies));
}
app.use(createApp(dependencies));

const server = await startServer(dependencies, app);
console.log(`Server ready at ${dependencies.config.PUBLIC_URL}`);

await stopSignal;
await server.stop();
await storage.remove?.();
