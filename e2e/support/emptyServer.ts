import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import axios from 'axios';
import { ports } from './addresses';
import { expect, test } from './fixtures';

const TSX_ARGUMENTS = ['--import', 'tsx'];

/** Starts another server, on a temporary database that has no company. */
export async function startEmptyServer() {
  const port = ports.inbox + 1 + test.info().parallelIndex;
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = spawn(
    process.execPath,
    [...TSX_ARGUMENTS, 'dev/main.ts', '--temporary', '--unseeded'],
    {
      cwd: 'server',
      env: {
        ...process.env,
        PORT: String(port),
        PUBLIC_URL: url,
        SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exited = once(serverProcess, 'exit');

  return {
    url,
    /** Runs the create-company command with this server's settings, and returns its output. */
    async runCreateCompany(commandArguments: string[]) {
      await expect(() => axios.get(`${url}/health`)).toPass();
      const { data: settings } = await axios.get(`${url}/dev/environment`);
      const { stdout } = await promisify(execFile)(
        process.execPath,
        [...TSX_ARGUMENTS, 'src/cli/createCompany.ts', ...commandArguments],
        { cwd: 'server', env: { ...process.env, ...settings } },
      );
      return stdout;
    },
    async stop() {
      serverProcess.kill('SIGTERM');
      await exited;
    },
  };
}
