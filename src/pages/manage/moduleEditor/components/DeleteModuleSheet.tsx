import EyeSlash from 'iconsax-react-nativejs/dist/cjs/EyeSlash';
import type { ReactNode } from 'react';
import { api } from '../../../../api/api';
import { hasFailureCode } from '../../../../api/failures';
import type { AdminModule } from '../../../../api/generatedApi';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { IconWell } from '../../../../components/IconWell';
import { Sheet } from '../../../../components/Sheet';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { ignoreNotFound } from '../../formErrors';

interface DeleteModuleSheetProps {
  module: AdminModule;
  /** Deactivating saves the editor's changes too. */
  hasChanges: boolean;
  onDeleted(): void;
  onDeactivate(): void;
  onClose(): void;
}

/** Confirms the deletion, or offers to deactivate a module that has reports. */
export function DeleteModuleSheet({
  module,
  hasChanges,
  onDeleted,
  onDeactivate,
  onClose,
}: DeleteModuleSheetProps): ReactNode {
  const [deleteModule, { error }] = api.useDeleteModuleMutation();

  if (module.reportCount === 0 && !hasFailureCode(error, 'module_has_reports')) {
    return (
      <ConfirmRequestSheet
        title={`Delete “${module.name}”?`}
        message="The module, its fields and its email settings are deleted for everyone. This cannot be undone."
        confirmLabel="Delete for everyone"
        successTitle="Module deleted"
        sendRequest={() => deleteModule({ id: module.id }).then(ignoreNotFound)}
        onSuccess={onDeleted}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title="A module with reports cannot be deleted"
      leading={<IconWell icon={EyeSlash} tone="amber" size={56} />}
      onClose={onClose}
    >
      <AppText tone="secondary">
        {module.active
          ? `Deactivate “${module.name}” to hide it from operators. Its reports stay readable.`
          : `“${module.name}” is already hidden from operators. Its reports stay readable.`}
      </AppText>
      {module.active && (
        <Button
          label={hasChanges ? 'Save and deactivate' : 'Deactivate module'}
          onPress={onDeactivate}
        />
      )}
      <Button label="Keep it as it is" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
