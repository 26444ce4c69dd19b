import { HA_PER_ACRE, type UnitSystem } from '@/src/records/measures';
import { roundTo } from '@/src/records/numbers';
import type { FieldActivityType } from '@/src/records/schemas/land';

const ACRES_PER_HA = 1 / HA_PER_ACRE;

/** Keyed by the stored `rateUnit`. `amountPerHa` is the amount that a rate of 1 applies to one hectare. */
const RATE_UNITS = new Map([
  ['fl oz/ac', { amountUnit: 'fl oz', amountPerHa: ACRES_PER_HA }],
  ['pt/ac', { amountUnit: 'pt', amountPerHa: ACRES_PER_HA }],
  ['qt/ac', { amountUnit: 'qt', amountPerHa: ACRES_PER_HA }],
  ['gal/ac', { amountUnit: 'gal', amountPerHa: ACRES_PER_HA }],
  ['oz/ac', { amountUnit: 'oz', amountPerHa: ACRES_PER_HA }],
  ['lb/ac', { amountUnit: 'lb', amountPerHa: ACRES_PER_HA }],
  ['ton/ac', { amountUnit: 'ton', amountPerHa: ACRES_PER_HA }],
  ['bu/ac', { amountUnit: 'bu', amountPerHa: ACRES_PER_HA }],
  ['in', { amountUnit: 'ac-in', amountPerHa: ACRES_PER_HA }],
  ['mL/ha', { amountUnit: 'mL', amountPerHa: 1 }],
  ['L/ha', { amountUnit: 'L', amountPerHa: 1 }],
  ['g/ha', { amountUnit: 'g', amountPerHa: 1 }],
  ['kg/ha', { amountUnit: 'kg', amountPerHa: 1 }],
  ['t/ha', { amountUnit: 't', amountPerHa: 1 }],
  ['m³/ha', { amountUnit: 'm³', amountPerHa: 1 }],
  ['mm', { amountUnit: 'm³', amountPerHa: 10 }],
]);

/** The first unit of each list is the default. */
export const RATE_UNIT_CHOICES: Record<FieldActivityType, Record<UnitSystem, [string, ...string[]]>> = {
  spray: {
    imperial: ['pt/ac', 'fl oz/ac', 'qt/ac', 'gal/ac', 'oz/ac', 'lb/ac'],
    metric: ['L/ha', 'mL/ha', 'g/ha', 'kg/ha'],
  },
  seeding: { imperial: ['lb/ac', 'bu/ac'], metric: ['kg/ha', 'g/ha'] },
  irrigation: { imperial: ['in', 'gal/ac'], metric: ['mm', 'm³/ha'] },
  fertilizer: { imperial: ['lb/ac', 'ton/ac', 'gal/ac'], metric: ['kg/ha', 't/ha', 'L/ha', 'm³/ha'] },
};

export function getAmountUnit(rateUnit: string | undefined): string | undefined {
  return RATE_UNITS.get(rateUnit ?? '')?.amountUnit;
}

/** Rate × area, in the amount unit of `rateUnit` whatever the ranch's unit system is. */
export function calculateAmount(
  rate: number | undefined,
  rateUnit: string,
  areaHa: number | undefined,
): number | undefined {
  const unit = RATE_UNITS.get(rateUnit);
  if (!unit || !areaHa || !rate || rate < 0) return undefined;
  const amount = rate * unit.amountPerHa * areaHa;
  return roundTo(amount, amount < 10 ? 4 : 1);
}
