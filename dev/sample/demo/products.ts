import { saveProduct } from '@/src/ranch/health/products';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import { LB_PER_KG } from '@/src/records/measures';

import type { Draft } from '../draft';
import { getCreatedId } from '../outcomes';

const VACCINE = { use: 'vaccination', dose: 2, doseUnit: 'mL', route: 'sq', withdrawalDays: 21 } as const;
const TREATMENT = { use: 'treatment', doseUnit: 'mL', route: 'sq', dosePerKg: 100 / LB_PER_KG } as const;

/** Sample values, not label data. */
export const PRODUCTS = {
  clostridial: { ...VACCINE, name: '7-way', unitPrice: 48 },
  viral: { ...VACCINE, name: '5-way viral', unitPrice: 105 },
  pasteurella: { ...VACCINE, name: 'Pasteurella', unitPrice: 160, doseCount: 2, repeatDays: 28 },
  prebreeding: { ...VACCINE, name: 'Vibrio-lepto', route: 'im', unitPrice: 62 },
  scours: { ...VACCINE, name: 'Scour vaccine', route: 'im', unitPrice: 190 },
  pourOn: {
    ...TREATMENT,
    name: 'Pour-on',
    route: 'pourOn',
    dose: 1,
    dosePerKg: 22 / LB_PER_KG,
    withdrawalDays: 0,
    unitPrice: 7,
  },
  oxytetracycline: { ...TREATMENT, name: 'Oxytetracycline', dose: 4.5, withdrawalDays: 28, unitPrice: 16 },
  tulathromycin: { ...TREATMENT, name: 'Tulathromycin', dose: 1.1, withdrawalDays: 18, unitPrice: 210 },
} satisfies Record<string, Fields<'products'>>;

export type ProductKey = keyof typeof PRODUCTS;

export function addProducts(draft: Draft): Record<ProductKey, Id> {
  const entries = Object.entries(PRODUCTS).map(([key, fields]) => [
    key,
    getCreatedId(draft.run(saveProduct, fields)),
  ]);
  return Object.fromEntries(entries) as Record<ProductKey, Id>;
}
