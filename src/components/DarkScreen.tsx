import { StatusBar } from 'expo-status-bar';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OVERLAY_COLORS } from '../theme/themes';
import { SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface DarkScreenProps extends PropsWithChildren {
  title: string;
  trailing?: ReactNode;
  /** Fills the screen behind the header. */
  background?: ReactNode;
  onClose(): void;
}

/** The frame of the cameras and the photo viewer, which are dark in both themes. */
export function DarkScreen({
  title,
  trailing,
  background,
  onClose,
  children,
}: DarkScreenProps): ReactNode {
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <StatusBar style="light" />
      <View style={StyleSheet.absoluteFill}>{background}</View>
      <Row style={styles.header}>
        <IconButton label="Close" icon={ArrowLeft2} variant="overlay" onPress={onClose} />
        <AppText
          role="heading"
          variant="bodyStrong"
          color={OVERLAY_COLORS.text}
          isCentered
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.trailing}>{trailing}</View>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: OVERLAY_COLORS.background },
  header: { zIndex: 1, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap },
  title: { flex: 1 },
  trailing: { width: SIZE.touchTarget },
});
