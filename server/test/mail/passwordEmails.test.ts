import { describe, expect, it } from 'vitest';
import {
  createInvitationFixture,
  createResetToken,
  extractToken,
  patchUser,
  postForgotPassword,
  postInvitation,
  postSetPassword,
} from '../support/accountRequests.js';
import { createCompanyFixture } from '../support/factories.js';
import { receiveEmails } from '../support/jobs.js';

const INVITATION_SUBJECT = 'You’re invited to Example Logistics on Floortag';

describe('invitation email', () => {
  it('holds a link that sets the password', async () => {
    const { invitee } = await createInvitationFixture();

    const [message] = await receiveEmails(invitee);

    expect(message.subject).toBe(INVITATION_SUBJECT);
    await postSetPassword(extractToken(message.text)).expect(204);
  });

  it("leaves the admin's link valid", async () => {
    const { invitee, token } = await createInvitationFixture();

    await receiveEmails(invitee);

    await postSetPassword(token).expect(204);
  });

  it('has a new Message-ID when it is resent', async () => {
    const { invitee, ...fixture } = await createInvitationFixture();
    await postInvitation(fixture, { email: invitee.email });

    const [firstMessage, secondMessage] = await receiveEmails(invitee);

    expect(secondMessage.messageId).not.toBe(firstMessage.messageId);
  });

  it('is not sent once the invitation is accepted', async () => {
    const { invitee, token } = await createInvitationFixture();

    await postSetPassword(token);

    expect(await receiveEmails(invitee)).toEqual([]);
  });

  it('keeps header syntax in the name as text', async () => {
    const displayName = 'Lee", <x@example.com>\r\nCc: y@example.com';
    const { invitee } = await createInvitationFixture({ displayName });

    const [message] = await receiveEmails(invitee);

    expect(message.to.value).toMatchObject([{ address: invitee.email }]);
    expect(message.cc).toBeUndefined();
  });
});

describe('reset email', () => {
  it.each([
    ['the user', ({ operator }) => postForgotPassword({ email: operator.email.toUpperCase() })],
    ['an admin', ({ admin, operator }) => createResetToken(admin, operator)],
  ])('holds a link that sets the password when %s requests it', async (_name, requestReset) => {
    const fixture = await createCompanyFixture();
    await requestReset(fixture);

    const [message] = await receiveEmails(fixture.operator);

    expect(message.subject).toBe('Reset your Floortag password');
    await postSetPassword(extractToken(message.text)).expect(204);
  });

  it('repeats the invitation for a user without a password', async () => {
    const { invitee } = await createInvitationFixture();
    await postForgotPassword(invitee);

    const messages = await receiveEmails(invitee);

    expect(messages.map(({ subject }) => subject)).toEqual([
      INVITATION_SUBJECT,
      INVITATION_SUBJECT,
    ]);
  });

  it('is acknowledged but not sent for an unknown email', async () => {
    const account = { email: 'unknown@example.com' };

    await postForgotPassword(account).expect(204);

    expect(await receiveEmails(account)).toEqual([]);
  });

  it('is acknowledged but not sent for a deactivated user', async () => {
    const { admin, operator } = await createCompanyFixture();
    await patchUser(admin, operator, { active: false });

    await postForgotPassword(operator).expect(204);

    expect(await receiveEmails(operator)).toEqual([]);
  });
});
