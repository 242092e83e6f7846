import Eye from 'iconsax-react-nativejs/dist/cjs/Eye';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { hasFailureCode } from '../../../api/failures';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { RequestErrorBanner } from '../../../components/RequestErrorBanner';
import { FOOTER_BUTTON, Screen, ScreenScrollView } from '../../../components/Screen';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { areFieldsEqual } from '../../../domain/moduleForm';
import { joinParts } from '../../../domain/text';
import { formatReportCount } from '../modules/formatReportCount';
import { FieldList } from './components/FieldList';
import { ModuleSettingsCard } from './components/ModuleSettingsCard';
import { ModuleSheets } from './components/ModuleSheets';
import type { EditorScreenProps } from './editorRoutes';
import type { ModuleDraft } from './useModuleDraft';
import { useModuleForm } from './useModuleForm';

export function ModuleFormScreen({
  navigation,
  draft,
}: EditorScreenProps<'ModuleForm'> & { draft: ModuleDraft }): ReactNode {
  const { values, baseModule } = draft;
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const form = useModuleForm(draft, () => scrollRef.current?.scrollTo({ y: 0 }));
  return (
    <Screen
      header={
        <StackHeader
          title={baseModule ? 'Edit module' : 'New module'}
          subtitle={
            baseModule
              ? joinParts(
                  `Version ${baseModule.version}`,
                  formatReportCount(baseModule.reportCount),
                )
              : 'Not saved yet'
          }
          trailing={
            <IconButton
              label="Preview"
              icon={Eye}
              onPress={() => navigation.navigate('ModulePreview', values)}
            />
          }
        />
      }
      footer={
        <Button
          label="Save module"
          isBusy={form.isSaving}
          style={FOOTER_BUTTON}
          onPress={() => form.saveModule(baseModule)}
        />
      }
    >
      <ScreenScrollView ref={scrollRef}>
        {hasFailureCode(form.error, 'not_found') ? (
          <Banner
            tone="red"
            message="Another administrator deleted this module"
            action={{ label: 'Save as new', onPress: () => form.saveModule(undefined) }}
          />
        ) : (
          <RequestErrorBanner error={form.error} />
        )}
        <ModuleSettingsCard
          values={values}
          nameError={form.nameError}
          onChange={draft.changeValues}
          onPickIcon={() => form.setOpenSheet('icon')}
        />
        <FieldList
          fields={values.fields}
          errors={form.fieldErrors}
          scrollRef={scrollRef}
          onReorder={(fields) => draft.changeValues({ fields })}
          onEdit={(field) => navigation.navigate('FieldForm', { field })}
        />
        {baseModule && !areFieldsEqual(values.fields, baseModule.fields) && (
          <Banner
            tone="blue"
            message={`Saving creates version ${baseModule.version + 1}. Earlier reports keep their fields.`}
          />
        )}
        {baseModule && (
          <Button
            label="Delete module"
            variant="destructive"
            icon={Trash}
            onPress={() => form.setOpenSheet('delete')}
          />
        )}
      </ScreenScrollView>
      <ModuleSheets draft={draft} form={form} />
      <UnsavedChangesGuard hasChanges={draft.hasChanges} isSaved={form.isFinished} />
    </Screen>
  );
}
