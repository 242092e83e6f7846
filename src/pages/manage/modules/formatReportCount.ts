import { formatCount } from '../../../domain/text';

/** The server stops counting a module's reports at this number. */
const MAX_REPORT_COUNT = 1000;

export function formatReportCount(reportCount: number): string {
  return reportCount < MAX_REPORT_COUNT
    ? formatCount(reportCount, 'report')
    : `${MAX_REPORT_COUNT}+ reports`;
}
