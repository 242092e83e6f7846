import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { PREPARED } from '../database/preparedStatements.js';
import { buildScopeCondition } from '../reports/reportScope.js';
import type { User } from '../users/users.schemas.js';
import type { Photo, PhotoKey } from './photos.schemas.js';

export type StoredPhoto = Omit<Photo, 'remoteUrl'>;

export interface UploadContext {
  authorId: string;
  isListed: boolean;
  /** Null until the photo has arrived. */
  storedSize: Pick<Photo, 'width' | 'height' | 'bytes'> | null;
}

export function addRemoteUrl(photo: StoredPhoto): Photo {
  return { ...photo, remoteUrl: `/reports/${photo.reportId}/photos/${photo.id}` };
}

export async function findUploadContext(
  database: Database,
  { reportId, id }: PhotoKey,
): Promise<UploadContext | undefined> {
  const { rows } = await sql<UploadContext>`${PREPARED}
    select
      author_id,
      ${id} = any(photo_ids) as is_listed,
      (
        select json_build_object('width', width, 'height', height, 'bytes', bytes)
        from photos where report_id = reports.id and id = ${id}
      ) as stored_size
    from reports where id = ${reportId}
  `.execute(database);
  return rows[0];
}

/** Returns false if the photo is already stored or its report no longer exists. */
export async function insertPhoto(database: Database, photo: StoredPhoto): Promise<boolean> {
  const { rows } = await sql`${PREPARED}
    insert into photos (report_id, id, width, height, bytes)
    select id, ${photo.id}, ${photo.width}, ${photo.height}, ${photo.bytes}
    from reports where id = ${photo.reportId} for key share
    on conflict do nothing
    returning id
  `.execute(database);
  return rows.length > 0;
}

/** Whether the photo has arrived and is listed by a report in the scope of `user`. */
export async function isPhotoReadable(
  database: Database,
  user: User,
  { reportId, id }: PhotoKey,
): Promise<boolean> {
  const { rows } = await sql`${PREPARED}
    select photos.id
    from reports join photos on photos.report_id = reports.id and photos.id = any(reports.photo_ids)
    where reports.id = ${reportId} and photos.id = ${id} and ${buildScopeCondition(user)}
  `.execute(database);
  return rows.length > 0;
}
