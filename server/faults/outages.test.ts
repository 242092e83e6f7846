import { expect, it } from 'vitest';
import { runProcess } from './support/processes.js';
import { NO_DATA_LOSS, runFaultScenario } from './support/scenario.js';

function setDirectoryModes(rootDirectory: string, mode: string) {
  return runProcess('find', [rootDirectory, '-type', 'd', '-exec', 'chmod', mode, '{}', '+']);
}

it('returns 500 and recovers when the photo directory is unwritable', async () => {
  const outcome = await runFaultScenario(async ({ photoDirectory, load }) => {
    await setDirectoryModes(photoDirectory, 'a-w');
    await load.waitForFailures();
    await setDirectoryModes(photoDirectory, 'u+w');
  });

  expect(outcome).toMatchObject({ ...NO_DATA_LOSS, failureKinds: [500], repeatedEmails: 0 });
});

it('fails no request during an SMTP outage and sends every email afterwards', async () => {
  const outcome = await runFaultScenario(async ({ smtpServer, load }) => {
    await smtpServer.stop();
    await load.waitForReports();
    await smtpServer.start();
  });

  expect(outcome).toMatchObject({ ...NO_DATA_LOSS, failedRequests: 0 });
});
