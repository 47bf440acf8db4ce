import * as v from 'valibot';
import { SCHEMA_VERSION, SIZE_FILTERS } from '../model';
import {
  brandSchema,
  cellCountSchema,
  colorSchema,
  idSchema,
  labelSchema,
  locationNoteSchema,
  noteSchema,
  ratedMahSchema,
  readingMahSchema,
  sizeSchema,
  stateSchema,
  timestampSchema,
} from './fields';

export const batterySetSchema = v.object({
  id: idSchema,
  label: labelSchema,
  size: sizeSchema,
  cellCount: cellCountSchema,
  brand: brandSchema,
  ratedMah: ratedMahSchema,
  color: colorSchema,
  state: stateSchema,
  locationNote: locationNoteSchema,
  stateChangedAt: timestampSchema,
  retired: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const chargeEventSchema = v.object({
  id: idSchema,
  setId: idSchema,
  chargedAt: timestampSchema,
  note: noteSchema,
  createdAt: timestampSchema,
});

export const readingSchema = v.object({
  id: idSchema,
  chargeEventId: idSchema,
  setId: idSchema,
  cellIndex: cellCountSchema,
  mah: readingMahSchema,
  createdAt: timestampSchema,
});

const stateLogSchema = v.object({
  id: idSchema,
  setId: idSchema,
  fromState: stateSchema,
  toState: stateSchema,
  at: timestampSchema,
  locationNote: locationNoteSchema,
});

export const preferencesSchema = v.object({
  defaultSizeFilter: v.picklist(SIZE_FILTERS),
  schemaVersion: v.literal(SCHEMA_VERSION),
});

export const appDataSchema = v.object({
  sets: v.array(batterySetSchema),
  chargeEvents: v.array(chargeEventSchema),
  readings: v.array(readingSchema),
  stateLogs: v.array(stateLogSchema),
  preferences: preferencesSchema,
});
