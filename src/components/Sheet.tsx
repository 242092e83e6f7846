import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBottomInset } from '../hooks/useBottomSpacing';
import { hideToast } from '../services/showToast';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { defineStyles, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { SheetContext } from './SheetContext';
import { useSheetRegistration } from './SheetHost';

const ANIMATION = { duration: 220 };

function Backdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  const backgroundColor = useTheme().colors.scrim;
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Close"
      style={[style, { backgroundColor }]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Shown above the title. */
  leading?: ReactNode;
  onClose(): void;
}

function PresentedSheet({ title, leading, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + SPACING.gutter;
  const paddingBottom = useBottomInset();
  const marginHorizontal = Math.max(useWindowDimensions().width - SIZE.maxContentWidth, 0) / 2;
  const modalRef = useRef<BottomSheetModal>(null);
  useSheetRegistration();
  useAnnouncement(title);

  useEffect(() => {
    hideToast();
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => Keyboard.dismiss();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function handleDismiss(): void {
    // The library also reports the closing animation that follows an unmount.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={topInset}
      animationConfigs={ANIMATION}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      style={{ marginHorizontal }}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          // A flattened view would not receive VoiceOver's escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom }]}
        >
          {leading}
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <SheetContext value={modalRef}>{children}</SheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet that is open while it is mounted. Its children render in a portal, one render
 * later than this component's parent, so the state of a text input belongs in a child component.
 */
export function Sheet(props: SheetProps): ReactNode {
  // The portal is above the navigator, so it would cover a screen that a link pushes.
  return useIsFocused() && <PresentedSheet {...props} />;
}

const useStyles = defineStyles(({ colors }) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 40, height: 5, backgroundColor: colors.controlBorder },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.small },
}));
