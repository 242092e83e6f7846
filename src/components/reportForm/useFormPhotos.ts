import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { listPhotoIds, MAX_PHOTOS_PER_REPORT } from '../../domain/report';
import type { ReportFormValues } from '../../domain/reportForm';
import { SerialQueue } from '../../domain/SerialQueue';
import { STORAGE_FAILURE_MESSAGE } from '../../hooks/useOutboxChange';
import type { SourceImage } from '../../services/adapters';
import { useRuntime, useUserSession } from '../../services/contexts';
import { logWarning } from '../../services/logWarning';
import { showToast } from '../../services/showToast';

export interface FormPhotos {
  /** The field of each image that is being resized and stored. */
  importingFieldIds: string[];
  addImage(fieldId: string, image: SourceImage): void;
  waitForImports(): Promise<void>;
}

export function useFormPhotos(form: UseFormReturn<ReportFormValues>, reportId: string): FormPhotos {
  const { photoFiles } = useRuntime();
  const { userId, drafts } = useUserSession();
  const [importQueue] = useState(() => new SerialQueue());
  const [importingFieldIds, setImportingFieldIds] = useState<string[]>([]);

  useEffect(() => {
    const releaseDirectory = photoFiles.retainDirectory(userId, reportId);
    return () => {
      void importQueue
        .waitUntilIdle()
        .then(() => drafts.waitForWrites())
        .then(releaseDirectory);
    };
  }, [photoFiles, drafts, importQueue, userId, reportId]);

  async function importImage(fieldId: string, image: SourceImage): Promise<void> {
    // Some Android pickers ignore the selection limit.
    if (listPhotoIds(form.getValues('inputs')).length >= MAX_PHOTOS_PER_REPORT) {
      showToast({
        kind: 'warning',
        title: `A report holds at most ${MAX_PHOTOS_PER_REPORT} photos`,
      });
      return;
    }
    try {
      const photoId = await photoFiles.importPhoto(reportId, image);
      const photoIds = form.getValues(`inputs.${fieldId}`);
      const updatedIds = Array.isArray(photoIds) ? [...photoIds, photoId] : [photoId];
      form.setValue(`inputs.${fieldId}`, updatedIds, { shouldDirty: true, shouldValidate: true });
    } catch (error) {
      logWarning('Importing a photo', error);
      showToast({ kind: 'error', title: 'Photo not added', detail: STORAGE_FAILURE_MESSAGE });
    }
  }

  return {
    importingFieldIds,
    addImage(fieldId, image) {
      setImportingFieldIds((fieldIds) => [...fieldIds, fieldId]);
      void importQueue.runTask(async () => {
        await importImage(fieldId, image);
        setImportingFieldIds((fieldIds) => fieldIds.slice(1));
      });
    },
    waitForImports: () => importQueue.waitUntilIdle(),
  };
}
