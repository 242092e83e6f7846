import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { LoginResult, Role, User } from '../../src/api/generatedApi';
import { ApiError } from './ApiError';

interface Session {
  user: User;
  refreshToken: string;
  sessionTokens: Set<string>;
  hasGracePeriodEnded: boolean;
}

type AuthorizedRequest = Pick<IncomingMessage, 'headers'>;

export const REVIEWER_ROLES: Role[] = ['reviewer', 'admin'];

function requireUsableSession(session: Session | undefined): Session {
  if (!session) {
    throw new ApiError('unauthenticated');
  }
  if (!session.user.active && session.hasGracePeriodEnded) {
    throw new ApiError('user_deactivated');
  }
  return session;
}

/** Nothing expires with time: a test calls the method that has the same effect. */
export class SessionStore {
  private sessions: Session[] = [];

  createSession(user: User): LoginResult {
    const refreshToken = randomUUID();
    this.sessions.push({
      user,
      refreshToken,
      sessionTokens: new Set(),
      hasGracePeriodEnded: false,
    });
    return { user: { ...user }, refreshToken, sessionToken: this.issueSessionToken(refreshToken) };
  }

  issueSessionToken(refreshToken: string): string {
    const session = this.sessions.find((candidate) => candidate.refreshToken === refreshToken);
    const sessionToken = randomUUID();
    requireUsableSession(session).sessionTokens.add(sessionToken);
    return sessionToken;
  }

  /** For the outbox routes, which a deactivated user may call during the grace period. */
  authenticateWithGrace(request: AuthorizedRequest, roles?: Role[]): User {
    const { user } = this.getSession(request);
    if (roles && !roles.includes(user.role)) {
      throw new ApiError('forbidden');
    }
    return user;
  }

  authenticate(request: AuthorizedRequest, roles?: Role[]): User {
    const user = this.authenticateWithGrace(request, roles);
    if (!user.active) {
      throw new ApiError('user_deactivated');
    }
    return user;
  }

  deleteSession(request: AuthorizedRequest): void {
    const endedSession = this.getSession(request);
    this.sessions = this.sessions.filter((session) => session !== endedSession);
  }

  countSessions(): number {
    return this.sessions.length;
  }

  /** The refresh tokens stay valid. */
  expireSessionTokens(): void {
    this.sessions.forEach(({ sessionTokens }) => sessionTokens.clear());
  }

  revokeSessions(userId: string): void {
    this.sessions = this.sessions.filter(({ user }) => user.id !== userId);
  }

  endGracePeriods(): void {
    for (const session of this.sessions) {
      session.hasGracePeriodEnded = true;
    }
  }

  private getSession({ headers }: AuthorizedRequest): Session {
    const token = headers.authorization?.replace('Bearer ', '') ?? '';
    return requireUsableSession(
      this.sessions.find(({ sessionTokens }) => sessionTokens.has(token)),
    );
  }
}
