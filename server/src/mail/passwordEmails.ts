import { createSetPasswordUrl, getTokenPurpose } from '../auth/passwordLinks.js';
import type { Dependencies } from '../dependencies.js';
import { passwordEmailJobSchema } from '../jobs/passwordEmailJobs.js';
import { getCompany } from '../users/companies.repository.js';
import type { Company } from '../users/companies.schemas.js';
import { findUser } from '../users/users.repository.js';
import type { Role, User } from '../users/users.schemas.js';
import type { Email, EmailContent } from './email.js';

const ROLE_DESCRIPTIONS: Record<Role, { name: string; activity: string }> = {
  operator: { name: 'Operator', activity: 'report incidents from the floor, even offline' },
  reviewer: { name: 'Reviewer', activity: 'follow and resolve the incidents at your sites' },
  admin: {
    name: 'Administrator',
    activity: 'review incidents and manage modules, users and sites',
  },
};

function describeInvitation(user: User, company: Company, url: string): EmailContent {
  const role = ROLE_DESCRIPTIONS[user.role];
  return {
    subject: `You’re invited to ${company.name} on Floortag`,
    title: `Join ${company.name}`,
    introduction: `Hello ${user.displayName}. Set a password, then sign in to the Floortag app to ${role.activity}.`,
    rows: [
      { label: 'Email', text: user.email },
      { label: 'Role', text: role.name },
    ],
    action: { label: 'Set your password', url, note: 'This link works once, for 7 days.' },
    footer: `An administrator of ${company.name} invited you. If you didn’t expect it, ignore this email.`,
  };
}

function describeReset(user: User, company: Company, url: string): EmailContent {
  return {
    subject: 'Reset your Floortag password',
    title: 'Reset your password',
    introduction: `Hello ${user.displayName}. A new password was requested for your account.`,
    rows: [
      { label: 'Email', text: user.email },
      { label: 'Company', text: company.name },
    ],
    action: { label: 'Set a new password', url, note: 'This link works once, for 1 hour.' },
    footer: 'If you didn’t ask for it, ignore this email. Your password stays the same.',
  };
}

export async function composePasswordEmail(
  { database, config }: Dependencies,
  payload: unknown,
): Promise<Email | undefined> {
  const job = passwordEmailJobSchema.parse(payload);
  const user = await findUser(database, 'email', job.email);
  if (!user?.active || (job.purpose === 'invitation' && user.invitation === 'accepted')) {
    return undefined;
  }
  const purpose = getTokenPurpose(user);
  const company = await getCompany(database, user.companyId);
  const url = await createSetPasswordUrl(database, config, user.id, purpose);
  const describeEmail = purpose === 'reset' ? describeReset : describeInvitation;
  return {
    id: `password.${job.eventId}`,
    recipient: user,
    content: describeEmail(user, company, url),
  };
}
