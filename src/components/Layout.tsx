import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface LayoutProps extends ViewProps {
  gap?: number;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Row({ gap = SPACING.gap, isFlexible, style, ...props }: LayoutProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        { flexDirection: 'row', alignItems: 'center', rowGap: gap, columnGap: gap },
        isFlexible && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Column({ gap = 0, isFlexible, style, ...props }: LayoutProps): ReactNode {
  return <View {...props} style={[{ gap }, isFlexible && { flex: 1 }, style]} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}
