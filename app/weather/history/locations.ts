import type { Routes } from '@/app/navigation/routes';
import type { Option } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { getFieldCenter, listFields } from '@/src/ranch/fields/fields';
import { listGauges, type Gauge } from '@/src/ranch/rain/gauges';
import { isSameLocation } from '@/src/ranch/rain/historyCache';
import { formatPosition } from '@/src/ranch/rain/position';
import type { Point } from '@/src/records/schemas/land';
import { fold } from '@/src/records/text';
import { roundPosition } from '@/src/records/weather';

/** A gauge, a field or a bare position for which history can be requested. */
export interface LocationOption extends Option {
  position: Point | undefined;
  gauge?: Gauge;
}

export const CUSTOM_POSITION = 'position';

export function getLocationValue(target: Routes['WeatherHistory']): string {
  return 'fieldId' in target ? `field:${target.fieldId}` : `gauge:${fold(target.location)}`;
}

/** Every gauge, then the fields that have a real position. */
export function listLocationOptions(ranch: Ranch): LocationOption[] {
  const gaugeOptions = listGauges(ranch).map((gauge): LocationOption => ({
    value: getLocationValue({ location: gauge.name }),
    label: gauge.name,
    detail: gauge.position ? 'Rain gauge' : 'Rain gauge, no position yet',
    icon: 'cup-water',
    position: gauge.position,
    gauge,
  }));
  const fieldOptions = listFields(ranch).map((field): LocationOption => ({
    value: getLocationValue({ fieldId: field.id }),
    label: field.name,
    detail: 'Field',
    icon: 'map-outline',
    position: getFieldCenter(field),
  }));
  return [...gaugeOptions, ...fieldOptions.filter(({ position }) => position)];
}

function createPositionOption(position: Point): LocationOption {
  return { value: CUSTOM_POSITION, label: formatPosition(roundPosition(position)), position };
}

/** Resolves `selection`. Without one, defaults to the last fetched position, then to the first with one. */
export function resolveLocation(
  options: readonly LocationOption[],
  selection: string | Point | undefined,
  lastFetched: Point | undefined,
): LocationOption | undefined {
  if (typeof selection === 'object') return createPositionOption(selection);
  const selected = options.find(({ value }) => value === selection);
  if (selected) return selected;
  if (!lastFetched) return options.find(({ position }) => position);
  const match = options.find(({ position }) => position && isSameLocation(position, lastFetched));
  return match ?? createPositionOption(lastFetched);
}
