import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { api } from '../../../api/api';
import type { AdminModule, Field } from '../../../api/generatedApi';
import { DEFAULT_MODULE_ICON } from '../../../components/ModuleIcon';
import { areModulesEqual, type ModuleValues } from '../../../domain/moduleForm';
import type { ModuleTemplate } from '../../../domain/moduleTemplates';
import type { StackParamList } from '../../../routes/paramLists';
import { upsertById } from '../upsertById';

const BLANK_TEMPLATE: ModuleTemplate = { name: '', icon: DEFAULT_MODULE_ICON.key, fields: [] };

export interface ModuleDraft {
  values: ModuleValues;
  /** The revision that the edit started from. Undefined for a new module. */
  baseModule: AdminModule | undefined;
  /** The server's current revision, which is ahead of `baseModule` after another admin's save. */
  latestModule: AdminModule | undefined;
  hasChanges: boolean;
  changeValues(changes: Partial<ModuleValues>): void;
  upsertField(field: Field): void;
  removeField(fieldId: string): void;
  discardChanges(): void;
}

function createModuleValues({ name, icon, fields }: ModuleTemplate): ModuleValues {
  return {
    name,
    icon,
    active: true,
    fields: fields.map((field) => ({ ...field, id: randomUUID() })),
  };
}

/** The draft follows the server until the first change, because the opened list may be stale. */
export function useModuleDraft({
  module: openedModule,
  template = BLANK_TEMPLATE,
}: StackParamList['ModuleEditor']): ModuleDraft {
  const { data: modules } = api.useListModulesQuery(undefined, { skip: !openedModule });
  const [templateValues] = useState(() => createModuleValues(template));
  const [edit, setEdit] = useState<Pick<ModuleDraft, 'baseModule' | 'values'> | null>(null);

  const latestModule = modules?.find(({ id }) => id === openedModule?.id) ?? openedModule;
  const baseModule = edit?.baseModule ?? latestModule;
  const baseValues = baseModule ?? templateValues;
  const values = edit?.values ?? baseValues;

  function changeValues(changes: Partial<ModuleValues>): void {
    setEdit({ baseModule, values: { ...values, ...changes } });
  }

  return {
    values,
    baseModule,
    latestModule,
    hasChanges: !areModulesEqual(values, baseValues),
    changeValues,
    upsertField: (field) => changeValues({ fields: upsertById(values.fields, field) }),
    removeField: (fieldId) =>
      changeValues({ fields: values.fields.filter(({ id }) => id !== fieldId) }),
    discardChanges: () => setEdit(null),
  };
}
