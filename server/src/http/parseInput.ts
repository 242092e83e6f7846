import type { z } from 'zod';
import { ValidationError } from './errors.js';

/** Returns the parsed `input`, or throws a `ValidationError` with the path of each invalid value. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ValidationError(
      result.error.issues.map(({ path, code, message }) => ({
        path: path.join('.') || 'body',
        code,
        message,
      })),
    );
  }
  return result.data;
}
