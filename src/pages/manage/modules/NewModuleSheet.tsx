import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Sheet } from '../../../components/Sheet';
import type { ModuleTemplate } from '../../../domain/moduleTemplates';
import { AddButton } from '../components/AddButton';
import { TemplateGrid } from './TemplateGrid';

export function NewModuleSheet({ onClose }: { onClose(): void }): ReactNode {
  const navigation = useNavigation();

  function openEditor(template?: ModuleTemplate): void {
    onClose();
    navigation.navigate('ModuleEditor', { template });
  }

  return (
    <Sheet title="Create a module" onClose={onClose}>
      <TemplateGrid isOutlined onSelect={openEditor} />
      <AddButton label="Blank module" onPress={() => openEditor()} />
    </Sheet>
  );
}
