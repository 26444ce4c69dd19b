import { beforeEach, describe, expect, test } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { problemsIn, questionsIn } from '@/dev/sample/outcomes';

import { groupOn } from './animal';
import { deleteAnimals } from './deleteAnimals';
import { retagAnimal } from './retag';
import { currentFields, saveAnimal, type AnimalInput } from './saveAnimal';
import { saveWeight } from './weights';
import { ageLabel } from './words';

const today = '2027-06-01';
let draft: Draft;
beforeEach(() => void (draft = createDraft({ today })));

const adding = (fields: Partial<AnimalInput>) =>
  saveAnimal(draft.ranch, { tag: 'C1', species: 'cattle', origin: 'born', ...fields });
const add = (fields: Partial<AnimalInput>) => draft.save(adding(fields)).writes[0]!.id;
const editing = (id: string, fields: Partial<AnimalInput>) =>
  saveAnimal(draft.ranch, { ...currentFields(draft.animal(id)), id, ...fields });
const births = () => draft.ranch.where('events', 'type', 'birth').map(({ date }) => date);

describe('a birth', () => {
  test('is an event that stays in step with edits, as does the birth weight', () => {
    const id = add({ birthDate: '2027-03-01' });
    draft.run(saveWeight, { animalId: id, date: '2027-03-01', weightKg: 36, occasion: 'birth' });
    draft.save(editing(id, { birthDate: '2027-03-04' }));
    expect(births()).toEqual(['2027-03-04']);
    expect(draft.ranch.all('weights')).toMatchObject([{ date: '2027-03-04' }]);
    draft.save(editing(id, { origin: 'purchased' }));
    expect(births()).toEqual([]);
    draft.save(editing(id, { origin: 'born' }));
    expect(births()).toEqual(['2027-03-04']);
    draft.save(editing(id, { birthDate: undefined }));
    expect(births()).toEqual([]);
  });

  test('can’t be in the future, after its arrival, or after its own history starts', () => {
    expect(problemsIn(adding({ birthDate: '2027-06-02' }))).toEqual({
      birthDate: 'Pick today or an earlier day.',
    });
    expect(
      problemsIn(adding({ origin: 'purchased', birthDate: today, arrivalDate: '2027-05-01' })),
    ).toHaveProperty('arrivalDate');
    const id = add({});
    draft.run(saveWeight, { animalId: id, date: '2027-03-01', weightKg: 100 });
    expect(problemsIn(editing(id, { birthDate: '2027-03-02' })).birthDate).toMatch(/starts on Mar 1, 2027/);
  });

  test('may be only a year or an estimate, and the age says so', () => {
    const ageOf = (fields: Partial<AnimalInput>) => ageLabel(draft.animal(add(fields)), today);
    expect(ageOf({ tag: '1', birthDate: '2020-01-01', birthAccuracy: 'year' })).toBe('~7 yr');
    expect(ageOf({ tag: '2', birthDate: '2027-03-01', birthAccuracy: 'estimated' })).toBe('~3 mo');
    expect(ageOf({ tag: '3' })).toBeUndefined();
  });
});

describe('parents', () => {
  test('a dam is a cow or a heifer of its species, born before it', () => {
    const isDam = (fields: Partial<AnimalInput>) =>
      adding({ damId: draft.addAnimal('D', fields), birthDate: '2027-03-01' }).ok;
    expect([isDam({ sex: 'female' }), isDam({ sex: 'heifer' })]).toEqual([true, true]);
    expect([
      isDam({ sex: 'steer' }),
      isDam({ species: 'sheep' }),
      isDam({ birthDate: '2027-03-01' }),
    ]).toEqual([false, false, false]);
  });

  test('a sire is a male, or a steer cut since', () => {
    const bull = draft.addAnimal('B', { sex: 'male' });
    draft.add('events', { animalId: bull, type: 'castration', date: '2026-07-01' });
    expect(adding({ sireId: bull, birthDate: '2027-03-01' }).ok).toBe(true);
    const cutAsCalf = draft.addAnimal('S', { sex: 'male' });
    draft.add('events', { animalId: cutAsCalf, type: 'castration', date: '2024-05-01' });
    expect(problemsIn(adding({ sireId: cutAsCalf, birthDate: '2027-03-01' })).sireId).toMatch(/castrated/);
    for (const sex of ['steer', 'female'] as const) {
      expect(problemsIn(adding({ sireId: draft.addAnimal('X', { sex }) }))).toHaveProperty('sireId');
    }
  });

  test('no animal is its own ancestor', () => {
    const granddam = draft.addAnimal('1');
    const calf = draft.addAnimal('3', { damId: draft.addAnimal('2', { damId: granddam }) });
    for (const damId of [granddam, calf])
      expect(problemsIn(editing(granddam, { damId })).damId).toMatch(/own ancestor/);
  });

  test('a dam can’t be edited into a male', () => {
    const damId = draft.addAnimal('1');
    add({ damId });
    expect(problemsIn(editing(damId, { sex: 'male' })).sex).toBe('She is the dam of C1.');
  });
});

describe('an edit', () => {
  test('keeps the starting values that events have carried on', () => {
    const id = add({ sex: 'male' });
    draft.run(retagAnimal, { animalId: id, date: today, tag: 'C2' });
    draft.add('events', { animalId: id, type: 'castration', date: today });
    draft.add('events', { animalId: id, type: 'statusChange', status: 'sold', date: today });
    expect(draft.save(editing(id, { name: 'Chuck', groupId: '', damId: '' })).writes).toHaveLength(1);
    expect(draft.animal(id)).toMatchObject({
      tag: 'C2',
      sex: 'steer',
      status: 'sold',
      record: { tag: 'C1', sex: 'male' },
    });
  });

  test('of a retagged animal’s tag corrects the retag', () => {
    const id = add({});
    draft.run(retagAnimal, { animalId: id, date: today, tag: '288' });
    draft.save(editing(id, { tag: '289' }));
    expect(draft.animal(id).tagShifts).toMatchObject([{ from: 'C1', to: '289' }]);
  });

  test('of the group is a move from today', () => {
    const [before, after] = ['Heifers', 'Cows'].map((name) => draft.add('groups', { name }).id);
    const id = add({ groupId: before });
    draft.save(editing(id, { groupId: after }));
    expect(['2027-05-31', today].map((day) => groupOn(draft.animal(id), day))).toEqual([before, after]);
  });

  test('is not locked by a clash that two phones made', () => {
    draft.addAnimal('7');
    expect(editing(draft.addAnimal('7'), { name: 'Seven' }).ok).toBe(true);
  });

  test('is for the owner, or whoever added the animal', () => {
    const id = add({});
    draft.role = 'hand';
    expect(editing(id, { name: 'Mine' }).ok).toBe(false);
    expect(editing(add({ tag: 'C2' }), { name: 'Mine' }).ok).toBe(true);
  });
});

describe('deleting an animal', () => {
  test('says what goes with it, and keeps its offspring and the money', () => {
    const id = add({ birthDate: '2020-03-01', sex: 'female' });
    const calf = draft.addAnimal('2', { damId: id });
    draft.run(saveWeight, { animalId: id, date: today, weightKg: 500 });
    draft.add('expenses', { animalId: id, category: 'vet', date: today, amount: 900 });
    const outcome = deleteAnimals(draft.ranch, { animalIds: [id] });
    expect(questionsIn(outcome)[0]?.message).toMatch(
      /deletes 1 event, 1 weight\. Kept, .*: 1 offspring, 1 expense\./,
    );
    draft.save(outcome);
    expect(draft.ranch.animals().map((animal) => animal.id)).toEqual([calf]);
    expect(draft.documents().map(({ kind }) => kind)).toEqual(['animals', 'expenses']);
  });

  test('as a hand erases nothing once someone else has logged on it', () => {
    draft.role = 'hand';
    const id = add({ birthDate: '2027-03-01' });
    draft.role = 'owner';
    draft.run(saveWeight, { animalId: id, date: today, weightKg: 100 });
    draft.role = 'hand';
    draft.run(deleteAnimals, { animalIds: [id] });
    expect(draft.animal(id).record.deleted).toBe(true);
    expect([births().length, draft.ranch.all('weights').length]).toEqual([1, 1]);
  });
});
