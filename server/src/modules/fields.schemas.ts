import { z } from 'zod';

export const fieldKindSchema = z
  .enum(['text', 'number', 'choice', 'date', 'yesno', 'barcode', 'photos'])
  .meta({ id: 'FieldKind' });

/** A field as stored in a module version. Array order is field order. */
export const fieldSchema = z
  .object({
    id: z.uuid(),
    label: z.string(),
    kind: fieldKindSchema,
    required: z.boolean(),
    options: z.array(z.string()).optional(),
    min: z.number().optional(),
    max: z.number().optional(),
  })
  .meta({ id: 'Field' });
export type Field = z.infer<typeof fieldSchema>;
