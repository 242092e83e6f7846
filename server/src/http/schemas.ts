import { z } from 'zod';

/** PostgreSQL rejects U+0000 and unpaired surrogates in `text` and `jsonb`. */
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;

const MAX_EMAIL_LENGTH = 254;

export function normalizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

/** Normalized, non-empty text. As in the app, `maxLength` counts Unicode code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeText).min(1).max(maxLength);
}

export const idSchema = z.uuid().toLowerCase();

/** An array of ids, from which repeated ids are removed. */
export function createIdSetSchema(maxSize: number): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema)
    .max(maxSize)
    .overwrite((ids) => [...new Set(ids)]);
}

export const idParamsSchema = z.object({ id: idSchema });

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

/** A `Date` in a response, which JSON serializes as an ISO 8601 instant. */
export const timestampSchema = z.date().meta({ format: 'date-time' });

function isTimeZoneName(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    // Intl also accepts offsets such as +01:00, whose sign PostgreSQL reads in reverse.
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .trim()
  .refine(isTimeZoneName, 'Expected an IANA time zone name, such as Europe/Paris');
