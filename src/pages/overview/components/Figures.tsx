import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReportFilters } from '../../../api/api';
import type { Overview } from '../../../api/generatedApi';
import { AppText } from '../../../components/AppText';
import { TouchableCard } from '../../../components/Card';
import { Grid } from '../../../components/Grid';
import { IconWell } from '../../../components/IconWell';
import { StatusIcon } from '../../../components/StatusIcon';
import { createDayRange, type DateRange } from '../../../domain/dateRange';
import { SPACING } from '../../../theme/tokens';
import { formatAge, formatDuration, type DurationText } from '../formatDuration';

const ICON_SIZE = 42;
const NO_DURATION: DurationText = { short: '–', full: 'none' };

interface FigureProps {
  icon: ReactNode;
  label: string;
  value: string | number;
  /** Replaces an abbreviated `value` for screen readers. */
  accessibleValue?: string;
  onPress(): void;
}

function Figure({ icon, label, value, accessibleValue, onPress }: FigureProps): ReactNode {
  return (
    <TouchableCard
      aria-label={`${label}: ${accessibleValue ?? value}`}
      style={styles.figure}
      onPress={onPress}
    >
      {icon}
      <View style={styles.text}>
        <AppText variant="heading">{value}</AppText>
        <AppText variant="caption" tone="secondary">
          {label}
        </AppText>
      </View>
    </TouchableCard>
  );
}

interface FiguresProps {
  overview: Overview;
  period: DateRange;
  onOpenList(filters: ReportFilters): void;
}

export function Figures({ overview, period, onOpenList }: FiguresProps): ReactNode {
  const { openCount, inProgressCount, medianResolutionMs, oldestOpenReport } = overview;
  const typicalFix = medianResolutionMs === null ? NO_DURATION : formatDuration(medianResolutionMs);
  const oldestAge = oldestOpenReport ? formatAge(oldestOpenReport.reportedAt) : NO_DURATION;
  const oldestDay = oldestOpenReport && createDayRange(oldestOpenReport.reportedAt);
  return (
    <Grid>
      <Figure
        icon={<StatusIcon status="open" size={ICON_SIZE} />}
        label="Open"
        value={openCount}
        onPress={() => onOpenList({ status: 'open' })}
      />
      <Figure
        icon={<StatusIcon status="in_progress" size={ICON_SIZE} />}
        label="In progress"
        value={inProgressCount}
        onPress={() => onOpenList({ status: 'in_progress' })}
      />
      <Figure
        icon={<StatusIcon status="resolved" size={ICON_SIZE} />}
        label="Typical fix"
        value={typicalFix.short}
        accessibleValue={typicalFix.full}
        onPress={() => onOpenList({ status: 'resolved', ...period })}
      />
      <Figure
        icon={<IconWell icon={Clock} tone="red" size={ICON_SIZE} />}
        label="Oldest open"
        value={oldestAge.short}
        accessibleValue={oldestAge.full}
        onPress={() => onOpenList({ status: 'open', ...oldestDay })}
      />
    </Grid>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACING.small,
    paddingHorizontal: 14,
    paddingVertical: 14,
  },
  // The shared minimum makes all four texts wrap below their icons at the same screen width.
  text: { minWidth: 76, flexShrink: 1 },
});
