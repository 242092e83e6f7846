import type { AdminUser } from '../../../api/generatedApi';
import { formatCount } from '../../../domain/text';

const MAX_NAMED_USERS = 3;

export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

/** Admins are left out, because they have every site. */
export function listSiteUsers(siteId: string, users: AdminUser[]): AdminUser[] {
  return users.filter(
    ({ active, role, siteIds }) => active && role !== 'admin' && siteIds.includes(siteId),
  );
}

function formatNames(users: AdminUser[]): string {
  const parts = users.slice(0, MAX_NAMED_USERS).map(({ displayName }) => displayName);
  if (users.length > MAX_NAMED_USERS) {
    parts.push(formatCount(users.length - MAX_NAMED_USERS, 'other'));
  }
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

/** Says who is affected by the deletion of a site. `users` is undefined when it has not loaded. */
export function describeAffectedUsers(siteId: string, users: AdminUser[] | undefined): string {
  if (!users) {
    return 'Its operators and reviewers will lose access to it.';
  }
  const siteUsers = listSiteUsers(siteId, users);
  const usersWithoutOtherSite = siteUsers.filter(({ siteIds }) => siteIds.length === 1);
  if (siteUsers.length === 0) {
    return 'No operator or reviewer is assigned to it.';
  }
  if (usersWithoutOtherSite.length === siteUsers.length) {
    return `${formatNames(siteUsers)} will lose access to it and have no site left.`;
  }
  const accessSentence = `${formatNames(siteUsers)} will lose access to it.`;
  return usersWithoutOtherSite.length === 0
    ? accessSentence
    : `${accessSentence} ${formatNames(usersWithoutOtherSite)} will have no site left.`;
}
