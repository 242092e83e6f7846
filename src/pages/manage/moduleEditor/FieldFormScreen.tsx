import { randomUUID } from 'expo-crypto';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { StackHeader } from '../../../components/Header';
import { FOOTER_BUTTON, Screen, ScreenScrollView } from '../../../components/Screen';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { convertFieldToForm, convertFormToField } from '../../../domain/moduleForm';
import { getDecimalSeparator } from '../../../services/deviceLocale';
import { FieldSettingsCard } from './components/FieldSettingsCard';
import { OptionsCard } from './components/OptionsCard';
import { RangeCard } from './components/RangeCard';
import type { EditorScreenProps } from './editorRoutes';
import type { ModuleDraft } from './useModuleDraft';

export function FieldFormScreen({
  route,
  draft,
}: EditorScreenProps<'FieldForm'> & { draft: ModuleDraft }): ReactNode {
  const { field } = route.params;
  const [fieldId] = useState(() => field?.id ?? randomUUID());
  const form = useForm({ defaultValues: convertFieldToForm(field, getDecimalSeparator()) });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const [step, setStep] = useState<'editing' | 'confirmingRemoval' | 'finished'>('editing');
  const isStored = draft.baseModule?.fields.some(({ id }) => id === fieldId) ?? false;

  const applyField = form.handleSubmit((formValues) => {
    draft.upsertField(convertFormToField(fieldId, formValues, getDecimalSeparator()));
    setStep('finished');
  });

  function removeField(): void {
    draft.removeField(fieldId);
    setStep('finished');
  }

  return (
    <Screen
      header={
        <StackHeader
          title={field ? 'Edit field' : 'New field'}
          subtitle={draft.values.name.trim() || 'New module'}
        />
      }
      footer={
        <>
          {field && (
            <Button
              label="Remove"
              variant="destructive"
              icon={Trash}
              onPress={() => setStep('confirmingRemoval')}
            />
          )}
          <Button label={field ? 'Done' : 'Add field'} style={FOOTER_BUTTON} onPress={applyField} />
        </>
      }
    >
      <ScreenScrollView>
        <FieldSettingsCard control={form.control} isKindLocked={isStored} />
        {kind === 'choice' && <OptionsCard form={form} />}
        {kind === 'number' && <RangeCard control={form.control} />}
      </ScreenScrollView>
      {field && step === 'confirmingRemoval' && (
        <ConfirmSheet
          title={`Remove “${field.label}”?`}
          message={
            isStored
              ? 'Once you save the module, new reports no longer have this field. Earlier reports keep their answers.'
              : 'Its label and settings will be lost.'
          }
          confirmLabel="Remove field"
          onConfirm={removeField}
          onCancel={() => setStep('editing')}
        />
      )}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} isSaved={step === 'finished'} />
    </Screen>
  );
}
