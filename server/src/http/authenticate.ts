import type { Request } from 'express';
import { findCallerBySessionToken } from '../auth/auth.repository.js';
import { assertWithinGracePeriod, createDeactivatedError } from '../auth/deactivation.js';
import { hashToken } from '../auth/tokens.js';
import type { Database } from '../database/connection.js';
import { roleSchema, type Role, type User } from '../users/users.schemas.js';
import { ApiError } from './errors.js';

export interface Caller extends User {
  sessionId: string;
}

export interface AccessRule {
  roles: readonly Role[];
  /** Whether a deactivated user's session may call the route during its grace period. */
  allowsGracePeriod?: boolean;
}

export const ALL_ROLES: readonly Role[] = roleSchema.options;
export const REVIEWER_ROLES: readonly Role[] = ['reviewer', 'admin'];

export async function authenticateRequest(
  database: Database,
  request: Request,
  access: AccessRule,
): Promise<Caller> {
  const sessionToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller =
    sessionToken && (await findCallerBySessionToken(database, hashToken(sessionToken)));
  if (!caller) {
    throw new ApiError('unauthenticated', 'The bearer token is missing, unknown or expired');
  }
  if (!caller.active) {
    await assertWithinGracePeriod(database, caller.sessionId);
    if (!access.allowsGracePeriod) {
      throw createDeactivatedError();
    }
  }
  if (!access.roles.includes(caller.role)) {
    throw new ApiError('forbidden', `role ${caller.role} is not one of ${access.roles.join(', ')}`);
  }
  return caller;
}
