import { useEffect, useState } from 'react';
import type { ReportFilters } from '../../api/api';
import { parseSearchTerm } from '../../domain/reportFilters';

const SEARCH_DEBOUNCE_MS = 250;

export interface ReportFiltersState {
  filters: ReportFilters;
  searchText: string;
  setSearchText(text: string): void;
  /** Sets the given filters and keeps the others. */
  updateFilters(changes: Omit<ReportFilters, 'ref'>): void;
  /** Sets every filter and the search text. */
  replaceFilters(filters: ReportFilters): void;
}

/** Each new `requestedFilters` object, as sent by Overview or the scanner, replaces the filters. */
export function useReportFilters(requestedFilters: ReportFilters): ReportFiltersState {
  const [appliedRequest, setAppliedRequest] = useState(requestedFilters);
  const [filters, setFilters] = useState(requestedFilters);
  const [searchText, setSearchText] = useState(requestedFilters.ref ?? '');

  function replaceFilters(newFilters: ReportFilters): void {
    setFilters(newFilters);
    setSearchText(newFilters.ref ?? '');
  }

  if (requestedFilters !== appliedRequest) {
    setAppliedRequest(requestedFilters);
    replaceFilters(requestedFilters);
  }

  const searchTerm = parseSearchTerm(searchText);
  const isSearchPending = searchTerm !== filters.ref;
  useEffect(() => {
    if (!isSearchPending) {
      return undefined;
    }
    const timer = setTimeout(
      () => setFilters((current) => ({ ...current, ref: searchTerm })),
      SEARCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [isSearchPending, searchTerm]);

  return {
    filters,
    searchText,
    setSearchText,
    updateFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
    replaceFilters,
  };
}
