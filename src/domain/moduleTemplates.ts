import type { Field, Module } from '../api/generatedApi';

export interface ModuleTemplate extends Pick<Module, 'name' | 'icon'> {
  fields: Omit<Field, 'id'>[];
}

const PHOTOS_FIELD = { label: 'Photos', kind: 'photos', required: false } as const;
const NOTE_FIELD = { label: 'Note', kind: 'text', required: false } as const;

/** Each template starts with a required choice, because list rows show the first choice value. */
export const MODULE_TEMPLATES: ModuleTemplate[] = [
  {
    name: 'Damaged pallet',
    icon: 'damaged-box',
    fields: [
      {
        label: 'Damage',
        kind: 'choice',
        required: true,
        options: ['Crushed', 'Torn', 'Wet', 'Other'],
      },
      { label: 'Cartons affected', kind: 'number', required: false, min: 0, max: 999 },
      { label: 'Can it still ship?', kind: 'yesno', required: false },
      PHOTOS_FIELD,
      NOTE_FIELD,
    ],
  },
  {
    name: 'Picking error',
    icon: 'picking',
    fields: [
      {
        label: 'Error',
        kind: 'choice',
        required: true,
        options: ['Wrong item', 'Wrong lot', 'Too few', 'Too many'],
      },
      { label: 'Item picked', kind: 'barcode', required: false },
      { label: 'Units affected', kind: 'number', required: false, min: 1, max: 9999 },
      { label: 'Has the order left the site?', kind: 'yesno', required: true },
      NOTE_FIELD,
    ],
  },
  {
    name: 'Near miss',
    icon: 'warning',
    fields: [
      {
        label: 'Hazard',
        kind: 'choice',
        required: true,
        options: [
          'Forklift or vehicle',
          'Falling load',
          'Slip or trip',
          'Damaged racking',
          'Blocked exit',
          'Other',
        ],
      },
      { label: 'Is the area safe now?', kind: 'yesno', required: true },
      { label: 'Where, and what happened?', kind: 'text', required: false },
      PHOTOS_FIELD,
    ],
  },
  {
    name: 'Delivery problem',
    icon: 'truck',
    fields: [
      {
        label: 'Problem',
        kind: 'choice',
        required: true,
        options: [
          'Short delivery',
          'Over delivery',
          'Wrong goods',
          'Damaged load',
          'Broken seal',
          'Late arrival',
          'Missing paperwork',
          'Other',
        ],
      },
      { label: 'Noted on the delivery note?', kind: 'yesno', required: true },
      { label: 'Pallets affected', kind: 'number', required: false, min: 0, max: 99 },
      { label: 'Carrier', kind: 'text', required: false },
      PHOTOS_FIELD,
    ],
  },
  {
    name: 'Machine stop',
    icon: 'machine',
    fields: [
      {
        label: 'Cause',
        kind: 'choice',
        required: true,
        options: [
          'Jam',
          'Breakdown',
          'Sensor fault',
          'No material',
          'Power cut',
          'Emergency stop',
          'Other',
        ],
      },
      { label: 'Running again?', kind: 'yesno', required: true },
      { label: 'Machine tag', kind: 'barcode', required: false },
      { label: 'Minutes stopped', kind: 'number', required: false, min: 1 },
      NOTE_FIELD,
    ],
  },
  {
    name: 'Cold chain break',
    icon: 'cold',
    fields: [
      {
        label: 'Cause',
        kind: 'choice',
        required: true,
        options: [
          'Arrived too warm',
          'Left on the dock',
          'Door left open',
          'Cooling failure',
          'Other',
        ],
      },
      { label: 'Product temperature (°C)', kind: 'number', required: true, min: -80, max: 60 },
      { label: 'Goods put on hold?', kind: 'yesno', required: false },
      { label: 'Use-by date', kind: 'date', required: false },
      PHOTOS_FIELD,
    ],
  },
];
