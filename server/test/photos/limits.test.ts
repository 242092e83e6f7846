import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createReportFixture, createTestJpeg, putPhoto } from '../support/reportFactories.js';

const MAX_PHOTO_BYTES = 1024 * 1024;
const jpeg = await createTestJpeg();

/** Decoders ignore bytes after the end of the image. */
function padJpeg(byteCount) {
  return Buffer.concat([jpeg], byteCount);
}

describe('the photo limits', async () => {
  it('accept exactly 1 MB', async () => {
    const { operator, report, photoId } = await createReportFixture();

    const response = await putPhoto(operator, report, photoId, padJpeg(MAX_PHOTO_BYTES));

    expect(response.status).toBe(201);
  });

  it('return 413 that names the limit for one more byte', async () => {
    const { operator, report, photoId } = await createReportFixture();

    const response = await putPhoto(operator, report, photoId, padJpeg(MAX_PHOTO_BYTES + 1));

    expect(response.status).toBe(413);
    expect(response.body.message).toContain(String(MAX_PHOTO_BYTES));
  });

  it.each([
    ['a JPEG of 1601 px', 'too_big', await createTestJpeg({ height: 1601 })],
    ['a PNG', 'invalid_format', await sharp(jpeg).png().toBuffer()],
    ['a truncated JPEG header', 'invalid_format', jpeg.subarray(0, 20)],
    ['an empty body', 'invalid_format', Buffer.alloc(0)],
  ])('return 400 for %s', async (_description, expectedCode, content) => {
    const { operator, report, photoId } = await createReportFixture();

    const response = await putPhoto(operator, report, photoId, content);

    expect(response.status).toBe(400);
    expect(response.body.details).toMatchObject([{ path: 'body', code: expectedCode }]);
  });

  it('return 400 for another Content-Type', async () => {
    const { operator, report, photoId } = await createReportFixture();

    const response = await putPhoto(operator, report, photoId, jpeg).type('image/png');

    expect(response.status).toBe(400);
  });
});
