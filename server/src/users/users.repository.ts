import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import type { User } from './users.schemas.js';

/** The columns of `User`, for any query that includes the `users` table. */
export const USER_COLUMNS = [
  'users.id',
  'users.authSubject',
  'users.companyId',
  'users.email',
  'users.displayName',
  'users.role',
  'users.active',
  sql<string[]>`array(
    select site_id from site_assignments
    where user_id = users.id and unassigned_at is null
    order by site_id
  )`.as('siteIds'),
] as const;

export interface UserCredentials {
  user: User;
  passwordHash: string | null;
}

export async function findCredentialsByEmail(
  database: Database,
  email: string,
): Promise<UserCredentials | undefined> {
  const row = await database
    .selectFrom('users')
    .select([...USER_COLUMNS, 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  const { passwordHash, ...user } = row;
  return { user, passwordHash };
}
