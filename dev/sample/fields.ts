import { saveFieldActivity } from '@/src/ranch/fields/activities';
import { saveField, type Field } from '@/src/ranch/fields/fields';
import { calculateAmount, RATE_UNIT_CHOICES } from '@/src/ranch/fields/rateUnits';
import { moveGroupIn } from '@/src/ranch/fields/rotations';
import { groupMembers } from '@/src/ranch/herd/counts';
import { groupsInUse } from '@/src/ranch/herd/groups';
import { addDays, yearOf } from '@/src/records/days';
import type { Point } from '@/src/records/schemas/land';

import type { Draft } from './draft';
import { getCreatedId } from './outcomes';
import { seededRandom, type Random } from './random';

export interface SampleFieldOptions {
  fieldCount: number;
  /** Length of the rotation and field work history, ending at `draft.today`. */
  years: number;
  seed: number;
}

const FIELD_NAMES = [
  'North Flat',
  'Windmill',
  'Coulee',
  'Hay Meadow',
  'Creek Bottom',
  'Home Place',
  'Bench',
  'Red Butte',
  'Cedar Draw',
  'Reservoir',
  'Sand Hill',
  'South Trap',
];
const NORTHWEST_CORNER: Point = { lat: 45.815, lng: -108.525 };
const CELL_DEGREES = { lat: 0.0105, lng: 0.0165 };
/** Four such fences give a field up to 168 vertices. */
const MAX_FENCE_SEGMENTS = 42;

/** Rates are in the default unit of each type and unit system. */
const ACTIVITY_TEMPLATES = [
  { type: 'fertilizer', product: 'Urea 46-0-0', month: '04', imperial: 100, metric: 110, costPerHa: 7_000 },
  { type: 'seeding', product: 'Meadow brome', month: '05', imperial: 8, metric: 9, costPerHa: 6_000 },
  { type: 'spray', product: '2,4-D amine', month: '06', imperial: 2, metric: 2.3, costPerHa: 1_600 },
  { type: 'irrigation', product: 'Ditch water', month: '07', imperial: 3, metric: 75, costPerHa: 900 },
] as const;
const YEARLY_ACTIVITY_PROBABILITY = 0.15;

/** Returns a function that generates one value for each grid position and caches it. */
function memoizeByCell<Value>(generate: (row: number, column: number) => Value): typeof generate {
  const cache: Record<string, Value> = {};
  return (row, column) => (cache[`${row},${column}`] ??= generate(row, column));
}

/** Returns the vertices strictly between `start` and `end`: none for a straight fence, many along a creek. */
function generateFence(random: Random, start: Point, end: Point): Point[] {
  if (random.chance(0.45)) return [];
  const segmentCount = random.pick([24, MAX_FENCE_SEGMENTS]);
  const amplitude = (random.next() - 0.5) * 0.12;
  const bendCount = random.between(2, 4);
  return Array.from({ length: segmentCount - 1 }, (_, index) => {
    const fraction = (index + 1) / segmentCount;
    const offset = amplitude * Math.sin(Math.PI * fraction) * Math.sin(Math.PI * fraction * bendCount);
    return {
      lat: start.lat + (end.lat - start.lat) * fraction + offset * CELL_DEGREES.lat,
      lng: start.lng + (end.lng - start.lng) * fraction + offset * CELL_DEGREES.lng,
    };
  });
}

/** Generates the cells of a jittered grid. Neighbors share their corners and fences. */
function generatePolygons(random: Random, fieldCount: number): Point[][] {
  const columnCount = Math.ceil(Math.sqrt(fieldCount));
  const getCorner = memoizeByCell((row, column) => ({
    lat: NORTHWEST_CORNER.lat - (row + random.next() * 0.24) * CELL_DEGREES.lat,
    lng: NORTHWEST_CORNER.lng + (column + random.next() * 0.24) * CELL_DEGREES.lng,
  }));
  const getNorthFence = memoizeByCell((row, column) =>
    generateFence(random, getCorner(row, column), getCorner(row, column + 1)),
  );
  const getWestFence = memoizeByCell((row, column) =>
    generateFence(random, getCorner(row, column), getCorner(row + 1, column)),
  );
  return Array.from({ length: fieldCount }, (_, index) => {
    const row = Math.floor(index / columnCount);
    const column = index % columnCount;
    return [
      getCorner(row, column),
      ...getNorthFence(row, column),
      getCorner(row, column + 1),
      ...getWestFence(row, column + 1),
      getCorner(row + 1, column + 1),
      ...getNorthFence(row + 1, column).toReversed(),
      getCorner(row + 1, column),
      ...getWestFence(row, column).toReversed(),
    ];
  });
}

/** Rotates each non-empty group through its own subset of `fields`. */
function addRotations(draft: Draft, random: Random, fields: readonly Field[], years: number): void {
  const groups = groupsInUse(draft.ranch)
    .map(({ id }) => ({ groupId: id, headCount: groupMembers(draft.ranch, id).length }))
    .filter(({ headCount }) => headCount > 0)
    .sort((a, b) => b.headCount - a.headCount)
    .slice(0, Math.floor(fields.length / 2));
  groups.forEach((group, groupIndex) => {
    const groupFields = fields.filter(
      (_, index) => Math.floor((index * groups.length) / fields.length) === groupIndex,
    );
    let date = addDays(draft.today, -Math.round(years * 365));
    for (let moveIndex = 0; date < draft.today; moveIndex++) {
      const field = groupFields[moveIndex % groupFields.length] as Field;
      draft.run(moveGroupIn, { ...group, fieldId: field.id, date });
      date = addDays(date, random.between(21, 49));
    }
  });
}

function addActivities(draft: Draft, random: Random, field: Field, years: number): void {
  const { units } = draft.settings;
  for (let yearsAgo = 0; yearsAgo <= years; yearsAgo++) {
    for (const { type, product, month, costPerHa, [units]: rate } of ACTIVITY_TEMPLATES) {
      const date = addDays(`${yearOf(draft.today) - yearsAgo}-${month}-01`, random.between(0, 27));
      if (date > draft.today || !random.chance(YEARLY_ACTIVITY_PROBABILITY)) continue;
      const [rateUnit] = RATE_UNIT_CHOICES[type][units];
      const amount = calculateAmount(rate, rateUnit, field.areaHa);
      const cost = Math.round(field.areaHa) * costPerHa;
      draft.run(saveFieldActivity, { fieldId: field.id, type, date, product, rate, rateUnit, amount, cost });
    }
  }
}

/** Adds adjoining pastures, rotations for the draft's existing groups, and field work. */
export function addSampleFields(draft: Draft, { fieldCount, years, seed }: SampleFieldOptions): void {
  const random = seededRandom(seed);
  const fields = generatePolygons(random, fieldCount).map((polygon, index) => {
    const suffix = fieldCount > FIELD_NAMES.length ? ` ${Math.floor(index / FIELD_NAMES.length) + 1}` : '';
    const plan = draft.run(saveField, {
      name: `${FIELD_NAMES[index % FIELD_NAMES.length]}${suffix}`,
      polygon,
    });
    return draft.ranch.get('fields', getCreatedId(plan)) as Field;
  });
  addRotations(draft, random, fields, years);
  for (const field of fields) addActivities(draft, random, field, years);
}
