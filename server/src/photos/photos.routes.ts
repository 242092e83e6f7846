import express, { type Request, type Response } from 'express';
import { ALL_ROLES } from '../http/authenticate.js';
import { defineRoute } from '../http/defineRoute.js';
import { createBodyReader } from '../http/readBody.js';
import { OUTBOX_ACCESS } from '../reports/outboxAccess.js';
import { throwInvalidJpeg } from './jpeg.js';
import { photoParamsSchema, photoQuerySchema, photoSchema } from './photos.schemas.js';
import { downloadPhoto, uploadPhoto } from './photos.service.js';

const JPEG_MEDIA_TYPE = 'image/jpeg';
const MAX_PHOTO_BYTES = 1024 * 1024;
/** The content of a photo id never changes. */
const PHOTO_CACHE_CONTROL = 'private, max-age=31536000, immutable';

const readRawBody = createBodyReader(
  express.raw({ type: JPEG_MEDIA_TYPE, limit: MAX_PHOTO_BYTES, inflate: false }),
  MAX_PHOTO_BYTES,
);

async function readJpegBody(request: Request, response: Response): Promise<Buffer> {
  const body = await readRawBody(request, response);
  return Buffer.isBuffer(body) ? body : throwInvalidJpeg();
}

export const photoRoutes = [
  defineRoute({
    operationId: 'uploadPhoto',
    summary: "Upload a photo that the caller's own report lists; idempotent on photoId",
    tag: 'photos',
    method: 'put',
    path: '/reports/{id}/photos/{photoId}',
    access: OUTBOX_ACCESS,
    params: photoParamsSchema,
    requestMediaType: JPEG_MEDIA_TYPE,
    statuses: { 200: 'The existing photo, unchanged', 201: 'The new photo' },
    result: photoSchema,
    async handle({ dependencies, caller, params, request }, response) {
      const key = { reportId: params.id, id: params.photoId };
      const jpeg = await readJpegBody(request, response);
      const { photo, isCreated } = await uploadPhoto(dependencies, caller, key, jpeg);
      response.status(isCreated ? 201 : 200).json(photo);
    },
  }),
  defineRoute({
    operationId: 'downloadPhoto',
    summary: 'Download a photo or its thumbnail',
    tag: 'photos',
    method: 'get',
    path: '/reports/{id}/photos/{photoId}',
    access: { roles: ALL_ROLES },
    params: photoParamsSchema,
    query: photoQuerySchema,
    statuses: { 200: 'The JPEG' },
    responseMediaTypes: [JPEG_MEDIA_TYPE],
    async handle({ dependencies, caller, params, query }, response) {
      const key = { reportId: params.id, id: params.photoId };
      const jpeg = await downloadPhoto(dependencies, caller, key, query);
      response.set('Cache-Control', PHOTO_CACHE_CONTROL).vary('Authorization');
      response.type(JPEG_MEDIA_TYPE).send(jpeg);
    },
  }),
];
