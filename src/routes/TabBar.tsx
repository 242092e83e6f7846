import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import Scanner from 'iconsax-react-nativejs/dist/cjs/Scanner';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Row } from '../components/Layout';
import { Touchable } from '../components/Touchable';
import { useBottomInset } from '../hooks/useBottomSpacing';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { useBootstrap } from '../services/contexts';
import { OVERLAY_COLORS } from '../theme/themes';
import { CONTENT_COLUMN, RADIUS, SIZE, SPACING } from '../theme/tokens';
import { defineStyles, useTheme } from '../theme/useTheme';

/** iOS has no trait for `tab` or `tablist`; VoiceOver announces the children of a `tabbar` as tabs. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const paddingHorizontal = useIsNarrowScreen() ? SPACING.small : SPACING.gutter;
  const isOperator = useBootstrap().user.role === 'operator';

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <Row gap={SPACING.small} style={[CONTENT_COLUMN, { paddingHorizontal }]}>
        <View accessibilityRole={TAB_BAR_ROLE} collapsable={false} style={styles.bar}>
          {state.routes.map((route, index) => {
            const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
            const isSelected = index === state.index;
            const color = isSelected ? OVERLAY_COLORS.selected : OVERLAY_COLORS.secondaryText;
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={isSelected}
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={title}
                style={[styles.tab, isSelected && styles.selectedTab]}
                onPress={() => navigation.navigate(route.name, route.params)}
              >
                {tabBarIcon?.({ focused: isSelected, color, size: 22 })}
                <AppText
                  variant="badge"
                  color={color}
                  numberOfLines={1}
                  allowFontScaling={false}
                  style={styles.label}
                >
                  {title}
                </AppText>
              </Touchable>
            );
          })}
        </View>
        <Touchable
          aria-label="Scan"
          style={styles.scanButton}
          onPress={() => navigation.navigate(isOperator ? 'ScanLabel' : 'ScanSearch', {})}
        >
          <Icon icon={Scanner} color={colors.onAccent} size={30} />
        </Touchable>
      </Row>
    </View>
  );
}

const useStyles = defineStyles(({ colors, floatingShadow }) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  fade: { top: -SPACING.gutter, pointerEvents: 'none' },
  bar: {
    flex: 1,
    height: SIZE.tabBar,
    flexDirection: 'row',
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tabBar,
    boxShadow: floatingShadow,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADIUS.pill,
  },
  selectedTab: { backgroundColor: OVERLAY_COLORS.control },
  label: { fontSize: 11, letterSpacing: -0.1 },
  scanButton: {
    width: SIZE.tabBar,
    height: SIZE.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 8px 22px ${colors.accent}66`,
  },
}));
