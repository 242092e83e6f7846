import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { Module } from '../../../api/generatedApi';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { TouchableCard } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ModuleIcon } from '../../../components/ModuleIcon';
import { useAppSelector } from '../../../redux/hooks';

const FADE_DURATION_MS = 180;
const FADE_STAGGER_MS = 25;
const MAX_FADE_DELAY_MS = 150;

export function ModuleTile({ module, index }: { module: Module; index: number }): ReactNode {
  const navigation = useNavigation();
  const hasDraft = useAppSelector((state) =>
    state.drafts.some((draft) => draft.module.id === module.id),
  );
  const delayMs = Math.min(index * FADE_STAGGER_MS, MAX_FADE_DELAY_MS);
  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS).delay(delayMs)} style={styles.cell}>
      <TouchableCard
        aria-label={hasDraft ? `${module.name}, draft` : module.name}
        style={styles.cell}
        onPress={() => navigation.navigate('NewReport', { moduleId: module.id })}
      >
        <ModuleIcon iconKey={module.icon} size={56} />
        {hasDraft && (
          <Row style={styles.draft}>
            <Badge label="Draft" tone="amber" />
          </Row>
        )}
        <AppText variant="bodyStrong">{module.name}</AppText>
      </TouchableCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  draft: { position: 'absolute', top: 16, right: 10 },
});
