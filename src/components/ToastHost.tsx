import InfoCircle from 'iconsax-react-nativejs/dist/cjs/InfoCircle';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useBottomInset } from '../hooks/useBottomSpacing';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { hideToast, type ToastMessage } from '../services/showToast';
import { CONTENT_COLUMN, RADIUS, SIZE, SPACING } from '../theme/tokens';
import { defineStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconWell } from './IconWell';
import { Column, Row } from './Layout';

const ICON_BY_KIND = {
  success: { icon: TickCircle, tone: 'green' },
  warning: { icon: InfoCircle, tone: 'amber' },
  error: { icon: Warning2, tone: 'red' },
} as const;

function ToastCard({ kind, title, detail, action }: ToastMessage): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();

  function handleAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={styles.column}>
      <Row style={styles.card}>
        <IconWell {...ICON_BY_KIND[kind]} size={44} />
        <Column isFlexible style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {detail !== undefined && (
            <AppText variant="caption" tone="secondary">
              {detail}
            </AppText>
          )}
        </Column>
        {action && (
          <Button
            label={action.label}
            variant="tinted"
            isCompact
            style={isNarrow && styles.fullWidth}
            onPress={handleAction}
          />
        )}
      </Row>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) => isVisible && <ToastCard {...props} />,
};

/** A native modal covers the root host, so `FullScreenModal` mounts its own. */
export function ToastHost(): ReactNode {
  // The library's own `avoidKeyboard` works on iOS only.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottomOffset = keyboardHeight + useBottomInset() + SIZE.tabBar + SPACING.gap;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomOffset}
      avoidKeyboard={false}
    />
  );
}

const useStyles = defineStyles(({ colors, floatingShadow, isDark }) => ({
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.gutter },
  card: {
    flexWrap: 'wrap',
    padding: SPACING.gap,
    borderRadius: RADIUS.card,
    backgroundColor: isDark ? colors.input : colors.surface,
    boxShadow: floatingShadow,
  },
  text: { minWidth: 90 },
  fullWidth: { width: '100%' },
}));
