import { describe, expect, it } from 'vitest';

import { createDraft } from '@/dev/sample/draft';
import type { Fields } from '@/src/records/kinds';

import { listGroupSelections, type SelectionScope } from './groupSelections';
import { ACTIVE_ANIMALS, type HerdFilter } from './listing';
import { nameList } from './words';

/** Maps each selection's label to its tags, for one group of these animals. */
function getSelections(animalsByTag: Record<string, Partial<Fields<'animals'>>>) {
  const draft = createDraft({ today: '2026-05-20' });
  const groupId = draft.add('groups', { name: 'East' }).id;
  for (const [tag, fields] of Object.entries(animalsByTag)) draft.addAnimal(tag, { ...fields, groupId });
  const selections = listGroupSelections({ ranch: draft.ranch, date: draft.today }, ACTIVE_ANIMALS);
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

describe('for a past date', () => {
  /** Heifer 1 and steer 2 arrive on May 1. On May 10, 2 dies and heifer 3 arrives. */
  function getTags(scope: Omit<SelectionScope, 'ranch'>, filter: Partial<HerdFilter> = {}) {
    const draft = createDraft({ today: '2026-05-20' });
    const groupId = draft.add('groups', { name: 'East' }).id;
    draft.addAnimal('1', { groupId, sex: 'heifer', arrivalDate: '2026-05-01' });
    const animalId = draft.addAnimal('2', { groupId, sex: 'steer', arrivalDate: '2026-05-01' });
    draft.add('events', { animalId, type: 'statusChange', status: 'dead', date: '2026-05-10' });
    draft.addAnimal('3', { groupId, sex: 'heifer', arrivalDate: '2026-05-10' });
    const selections = listGroupSelections(
      { ...scope, ranch: draft.ranch },
      { ...ACTIVE_ANIMALS, ...filter },
    );
    return selections.map(({ animals }) => nameList(animals));
  }

  it('lists the members of that date, including one that has died since', () => {
    expect(getTags({ date: '2026-05-09' })).toEqual(['1, 2']);
  });

  it('lists today’s members when the group was empty on that date', () => {
    expect(getTags({ date: '2026-04-30' })).toEqual(['1, 3']);
  });

  it('applies the picker’s filter', () => {
    expect(getTags({ date: '2026-05-09' }, { sex: 'steer' })).toEqual(['2']);
  });

  it('excludes members that the form does not accept', () => {
    expect(getTags({ date: '2026-05-09', only: ({ status }) => status === 'active' })).toEqual(['1']);
  });
});
