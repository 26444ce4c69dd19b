import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { createDraft } from '@/dev/sample/draft';
import type { Stamp } from '@/src/records/documents';
import type { Fields, Kind } from '@/src/records/kinds';

import { createUnsentCsv } from './unsentCsv';

const date = '2026-03-01';
const draft = createDraft({ today: date, units: 'imperial' });
const animalId = draft.addAnimal('A12');

async function exportRecord<K extends Kind>(kind: K, fields: Fields<K>, { deleted = false } = {}) {
  const record: Stamp = draft.add(kind, fields);
  const document = { ...record, deleted };
  const csv = await createUnsentCsv(draft.ranch, [
    { label: 'Saved', savedAt: 0, records: [{ kind, document }] },
  ]);
  return Papa.parse(csv, { header: true }).data[0];
}

test('references and enum values are exported as names', async () => {
  const groupId = draft.add('groups', { name: 'Heifers' }).id;
  expect(await exportRecord('events', { animalId, date, type: 'bullIn', groupId })).toEqual({
    Entry: 'Saved',
    Date: date,
    Animal: 'A12',
    Type: 'Bull in',
    Group: 'Heifers',
    Deleted: 'No',
  });
});

test('a weight is exported as typed, in the ranch’s unit', async () => {
  const weightKg = draft.ranch.measures.weight.toStored(562);
  const row = await exportRecord('weights', { animalId, date, weightKg, method: 'scale' });
  expect(row).toMatchObject({ 'Weight (lb)': '562' });
});

test('a cost is exported in major units', async () => {
  const row = await exportRecord('events', { animalId, date, type: 'treatment', cost: 1_275 });
  expect(row).toMatchObject({ 'Cost ($)': '12.75' });
});

test('a deletion is distinguishable from an addition', async () => {
  const row = await exportRecord('groups', { name: 'Steers' }, { deleted: true });
  expect(row).toMatchObject({ Name: 'Steers', Deleted: 'Yes' });
});

test('user text that starts a formula is escaped', async () => {
  const row = await exportRecord('events', { animalId, date, type: 'note', notes: '=1+1' });
  expect(row).toMatchObject({ Notes: "'=1+1" });
});
