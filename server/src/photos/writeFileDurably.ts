import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

/** Resolves once the file would survive a power failure. A reader never sees a partial file. */
export async function writeFileDurably(filePath: string, content: Buffer): Promise<void> {
  const directory = path.dirname(filePath);
  const createdDirectory = await mkdir(directory, { recursive: true });
  if (createdDirectory) {
    await syncDirectory(path.dirname(directory));
  }
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
  await syncDirectory(directory);
}
