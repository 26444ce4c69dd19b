import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { createDraft } from '@/dev/sample/draft';

import { deleteRecords } from './action';
import type { Finder } from './survey';

const date = '2026-05-01';
const findNotes: Finder<string> = (animal, events) => {
  const notes = events.filter(({ type }) => type === 'note').length;
  return notes > 0 ? `${animal.tag}: ${notes}` : undefined;
};

it('agrees with asking about every active animal, after any run of changes', () => {
  const steps = fc.array(fc.tuple(fc.nat(5), fc.nat(3), fc.nat(3), fc.boolean()), {
    minLength: 10,
    maxLength: 30,
  });
  fc.assert(
    fc.property(steps, (changes) => {
      const draft = createDraft({ today: date });
      const ids = ['1', '2', '3', '4'].map((tag) => draft.addAnimal(tag));
      for (const [step, one, other, isRead] of changes) {
        const animalId = ids[one]!;
        if (step < 2) draft.add('events', { animalId, date, type: 'note' });
        else if (step === 2)
          draft.add('events', {
            animalId,
            date,
            type: 'statusChange',
            status: other % 2 ? 'missing' : 'active',
          });
        else if (step === 3) draft.add('merges', { animalId, date, intoId: ids[other]! });
        else {
          const kind = step === 4 ? 'events' : 'merges';
          const gone = draft.ranch.all(kind).slice(other, other + 1);
          draft.run(deleteRecords, { kind, ids: gone.map(({ id }) => id), what: kind });
        }
        if (!isRead) continue;
        const { survey, animals, events } = draft.ranch;
        const found = [...survey(findNotes)].sort();
        const active = animals().filter(({ status }) => status === 'active');
        expect(found).toEqual(active.flatMap((animal) => findNotes(animal, events(animal)) ?? []));
      }
    }),
    { seed: 9, numRuns: 60 },
  );
});

it('asks again only about the animal that changed', () => {
  const draft = createDraft({ today: date });
  const [animalId = ''] = ['1', '2', '3'].map((tag) => draft.addAnimal(tag));
  const find = vi.fn(findNotes);
  const before = draft.ranch.survey(find);
  draft.add('weights', { animalId, date, weightKg: 300, method: 'scale' });
  expect(draft.ranch.survey(find)).toBe(before);
  draft.add('events', { animalId, date, type: 'note' });
  expect(draft.ranch.survey(find)).toEqual(['1: 1']);
  expect(find).toHaveBeenCalledTimes(4);
});
