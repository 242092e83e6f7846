import type { LabelValues } from '../../api/generatedApi';
import type { CameraBarcode } from '../../services/adapters';
import { normalizeText } from '../text';
import { listReferenceOptions } from './labelValues';
import { parseGs1 } from './parseGs1';

const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
const EAN_13_LENGTH = 13;

export interface Scan {
  /** The whole code. GS1 data has the `(AI)value` form that labels print. */
  text: string;
  /** The value that identifies the goods best; for other codes, `text`. */
  reference: string;
  /** Empty unless the code is GS1 data. */
  labelValues: LabelValues;
}

export function createLabelScan(labelValues: LabelValues): Scan {
  const text = Object.keys(labelValues)
    .sort()
    .map((ai) => `(${ai})${labelValues[ai]}`)
    .join('');
  return { text, reference: listReferenceOptions(labelValues)[0]?.text ?? text, labelValues };
}

/** The one parser for camera scans, keyboard scanners and typed codes. */
export function parseScan(input: string): Scan {
  const normalizedInput = normalizeText(input);
  const labelValues = parseGs1(normalizedInput);
  if (labelValues) {
    return createLabelScan(labelValues);
  }
  const text = normalizedInput.replace(SYMBOLOGY_PREFIX, '').trim();
  return { text, reference: text, labelValues: {} };
}

/** Returns the same text for a barcode on both platforms, or '' when the camera decoded none. */
export function getBarcodeText({ type, data, raw }: CameraBarcode): string {
  // Android reports a missing value as the string "null", and its `data` is display text.
  const text = [raw, data].find((value) => value && value !== 'null') ?? '';
  // iOS removes the leading zero of an EAN-13, and reports a UPC-A as one.
  const isShortEan13 = (type === 'ean13' || type === 'upc_a') && /^\d{12}$/.test(text);
  return isShortEan13 ? text.padStart(EAN_13_LENGTH, '0') : text;
}
