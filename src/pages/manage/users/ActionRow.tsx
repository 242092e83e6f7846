import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { IconComponent } from '../../../components/Icon';
import { IconWell } from '../../../components/IconWell';
import { ListRow } from '../../../components/ListRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useTheme } from '../../../theme/useTheme';

interface ActionRowProps {
  icon: IconComponent;
  tone?: 'red' | 'green';
  title: string;
  subtitle: string;
  /** Until a returned promise settles, the row shows a spinner and ignores presses. */
  onPress(): Promise<void> | void;
}

export function ActionRow({ icon, tone, title, subtitle, onPress }: ActionRowProps): ReactNode {
  const { colors } = useTheme();
  const [runAction, isRunning] = useAsyncAction(async () => onPress());
  return (
    <ListRow
      leading={<IconWell icon={icon} tone={tone} size={40} />}
      title={title}
      titleTone={tone}
      subtitle={subtitle}
      trailing={isRunning ? <ActivityIndicator color={colors.accent} /> : null}
      onPress={runAction}
    />
  );
}
