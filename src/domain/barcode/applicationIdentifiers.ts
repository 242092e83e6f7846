import { isCalendarDate } from '../dates';

export interface AiFormat {
  /** Matches the application identifier (AI) at the start of a string. */
  aiPattern: RegExp;
  valuePattern: RegExp;
  /** A value of fixed length needs no separator after it. */
  fixedLength?: number;
  /** The length of the leading digits that end with a check digit. */
  checkedLength?: number;
  /** Whether the value starts with YYMMDD. */
  startsWithDate?: boolean;
}

type ValueFormat = Omit<AiFormat, 'aiPattern'>;

function defineDigits(length: number): ValueFormat {
  return { valuePattern: new RegExp(`^\\d{${length}}$`), fixedLength: length };
}

function defineKey(length: number): ValueFormat {
  return { ...defineDigits(length), checkedLength: length };
}

function defineDigitRange(minLength: number, maxLength: number): ValueFormat {
  return { valuePattern: new RegExp(`^\\d{${minLength},${maxLength}}$`) };
}

/** `digitCount` digits, then characters of GS1 character set 82. */
function defineText(maxLength: number, digitCount = 0): ValueFormat {
  return { valuePattern: new RegExp(`^(?=\\d{${digitCount}})[!"%-?A-Z_a-z]{1,${maxLength}}$`) };
}

/** Lengths and formats as in the GS1 Barcode Syntax Dictionary. */
const VALUE_FORMATS_BY_AI: [aiPattern: string, format: ValueFormat][] = [
  // Identifiers
  ['00|801[78]', defineKey(18)],
  ['0[123]', defineKey(14)],
  ['402', defineKey(17)],
  ['41[0-7]', defineKey(13)],
  ['253', { ...defineText(30, 13), checkedLength: 13 }],
  ['255', { ...defineDigitRange(13, 25), checkedLength: 13 }],
  ['8003', { ...defineText(30, 14), checkedLength: 14 }],
  ['80[02]6', { ...defineDigits(18), checkedLength: 14 }],
  ['7001', defineDigits(13)],
  // Dates and times
  ['1[123567]|4326|7006', { ...defineDigits(6), startsWithDate: true }],
  ['432[45]|7003', { ...defineDigits(10), startsWithDate: true }],
  ['7007|7011|8008', { ...defineDigitRange(6, 12), startsWithDate: true }],
  // Counts, measures and amounts
  ['20|7241', defineDigits(2)],
  ['30|37', defineDigitRange(1, 8)],
  ['242', defineDigitRange(1, 6)],
  ['3(1[0-6]|[246]\\d|[35][0-7])[0-5]|395[0-5]|8005', defineDigits(6)],
  ['39[02]\\d', defineDigitRange(1, 15)],
  ['39[13]\\d', defineDigitRange(4, 18)],
  ['394[0-3]', defineDigits(4)],
  ['433[0-3]', { valuePattern: /^\d{6}-?$/ }],
  ['7004', defineDigitRange(1, 4)],
  ['8001', defineDigits(14)],
  ['8011', defineDigitRange(1, 12)],
  ['8019', defineDigitRange(1, 10)],
  // Countries and addresses
  ['421', defineText(12, 3)],
  ['42[246]', defineDigits(3)],
  ['42[35]', defineDigitRange(3, 15)],
  ['703\\d', defineText(30, 3)],
  ['43[01][01]|4320', defineText(35)],
  ['43[01][2-6]|8200', defineText(70)],
  ['4309', defineDigits(20)],
  ['432[123]', defineDigits(1)],
  // Lots, serial numbers, order numbers and other text
  ['43[01]7|7010', defineText(2)],
  ['427|7008', defineText(3)],
  ['704[01]', defineText(4)],
  ['7009', defineText(10)],
  ['7005', defineText(12)],
  ['10|2[12]|243|254|420|4318|702[012]|71[0-7]|7240|80[01]2', defineText(20)],
  ['7242|801[34]|8020', defineText(25)],
  ['235', defineText(28)],
  ['2[45][01]|40[013]|4308|4319|7002|7023|723\\d|8004|90', defineText(30)],
  ['8007', defineText(34)],
  ['8009', defineText(50)],
  ['8010', { valuePattern: /^[#\-/0-9A-Z]{1,30}$/ }],
  ['9[1-9]', defineText(90)],
];

const AI_FORMATS: AiFormat[] = VALUE_FORMATS_BY_AI.map(([aiPattern, format]) => ({
  ...format,
  aiPattern: new RegExp(`^(${aiPattern})`),
}));

/** No AI is a prefix of another, so at most one matches. */
export function matchLeadingAi(text: string): { ai: string; format: AiFormat } | undefined {
  for (const format of AI_FORMATS) {
    const ai = format.aiPattern.exec(text)?.[0];
    if (ai) {
      return { ai, format };
    }
  }
  return undefined;
}

function hasValidCheckDigit(digits: string): boolean {
  const weightedDigits = [...digits]
    .reverse()
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3));
  return weightedDigits.reduce((sum, digit) => sum + digit, 0) % 10 === 0;
}

/** Day `00` means that the label gives only the month. */
function startsWithValidDate(value: string): boolean {
  const day = value.slice(4, 6).replace('00', '01');
  return isCalendarDate(`20${value.slice(0, 2)}-${value.slice(2, 4)}-${day}`);
}

export function isValidElement(ai: string, value: string): boolean {
  const match = matchLeadingAi(ai);
  if (match?.ai !== ai) {
    return false;
  }
  const { valuePattern, checkedLength, startsWithDate } = match.format;
  return (
    valuePattern.test(value) &&
    (!checkedLength || hasValidCheckDigit(value.slice(0, checkedLength))) &&
    (!startsWithDate || startsWithValidDate(value))
  );
}
