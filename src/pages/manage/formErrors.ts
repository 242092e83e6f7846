import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { describeFailure, hasFailureCode, isApiFailure } from '../../api/failures';
import { findLengthError, normalizeText } from '../../domain/text';
import { showToast } from '../../services/showToast';

const UNKNOWN_DETAIL_MESSAGE = 'The server did not accept this';
const LAST_ADMIN_MESSAGE = 'The company needs one active admin. Make someone else an admin first.';

/** Keyed by the `path` and `code` of a validation detail. */
const MESSAGE_BY_DETAIL: Record<string, string> = {
  'name already_in_use': 'Another site has this name',
  'email already_in_use': 'This email is already in use',
  'email invalid_format': 'Check the spelling of this email address',
  'email too_big': 'This email address is too long',
  'role last_admin': LAST_ADMIN_MESSAGE,
  'active last_admin': LAST_ADMIN_MESSAGE,
};

export function findNameError(text: string, maxLength: number, noun = 'name'): string | undefined {
  return normalizeText(text) ? findLengthError(text, maxLength) : `Enter a ${noun}`;
}

/** Returns the message for the first value that the server rejected, at or below `path` if given. */
export function findServerError(error: unknown, path?: string): string | undefined {
  const details = isApiFailure(error) ? error.details : [];
  const detail = details.find((other) => !path || `${other.path}.`.startsWith(`${path}.`));
  return detail && (MESSAGE_BY_DETAIL[`${detail.path} ${detail.code}`] ?? UNKNOWN_DETAIL_MESSAGE);
}

export function setServerErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  names: FieldPath<Values>[],
): void {
  for (const name of names) {
    const message = findServerError(error, name);
    if (message) {
      form.setError(name, { message }, { shouldFocus: true });
    }
  }
}

/** For a form's banner, which does not repeat what the inline messages say. */
export function omitValidationFailure(error: unknown): unknown {
  return hasFailureCode(error, 'validation_failed') ? undefined : error;
}

/** A deletion has reached its goal when another admin, or a repeated request, was first. */
export function ignoreNotFound({ error }: { error?: unknown }): { error?: unknown } {
  return hasFailureCode(error, 'not_found') ? {} : { error };
}

/** Reports the failure of an action that has no form to show it in. */
export function showFailureToast(title: string, error: unknown): void {
  const detail = hasFailureCode(error, 'network') ? 'Connection needed' : describeFailure(error);
  showToast({ kind: 'error', title, detail });
}
