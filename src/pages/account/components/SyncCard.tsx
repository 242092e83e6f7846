import CloudChange from 'iconsax-react-nativejs/dist/cjs/CloudChange';
import Refresh from 'iconsax-react-nativejs/dist/cjs/Refresh';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconWell } from '../../../components/IconWell';
import { Column, Row } from '../../../components/Layout';
import { formatRecentTime } from '../../../domain/dates';
import { formatCount, joinParts } from '../../../domain/text';
import { useSyncNow } from '../../../hooks/useSyncNow';
import { useAppSelector } from '../../../redux/hooks';
import { selectOutboxSummary } from '../../../redux/outboxSelectors';

export function SyncCard(): ReactNode {
  const { unsentCount, oldestQueuedAt } = useAppSelector(selectOutboxSummary);
  const unreadableCount = useAppSelector((state) => state.outbox.unreadableCount);
  const lastSyncAtMs = useAppSelector((state) => state.cache.lastSyncAtMs);
  const [syncNow, isSyncing] = useSyncNow();

  const hasUnsent = unsentCount > 0;
  return (
    <Card>
      <Row>
        <IconWell
          icon={hasUnsent ? CloudChange : TickCircle}
          tone={hasUnsent ? 'amber' : 'green'}
        />
        <Column isFlexible>
          <AppText variant="bodyStrong">
            {hasUnsent ? `${formatCount(unsentCount, 'report')} not sent` : 'All reports sent'}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {joinParts(
              oldestQueuedAt && `Oldest from ${formatRecentTime(oldestQueuedAt)}`,
              lastSyncAtMs === null ? 'No sync yet' : `Last sync ${formatRecentTime(lastSyncAtMs)}`,
            )}
          </AppText>
        </Column>
      </Row>
      {unreadableCount > 0 && (
        <Banner
          tone="red"
          message={`${formatCount(unreadableCount, 'saved report')} cannot be opened. Stay signed in and tell your administrator.`}
        />
      )}
      <Button
        label="Sync now"
        icon={Refresh}
        variant={hasUnsent ? 'accent' : 'secondary'}
        isBusy={isSyncing}
        onPress={syncNow}
      />
    </Card>
  );
}
