import type { Database } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import type { Caller } from '../http/authenticate.js';
import { ValidationError } from '../http/errors.js';
import { enqueuePasswordEmail } from '../jobs/passwordEmailJobs.js';
import { findCredentialsByEmail, lockUser, saveUser } from '../users/users.repository.js';
import { deleteUserSessions } from './auth.repository.js';
import { getValidPasswordToken } from './passwordLinks.js';
import { hashPassword, verifyPassword } from './passwords.js';
import type { ChangePasswordRequest, SetPasswordRequest } from './passwords.schemas.js';
import { markPasswordTokensUsed, type PasswordToken } from './passwordTokens.repository.js';
import { countAttempt, getSignInLimits, limitFailures } from './rateLimits.js';

async function replacePassword(
  transaction: Database,
  userId: string,
  passwordHash: string,
  currentSessionId?: string,
): Promise<void> {
  await saveUser(transaction, userId, { passwordHash });
  await markPasswordTokensUsed(transaction, userId);
  await deleteUserSessions(transaction, userId, currentSessionId);
}

export async function requestPasswordReset(
  { database, pool }: Dependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  await countAttempt(pool, [
    { rule: 'forgotPasswordPerAccount', subject: email },
    { rule: 'forgotPasswordPerAddress', subject: ipAddress },
  ]);
  // The worker looks up the account, so this request does the same work for an unknown email.
  await enqueuePasswordEmail(database, email, 'reset');
}

export function verifyPasswordToken(
  { database, pool }: Dependencies,
  token: string,
  ipAddress: string,
): Promise<PasswordToken> {
  return limitFailures(pool, [{ rule: 'setPasswordPerAddress', subject: ipAddress }], () =>
    getValidPasswordToken(database, token),
  );
}

export async function setPassword(
  dependencies: Dependencies,
  { token, password }: SetPasswordRequest,
  ipAddress: string,
): Promise<void> {
  const { userId } = await verifyPasswordToken(dependencies, token, ipAddress);
  const passwordHash = await hashPassword(password);
  await dependencies.database.transaction().execute(async (transaction) => {
    // A concurrent request may have consumed the token while the password was hashed.
    await lockUser(transaction, userId);
    await getValidPasswordToken(transaction, token);
    await replacePassword(transaction, userId, passwordHash);
  });
}

export async function changePassword(
  { database, pool }: Dependencies,
  caller: Caller,
  { currentPassword, newPassword }: ChangePasswordRequest,
  ipAddress: string,
): Promise<void> {
  await limitFailures(pool, getSignInLimits(caller.email, ipAddress), async () => {
    const credentials = await findCredentialsByEmail(database, caller.email);
    if (!(await verifyPassword(credentials?.passwordHash, currentPassword))) {
      // The app reads a 401 as an expired session.
      const message = 'Does not match the stored password';
      throw new ValidationError([{ path: 'currentPassword', code: 'incorrect_password', message }]);
    }
  });
  const passwordHash = await hashPassword(newPassword);
  await database
    .transaction()
    .execute((transaction) =>
      replacePassword(transaction, caller.id, passwordHash, caller.sessionId),
    );
}
