import type { ReactNode } from 'react';
import { useBootstrap } from '../services/contexts';
import { TabHeader } from './Header';
import { NoSiteState } from './NoSiteState';
import { Screen, ScreenScrollView } from './Screen';

/** An admin never waits for a site: they read the whole company and create the sites. */
export function useIsWaitingForSite(): boolean {
  const { user, sites } = useBootstrap();
  return user.role !== 'admin' && sites.length === 0;
}

/** Replaces a tab of a reviewer who has no site. */
export function NoSiteScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen header={<TabHeader title={title} />}>
      <ScreenScrollView>
        <NoSiteState />
      </ScreenScrollView>
    </Screen>
  );
}
