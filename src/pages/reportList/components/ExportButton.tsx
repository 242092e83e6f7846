import ExportCurve from 'iconsax-react-nativejs/dist/cjs/ExportCurve';
import { useState, type ReactNode } from 'react';
import type { ReportFilters } from '../../../api/api';
import { IconButton } from '../../../components/IconButton';
import { ExportSheet } from './ExportSheet';

export function ExportButton({ filters }: { filters: ReportFilters }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton label="Export" icon={ExportCurve} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ExportSheet filters={filters} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
