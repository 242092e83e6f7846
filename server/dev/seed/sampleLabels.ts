import type { LabelValues } from '../../src/reports/reportValues.schemas.js';
import { DAY_MS } from '../../src/time.js';
import type { SeededRandom } from './seededRandom.js';

export interface SampleReference {
  reference: string;
  labelValues?: LabelValues;
}

/** Appends the GS1 modulo 10 check digit, whose weights alternate 3 and 1 from the right. */
function appendCheckDigit(digits: string): string {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

export function generateGtin(random: SeededRandom): string {
  return appendCheckDigit(`0376120400${random.nextInteger(510, 529)}`);
}

/** Returns a `YYYY-MM-DD` date within the next three months. */
export function generateFutureDate(random: SeededRandom): string {
  return new Date(Date.now() + random.nextInteger(10, 90) * DAY_MS).toISOString().slice(0, 10);
}

export function generateLotLabel(random: SeededRandom): SampleReference {
  const lot = `L26${random.nextInteger(10, 24)}${random.pickItem(['A', 'B', 'C'])}`;
  const bestBefore = generateFutureDate(random).slice(2).replaceAll('-', '');
  const unitCount = random.pickItem(['24', '36', '48', '96']);
  return {
    reference: lot,
    labelValues: { '02': generateGtin(random), '10': lot, '15': bestBefore, '37': unitCount },
  };
}

export function generatePalletLabel(random: SeededRandom): SampleReference {
  const sscc = appendCheckDigit(`340123450000${random.nextInteger(10_000, 99_999)}`);
  return { reference: sscc, labelValues: { '00': sscc, ...generateLotLabel(random).labelValues } };
}
