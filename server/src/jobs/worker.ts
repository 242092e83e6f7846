import { setTimeout } from 'node:timers/promises';
import { Logger, run, type RunnerOptions, type Task } from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import type { Email } from '../mail/email.js';
import { createMailer, type Mailer } from '../mail/mailer.js';
import { composePasswordEmail } from '../mail/passwordEmails.js';
import { composeNewReportEmail, composeStatusChangeEmail } from '../mail/reportEmails.js';
import { removeDeletedPhotoFiles } from '../photos/photos.service.js';
import { deleteExpiredRows, unlockAbandonedJobs } from './maintenance.js';

const JOB_CONCURRENCY = 4;
const POOL_POLL_INTERVAL_MS = 10;

// Each occurrence runs on one instance. The job key lets it replace a failed earlier occurrence.
const CRONTAB = `
  * * * * * unlock_abandoned_jobs ?jobKey=unlock_abandoned_jobs&priority=-1
  0 * * * * clean_up ?jobKey=clean_up
`;

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

/** Resolves to undefined when the email is no longer due. */
type EmailComposer = (dependencies: Dependencies, payload: unknown) => Promise<Email | undefined>;

export interface RunningWorker {
  /** Resolves when the running jobs have finished. */
  stop(): Promise<void>;
}

export function createRunnerOptions(dependencies: Dependencies, mailer: Mailer): RunnerOptions {
  const { database, logger, pool } = dependencies;

  function createEmailTask(composeEmail: EmailComposer): Task {
    return async (payload) => {
      const email = await composeEmail(dependencies, payload);
      if (email) {
        await mailer.send(email);
      }
    };
  }

  return {
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger((scope) => (level, message) => logger[PINO_LEVELS[level]](scope, message)),
    crontab: CRONTAB,
    taskList: {
      send_new_report_email: createEmailTask(composeNewReportEmail),
      send_status_change_email: createEmailTask(composeStatusChangeEmail),
      send_password_email: createEmailTask(composePasswordEmail),
      unlock_abandoned_jobs: () => unlockAbandonedJobs(database),
      async clean_up() {
        await deleteExpiredRows(database);
        await removeDeletedPhotoFiles(dependencies);
      },
    },
  };
}

export async function startWorker(dependencies: Dependencies): Promise<RunningWorker> {
  const { config, logger, pool } = dependencies;
  // graphile-worker does not await the query that records a job's outcome. Its rejection during a
  // database outage would terminate the process; `unlock_abandoned_jobs` recovers the job.
  const logRejection = (error: unknown): void =>
    logger.error({ err: error }, 'unhandled rejection');
  process.on('unhandledRejection', logRejection);
  const mailer = createMailer(config);
  const runner = await run(createRunnerOptions(dependencies, mailer));

  return {
    async stop() {
      await runner.stop();
      // Closing the pool would drop that query while it waits for a client, and repeat the job.
      while (pool.waitingCount > 0) {
        await setTimeout(POOL_POLL_INTERVAL_MS);
      }
      mailer.close();
      process.off('unhandledRejection', logRejection);
    },
  };
}
