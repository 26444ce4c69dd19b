import { formatDay, type Day, type DayRange } from '@/src/records/days';
import type { Species } from '@/src/records/schemas/herd';
import { dotted } from '@/src/records/text';

import type { Pregnancy } from './pregnancy';

export const BIRTHING_WORDS: Record<Species, string> = {
  cattle: 'Calving',
  sheep: 'Lambing',
  goat: 'Kidding',
  horse: 'Foaling',
  pig: 'Farrowing',
  other: 'Birth',
};

/** The usual calving ease scores, 1 to 5. */
export const EASE_WORDS: Record<number, string> = {
  1: 'Unassisted',
  2: 'Easy pull',
  3: 'Hard pull',
  4: 'C-section',
  5: 'Malpresented',
};

export const PREGNANCY_WORDS: Record<Pregnancy['state'], string> = {
  bred: 'Bred',
  exposed: 'Exposed',
  open: 'Open',
};

/** "Mar 27", or "Mar 11 to May 10". */
export function formatDue({ from, to }: DayRange, today: Day): string {
  return from === to ? formatDay(from, today) : `${formatDay(from, today)} to ${formatDay(to, today)}`;
}

/** "Bred · due Mar 27". */
export function describePregnancy({ state, since, due }: Pregnancy, today: Day): string {
  const fallback = `${state === 'exposed' ? 'since' : 'checked'} ${formatDay(since, today)}`;
  return dotted(PREGNANCY_WORDS[state], due ? `due ${formatDue(due, today)}` : fallback);
}
