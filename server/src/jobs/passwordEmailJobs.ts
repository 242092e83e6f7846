import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { z } from 'zod';
import {
  passwordTokenPurposeSchema,
  type PasswordTokenPurpose,
} from '../auth/passwords.schemas.js';
import type { Database } from '../database/connection.js';

/** The payload is stored in clear, so it holds no token: the worker creates the one it sends. */
export const passwordEmailJobSchema = z.object({
  eventId: z.uuid(),
  email: z.string(),
  purpose: passwordTokenPurposeSchema,
});
export type PasswordEmailJob = z.infer<typeof passwordEmailJobSchema>;

export async function enqueuePasswordEmail(
  database: Database,
  email: string,
  purpose: PasswordTokenPurpose,
): Promise<void> {
  const job: PasswordEmailJob = { eventId: randomUUID(), email, purpose };
  // The user is waiting for this email, so it precedes a backlog of notifications.
  await sql`
    select graphile_worker.add_job('send_password_email', ${JSON.stringify(job)}, priority => -1)
  `.execute(database);
}
