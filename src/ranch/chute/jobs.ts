import { addDays, type Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Problems } from '@/src/records/problems';

import { propose, type Ranch } from '../core';
import { buildEvent, type EventDetails } from '../health/buildEvent';
import { isSameProduct, labelDetails, productDetails } from '../health/doses';
import { detailProblems } from '../health/eventChecks';
import { leftOutBecause } from '../health/eventTypes';
import { isUndatedAdult, isUnweanedCalf } from '../health/maturity';
import type { Animal } from '../herd/animal';
import { expectedAt } from './roster';
import { taskName, type Working } from './workings';

/** A treatment for one animal alone. Without a `dose`, it gets the label's. */
export interface Extra {
  productId: Id;
  subject?: string;
  dose?: number;
  temperatureC?: number;
  withdrawalDays?: number;
  lot?: string;
  lotExpiry?: Day;
}

/** A product to give or a task to do. */
export interface Job {
  /** The product's id, or the task's type. */
  key: string;
  name: string;
  details: EventDetails;
  /** The record of it, when the animal has had it already. */
  done: Saved<'events'> | undefined;
}

/** The same on every phone, so that one day's doses of a product are one batch to correct or follow up. */
function batchIdOf(ranch: Ranch, working: Working, key: string): Id {
  return [working.id.slice(-24), key.slice(-24), ranch.today].join('-');
}

function isAdultAmongCalves(ranch: Ranch, working: Working, animal: Animal): boolean {
  return (
    isUndatedAdult(ranch, animal) &&
    expectedAt(ranch, working).some((other) => isUnweanedCalf(other, addDays(working.date, -1)))
  );
}

/** What this animal gets: all of the working's jobs that can apply to it, then its own treatments. */
export function jobsFor(
  ranch: Ranch,
  working: Working,
  animal: Animal,
  extras: readonly Extra[] = [],
): Job[] {
  const date = ranch.today;
  // Today's other records count too: a second phone may have started a working of its own.
  const earlier = ranch
    .events(animal)
    .filter((event) => event.workingId === working.id || event.date === date);

  const doseJob = (productId: Id, own: Partial<EventDetails>): Job[] => {
    const product = ranch.get('products', productId);
    if (!product) return [];
    // Looking up the latest lot reads every use of the product, so it is skipped when `own` sets the lot.
    const defaults =
      'lot' in own && 'lotExpiry' in own ? labelDetails(product) : productDetails(ranch, product);
    const details = { type: product.use, date, ...defaults, ...own };
    const done = earlier.findLast((event) => isSameProduct(event, details));
    return [{ key: productId, name: product.name, details, done }];
  };

  const doses = working.products
    .filter(({ productId }) => !extras.some((extra) => extra.productId === productId))
    .flatMap(({ productId, lot, lotExpiry }) =>
      doseJob(productId, { lot, lotExpiry, batchId: batchIdOf(ranch, working, productId) }),
    );
  const tasks = working.tasks.flatMap((task): Job[] => {
    const { type, subject } = task;
    const done = earlier.findLast(
      (event) => event.type === type && (type !== 'other' || event.subject === subject),
    );
    const isExcluded =
      !!leftOutBecause(type, animal, date) ||
      (type === 'weaning' && isAdultAmongCalves(ranch, working, animal));
    if (!done && isExcluded) return [];
    return [
      {
        key: type,
        name: taskName(task),
        details: { ...task, date, batchId: batchIdOf(ranch, working, type) },
        done,
      },
    ];
  });
  const treatments = extras.flatMap(({ productId, dose, ...own }) =>
    doseJob(productId, { ...own, ...(dose !== undefined && { dose, dosePerKg: undefined }) }),
  );
  return [...doses, ...tasks, ...treatments];
}

export function extraProblems(ranch: Ranch, animal: Animal, extra: Extra): Problems {
  const product = ranch.get('products', extra.productId);
  if (!product) return { productId: 'Choose a product.' };
  const treatment = { ...extra, doseUnit: product.doseUnit, date: ranch.today, type: 'treatment' } as const;
  const outcome = propose(ranch, {
    label: product.name,
    writes: [buildEvent(ranch, animal, treatment)],
    problems: { temperatureC: detailProblems(ranch, [animal], treatment).temperatureC },
  });
  return outcome.ok ? {} : outcome.problems;
}

export function isPregChecked(ranch: Ranch, working: Working, animal: Animal): boolean {
  return working.pregCheck && !leftOutBecause('pregCheck', animal, ranch.today);
}
