import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { Field } from '../../api/generatedApi';
import type { ReportContent } from '../../domain/report';
import { convertFormToContent, type ReportFormValues } from '../../domain/reportForm';
import { getDecimalSeparator } from '../../services/deviceLocale';
import { useFormPhotos, type FormPhotos } from './useFormPhotos';

interface ReportFormOptions {
  /** Names the photo directory. It must not change while the form is mounted. */
  reportId: string;
  fields: Field[];
  initialValues: ReportFormValues;
  /** The listed photos whose files are not on this phone. */
  remotePhotoIds?: string[];
}

export interface ReportFormController extends ReportFormOptions, FormPhotos {
  form: UseFormReturn<ReportFormValues>;
  /** A new object after each failed submit. `fieldId` is undefined for the reference. */
  firstError: { fieldId: string | undefined } | null;
  /** Calls `onValid` with the report's content, or shows the errors. */
  submitForm(onValid: (content: ReportContent) => Promise<void> | void): Promise<void>;
}

/** Each field subscribes to its own value, so typing renders neither the form nor other fields. */
export function useReportForm(options: ReportFormOptions): ReportFormController {
  const { reportId, fields, initialValues } = options;
  const form = useForm<ReportFormValues>({ defaultValues: initialValues, shouldFocusError: false });
  const photos = useFormPhotos(form, reportId);
  const [firstError, setFirstError] = useState<ReportFormController['firstError']>(null);

  return {
    ...options,
    ...photos,
    form,
    firstError,
    async submitForm(onValid) {
      Keyboard.dismiss();
      await photos.waitForImports();
      await form.handleSubmit(
        (formValues) => onValid(convertFormToContent(fields, formValues, getDecimalSeparator())),
        (errors) => {
          const field = errors.reference ? undefined : fields.find(({ id }) => errors.inputs?.[id]);
          setFirstError({ fieldId: field?.id });
        },
      )();
    },
  };
}
