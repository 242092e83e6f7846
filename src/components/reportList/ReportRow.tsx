import { useNavigation } from '@react-navigation/native';
import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import RefreshCircle from 'iconsax-react-nativejs/dist/cjs/RefreshCircle';
import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatRecentTime, formatTime } from '../../domain/dates';
import type { LocalReportSummary } from '../../domain/report';
import { joinParts } from '../../domain/text';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useAppSelector } from '../../redux/hooks';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { getWellShape } from '../IconWell';
import { Column, Row } from '../Layout';
import { ModuleIcon } from '../ModuleIcon';
import { ReportPhoto } from '../photos/ReportPhoto';
import { ReferenceText } from '../ReferenceText';
import { StatusBadge } from '../StatusBadge';
import { Touchable } from '../Touchable';
import { SyncDetails } from './SyncDetails';

const THUMBNAIL_SIZE = 58;
const NARROW_THUMBNAIL_SIZE = 40;

const SYNC_BADGES = {
  pending: { label: 'Pending', tone: 'amber', icon: Clock },
  syncing: { label: 'Syncing', tone: 'blue', icon: RefreshCircle },
  failed: { label: 'Failed', tone: 'red', icon: Warning2 },
} as const;

function Thumbnail({ report, size }: { report: LocalReportSummary; size: number }): ReactNode {
  const reportId = report.id;
  const localPhotoIds = useAppSelector(
    (state) => state.outbox.recordsByReportId[reportId]?.localPhotoIds,
  );
  const photoId = report.thumbnailPhotoId ?? localPhotoIds?.[0];
  const moduleIcon = <ModuleIcon iconKey={report.moduleIcon} size={size} />;
  if (!photoId) {
    return moduleIcon;
  }
  const location = localPhotoIds?.includes(photoId) ? 'phone' : 'server';
  return (
    <ReportPhoto
      photo={{ reportId, photoId, location }}
      size="thumbnail"
      style={getWellShape(size)}
      fallback={moduleIcon}
    />
  );
}

interface ReportRowProps {
  report: LocalReportSummary;
  /** An operator's own list shows the sync state where a reviewer's shows the author. */
  isOwnList: boolean;
}

export const ReportRow = memo(function ReportRow({ report, isOwnList }: ReportRowProps): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const syncStatus = useSyncStatus(report.id);
  const { id, moduleName, firstChoice, reference, reportNumber, authorName, reportedAt } = report;

  const syncBadge = syncStatus.state === 'synced' ? undefined : SYNC_BADGES[syncStatus.state];
  const number = reportNumber !== null && `#${reportNumber}`;
  // Unsent reports are grouped apart from their day, so their time includes it.
  const ownDetails = syncBadge
    ? [formatRecentTime(reportedAt)]
    : [formatTime(reportedAt), 'Synced'];
  const details = isOwnList ? ownDetails : [authorName, formatTime(reportedAt), syncBadge?.label];
  return (
    <>
      <Touchable
        style={styles.row}
        onPress={() => navigation.navigate('ReportDetail', { reportId: id })}
      >
        <Thumbnail report={report} size={isNarrow ? NARROW_THUMBNAIL_SIZE : THUMBNAIL_SIZE} />
        <Column isFlexible>
          <Row style={styles.titleRow}>
            <AppText variant={isNarrow ? 'label' : 'bodyStrong'} numberOfLines={2}>
              {moduleName}
            </AppText>
            {isOwnList && syncBadge ? (
              <Badge {...syncBadge} />
            ) : (
              <StatusBadge status={report.status} />
            )}
          </Row>
          {Boolean(firstChoice ?? reference) && (
            <AppText variant="detail">
              {firstChoice}
              {firstChoice && reference && ' · '}
              {reference && <ReferenceText reference={reference} />}
            </AppText>
          )}
          <AppText variant="caption" tone="secondary">
            {joinParts(number, ...details)}
          </AppText>
        </Column>
      </Touchable>
      <SyncDetails reportId={id} status={syncStatus} />
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
  titleRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 2, columnGap: 4 },
});
