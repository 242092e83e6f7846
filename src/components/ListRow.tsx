import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../theme/tokens';
import { AppText, type TextTone } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  leading?: ReactNode;
  title: string;
  titleTone?: TextTone;
  subtitle?: string;
  /** A pressable row shows a chevron unless this is given; null shows nothing. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** A row of a `<Card isList>`. */
export function ListRow({
  leading,
  title,
  titleTone,
  subtitle,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Column isFlexible gap={1}>
        <AppText variant="bodyStrong" tone={titleTone}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable style={styles.row} onPress={onPress}>
      {content}
      {trailing === undefined && <Icon icon={ArrowRight2} tone="secondary" size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: 10,
  },
});
