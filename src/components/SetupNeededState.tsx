import { StackActions, useNavigation } from '@react-navigation/native';
import Category from 'iconsax-react-nativejs/dist/cjs/Category';
import type { ReactNode } from 'react';
import { useActiveModules } from '../hooks/useCaptureOptions';
import { useBootstrap } from '../services/contexts';
import { EmptyState } from './EmptyState';

/** True for an admin whose operators cannot report anything yet. */
export function useNeedsSetup(): boolean {
  const { user, sites } = useBootstrap();
  const modules = useActiveModules();
  return user.role === 'admin' && (sites.length === 0 || modules.length === 0);
}

export function SetupNeededState({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Category}
      title={title}
      message="Add a site and a module, and your team can start reporting."
      action={{
        label: 'Start the setup',
        onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Manage' })),
      }}
    />
  );
}
