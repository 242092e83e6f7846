import SearchStatus from 'iconsax-react-nativejs/dist/cjs/SearchStatus';
import type { ReactNode } from 'react';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { SectionTitle, StackHeader } from '../../components/Header';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { joinParts } from '../../domain/text';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useReport } from '../../hooks/useReport';
import type { StackScreenProps } from '../../routes/paramLists';
import { useBootstrap } from '../../services/contexts';
import { AuthorActions } from './components/AuthorActions';
import { PdfButton } from './components/PdfButton';
import { PhotoStrip } from './components/PhotoStrip';
import { ReportNotices } from './components/ReportNotices';
import { ReviewerActions } from './components/ReviewerActions';
import { Timeline } from './components/Timeline';
import { ValuesCard } from './components/ValuesCard';

export function ReportDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ReportDetail'>): ReactNode {
  const isOperator = useBootstrap().user.role === 'operator';
  const reportState = useReport(route.params.reportId);
  const { report, record, error, isMissing, isFetching, refetchReport } = reportState;
  const { refreshControl } = usePullToRefresh(refetchReport);

  function renderPlaceholder(): ReactNode {
    if (isMissing) {
      return (
        <EmptyState
          icon={SearchStatus}
          tone="gray"
          title="Report not available"
          message="It was deleted, or it belongs to a site that you cannot see."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      );
    }
    if (error) {
      return <ErrorState error={error} isRetrying={isFetching} onRetry={refetchReport} />;
    }
    return (
      <Skeleton>
        <SkeletonBlock width="60%" height={24} />
        <SkeletonBlock height={150} />
        <SkeletonBlock height={220} />
        <SkeletonBlock height={110} />
      </Skeleton>
    );
  }

  if (!report) {
    return (
      <Screen header={<StackHeader title="Report" />}>
        <ScreenScrollView refreshControl={refreshControl}>{renderPlaceholder()}</ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <StackHeader
          title={report.moduleName}
          subtitle={joinParts(
            report.reportNumber !== null && `#${report.reportNumber}`,
            report.siteName,
          )}
          trailing={!isOperator && <PdfButton report={report} />}
        />
      }
      footer={isOperator ? <AuthorActions report={report} /> : <ReviewerActions report={report} />}
    >
      <ScreenScrollView refreshControl={refreshControl}>
        <ReportNotices {...reportState} report={report} />
        <PhotoStrip report={report} values={report.values} record={record} />
        <ValuesCard report={report} content={report} />
        <SectionTitle title="History" />
        <Timeline report={report} queuedItems={record?.items ?? []} />
      </ScreenScrollView>
    </Screen>
  );
}
