import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset, useScrollBottomPadding } from '../hooks/useBottomSpacing';
import { hideToast } from '../services/showToast';
import { CONTENT_COLUMN, SPACING } from '../theme/tokens';
import { defineStyles } from '../theme/useTheme';
import { Glow } from './Glow';
import { Row } from './Layout';

const FooterHeightContext = createContext(0);

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** The buttons of the fixed footer, which stays above the keyboard. They are laid out in a row. */
  footer?: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  // "Saved" from the previous screen must not show above a form that is not saved.
  useEffect(hideToast, []);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Glow />
      <View style={styles.column}>
        {header}
        <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset - SPACING.gap }}>
          <View
            style={[styles.footer, { paddingBottom: bottomInset }]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <Row gap={SPACING.small} style={styles.footerContent}>
              {footer}
            </Row>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** The scrolling body of a `Screen`. It keeps the focused input above the keyboard and the footer. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useScrollBottomPadding();
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={use(FooterHeightContext) + SPACING.gutter}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.scrollContent, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { ...CONTENT_COLUMN, flex: 1 },
  footer: {
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.gutter, flexWrap: 'wrap' },
  scrollContent: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
}));

/** The style of a footer button that takes the remaining width. */
export const FOOTER_BUTTON = { flexGrow: 1, paddingHorizontal: SPACING.small } as const;
