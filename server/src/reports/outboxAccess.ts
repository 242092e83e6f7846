import { ALL_ROLES, type AccessRule } from '../http/authenticate.js';

/**
 * A queued request may arrive after its sender's role has changed or the sender was deactivated, so
 * the routes that the outbox calls admit every role, and their services decide.
 */
export const OUTBOX_ACCESS: AccessRule = { roles: ALL_ROLES, allowsGracePeriod: true };
