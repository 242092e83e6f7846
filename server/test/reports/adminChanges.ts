import { database } from '../support/testServer.js';

export async function updateRow(table, row, columns) {
  await database.updateTable(table).set(columns).where('id', '=', row.id).execute();
}

export async function unassignSites(user) {
  await database
    .updateTable('siteAssignments')
    .set({ unassignedAt: new Date() })
    .where('userId', '=', user.id)
    .execute();
}

export async function addModuleVersion(module, fields) {
  const version = module.version + 1;
  await database
    .insertInto('moduleVersions')
    .values({ moduleId: module.id, version, fields: JSON.stringify(fields) })
    .execute();
  await updateRow('modules', module, { version });
}
