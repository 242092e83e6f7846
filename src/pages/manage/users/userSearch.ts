import type { AdminUser } from '../../../api/generatedApi';
import { foldCaseAndAccents } from '../../../domain/text';

/**
 * Returns a search for the users whose name or email contains every typed word, ignoring case and
 * accents. `users` is normalized once, so that a keystroke stays fast with thousands of them.
 */
export function createUserSearch(users: AdminUser[]): (searchText: string) => AdminUser[] {
  const entries = users.map((user) => ({
    user,
    text: foldCaseAndAccents(`${user.displayName} ${user.email}`),
  }));
  return function searchUsers(searchText) {
    const words = foldCaseAndAccents(searchText).split(/\s+/);
    return entries
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ user }) => user);
  };
}
