import { randomUUID } from 'node:crypto';
import type { Database } from '../../src/database/connection.js';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { SAMPLE_MODULES, type SampleModule } from './sampleModules.js';

const MODULE_AGE_MS = 60 * DAY_MS;

export interface SeededModule extends SampleModule {
  id: string;
}

export async function seedModules(database: Database, companyId: string): Promise<SeededModule[]> {
  const modules = SAMPLE_MODULES.map((module) => ({ ...module, id: randomUUID() }));
  for (const [index, { id, name, icon, fields }] of modules.entries()) {
    // Modules are listed by createdAt.
    const createdAt = new Date(Date.now() - MODULE_AGE_MS + index * MINUTE_MS);
    const definitions = JSON.stringify(fields.map((field) => field.definition));
    await database.insertInto('modules').values({ id, companyId, name, icon, createdAt }).execute();
    await database
      .insertInto('moduleVersions')
      .values({ moduleId: id, version: 1, fields: definitions, createdAt })
      .execute();
  }
  return modules;
}
