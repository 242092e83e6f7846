import { sql } from 'kysely';
import type { Database } from '../database/connection.js';

/** graphile-worker waits e^min(attempt, 10) seconds after a failure, so this spans about 4 days. */
const MAX_ATTEMPTS = sql.lit(25);

// The worker checks the recipient's scope when it sends, because access may change until then.
const IS_ACTIVE_REVIEWER = sql`users.active and users.role in ('reviewer', 'admin')`;

/** A subquery for the `returning` clause of an insert into `reports`, so a replay never runs it. */
export const ENQUEUE_NEW_REPORT_EMAILS = sql`
  select count(graphile_worker.add_job(
    'send_new_report_email',
    json_build_object('reportId', reports.id, 'userId', users.id),
    max_attempts => ${MAX_ATTEMPTS}
  ))
  from subscriptions join users on users.id = subscriptions.user_id
  where subscriptions.site_id = reports.site_id
    and subscriptions.module_id = reports.module_id
    and users.id <> reports.author_id
    and ${IS_ACTIVE_REVIEWER}`;

export async function enqueueStatusChangeEmails(
  transaction: Database,
  { id, reportId, byId }: { id: string; reportId: string; byId: string },
): Promise<void> {
  await sql`
    select count(graphile_worker.add_job(
      'send_status_change_email',
      json_build_object(
        'reportId', ${reportId}::uuid, 'statusChangeId', ${id}::uuid, 'userId', users.id
      ),
      max_attempts => ${MAX_ATTEMPTS}
    ))
    from users
    where users.id in (select author_id from comments where report_id = ${reportId})
      and users.id <> ${byId}
      and users.on_status
      and ${IS_ACTIVE_REVIEWER}
  `.execute(transaction);
}
