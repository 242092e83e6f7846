import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Tables } from '../database/tables.js';
import type { AdminUser, InvitationStatus, User } from './users.schemas.js';

/** `User.siteIds`, for any query that includes the `users` table. */
export const ASSIGNED_SITE_IDS = sql<string[]>`array(
  select site_id from site_assignments
  where user_id = users.id and unassigned_at is null
  order by site_id
)`;

const USER_COLUMNS = [
  'users.id',
  'users.authSubject',
  'users.companyId',
  'users.email',
  'users.displayName',
  'users.role',
  'users.active',
  ASSIGNED_SITE_IDS.as('siteIds'),
] as const;

const ADMIN_USER_COLUMNS = [
  ...USER_COLUMNS,
  sql<InvitationStatus>`case
    when users.password_hash is not null then 'accepted'
    when exists (
      select from password_tokens where user_id = users.id and expires_at > now()
    ) then 'pending'
    else 'expired'
  end`.as('invitation'),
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

export function findUser(
  database: Database,
  column: 'id' | 'email',
  value: string,
): Promise<AdminUser | undefined> {
  return database
    .selectFrom('users')
    .select(ADMIN_USER_COLUMNS)
    .where(column, '=', value)
    .executeTakeFirst();
}

export function listCompanyUsers(database: Database, companyId: string): Promise<AdminUser[]> {
  return database
    .selectFrom('users')
    .select(ADMIN_USER_COLUMNS)
    .where('companyId', '=', companyId)
    .orderBy(sql`lower(display_name)`)
    .orderBy('email')
    .execute();
}

/** An admin who has not accepted the invitation cannot sign in, and does not count. */
export async function hasActiveAdmin(database: Database, companyId: string): Promise<boolean> {
  const admin = await database
    .selectFrom('users')
    .select('id')
    .where('companyId', '=', companyId)
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .where('passwordHash', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return admin !== undefined;
}

/**
 * Inserts the user, or updates the company's unaccepted invitation with the same email. Returns the
 * user's id, or undefined when the email belongs to any other user.
 */
export async function upsertInvitedUser(
  database: Database,
  user: Insertable<Tables['users']>,
): Promise<string | undefined> {
  const row = await database
    .insertInto('users')
    .values(user)
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet({ displayName: user.displayName, role: user.role, active: true })
        .where('users.companyId', '=', user.companyId)
        .where('users.passwordHash', 'is', null),
    )
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

export async function saveUser(
  database: Database,
  userId: string,
  values: Updateable<Tables['users']>,
): Promise<void> {
  await database.updateTable('users').set(values).where('id', '=', userId).execute();
}

export async function replaceSiteAssignments(
  database: Database,
  userId: string,
  siteIds: string[],
): Promise<void> {
  await database
    .updateTable('siteAssignments')
    .set({ unassignedAt: new Date() })
    .where('userId', '=', userId)
    .where('unassignedAt', 'is', null)
    .execute();
  if (siteIds.length === 0) {
    return;
  }
  await database
    .insertInto('siteAssignments')
    .values(siteIds.map((siteId) => ({ userId, siteId })))
    .onConflict((conflict) =>
      conflict.columns(['userId', 'siteId']).doUpdateSet({ unassignedAt: null }),
    )
    .execute();
}

/** Adds an ended assignment for each site of the user's company that the user was never assigned. */
export async function insertPastSiteAssignments(database: Database, user: User): Promise<void> {
  await sql`
    insert into site_assignments (user_id, site_id, unassigned_at)
    select ${user.id}, id, now() from sites where company_id = ${user.companyId}
    on conflict do nothing
  `.execute(database);
}

export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
}
