import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { createDemoRanch } from '@/dev/sample/demo';
import { createDraft, type Draft } from '@/dev/sample/draft';
import { exportToBytes, openContent, savePreview } from '@/dev/transfer/importing';
import { addDays } from '@/src/records/days';
import { KINDS } from '@/src/records/kinds';
import { createMeasures, UNIT_SYSTEMS } from '@/src/records/measures';
import { POINT_STYLE } from '@/src/records/numbers';
import { SEXES, SPECIES } from '@/src/records/schemas/herd';

import { create, type Ranch } from '../core';
import { ignoreProgress } from '../core/slices';
import { isFemale, leftOn } from '../herd/animal';
import { groupName } from '../herd/groups';
import { tagKey } from '../herd/identity';
import { photoFileName } from '../herd/photos';
import { previewImport } from '../import/preview';
import { exportRanch } from './exportRanch';
import { createWeightTables } from './herdTables';

const today = '2027-01-10';

async function readExportedCsv({ ranch }: Draft, fileName: string) {
  const csv = strFromU8(unzipSync(await exportToBytes(ranch))[fileName]!);
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

describe('content', () => {
  test('has a CSV for each kind of record', async () => {
    const entries = unzipSync(await exportToBytes(createDraft({ today }).ranch));
    expect(Object.keys(entries).filter((name) => name.endsWith('.csv'))).toHaveLength(KINDS.length);
  });

  test('writes names, labels and major currency units', async () => {
    const draft = createDraft({ today });
    const { id: equipmentId } = draft.add('equipment', { name: 'Loader', meterUnit: 'hours' });
    draft.add('maintenance', { equipmentId, type: 'oilChange', date: today, cost: 12_550 });
    expect(await readExportedCsv(draft, 'maintenance.csv')).toMatchObject([
      { Date: today, Equipment: 'Loader', Type: 'Oil change', 'Cost (USD)': '125.50', 'Logged by': 'Owner' },
    ]);
  });

  test('converts quantities to the units of the ranch', async () => {
    const draft = createDraft({ today, units: 'imperial' });
    draft.add('rainReadings', { location: 'Windmill', date: today, amountMm: 3.81 });
    expect(await readExportedCsv(draft, 'rain.csv')).toMatchObject([{ 'Amount (in)': '0.15' }]);
  });

  test('writes the current meter of a machine', async () => {
    const draft = createDraft({ today });
    const { id: equipmentId } = draft.add('equipment', { name: 'Loader', meterUnit: 'hours', meter: 1_000 });
    draft.add('meterReadings', { equipmentId, date: today, meterReading: 1_260 });
    expect(await readExportedCsv(draft, 'equipment.csv')).toMatchObject([{ 'Current meter': '1260' }]);
  });

  test('escapes text that a spreadsheet would evaluate', async () => {
    const draft = createDraft({ today });
    draft.add('events', { animalId: draft.addAnimal('007'), type: 'note', date: today, notes: '=1+1' });
    expect(await readExportedCsv(draft, 'events.csv')).toMatchObject([{ Animal: '="007"', Notes: "'=1+1" }]);
  });

  test('stores a local photo under a path that stays inside photos/', async () => {
    const draft = createDraft({ today });
    const { id } = draft.add('photos', { animalId: draft.addAnimal('../41'), takenAt: 0 });
    const jpeg = Uint8Array.of(0xff, 0xd8, 0xff);
    const entries = unzipSync(await exportToBytes(draft.ranch, { [photoFileName(id)]: jpeg }));
    expect(entries[`photos/_41-${id}.jpg`]).toEqual(jpeg);
  });

  test('lists a photo that this phone does not hold', async () => {
    const draft = createDraft({ today });
    draft.add('photos', { animalId: draft.addAnimal('41'), takenAt: 0 });
    expect(await readExportedCsv(draft, 'photos.csv')).toMatchObject([
      { File: 'Not on this phone', Animal: '41' },
    ]);
  });

  test('splits weights into files within the import row limit', async () => {
    const draft = createDraft({ today });
    const fields = { animalId: draft.addAnimal('41'), date: today, weightKg: 500, method: 'scale' } as const;
    const writes = Array.from({ length: 50_001 }, (_, index) => create('weights', `w${index}`, fields));
    draft.save({ ok: true, label: 'Weights', writes, questions: [] });
    expect(await createWeightTables(draft.ranch, ignoreProgress)).toMatchObject([
      { name: 'weights', rowCount: 50_000 },
      { name: 'weights-2', rowCount: 1 },
    ]);
  });

  test('stops when the progress callback throws', async () => {
    const draft = createDraft({ today });
    draft.addAnimal('41');
    const result = exportRanch(draft.ranch, { readPhoto: async () => undefined, appendChunk() {} }, () => {
      throw new Error('Cancelled');
    });
    await expect(result).rejects.toThrow('Cancelled');
  });
});

describe('round trip', () => {
  const AWKWARD_TEXT = [
    '007',
    '7',
    '=1+1',
    '1-2',
    'Ñandú',
    '41.0',
    'Total',
    'None',
    '-',
    "'=x",
    '="7"',
    'a,b;c',
    'say "hi"',
    '1E+5',
    'MAR1',
    'kg',
    'Tag',
  ];
  const optional = <Value>(arbitrary: fc.Arbitrary<Value>) =>
    fc.option(arbitrary, { nil: undefined, freq: 2 });
  const text = fc.oneof(
    fc.constantFrom(...AWKWARD_TEXT),
    fc.string({ minLength: 1 }).filter((value) => !!value.trim()),
  );
  const createDayArbitrary = (firstDay: string) => fc.nat(300).map((offset) => addDays(firstDay, offset));

  const weightSpec = fc.record({
    date: fc.oneof(fc.constant('2026-05-01'), createDayArbitrary('2026-01-01')),
    weightKg: fc.oneof(
      fc.constantFrom(1.245, 12.345, 254.9192151, 2_000),
      fc.integer({ min: 1, max: 2e9 }).map((value) => value / 1e6),
    ),
    method: fc.constantFrom('scale', 'estimate'),
    occasion: optional(fc.constantFrom('birth', 'weaning')),
  });
  const animalSpec = fc.record({
    tag: text,
    fields: fc.record({
      name: optional(text),
      species: fc.constantFrom(...SPECIES),
      sex: optional(fc.constantFrom(...SEXES)),
      breed: optional(text),
      color: optional(text),
      origin: fc.constantFrom('born', 'purchased'),
      notes: optional(fc.array(text, { minLength: 1, maxLength: 3 }).map((lines) => lines.join('\n'))),
    }),
    hasEid: fc.boolean(),
    birth: fc.constantFrom('unknown', 'exact', 'estimated', 'year'),
    groupIndex: fc.nat(2),
    status: optional(fc.constantFrom('sold', 'dead', 'culled', 'missing', 'reference')),
    statusDate: optional(createDayArbitrary('2026-01-01')),
    weights: fc.array(weightSpec, { maxLength: 3 }),
  });
  const ranchSpec = fc.record({
    units: fc.constantFrom(...UNIT_SYSTEMS),
    numberStyle: fc.constantFrom(POINT_STYLE, { decimal: ',', group: '.' }),
    animals: fc.uniqueArray(animalSpec, { minLength: 1, maxLength: 10, selector: ({ tag }) => tagKey(tag) }),
  });

  const ranchArbitrary = ranchSpec.map(({ units, numberStyle, animals }): Ranch => {
    const draft = createDraft({ today, units });
    const groupIds = ['1-2', 'Ñandú'].map((name) => draft.add('groups', { name }).id);
    for (const [
      index,
      { tag, fields, hasEid, birth, groupIndex, status, statusDate, weights },
    ] of animals.entries()) {
      const hasStatusEvent = !!status && status !== 'reference' && !!statusDate;
      const animalId = draft.addAnimal(tag, {
        ...fields,
        externalId: hasEid ? `98200012345670${index}` : undefined,
        birthDate:
          birth === 'unknown' ? undefined : `${2010 + index}-${birth === 'year' ? '01-01' : '03-04'}`,
        birthAccuracy: birth === 'estimated' || birth === 'year' ? birth : undefined,
        damId: draft.ranch.animals().find((dam) => isFemale(dam) && dam.species === fields.species)?.id,
        groupId: groupIds[groupIndex],
        status: hasStatusEvent ? undefined : status,
      });
      if (hasStatusEvent) draft.add('events', { animalId, type: 'statusChange', date: statusDate, status });
      for (const weight of weights) draft.add('weights', { ...weight, animalId });
    }
    return { ...draft.ranch, measures: createMeasures(units, 'USD', numberStyle) };
  });

  function describeHerd(ranch: Ranch) {
    return ranch.animals().map((animal) => {
      const { id, tag, name, externalId, species, sex, status, enteredOn, weanedOn, castratedOn, toCull } =
        animal;
      const { breed, color, origin, birthDate, birthAccuracy, damId, sireId, notes } = animal.record;
      return {
        state: { id, tag, name, externalId, species, sex, status, enteredOn, weanedOn, castratedOn, toCull },
        record: { breed, color, origin, birthDate, birthAccuracy, damId, sireId, notes },
        leftOn: leftOn(animal),
        group: groupName(ranch, animal.groupId),
        weights: ranch
          .weights(animal)
          .map(({ date, weightKg, method, occasion }) => ({ date, weightKg, method, occasion })),
      };
    });
  }

  async function transferHerd(source: Ranch, target: Draft) {
    const { sources } = await openContent(await exportToBytes(source));
    for (const { readSheet } of sources) {
      const sheet = await readSheet(ignoreProgress);
      if (sheet.rows.length > 1) savePreview(target, await previewImport(target.ranch, sheet, {}));
    }
  }

  test('animals and weights import into a new ranch unchanged', async () => {
    const property = fc.asyncProperty(ranchArbitrary, async (source) => {
      const target = createDraft({ today, seed: 2 });
      await transferHerd(source, target);
      expect(describeHerd(target.ranch)).toEqual(describeHerd(source));
    });
    await fc.assert(property, { seed: 8, numRuns: 80 });
  });

  test('a second import of an export adds nothing', async () => {
    const property = fc.asyncProperty(ranchArbitrary, async (source) => {
      const target = createDraft({ today, seed: 2 });
      await transferHerd(source, target);
      const expected = target.documents();
      await transferHerd(source, target);
      expect(target.documents()).toEqual(expected);
    });
    await fc.assert(property, { seed: 9, numRuns: 20 });
  });

  test('the demo ranch imports into a new ranch unchanged', async () => {
    const source = createDemoRanch({ today, animals: 150 }).ranch;
    const target = createDraft({ today, seed: 2 });
    await transferHerd(source, target);
    expect(describeHerd(target.ranch)).toEqual(describeHerd(source));
  });

  test('state that derives from events is preserved', async () => {
    const source = createDraft({ today });
    const animalId = source.addAnimal('9', {
      sex: 'male',
      birthDate: '2024-03-04',
      arrivalDate: '2024-06-01',
    });
    source.addAnimal('641', { sireId: animalId, birthDate: '2026-03-14', origin: 'born' });
    source.add('events', { animalId, type: 'weaning', date: '2024-10-01' });
    source.add('events', { animalId, type: 'castration', date: '2026-01-05' });
    source.add('events', { animalId, type: 'retag', date: '2026-02-01', tag: '19' });
    source.add('events', { animalId, type: 'cullMark', date: '2026-02-01', toCull: true });
    const target = createDraft({ today, seed: 2 });
    await transferHerd(source.ranch, target);
    expect(describeHerd(target.ranch)).toEqual(describeHerd(source.ranch));
  });
});
