import type { Insertable } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Tables } from '../database/tables.js';
import type { PasswordTokenPurpose } from './passwords.schemas.js';

export interface PasswordToken {
  userId: string;
  email: string;
  displayName: string;
  companyName: string;
  purpose: PasswordTokenPurpose;
  expiresAt: Date;
  usedAt: Date | null;
}

export async function insertPasswordToken(
  database: Database,
  passwordToken: Insertable<Tables['passwordTokens']>,
): Promise<void> {
  await database.insertInto('passwordTokens').values(passwordToken).execute();
}

/** Finds a token of an active user, whether or not it is used or expired. */
export function findPasswordToken(
  database: Database,
  tokenHash: string,
): Promise<PasswordToken | undefined> {
  return database
    .selectFrom('passwordTokens')
    .innerJoin('users', 'users.id', 'passwordTokens.userId')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .select(['userId', 'email', 'displayName', 'companies.name as companyName'])
    .select(['purpose', 'expiresAt', 'usedAt'])
    .where('tokenHash', '=', tokenHash)
    .where('users.active', '=', true)
    .executeTakeFirst();
}

export async function markPasswordTokensUsed(database: Database, userId: string): Promise<void> {
  await database
    .updateTable('passwordTokens')
    .set({ usedAt: new Date() })
    .where('userId', '=', userId)
    .where('usedAt', 'is', null)
    .execute();
}

export async function deletePasswordTokens(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('passwordTokens').where('userId', '=', userId).execute();
}
