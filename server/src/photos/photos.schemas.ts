import { z } from 'zod';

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
