/** U+0000 and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CODE_POINT = /^[\0\uD800-\uDFFF]$/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

export function normalizeText(text: string): string {
  // Babel rewrites a surrogate range under the `u` flag so that it also matches the character before.
  return [...text]
    .filter((codePoint) => !UNSTORABLE_CODE_POINT.test(codePoint))
    .join('')
    .trim();
}

/** Lowercases `text` for search. A Greek sigma would otherwise depend on where the term ends. */
export function foldCase(text: string): string {
  return text.toLowerCase().replaceAll('ς', 'σ');
}

export function foldCaseAndAccents(text: string): string {
  return foldCase(text.normalize('NFD').replace(COMBINING_MARKS, ''));
}

/** Counts Unicode code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Returns the inline message when the normalized `text` exceeds `maxLength`. */
export function findLengthError(text: string, maxLength: number): string | undefined {
  const length = countCharacters(normalizeText(text));
  return length > maxLength ? `At most ${maxLength} characters, this has ${length}` : undefined;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function findEmailError(email: string): string | undefined {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email.trim())
    ? undefined
    : 'Enter an email address, like name@company.com';
}
