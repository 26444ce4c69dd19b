import { addDays, findEarliestDay, type Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import { compareText } from '@/src/records/text';

import { compareDated, groupBy, memoOnInputs, NONE, type Ranch } from '../core';
import type { Animal } from '../herd/animal';
import { LONGEST_NURSING_DAYS } from '../herd/family';

/** A bull's time with a group. It has no end while he is still in. */
export interface Turnout {
  bull: Animal;
  groupId: Id;
  from: Day;
  to: Day | undefined;
}

/** Days that a female spent with a bull. */
export interface Exposure {
  bull: Animal;
  from: Day;
  to: Day;
}

/** He is also out once he leaves the herd, is moved from the group, or is cut. */
function turnoutsOf(bull: Animal, events: Saved<'events'>[]): Turnout[] {
  return events.sort(compareDated).flatMap((event, index) => {
    const { type, groupId, date } = event;
    if (type !== 'bullIn' || !groupId) return [];
    const isLater = (shift: { event: Saved<'events'> }): boolean => compareDated(shift.event, event) > 0;
    const to = findEarliestDay([
      events.slice(index + 1).find((next) => next.type === 'bullIn' || (next.groupId ?? groupId) === groupId)
        ?.date,
      bull.statusShifts.find((shift) => shift.from === 'active' && shift.date >= date)?.date,
      bull.groupShifts.find((shift) => shift.from === groupId && isLater(shift))?.date,
      bull.castratedOn,
    ]);
    return { bull, groupId, from: date, to };
  });
}

function getBullEventLists(ranch: Ranch): [readonly Saved<'events'>[], readonly Saved<'events'>[]] {
  return [ranch.where('events', 'type', 'bullIn'), ranch.where('events', 'type', 'bullOut')];
}

const buildTurnoutsByGroup = memoOnInputs(
  (ranch: Ranch) => {
    const eventLists = getBullEventLists(ranch);
    return [...eventLists, ...eventLists.flat().map(({ animalId }) => ranch.animal(animalId))];
  },
  (ranch) => {
    const eventsByBull = groupBy(getBullEventLists(ranch).flat(), (event) => ranch.animal(event.animalId));
    const turnouts = [...eventsByBull].flatMap(([bull, events]) => (bull ? turnoutsOf(bull, events) : []));
    return groupBy(turnouts, (turnout) => turnout.groupId);
  },
);

/** Keeps its identity until a bull or his events change. The bulls are compared once per version of the herd. */
export const turnoutsByGroup = memoOnInputs(
  (ranch: Ranch) => [ranch.animals(), ...getBullEventLists(ranch)],
  buildTurnoutsByGroup,
);

function weanedSince({ weanedOn, fosterDamId, species, record }: Animal): Day {
  const { birthDate, damId, origin, sex } = record;
  const wasNursedHere = damId ?? fosterDamId ?? (origin === 'born' && sex === 'heifer');
  if (!wasNursedHere || !birthDate) return weanedOn ?? '';
  return weanedOn ?? addDays(birthDate, LONGEST_NURSING_DAYS[species]);
}

const later = (a: Day, b: Day): Day => (a > b ? a : b);
const sooner = (a: Day, b: Day | undefined): Day => (b !== undefined && b < a ? b : a);

/** The days from `since` to `until` on which she was weaned and in a group with a bull. Earliest first. */
export function exposuresOf(ranch: Ranch, female: Animal, since: Day, until: Day): Exposure[] {
  const turnouts = turnoutsByGroup(ranch);
  const exposures: Exposure[] = [];
  if (turnouts.size === 0) return exposures;
  const first = later(later(since, female.enteredOn ?? ''), weanedSince(female));
  const { groupShifts } = female;
  for (let stay = groupShifts.length; stay >= 0; stay--) {
    const arrival = groupShifts[stay - 1];
    const left = sooner(until, groupShifts[stay]?.date);
    if (left < first) break;
    const groupId = arrival ? arrival.to : female.record.groupId;
    for (const turnout of (groupId && turnouts.get(groupId)) || NONE) {
      const from = later(later(first, arrival?.date ?? ''), turnout.from);
      const to = sooner(left, turnout.to);
      if (from <= to && turnout.bull.species === female.species) {
        exposures.push({ bull: turnout.bull, from, to });
      }
    }
  }
  return exposures.sort((a, b) => compareText(a.from, b.from));
}
