import type { SamplePhotoName } from '../images/scenes.js';
import {
  defineBarcodeField,
  defineChoiceField,
  defineDateField,
  defineNumberField,
  definePhotosField,
  defineTextField,
  defineYesNoField,
  type SampleField,
} from './sampleFields.js';
import { generateLotLabel, generatePalletLabel, type SampleReference } from './sampleLabels.js';
import type { SeededRandom } from './seededRandom.js';

export interface SampleModule {
  name: string;
  icon: string;
  /** The module's share of the reports, relative to the other modules. */
  weight: number;
  fields: SampleField[];
  /** The images of a report's first, second and third photo. */
  photoNames: SamplePhotoName[];
  progressComment: string;
  resolutionComment: string;
  generateReference(random: SeededRandom): SampleReference;
}

export const SAMPLE_MODULES: SampleModule[] = [
  {
    name: 'Damaged pallet',
    icon: 'damaged-box',
    weight: 8,
    fields: [
      defineChoiceField('Damage', ['Crushed', 'Torn', 'Wet']),
      defineNumberField('Cartons affected', { min: 1, max: 99 }, [1, 2, 2, 3, 4, 4, 6, 12]),
      defineYesNoField('Can it still ship?'),
      definePhotosField([1, 2, 2, 3]),
      defineTextField('Note', [
        'Found like this when the trailer was opened.',
        'Top layer only. The rest of the pallet looks fine.',
        'Stretch wrap was already loose on one side.',
        'Noticed during put-away in aisle 7.',
      ]),
    ],
    photoNames: ['pallet', 'carton', 'dock'],
    progressComment: 'Moved to quarantine. Claim sent to the carrier.',
    resolutionComment: 'Carrier accepted the claim.',
    generateReference: generatePalletLabel,
  },
  {
    name: 'Picking error',
    icon: 'picking',
    weight: 5,
    fields: [
      defineChoiceField('Error', ['Wrong item', 'Too few', 'Too many']),
      defineBarcodeField('Item barcode'),
      defineNumberField('Units', { min: 1, max: 999 }, [1, 1, 2, 3, 6, 10]),
      defineTextField('Note', [
        'Two similar items share the same pick face.',
        'Caught at packing, before the order was sealed.',
        'The shelf label is hard to read.',
      ]),
    ],
    photoNames: [],
    progressComment: 'Recount of the location requested.',
    resolutionComment: 'Order picked again and stock corrected.',
    generateReference: (random) => ({ reference: `SO-88${random.nextInteger(100, 999)}` }),
  },
  {
    name: 'Near miss',
    icon: 'warning',
    weight: 2,
    fields: [
      defineChoiceField('Hazard', ['Spill', 'Forklift', 'Falling load', 'Blocked exit']),
      defineYesNoField('Is the area safe now?'),
      definePhotosField([0, 1]),
      defineTextField('What happened?', [
        'Nobody was hurt. Cones are in place.',
        'Happened at shift change, when the aisle was busy.',
        'Second time this month at the same spot.',
      ]),
    ],
    photoNames: ['spill'],
    progressComment: 'Walking the area with the shift lead today.',
    resolutionComment: 'Area cleared, and covered in the morning briefing.',
    generateReference: (random) => ({ reference: `Aisle ${random.nextInteger(1, 24)}` }),
  },
  {
    name: 'Delivery problem',
    icon: 'truck',
    weight: 4,
    fields: [
      defineChoiceField('Problem', [
        'Short delivery',
        'Over delivery',
        'Late arrival',
        'Wrong goods',
        'Load shifted',
        'Broken seal',
        'Missing paperwork',
        'Unreadable labels',
        'Dirty trailer',
        'No booking',
      ]),
      defineTextField('Carrier', ['Nordline Freight', 'Transports Véga', 'Baltic Road Cargo']),
      defineYesNoField('Noted on the delivery note?'),
      definePhotosField([0, 1, 1, 2]),
    ],
    photoNames: ['dock', 'carton'],
    progressComment: 'Supplier informed. Waiting for their answer.',
    resolutionComment: 'Credit note received.',
    generateReference: (random) => ({ reference: `PO-55${random.nextInteger(100, 999)}` }),
  },
  {
    name: 'Machine stop',
    icon: 'machine',
    weight: 2,
    fields: [
      defineChoiceField('Cause', ['Jam', 'Sensor', 'Power', 'Other']),
      defineNumberField('Minutes stopped', { min: 1, max: 1440 }, [5, 8, 12, 20, 45, 90]),
      defineYesNoField('Running again?'),
      defineTextField('Note', ['Stopped twice in the same hour.', 'The panel shows error E-204.']),
    ],
    photoNames: [],
    progressComment: 'Maintenance is on the way.',
    resolutionComment: 'Worn part replaced and test run completed.',
    generateReference: (random) => ({
      reference: random.pickItem(['Line 2 wrapper', 'Line 1 labeller', 'Sorter B', 'Palletizer']),
    }),
  },
  {
    name: 'Cold chain break',
    icon: 'cold',
    weight: 2,
    fields: [
      defineChoiceField('Cause', ['Door left open', 'Unit failure', 'Left on the dock']),
      defineNumberField('Temperature (°C)', { min: -40, max: 40 }, [-9.5, 6.8, 8.2, 9.5, 11]),
      defineDateField('Use-by date'),
      defineTextField('Note', ['Measured with the probe in two cartons.', 'Moved to chiller 2.']),
    ],
    photoNames: [],
    progressComment: 'Lot on hold until the logger data is checked.',
    resolutionComment: 'Exposure was under 30 minutes. Lot released.',
    generateReference: generateLotLabel,
  },
];
