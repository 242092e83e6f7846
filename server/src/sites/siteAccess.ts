import type { User } from '../users/users.schemas.js';

/** Whether `user` may use `siteId`, which must be a site of the user's company. */
export function canAccessSite(user: User, siteId: string): boolean {
  return user.role === 'admin' || user.siteIds.includes(siteId);
}
