import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import type { Caller } from '../http/authenticate.js';
import { ApiError, NotFoundError, ValidationError } from '../http/errors.js';
import { normalizeField } from './fieldInput.schemas.js';
import {
  findModuleForUpdate,
  insertModule,
  insertModuleVersion,
  listAdminModules,
  listFieldsOfAllVersions,
  markModuleDeleted,
  saveModule,
} from './modules.repository.js';
import type { AdminModule, Module, ModuleInput, ModuleUpdate } from './modules.schemas.js';

async function lockModule(
  transaction: Database,
  caller: Caller,
  moduleId: string,
): Promise<AdminModule> {
  const module = await findModuleForUpdate(transaction, caller.companyId, moduleId);
  if (!module) {
    throw new NotFoundError('module', moduleId);
  }
  return module;
}

/** Reports of all versions share a field's id, so its kind is fixed even after its removal. */
async function assertKindsUnchanged(transaction: Database, module: Module): Promise<void> {
  const storedFields = await listFieldsOfAllVersions(transaction, module.id);
  const storedKindById = new Map(storedFields.map((field) => [field.id, field.kind]));
  for (const [index, { id, kind }] of module.fields.entries()) {
    const storedKind = storedKindById.get(id);
    if (storedKind && storedKind !== kind) {
      const message = `field ${id} has kind ${storedKind} and cannot change to ${kind}`;
      throw new ValidationError([{ path: `fields.${index}.kind`, code: 'kind_changed', message }]);
    }
  }
}

/** Stores `edited` as the next revision of `stored`, and as a new version if the fields differ. */
async function saveRevision(
  transaction: Database,
  stored: AdminModule,
  edited: AdminModule,
): Promise<AdminModule> {
  const module = { ...edited, revision: stored.revision + 1 };
  if (!isDeepStrictEqual(edited.fields, stored.fields)) {
    await assertKindsUnchanged(transaction, edited);
    module.version = stored.version + 1;
    await insertModuleVersion(transaction, module);
  }
  await saveModule(transaction, module);
  return module;
}

export function listModules({ database }: Dependencies, caller: Caller): Promise<AdminModule[]> {
  return listAdminModules(database, caller.companyId);
}

export function createModule(
  { database }: Dependencies,
  caller: Caller,
  { fields, ...settings }: ModuleInput,
): Promise<AdminModule> {
  return database.transaction().execute(async (transaction) => {
    const row = await insertModule(transaction, { ...settings, companyId: caller.companyId });
    const module = { ...row, fields: fields.map(normalizeField), reportCount: 0 };
    await insertModuleVersion(transaction, module);
    return module;
  });
}

export function updateModule(
  { database }: Dependencies,
  caller: Caller,
  moduleId: string,
  { baseVersion, baseRevision, fields, ...settings }: ModuleUpdate,
): Promise<AdminModule> {
  return database.transaction().execute(async (transaction) => {
    const stored = await lockModule(transaction, caller, moduleId);
    const edited = { ...stored, ...settings, fields: fields.map(normalizeField) };
    // Compared first, so that a request repeated after a lost response is not a conflict.
    if (isDeepStrictEqual(edited, stored)) {
      return stored;
    }
    const isRevisionStale = baseRevision !== undefined && baseRevision !== stored.revision;
    if (baseVersion !== stored.version || isRevisionStale) {
      const message = `module ${moduleId} is at version ${stored.version}, revision ${stored.revision}`;
      throw new ApiError('module_changed', message);
    }
    return saveRevision(transaction, stored, edited);
  });
}

export function setModuleActive(
  { database }: Dependencies,
  caller: Caller,
  moduleId: string,
  active: boolean,
): Promise<AdminModule> {
  return database.transaction().execute(async (transaction) => {
    const stored = await lockModule(transaction, caller, moduleId);
    if (stored.active === active) {
      return stored;
    }
    return saveRevision(transaction, stored, { ...stored, active });
  });
}

export function deleteModule(
  { database }: Dependencies,
  caller: Caller,
  moduleId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { reportCount } = await lockModule(transaction, caller, moduleId);
    if (reportCount > 0) {
      throw new ApiError('module_has_reports', `module ${moduleId} has reports; deactivate it`);
    }
    await markModuleDeleted(transaction, moduleId);
  });
}
