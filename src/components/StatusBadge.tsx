import type { ReactNode } from 'react';
import type { ReportStatus } from '../api/generatedApi';
import { Badge, type BadgeProps } from './Badge';

export const STATUS_BADGES: Record<ReportStatus, BadgeProps> = {
  open: { label: 'Open', tone: 'orange' },
  in_progress: { label: 'In progress', tone: 'blue' },
  resolved: { label: 'Resolved', tone: 'green' },
  closed: { label: 'Closed', tone: 'gray' },
};

export function StatusBadge({ status }: { status: ReportStatus }): ReactNode {
  return <Badge {...STATUS_BADGES[status]} />;
}
