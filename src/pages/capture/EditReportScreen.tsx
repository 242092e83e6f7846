import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { ModuleIcon } from '../../components/ModuleIcon';
import { ReportForm } from '../../components/reportForm/ReportForm';
import { useReportForm } from '../../components/reportForm/useReportForm';
import { FOOTER_BUTTON, Screen } from '../../components/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { listPhotoIds, type ReportContent } from '../../domain/report';
import { convertContentToForm } from '../../domain/reportForm';
import { joinParts } from '../../domain/text';
import { useOutboxChange } from '../../hooks/useOutboxChange';
import { findRejectedEditContent } from '../../outbox/recordState';
import type { StackScreenProps } from '../../routes/paramLists';
import { useRuntime, useUserSession } from '../../services/contexts';
import { getDecimalSeparator } from '../../services/deviceLocale';
import { confirmSave } from './confirmSave';

export function EditReportScreen({ route }: StackScreenProps<'EditReport'>): ReactNode {
  const { report } = route.params;
  const { store } = useRuntime();
  const { outbox } = useUserSession();
  const [recordAtOpen] = useState(() => store.getState().outbox.recordsByReportId[report.id]);
  const [isSaved, setIsSaved] = useState(false);

  const initialContent = findRejectedEditContent(recordAtOpen) ?? report;
  const controller = useReportForm({
    reportId: report.id,
    fields: report.fields,
    initialValues: convertContentToForm(report.fields, initialContent, getDecimalSeparator()),
    remotePhotoIds: listPhotoIds(initialContent.values).filter(
      (photoId) => !recordAtOpen?.localPhotoIds.includes(photoId),
    ),
  });
  const { isDirty } = useFormState({ control: controller.form.control });

  async function enqueueEdit(content: ReportContent): Promise<void> {
    await outbox.enqueueEdit(report, content);
    setIsSaved(true);
    confirmSave(store);
  }

  const [saveEdit, isSaving] = useOutboxChange(() => controller.submitForm(enqueueEdit));
  return (
    <Screen
      header={
        <StackHeader
          title="Edit report"
          subtitle={joinParts(report.moduleName, report.siteName)}
          trailing={<ModuleIcon iconKey={report.moduleIcon} />}
        />
      }
      footer={
        <Button
          label="Save changes"
          icon={TickCircle}
          isIconBold
          isBusy={isSaving || isSaved}
          style={FOOTER_BUTTON}
          onPress={saveEdit}
        />
      }
    >
      <ReportForm controller={controller} />
      <UnsavedChangesGuard hasChanges={isDirty} isSaved={isSaved} />
    </Screen>
  );
}
