import { z } from 'zod';

import { LIMITS } from '../limits';
import { day, id, label, latitude, longitude, money, notes, optional, quantity } from './values';

const point = z.object({ lat: latitude, lng: longitude });
export type Point = z.infer<typeof point>;

export const field = z.object({
  name: label,
  areaHa: quantity,
  ...optional({ polygon: z.array(point).min(3).max(LIMITS.boundaryPoints), notes }),
});

/** A group's move into a field, or out of all of them. The next move ends the stay. */
export const rotation = z.object({
  groupId: id,
  date: day,
  headCount: z.int().min(0).max(1_000_000),
  ...optional({ fieldId: id }),
});

export const FIELD_ACTIVITY_TYPES = ['spray', 'seeding', 'irrigation', 'fertilizer'] as const;
export type FieldActivityType = (typeof FIELD_ACTIVITY_TYPES)[number];

export const fieldActivity = z.object({
  fieldId: id,
  type: z.enum(FIELD_ACTIVITY_TYPES),
  date: day,
  ...optional({ product: label, rate: quantity, rateUnit: label, amount: quantity, cost: money, notes }),
});

export const rainReading = z.object({
  location: label,
  date: day,
  amountMm: z.number().min(0).max(LIMITS.rainMm),
  ...optional({ lat: latitude, lng: longitude }),
});
