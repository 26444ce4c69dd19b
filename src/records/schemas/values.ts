import { z } from 'zod';

import { ID_PATTERN } from '../ids';
import { LIMITS } from '../limits';

export const id = z.string().regex(ID_PATTERN);
export const day = z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/, 'Pick a date.');
export const instant = z.int().min(0);
export const tag = z.string().min(1).max(LIMITS.tagLength);
export const label = z.string().min(1).max(LIMITS.labelLength);
export const notes = z.string().min(1).max(LIMITS.notesLength);
/** In minor units. */
export const money = z.int().min(0).max(LIMITS.money);
/** In minor units, with a fraction: a millilitre can cost less than a cent. */
export const unitPrice = z.number().min(0).max(LIMITS.money);
export const quantity = z.number().gt(0).max(1e9);
export const weightKg = z.number().gt(0).max(LIMITS.weightKg);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

type Optional<Shape extends z.ZodRawShape> = { [Name in keyof Shape]: z.ZodOptional<Shape[Name]> };

/** What is not known is left out of a record, never stored as null or blank. */
export function optional<Shape extends z.ZodRawShape>(shape: Shape): Optional<Shape> {
  return z.object(shape).partial().shape as Optional<Shape>;
}
