export type ParsedNumber =
  | { value: number; error?: undefined }
  | { error: 'malformed' | 'ambiguous' | 'too_many_digits'; value?: undefined };

/** A double represents every decimal number of up to 15 significant digits. */
export const MAX_NUMBER_DIGITS = 15;

const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const SPACE_GROUPED_NUMBER = /^[+-]?\d{1,3}(\s\d{3})+([.,]\d*)?$/;
/** `1,234` is about one in some locales and above a thousand in others. */
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
/** East Asian keyboards type these. Normalizing all of the input would also read `10²` as 102. */
const FULL_WIDTH_CHARACTERS = /[\uFF01-\uFF5E]+/g;

export function parseNumber(input: string, decimalSeparator: string): ParsedNumber {
  const typedText = input
    .replace(FULL_WIDTH_CHARACTERS, (characters) => characters.normalize('NFKC'))
    .trim()
    .replace(/^[-−–]\s*/, '-');
  const text = SPACE_GROUPED_NUMBER.test(typedText) ? typedText.replace(/\s/g, '') : typedText;
  if (!DECIMAL_NUMBER.test(text)) {
    return { error: 'malformed' };
  }
  if (AMBIGUOUS_NUMBER.test(text) && !text.includes(decimalSeparator)) {
    return { error: 'ambiguous' };
  }
  if (text.replace(/^[+-]?0|\D/g, '').length > MAX_NUMBER_DIGITS) {
    return { error: 'too_many_digits' };
  }
  return { value: Number(text.replace(',', '.')) };
}

/** Formats `value` without grouping or a negative exponent, so that `parseNumber` reads it back. */
export function formatNumber(value: number, decimalSeparator: string): string {
  const shortestText = String(Number(value.toPrecision(MAX_NUMBER_DIGITS)));
  const text = shortestText.includes('e-')
    ? value.toFixed(MAX_NUMBER_DIGITS).replace(/\.?0+$/, '')
    : shortestText;
  return text.replace('.', decimalSeparator);
}

export function describeRange(
  { min, max }: { min?: number; max?: number },
  decimalSeparator: string,
): string | undefined {
  const minText = min === undefined ? undefined : formatNumber(min, decimalSeparator);
  const maxText = max === undefined ? undefined : formatNumber(max, decimalSeparator);
  if (minText && maxText) {
    return `${minText} to ${maxText}`;
  }
  if (minText) {
    return `${minText} or more`;
  }
  return maxText && `${maxText} or less`;
}
