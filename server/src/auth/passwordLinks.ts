import type { Config } from '../config.js';
import type { Database } from '../database/connection.js';
import { ValidationError } from '../http/errors.js';
import { computeExpiry, DAY_MS, HOUR_MS } from '../time.js';
import type { AdminUser } from '../users/users.schemas.js';
import type { PasswordTokenPurpose } from './passwords.schemas.js';
import {
  findPasswordToken,
  insertPasswordToken,
  type PasswordToken,
} from './passwordTokens.repository.js';
import { generateToken, hashToken } from './tokens.js';

const LIFETIME_MS_BY_PURPOSE: Record<PasswordTokenPurpose, number> = {
  invitation: 7 * DAY_MS,
  reset: HOUR_MS,
};

export class PasswordTokenError extends ValidationError {
  constructor(readonly reason: 'expired' | 'used') {
    const message = reason === 'used' ? 'Already used' : 'Unknown or expired';
    super([{ path: 'token', code: `token_${reason}`, message }]);
  }
}

/** A reset for a user who has no password yet repeats the invitation. */
export function getTokenPurpose(user: AdminUser): PasswordTokenPurpose {
  return user.invitation === 'accepted' ? 'reset' : 'invitation';
}

export async function createSetPasswordUrl(
  database: Database,
  config: Config,
  userId: string,
  purpose: PasswordTokenPurpose,
): Promise<string> {
  const token = generateToken();
  await insertPasswordToken(database, {
    tokenHash: hashToken(token),
    userId,
    purpose,
    expiresAt: computeExpiry(LIFETIME_MS_BY_PURPOSE[purpose]),
  });
  return `${config.PUBLIC_URL}/set-password?token=${token}`;
}

/** Returns the record of `token` without consuming it, or throws a `PasswordTokenError`. */
export async function getValidPasswordToken(
  database: Database,
  token: string,
): Promise<PasswordToken> {
  const passwordToken = await findPasswordToken(database, hashToken(token));
  if (passwordToken?.usedAt) {
    throw new PasswordTokenError('used');
  }
  // The cleanup job deletes expired tokens, so an unknown token is reported as expired.
  if (!passwordToken || passwordToken.expiresAt <= new Date()) {
    throw new PasswordTokenError('expired');
  }
  return passwordToken;
}
