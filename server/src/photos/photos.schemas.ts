import { z } from 'zod';
import { idSchema } from '../http/schemas.js';

export const photoSchema = z
  .object({
    id: z.uuid(),
    reportId: z.uuid(),
    remoteUrl: z.string().describe('The download path, relative to the API address.'),
    width: z.int(),
    height: z.int(),
    bytes: z.int(),
  })
  .meta({ id: 'Photo' });
export type Photo = z.infer<typeof photoSchema>;

/** Photo ids come from the client, so they are unique only within their report. */
export type PhotoKey = Pick<Photo, 'reportId' | 'id'>;

export const photoParamsSchema = z.object({ id: idSchema, photoId: idSchema });

export const photoQuerySchema = z.object({ size: z.enum(['thumbnail']).optional() });
export type PhotoQuery = z.infer<typeof photoQuerySchema>;
