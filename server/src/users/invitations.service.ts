import { createSetPasswordUrl } from '../auth/passwordLinks.js';
import type { Config } from '../config.js';
import type { Database } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import type { Caller } from '../http/authenticate.js';
import { ValidationError } from '../http/errors.js';
import { enqueuePasswordEmail } from '../jobs/passwordEmailJobs.js';
import { insertCompany, lockCompany } from './companies.repository.js';
import { upsertInvitedUser } from './users.repository.js';
import type { Invitation, InvitationInput } from './users.schemas.js';
import { assignSites, getCompanyUser } from './users.service.js';

async function createInvitation(
  transaction: Database,
  config: Config,
  companyId: string,
  { siteIds, ...profile }: InvitationInput,
): Promise<Invitation> {
  const userId = await upsertInvitedUser(transaction, { ...profile, companyId });
  if (!userId) {
    const message = `${profile.email} belongs to another user`;
    throw new ValidationError([{ path: 'email', code: 'already_in_use', message }]);
  }
  await assignSites(transaction, companyId, userId, siteIds);
  const setPasswordUrl = await createSetPasswordUrl(transaction, config, userId, 'invitation');
  return { user: await getCompanyUser(transaction, companyId, userId), setPasswordUrl };
}

export function inviteUser(
  { database, config }: Dependencies,
  caller: Caller,
  input: InvitationInput,
): Promise<Invitation> {
  return database.transaction().execute(async (transaction) => {
    await lockCompany(transaction, caller.companyId);
    const invitation = await createInvitation(transaction, config, caller.companyId, input);
    await enqueuePasswordEmail(transaction, input.email, 'invitation');
    return invitation;
  });
}

/** Creates an empty company and its first admin, who gets no email. */
export function createCompany(
  { database, config }: Dependencies,
  name: string,
  admin: Pick<InvitationInput, 'email' | 'displayName'>,
): Promise<Invitation> {
  return database.transaction().execute(async (transaction) => {
    const company = await insertCompany(transaction, name);
    const input: InvitationInput = { ...admin, role: 'admin', siteIds: [] };
    return createInvitation(transaction, config, company.id, input);
  });
}
