import { expect, it } from 'vitest';

import { createDraft } from '@/dev/sample/draft';
import type { Fields } from '@/src/records/kinds';

import { listGroupSelections } from './groupSelections';
import { nameList } from './words';

/** Maps each selection's label to its tags, for one group of these animals. */
function getSelections(animalsByTag: Record<string, Partial<Fields<'animals'>>>) {
  const draft = createDraft({ today: '2026-05-20' });
  const groupId = draft.add('groups', { name: 'East' }).id;
  for (const [tag, fields] of Object.entries(animalsByTag)) draft.addAnimal(tag, { ...fields, groupId });
  const selections = listGroupSelections(draft.ranch, draft.ranch.animals());
  return Object.fromEntries(selections.map(({ label, animals }) => [label, nameList(animals)]));
}

const YOUNG_MALE = { sex: 'male', birthDate: '2026-03-15' } as const;

it('splits a group into calves and cows, with the bull in neither', () => {
  expect(getSelections({ 41: {}, 601: YOUNG_MALE, 900: { sex: 'male' } })).toEqual({
    East: '41, 601, 900',
    'Calves in East': '601',
    'Cows in East': '41',
  });
});

it('labels the parts by species', () => {
  const selections = getSelections({ 1: { species: 'sheep' }, 2: { ...YOUNG_MALE, species: 'sheep' } });
  expect(Object.keys(selections)).toEqual(['East', 'Lambs in East', 'Ewes in East']);
});

it('does not split a group without dams', () => {
  expect(getSelections({ 601: YOUNG_MALE, 602: { sex: 'heifer' } })).toEqual({ East: '601, 602' });
});
