import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Overview } from '../../../api/generatedApi';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { ModuleIcon } from '../../../components/ModuleIcon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Touchable } from '../../../components/Touchable';
import { formatCount } from '../../../domain/text';
import { SIZE, SPACING } from '../../../theme/tokens';

interface ModuleChartProps extends Pick<Overview, 'modules'> {
  onOpenModule(moduleId: string): void;
}

export function ModuleChart({ modules, onOpenModule }: ModuleChartProps): ReactNode {
  const maxCount = Math.max(...modules.map(({ count }) => count));
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="bodyStrong" style={styles.title}>
        By module
      </AppText>
      {modules.map(({ moduleId, name, icon, count }) => (
        <Touchable
          key={moduleId}
          aria-label={`${name}: ${formatCount(count, 'report')}`}
          style={styles.row}
          onPress={() => onOpenModule(moduleId)}
        >
          <ModuleIcon iconKey={icon} size={34} />
          <Column isFlexible gap={4}>
            <Row>
              <AppText variant="detail" style={styles.name}>
                {name}
              </AppText>
              <AppText variant="label">{count}</AppText>
            </Row>
            <ProgressBar fraction={count / maxCount} />
          </Column>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 10 },
  title: { marginBottom: 4 },
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: 6,
  },
  name: { flex: 1 },
});
