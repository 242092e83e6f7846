import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

/** Returns whether the server can start. If it cannot, the reason and the fix are printed. */
export function checkPrerequisites(): boolean {
  if (!existsSync('server/node_modules')) {
    console.error("The server's packages are missing. Run `npm ci --prefix server` first.");
    return false;
  }
  const result = spawnSync('tsx server/dev/createDatabase.ts', { shell: true, stdio: 'inherit' });
  return result.status === 0;
}
