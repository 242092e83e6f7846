import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import supertest from 'supertest';
import { expect, onTestFinished } from 'vitest';
import { TestSmtpServer } from '../../test/support/smtpServer.js';
import { startCluster } from './cluster.js';
import { setUpCompany } from './company.js';
import { createTemporaryDirectory, findFreePort, PROCESS_OWNER, runProcess } from './processes.js';

const BUILD_DIRECTORY = path.join(import.meta.dirname, '../../dist');

/** Starts the built server until the test ends. */
async function startInstance(environment, port: number) {
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [path.join(BUILD_DIRECTORY, 'main.js')], {
    ...PROCESS_OWNER,
    env: { ...environment, PORT: port },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');

  /** Resolves to the exit code. */
  async function stopWithSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode;
  }

  onTestFinished(() => stopWithSignal('SIGKILL'));
  await expect.poll(() => supertest(url).get('/health')).toMatchObject({ status: 200 });
  return { url, stopWithSignal, restart: () => startInstance(environment, port) };
}

/** Deploys the built server with one company, on a cluster, SMTP server and directory of its own. */
export async function startDeployment({ instanceCount = 1 } = {}) {
  const cluster = await startCluster();
  const smtpServer = await new TestSmtpServer().start();
  onTestFinished(() => smtpServer.stop());
  const photoDirectory = await createTemporaryDirectory();
  const environment = {
    DATABASE_URL: cluster.url,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://floortag.example.com',
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'floortag@example.com',
    PHOTO_DIRECTORY: photoDirectory,
  };
  const runScript = (name, ...args) =>
    runProcess(process.execPath, [path.join(BUILD_DIRECTORY, 'cli', name), ...args], environment);

  await runScript('migrate.js');
  const instances = [];
  while (instances.length < instanceCount) {
    instances.push(await startInstance(environment, await findFreePort()));
  }
  const company = await setUpCompany(instances[0].url, runScript);
  return { cluster, smtpServer, photoDirectory, instances, company };
}
