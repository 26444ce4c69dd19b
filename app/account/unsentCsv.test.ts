import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { createDraft } from '@/dev/sample/draft';
import { POINT_STYLE } from '@/src/records/numbers';

import { unsentCsv } from './unsentCsv';

test('unsent entries name their animals and groups, and keep typed text from running as a formula', async () => {
  const date = '2026-03-01';
  const draft = createDraft({ today: date });
  const animalId = draft.addAnimal('A12');
  const groupId = draft.add('groups', { name: 'Heifers' }).id;
  const weight = draft.add('weights', { animalId, date, weightKg: 250.5, method: 'scale' });
  const move = draft.add('events', { animalId, date, type: 'move', groupId, notes: '=1+1' });
  const saves = [
    { label: 'Weight', savedAt: 0, records: [{ kind: 'weights', document: { ...weight } }] },
    { label: 'Move', savedAt: 0, records: [{ kind: 'events', document: { ...move } }] },
  ];

  const csv = await unsentCsv(draft.ranch, saves, POINT_STYLE);

  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { Entry: 'Weight', Date: date, Animal: 'A12', 'Weight kg': '250.5' },
    { Entry: 'Move', Date: date, Animal: 'A12', Group: 'Heifers', Notes: "'=1+1" },
  ]);
  expect(csv).not.toContain(animalId);
});
