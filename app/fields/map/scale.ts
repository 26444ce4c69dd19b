import type { UnitSystem } from '@/src/records/measures';

/** The small and the large unit of each system. */
export const DISTANCE_UNITS = {
  imperial: [
    { unit: 'ft', meters: 0.3048 },
    { unit: 'mi', meters: 1609.344 },
  ],
  metric: [
    { unit: 'm', meters: 1 },
    { unit: 'km', meters: 1000 },
  ],
} as const;

const MAX_BAR_WIDTH = 96;

/** Returns the longest distance of the form 1, 2 or 5 × 10^n that fits in `MAX_BAR_WIDTH` pixels. */
export function calculateScaleBar(
  metersPerPixel: number,
  units: UnitSystem,
): { label: string; width: number } {
  const maxMeters = MAX_BAR_WIDTH * metersPerPixel;
  const [smallUnit, largeUnit] = DISTANCE_UNITS[units];
  const { unit, meters } = maxMeters >= largeUnit.meters ? largeUnit : smallUnit;
  const maxDistance = maxMeters / meters;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistance));
  const distance = magnitude * ([5, 2].find((step) => step * magnitude <= maxDistance) ?? 1);
  return { label: `${distance} ${unit}`, width: (distance * meters) / metersPerPixel };
}
