import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '../../../api/api';
import type { AdminModule } from '../../../api/generatedApi';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ModuleIcon } from '../../../components/ModuleIcon';
import { Toggle } from '../../../components/Toggle';
import { formatCount, joinParts } from '../../../domain/text';
import { showFailureToast } from '../formErrors';
import { formatReportCount } from './formatReportCount';
import { useModuleCache } from './useModuleCache';

export function ModuleRow({ module }: { module: AdminModule }): ReactNode {
  const navigation = useNavigation();
  const cacheModule = useModuleCache();
  const [setModuleActive, { isLoading, originalArgs }] = api.useSetModuleActiveMutation();
  // The list recycles its rows, so the pending request may be that of another module.
  const isPending = isLoading && originalArgs?.id === module.id;
  const isActive = isPending ? originalArgs.moduleActivation.active : module.active;
  const usage = joinParts(
    formatCount(module.fields.length, 'field'),
    formatReportCount(module.reportCount),
  );

  async function changeActive(active: boolean): Promise<void> {
    const result = await setModuleActive({ id: module.id, moduleActivation: { active } });
    if (result.data) {
      cacheModule(result.data);
    } else {
      showFailureToast('Module not changed', result.error);
    }
  }

  return (
    <Card isList style={{ paddingVertical: 4 }}>
      <Row>
        <Column isFlexible>
          <ListRow
            leading={<ModuleIcon iconKey={module.icon} />}
            title={module.name}
            subtitle={isActive ? usage : 'Hidden from operators'}
            trailing={null}
            onPress={() => navigation.navigate('ModuleEditor', { module })}
          />
        </Column>
        <Toggle label={`${module.name} active`} isOn={isActive} onChange={changeActive} />
      </Row>
    </Card>
  );
}
