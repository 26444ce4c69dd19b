import { expect, test } from 'vitest';

import { createDraft } from '@/dev/sample/draft';

import { calculateProgenyAverages } from './progeny';

test('progeny averages exclude offspring that lack the weight', () => {
  const draft = createDraft({ today: '2027-06-01' });
  const date = '2027-03-01';
  for (const weightKg of [34, 40]) {
    const animalId = draft.addAnimal(`C${weightKg}`, { origin: 'born', birthDate: date });
    draft.add('weights', { animalId, date, weightKg, method: 'scale', occasion: 'birth' });
  }
  draft.addAnimal('Unweighed', { origin: 'born', birthDate: date });

  expect(calculateProgenyAverages(draft.ranch, draft.ranch.animals())).toStrictEqual({
    birthKg: 37,
    weaningKg: undefined,
    adjustedWeaningKg: undefined,
  });
});
