import { describe, expect, test } from 'vitest';

import { createDraft } from '@/dev/sample/draft';
import { addSampleFields } from '@/dev/sample/fields';
import { problemsIn, questionsIn } from '@/dev/sample/outcomes';
import { HA_PER_ACRE } from '@/src/records/measures';

import { indexLatestByProduct, saveFieldActivity, sumActivityCosts } from './activities';
import { deleteField, getFieldCenter, saveField, type FieldInput } from './fields';
import { calculateAmount, getAmountUnit, RATE_UNIT_CHOICES } from './rateUnits';
import { getCurrentField } from './stays';

const TRIANGLE = [
  { lat: 45, lng: -108 },
  { lat: 45.01, lng: -108 },
  { lat: 45, lng: -107.99 },
];

function createFixture(input: FieldInput = { areaHa: 160 * HA_PER_ACRE }) {
  const draft = createDraft({ today: '2027-05-20' });
  draft.role = 'hand';
  const { id } = draft.run(saveField, { name: 'Windmill', ...input }).writes[0]!;
  draft.role = 'owner';
  const spray = { fieldId: id, type: 'spray', date: draft.today, product: '2,4-D' } as const;
  return { draft, id, spray, getField: () => draft.ranch.get('fields', id)! };
}

describe('saveField', () => {
  test('rejects a two-point polygon', () => {
    const outcome = saveField(createFixture().draft.ranch, { name: 'Trap', polygon: TRIANGLE.slice(1) });
    expect(problemsIn(outcome).polygon).toMatch(/at least 3 points/);
  });

  test.each([undefined, 0, -1, NaN])('rejects areaHa %s without a polygon', (areaHa) => {
    expect(problemsIn(saveField(createFixture().draft.ranch, { name: 'Trap', areaHa }))).toHaveProperty(
      'areaHa',
    );
  });

  test('rejects a duplicate name, ignoring case and outer spaces', () => {
    const outcome = saveField(createFixture().draft.ranch, { name: ' windmill ', areaHa: 1 });
    expect(problemsIn(outcome).name).toBe('There is already a field called Windmill.');
  });

  test('replaces a typed area with the area of a new polygon', () => {
    const { draft, id, getField } = createFixture();
    draft.run(saveField, { id, polygon: TRIANGLE });
    expect(getField().areaHa).toBeCloseTo(43.71, 1);
  });

  test('keeps the polygon when only the name changes', () => {
    const { draft, id, getField } = createFixture({ polygon: TRIANGLE });
    draft.run(saveField, { id, name: 'Old Windmill' });
    expect(getField().polygon).toEqual(TRIANGLE);
  });

  test('uses the typed area when the polygon is cleared', () => {
    const { draft, id, getField } = createFixture({ polygon: TRIANGLE });
    draft.run(saveField, { id, polygon: undefined, areaHa: 5 });
    expect([getField().polygon, getField().areaHa]).toEqual([undefined, 5]);
  });
});

test('getFieldCenter returns no location for a sketch', () => {
  const polygon = TRIANGLE.map(({ lat, lng }) => ({ lat: lat - 45, lng: lng + 108 }));
  expect(getFieldCenter(createFixture({ polygon }).getField())).toBeUndefined();
});

describe('deleteField', () => {
  test('asks before deleting activities', () => {
    const { draft, id, spray } = createFixture();
    draft.run(saveFieldActivity, spray);
    expect(questionsIn(deleteField(draft.ranch, { id }))[0]?.message).toMatch(/field work \(1 entry\)/);
  });

  test('rejects a hand when another member has records on the field', () => {
    const { draft, id, spray } = createFixture();
    draft.run(saveFieldActivity, spray);
    draft.role = 'hand';
    expect(problemsIn(deleteField(draft.ranch, { id })).form).toMatch(/only the owner/);
  });
});

describe('field activities', () => {
  test.each([
    [2, 'pt/ac', 160 * HA_PER_ACRE, 320],
    [1.5, 'in', 40 * HA_PER_ACRE, 60],
    [110, 'kg/ha', 12.5, 1375],
    [25, 'mm', 4, 1000],
    [NaN, 'kg/ha', 4, undefined],
  ])('%s %s on %s ha amounts to %s', (rate, rateUnit, areaHa, expected) => {
    expect(calculateAmount(rate, rateUnit, areaHa)).toBe(expected);
  });

  test('every selectable rate unit has an amount unit', () => {
    const rateUnits = Object.values(RATE_UNIT_CHOICES).flatMap((choices) => Object.values(choices).flat());
    expect(rateUnits.filter((rateUnit) => !getAmountUnit(rateUnit))).toEqual([]);
  });

  test.each([
    ['spray', false],
    ['irrigation', true],
  ] as const)('%s without a product has ok = %s', (type, expected) => {
    const { draft, spray } = createFixture();
    expect(saveFieldActivity(draft.ranch, { ...spray, type, product: ' ' }).ok).toBe(expected);
  });

  test('the total is unknown when no cost was recorded', () => {
    const { draft, spray } = createFixture();
    draft.run(saveFieldActivity, spray);
    expect(sumActivityCosts(draft.ranch.all('fieldActivities'))).toBeUndefined();
  });

  test('a product is indexed by its latest date, not its latest entry', () => {
    const { draft, spray } = createFixture();
    draft.run(saveFieldActivity, { ...spray, rate: 2, rateUnit: 'pt/ac' });
    draft.run(saveFieldActivity, { ...spray, rate: 3, rateUnit: 'pt/ac', date: '2026-05-20' });
    expect(indexLatestByProduct(draft.ranch, 'spray').get('2,4-d')?.rate).toBe(2);
  });
});

test.each([2, 9, 200])('addSampleFields places a group in one of %s valid fields', (fieldCount) => {
  const draft = createDraft({ today: '2027-05-20' });
  const groupId = draft.add('groups', { name: 'Heifers' }).id;
  draft.addAnimal('1', { groupId });
  addSampleFields(draft, { fieldCount, years: 2, seed: fieldCount });
  expect(draft.ranch.all('fields')).toHaveLength(fieldCount);
  expect(getCurrentField(draft.ranch, groupId)).toBeDefined();
});
