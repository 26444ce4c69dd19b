import type { Id } from '@/src/records/ids';
import { compareText } from '@/src/records/text';

import { create, groupBy, memoOn, propose, type Outcome, type Ranch } from '../core';
import { isFemale, type Animal } from './animal';
import { animalsOf } from './checks';
import { animalsWith } from './counts';
import { descendsFrom } from './family';
import { readEid, tagKey } from './identity';
import { callName } from './words';

/** Active animals with one tag or EID between them, which only phones out of touch can bring about. */
export interface Clash {
  /** "tag 41" or "EID 982…". */
  over: string;
  /** The first entered comes first. */
  animals: Animal[];
}

const asEntered = (a: Animal, b: Animal): number =>
  a.record.createdAt - b.record.createdAt || compareText(a.id, b.id);

const clashesAmong = memoOn((active: readonly Animal[]): Clash[] => {
  // The herd is in tag order, so namesakes stand side by side.
  const neighbours = active.filter(
    ({ keys: { tag } }, index) =>
      tag && (active[index - 1]?.keys.tag === tag || active[index + 1]?.keys.tag === tag),
  );
  const clashes: Clash[] = [];
  for (const animals of groupBy(neighbours, ({ tag }) => tagKey(tag ?? '')).values()) {
    if (animals.length > 1)
      clashes.push({ animals: animals.sort(asEntered), over: `tag ${animals[0]?.tag}` });
  }
  for (const [id, animals] of groupBy(active, ({ keys }) => keys.externalId)) {
    if (animals.length < 2 || !readEid(id)) continue;
    const isListedByTag = animals.every(({ keys }) => keys.tag && keys.tag === animals[0]?.keys.tag);
    if (!isListedByTag) clashes.push({ animals: animals.sort(asEntered), over: `EID ${id}` });
  }
  return clashes;
});

export function findClashes(ranch: Ranch): readonly Clash[] {
  return clashesAmong(animalsWith(ranch, 'active'));
}

/** Why these records can't be of one animal. */
export function mergeObstacle(ranch: Ranch, animals: readonly Animal[]): string | undefined {
  if (animals.length < 2) return 'These are one record already.';
  if (new Set(animals.map(({ species }) => species)).size > 1) return 'These are of different species.';
  if (new Set(animals.filter(({ sex }) => sex).map(isFemale)).size > 1) {
    return 'One is male and one is female. If they are one animal, correct its sex first.';
  }
  const isKin = animals.some((one) =>
    animals.some((other) => other !== one && descendsFrom(ranch, one, other.id)),
  );
  return isKin ? 'One descends from the other, so they can’t be one animal.' : undefined;
}

/** Each set becomes one animal, with the details of its first. No record is rewritten, so late ones follow too. */
export function mergeAnimals(ranch: Ranch, input: { sets: readonly (readonly Id[])[] }): Outcome {
  const sets = input.sets.map((ids) => animalsOf(ranch, ids));
  const only = sets.length === 1 ? sets[0]?.[0] : undefined;
  const what = only ? `records of ${callName(only)}` : `${sets.length} duplicates`;
  return propose(ranch, {
    label: `Merged ${what}`,
    writes: sets.flatMap(([kept, ...others]) =>
      others.map(
        ({ id }) =>
          kept && create('merges', ranch.newId(), { animalId: id, intoId: kept.id, date: ranch.today }),
      ),
    ),
    problems: { form: sets.map((animals) => mergeObstacle(ranch, animals)).find(Boolean) },
    questions: [
      {
        title: `Merge the ${what}?`,
        message: `${only ? 'They become' : 'Each pair becomes'} one animal with one history, and no entry is lost. To part them again, delete the merge from that history.`,
        confirm: 'Merge',
      },
    ],
  });
}
