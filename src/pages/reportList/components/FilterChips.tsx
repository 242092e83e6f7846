import { Fragment, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ReportStatus } from '../../../api/generatedApi';
import { Button } from '../../../components/Button';
import { FilterSelect, SiteFilter } from '../../../components/FilterSelect';
import { ModuleIcon } from '../../../components/ModuleIcon';
import { STATUS_BADGES } from '../../../components/StatusBadge';
import { StatusIcon } from '../../../components/StatusIcon';
import { useBootstrap } from '../../../services/contexts';
import { RADIUS, SPACING } from '../../../theme/tokens';
import type { ReportFiltersState } from '../useReportFilters';
import { DateFilter } from './DateFilter';

const OPTION_ICON_SIZE = 36;
const STATUSES: ReportStatus[] = ['open', 'in_progress', 'resolved', 'closed'];
const STATUS_OPTIONS = STATUSES.map((status) => ({
  value: status,
  label: STATUS_BADGES[status].label,
  leading: <StatusIcon status={status} size={OPTION_ICON_SIZE} />,
}));

/** Active filters come first, so that none narrows the list from beyond the screen's edge. */
export function FilterChips({
  filters,
  updateFilters,
  replaceFilters,
}: ReportFiltersState): ReactNode {
  const { sites, modules } = useBootstrap();
  const { site, module, status, from, to, ref } = filters;
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [site, module, status, from, to]);

  const moduleOptions = modules.map(({ id, name, icon }) => ({
    value: id,
    label: name,
    leading: <ModuleIcon iconKey={icon} size={OPTION_ICON_SIZE} />,
  }));
  const chips = [
    {
      key: 'site',
      isActive: Boolean(site),
      element: sites.length > 1 && (
        <SiteFilter value={site} onChange={(value) => updateFilters({ site: value })} />
      ),
    },
    {
      key: 'module',
      isActive: Boolean(module),
      element: (
        <FilterSelect
          label="Module"
          allLabel="All modules"
          options={moduleOptions}
          value={module}
          onChange={(value) => updateFilters({ module: value })}
        />
      ),
    },
    {
      key: 'status',
      isActive: Boolean(status),
      element: (
        <FilterSelect
          label="Status"
          allLabel="Any status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={(value) => updateFilters({ status: value })}
        />
      ),
    },
    {
      key: 'date',
      isActive: Boolean(from ?? to),
      element: <DateFilter range={{ from, to }} onChange={updateFilters} />,
    },
  ];
  const activeChips = chips.filter((chip) => chip.isActive);
  const inactiveChips = chips.filter((chip) => !chip.isActive);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[...activeChips, ...inactiveChips].map(({ key, element }) => (
        <Fragment key={key}>{element}</Fragment>
      ))}
      {activeChips.length > 0 && (
        <Button
          label="Reset"
          variant="tinted"
          isCompact
          style={styles.resetButton}
          onPress={() => replaceFilters({ ref })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  chips: { gap: SPACING.small, paddingHorizontal: SPACING.gutter },
  resetButton: { borderRadius: RADIUS.pill },
});
