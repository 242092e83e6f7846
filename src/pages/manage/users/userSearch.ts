import type { AdminUser } from '../../../api/generatedApi';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeForSearch(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/**
 * Returns a search for the users whose name or email contains every typed word, ignoring case and
 * accents. `users` is normalized once, so that a keystroke stays fast with thousands of them.
 */
export function createUserSearch(users: AdminUser[]): (searchText: string) => AdminUser[] {
  const entries = users.map((user) => ({
    user,
    text: normalizeForSearch(`${user.displayName} ${user.email}`),
  }));
  return function searchUsers(searchText) {
    const words = normalizeForSearch(searchText).split(/\s+/);
    return entries
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ user }) => user);
  };
}
