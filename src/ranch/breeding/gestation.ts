import { addDays, type Day } from '@/src/records/days';
import type { Species } from '@/src/records/schemas/herd';

export const GESTATION_DAYS: Record<Species, number | undefined> = {
  cattle: 283,
  horse: 340,
  sheep: 147,
  goat: 150,
  pig: 114,
  other: undefined,
};

/** For a female who was `daysBred` days along on that date. Without `daysBred`, she was bred that day. */
export function dueDateFor(species: Species, date: Day, daysBred = 0): Day | undefined {
  const gestation = GESTATION_DAYS[species];
  return gestation === undefined ? undefined : addDays(date, gestation - daysBred);
}
