import { existsSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createDraft } from '@/dev/sample/draft';
import { HA_PER_ACRE } from '@/src/records/measures';

import { saveField } from './fields';
import { calculateAreaHa, containsPoint, getInteriorSpan, wrapLongitude } from './geometry';
import { normalizePolygon, validatePolygon } from './polygonValidation';

const CALIFORNIA_PATH = '../shared/data/california-fields.geojson';

/** Parses "x,y x,y …", in thousandths of a degree east and north of the origin. */
function parsePolygon(text: string, origin = { lat: 45, lng: -108 }) {
  return text.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return { lat: origin.lat + y! / 1000, lng: wrapLongitude(origin.lng + x! / 1000) };
  });
}

function createCircle(pointCount: number, center = { lat: 45, lng: -108 }) {
  return Array.from({ length: pointCount }, (_, index) => ({
    lat: center.lat + 0.01 * Math.sin((2 * Math.PI * index) / pointCount),
    lng: wrapLongitude(center.lng + 0.01 * Math.cos((2 * Math.PI * index) / pointCount)),
  }));
}

const SQUARE = '0,0 4,0 4,4 0,4';
const ANTIMERIDIAN_SQUARE = parsePolygon(SQUARE, { lat: 45, lng: 179.998 });

describe('calculateAreaHa', () => {
  test('an octant is one eighth of a sphere of radius 6,371,008.8 m', () => {
    const octant = [
      { lat: 0, lng: 0 },
      { lat: 0, lng: 90 },
      { lat: 90, lng: 0 },
    ];
    expect(calculateAreaHa(octant)).toBeCloseTo((4 * Math.PI * 6_371_008.8 ** 2) / 8 / 10_000, 2);
  });

  test('is independent of winding order', () => {
    const square = parsePolygon(SQUARE);
    expect(calculateAreaHa(square.toReversed())).toBeCloseTo(calculateAreaHa(square), 7);
  });

  test('is unchanged across the antimeridian', () => {
    expect(calculateAreaHa(ANTIMERIDIAN_SQUARE)).toBeCloseTo(calculateAreaHa(parsePolygon(SQUARE)), 5);
  });
});

describe('validatePolygon', () => {
  test.each([
    ['a triangle', '0,0 4,0 0,4', undefined],
    ['a concave polygon', '0,0 4,0 4,4 2,1 0,4', undefined],
    ['an intermediate vertex on a straight edge', '0,0 2,0 4,0 4,4', undefined],
    ['disjoint collinear edges', '0,0 1,0 1,1 2,1 2,0 3,0 3,3 0,3', undefined],
    ['a consecutive duplicate', '0,0 4,0 4,0 4,4', undefined],
    ['two points', '0,0 4,0', 'tooFewPoints'],
    ['three points with a duplicate', '0,0 4,0 0,0', 'tooFewPoints'],
    ['one point three times', '1,1 1,1 1,1', 'tooFewPoints'],
    ['collinear points', '0,0 1,1 2,2 3,3', 'collinear'],
    ['points within centimeters of a line', '0,0 2,2.0002 4,4', 'collinear'],
    ['crossing edges', '0,0 4,4 4,0 0,4', 'selfIntersecting'],
    ['a crossing closing edge', '0,0 4,0 0,4 4,4', 'selfIntersecting'],
    ['a vertex on another edge', '0,0 4,0 4,4 2,0 0,4', 'selfIntersecting'],
    ['a non-consecutive duplicate', '0,0 2,2 4,0 4,4 2,2 0,4', 'selfIntersecting'],
    ['an edge that retraces the previous edge', '0,0 6,0 4,0 4,4', 'selfIntersecting'],
    ['a span of three degrees', '0,0 3000,0 0,4', 'tooLarge'],
  ])('%s (%s) returns %s', (_, text, expected) => {
    expect(validatePolygon(parsePolygon(text))).toBe(expected);
    expect(validatePolygon(parsePolygon(text, { lat: -16.8, lng: 179.998 }))).toBe(expected);
  });

  test('rejects 501 points', () => {
    expect(validatePolygon(createCircle(501))).toBe('tooManyPoints');
  });

  test('accepts a convex polygon of up to 500 points at any location', () => {
    const centers = fc.record({
      lat: fc.integer({ min: -70, max: 70 }),
      lng: fc.integer({ min: -180, max: 180 }),
    });
    fc.assert(
      fc.property(fc.integer({ min: 3, max: 500 }), centers, (pointCount, center) => {
        expect(validatePolygon(createCircle(pointCount, center))).toBeUndefined();
      }),
      { seed: 7, numRuns: 40 },
    );
  });
});

test('normalizePolygon removes a closing vertex that repeats the first', () => {
  expect(normalizePolygon(parsePolygon(`${SQUARE} 0,0`))).toEqual(parsePolygon(SQUARE));
});

test.each([
  ['a U-shaped polygon', parsePolygon('0,0 9,0 9,9 7,9 7,1 1,1 1,9 0,9')],
  ['a polygon across the antimeridian', ANTIMERIDIAN_SQUARE],
])('the interior span of %s is centered inside it', (_, polygon) => {
  expect(containsPoint(polygon, getInteriorSpan(polygon).center)).toBe(true);
});

test('containsPoint excludes a concavity', () => {
  expect(containsPoint(parsePolygon('0,0 4,0 4,4 2,1 0,4'), parsePolygon('2,3')[0]!)).toBe(false);
});

interface Feature {
  properties: { name: string; acres: number };
  geometry: { coordinates: [[[number, number][]]] };
}

test.skipIf(!existsSync(CALIFORNIA_PATH))(
  '100 California fields save within 0.1% of their published acres',
  () => {
    const { features } = JSON.parse(readFileSync(CALIFORNIA_PATH, 'utf8')) as { features: Feature[] };
    const draft = createDraft({ today: '2027-05-20' });
    for (const { properties, geometry } of features) {
      const polygon = geometry.coordinates[0][0].map(([lng, lat]) => ({ lat, lng }));
      const { writes } = draft.run(saveField, { name: properties.name, polygon });
      const acres = draft.ranch.get('fields', writes[0]!.id)!.areaHa / HA_PER_ACRE;
      expect(Math.abs(acres / properties.acres - 1), properties.name).toBeLessThan(0.001);
    }
    expect(draft.ranch.all('fields')).toHaveLength(100);
  },
);
