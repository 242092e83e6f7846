import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SearchBox } from '../../../components/SearchBox';
import { parseSearchTerm } from '../../../domain/reportFilters';
import { useKeyboardScanner } from '../../../hooks/useKeyboardScanner';
import type { TabScreenProps } from '../../../routes/paramLists';
import type { ReportFiltersState } from '../useReportFilters';

export function ReportSearchBox({
  filters,
  searchText,
  setSearchText,
  replaceFilters,
}: ReportFiltersState): ReactNode {
  const focusKey = useRoute<TabScreenProps<'Reports'>['route']>().params?.searchFocusKey;
  const scannerProps = useKeyboardScanner(searchText, (text) =>
    replaceFilters({ ...filters, ref: parseSearchTerm(text) }),
  );
  return (
    <SearchBox
      // focus() fails while the screen is still detached from the window; autoFocus waits for it.
      key={focusKey}
      {...scannerProps}
      autoFocus={focusKey !== undefined}
      label="Search reference"
      value={searchText}
      onChange={setSearchText}
    />
  );
}
