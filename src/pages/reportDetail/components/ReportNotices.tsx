import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import RefreshCircle from 'iconsax-react-nativejs/dist/cjs/RefreshCircle';
import Timer1 from 'iconsax-react-nativejs/dist/cjs/Timer1';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Banner, StaleDataBanner } from '../../../components/Banner';
import { SectionTitle } from '../../../components/Header';
import { Row } from '../../../components/Layout';
import { StatusBadge } from '../../../components/StatusBadge';
import { formatDate, formatDayAndTime, formatTime } from '../../../domain/dates';
import type { LocalReport } from '../../../domain/report';
import { joinParts } from '../../../domain/text';
import { useOutboxChange } from '../../../hooks/useOutboxChange';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import type { OutboxRecord } from '../../../outbox/records';
import { findRejectedEditContent } from '../../../outbox/recordState';
import { useUserSession } from '../../../services/contexts';
import { SPACING } from '../../../theme/tokens';
import { PhotoStrip } from './PhotoStrip';
import { ValuesCard } from './ValuesCard';

function SyncBanner({ reportId }: { reportId: string }): ReactNode {
  const { outbox } = useUserSession();
  const status = useSyncStatus(reportId);
  const [retryReport] = useOutboxChange(() => outbox.retryReport(reportId));
  const [dismissChanges] = useOutboxChange(() => outbox.dismissRejectedChanges(reportId));
  switch (status.state) {
    case 'synced':
      return null;
    case 'pending':
      return <Banner icon={Clock} message="Saved on this phone. Sends when online." />;
    case 'syncing': {
      const message = status.photoNumber
        ? `Sending photo ${status.photoNumber} of ${status.photoCount}`
        : 'Sending';
      return <Banner icon={RefreshCircle} tone="blue" message={message} />;
    }
    case 'failed': {
      const action = status.isDismissible
        ? { label: 'Dismiss', onPress: dismissChanges }
        : { label: 'Retry', onPress: retryReport };
      return <Banner tone="red" message={status.reason} action={action} />;
    }
  }
}

interface ReportNoticesProps {
  report: LocalReport;
  record: OutboxRecord | undefined;
  staleDataTimeMs: number | undefined;
  error: unknown;
}

/** Everything above the report's content: delivery, a rejected edit, the status and the clock. */
export function ReportNotices({
  report,
  record,
  staleDataTimeMs,
  error,
}: ReportNoticesProps): ReactNode {
  const rejectedContent = findRejectedEditContent(record);
  return (
    <>
      <SyncBanner reportId={report.id} />
      {!record && staleDataTimeMs !== undefined && (
        <StaleDataBanner dataTimeMs={staleDataTimeMs} error={error} />
      )}
      {rejectedContent && (
        <>
          <SectionTitle title="Your edit" />
          <PhotoStrip report={report} values={rejectedContent.values} record={record} />
          <ValuesCard report={report} content={rejectedContent} />
          <SectionTitle title="The report as it stands" />
        </>
      )}
      <Row gap={SPACING.small} style={{ flexWrap: 'wrap' }}>
        <StatusBadge status={report.status} />
        <AppText variant="caption" tone="secondary">
          {joinParts(report.authorName, formatDayAndTime(report.reportedAt))}
        </AppText>
      </Row>
      {report.clockMismatch && (
        <Banner
          icon={Timer1}
          message={`Phone clock mismatch: it read ${formatDate(report.createdAt)} ${formatTime(report.createdAt)}, so the time of arrival is shown.`}
        />
      )}
    </>
  );
}
