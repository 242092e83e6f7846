/** Returns undefined when `text` is null or is not JSON. */
export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

const IOS_INLINE_VALUE_LENGTH = 1024;

/**
 * On iOS, AsyncStorage keeps long values in files. When a value shrinks below the threshold, it
 * deletes the file before it writes the replacement, and a crash in between loses both. Padding
 * keeps every version in a file, which is replaced atomically.
 */
export function serializeDurably(value: unknown): string {
  return JSON.stringify(value).padEnd(IOS_INLINE_VALUE_LENGTH + 1);
}
