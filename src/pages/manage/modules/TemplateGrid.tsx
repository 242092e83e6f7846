import type { ReactNode } from 'react';
import { Grid } from '../../../components/Grid';
import { SectionTitle } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { ModuleButton } from '../../../components/ModuleButton';
import { MODULE_TEMPLATES, type ModuleTemplate } from '../../../domain/moduleTemplates';
import { SPACING } from '../../../theme/tokens';

interface TemplateGridProps {
  isOutlined?: boolean;
  onSelect(template: ModuleTemplate): void;
}

export function TemplateGrid({ isOutlined, onSelect }: TemplateGridProps): ReactNode {
  return (
    <Column gap={SPACING.gap}>
      <SectionTitle title="Start from a template" />
      <Grid gap={SPACING.small}>
        {MODULE_TEMPLATES.map((template) => (
          <ModuleButton
            key={template.name}
            name={template.name}
            iconKey={template.icon}
            isOutlined={isOutlined}
            onPress={() => onSelect(template)}
          />
        ))}
      </Grid>
    </Column>
  );
}
