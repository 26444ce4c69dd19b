import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { problemsIn } from '@/dev/sample/outcomes';
import type { Fields, Kind } from '@/src/records/kinds';

import { create, deleteRecords, propose, RanchIndex, update, type Change, type Write } from '.';

const today = '2026-10-15';

function buildWeight(animalId: string, weightKg = 250): Fields<'weights'> {
  return { animalId, date: today, weightKg, method: 'scale' };
}

function validateWrite(draft: Draft, write: Write) {
  return problemsIn(propose(draft.ranch, { label: 'Entry', writes: [write] }));
}

describe('every action', () => {
  test('trims text and omits blank fields', () => {
    expect(create('groups', 'g', { name: ' Heifers ', batchId: '' }).fields).toEqual({ name: 'Heifers' });
  });

  test('reports each invalid value under its field name', () => {
    const write = create('rainReadings', 'r', { location: ' ', date: '2026-10-16', amountMm: NaN });
    expect(validateWrite(createDraft({ today }), write)).toEqual({
      location: 'Fill this in.',
      date: 'Pick today or an earlier day.',
      amountMm: 'Enter a number.',
    });
  });

  test('preserves a field from a newer app version through an update', () => {
    const newerFields = { name: 'Heifers', ration: 'hay' };
    const group = createDraft({ today }).add('groups', newerFields);
    expect(update('groups', group, { name: 'Yearlings' }).fields).toEqual({
      name: 'Yearlings',
      ration: 'hay',
    });
  });
});

describe('the hand role', () => {
  const draft = createDraft({ today });
  const { id: animalId, record } = draft.animal(draft.addAnimal('41'));
  draft.role = 'hand';

  test('cannot write the sold status', () => {
    const write = create('events', 'e', { animalId, type: 'statusChange', status: 'sold', date: today });
    expect(validateWrite(draft, write)).toEqual({ form: 'Only the owner can record this.' });
  });

  test('cannot write an expense', () => {
    const write = create('expenses', 'x', { category: 'feed', date: today, amount: 1 });
    expect(validateWrite(draft, write)).toEqual({ form: 'Only the owner can record this.' });
  });

  test("cannot update another user's record", () => {
    expect(validateWrite(draft, update('animals', record, { name: 'Juniper' }))).toEqual({
      form: 'Only the owner, or whoever logged this, can change it.',
    });
  });
});

describe('the indexes', () => {
  test("a new weight invalidates only that animal's weight list", () => {
    const draft = createDraft({ today });
    const weighedAnimal = draft.animal(draft.addAnimal('1'));
    const otherAnimal = draft.animal(draft.addAnimal('2'));
    draft.add('weights', buildWeight(otherAnimal.id));
    const animalsBefore = draft.ranch.animals();
    const otherWeightsBefore = draft.ranch.weights(otherAnimal);

    draft.add('weights', buildWeight(weighedAnimal.id, 300));

    expect(draft.ranch.weights(weighedAnimal)).toMatchObject([{ weightKg: 300 }]);
    expect(draft.ranch.animals()).toBe(animalsBefore);
    expect(draft.ranch.weights(otherAnimal)).toBe(otherWeightsBefore);
  });

  test('a deleted animal is visible exactly while a record references it', () => {
    const draft = createDraft({ today });
    const id = draft.addAnimal('41');
    const weight = draft.add('weights', buildWeight(id));
    draft.run(deleteRecords, { kind: 'animals', ids: [id], what: '41' });
    expect(draft.animal(id).record).toMatchObject({ tag: '41', deleted: true });
    draft.run(deleteRecords, { kind: 'weights', ids: [weight.id], what: 'Weight' });
    expect(draft.ranch.animals()).toEqual([]);
    draft.add('weights', buildWeight(id));
    expect(draft.ranch.animals()).toHaveLength(1);
  });

  test('incremental updates give the same herd as a rebuild from the final records', () => {
    const animalId = fc.constantFrom('a', 'b', 'c', 'd');
    const date = fc.constantFrom('2026-01-01', '2026-02-01');
    const tag = fc.constantFrom('2', '10', 'R2');
    const generateChange = (
      kind: Kind,
      ids: fc.Arbitrary<string>,
      fields: Record<string, fc.Arbitrary<unknown>>,
    ) =>
      fc.tuple(ids, fc.option(fc.record(fields))).map(([id, content]) => {
        const record = content ? { id, createdAt: 1, ...content } : undefined;
        return { kind, id, record } as Change;
      });
    const histories = fc.array(
      fc.oneof(
        generateChange('animals', animalId, {
          tag,
          sex: fc.constant('heifer'),
          damId: fc.option(animalId, { nil: undefined, freq: 2 }),
          deleted: fc.boolean(),
        }),
        generateChange('events', fc.constantFrom('e', 'f'), {
          animalId,
          date,
          tag,
          type: fc.constant('retag'),
        }),
        generateChange('merges', fc.constantFrom('m', 'n'), { animalId, intoId: animalId, date }),
      ),
      { minLength: 10, maxLength: 40 },
    );
    const context = createDraft({ today }).ranch;
    const listAnimals = (index: RanchIndex) => index.view(context).animals();

    fc.assert(
      fc.property(histories, (history) => {
        const incrementalIndex = new RanchIndex();
        for (const change of history) {
          incrementalIndex.apply([change]);
          listAnimals(incrementalIndex);
        }
        const rebuiltIndex = new RanchIndex();
        rebuiltIndex.apply(new Map(history.map((change) => [change.id, change])).values());
        expect(listAnimals(incrementalIndex)).toEqual(listAnimals(rebuiltIndex));
      }),
      { seed: 7, numRuns: 1000 },
    );
  });
});
