import { z } from 'zod';

import { CURRENCY_CODES } from './currencies';
import type { Id } from './ids';
import { UNIT_SYSTEMS } from './measures';
import { label } from './schemas/values';

export type Role = 'owner' | 'hand';

/** What the owner may change of the ranch itself. */
export const ranchSettings = z.object({
  name: label,
  units: z.enum(UNIT_SYSTEMS),
  currency: z.enum(CURRENCY_CODES),
});
export type RanchSettings = z.infer<typeof ranchSettings>;

/**
 * `ranches/{ranchId}`, whose records lie at `ranches/{ranchId}/{kind}/{documentName}`. The owner
 * updates the settings together with `updatedAt`; the server writes the rest.
 */
export interface RanchDocument extends RanchSettings {
  ownerId: Id;
  createdAt: number;
  updatedAt: number;
  deletionRequestedAt: number | null;
}

/** Someone who is or was on the crew. Those who left are remembered, so their records keep a name. */
export interface Member {
  userId: Id;
  role: Role;
  displayName: string;
  joinedAt: number;
  leftAt?: number;
}
