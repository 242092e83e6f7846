import type { Database } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import type { Caller } from '../http/authenticate.js';
import { ApiError } from '../http/errors.js';
import { computeExpiry, DAY_MS, HOUR_MS } from '../time.js';
import {
  findCredentialsByEmail,
  lockUser,
  type UserCredentials,
} from '../users/users.repository.js';
import {
  deleteSession,
  extendSession,
  insertSession,
  insertSessionToken,
} from './auth.repository.js';
import type { LoginRequest, LoginResult, RefreshResult } from './auth.schemas.js';
import { assertWithinGracePeriod, createDeactivatedError } from './deactivation.js';
import { verifyPassword } from './passwords.js';
import { getSignInLimits, limitFailures } from './rateLimits.js';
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

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email or password is incorrect');
}

async function verifyCredentials(
  database: Database,
  { email, password }: LoginRequest,
): Promise<UserCredentials> {
  const credentials = await findCredentialsByEmail(database, email);
  const isPasswordValid = await verifyPassword(credentials?.passwordHash, password);
  if (!credentials || !isPasswordValid) {
    throw createCredentialsError();
  }
  return credentials;
}

export async function logIn(
  { database, pool }: Dependencies,
  request: LoginRequest,
  ipAddress: string,
): Promise<LoginResult> {
  const limits = getSignInLimits(request.email, ipAddress);
  const { user, passwordHash } = await limitFailures(pool, limits, () =>
    verifyCredentials(database, request),
  );
  if (!user.active) {
    throw createDeactivatedError();
  }
  return database.transaction().execute(async (transaction) => {
    // A password change during the verification would otherwise not revoke this session.
    await lockUser(transaction, user.id);
    const currentCredentials = await findCredentialsByEmail(transaction, user.email);
    if (currentCredentials?.passwordHash !== passwordHash) {
      throw createCredentialsError();
    }
    return { ...(await createSession(transaction, user.id)), user };
  });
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
