import Filter from 'iconsax-react-nativejs/dist/cjs/Filter';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { isSearchNarrowed } from '../../../domain/reportFilters';
import { SPACING } from '../../../theme/tokens';
import type { ReportFiltersState } from '../useReportFilters';
import { EmailHint } from './EmailHint';

/** The one message above the first row. */
export function ListNotice({ filters, replaceFilters }: ReportFiltersState): ReactNode {
  if (!filters.ref) {
    return <EmailHint />;
  }
  return (
    isSearchNarrowed(filters) && (
      <View style={{ paddingBottom: SPACING.gap }}>
        <Banner
          icon={Filter}
          tone="blue"
          message="Filters narrow this search"
          action={{ label: 'Search all', onPress: () => replaceFilters({ ref: filters.ref }) }}
        />
      </View>
    )
  );
}
