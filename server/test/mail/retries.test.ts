import { beforeEach, describe, expect, it, vi } from 'vitest';
import { unlockAbandonedJobs } from '../../src/jobs/maintenance.js';
import { createInvitationFixture } from '../support/accountRequests.js';
import { listJobs, receiveEmails, runDueJobs, smtpServer } from '../support/jobs.js';
import { database, dependencies } from '../support/testServer.js';

const { pool } = dependencies;

async function skipBackoff() {
  const jobIds = (await listJobs()).map((job) => job.id);
  await pool.query('select graphile_worker.reschedule_jobs($1, run_at => now())', [jobIds]);
}

async function lockJobs(lockAge) {
  await pool.query(
    `update graphile_worker._private_jobs set locked_by = 'other', locked_at = now() - $1::interval`,
    [lockAge],
  );
}

beforeEach(() => pool.query('delete from graphile_worker._private_jobs'));

describe('a queued email', () => {
  it('is sent once after an SMTP outage', async () => {
    await smtpServer.stop();
    const { invitee } = await createInvitationFixture();
    await runDueJobs();
    await smtpServer.start();

    await skipBackoff();

    expect(await listJobs()).toMatchObject([{ attempts: 1 }]);
    expect(await receiveEmails(invitee)).toHaveLength(1);
  });

  it('keeps its Message-ID when a delivery was not acknowledged', async () => {
    const { invitee } = await createInvitationFixture();
    vi.spyOn(smtpServer, 'beforeAcknowledge').mockImplementationOnce(() => smtpServer.stop());
    await runDueJobs();
    await smtpServer.start();
    await skipBackoff();

    const [firstMessage, secondMessage] = await receiveEmails(invitee);

    expect(secondMessage.messageId).toBe(firstMessage.messageId);
  });

  it('is sent after its worker has held it for more than 2 minutes', async () => {
    const { invitee } = await createInvitationFixture();
    await lockJobs('121 seconds');

    await unlockAbandonedJobs(database);

    expect(await receiveEmails(invitee)).toHaveLength(1);
  });

  it('stays with a worker that locked it recently', async () => {
    await createInvitationFixture();
    await lockJobs('10 seconds');

    await unlockAbandonedJobs(database);

    expect(await listJobs()).toMatchObject([{ locked_by: 'other' }]);
  });
});
