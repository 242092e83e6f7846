import { describe, expect, it } from 'vitest';
import { removeDeletedPhotoFiles } from '../../src/photos/photos.service.js';
import {
  createPhotoFixture,
  fetchReport,
  patchReport,
  putPhoto,
} from '../support/reportFactories.js';
import { database, dependencies } from '../support/testServer.js';
import { listReportFiles } from './listReportFiles.js';

async function createDroppedPhotoFixture() {
  const fixture = await createPhotoFixture();
  await patchReport(fixture.operator, fixture.report, { values: {} }).expect(200);
  return fixture;
}

function restoreValues(operator, report) {
  return patchReport(operator, report, { baseRevision: 2, values: report.values }).expect(200);
}

async function runCleanupAfterRetention() {
  await database
    .updateTable('photoRemovals')
    .set({ dueAt: new Date(0) })
    .execute();
  await removeDeletedPhotoFiles(dependencies);
}

describe('a photo that an edit dropped', () => {
  it('is absent from the report', async () => {
    const { reviewer, report } = await createDroppedPhotoFixture();

    expect(await fetchReport(reviewer, report)).toMatchObject({
      photos: [],
      thumbnailPhotoId: null,
    });
  });

  it('returns 404 on download', async () => {
    const { reviewer, photo } = await createDroppedPhotoFixture();

    const response = await reviewer.client.get(photo.remoteUrl);

    expect(response.status).toBe(404);
  });

  it('returns 410 on a replayed upload', async () => {
    const { operator, report, photoId, jpeg } = await createDroppedPhotoFixture();

    const response = await putPhoto(operator, report, photoId, jpeg);

    expect(response.status).toBe(410);
  });

  it('loses its file after the retention', async () => {
    const { report } = await createDroppedPhotoFixture();

    await runCleanupAfterRetention();

    expect(await listReportFiles(report)).toEqual([]);
  });

  it('is kept permanently when an edit lists it again within the retention', async () => {
    const { operator, report, photo, jpeg } = await createDroppedPhotoFixture();
    await removeDeletedPhotoFiles(dependencies);

    await restoreValues(operator, report);

    await runCleanupAfterRetention();
    expect((await operator.client.get(photo.remoteUrl)).body).toEqual(jpeg);
  });

  it('can be uploaded again when an edit lists it after the retention', async () => {
    const { operator, report, photo, jpeg } = await createDroppedPhotoFixture();
    await runCleanupAfterRetention();
    await restoreValues(operator, report);

    await putPhoto(operator, report, photo.id, jpeg).expect(201);

    expect((await operator.client.get(photo.remoteUrl)).body).toEqual(jpeg);
  });
});

describe('removeDeletedPhotoFiles', () => {
  it('removes the photo and the thumbnail of a deleted report', async () => {
    const { operator, report, photo } = await createPhotoFixture();
    await operator.client.get(photo.remoteUrl).query({ size: 'thumbnail' }).expect(200);
    await operator.client.delete(`/reports/${report.id}`);

    await removeDeletedPhotoFiles(dependencies);

    expect(await listReportFiles(report)).toEqual([]);
  });

  it('removes a dropped photo within its retention once the report is deleted', async () => {
    const { operator, report } = await createDroppedPhotoFixture();
    await operator.client.delete(`/reports/${report.id}`);

    await removeDeletedPhotoFiles(dependencies);

    expect(await listReportFiles(report)).toEqual([]);
  });

  it('keeps the files of other reports', async () => {
    const { report } = await createPhotoFixture();
    await createDroppedPhotoFixture();

    await runCleanupAfterRetention();

    expect(await listReportFiles(report)).toHaveLength(1);
  });
});
