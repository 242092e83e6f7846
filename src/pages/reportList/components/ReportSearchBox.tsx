import { useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, type TextInput, type TextInputProps } from 'react-native';
import { SearchBox } from '../../../components/SearchBox';
import { parseSearchTerm } from '../../../domain/reportFilters';
import type { TabScreenProps } from '../../../routes/paramLists';
import type { ReportFiltersState } from '../useReportFilters';

export function ReportSearchBox({
  filters,
  searchText,
  isSearchPending,
  setSearchText,
  replaceFilters,
}: ReportFiltersState): ReactNode {
  const { params } = useRoute<TabScreenProps<'Reports'>['route']>();
  const inputRef = useRef<TextInput>(null);
  const [selection, setSelection] = useState<TextInputProps['selection']>();

  // Every request has a new `filters` object, whereas a press on the tab repeats the last one.
  useEffect(() => {
    if (params?.shouldFocusSearch) {
      inputRef.current?.focus();
    }
  }, [params?.shouldFocusSearch, params?.filters]);

  function submitSearch(text: string): void {
    const searchTerm = parseSearchTerm(text);
    replaceFilters({ ...filters, ref: searchTerm });
    // A keyboard scanner sends Enter without a pause. Its next scan must replace the text.
    if (searchTerm && isSearchPending) {
      setSelection({ start: 0, end: searchTerm.length });
    } else {
      Keyboard.dismiss();
    }
  }

  return (
    <SearchBox
      ref={inputRef}
      label="Search reference"
      value={searchText}
      selection={selection}
      submitBehavior="submit"
      onChange={setSearchText}
      onSelectionChange={() => setSelection(undefined)}
      onSubmitEditing={({ nativeEvent }) => submitSearch(nativeEvent.text)}
    />
  );
}
