import type { Generated, JSONColumnType } from 'kysely';
import type { PasswordTokenPurpose } from '../auth/passwords.schemas.js';
import type { Field } from '../modules/fields.schemas.js';
import type { Role } from '../users/users.schemas.js';
import type { ReportTables } from './reportTables.js';

export interface Tables extends ReportTables {
  companies: { id: Generated<string>; name: string; createdAt: Generated<Date> };
  sites: {
    id: Generated<string>;
    companyId: string;
    name: string;
    timeZone: string;
    deletedAt: Date | null;
  };
  users: {
    id: Generated<string>;
    authSubject: Generated<string>;
    companyId: string;
    email: string;
    displayName: string;
    role: Role;
    active: Generated<boolean>;
    /** Null until the invitation is accepted. */
    passwordHash: string | null;
    onStatus: Generated<boolean>;
    createdAt: Generated<Date>;
  };
  /** Past assignments stay, because a report captured offline may arrive after `unassignedAt`. */
  siteAssignments: { userId: string; siteId: string; unassignedAt: Date | null };
  sessions: {
    id: Generated<string>;
    userId: string;
    refreshTokenHash: string;
    expiresAt: Date;
    /** The time of the session's first request after its user was deactivated. */
    graceStartedAt: Date | null;
  };
  sessionTokens: { tokenHash: string; sessionId: string; expiresAt: Date };
  passwordTokens: {
    tokenHash: string;
    userId: string;
    purpose: PasswordTokenPurpose;
    expiresAt: Date;
    usedAt: Date | null;
  };
  /** The table layout of rate-limiter-flexible. `expire` is in epoch milliseconds. */
  rateLimits: { key: string; points: number; expire: string | null };
  modules: {
    id: Generated<string>;
    companyId: string;
    name: string;
    icon: string;
    active: Generated<boolean>;
    version: Generated<number>;
    /** Grows with every change, whereas `version` grows only with a change to the fields. */
    revision: Generated<number>;
    createdAt: Generated<Date>;
    deletedAt: Date | null;
  };
  moduleVersions: {
    moduleId: string;
    version: number;
    fields: JSONColumnType<Field[]>;
    createdAt: Generated<Date>;
  };
  /** A row means `onNew` is true for this user, site and module. */
  subscriptions: { siteId: string; moduleId: string; userId: string };
}
