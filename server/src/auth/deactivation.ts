import type { Database } from '../database/connection.js';
import { ApiError } from '../http/errors.js';
import { DAY_MS } from '../time.js';
import { startGracePeriod } from './auth.repository.js';

/** The time that a deactivated user's phone has to send its outbox. */
const GRACE_PERIOD_MS = DAY_MS;

export function createDeactivatedError(): ApiError {
  return new ApiError('user_deactivated', 'The user is deactivated');
}

/** Starts the session's grace period on the first call, and throws once it has ended. */
export async function assertWithinGracePeriod(
  database: Database,
  sessionId: string,
): Promise<void> {
  const graceStartedAt = await startGracePeriod(database, sessionId);
  if (!graceStartedAt || Date.now() - graceStartedAt.getTime() > GRACE_PERIOD_MS) {
    throw createDeactivatedError();
  }
}
