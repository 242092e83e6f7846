import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { api } from '../../../api/api';
import { AdminList } from '../components/AdminList';
import { SetupCard } from '../components/SetupCard';
import type { SectionProps } from '../sections';
import { ModuleRow } from './ModuleRow';
import { TemplateGrid } from './TemplateGrid';

export function ModulesSection({ onAdd }: SectionProps): ReactNode {
  const navigation = useNavigation();
  const query = api.useListModulesQuery();
  const { data: modules, refetch } = query;
  // Report counts grow while the admin is on another tab.
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);
  return (
    <AdminList
      query={query}
      items={modules}
      header={modules && <SetupCard modules={modules} onAdd={onAdd} />}
      emptyState={
        <TemplateGrid onSelect={(template) => navigation.navigate('ModuleEditor', { template })} />
      }
      renderRow={(module) => <ModuleRow module={module} />}
    />
  );
}
