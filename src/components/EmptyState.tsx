import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeFailure, hasFailureCode } from '../api/failures';
import type { ToneName } from '../theme/themes';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconComponent } from './Icon';
import { IconWell } from './IconWell';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: ToneName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone = 'orange',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconWell icon={icon} tone={tone} size={96} />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText tone="secondary" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  isRetrying?: boolean;
  onRetry(): void;
}

/** Replaces content that failed to load and is not cached. */
export function ErrorState({ error, isRetrying, onRetry }: ErrorStateProps): ReactNode {
  const action = { label: 'Retry', isBusy: isRetrying, onPress: onRetry };
  if (hasFailureCode(error, 'network')) {
    const message = 'Could not reach the server. Check your connection and try again.';
    return (
      <EmptyState
        icon={CloudCross}
        tone="amber"
        title="Connection needed"
        message={message}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={Warning2}
      tone="red"
      title="This did not load"
      message={`${describeFailure(error)}.`}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 56,
  },
  title: { marginTop: SPACING.small },
  action: { marginTop: SPACING.small, paddingHorizontal: 24 },
});
