import { beforeEach, expect, it } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { problemsIn } from '@/dev/sample/outcomes';
import type { Id } from '@/src/records/ids';

import { editAnimals } from './bulkEdit';

let draft: Draft;
let animalIds: Id[];

beforeEach(() => {
  draft = createDraft({ today: '2026-10-15' });
  animalIds = [
    draft.addAnimal('S1', { breed: 'Angus' }),
    draft.addAnimal('S2', { breed: 'Hereford', birthDate: '2025-03-04' }),
  ];
});

function getRecords() {
  return animalIds.map((id) => draft.animal(id).record);
}

it('changes only the given fields', () => {
  draft.run(editAnimals, { animalIds, changes: { sex: 'steer', breed: undefined } });
  expect(getRecords()).toMatchObject([
    { sex: 'steer', breed: 'Angus' },
    { sex: 'steer', breed: 'Hereford' },
  ]);
});

it('sets an estimated birth date only where there is no exact one', () => {
  draft.run(editAnimals, { animalIds, changes: { birthDate: '2025-04-01' } });
  expect(getRecords().map(({ birthDate, birthAccuracy }) => [birthDate, birthAccuracy])).toEqual([
    ['2025-04-01', 'estimated'],
    ['2025-03-04', undefined],
  ]);
});

it('refuses the whole edit and names the animal that fails validation', () => {
  draft.addAnimal('C1', { damId: animalIds[1] });
  expect(problemsIn(editAnimals(draft.ranch, { animalIds, changes: { sex: 'steer' } }))).toEqual({
    form: 'S2: She is the dam of C1.',
  });
});

it('refuses a hand on animals that the owner added', () => {
  draft.role = 'hand';
  expect(editAnimals(draft.ranch, { animalIds, changes: { sex: 'steer' } }).ok).toBe(false);
});
