import { addDays, daysBetween, type Day } from '@/src/records/days';

import type { Ranch } from '../core';
import type { Animal } from '../herd/animal';
import { exposuresOf } from './exposure';
import { GESTATION_DAYS } from './gestation';

/** How far a birth can fall from its due date, as a share of the gestation: two weeks for a cow. */
const LEEWAY = 0.05;

/** Who could have sired a calf born that day. An insemination that fits goes before any bull. */
export function possibleSires(ranch: Ranch, dam: Animal, birthDate: Day): Animal[] {
  const gestation = GESTATION_DAYS[dam.species];
  if (!gestation) return [];
  const conceived = addDays(birthDate, -gestation);
  const leeway = Math.round(gestation * LEEWAY);
  const service = ranch
    .events(dam)
    .findLast(({ type, date }) => type === 'breeding' && Math.abs(daysBetween(date, conceived)) <= leeway);
  if (service) return [ranch.animal(service.sireId)].filter((sire) => !!sire);
  const exposures = exposuresOf(ranch, dam, addDays(conceived, -leeway), addDays(conceived, leeway));
  return [...new Set(exposures.map(({ bull }) => bull))];
}
