import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';

import type { Ranch } from '../core';
import { statusOn, type Animal } from '../herd/animal';
import { animalsWith, groupMembers } from '../herd/counts';
import { animalsTagged } from '../herd/identity';
import { matchOf, searchAnimals } from '../herd/search';
import type { Working } from './workings';

/** All that was recorded of one animal in one working, on any phone. */
export interface Visit {
  animal: Animal;
  /** When it first came through. */
  at: number;
  events: Saved<'events'>[];
  weights: Saved<'weights'>[];
}

/** By animal id. */
export function visitsOf(ranch: Ranch, working: Working): Map<Id, Visit> {
  const visits = new Map<Id, Visit>();
  const visitFor = ({ animalId, createdAt }: Saved<'events' | 'weights'>): Visit | undefined => {
    const animal = ranch.animal(animalId);
    if (!animal) return undefined;
    const visit = visits.get(animal.id) ?? { animal, at: createdAt, events: [], weights: [] };
    visit.at = Math.min(visit.at, createdAt);
    visits.set(animal.id, visit);
    return visit;
  };
  for (const event of ranch.where('events', 'workingId', working.id)) visitFor(event)?.events.push(event);
  for (const weight of ranch.where('weights', 'workingId', working.id))
    visitFor(weight)?.weights.push(weight);
  return visits;
}

/** When the animal first came through, if it has. */
export function workedAt(ranch: Ranch, working: Working, animal: Animal): number | undefined {
  const times = [...ranch.events(animal), ...ranch.weights(animal)]
    .filter(({ workingId }) => workingId === working.id)
    .map(({ createdAt }) => createdAt);
  return times.length > 0 ? Math.min(...times) : undefined;
}

/** Its group or the whole herd, in tag order: as it stands, or as it stood for a finished working. */
export function expectedAt(ranch: Ranch, { groupId, finished, date }: Working): readonly Animal[] {
  if (groupId) return groupMembers(ranch, groupId, finished ? date : undefined);
  return finished
    ? ranch.animals().filter((animal) => statusOn(animal, date) === 'active')
    : animalsWith(ranch, 'active');
}

/** A stray or an animal sorted out of the group counts as worked, and so in the total too. */
export function progressOf(
  ranch: Ranch,
  working: Working,
): { worked: number; notSeen: Animal[]; total: number } {
  const visits = visitsOf(ranch, working);
  const notSeen = expectedAt(ranch, working).filter(({ id }) => !visits.has(id));
  return { worked: visits.size, notSeen, total: visits.size + notSeen.length };
}

/** Whether the tag is the keyed one, or that of a calf named after it: `41-27` for `41`. */
function answersTo(animal: Animal, keyed: string): boolean {
  return animal.keys.tag === keyed || animal.keys.tag.startsWith(`${keyed}-`);
}

/**
 * Who the keyed tag could be. Those that answer to it come first, and the group being worked leads
 * both them and the rest. Among the group's partial matches, those not yet worked lead.
 * An animal that has left is offered only by its whole tag.
 */
export function candidatesFor(ranch: Ranch, working: Working, query: string, most: number): Animal[] {
  const keyed = query.trim().toLowerCase();
  if (!keyed) return [];
  const places: [Animal[], Animal[], Animal[], Animal[]] = [[], [], [], []];
  for (const animal of searchAnimals(animalsWith(ranch, 'active'), keyed)) {
    const isOutsider = !!working.groupId && animal.groupId !== working.groupId;
    const isLoose = !answersTo(animal, keyed);
    // A few digits lie somewhere in most EIDs, which is no reason to go before a tag that shows them.
    const isWeak =
      isOutsider || (isLoose && !animal.keys.tag.includes(keyed) && matchOf(animal, keyed) !== 'exact');
    places[(isLoose ? 2 : 0) + (isWeak ? 1 : 0)]?.push(animal);
  }
  const [named, namedElsewhere, partial, partialElsewhere] = places;
  const visits = visitsOf(ranch, working);
  const unworked = partial.filter(({ id }) => !visits.has(id));
  const worked = partial.filter(({ id }) => visits.has(id));
  const tagged = animalsTagged(ranch, keyed);
  const isWorn = tagged.some(({ status }) => status === 'active');
  const gone = tagged.filter(({ status }) => status === 'missing' || (!isWorn && status !== 'reference'));
  return [named, namedElsewhere, gone, unworked, worked, partialElsewhere]
    .flatMap((animals) => animals.slice(0, most))
    .slice(0, most);
}
