import { z } from 'zod';
import { instantSchema } from './reportValues.schemas.js';

/** The sort key of the last report of a page. */
export interface ReportCursor {
  reportedAt: Date;
  id: string;
}

const cursorPartsSchema = z.tuple([instantSchema, z.uuid()]);

export function encodeCursor({ reportedAt, id }: ReportCursor): string {
  return Buffer.from(`${reportedAt.toISOString()} ${id}`).toString('base64url');
}

function decodeCursor(cursor: string, context: z.RefinementCtx): ReportCursor {
  const parts = cursorPartsSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!parts.success) {
    const message = 'Expected the nextCursor of a previous page';
    context.addIssue({ code: 'invalid_format', format: 'cursor', message });
    return z.NEVER;
  }
  const [reportedAt, id] = parts.data;
  return { reportedAt, id };
}

export const cursorSchema = z.string().transform(decodeCursor);
