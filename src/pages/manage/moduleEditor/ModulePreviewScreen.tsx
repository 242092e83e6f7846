import { randomUUID } from 'expo-crypto';
import Eye from 'iconsax-react-nativejs/dist/cjs/Eye';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Header';
import { ModuleIcon } from '../../../components/ModuleIcon';
import { ReportForm } from '../../../components/reportForm/ReportForm';
import { useReportForm } from '../../../components/reportForm/useReportForm';
import { FOOTER_BUTTON, Screen } from '../../../components/Screen';
import { convertContentToForm } from '../../../domain/reportForm';
import { getDecimalSeparator } from '../../../services/deviceLocale';
import { showToast } from '../../../services/showToast';
import type { EditorScreenProps } from './editorRoutes';

const EMPTY_CONTENT = { reference: null, labelValues: {}, values: {} };

function confirmAnswers(): void {
  showToast({
    kind: 'success',
    title: 'These answers would be accepted',
    detail: 'A preview saves no report',
  });
}

export function ModulePreviewScreen({ route }: EditorScreenProps<'ModulePreview'>): ReactNode {
  const { name, icon, fields } = route.params;
  const [reportId] = useState(() => randomUUID());
  const initialValues = convertContentToForm(fields, EMPTY_CONTENT, getDecimalSeparator());
  const controller = useReportForm({ reportId, fields, initialValues });
  return (
    <Screen
      header={
        <StackHeader
          title={name.trim() || 'New module'}
          subtitle="Preview"
          trailing={<ModuleIcon iconKey={icon} />}
        />
      }
      footer={
        <Button
          label="Check answers"
          variant="neutral"
          style={FOOTER_BUTTON}
          onPress={() => controller.submitForm(confirmAnswers)}
        />
      }
    >
      <ReportForm
        controller={controller}
        banner={<Banner tone="blue" icon={Eye} message="What operators see. Nothing is saved." />}
      />
    </Screen>
  );
}
