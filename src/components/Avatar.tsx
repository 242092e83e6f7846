import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '../theme/themes';
import { RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';

const AVATAR_TONES: ToneName[] = ['teal', 'blue', 'orange', 'violet', 'green'];

export function Avatar({ name, size = 48 }: { name: string; size?: number }): ReactNode {
  const initials = name
    .split(/\s+/, 2)
    .map(([firstCharacter = '']) => firstCharacter.toUpperCase());
  const toneIndex =
    initials.reduce((sum, initial) => sum + initial.charCodeAt(0), 0) % AVATAR_TONES.length;
  const tone = AVATAR_TONES[toneIndex] ?? 'gray';
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="heading"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35 }}
      >
        {initials.join('')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
