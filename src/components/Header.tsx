import { useNavigation } from '@react-navigation/native';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

/** Headers do not scroll, so larger titles would leave no room for the content. */
const MAX_TITLE_FONT_SCALE = 1.4;

interface HeaderProps {
  title: string;
  /** Text, or a control such as the site picker. */
  subtitle?: ReactNode;
  trailing?: ReactNode;
}

export function TabHeader({ title, subtitle, trailing }: HeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <Column isFlexible>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText tone="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </Column>
      {trailing}
    </Row>
  );
}

export function StackHeader({ title, subtitle, trailing }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  return (
    <Row style={styles.header}>
      <IconButton label="Back" icon={ArrowLeft2} onPress={navigation.goBack} />
      <Column isFlexible>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={isNarrow && styles.narrowTitle}
        >
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" tone="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </Column>
      {trailing}
    </Row>
  );
}

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="label" tone="secondary" style={styles.sectionTitle}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap },
  narrowTitle: { fontSize: 19, lineHeight: 23 },
  sectionTitle: { paddingLeft: 4, marginTop: 4, marginBottom: -4 },
});
