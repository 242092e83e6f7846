import { parseConfig } from '../config.js';
import { migrateDatabase } from '../database/migrate.js';
import { createDependencies } from '../dependencies.js';

const { pool } = createDependencies(parseConfig(process.env));
const appliedNames = await migrateDatabase(pool);
await pool.end();
console.log(`Applied migrations: ${appliedNames.join(', ') || 'none, the database is current'}`);
