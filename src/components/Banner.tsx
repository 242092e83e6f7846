import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import InfoCircle from 'iconsax-react-nativejs/dist/cjs/InfoCircle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeFailure, hasFailureCode } from '../api/failures';
import { formatRecentTime } from '../domain/dates';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { ToneName } from '../theme/themes';
import { RADIUS, SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: ToneName;
  icon?: IconComponent;
  action?: { label: string; onPress(): void };
}

export function Banner({
  message,
  tone = 'amber',
  icon = InfoCircle,
  action,
}: BannerProps): ReactNode {
  useAnnouncement(tone === 'red' ? message : undefined);
  return (
    <Row gap={10} style={[styles.banner, { backgroundColor: useTheme().tones[tone].fill }]}>
      <Icon icon={icon} tone={tone} size={20} isBold />
      <AppText role="alert" variant="label" tone={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable style={styles.action} onPress={action.onPress}>
          <AppText variant="label" tone={tone} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

interface StaleDataBannerProps {
  dataTimeMs: number;
  /** The failure of the last refresh, if there was one. */
  error?: unknown;
}

/** Shown over cached content that could not be refreshed. */
export function StaleDataBanner({ dataTimeMs, error }: StaleDataBannerProps): ReactNode {
  const cause = !error || hasFailureCode(error, 'network') ? 'Offline' : describeFailure(error);
  return (
    <Banner icon={CloudCross} message={`${cause} – data as of ${formatRecentTime(dataTimeMs)}`} />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: RADIUS.input },
  message: { flex: 1, paddingVertical: 12 },
  action: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
