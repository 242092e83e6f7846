import type { ReactNode } from 'react';
import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import type { ModuleDraft } from '../useModuleDraft';
import type { ModuleFormState } from '../useModuleForm';
import { DeleteModuleSheet } from './DeleteModuleSheet';
import { IconPickerSheet } from './IconPickerSheet';

export function ModuleSheets({
  draft,
  form,
}: {
  draft: ModuleDraft;
  form: ModuleFormState;
}): ReactNode {
  const { baseModule, latestModule } = draft;

  function closeSheet(): void {
    form.setOpenSheet(null);
  }

  function selectIcon(icon: string): void {
    draft.changeValues({ icon });
    closeSheet();
  }

  switch (form.openSheet) {
    case 'icon':
      return (
        <IconPickerSheet iconKey={draft.values.icon} onSelect={selectIcon} onClose={closeSheet} />
      );
    case 'delete':
      return (
        latestModule && (
          <DeleteModuleSheet
            module={latestModule}
            hasChanges={draft.hasChanges}
            onDeleted={form.finishEditing}
            onDeactivate={() => form.saveModule(baseModule, { active: false })}
            onClose={closeSheet}
          />
        )
      );
    case 'conflict':
      // Both choices need the other admin's revision, which the rejected save is refetching.
      return (
        latestModule?.revision !== baseModule?.revision && (
          <ConfirmSheet
            title="Another administrator saved first"
            message="Your changes are still here. Saving them replaces what the other administrator changed."
            cancelLabel="Keep editing"
            confirmLabel="Replace theirs with mine"
            onConfirm={() => form.saveModule(latestModule)}
            onCancel={closeSheet}
          >
            <Button
              label="Discard mine and load theirs"
              variant="secondary"
              onPress={form.loadLatestModule}
            />
          </ConfirmSheet>
        )
      );
    case null:
      return null;
  }
}
