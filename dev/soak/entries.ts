import type { Random } from '@/dev/sample/random';
import { create, mayEdit, remove, update, type Ranch, type Write } from '@/src/ranch/core';
import type { Saved } from '@/src/records/documents';
import { compareText } from '@/src/records/text';

import { SOAKED_KINDS, type SoakedKind } from './ledger';

/** A change of type moves an event between the shards that load first and those that load later. */
const TYPES = ['treatment', 'weaning'] as const;

interface Entries {
  adds(ranch: Ranch, count: number): Write[];
  edits(ranch: Ranch): Write[];
  deletes(ranch: Ranch): Write[];
}

/** No two writes get the same notes, so each can be traced. */
export function randomEntries(random: Random, notesLength: number): Entries {
  let made = 0;
  const notes = (): string => `${++made} `.padEnd(notesLength, '牛');

  function add(ranch: Ranch): Write {
    const [id, date] = [ranch.newId(), '2027-01-01'];
    const animalId = random.pick(ranch.all('animals'))?.id;
    if (!animalId || random.chance(0.25)) {
      return create('animals', id, { species: 'cattle', origin: 'born', tag: `T${made}`, notes: notes() });
    }
    return ranch.role === 'owner' && random.chance(0.2)
      ? create('expenses', id, { category: 'feed', date, amount: made, notes: notes() })
      : create('events', id, { animalId, date, type: random.pick(TYPES), notes: notes() });
  }

  /** Favours a few records, so that phones meet on them. */
  function change(ranch: Ranch, write: (kind: SoakedKind, record: Saved<SoakedKind>) => Write): Write[] {
    const kind = random.pick(SOAKED_KINDS.filter((each) => ranch.all(each).length > 0)) ?? 'animals';
    return ranch
      .all(kind)
      .filter((record) => mayEdit(ranch, record))
      .sort((a, b) => compareText(a.id, b.id))
      .slice(0, random.pick([2, 3, 12]))
      .filter(() => random.chance(0.6))
      .map((record) => write(kind, record));
  }

  return {
    adds: (ranch, length) => Array.from({ length }, () => add(ranch)),
    edits: (ranch) =>
      change(ranch, (kind, record) =>
        update(kind, record, { notes: notes(), type: kind === 'events' ? random.pick(TYPES) : undefined }),
      ),
    deletes: (ranch) => change(ranch, remove),
  };
}
