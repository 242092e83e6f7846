import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Grid1 from 'iconsax-react-nativejs/dist/cjs/Grid1';
import type { ExportReportsApiArg } from '../../api/generatedApi';
import type { IconComponent } from '../../components/Icon';

export interface ExportFormat {
  extension: ExportReportsApiArg['format'];
  mimeType: string;
  label: string;
  description: string;
  icon: IconComponent;
}

export const EXCEL_FORMAT: ExportFormat = {
  extension: 'xlsx',
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  label: 'Excel',
  description: 'Keeps every digit of a pallet number',
  icon: Grid1,
};

export const EXPORT_FORMATS: ExportFormat[] = [
  EXCEL_FORMAT,
  {
    extension: 'csv',
    mimeType: 'text/csv',
    label: 'CSV',
    description: 'Plain text, for other software',
    icon: DocumentText,
  },
];
