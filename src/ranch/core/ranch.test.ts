import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createDraft } from '@/dev/sample/draft';

import { create, deleteRecords, propose, RanchIndex, update } from '.';

const today = '2026-10-15';
const weighing = (animalId, weightKg = 250) => ({ animalId, date: today, weightKg, method: 'scale' });
const problemsOf = (draft, write) => propose(draft.ranch, { label: 'Entry', writes: [write] }).problems;

describe('every action', () => {
  test('trims text and leaves out what is blank', () => {
    expect(create('groups', 'g', { name: ' Heifers ', batchId: '' }).fields).toEqual({ name: 'Heifers' });
  });

  test('refuses a future date, a missing value and text that is no number, each at its field', () => {
    const write = create('rainReadings', 'r', { location: ' ', date: '2026-10-16', amountMm: NaN });
    expect(problemsOf(createDraft({ today }), write)).toEqual({
      location: 'Fill this in.',
      date: 'Pick today or an earlier day.',
      amountMm: 'Enter a number.',
    });
  });

  test("keeps a hand from money, from selling and from another person's record", () => {
    const draft = createDraft({ today });
    const { id: animalId, record } = draft.animal(draft.addAnimal('41'));
    draft.role = 'hand';
    const sold = create('events', 'e', { animalId, type: 'statusChange', status: 'sold', date: today });
    expect(problemsOf(draft, sold)).toEqual({ form: 'Only the owner can record this.' });
    expect(problemsOf(draft, create('expenses', 'x', { category: 'feed', date: today, amount: 1 }))).toEqual({
      form: 'Only the owner can record this.',
    });
    expect(problemsOf(draft, update('animals', record, { name: 'Juniper' })).form).toMatch(
      /whoever logged this/,
    );
  });

  test('keeps a field from a newer version through an edit', () => {
    const draft = createDraft({ today });
    const group = draft.add('groups', { name: 'Heifers', ration: 'hay' });
    expect(update('groups', group, { name: 'Yearlings' }).fields).toEqual({
      name: 'Yearlings',
      ration: 'hay',
    });
  });
});

describe('the indexes', () => {
  test("a weight changes only that animal's weights", () => {
    const draft = createDraft({ today });
    const [weighed, other] = ['1', '2'].map((tag) => draft.animal(draft.addAnimal(tag)));
    draft.add('weights', weighing(other.id));
    const [animals, othersWeights] = [draft.ranch.animals(), draft.ranch.weights(other)];
    draft.add('weights', weighing(weighed.id, 300));
    expect(draft.ranch.weights(weighed)).toMatchObject([{ weightKg: 300 }]);
    expect(draft.ranch.animals()).toBe(animals);
    expect(draft.ranch.weights(other)).toBe(othersWeights);
  });

  test('a deleted animal stays in view for as long as an entry points to it', () => {
    const draft = createDraft({ today });
    const id = draft.addAnimal('41');
    const weight = draft.add('weights', weighing(id));
    draft.run(deleteRecords, { kind: 'animals', ids: [id], what: '41' });
    expect(draft.animal(id).record).toMatchObject({ tag: '41', deleted: true });
    draft.run(deleteRecords, { kind: 'weights', ids: [weight.id], what: 'Weight' });
    expect(draft.ranch.animals()).toEqual([]);
    draft.add('weights', weighing(id));
    expect(draft.ranch.animals()).toHaveLength(1);
  });

  test('updated one change at a time, they equal indexes built from the final records', () => {
    const animalId = fc.constantFrom('a', 'b', 'c', 'd');
    const maybe = (value) => fc.option(value, { nil: undefined, freq: 2 });
    const date = fc.constantFrom('2026-01-01', '2026-02-01');
    const tag = fc.constantFrom('2', '10', 'R2');
    const change = (kind, ids, fields) =>
      fc.tuple(ids, fc.option(fc.record(fields))).map(([id, content]) => ({
        kind,
        id,
        record: content ? { id, createdAt: 1, ...content } : undefined,
      }));
    const changes = fc.array(
      fc.oneof(
        change('animals', animalId, {
          tag,
          sex: fc.constant('heifer'),
          damId: maybe(animalId),
          deleted: fc.boolean(),
        }),
        change('events', fc.constantFrom('e', 'f'), { animalId, date, tag, type: fc.constant('retag') }),
        change('merges', fc.constantFrom('m', 'n'), { animalId, intoId: animalId, date }),
      ),
      { minLength: 10, maxLength: 40 },
    );
    const herdOf = (index) => index.view({}).animals();
    fc.assert(
      fc.property(changes, (history) => {
        const updated = new RanchIndex();
        for (const each of history) {
          updated.apply([each]);
          herdOf(updated);
        }
        const built = new RanchIndex();
        built.apply(new Map(history.map((each) => [each.id, each])).values());
        expect(herdOf(updated)).toEqual(herdOf(built));
      }),
      { seed: 7, numRuns: 1000 },
    );
  });
});
