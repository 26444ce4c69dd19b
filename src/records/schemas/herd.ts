import { z } from 'zod';

import { day, id, instant, label, notes, optional, tag, weightKg } from './values';

export const SPECIES = ['cattle', 'sheep', 'goat', 'horse', 'pig', 'other'] as const;
export type Species = (typeof SPECIES)[number];

export const SEXES = ['female', 'heifer', 'male', 'steer'] as const;
export type Sex = (typeof SEXES)[number];

export const HERD_STATUSES = ['active', 'sold', 'dead', 'culled', 'missing'] as const;
export type HerdStatus = (typeof HERD_STATUSES)[number];

/** A reference animal is an ancestor or an outside sire: it is on record, and never counts as head. */
export type Status = HerdStatus | 'reference';

/** Tag, ID, sex, group and status are starting values. Dated events carry them on from there. */
export const animal = z.object({
  species: z.enum(SPECIES),
  origin: z.enum(['born', 'purchased']),
  ...optional({
    tag,
    name: label,
    externalId: label,
    /** A scale's file names animals without saying their sex. */
    sex: z.enum(SEXES),
    breed: label,
    color: label,
    birthDate: day,
    /** Absent when the birth date is exact. For `year`, only the date's year means anything. */
    birthAccuracy: z.enum(['estimated', 'year']),
    /** When a purchased animal came. Without it the animal is opening stock. */
    arrivalDate: day,
    damId: id,
    sireId: id,
    groupId: id,
    /** Only for an animal that was already out of the herd when it was put on record. */
    status: z.enum(['sold', 'dead', 'culled', 'missing', 'reference']),
    batchId: id,
    notes,
  }),
});

export const group = z.object({ name: label, ...optional({ retired: z.boolean(), batchId: id }) });

export const weight = z.object({
  animalId: id,
  date: day,
  weightKg,
  method: z.enum(['scale', 'estimate']),
  ...optional({ occasion: z.enum(['birth', 'weaning']), batchId: id, workingId: id, transactionId: id }),
});

export const photo = z.object({
  animalId: id,
  takenAt: instant,
  ...optional({ storageKey: z.string().min(1).max(500) }),
});

/** Says that two records are one animal. `intoId` is the one that is kept. */
export const merge = z.object({ animalId: id, intoId: id, date: day });
