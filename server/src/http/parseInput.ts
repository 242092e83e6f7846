import type { z } from 'zod';
import { ValidationError } from './errors.js';

/** A refinement names its rule in `params.code`. */
function getIssueCode(issue: z.core.$ZodIssue): string {
  return issue.code === 'custom' ? (issue.params?.code ?? 'invalid_value') : issue.code;
}

/** Returns the parsed `input`, or throws a `ValidationError` with the path of each invalid value. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ValidationError(
      result.error.issues.map((issue) => ({
        path: issue.path.join('.') || 'body',
        code: getIssueCode(issue),
        message: issue.message,
      })),
    );
  }
  return result.data;
}
