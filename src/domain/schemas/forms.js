// Each schema parses a form's values into the input of a command.
import * as v from 'valibot';
import { isLabelTaken } from '../labels';
import { parseMah } from '../parseMah';
import {
  brandSchema,
  cellCountSchema,
  colorSchema,
  labelSchema,
  locationNoteSchema,
  noteSchema,
  ratedMahSchema,
  readingMahSchema,
  sizeSchema,
  timestampSchema,
} from './fields';

function createTypedMahSchema(mahSchema, emptyMessage) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(emptyMessage),
    v.transform(parseMah),
    v.number('Enter whole mAh, such as 1950.'),
    mahSchema,
  );
}

const typedReadingSchema = createTypedMahSchema(
  readingMahSchema,
  'Enter the reading.',
);

/** Parses one cell's field to mAh, or to null when it is blank. */
const cellFieldSchema = v.pipe(
  v.string(),
  v.transform(text => (text.trim() === '' ? null : text)),
  v.nullable(typedReadingSchema),
);

/** Returns the mAh of each field in `cellFields` that holds a valid reading. */
export function parseValidReadings(cellFields) {
  return cellFields
    .map(text => v.safeParse(typedReadingSchema, text))
    .filter(result => result.success)
    .map(result => result.output);
}

export const locationFormSchema = v.object({
  locationNote: locationNoteSchema,
});

export const readingFormSchema = v.object({ mah: typedReadingSchema });

/** `editedSet` is undefined for a new set. */
export function createSetFormSchema(sets, editedSet) {
  return v.object({
    label: v.pipe(
      labelSchema,
      v.check(
        // A retired set may keep a label that another set has since taken.
        label =>
          label === editedSet?.label ||
          !isLabelTaken(sets, label, editedSet?.id),
        'This label is already used by another set.',
      ),
    ),
    size: sizeSchema,
    cellCount: cellCountSchema,
    brand: brandSchema,
    ratedMah: createTypedMahSchema(
      ratedMahSchema,
      'Enter the capacity printed on the cells.',
    ),
    color: colorSchema,
  });
}

/** `savedChargedAt`, the edited charge's time, stays valid even if it is ahead of the clock. */
export function createChargeFormSchema({ getCurrentTime, savedChargedAt }) {
  const chargedAtSchema = v.pipe(
    timestampSchema,
    v.check(
      chargedAt =>
        chargedAt === savedChargedAt || chargedAt <= getCurrentTime(),
      'The charge time cannot be in the future.',
    ),
  );
  return v.pipe(
    v.looseObject({ hasReadings: v.boolean() }),
    v.transform(values =>
      values.hasReadings ? values : { ...values, mahByCell: [] },
    ),
    v.object({
      chargedAt: chargedAtSchema,
      mahByCell: v.array(cellFieldSchema),
      note: noteSchema,
    }),
  );
}
