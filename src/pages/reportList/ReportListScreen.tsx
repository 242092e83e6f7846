import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StatusCounts } from '../../api/generatedApi';
import { StaleDataBanner } from '../../components/Banner';
import { TabHeader } from '../../components/Header';
import { Column } from '../../components/Layout';
import { NoSiteScreen, useIsWaitingForSite } from '../../components/NoSiteScreen';
import { ReportSections } from '../../components/reportList/ReportSections';
import { Screen } from '../../components/Screen';
import { formatDay } from '../../domain/dates';
import type { LocalReportSummary } from '../../domain/report';
import { NO_FILTERS } from '../../domain/reportFilters';
import { joinParts } from '../../domain/text';
import type { TabScreenProps } from '../../routes/paramLists';
import { useBootstrap } from '../../services/contexts';
import { SPACING } from '../../theme/tokens';
import { EmptyList } from './components/EmptyList';
import { ExportButton } from './components/ExportButton';
import { FilterChips } from './components/FilterChips';
import { ListNotice } from './components/ListNotice';
import { ReportSearchBox } from './components/ReportSearchBox';
import { useFilteredReports } from './useFilteredReports';

function getSectionTitle(report: LocalReportSummary): string {
  return formatDay(report.reportedAt);
}

function describeCounts({ openCount, inProgressCount }: StatusCounts): string {
  return joinParts(`${openCount} open`, `${inProgressCount} in progress`);
}

export function ReportListScreen({ route }: TabScreenProps<'Reports'>): ReactNode {
  const { company } = useBootstrap();
  const isWaitingForSite = useIsWaitingForSite();
  const { filterState, list, statusCounts } = useFilteredReports(
    route.params?.filters ?? NO_FILTERS,
  );
  const { filters, replaceFilters } = filterState;

  if (isWaitingForSite) {
    return <NoSiteScreen title="Reports" />;
  }
  return (
    <Screen
      header={
        <TabHeader
          title="Reports"
          subtitle={statusCounts ? describeCounts(statusCounts) : company.name}
          trailing={<ExportButton filters={filters} />}
        />
      }
    >
      <Column gap={SPACING.gap} style={styles.controls}>
        {list.staleDataTimeMs !== undefined && (
          <StaleDataBanner dataTimeMs={list.staleDataTimeMs} error={list.error} />
        )}
        <ReportSearchBox {...filterState} />
        <FilterChips {...filterState} />
      </Column>
      <ReportSections
        // Other filters start a new list at its top, while a refresh keeps the scroll position.
        key={JSON.stringify(filters)}
        list={list}
        isOwnList={false}
        getSectionTitle={getSectionTitle}
        header={<ListNotice {...filterState} />}
        emptyState={
          <EmptyList
            list={list}
            filters={filters}
            onClearFilters={() => replaceFilters(NO_FILTERS)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
});
