import { randomUUID } from 'node:crypto';
import testAccounts from '../../../dev/test-accounts.json' with { type: 'json' };
import { hashPassword } from '../../src/auth/passwords.js';
import { generateToken, hashToken } from '../../src/auth/tokens.js';
import type { Database } from '../../src/database/connection.js';
import { insertCompany } from '../../src/users/companies.repository.js';
import type { Role } from '../../src/users/users.schemas.js';

export const TEST_USERS = testAccounts.users;

const testPasswordHash = await hashPassword(testAccounts.password);

export interface SeededCompany {
  id: string;
  /** Inserted before the @ of each email, because emails are unique across companies. */
  emailSuffix: string;
}

export interface SeededUser {
  id: string;
  email: string;
  siteIds: string[];
}

interface SampleUser {
  email: string;
  displayName: string;
  role?: Role;
  siteIds?: string[];
  active?: boolean;
  /** Present for a user who has not accepted the invitation. */
  invitationExpiresAt?: Date;
}

export async function seedCompany(
  database: Database,
  name: string,
  emailSuffix = '',
): Promise<SeededCompany> {
  const { id } = await insertCompany(database, name);
  return { id, emailSuffix };
}

export async function seedUser(
  database: Database,
  company: SeededCompany,
  { role = 'operator', siteIds = [], invitationExpiresAt, ...user }: SampleUser,
): Promise<SeededUser> {
  const id = randomUUID();
  const email = user.email.replace('@', `${company.emailSuffix}@`);
  const passwordHash = invitationExpiresAt ? null : testPasswordHash;
  await database
    .insertInto('users')
    .values({ ...user, id, companyId: company.id, email, role, passwordHash })
    .execute();
  for (const siteId of siteIds) {
    await database.insertInto('siteAssignments').values({ userId: id, siteId }).execute();
  }
  if (invitationExpiresAt) {
    const tokenHash = hashToken(generateToken());
    await database
      .insertInto('passwordTokens')
      .values({ tokenHash, userId: id, purpose: 'invitation', expiresAt: invitationExpiresAt })
      .execute();
  }
  return { id, email, siteIds };
}
