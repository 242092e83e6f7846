import Chart2 from 'iconsax-react-nativejs/dist/cjs/Chart2';
import type { ReactNode } from 'react';
import type { ReportFilters } from '../../../api/api';
import type { Overview } from '../../../api/generatedApi';
import { EmptyState } from '../../../components/EmptyState';
import { createDayRange } from '../../../domain/dateRange';
import { NO_FILTERS } from '../../../domain/reportFilters';
import { DailyChart } from './DailyChart';
import { Figures } from './Figures';
import { ModuleChart } from './ModuleChart';

interface OverviewContentProps {
  overview: Overview;
  onOpenList(filters: ReportFilters): void;
}

export function OverviewContent({ overview, onOpenList }: OverviewContentProps): ReactNode {
  const { days, totalCount, modules } = overview;
  // Cached figures may end before today, so the period comes from their own days.
  const period = createDayRange(days[0]?.date, days.at(-1)?.date);
  return (
    <>
      <Figures overview={overview} period={period} onOpenList={onOpenList} />
      {totalCount > 0 ? (
        <>
          <DailyChart
            days={days}
            totalCount={totalCount}
            onOpenDay={(date) => onOpenList(createDayRange(date))}
          />
          <ModuleChart
            modules={modules}
            onOpenModule={(moduleId) => onOpenList({ module: moduleId, ...period })}
          />
        </>
      ) : (
        <EmptyState
          icon={Chart2}
          title={`No reports in ${days.length} days`}
          message="Charts appear with the first report of the period."
          action={{ label: 'See all reports', onPress: () => onOpenList(NO_FILTERS) }}
        />
      )}
    </>
  );
}
