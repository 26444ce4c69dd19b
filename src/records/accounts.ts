import { z } from 'zod';

import type { Id } from './ids';
import { ranchSettings, type Role } from './ranch';
import { id, label } from './schemas/values';

/** No 0 or O, 1, I or L, 2 or Z, 5 or S, 8 or B, U or V: a code is read off a dusty screen. */
export const JOIN_CODE_ALPHABET = 'ACDEFHJKMNPQRTWXY34679';
export const JOIN_CODE_LENGTH = 6;

const joinCode = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
  .regex(
    new RegExp(`^[A-Z0-9]{${JOIN_CODE_LENGTH}}$`),
    `A join code has ${JOIN_CODE_LENGTH} letters and digits.`,
  );

const typedName = z.string().trim().pipe(label);

export const typedSettings = ranchSettings.extend({ name: typedName });

/** What each Cloud Function takes. The forms check the same schemas before they call. */
export const CALL_INPUTS = {
  createRanch: typedSettings.extend({ displayName: typedName }),
  joinRanch: z.object({ code: joinCode, displayName: typedName }),
  renewJoinCode: z.object({}),
  removeMember: z.object({ userId: id }),
  leaveRanch: z.object({}),
  renameMember: z.object({ displayName: typedName }),
  deleteAccount: z.object({}),
  requestDeletion: z.object({ ranchId: id }),
};

export type CallName = keyof typeof CALL_INPUTS;
export type CallInput<Name extends CallName> = z.infer<(typeof CALL_INPUTS)[Name]>;

export interface Membership {
  ranchId: Id;
  role: Role;
}

export type Ending = 'removed' | 'left' | 'deleted';

/** A user's pointer to their ranch. It outlives the membership, to tell their phones how that ended. */
export interface Pointer extends Membership {
  ended?: Ending;
}

export interface Invite {
  joinCode: string;
}

/** The documents that only the server creates. */
export const PATHS = {
  pointer: (userId: Id): string => `users/${userId}`,
  ranch: (ranchId: Id): string => `ranches/${ranchId}`,
  members: (ranchId: Id): string => `ranches/${ranchId}/members`,
  invite: (ranchId: Id): string => `ranches/${ranchId}/private/invite`,
  /** Empty, and readable without signing in: a phone that was signed out still learns to wipe the ranch. */
  deletionMarker: (ranchId: Id): string => `deletedRanches/${ranchId}`,
};
