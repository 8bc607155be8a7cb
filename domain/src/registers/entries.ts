import { z } from 'zod';
import { day, id, out, requiredText, text } from '../api/fields';
import { decimalNumber } from '../text/decimal';
import { expiry } from './expiry';

const entry = expiry.extend({ id: out.id, companyId: out.id });

export const qualification = entry.extend({
  userId: out.id,
  userName: z.string(),
  process: z.string(),
  standard: z.string(),
  validUntil: out.day,
  certificateKey: z.string().nullable(),
});
export type Qualification = z.infer<typeof qualification>;
export const newQualification = z.object({
  id: id.optional(),
  userId: id,
  process: requiredText(120),
  standard: requiredText(120),
  validUntil: day,
  certificateKey: id.nullish(),
});
export type NewQualification = z.infer<typeof newQualification>;

export const instrument = entry.extend({
  name: z.string(),
  serial: z.string(),
  lastCalibration: out.day,
  nextCalibration: out.day,
  retired: z.boolean(),
});
export type Instrument = z.infer<typeof instrument>;
export const newInstrument = z.object({
  id: id.optional(),
  name: requiredText(120),
  serial: requiredText(80),
  lastCalibration: day,
  nextCalibration: day,
  retired: z.boolean().optional(),
});
export type NewInstrument = z.infer<typeof newInstrument>;

export const calibration = z.object({
  id: out.id,
  instrumentId: out.id,
  calibratedOn: out.day,
  validUntil: out.day,
});
export type Calibration = z.infer<typeof calibration>;

export const vehicle = entry.extend({
  plate: z.string(),
  model: z.string(),
  assignedUserId: out.id.nullable(),
  userName: z.string().nullable(),
  nextInspection: out.day,
  mileage: z.number(),
});
export type Vehicle = z.infer<typeof vehicle>;
export const newVehicle = z.object({
  id: id.optional(),
  plate: requiredText(20).toUpperCase(),
  model: text(80).optional(),
  assignedUserId: id.nullish(),
  nextInspection: day,
  mileage: decimalNumber({ min: 0, max: 9_999_999, places: 0 }).optional(),
});
export type NewVehicle = z.infer<typeof newVehicle>;
