import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Overview } from '../../../api/generatedApi';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Layout';
import { defineStyles } from '../../../theme/useTheme';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const COUNT_HEIGHT = 18;
const MIN_COUNT_WIDTH = 16;
const DIGIT_WIDTH = 8;

interface DayBarsProps {
  days: Overview['days'];
  columnWidth: number;
  highlightedIndex: number;
}

function CountLabel({ count }: { count: number }): ReactNode {
  return (
    <AppText variant="caption" tone="secondary" allowFontScaling={false} style={useStyles().count}>
      {count}
    </AppText>
  );
}

/** Each bar has its count above it. Where the counts do not fit, a line marks the highest one. */
export function DayBars({ days, columnWidth, highlightedIndex }: DayBarsProps): ReactNode {
  const styles = useStyles();
  const maxCount = Math.max(1, ...days.map(({ count }) => count));
  const showsCounts =
    columnWidth >= Math.max(String(maxCount).length * DIGIT_WIDTH, MIN_COUNT_WIDTH);
  return (
    <View aria-hidden style={styles.bars}>
      {!showsCounts && (
        <View style={styles.maxLine}>
          <CountLabel count={maxCount} />
          <Divider />
        </View>
      )}
      {days.map(({ date, count }, index) => (
        <View key={date} style={styles.column}>
          {showsCounts && <CountLabel count={count} />}
          <View
            style={[
              styles.bar,
              index === highlightedIndex && styles.highlightedBar,
              { height: MIN_BAR_HEIGHT + (count / maxCount) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  // Touches must hit the parent, because `locationX` is relative to the touched view.
  bars: { height: MAX_BAR_HEIGHT + COUNT_HEIGHT, flexDirection: 'row', pointerEvents: 'none' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '70%', maxWidth: 40, borderRadius: 5, backgroundColor: `${colors.accent}73` },
  highlightedBar: { backgroundColor: colors.accent },
  count: { flexShrink: 0, fontSize: 11, lineHeight: COUNT_HEIGHT },
  maxLine: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
