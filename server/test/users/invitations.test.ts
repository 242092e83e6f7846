import { describe, expect, it } from 'vitest';
import {
  createInvitationFixture,
  expirePasswordTokens,
  extractToken,
  postInvitation,
  postSetPassword,
} from '../support/accountRequests.js';
import { createCompanyFixture } from '../support/factories.js';

const EMAIL_IN_USE_DETAILS = [{ path: 'email', code: 'already_in_use' }];

describe('POST /users/invite', () => {
  it('creates a pending user with a normalized email, name and sites', async () => {
    const fixture = await createCompanyFixture();
    const siteId = fixture.site.id;

    const response = await postInvitation(fixture, {
      email: ' Lee.Martin@Example.com ',
      displayName: ' Lee Martin ',
      siteIds: [siteId, siteId.toUpperCase()],
    });

    expect(response.body.user).toMatchObject({
      email: 'lee.martin@example.com',
      displayName: 'Lee Martin',
      siteIds: [siteId],
      invitation: 'pending',
    });
  });

  it('accepts an admin without a site', async () => {
    const fixture = await createCompanyFixture();

    const response = await postInvitation(fixture, { role: 'admin', siteIds: [] });

    expect(response.status).toBe(201);
  });

  it.each([
    ['email', 'invalid_format', { email: 'lee' }],
    ['displayName', 'too_small', { displayName: ' ' }],
    ['displayName', 'too_big', { displayName: 'x'.repeat(61) }],
    ['siteIds', 'site_required', { role: 'operator', siteIds: [] }],
    ['siteIds', 'site_required', { role: 'reviewer', siteIds: [] }],
  ])('returns 400 with path %s and code %s for %j', async (path, code, overrides) => {
    const response = await postInvitation(await createCompanyFixture(), overrides);

    expect(response.status).toBe(400);
    expect(response.body.details).toMatchObject([{ path, code }]);
  });

  it('rejects the email of a user who has a password', async () => {
    const fixture = await createCompanyFixture();

    const response = await postInvitation(fixture, { email: fixture.operator.email.toUpperCase() });

    expect(response.body.details).toMatchObject(EMAIL_IN_USE_DETAILS);
  });

  it("rejects the email of another company's invitee", async () => {
    const { invitee } = await createInvitationFixture();

    const response = await postInvitation(await createCompanyFixture(), { email: invitee.email });

    expect(response.body.details).toMatchObject(EMAIL_IN_USE_DETAILS);
  });

  it("creates no user for another company's site", async () => {
    const { admin } = await createCompanyFixture();
    const { site } = await createCompanyFixture();

    await postInvitation({ admin, site }).expect(404);

    const response = await admin.client.get('/admin/users');
    expect(response.body).toHaveLength(3);
  });

  it('updates the same user when repeated for an unaccepted invitation', async () => {
    const { invitee, ...fixture } = await createInvitationFixture();

    const response = await postInvitation(fixture, { email: invitee.email, role: 'reviewer' });

    expect(response.body.user).toMatchObject({ id: invitee.id, role: 'reviewer' });
  });

  it('returns a valid link when repeated for an expired invitation', async () => {
    const { invitee, ...fixture } = await createInvitationFixture();
    await expirePasswordTokens(invitee);

    const response = await postInvitation(fixture, { email: invitee.email });

    await postSetPassword(extractToken(response.body.setPasswordUrl)).expect(204);
  });
});
