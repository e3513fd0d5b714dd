import { z } from 'zod';
import { LIMITS } from './limits';

export const idSchema = z.uuid();

export const instantSchema = z.iso.datetime();

/** A real calendar date with no time zone. */
export const dateSchema = z.iso
  .date()
  .refine(
    (date) => date >= LIMITS.firstDate && date <= LIMITS.lastDate,
    `must be from ${LIMITS.firstDate} to ${LIMITS.lastDate}`,
  );

/** `HH:MM` on the site's clock. */
export const timeSchema = z.iso.time({ precision: -1 });

export const krwSchema = z.int().min(0).max(LIMITS.maxKrw);

export const areaSchema = z
  .number()
  .min(LIMITS.minAreaM2)
  .max(LIMITS.maxAreaM2)
  .refine((area) => Math.round(area * 10) / 10 === area, 'must have at most one decimal');

// PostgreSQL refuses NUL, and half a surrogate pair would be stored as another character.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .normalize('NFC')
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE.test(text), 'holds a character that cannot be stored');
}
