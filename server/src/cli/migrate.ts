import { migrateDatabase } from '../database/migrate.js';
import { runCommand } from './runCommand.js';
import { assertDatabaseReachable } from './startupChecks.js';

await runCommand(async (dependencies) => {
  await assertDatabaseReachable(dependencies);
  const appliedNames = await migrateDatabase(dependencies.pool);
  await dependencies.pool.end();
  console.log(`Applied migrations: ${appliedNames.join(', ') || 'none, the database is current'}`);
});
