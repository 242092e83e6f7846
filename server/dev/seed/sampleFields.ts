import { randomUUID } from 'node:crypto';
import type { Field } from '../../src/modules/fields.schemas.js';
import type { FieldValue } from '../../src/reports/reportValues.schemas.js';
import { generateFutureDate, generateGtin } from './sampleLabels.js';
import type { SeededRandom } from './seededRandom.js';

/** A field definition with a generator of its values; `undefined` leaves the field empty. */
export interface SampleField {
  definition: Field;
  generateValue(random: SeededRandom): FieldValue | undefined;
}

function defineField(
  properties: Pick<Field, 'label' | 'kind'> & Partial<Field>,
  generateValue: SampleField['generateValue'],
): SampleField {
  return { definition: { id: randomUUID(), required: false, ...properties }, generateValue };
}

export function defineChoiceField(label: string, options: string[]): SampleField {
  return defineField({ label, kind: 'choice', required: true, options }, (random) =>
    random.pickItem(options),
  );
}

export function defineNumberField(
  label: string,
  limits: Pick<Field, 'min' | 'max'>,
  sampleValues: number[],
): SampleField {
  return defineField({ label, kind: 'number', ...limits }, (random) =>
    random.pickItem(sampleValues),
  );
}

export function defineTextField(label: string, sampleValues: string[]): SampleField {
  return defineField({ label, kind: 'text' }, (random) =>
    random.nextBoolean(0.6) ? random.pickItem(sampleValues) : undefined,
  );
}

export function defineYesNoField(label: string): SampleField {
  return defineField({ label, kind: 'yesno' }, (random) => random.nextBoolean(0.5));
}

export function defineDateField(label: string): SampleField {
  return defineField({ label, kind: 'date' }, generateFutureDate);
}

export function defineBarcodeField(label: string): SampleField {
  return defineField({ label, kind: 'barcode' }, generateGtin);
}

export function definePhotosField(samplePhotoCounts: number[]): SampleField {
  return defineField({ label: 'Photos', kind: 'photos' }, (random) => {
    const photoIds = Array.from({ length: random.pickItem(samplePhotoCounts) }, () => randomUUID());
    return photoIds.length > 0 ? photoIds : undefined;
  });
}
