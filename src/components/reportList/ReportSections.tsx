import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { LocalReportSummary } from '../../domain/report';
import { useScrollBottomPadding } from '../../hooks/useBottomSpacing';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { ReportListState } from '../../hooks/useReportList';
import { RADIUS, SPACING } from '../../theme/tokens';
import { defineStyles, useTheme } from '../../theme/useTheme';
import { ErrorState } from '../EmptyState';
import { SectionTitle } from '../Header';
import { Divider } from '../Layout';
import { ListSkeleton } from '../Skeleton';
import { ReportRow } from './ReportRow';

/** New rows appear at once near the top, and do not move a list that is scrolled further. */
const SCROLL_POSITION = { autoscrollToTopThreshold: 80 };

type ListEntry = string | { report: LocalReportSummary; isFirst: boolean; isLast: boolean };

interface ReportSectionsProps {
  list: ReportListState;
  isOwnList: boolean;
  /** Consecutive reports with the same title form a section. */
  getSectionTitle(report: LocalReportSummary): string;
  header?: ReactElement;
  emptyState: ReactElement;
}

function buildEntries(reports: LocalReportSummary[], titles: string[]): ListEntry[] {
  return reports.flatMap((report, index) => {
    const title = titles[index] ?? '';
    const row = {
      report,
      isFirst: title !== titles[index - 1],
      isLast: title !== titles[index + 1],
    };
    return row.isFirst ? [title, row] : [row];
  });
}

export function ReportSections({
  list,
  isOwnList,
  getSectionTitle,
  header,
  emptyState,
}: ReportSectionsProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = useScrollBottomPadding();
  const { refreshControl } = usePullToRefresh(list.refetchList);
  const entries = useMemo(
    () => buildEntries(list.reports, list.reports.map(getSectionTitle)),
    [list.reports, getSectionTitle],
  );

  function renderEntry({ item }: { item: ListEntry }): ReactElement {
    if (typeof item === 'string') {
      return (
        <View style={styles.section}>
          <SectionTitle title={item} />
        </View>
      );
    }
    const isCardTop = isOwnList || item.isFirst;
    const isCardBottom = isOwnList || item.isLast;
    return (
      <View style={[styles.card, isCardTop && styles.cardTop, isCardBottom && styles.cardBottom]}>
        <ReportRow report={item.report} isOwnList={isOwnList} />
        {!isCardBottom && <Divider />}
      </View>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (list.isLoading) {
      return <ListSkeleton />;
    }
    const hasNoData = Boolean(list.error) && list.staleDataTimeMs === undefined;
    if (hasNoData) {
      return (
        <ErrorState error={list.error} isRetrying={list.isFetching} onRetry={list.refetchList} />
      );
    }
    return emptyState;
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.report.id)}
      getItemType={(entry) => typeof entry}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        list.isLoadingMore ? (
          <ActivityIndicator aria-label="Loading more" color={colors.accent} />
        ) : null
      }
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom }}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  section: { paddingBottom: SPACING.gap },
  card: { paddingHorizontal: 14, backgroundColor: colors.surface },
  cardTop: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  cardBottom: {
    marginBottom: SPACING.gap,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
