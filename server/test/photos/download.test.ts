import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  createPhotoFixture,
  createReportFixture,
  createTestJpeg,
  putPhoto,
  sendConcurrently,
} from '../support/reportFactories.js';
import { listReportFiles } from './listReportFiles.js';

async function fetchThumbnailSize(user, photo) {
  const response = await user.client.get(photo.remoteUrl).query({ size: 'thumbnail' }).expect(200);
  const { width, height } = await sharp(response.body).metadata();
  return `${width}x${height}`;
}

describe('GET /reports/{id}/photos/{photoId}', () => {
  it('returns the uploaded bytes as a JPEG', async () => {
    const { reviewer, photo, jpeg } = await createPhotoFixture();

    const response = await reviewer.client.get(photo.remoteUrl);

    expect(response.type).toBe('image/jpeg');
    expect(response.body).toEqual(jpeg);
  });

  it('forbids shared caches', async () => {
    const { reviewer, photo } = await createPhotoFixture();

    const response = await reviewer.client.get(photo.remoteUrl);

    expect(response.headers['cache-control']).toContain('private');
  });

  it('returns 404 for a listed photo that has not arrived', async () => {
    const { reviewer, report, photoId } = await createReportFixture();

    const response = await reviewer.client.get(`/reports/${report.id}/photos/${photoId}`);

    expect(response.status).toBe(404);
  });

  it('returns 400 that names size for an unknown size', async () => {
    const { reviewer, photo } = await createPhotoFixture();

    const response = await reviewer.client.get(photo.remoteUrl).query({ size: 'large' });

    expect(response.status).toBe(400);
    expect(response.body.details).toMatchObject([{ path: 'size' }]);
  });
});

describe('a thumbnail', () => {
  it('is stored on its first download', async () => {
    const { reviewer, report, photo } = await createPhotoFixture();
    const filesBeforeDownload = await listReportFiles(report);

    await fetchThumbnailSize(reviewer, photo);

    expect(filesBeforeDownload).toHaveLength(1);
    expect(await listReportFiles(report)).toHaveLength(2);
  });

  it('is returned to each of several concurrent first downloads', async () => {
    const { reviewer, photo } = await createPhotoFixture();

    const sizes = await sendConcurrently(3, () => fetchThumbnailSize(reviewer, photo));

    expect(sizes).toEqual(['400x300', '400x300', '400x300']);
  });

  it('is made from a JPEG whose pixel data is truncated', async () => {
    const { operator, report, photoId } = await createReportFixture();
    const truncatedJpeg = (await createTestJpeg()).subarray(0, -500);
    const { body: photo } = await putPhoto(operator, report, photoId, truncatedJpeg);

    expect(await fetchThumbnailSize(operator, photo)).toBe('400x300');
  });
});
