import { useEffect, useEffectEvent } from 'react';
import type { SourceImage } from '../../services/adapters';
import { useAdapters } from '../../services/contexts';
import { logWarning } from '../../services/logWarning';
import { showToast } from '../../services/showToast';
import type { ReportFormController } from './useReportForm';

/** Returns the function that adds up to `maxCount` library images to the field. */
export function usePhotoLibrary(
  { form, addImage }: ReportFormController,
  fieldId: string,
): (maxCount: number) => Promise<void> {
  const { photoLibrary } = useAdapters();

  async function addPickedImages(pickedImages: Promise<SourceImage[]>): Promise<void> {
    try {
      for (const image of await pickedImages) {
        addImage(fieldId, image);
      }
    } catch (error) {
      logWarning('Picking images', error);
      showToast({ kind: 'error', title: 'The photo library did not open', detail: 'Try again.' });
    }
    form.setValue('pickerFieldId', null);
  }

  const recoverPickedImages = useEffectEvent(() => {
    if (form.getValues('pickerFieldId') === fieldId) {
      void addPickedImages(photoLibrary.recoverPickedImages());
    }
  });
  useEffect(() => recoverPickedImages(), []);

  return (maxCount) => {
    form.setValue('pickerFieldId', fieldId);
    return addPickedImages(photoLibrary.pickImages(maxCount));
  };
}
