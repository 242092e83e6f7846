import { Router } from 'express';
import type {
  ChangePasswordRequest,
  LoginRequest,
  RefreshRequest,
  RefreshResult,
  StatusEmails,
  SubscriptionChanges,
} from '../../../src/api/generatedApi';
import { ApiError, createValidationError, getOrThrow } from '../ApiError';
import type { FakeDatabase } from '../FakeDatabase';
import { buildBootstrap } from '../queries';
import { REVIEWER_ROLES, type SessionStore } from '../SessionStore';

export function createAccountRouter(database: FakeDatabase, sessions: SessionStore): Router {
  const router = Router();

  router.post('/auth/login', (request, response) => {
    const { email, password }: LoginRequest = request.body;
    const normalizedEmail = email.trim().toLowerCase();
    const user = [...database.users.values()].find((other) => other.email === normalizedEmail);
    if (!user || database.passwordsByUserId.get(user.id) !== password) {
      throw new ApiError('invalid_credentials');
    }
    if (!user.active) {
      throw new ApiError('user_deactivated');
    }
    response.json(sessions.createSession(user));
  });

  router.post('/auth/refresh', (request, response) => {
    const { refreshToken }: RefreshRequest = request.body;
    const result: RefreshResult = { sessionToken: sessions.issueSessionToken(refreshToken) };
    response.json(result);
  });

  router.post('/auth/logout', (request, response) => {
    sessions.deleteSession(request);
    response.sendStatus(204);
  });

  router.post('/auth/forgot-password', (_request, response) => {
    response.sendStatus(204);
  });

  router.post('/auth/change-password', (request, response) => {
    const { id } = sessions.authenticate(request);
    const { currentPassword, newPassword }: ChangePasswordRequest = request.body;
    if (database.passwordsByUserId.get(id) !== currentPassword) {
      throw createValidationError('currentPassword', 'incorrect_password');
    }
    database.passwordsByUserId.set(id, newPassword);
    response.sendStatus(204);
  });

  router.get('/bootstrap', (request, response) => {
    response.json(buildBootstrap(database, sessions.authenticate(request)));
  });

  router.put('/preferences/subscriptions', (request, response) => {
    const { id } = sessions.authenticate(request, REVIEWER_ROLES);
    const { siteId, moduleIds, onNew }: SubscriptionChanges = request.body;
    const preferences = getOrThrow(database.preferencesByUserId, id);
    const unchanged = preferences.subscriptions.filter(
      (pair) => pair.siteId !== siteId || !moduleIds.includes(pair.moduleId),
    );
    const added = onNew ? moduleIds.map((moduleId) => ({ siteId, moduleId })) : [];
    preferences.subscriptions = [...unchanged, ...added];
    response.json(preferences);
  });

  router.put('/preferences/status-emails', (request, response) => {
    const { id } = sessions.authenticate(request, REVIEWER_ROLES);
    const { onStatus }: StatusEmails = request.body;
    response.json(Object.assign(getOrThrow(database.preferencesByUserId, id), { onStatus }));
  });

  return router;
}
