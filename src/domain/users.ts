import type { Role, Site, User } from '../api/generatedApi';
import { formatCount } from './text';

const MAX_NAMED_SITES = 2;

export const ROLE_NAMES: Record<Role, string> = {
  operator: 'Operator',
  reviewer: 'Reviewer',
  admin: 'Admin',
};

export function describeSites(
  { role, siteIds }: Pick<User, 'role' | 'siteIds'>,
  sites: Site[],
): string {
  if (role === 'admin') {
    return 'All sites';
  }
  const names = sites.filter(({ id }) => siteIds.includes(id)).map(({ name }) => name);
  return names.length > MAX_NAMED_SITES
    ? formatCount(names.length, 'site')
    : names.join(', ') || 'No site';
}
