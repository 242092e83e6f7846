import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createDevelopmentDatabaseIfMissing,
  createTemporaryDatabase,
  developmentDatabaseUrl,
} from './databases.js';

const DEFAULT_PHOTO_DIRECTORY = path.resolve(import.meta.dirname, '../.data/photos');

export interface Storage {
  databaseUrl: string;
  photoDirectory: string;
  /** Present on temporary storage. */
  remove?(): Promise<void>;
}

export async function openDevelopmentStorage(): Promise<Storage> {
  await createDevelopmentDatabaseIfMissing();
  return {
    databaseUrl: developmentDatabaseUrl,
    photoDirectory: process.env.PHOTO_DIRECTORY ?? DEFAULT_PHOTO_DIRECTORY,
  };
}

export async function createTemporaryStorage(): Promise<Storage> {
  const database = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'floortag-photos-'));
  return {
    databaseUrl: database.url,
    photoDirectory,
    async remove() {
      await database.drop();
      await rm(photoDirectory, { recursive: true });
    },
  };
}
