import { useNavigation } from '@react-navigation/native';
import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { BadgeProps } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useAppSelector } from '../../../redux/hooks';
import { selectOutboxSummary, type OutboxSummary } from '../../../redux/outboxSelectors';
import { RADIUS, SIZE } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

function describeOutbox({ unsentCount, hasFailure }: OutboxSummary): Required<BadgeProps> {
  if (unsentCount === 0) {
    return { label: 'All sent', tone: 'green', icon: TickCircle };
  }
  const label = `${unsentCount} not sent`;
  return hasFailure
    ? { label, tone: 'red', icon: Warning2 }
    : { label, tone: 'amber', icon: Clock };
}

export function SyncBadge(): ReactNode {
  const navigation = useNavigation();
  const { label, tone, icon } = describeOutbox(useAppSelector(selectOutboxSummary));
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <Touchable
      style={[styles.badge, { backgroundColor }]}
      onPress={() => navigation.navigate('Tabs', { screen: 'MyReports' })}
    >
      <Icon icon={icon} tone={tone} size={18} isBold />
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: SIZE.touchTarget,
    maxWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
});
