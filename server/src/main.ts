import { runCommand } from './cli/runCommand.js';
import { assertDatabaseMigrated, ensurePhotoDirectory } from './cli/startupChecks.js';
import { startServer } from './server.js';

await runCommand(async (dependencies) => {
  await assertDatabaseMigrated(dependencies);
  await ensurePhotoDirectory(dependencies);
  // The listeners stay registered, so a signal that npm forwards a second time is ignored.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const server = await startServer(dependencies);
  await stopSignal;
  await server.stop();
});
