import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { SPACING } from '../theme/tokens';

interface GridProps {
  /** Halved when the user's text is large. */
  columnCount?: number;
  gap?: number;
  children: ReactElement[];
}

export function Grid({ columnCount = 2, gap = SPACING.gap, children }: GridProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const width = `${100 / (hasLargeText ? Math.ceil(columnCount / 2) : columnCount)}%` as const;
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -gap / 2 }}>
      {children.map((child, index) => (
        <View key={child.key ?? index} style={{ width, padding: gap / 2 }}>
          {child}
        </View>
      ))}
    </View>
  );
}
