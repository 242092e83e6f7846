import ArchiveTick from 'iconsax-react-nativejs/dist/cjs/ArchiveTick';
import DirectInbox from 'iconsax-react-nativejs/dist/cjs/DirectInbox';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import Timer1 from 'iconsax-react-nativejs/dist/cjs/Timer1';
import type { ReactNode } from 'react';
import type { ReportStatus } from '../api/generatedApi';
import type { IconComponent } from './Icon';
import { IconWell } from './IconWell';
import { STATUS_BADGES } from './StatusBadge';

const ICON_BY_STATUS: Record<ReportStatus, IconComponent> = {
  open: DirectInbox,
  in_progress: Timer1,
  resolved: TickCircle,
  closed: ArchiveTick,
};

export function StatusIcon({ status, size }: { status: ReportStatus; size: number }): ReactNode {
  return <IconWell icon={ICON_BY_STATUS[status]} tone={STATUS_BADGES[status].tone} size={size} />;
}
