import type { CameraBarcode } from '../../services/adapters';
import { parseGs1 } from './parseGs1';
import { createLabelScan, getBarcodeText, parseScan, type Scan } from './parseScan';

/** The merged barcodes of one label. */
export interface LabelReading {
  scan: Scan;
  barcodeCount: number;
  /** The barcode that started the reading, unless the operator typed or chose `scan`. */
  firstBarcode?: CameraBarcode;
  /** A barcode that contradicts `scan`, and so belongs to another label. */
  conflictingScan?: Scan;
}

function isGs1Scan(scan: Scan): boolean {
  return Object.keys(scan.labelValues).length > 0;
}

export function startReading(scan: Scan): LabelReading {
  return { scan, barcodeCount: 1 };
}

/** A label's second barcode may start with a date or lot, and iOS reports it without a prefix. */
function parseFurtherBarcode(barcode: CameraBarcode, heldScan: Scan): Scan {
  const text = getBarcodeText(barcode);
  const labelValues = isGs1Scan(heldScan) && barcode.type === 'code128' && parseGs1(`]C1${text}`);
  return labelValues ? createLabelScan(labelValues) : parseScan(text);
}

function markConflict(reading: LabelReading, scan: Scan): LabelReading {
  return reading.conflictingScan?.text === scan.text
    ? reading
    : { ...reading, conflictingScan: scan };
}

/** Returns the same object when `barcode` adds nothing, as when the camera repeats it. */
export function addBarcode(
  reading: LabelReading | null,
  barcode: CameraBarcode,
): LabelReading | null {
  const scan = reading
    ? parseFurtherBarcode(barcode, reading.scan)
    : parseScan(getBarcodeText(barcode));
  if (!scan.text || scan.text === reading?.scan.text) {
    return reading;
  }
  if (!reading) {
    return { ...startReading(scan), firstBarcode: barcode };
  }
  if (!isGs1Scan(scan)) {
    return markConflict(reading, scan);
  }
  if (!isGs1Scan(reading.scan)) {
    // The camera may have read the label's unprefixed second barcode first.
    return reading.firstBarcode
      ? addBarcode(startReading(scan), reading.firstBarcode)
      : markConflict(reading, scan);
  }

  const heldValues = reading.scan.labelValues;
  const newAis = Object.keys(scan.labelValues).filter(
    (ai) => heldValues[ai] !== scan.labelValues[ai],
  );
  if (newAis.length === 0) {
    return reading;
  }
  if (newAis.some((ai) => ai in heldValues)) {
    return markConflict(reading, scan);
  }
  return {
    scan: createLabelScan({ ...heldValues, ...scan.labelValues }),
    barcodeCount: reading.barcodeCount + 1,
  };
}
