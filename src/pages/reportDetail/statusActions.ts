import ArchiveTick from 'iconsax-react-nativejs/dist/cjs/ArchiveTick';
import RefreshCircle from 'iconsax-react-nativejs/dist/cjs/RefreshCircle';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import Timer1 from 'iconsax-react-nativejs/dist/cjs/Timer1';
import type { ReportStatus } from '../../api/generatedApi';
import type { IconComponent } from '../../components/Icon';

interface StatusAction {
  /** The footer's label when this is the only allowed transition. */
  shortLabel: string;
  confirmLabel: string;
  description: string;
  icon: IconComponent;
}

export const ACTION_BY_TARGET_STATUS: Record<ReportStatus, StatusAction> = {
  open: {
    shortLabel: 'Reopen',
    confirmLabel: 'Reopen the report',
    description: 'It needs attention again',
    icon: RefreshCircle,
  },
  in_progress: {
    shortLabel: 'Start',
    confirmLabel: 'Mark as in progress',
    description: 'Someone is working on it',
    icon: Timer1,
  },
  resolved: {
    shortLabel: 'Resolve',
    confirmLabel: 'Mark as resolved',
    description: 'The problem has been dealt with',
    icon: TickCircle,
  },
  closed: {
    shortLabel: 'Close',
    confirmLabel: 'Close the report',
    description: 'Only an administrator can reopen it',
    icon: ArchiveTick,
  },
};
