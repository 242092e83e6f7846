import pg from 'pg';
import supertest from 'supertest';
import { expect } from 'vitest';
import { startDeployment } from './deployment.js';
import { startLoad } from './load.js';

export const NO_DATA_LOSS = { lostReports: 0, extraReports: 0, damagedPhotos: 0, lostEmails: 0 };

async function queryDatabase({ cluster }, text: string) {
  const client = new pg.Client(cluster.url);
  await client.connect();
  const { rows } = await client.query(text).finally(() => client.end());
  return rows;
}

async function waitForEmptyMailQueue(deployment) {
  const text = `select id from graphile_worker.jobs where task_identifier = 'send_new_report_email'`;
  await expect.poll(() => queryDatabase(deployment, text), { interval: 1000 }).toEqual([]);
}

async function countDamagedPhotos({ instances, company }, reports) {
  const client = supertest
    .agent(instances.at(-1).url)
    .auth(company.operatorToken, { type: 'bearer' });
  let damagedCount = 0;
  for (const { photoPath, jpeg } of reports) {
    const response = await client.get(photoPath);
    if (!response.ok || !jpeg.equals(response.body)) {
      damagedCount += 1;
    }
  }
  return damagedCount;
}

async function measureOutcome(deployment, { acknowledgedReports, failures }) {
  const rows = await queryDatabase(deployment, 'select id from reports');
  const storedIds = new Set(rows.map((row) => row.id));
  const acknowledgedIds = new Set(acknowledgedReports.map((report) => report.id));
  const messages = deployment.smtpServer.listMessagesTo(deployment.company.adminEmail);
  const emailedIds = new Set(messages.map(({ text }) => /\/open\/reports\/(\S+)/.exec(text)[1]));
  const countMissing = (ids, otherIds) => [...ids].filter((id) => !otherIds.has(id)).length;
  return {
    acknowledgedReports: acknowledgedIds.size,
    failedRequests: failures.length,
    failureKinds: [...new Set(failures)],
    lostReports: countMissing(acknowledgedIds, storedIds),
    extraReports: countMissing(storedIds, acknowledgedIds),
    damagedPhotos: await countDamagedPhotos(deployment, acknowledgedReports),
    lostEmails: countMissing(acknowledgedIds, emailedIds),
    repeatedEmails: messages.length - emailedIds.size,
  };
}

/**
 * Runs `injectFault` on a new deployment, with load before, during and after it. Then compares
 * what the clients had acknowledged with the database, the photos and the received emails.
 */
export async function runFaultScenario(injectFault, deploymentOptions?) {
  const deployment = await startDeployment(deploymentOptions);
  const load = startLoad(deployment);
  await load.waitForReports();
  await injectFault({ ...deployment, load });
  await load.waitForReports();
  const loadResult = await load.stop();
  await waitForEmptyMailQueue(deployment);
  const outcome = await measureOutcome(deployment, loadResult);
  console.log(JSON.stringify(outcome));
  return outcome;
}
