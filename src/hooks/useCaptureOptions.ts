import type { Module, Site } from '../api/generatedApi';
import { useAppSelector } from '../redux/hooks';
import { useBootstrap } from '../services/contexts';

/** The last site used, or the first one. Undefined for a user without a site. */
export function useCurrentSite(): Site | undefined {
  const { sites } = useBootstrap();
  const lastSiteId = useAppSelector((state) => state.cache.lastSiteId);
  return sites.find((site) => site.id === lastSiteId) ?? sites[0];
}

export function useActiveModules(): Module[] {
  return useBootstrap().modules.filter((module) => module.active);
}
