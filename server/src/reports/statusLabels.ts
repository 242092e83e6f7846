import type { ReportStatus } from '../reports/reportValues.schemas.js';

export const STATUS_LABELS: Record<ReportStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  resolved: 'Resolved',
  closed: 'Closed',
};
