import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACING } from '../theme/tokens';

/** The distance from the screen's bottom edge to a footer, a sheet's content or the tab bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.small, SPACING.gutter);
}

/** The padding that lets the end of a scrolling screen clear the floating tab bar. */
export function useScrollBottomPadding(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return useBottomInset() + (isInTab ? SIZE.tabBar + SPACING.gutter : 0);
}
