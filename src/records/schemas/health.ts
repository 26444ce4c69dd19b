import { z } from 'zod';

import { HERD_STATUSES, SEXES } from './herd';
import { day, id, label, money, notes, optional, quantity, tag, unitPrice, weightKg } from './values';

/** These decide who an animal is today, so the herd list can't be drawn without them. */
export const IDENTITY_EVENT_TYPES = [
  'statusChange',
  'retag',
  'move',
  'cullMark',
  'graft',
  'weaning',
  'castration',
  'calfLoss',
] as const;

export const EVENT_TYPES = [
  'birth',
  'vaccination',
  'treatment',
  'pregCheck',
  'breeding',
  'bullIn',
  'bullOut',
  'branding',
  'other',
  'note',
  'dismissal',
  ...IDENTITY_EVENT_TYPES,
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const ROUTES = ['sq', 'im', 'iv', 'oral', 'nasal', 'pourOn', 'other'] as const;
export type Route = (typeof ROUTES)[number];

/** Typed from a product's label. An event copies them, so editing the product rewrites no history. */
const labelled = {
  dose: quantity,
  doseUnit: label,
  route: z.enum(ROUTES),
  withdrawalDays: z.int().min(0).max(1_000),
  doseCount: z.int().min(1).max(60),
  repeatDays: z.int().min(1).max(1_000),
};

export const product = z.object({
  name: label,
  use: z.enum(['vaccination', 'treatment']),
  ...optional({
    ...labelled,
    /** When set, `dose` is given for each so many kilograms of the animal. */
    dosePerKg: weightKg,
    unitPrice,
    retired: z.boolean(),
    notes,
  }),
});

export const event = z.object({
  animalId: id,
  type: z.enum(EVENT_TYPES),
  date: day,
  ...optional({
    notes,
    /** Per head. */
    cost: money,
    dueDate: day,
    /** The event whose follow-up this one completes or dismisses. */
    completes: id,
    /** Shared by the records of one save. */
    batchId: id,
    workingId: id,

    product: label,
    productId: id,
    ...labelled,
    doseNumber: z.int().min(1).max(60),
    /** The guess that a dose by weight rested on. It is no weighing, and so stays out of gains. */
    estimateKg: weightKg,
    /** Where on the animal: an injection, or a brand. */
    site: label,
    lot: label,
    lotExpiry: day,
    givenBy: label,
    temperatureC: z.number().min(25).max(46),

    /** The ailment treated, the brand put on, or the name of an "other" event. */
    subject: label,
    method: label,
    result: z.enum(['open', 'bred', 'stillborn', 'abortion']),
    daysBred: z.int().min(1).max(400),
    sireId: id,
    ease: z.int().min(1).max(5),
    calfSex: z.enum(SEXES),

    status: z.enum(HERD_STATUSES),
    /** A cause of death, or why the animal is culled. */
    reason: label,
    transactionId: id,
    toCull: z.boolean(),
    tag,
    externalId: label,
    /** Where a move or a weaning puts the animal, or the group that a bull is put with. */
    groupId: id,
    fosterDamId: id,
  }),
});

export const CHUTE_TASKS = ['branding', 'castration', 'weaning', 'other'] as const;

/** A set-up at the chute. The events and weights that were taken there point back to it. */
export const working = z.object({
  name: label,
  date: day,
  weigh: z.boolean(),
  pregCheck: z.boolean(),
  products: z.array(z.object({ productId: id, ...optional({ lot: label, lotExpiry: day }) })).max(12),
  tasks: z
    .array(
      z.object({ type: z.enum(CHUTE_TASKS), ...optional({ subject: label, site: label, method: label }) }),
    )
    .max(CHUTE_TASKS.length),
  ...optional({
    groupId: id,
    finished: z.boolean(),
    /** Anyone changes or finishes a working with a record of their own. The highest revision stands. */
    amends: id,
    revision: z.int().min(1).max(100_000),
  }),
});
