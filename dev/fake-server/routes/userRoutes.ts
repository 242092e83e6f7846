import { randomUUID } from 'node:crypto';
import { Router, type Request } from 'express';
import type {
  Invitation,
  InvitationInput,
  PasswordReset,
  User,
  UserChanges,
} from '../../../src/api/generatedApi';
import { createValidationError, getOrThrow } from '../ApiError';
import type { FakeDatabase } from '../FakeDatabase';
import type { SessionStore } from '../SessionStore';

function createPasswordLink({ host }: Pick<Request, 'host'>): PasswordReset {
  return { setPasswordUrl: `http://${host}/set-password?token=${randomUUID()}` };
}

function isActiveAdmin({ role, active }: User): boolean {
  return role === 'admin' && active;
}

export function createUserRouter(database: FakeDatabase, sessions: SessionStore): Router {
  const router = Router();

  router.post('/users/invite', (request, response) => {
    const input: InvitationInput = request.body;
    const email = input.email.trim().toLowerCase();
    const knownUser = [...database.users.values()].find((user) => user.email === email);
    if (knownUser?.invitation === 'accepted') {
      throw createValidationError('email', 'already_in_use');
    }
    const user = database.addUser({ ...knownUser, ...input, email, invitation: 'pending' });
    const invitation: Invitation = { user, ...createPasswordLink(request) };
    response.status(201).json(invitation);
  });

  router.get('/admin/users', (_request, response) => {
    const users = [...database.users.values()];
    response.json(
      users.sort((first, second) => first.displayName.localeCompare(second.displayName)),
    );
  });

  router.patch('/admin/users/:id', (request, response) => {
    const user = getOrThrow(database.users, request.params.id);
    const changes: UserChanges = request.body;
    const changedUser = { ...user, ...changes };
    const otherUsers = [...database.users.values()].filter(({ id }) => id !== user.id);
    if (![changedUser, ...otherUsers].some(isActiveAdmin)) {
      throw createValidationError(changedUser.active ? 'role' : 'active', 'last_admin');
    }
    response.json(Object.assign(user, changes));
  });

  router.post('/admin/users/:id/password-reset', (request, response) => {
    response.status(201).json(createPasswordLink(request));
  });

  router.delete('/admin/users/:id/sessions', (request, response) => {
    sessions.revokeSessions(request.params.id);
    response.sendStatus(204);
  });

  return router;
}
