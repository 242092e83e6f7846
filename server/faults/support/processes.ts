import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

function getNobodyId(option: '-u' | '-g'): number {
  return Number(execFileSync('id', [option, 'nobody']));
}

const { uid, gid } = userInfo();

/** The owner of every child process. PostgreSQL refuses root, and root ignores permission bits. */
export const PROCESS_OWNER =
  uid === 0 ? { uid: getNobodyId('-u'), gid: getNobodyId('-g') } : { uid, gid };

export async function runProcess(file: string, args: string[], env = process.env) {
  const options = { ...PROCESS_OWNER, env, cwd: tmpdir() };
  const { stdout } = await promisify(execFile)(file, args, options);
  return stdout;
}

/** Creates a directory of `PROCESS_OWNER` that is removed when the test ends. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'floortag-faults-'));
  await chown(directory, PROCESS_OWNER.uid, PROCESS_OWNER.gid);
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
