import ExportCurve from 'iconsax-react-nativejs/dist/cjs/ExportCurve';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import type { LocalReport } from '../../../domain/report';
import { useFileShare } from '../../../hooks/useFileShare';
import { useAppSelector } from '../../../redux/hooks';
import { showToast } from '../../../services/showToast';

export function PdfButton({ report }: { report: LocalReport }): ReactNode {
  const isConnected = useAppSelector((state) => state.device.isConnected);
  const { downloadedBytes, shareFile } = useFileShare({
    onFailure: (reason) => showToast({ kind: 'error', title: 'PDF not created', detail: reason }),
  });

  function sharePdf(): void {
    if (!isConnected) {
      showToast({
        kind: 'warning',
        title: 'Connection needed',
        detail: 'Share the PDF when you are online.',
      });
      return;
    }
    void shareFile({
      url: `/reports/${report.id}/pdf`,
      fileName: `report-${report.reportNumber}.pdf`,
      mimeType: 'application/pdf',
    });
  }

  return (
    <IconButton
      label="Share as PDF"
      icon={ExportCurve}
      isBusy={downloadedBytes !== null}
      onPress={sharePdf}
    />
  );
}
