import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import type { Overview } from '../../../api/generatedApi';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { formatDayAndMonth } from '../../../domain/dateRange';
import { formatDay, toCalendarDate } from '../../../domain/dates';
import { formatCount } from '../../../domain/text';
import { playPressHaptic } from '../../../services/haptics';
import { DayBars } from './DayBars';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

function DateAxis({ days }: Pick<Overview, 'days'>): ReactNode {
  const lastIndex = days.length - 1;
  const labeledIndexes = [0, Math.floor(lastIndex / 2), lastIndex];
  const today = toCalendarDate(new Date());
  return (
    <Row aria-hidden style={styles.axis}>
      {days
        .filter((_day, index) => labeledIndexes.includes(index))
        .map(({ date }) => (
          <AppText key={date} variant="caption" tone="secondary" maxFontSizeMultiplier={1.4}>
            {date === today ? 'Today' : formatDayAndMonth(date)}
          </AppText>
        ))}
    </Row>
  );
}

interface DailyChartProps extends Pick<Overview, 'days' | 'totalCount'> {
  onOpenDay(calendarDate: string): void;
}

/**
 * A bar is narrower than a thumb, so the whole chart is one control: a touch names the day under
 * it, sliding corrects it, and lifting opens it. Screen readers step through the days as a slider.
 */
export function DailyChart({ days, totalCount, onOpenDay }: DailyChartProps): ReactNode {
  const [chartWidth, setChartWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const columnWidth = chartWidth / days.length;
  const lastIndex = days.length - 1;

  function clampIndex(index: number): number {
    return Math.min(Math.max(index, 0), lastIndex);
  }

  const highlightedIndex = clampIndex(selectedIndex ?? lastIndex);
  const highlightedDay = days[highlightedIndex];
  const dayText =
    highlightedDay &&
    `${formatDay(highlightedDay.date)}: ${formatCount(highlightedDay.count, 'report')}`;

  function getTouchedIndex({ nativeEvent }: GestureResponderEvent): number {
    return clampIndex(Math.floor(nativeEvent.locationX / columnWidth));
  }

  function openDay(index: number): void {
    const day = days[index];
    setSelectedIndex(null);
    if (day) {
      playPressHaptic();
      onOpenDay(day.date);
    }
  }

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (actionName === 'activate') {
      openDay(highlightedIndex);
    } else {
      setSelectedIndex(highlightedIndex + (actionName === 'increment' ? 1 : -1));
    }
  }

  return (
    <Card>
      <Row style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {selectedIndex === null ? 'Reports per day' : dayText}
        </AppText>
        {selectedIndex === null && (
          <AppText variant="caption" tone="secondary">
            {totalCount} in total
          </AppText>
        )}
      </Row>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Reports per day"
        aria-valuetext={dayText}
        accessibilityHint="Opens the reports of this day"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onAccessibilityTap={() => openDay(highlightedIndex)}
        onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={(event) => setSelectedIndex(getTouchedIndex(event))}
        onResponderMove={(event) => setSelectedIndex(getTouchedIndex(event))}
        onResponderRelease={(event) => openDay(getTouchedIndex(event))}
        onResponderTerminate={() => setSelectedIndex(null)}
      >
        <DayBars days={days} columnWidth={columnWidth} highlightedIndex={highlightedIndex} />
        <DateAxis days={days} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  axis: { justifyContent: 'space-between', marginTop: 6, pointerEvents: 'none' },
});
