import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import { counted, dotted, sortedByName } from '@/src/records/text';

import {
  compareDated,
  findNameConflict,
  propose,
  refuse,
  remove,
  upsert,
  type Outcome,
  type Ranch,
} from '../core';
import { weightProblem } from '../herd/weights';
import { doseText, latestUse, ROUTE_WORDS } from './doses';

type Product = Saved<'products'>;

export type ProductInput = Fields<'products'> & { id?: Id };

/** By name, without those that were retired. */
export function productsInUse(ranch: Ranch): Product[] {
  return sortedByName(ranch.all('products').filter(({ retired }) => !retired));
}

/** The last one given comes first. Those never given follow, by name. */
export function productsByLastUse(ranch: Ranch): Product[] {
  return productsInUse(ranch)
    .map((product) => ({ product, use: latestUse(ranch, product) }))
    .sort((a, b) => (a.use && b.use ? compareDated(b.use, a.use) : Number(!!b.use) - Number(!!a.use)))
    .map(({ product }) => product);
}

export function withdrawalText(days: number | undefined): string {
  if (days === undefined) return 'Withdrawal not recorded';
  return days === 0 ? 'No withdrawal' : `${days}-day withdrawal`;
}

function repeatsText({ doseCount, repeatDays }: Product): string | false {
  if (doseCount === 1 || !repeatDays) return false;
  const days = counted(repeatDays, 'day');
  return doseCount ? `${doseCount} doses, ${days} apart` : `Every ${days}`;
}

/** "2 mL · SQ · 21-day withdrawal". */
export function describeProduct(ranch: Ranch, product: Product): string {
  const { route, withdrawalDays } = product;
  return dotted(
    doseText(ranch, product),
    route && route !== 'other' && ROUTE_WORDS[route],
    withdrawalText(withdrawalDays),
    repeatsText(product),
  );
}

/** What a product and an event both need of a label's values. */
export function labelProblems(
  label: Pick<Product, 'dose' | 'doseUnit' | 'dosePerKg' | 'doseCount' | 'repeatDays'>,
): Record<string, string | false> {
  const { dose, doseUnit, dosePerKg, doseCount = 1, repeatDays } = label;
  return {
    dose: dosePerKg !== undefined && dose === undefined && 'Enter the dose for that weight.',
    doseUnit: dose !== undefined && !doseUnit?.trim() && 'Enter a unit, such as mL.',
    repeatDays: doseCount > 1 && repeatDays === undefined && 'Enter the days between doses.',
  };
}

export function saveProduct(ranch: Ranch, { id, ...fields }: ProductInput): Outcome {
  const existing = ranch.get('products', id);
  if (id && !existing) return refuse({ form: 'This product was deleted.' });
  const conflict = findNameConflict(ranch.all('products'), fields.name, existing);
  return propose(ranch, {
    label: `${fields.name.trim()} ${existing ? 'updated' : 'added'}`,
    writes: [upsert(ranch, 'products', id, fields)],
    problems: {
      ...labelProblems({ ...existing, ...fields }),
      dosePerKg: fields.dosePerKg !== undefined && weightProblem(ranch, fields.dosePerKg),
      name:
        conflict &&
        `${conflict.name} is already on the list${conflict.retired ? ', among those no longer used' : ''}.`,
    },
  });
}

/** Events keep the name and values that they were logged with. */
export function deleteProduct(ranch: Ranch, { id }: { id: Id }): Outcome {
  const product = ranch.get('products', id);
  if (!product) return refuse({ form: 'This product was already deleted.' });
  return propose(ranch, { label: `${product.name} deleted`, writes: [remove('products', product)] });
}
