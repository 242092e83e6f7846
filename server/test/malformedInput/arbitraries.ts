import fc from 'fast-check';

/** Values at the edges of what PostgreSQL, URLs, dates, time zones and file formats accept. */
const EDGE_CASE_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\uD800',
    '\uFFFF',
    '\u001D',
    '\u202E',
    'a\r\nBcc: b',
    '😀'.repeat(41),
  ],
  ...["'; drop table reports; --", '%', '_', '\\', '{"a",}', '$1', '<script>', '=1+1', '../../a'],
  ...['__proto__', 'constructor', 'null', 'NaN', '1e999', '#0', '#99999999999', 'x'.repeat(5000)],
  ...['0000-01-01T00:00:00Z', '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'],
  ...['2026-02-30', '2026-06-30T23:59:60Z', '+01:00', 'Etc/GMT+12', 'europe/PARIS', 'ACT'],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
];
const EDGE_CASE_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, 5e-324];

export const textArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_CASE_TEXTS), weight: 3 },
  fc.string({ unit: 'binary' }),
);

/** Percent-encoded text, or an invalid percent encoding. */
export const urlComponentArbitrary = fc.oneof(
  { arbitrary: textArbitrary.map((text) => encodeURIComponent(text.toWellFormed())), weight: 5 },
  fc.constantFrom('%', '%ff', '%E0%A4%A', '%ED%A0%80'),
);

const jsonValueArbitrary = fc.oneof(
  { arbitrary: textArbitrary, weight: 3 },
  fc.constantFrom(...EDGE_CASE_NUMBERS),
  fc.constantFrom(undefined, null, true),
  fc.array(textArbitrary),
  fc.dictionary(textArbitrary, textArbitrary),
  fc.jsonValue(),
);

/** Generates copies of `value` in which one value, at any depth, is replaced or removed. */
export function createJsonMutationArbitrary(value) {
  if (typeof value !== 'object' || value === null) {
    return jsonValueArbitrary;
  }
  const childMutations = Object.entries(value).map(([key, child]) =>
    createJsonMutationArbitrary(child).map((mutatedChild) =>
      Object.assign(structuredClone(value), { [key]: mutatedChild }),
    ),
  );
  return fc.oneof(jsonValueArbitrary, ...childMutations);
}

/** Generates copies of `bytes` that are truncated or have one byte replaced. */
export function createByteMutationArbitrary(bytes) {
  const indexArbitrary = fc.nat(bytes.length - 1);
  return fc.oneof(
    indexArbitrary.map((length) => bytes.subarray(0, length)),
    fc
      .tuple(indexArbitrary, fc.nat(255))
      .map(([index, byte]) => Buffer.from(bytes.with(index, byte))),
  );
}

const NESTING_DEPTH = 50_000;

export const rawBodyArbitrary = fc.oneof(
  fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  fc.constant(Buffer.from('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH))),
  fc.constant(Buffer.from('a=1&'.repeat(2000))),
);

export const MALFORMED_HEADERS = [
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': ';;' },
  { 'Content-Type': 'application/json; charset=utf-16' },
  { 'Content-Type': 'application/json; charset=utf-99' },
  { 'Content-Type': 'application/x-www-form-urlencoded; charset=koi8-r' },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Encoding': 'br' },
  { 'Content-Encoding': 'unknown' },
  { Authorization: 'Bearer' },
  { Authorization: "Bearer 'ÿ%00" },
  { 'X-Forwarded-For': 'not an address' },
  { Range: 'bytes=9-1' },
];
