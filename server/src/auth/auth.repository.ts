import { sql, type Insertable } from 'kysely';
import type { Database } from '../database/connection.js';
import { PREPARED } from '../database/preparedStatements.js';
import type { Tables } from '../database/tables.js';
import type { Caller } from '../http/authenticate.js';
import { ASSIGNED_SITE_IDS } from '../users/users.repository.js';

export async function insertSession(
  database: Database,
  session: Insertable<Tables['sessions']>,
): Promise<string> {
  const row = await database
    .insertInto('sessions')
    .values(session)
    .returning('id')
    .executeTakeFirstOrThrow();
  return row.id;
}

export async function insertSessionToken(
  database: Database,
  sessionToken: Insertable<Tables['sessionTokens']>,
): Promise<void> {
  await database.insertInto('sessionTokens').values(sessionToken).execute();
}

/** Plain SQL, because every request runs it and the query builder costs more than the query. */
export async function findCallerBySessionToken(
  database: Database,
  tokenHash: string,
): Promise<Caller | undefined> {
  const { rows } = await sql<Caller>`${PREPARED}
    select
      users.id, auth_subject, company_id, email, display_name, role, active,
      ${ASSIGNED_SITE_IDS} as site_ids, session_id
    from session_tokens
    join sessions on sessions.id = session_tokens.session_id
    join users on users.id = sessions.user_id
    where token_hash = ${tokenHash} and session_tokens.expires_at > ${new Date()}
  `.execute(database);
  return rows[0];
}

/** Moves the expiry of an unexpired session to `expiresAt`. */
export function extendSession(
  database: Database,
  refreshTokenHash: string,
  expiresAt: Date,
): Promise<{ id: string; isUserActive: boolean } | undefined> {
  return database
    .updateTable('sessions')
    .from('users')
    .set({ expiresAt })
    .whereRef('users.id', '=', 'sessions.userId')
    .where('refreshTokenHash', '=', refreshTokenHash)
    .where('expiresAt', '>', new Date())
    .returning(['sessions.id', 'users.active as isUserActive'])
    .executeTakeFirst();
}

/** Sets `graceStartedAt` unless it is set, and returns it. */
export async function startGracePeriod(
  database: Database,
  sessionId: string,
): Promise<Date | undefined> {
  const row = await database
    .updateTable('sessions')
    .set({ graceStartedAt: sql`coalesce(grace_started_at, now())` })
    .where('id', '=', sessionId)
    .returning('graceStartedAt')
    .executeTakeFirst();
  return row?.graceStartedAt ?? undefined;
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteUserSessions(
  database: Database,
  userId: string,
  exceptSessionId: string | null = null,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', exceptSessionId)
    .execute();
}

export async function clearGracePeriods(database: Database, userId: string): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ graceStartedAt: null })
    .where('userId', '=', userId)
    .execute();
}
