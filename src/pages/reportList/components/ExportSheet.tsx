import ExportCurve from 'iconsax-react-nativejs/dist/cjs/ExportCurve';
import { useState, type ReactNode } from 'react';
import type { ReportFilters } from '../../../api/api';
import type { Bootstrap } from '../../../api/generatedApi';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { OptionCard } from '../../../components/OptionCard';
import { RequestErrorBanner } from '../../../components/RequestErrorBanner';
import { Sheet } from '../../../components/Sheet';
import { STATUS_BADGES } from '../../../components/StatusBadge';
import { describeDateRange } from '../../../domain/dateRange';
import { toCalendarDate } from '../../../domain/dates';
import { joinParts } from '../../../domain/text';
import { useFileShare } from '../../../hooks/useFileShare';
import { useAppSelector } from '../../../redux/hooks';
import { useBootstrap } from '../../../services/contexts';
import { EXCEL_FORMAT, EXPORT_FORMATS } from '../exportFormats';
import { ExportProgress } from './ExportProgress';

function describeExport(filters: ReportFilters, { sites, modules }: Bootstrap): string {
  const filtersText = joinParts(
    sites.find(({ id }) => id === filters.site)?.name,
    modules.find(({ id }) => id === filters.module)?.name,
    filters.status && STATUS_BADGES[filters.status].label,
    describeDateRange(filters),
    filters.ref && `“${filters.ref}”`,
  );
  return filtersText ? `Every report that matches ${filtersText}` : 'Every report that you can see';
}

interface ExportSheetProps {
  filters: ReportFilters;
  onClose(): void;
}

/** Closing the sheet cancels a running export. */
export function ExportSheet({ filters, onClose }: ExportSheetProps): ReactNode {
  const bootstrap = useBootstrap();
  const isConnected = useAppSelector((state) => state.device.isConnected);
  const [format, setFormat] = useState(EXCEL_FORMAT);
  const [failureReason, setFailureReason] = useState<string | null>(null);
  const { downloadedBytes, shareFile, cancelDownload } = useFileShare({
    onShared: onClose,
    onFailure: setFailureReason,
  });
  const fileName = `reports-${toCalendarDate(new Date())}.${format.extension}`;

  function exportReports(): void {
    setFailureReason(null);
    void shareFile({
      url: '/exports/reports',
      params: { ...filters, format: format.extension },
      fileName,
      mimeType: format.mimeType,
    });
  }

  return (
    <Sheet title="Export reports" onClose={onClose}>
      <AppText tone="secondary" numberOfLines={6}>
        {describeExport(filters, bootstrap)}
      </AppText>
      {downloadedBytes === null ? (
        <>
          {EXPORT_FORMATS.map((option) => (
            <OptionCard
              key={option.extension}
              label={option.label}
              description={option.description}
              icon={option.icon}
              tone="orange"
              isSelected={option === format}
              onPress={() => setFormat(option)}
            />
          ))}
          <RequestErrorBanner error={undefined} />
          {isConnected && failureReason !== null && <Banner tone="red" message={failureReason} />}
          <Button
            label={failureReason ? 'Retry' : 'Export and share'}
            icon={ExportCurve}
            isDisabled={!isConnected}
            onPress={exportReports}
          />
        </>
      ) : (
        <>
          <ExportProgress format={format} fileName={fileName} downloadedBytes={downloadedBytes} />
          <Button label="Cancel" variant="secondary" onPress={cancelDownload} />
        </>
      )}
    </Sheet>
  );
}
