import moment from 'moment';
import type { LabelValues } from '../../api/generatedApi';
import { formatDate } from '../dates';
import { formatCount, joinParts } from '../text';

export interface LabelEntry {
  ai: string;
  name: string;
  text: string;
}

/** Day `00` means that the label gives only the month. */
function formatLabelDate(value: string): string {
  return value.endsWith('00')
    ? moment(`20${value.slice(0, 4)}`, 'YYYYMM').format('MMM YYYY')
    : formatDate(moment(`20${value}`, 'YYYYMMDD'));
}

function formatUnitCount(value: string): string {
  return formatCount(Number(value), 'unit');
}

/** The last digit of a measure's AI is its number of decimals. */
function createMeasureFormatter(unit: string): (value: string, ai: string) => string {
  return (value, ai) => `${Number(value) / 10 ** Number(ai.slice(-1))} ${unit}`;
}

/** In display order. The server uses the same names in emails, exports and the PDF. */
const NAMED_AIS: {
  pattern: RegExp;
  name: string;
  formatValue?(value: string, ai: string): string;
}[] = [
  { pattern: /^00$/, name: 'Pallet' },
  { pattern: /^10$/, name: 'Lot' },
  { pattern: /^400$/, name: 'Order' },
  { pattern: /^0[12]$/, name: 'Product' },
  { pattern: /^3[07]$/, name: 'Quantity', formatValue: formatUnitCount },
  { pattern: /^21$/, name: 'Serial number' },
  { pattern: /^11$/, name: 'Production date', formatValue: formatLabelDate },
  { pattern: /^12$/, name: 'Due date', formatValue: formatLabelDate },
  { pattern: /^13$/, name: 'Packaging date', formatValue: formatLabelDate },
  { pattern: /^15$/, name: 'Best before', formatValue: formatLabelDate },
  { pattern: /^16$/, name: 'Sell by', formatValue: formatLabelDate },
  { pattern: /^17$/, name: 'Expiry', formatValue: formatLabelDate },
  { pattern: /^310\d$/, name: 'Net weight', formatValue: createMeasureFormatter('kg') },
  { pattern: /^320\d$/, name: 'Net weight', formatValue: createMeasureFormatter('lb') },
  { pattern: /^330\d$/, name: 'Gross weight', formatValue: createMeasureFormatter('kg') },
  { pattern: /^340\d$/, name: 'Gross weight', formatValue: createMeasureFormatter('lb') },
  { pattern: /^311\d$/, name: 'Length', formatValue: createMeasureFormatter('m') },
  { pattern: /^315\d$/, name: 'Net volume', formatValue: createMeasureFormatter('l') },
  { pattern: /^20$/, name: 'Variant' },
  { pattern: /^240$/, name: 'Product code' },
  { pattern: /^241$/, name: 'Customer part number' },
  { pattern: /^401$/, name: 'Consignment' },
  { pattern: /^402$/, name: 'Shipment' },
  { pattern: /^403$/, name: 'Route' },
  { pattern: /^410$/, name: 'Ship to' },
  { pattern: /^412$/, name: 'Supplier' },
  { pattern: /^414$/, name: 'Location' },
  { pattern: /^420$/, name: 'Postal code' },
  { pattern: /^422$/, name: 'Country of origin' },
];

const REFERENCE_AIS = ['00', '10', '400', '01', '02'];

export function describeLabelValues(labelValues: LabelValues): LabelEntry[] {
  const elements = Object.entries(labelValues);
  const namedEntries = NAMED_AIS.flatMap(({ pattern, name, formatValue }) =>
    elements
      .filter(([ai]) => pattern.test(ai))
      .map(([ai, value]) => ({ ai, name, text: formatValue?.(value, ai) ?? value })),
  );
  const otherEntries = elements
    .filter(([ai]) => !namedEntries.some((entry) => entry.ai === ai))
    .map(([ai, text]) => ({ ai, name: `Label (${ai})`, text }));
  return [...namedEntries, ...otherEntries];
}

/** Returns the values that can serve as the reference, best first. */
export function listReferenceOptions(labelValues: LabelValues): LabelEntry[] {
  return describeLabelValues(labelValues).filter(({ ai }) => REFERENCE_AIS.includes(ai));
}

/** Returns text such as "Lot L2611A · 48 units". */
export function summarizeLabelEntries(entries: LabelEntry[]): string {
  return joinParts(
    ...entries.map(({ name, text }) => (name === 'Quantity' ? text : `${name} ${text}`)),
  );
}
