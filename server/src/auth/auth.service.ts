import type { Database } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import type { Caller } from '../http/authenticate.js';
import { ApiError } from '../http/errors.js';
import { computeExpiry, DAY_MS, HOUR_MS } from '../time.js';
import { findCredentialsByEmail } from '../users/users.repository.js';
import {
  deleteSession,
  extendSession,
  insertSession,
  insertSessionToken,
} from './auth.repository.js';
import type { LoginRequest, LoginResult, RefreshResult } from './auth.schemas.js';
import { assertWithinGracePeriod, createDeactivatedError } from './deactivation.js';
import { verifyPassword } from './passwords.js';
import { generateToken, hashToken } from './tokens.js';

const SESSION_TOKEN_LIFETIME_MS = HOUR_MS;
const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

// Earlier session tokens stay valid until they expire, so a delayed refresh request cannot revoke
// the token that the phone holds.
async function issueSessionToken(database: Database, sessionId: string): Promise<string> {
  const sessionToken = generateToken();
  await insertSessionToken(database, {
    tokenHash: hashToken(sessionToken),
    sessionId,
    expiresAt: computeExpiry(SESSION_TOKEN_LIFETIME_MS),
  });
  return sessionToken;
}

export async function createSession(
  database: Database,
  userId: string,
): Promise<Omit<LoginResult, 'user'>> {
  const refreshToken = generateToken();
  const sessionId = await insertSession(database, {
    userId,
    refreshTokenHash: hashToken(refreshToken),
    expiresAt: computeExpiry(REFRESH_TOKEN_LIFETIME_MS),
  });
  return { sessionToken: await issueSessionToken(database, sessionId), refreshToken };
}

export async function logIn(
  { database }: Dependencies,
  { email, password }: LoginRequest,
): Promise<LoginResult> {
  const credentials = await findCredentialsByEmail(database, email);
  const isPasswordValid = await verifyPassword(credentials?.passwordHash, password);
  if (!credentials || !isPasswordValid) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  }
  const { user } = credentials;
  if (!user.active) {
    throw createDeactivatedError();
  }
  return { ...(await createSession(database, user.id)), user };
}

export function refreshSession(
  { database }: Dependencies,
  refreshToken: string,
): Promise<RefreshResult> {
  return database.transaction().execute(async (transaction) => {
    const expiresAt = computeExpiry(REFRESH_TOKEN_LIFETIME_MS);
    const session = await extendSession(transaction, hashToken(refreshToken), expiresAt);
    if (!session) {
      throw new ApiError('unauthenticated', 'refreshToken is unknown or expired');
    }
    if (!session.isUserActive) {
      await assertWithinGracePeriod(transaction, session.id);
    }
    return { sessionToken: await issueSessionToken(transaction, session.id) };
  });
}

export function logOut({ database }: Dependencies, caller: Caller): Promise<void> {
  return deleteSession(database, caller.sessionId);
}
