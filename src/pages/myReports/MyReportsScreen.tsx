import { useNavigation } from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Refresh from 'iconsax-react-nativejs/dist/cjs/Refresh';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StaleDataBanner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { ReportSections } from '../../components/reportList/ReportSections';
import { Screen } from '../../components/Screen';
import { formatDay } from '../../domain/dates';
import type { LocalReportSummary } from '../../domain/report';
import { NO_FILTERS } from '../../domain/reportFilters';
import { useReportList } from '../../hooks/useReportList';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useAppSelector } from '../../redux/hooks';
import { selectOutboxSummary } from '../../redux/outboxSelectors';
import { SPACING } from '../../theme/tokens';

export function MyReportsScreen(): ReactNode {
  const navigation = useNavigation();
  const list = useReportList(NO_FILTERS);
  const records = useAppSelector((state) => state.outbox.recordsByReportId);
  const { unsentCount } = useAppSelector(selectOutboxSummary);
  const [syncNow, isSyncing] = useSyncNow();

  const unsentFirst = useMemo(
    () => [
      ...list.reports.filter(({ id }) => id in records),
      ...list.reports.filter(({ id }) => !(id in records)),
    ],
    [list.reports, records],
  );
  const getSectionTitle = useCallback(
    ({ id, reportedAt }: LocalReportSummary) =>
      id in records ? 'Not sent' : formatDay(reportedAt),
    [records],
  );

  return (
    <Screen
      header={
        <TabHeader
          title="My reports"
          subtitle={unsentCount > 0 ? `${unsentCount} not sent yet` : 'Nothing waiting to be sent'}
          trailing={
            <IconButton label="Sync now" icon={Refresh} isBusy={isSyncing} onPress={syncNow} />
          }
        />
      }
    >
      {list.staleDataTimeMs !== undefined && (
        <Column style={{ paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap }}>
          <StaleDataBanner dataTimeMs={list.staleDataTimeMs} error={list.error} />
        </Column>
      )}
      <ReportSections
        list={{ ...list, reports: unsentFirst }}
        isOwnList
        getSectionTitle={getSectionTitle}
        emptyState={
          <EmptyState
            icon={DocumentText}
            title="No reports yet"
            message="What you report appears here, with its status."
            action={{
              label: 'Report something',
              onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
            }}
          />
        }
      />
    </Screen>
  );
}
