const LABELS: Record<string, string> = {
  '00': 'Pallet',
  '01': 'Product',
  '02': 'Product',
  '10': 'Lot',
  '11': 'Production date',
  '12': 'Due date',
  '13': 'Packaging date',
  '15': 'Best before',
  '16': 'Sell by',
  '17': 'Expiry',
  '20': 'Variant',
  '21': 'Serial number',
  '30': 'Quantity',
  '37': 'Quantity',
  '240': 'Product code',
  '241': 'Customer part number',
  '400': 'Order',
  '401': 'Consignment',
  '402': 'Shipment',
  '403': 'Route',
  '410': 'Ship to',
  '412': 'Supplier',
  '414': 'Location',
  '420': 'Postal code',
  '422': 'Country of origin',
};

/** By the first three digits of the AI. Its fourth digit is the number of decimals. */
const MEASURES: Record<string, { label: string; unit: string }> = {
  '310': { label: 'Net weight', unit: 'kg' },
  '311': { label: 'Length', unit: 'm' },
  '315': { label: 'Net volume', unit: 'l' },
  '320': { label: 'Net weight', unit: 'lb' },
  '330': { label: 'Gross weight', unit: 'kg' },
  '340': { label: 'Gross weight', unit: 'lb' },
};

const DATE_AI_PATTERN = /^1[1-7]$/;
/** Counts, measures and prices. */
const AMOUNT_AI_PATTERN = /^3/;

/** Whether the value of `ai` identifies something, as opposed to a date or an amount. */
export function isIdentifier(ai: string): boolean {
  return !DATE_AI_PATTERN.test(ai) && !AMOUNT_AI_PATTERN.test(ai);
}

/** Converts YYMMDD to YYYY-MM-DD, or to YYYY-MM for day 00, which leaves the day unspecified. */
function formatLabelDate(value: string): string {
  return value.replace(/^(\d\d)(\d\d)(\d\d)$/, '20$1-$2-$3').replace(/-00$/, '');
}

/** Returns the name of a GS1 application identifier (AI) and the readable form of its value. */
export function describeLabelValue(ai: string, value: string): { label: string; text: string } {
  const measure = MEASURES[ai.slice(0, -1)];
  if (measure && /^\d{6}$/.test(value)) {
    const amount = Number(value) / 10 ** Number(ai.slice(-1));
    return { label: measure.label, text: `${amount} ${measure.unit}` };
  }
  return {
    label: LABELS[ai] ?? `Label (${ai})`,
    text: DATE_AI_PATTERN.test(ai) ? formatLabelDate(value) : value,
  };
}
