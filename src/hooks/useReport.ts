import { useMemo } from 'react';
import { api } from '../api/api';
import { hasFailureCode } from '../api/failures';
import { pickNewerReport, type LocalReport } from '../domain/report';
import type { OutboxRecord } from '../outbox/records';
import { applyQueuedChanges } from '../outbox/recordState';
import { useAppSelector } from '../redux/hooks';

interface ReportState {
  /** The latest known state with the queued changes applied. */
  report: LocalReport | undefined;
  record: OutboxRecord | undefined;
  error: unknown;
  isMissing: boolean;
  isFetching: boolean;
  /** The age of the data, when it could not be refreshed. */
  staleDataTimeMs: number | undefined;
  refetchReport(): unknown;
}

export function useReport(reportId: string): ReportState {
  const record = useAppSelector((state) => state.outbox.recordsByReportId[reportId]);
  const recent = useAppSelector((state) =>
    state.cache.recentReports.find(({ report }) => report.id === reportId),
  );
  const isConnected = useAppSelector((state) => state.device.isConnected);
  const isOnlyOnPhone = record?.items.some((item) => item.kind === 'report') ?? false;
  const { currentData, error, isFetching, refetch } = api.useGetReportQuery(
    { id: reportId },
    { skip: isOnlyOnPhone },
  );

  const isMissing = hasFailureCode(error, 'not_found', 'gone');
  const serverReport = isMissing ? undefined : (recent?.report ?? currentData);
  const report = useMemo(() => {
    if (!record) {
      return serverReport;
    }
    return applyQueuedChanges(
      pickNewerReport(serverReport ?? record.report, record.report),
      record.items,
    );
  }, [serverReport, record]);

  return {
    report,
    record,
    error,
    isMissing,
    isFetching,
    staleDataTimeMs: error || !isConnected ? recent?.cachedAtMs : undefined,
    refetchReport: () => isOnlyOnPhone || refetch(),
  };
}
