import { randomUUID } from 'node:crypto';
import { mkdir, rmdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { getPhotoPath } from '../../src/photos/photoFiles.js';
import { interleaveRequests } from '../reports/interleaveRequests.js';
import {
  createPhotoFixture,
  createReportFixture,
  createTestJpeg,
  createTestReport,
  fetchReport,
  listSortedStatuses,
  putPhoto,
  sendConcurrently,
  updateTestReport,
} from '../support/reportFactories.js';
import { dependencies } from '../support/testServer.js';
import { listReportFiles } from './listReportFiles.js';

const jpeg = await createTestJpeg({ width: 1600, height: 1200 });

describe('PUT /reports/{id}/photos/{photoId}', () => {
  it('returns 201 with the size and the download path', async () => {
    const { operator, report, photoId } = await createReportFixture();

    const response = await putPhoto(operator, report, photoId, jpeg);

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: photoId,
      reportId: report.id,
      remoteUrl: `/reports/${report.id}/photos/${photoId}`,
      width: 1600,
      height: 1200,
      bytes: jpeg.length,
    });
  });

  it('adds the photo to its report only once it has arrived', async () => {
    const { reviewer, report: reportBeforeUpload, photo } = await createPhotoFixture();

    const report = await fetchReport(reviewer, reportBeforeUpload);

    expect(reportBeforeUpload).toMatchObject({ photos: [], thumbnailPhotoId: null });
    expect(report).toMatchObject({ photos: [photo], thumbnailPhotoId: photo.id });
  });

  it('orders photos as the report lists them', async () => {
    const { operator, module, site, photosField } = await createReportFixture();
    const [firstId, secondId] = [randomUUID(), randomUUID()].sort().reverse();
    const values = { [photosField.id]: [firstId, secondId] };
    const report = await createTestReport(operator, { module, site }, { values });

    await putPhoto(operator, report, secondId, jpeg);
    await putPhoto(operator, report, firstId, jpeg);

    expect(await fetchReport(operator, report)).toMatchObject({
      photos: [{ id: firstId }, { id: secondId }],
      thumbnailPhotoId: firstId,
    });
  });

  it('accepts a listed photo after the report is closed', async () => {
    const { operator, report, photoId } = await createReportFixture();
    await updateTestReport(report, { status: 'closed' });

    const response = await putPhoto(operator, report, photoId, jpeg);

    expect(response.status).toBe(201);
  });

  it('returns 200 for a duplicate and keeps the first file', async () => {
    const { operator, report, photo, jpeg: firstJpeg } = await createPhotoFixture();

    const response = await putPhoto(operator, report, photo.id, jpeg);

    expect(response).toMatchObject({ status: 200, body: photo });
    expect((await operator.client.get(photo.remoteUrl)).body).toEqual(firstJpeg);
  });

  it('stores one file for concurrent duplicates', async () => {
    const { operator, report, photoId } = await createReportFixture();

    const responses = await sendConcurrently(4, () => putPhoto(operator, report, photoId, jpeg));

    expect(listSortedStatuses(responses)).toEqual([200, 200, 200, 201]);
    expect(await listReportFiles(report)).toHaveLength(1);
  });

  it('returns 410 for a photo that the report does not list', async () => {
    const { operator, report } = await createReportFixture();

    const response = await putPhoto(operator, report, randomUUID(), jpeg);

    expect(response.status).toBe(410);
  });

  it('returns 404 to a user who is not the author', async () => {
    const { admin, report, photoId } = await createReportFixture();

    const response = await putPhoto(admin, report, photoId, jpeg);

    expect(response.status).toBe(404);
  });

  it('keeps a photo whose id another report reuses', async () => {
    const { admin, module, site, report, photo, jpeg: firstJpeg } = await createPhotoFixture();
    const otherReport = await createTestReport(admin, { module, site }, { values: report.values });

    await putPhoto(admin, otherReport, photo.id, jpeg).expect(201);

    expect((await admin.client.get(photo.remoteUrl)).body).toEqual(firstJpeg);
  });

  it('leaves no file when the report is deleted during the upload', async () => {
    const { operator, report, photoId } = await createReportFixture();

    // The tombstone references its author, so the delete blocks just before its commit.
    const [, response] = await interleaveRequests('users', [
      operator.client.delete(`/reports/${report.id}`),
      putPhoto(operator, report, photoId, jpeg),
    ]);

    expect(response.status).toBe(410);
    expect(await listReportFiles(report)).toEqual([]);
  });
});

describe('a storage failure', () => {
  async function createFailedUploadFixture() {
    const fixture = await createReportFixture();
    const { operator, report, photoId } = fixture;
    // A directory at the photo's path fails the rename, also when the tests run as root.
    const photoPath = getPhotoPath(dependencies.config, { reportId: report.id, id: photoId });
    await mkdir(photoPath, { recursive: true });
    const response = await putPhoto(operator, report, photoId, jpeg);
    await rmdir(photoPath);
    return { ...fixture, response };
  }

  it('returns 500 and leaves no file', async () => {
    const { report, response } = await createFailedUploadFixture();

    expect(response.status).toBe(500);
    expect(await listReportFiles(report)).toEqual([]);
  });

  it('lets the retry store the photo', async () => {
    const { operator, report, photoId } = await createFailedUploadFixture();

    const response = await putPhoto(operator, report, photoId, jpeg);

    expect(response.status).toBe(201);
  });
});
