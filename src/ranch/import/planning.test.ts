import { existsSync, readFileSync } from 'node:fs';
import { beforeEach, describe, expect, test } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { importContent, previewContent } from '@/dev/transfer/importing';

import { animalsWith, reconcile } from '../herd/counts';
import { assignColumn } from './parsing/columns';
import { writeProblemRowsCsv } from './preview';
import { undoImport } from './undo';

const KENWARD_PATH = '../shared/data/kenward-calf-weights.csv';
const EID = '982000123456789';

let draft: Draft;
beforeEach(() => {
  draft = createDraft({ today: '2027-01-10', units: 'metric' });
});

const getAnimal = (tag: string) => draft.ranch.animals().find((animal) => animal.tag === tag)!;
const listWeightsKg = (id: string) => draft.ranch.weights(draft.animal(id)).map(({ weightKg }) => weightKg);

describe('columns and values', () => {
  test('asks once about an unknown value', async () => {
    const { questions } = await previewContent(draft, 'Tag,Sex\n1,Stag\n2,STAG\n3,Cow');
    expect(questions.filter(({ answer }) => !answer).map(({ id }) => id)).toEqual(['sex:stag']);
  });

  test('applies the answer to every row with the unknown value', async () => {
    await importContent(draft, 'Tag,Sex\n1,Stag\n2,STAG', { 'sex:stag': 'steer' });
    expect(draft.ranch.animals().map(({ sex }) => sex)).toEqual(['steer', 'steer']);
  });

  test('does not count an unknown status as active without asking', async () => {
    expect((await previewContent(draft, 'Tag,Status\n1,Unknown')).plan).toBeUndefined();
  });

  test('keeps a name that resembles a placeholder', async () => {
    await importContent(draft, 'Tag,Name\n1,Nan\n2,NaN');
    expect(draft.ranch.animals().map(({ name }) => name)).toEqual(['Nan', undefined]);
  });

  test('infers the species from class words', async () => {
    await importContent(draft, 'Tag,Sex\n1,Doe\n2,Wether\n3,F');
    expect(draft.ranch.animals().map(({ species }) => species)).toEqual(['goat', 'goat', 'goat']);
  });

  test('puts unmatched columns into the notes on request', async () => {
    await importContent(draft, 'Tag,Horns,Notes\n1,Polled,Tame', { unmatchedColumns: 'notes' });
    expect(getAnimal('1').record.notes).toBe('Horns: Polled\nTame');
  });

  test('assigning a field to a column unassigns its previous column', async () => {
    const csv = 'Tag,Brand\n1,B7';
    const answers = assignColumn({}, (await previewContent(draft, csv)).columns, 1, 'tag');
    const { columns } = await previewContent(draft, csv, answers);
    expect(columns.map(({ field }) => field)).toEqual([undefined, 'tag']);
  });

  test('reuses a saved group regardless of case', async () => {
    const { id } = draft.add('groups', { name: 'Main herd' });
    await importContent(draft, 'Tag,Group\n1,MAIN HERD');
    expect(getAnimal('1').groupId).toBe(id);
  });

  test('writes problem rows with their line and cause', async () => {
    const preview = await previewContent(draft, 'Tag,Sex\n1,Cow\n1,Bull');
    expect(await writeProblemRowsCsv(draft.ranch, preview)).toBe(
      '\ufeffTag,Sex,Line,Problem\r\n1,Bull,3,Duplicate tag: 1 is listed twice.\r\n',
    );
  });
});

describe('herd sheets', () => {
  test.each([
    ['2019', { birthDate: '2019-01-01', birthAccuracy: 'year' }],
    ['Spring 2019', { birthDate: '2019-01-01', birthAccuracy: 'year', notes: 'Born: Spring 2019' }],
    ['Mar 2019', { birthDate: '2019-03-01', birthAccuracy: 'estimated' }],
    ['aged', { notes: 'Born: aged' }],
    ['unknown', {}],
  ])('imports the birth date "%s"', async (text, expected) => {
    await importContent(draft, `Tag,Born\n1,${text}`);
    const { birthDate, birthAccuracy, notes } = getAnimal('1').record;
    expect({ birthDate, birthAccuracy, notes }).toEqual(expected);
  });

  test('links a dam that is listed after her calf', async () => {
    await importContent(draft, 'Tag,Sex,Dam\n641,Steer,41\n41,Cow,');
    expect(getAnimal('641').record.damId).toBe(getAnimal('41').id);
  });

  test('links a dam that is already saved', async () => {
    const damId = draft.addAnimal('41');
    await importContent(draft, 'Tag,Dam\n641,41');
    expect(getAnimal('641').record.damId).toBe(damId);
  });

  test.each([
    ['is absent', '641,Steer,41', 'Dam: 41'],
    ['is the animal itself', '641,Cow,641', 'Dam: 641'],
    ['is a bull', '641,Steer,41\n41,Bull,', 'Dam: 41'],
    ['would form a cycle', '41,Cow,641\n641,Cow,41', 'Dam: 41'],
  ])('keeps a dam that %s as a note', async (_, lines, expectedNotes) => {
    await importContent(draft, `Tag,Sex,Dam\n${lines}`);
    const { damId, notes } = getAnimal('641').record;
    expect({ damId, notes }).toEqual({ notes: expectedNotes });
  });

  test('stops the ancestry search after 100 generations', async () => {
    const ancestors = Array.from({ length: 120 }, (_, index) => `A${index + 1},A${index}`);
    const { rows } = await previewContent(draft, ['Tag,Dam', ...ancestors, '641,41', '41,A120'].join('\n'));
    expect(rows.at(-1)?.warnings).toEqual([expect.stringContaining('over 100 generations')]);
  });

  test('chooses between dams that shared a tag by date', async () => {
    await importContent(
      draft,
      'Tag,Name,Sex,DOB,Status,Dam\n41,Old,Cow,2012,Sold,\n41,Young,Cow,2023,,\n9,,Bull,2020-03-14,,41',
    );
    expect(draft.ranch.animal(getAnimal('9').record.damId)?.name).toBe('Old');
  });

  test('accepts a sold animal and an active one with the same tag', async () => {
    await importContent(draft, 'Tag,Status\n41,Current\n41,Sold');
    expect(
      draft.ranch
        .animals()
        .map(({ status }) => status)
        .sort(),
    ).toEqual(['active', 'sold']);
  });

  test('a sale date becomes a dated status change', async () => {
    await importContent(draft, 'Tag,Date sold\n41,2026-10-20');
    expect(getAnimal('41').statusShifts).toMatchObject([{ date: '2026-10-20', to: 'sold' }]);
  });

  test.each([
    ['has a calf', 'Ear Tag,Sex,Dam\n41,Heifer,\n641,Steer,41'],
    ['has the animal type Cow', 'Ear Tag,Sex,Animal Type\n41,Heifer,Cow'],
    ['is over three years old', 'Ear Tag,Sex,Birth Date\n41,Heifer,2019-03-14'],
  ])('a CattleMax "Heifer" that %s is a cow', async (_, csv) => {
    await importContent(draft, csv);
    expect(getAnimal('41').sex).toBe('female');
  });

  test('a reference animal does not count as head', async () => {
    await importContent(draft, 'Tag,Sex,Status,Sire\nAI1,Bull,Reference,\n641,Steer,Active,AI1');
    expect(animalsWith(draft.ranch, 'active').map(({ tag }) => tag)).toEqual(['641']);
  });

  test('ranch-born animals enter at birth, and the rest are opening stock', async () => {
    await importContent(draft, 'Tag,DOB,Dam\n41,2020-04-02,\n52,,\n60,2026-02-01,\n641,2026-03-14,41');
    const counts = reconcile(draft.ranch.animals(), { from: '2026-01-01', to: '2027-01-10' });
    expect(counts).toMatchObject({ opening: 3, born: 1, purchased: 0, closing: 4 });
  });

  test('imports birth and weaning weights', async () => {
    await importContent(draft, 'Tag,DOB,BW,WW,Weaning date\n641,2026-03-14,36,250,2026-10-01', {
      unit: 'kg',
    });
    expect(draft.ranch.weights(getAnimal('641'))).toMatchObject([
      { date: '2026-03-14', weightKg: 36, occasion: 'birth' },
      { date: '2026-10-01', weightKg: 250, occasion: 'weaning' },
    ]);
  });

  test('a second import adds nothing', async () => {
    const csv = `Tag,Name,EID,Status,DOB,BW kg\n41,,,Sold,,\n41,,,Sold,,\n41,,,,2026-03-14,36\n,Bess,,,,\n,,${EID},,,`;
    await importContent(draft, csv);
    const { plan, rowsByCategory } = await previewContent(draft, csv);
    expect(plan?.writes).toEqual([]);
    expect(rowsByCategory.existing).toHaveLength(5);
  });

  test('asks before matching an active row to an animal sold since', async () => {
    draft.addAnimal('41', { status: 'sold' });
    const { questions } = await previewContent(draft, 'Tag,Sex\n41,Cow');
    expect(questions).toMatchObject([{ id: 'inactiveOnRecord', answer: undefined }]);
  });
});

describe('scale files', () => {
  const createScaleFile = (line: string) =>
    `FileNo:3\nName: Fall weights\n\nVID,EID,Weight,Date,Time\n${line},09:41:07`;

  test('matches by EID before tag', async () => {
    draft.addAnimal('41');
    const id = draft.addAnimal('52', { externalId: EID });
    await importContent(draft, createScaleFile('41,982 000123456789,500,2026-10-20'), { unit: 'kg' });
    expect(listWeightsKg(id)).toEqual([500]);
  });

  test('matches the tag worn on the date of the row', async () => {
    const retaggedId = draft.addAnimal('41');
    draft.add('events', { animalId: retaggedId, type: 'retag', date: '2026-11-01', tag: '99' });
    draft.addAnimal('41', { arrivalDate: '2026-12-01' });
    await importContent(draft, createScaleFile('41,,500,2026-10-20'), { unit: 'kg' });
    expect(listWeightsKg(retaggedId)).toEqual([500]);
  });

  test('asks before adding an animal that is not in the herd', async () => {
    draft.addAnimal('41');
    const { questions } = await previewContent(draft, createScaleFile('77,,500,2026-10-20'), { unit: 'kg' });
    expect(questions.filter(({ answer }) => !answer)).toMatchObject([{ message: 'Not in your herd: 77' }]);
  });

  test.each([
    ['add', { animals: 1, weights: 1 }],
    ['skip', { animals: 0, weights: 0 }],
  ])('applies the answer "%s" to an animal that is not in the herd', async (unmatchedAnimals, expected) => {
    draft.addAnimal('41');
    const { plan } = await previewContent(draft, createScaleFile('77,,500,2026-10-20'), {
      unit: 'kg',
      unmatchedAnimals,
    });
    expect(plan?.counts).toMatchObject(expected);
  });

  test.each([
    ['of zero', '41,,0,2026-10-20', 'more than 0'],
    ['over the limit', '41,,2001,2026-10-20', 'at most 2,000 kg'],
    ['dated before the birth', '41,,500,2019-10-20', 'was born'],
  ])('rejects a weight %s', async (_, line, cause) => {
    draft.addAnimal('41', { birthDate: '2020-04-02' });
    const { rows } = await previewContent(draft, createScaleFile(line), { unit: 'kg' });
    expect(rows[0]?.problem).toContain(cause);
  });

  test('saves a comment as a note on the day weighed', async () => {
    const id = draft.addAnimal('41');
    await importContent(draft, 'Tag,Date,Weight kg,Comment\n41,2026-10-20,500,Lame');
    expect(draft.ranch.events(draft.animal(id))).toMatchObject([
      { type: 'note', date: '2026-10-20', notes: 'Lame' },
    ]);
  });

  test.skipIf(!existsSync(KENWARD_PATH))('imports the Kenward data set', async () => {
    const { plan } = await importContent(draft, readFileSync(KENWARD_PATH));
    expect(plan?.counts).toEqual({ animals: 60, weights: 660, groups: 2 });
  });
});

describe('undo', () => {
  async function importHerd() {
    const csv = 'Tag,Group,DOB,Dam,BW kg\n41,Cows,,,\n641,Calves,2026-03-14,41,36\n9,Bulls,,,';
    return (await importContent(draft, csv)).plan!.batchId;
  }

  test('removes every imported record', async () => {
    const batchId = await importHerd();
    draft.save(await undoImport(draft.ranch, batchId));
    expect(draft.documents()).toEqual([]);
  });

  test('keeps an animal with a later record, and its dam', async () => {
    const batchId = await importHerd();
    draft.add('events', { animalId: getAnimal('641').id, type: 'treatment', date: '2027-01-10' });
    draft.save(await undoImport(draft.ranch, batchId));
    expect(draft.ranch.animals().map(({ tag }) => tag)).toEqual(['41', '641']);
  });

  test('keeps an animal that was saved before the import', async () => {
    const id = draft.addAnimal('41');
    const batchId = await importHerd();
    draft.save(await undoImport(draft.ranch, batchId));
    expect(draft.documents().map(({ document }) => document.id)).toEqual([id]);
  });
});
