import { runOnce } from 'graphile-worker';
import { afterAll, expect } from 'vitest';
import { createRunnerOptions } from '../../src/jobs/worker.js';
import { createMailer } from '../../src/mail/mailer.js';
import { TestSmtpServer } from './smtpServer.js';
import { dependencies } from './testServer.js';

export const smtpServer = await new TestSmtpServer().start();
const mailer = createMailer({ ...dependencies.config, SMTP_URL: smtpServer.url });

afterAll(async () => {
  mailer.close();
  await smtpServer.stop();
});

export async function listJobs() {
  const result = await dependencies.pool.query('select * from graphile_worker.jobs');
  return result.rows;
}

/** Runs the due jobs, and resolves when their outcomes are stored. */
export async function runDueJobs() {
  await runOnce({ ...createRunnerOptions(dependencies, mailer), concurrency: 1 });
  await expect.poll(async () => (await listJobs()).filter((job) => job.locked_at)).toEqual([]);
}

/** Runs the due jobs, and returns every message that `user` has received. */
export async function receiveEmails(user) {
  await runDueJobs();
  return smtpServer.listMessagesTo(user.email);
}
