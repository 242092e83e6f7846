import { useState } from 'react';
import { api } from '../../../api/api';
import { hasFailureCode } from '../../../api/failures';
import type { AdminModule } from '../../../api/generatedApi';
import {
  areModulesEqual,
  MAX_MODULE_NAME_LENGTH,
  type ModuleValues,
} from '../../../domain/moduleForm';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { playSuccessHaptic } from '../../../services/haptics';
import { showToast } from '../../../services/showToast';
import { findNameError, findServerError } from '../formErrors';
import { useModuleCache } from '../modules/useModuleCache';
import type { ModuleDraft } from './useModuleDraft';

type SheetName = 'icon' | 'delete' | 'conflict';

export interface ModuleFormState {
  /** The failure of the last save. */
  error: unknown;
  nameError: string | undefined;
  /** In the order of the draft's fields. */
  fieldErrors: (string | undefined)[];
  isSaving: boolean;
  /** The module was saved or deleted, so the editor closes. */
  isFinished: boolean;
  openSheet: SheetName | null;
  setOpenSheet(name: SheetName | null): void;
  loadLatestModule(): void;
  /** Saves the draft and `changes` as the revision after `baseModule`, or as a new module. */
  saveModule(baseModule: AdminModule | undefined, changes?: Partial<ModuleValues>): Promise<void>;
  finishEditing(): void;
}

export function useModuleForm(draft: ModuleDraft, onFailure: () => void): ModuleFormState {
  const cacheModule = useModuleCache();
  const [createModule] = api.useCreateModuleMutation();
  const [updateModule] = api.useUpdateModuleMutation();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [isFinished, setIsFinished] = useState(false);
  const [failure, setFailure] = useState<{ values: ModuleValues; error?: unknown } | null>(null);

  function showFailure(values: ModuleValues, error?: unknown): void {
    setFailure({ values, error });
    setOpenSheet(hasFailureCode(error, 'module_changed') ? 'conflict' : null);
    onFailure();
  }

  const [saveModule, isSaving] = useAsyncAction(
    async (baseModule: AdminModule | undefined, changes: Partial<ModuleValues> = {}) => {
      const { name, icon, active, fields } = { ...draft.values, ...changes };
      const values = { name, icon, active, fields };
      draft.changeValues(changes);
      setOpenSheet(null);
      if (findNameError(name, MAX_MODULE_NAME_LENGTH)) {
        showFailure(values);
        return;
      }
      const result = baseModule
        ? await updateModule({
            id: baseModule.id,
            moduleUpdate: {
              ...values,
              baseVersion: baseModule.version,
              baseRevision: baseModule.revision,
            },
          })
        : await createModule({ moduleInput: values });
      if (!result.data) {
        showFailure(values, result.error);
        return;
      }
      cacheModule(result.data);
      setIsFinished(true);
      playSuccessHaptic();
      const detail = active ? 'Operators see it on Home' : 'Hidden from operators';
      showToast({ kind: 'success', title: 'Module saved', detail });
    },
  );

  // The server's details name fields by index, so they apply only to the values that it received.
  const isFailureCurrent = failure !== null && areModulesEqual(failure.values, draft.values);
  const currentError = isFailureCurrent ? failure.error : undefined;
  const typedNameError = failure && findNameError(draft.values.name, MAX_MODULE_NAME_LENGTH);
  return {
    error: failure?.error,
    nameError: typedNameError ?? findServerError(currentError, 'name'),
    fieldErrors: draft.values.fields.map((_, index) =>
      findServerError(currentError, `fields.${index}`),
    ),
    isSaving,
    isFinished,
    openSheet,
    setOpenSheet,
    saveModule,
    loadLatestModule() {
      draft.discardChanges();
      setFailure(null);
      setOpenSheet(null);
    },
    finishEditing: () => setIsFinished(true),
  };
}
