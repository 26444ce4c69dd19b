import { beforeEach, describe, expect, test } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { problemsIn } from '@/dev/sample/outcomes';

import { sexOn, tagOn } from './animal';
import { animalsTagged, formatExternalId, readEid, scannedAnimal, suggestCalfTag } from './identity';
import { deleteEntries, retagAnimal } from './retag';
import { saveAnimal, type AnimalInput } from './saveAnimal';
import { formerTagMatch, searchAnimals } from './search';
import { changeStatus } from './status';
import { classWord } from './words';

const EID = '982000123456789';
const today = '2027-06-01';
let draft: Draft;
beforeEach(() => void (draft = createDraft({ today })));

const adding = (fields: Partial<AnimalInput>) =>
  problemsIn(saveAnimal(draft.ranch, { species: 'cattle', origin: 'born', ...fields }));
const found = (query: string) => searchAnimals(draft.ranch.animals(), query).map(({ tag }) => tag);

describe('tags', () => {
  test('are unique among active animals, whatever the case and outer spaces', () => {
    draft.addAnimal('A12', { name: 'Juniper' });
    expect(adding({ tag: 'a12 ' })).toEqual({ tag: 'Duplicate tag: Juniper already has A12. Use another.' });
    expect(adding({ tag: 'A1' })).toEqual({});
    expect(adding({ tag: 'A120' })).toEqual({});
  });

  test('may be left out only for a name or an ID', () => {
    expect(adding({ tag: ' ', name: '' }).tag).toMatch(/tag, a name or an ID/);
    expect(adding({ name: 'Duke' })).toEqual({});
    expect(adding({ externalId: 'AAA 1234' })).toEqual({});
  });

  test('are text: 007 and 7 differ, though 7 finds both', () => {
    draft.addAnimal('007');
    expect(adding({ tag: '7' })).toEqual({});
    draft.addAnimal('7');
    expect(found('7')).toEqual(['7', '007']);
  });

  test('sort naturally, and each is looked up again', () => {
    const tags = ['2', '10', '41', '41 B', '41-27', 'E1', 'R2', 'R10', 'Ü5', '~x'];
    for (const tag of tags.toReversed()) draft.addAnimal(tag);
    expect(found('')).toEqual(tags);
    for (const tag of tags)
      expect(animalsTagged(draft.ranch, ` ${tag.toLowerCase()}`)).toMatchObject([{ tag }]);
  });

  test('of a calf are offered from its dam and year, and lettered for a twin', () => {
    const dam = draft.animal(draft.addAnimal('41'));
    expect(suggestCalfTag(draft.ranch, dam, '2027-03-01')).toBe('41-27');
    expect(suggestCalfTag(draft.ranch, dam, '2027-03-01', ['41-27'])).toBe('41-27B');
    draft.addAnimal('41-27');
    expect(suggestCalfTag(draft.ranch, dam, '2027-03-01')).toBe('41-27B');
  });
});

describe('search', () => {
  test('ranks exact, prefix, contains and former, with active animals first in each', () => {
    draft.run(retagAnimal, { animalId: draft.addAnimal('141'), date: '2027-05-02', tag: '288' });
    draft.addAnimal('9', { externalId: 'REG-41-X' });
    draft.addAnimal('R41');
    draft.addAnimal('341', { status: 'dead' });
    draft.addAnimal('410', { status: 'sold' });
    draft.addAnimal('412');
    draft.addAnimal('41', { status: 'sold' });
    const cow = draft.addAnimal('41');
    draft.addAnimal('52');
    expect(found('41')).toEqual(['41', '41', '412', '410', 'R41', '9', '341', '288']);
    expect(searchAnimals(draft.ranch.animals(), '41')[0]?.id).toBe(cow);
  });

  test('ignores case and accents', () => {
    draft.addAnimal('1', { name: 'Señorita' });
    draft.addAnimal('2', { name: 'Rene' });
    expect(found('SENOR')).toEqual(['1']);
    expect(found('rené ')).toEqual(['2']);
  });
});

describe('an EID', () => {
  test('is formatted with its prefix apart, unlike a registration number', () => {
    expect([EID, '19876543'].map(formatExternalId)).toEqual(['982 000123456789', '19876543']);
  });

  test.each([
    '982 000123456789',
    '0982000123456789',
    '982-000123456789',
    'LA 982 000123456789',
    '00000 0 982 000123456789',
  ])('spelled %s is one animal', (spelling) => {
    draft.run(saveAnimal, { species: 'cattle', origin: 'born', tag: '1', externalId: spelling });
    expect(scannedAnimal(draft.ranch, EID)?.externalId).toBe(EID);
    expect(found(spelling)).toEqual(['1']);
    expect(adding({ tag: '2', externalId: EID }).externalId).toBe('Duplicate EID: 1 already has it.');
  });

  test('that a spreadsheet ruined is named as such', () => {
    expect(adding({ externalId: '9.82E+14' }).externalId).toMatch(/spreadsheet/);
  });

  test('has 15 digits, and any other ID may repeat', () => {
    expect(readEid('98200012345678')).toBeUndefined();
    draft.addAnimal('1', { externalId: 'Lot 4' });
    expect(adding({ tag: '2', externalId: 'Lot 4' })).toEqual({});
  });

  test('that was used again scans as the active animal, and as none while two have it', () => {
    draft.addAnimal('1', { externalId: EID, status: 'dead' });
    draft.addAnimal('2', { externalId: EID });
    expect(scannedAnimal(draft.ranch, EID)?.tag).toBe('2');
    draft.addAnimal('3', { externalId: EID });
    expect(scannedAnimal(draft.ranch, EID)).toBeUndefined();
  });
});

describe('a retag', () => {
  test('is dated, frees the old tag, and leaves it searchable', () => {
    const animalId = draft.addAnimal('141');
    draft.role = 'hand';
    draft.run(retagAnimal, { animalId, date: '2027-05-02', tag: '288' });
    const cow = draft.animal(animalId);
    expect([tagOn(cow, '2027-05-01'), tagOn(cow, '2027-05-02')]).toEqual(['141', '288']);
    expect(formerTagMatch(cow, '141')).toMatchObject({ from: '141', date: '2027-05-02' });
    expect(adding({ tag: '141' })).toEqual({});
  });

  test('needs something new that no active animal has', () => {
    const animalId = draft.addAnimal('1');
    draft.addAnimal('2', { externalId: EID });
    const retag = (input: object) =>
      Object.keys(problemsIn(retagAnimal(draft.ranch, { animalId, date: today, ...input })));
    expect([retag({}), retag({ tag: '1' }), retag({ tag: '2' })]).toEqual([['tag'], ['tag'], ['tag']]);
    expect(retag({ externalId: '982 000123456789' })).toEqual(['externalId']);
    expect(retag({ externalId: '982 000123456780' })).toEqual([]);
  });

  test('that is back-dated lands in its place, and may name a tag that is in use now', () => {
    const animalId = draft.addAnimal('1');
    draft.addAnimal('2');
    draft.run(retagAnimal, { animalId, date: '2027-05-01', tag: '3' });
    draft.run(retagAnimal, { animalId, date: '2026-05-01', tag: '2' });
    expect(draft.animal(animalId).tagShifts.map(({ to }) => to)).toEqual(['2', '3']);
  });

  test('that is deleted asks for a tag if the old one has been given away', () => {
    const animalId = draft.addAnimal('1');
    const ids = draft.run(retagAnimal, { animalId, date: today, tag: '2' }).writes.map(({ id }) => id);
    draft.addAnimal('1');
    expect(problemsIn(deleteEntries(draft.ranch, { ids })).newTags).toMatch(/has tag 1 now/);
  });
});

describe('an animal that comes back to find its tag taken', () => {
  let animalId: string;
  let ids: string[];
  beforeEach(() => {
    animalId = draft.addAnimal('41', { externalId: EID });
    ids = draft
      .run(changeStatus, { animalIds: [animalId], status: 'missing', date: '2027-01-05' })
      .writes.map(({ id }) => id);
    draft.run(saveAnimal, { species: 'cattle', origin: 'born', tag: '41' });
    draft.addAnimal('42');
  });
  const find = (tag: string) =>
    changeStatus(draft.ranch, {
      animalIds: [animalId],
      status: 'active',
      date: today,
      newTags: { [animalId]: tag },
    });

  test('needs a free one when it is found', () => {
    for (const tag of ['', '41', '42', 'X'.repeat(21)])
      expect(problemsIn(find(tag))).toHaveProperty('newTags');
    draft.save(find('43'));
    expect(draft.animal(animalId)).toMatchObject({ tag: '43', status: 'active' });
  });

  test('needs one when the entry that took it out is deleted', () => {
    expect(problemsIn(deleteEntries(draft.ranch, { ids }))).toHaveProperty('newTags');
    draft.run(deleteEntries, { ids, newTags: { [animalId]: '43' } });
    expect(draft.animal(animalId)).toMatchObject({ tag: '43', status: 'active' });
  });

  test('can’t bring back an EID that another has', () => {
    draft.addAnimal('50', { externalId: EID });
    expect(problemsIn(find('43')).form).toMatch(/50 has 41’s EID/);
  });
});

describe('sex', () => {
  test('reads as steer from a castration, and as cow from a first calf', () => {
    const bull = draft.addAnimal('1', { sex: 'male' });
    const heifer = draft.addAnimal('2', { sex: 'heifer' });
    draft.add('events', { animalId: bull, type: 'castration', date: '2027-03-01' });
    draft.addAnimal('3', { damId: heifer, birthDate: '2027-03-01' });
    const sexes = (day: string) => [bull, heifer].map((id) => sexOn(draft.animal(id), day));
    expect(sexes('2027-02-28')).toEqual(['male', 'heifer']);
    expect(sexes('2027-03-01')).toEqual(['steer', 'female']);
  });

  test.each([
    ['sheep', 'Ewe Ram Wether'],
    ['goat', 'Doe Buck Wether'],
    ['pig', 'Sow Boar Barrow'],
    ['horse', 'Mare Stallion Gelding'],
  ] as const)('has its own words for a %s', (species, words) => {
    expect((['female', 'male', 'steer'] as const).map((sex) => classWord({ species, sex })).join(' ')).toBe(
      words,
    );
  });
});
