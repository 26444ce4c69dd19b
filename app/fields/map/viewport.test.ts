import { expect, test } from 'vitest';

import { getBounds } from '@/src/ranch/fields/geometry';

import { buildPlanPaths } from './planPaths';
import { calculateScaleBar } from './scale';
import {
  fitBounds,
  getBoundsAround,
  getMetersPerPixel,
  measureDistance,
  panViewport,
  projectPoint,
  unprojectPixel,
  zoomViewport,
} from './viewport';

const SIZE = { width: 400, height: 400 };
const CENTER = { lat: 60, lng: -108 };
const STYLE = { fillColor: 'white', strokeColor: 'black', strokeWidth: 1 };
const viewport = fitBounds(getBoundsAround(CENTER, 500), SIZE);

/** Returns a 169-vertex circle with a radius of 8 pixels. */
function createShape(x: number, y: number) {
  const angles = Array.from({ length: 169 }, (_, index) => (2 * Math.PI * index) / 169);
  const points = angles.map((angle) =>
    unprojectPixel(viewport, { x: x + 8 * Math.cos(angle), y: y + 8 * Math.sin(angle) }),
  );
  return { key: `${x},${y}`, points, style: STYLE };
}

test('panViewport moves the content by the offset', () => {
  const pixel = projectPoint(panViewport(viewport, { x: 30, y: -20 }), CENTER);
  expect(measureDistance(pixel, { x: 230, y: 180 })).toBeLessThan(0.1);
});

test('zoomViewport keeps the focal point stationary', () => {
  const focalPixel = { x: 50, y: 320 };
  const pixel = projectPoint(zoomViewport(viewport, 3, focalPixel), unprojectPixel(viewport, focalPixel));
  expect(measureDistance(pixel, focalPixel)).toBeLessThan(0.001);
});

test('getMetersPerPixel holds on both axes at a high latitude', () => {
  const { north, east } = getBoundsAround(CENTER, 100);
  const { x, y } = projectPoint(viewport, { lat: north, lng: east });
  expect([x - 200, 200 - y].map((pixels) => Math.round(pixels * getMetersPerPixel(viewport)))).toEqual([
    100, 100,
  ]);
});

test('fitBounds spans the short way across the antimeridian', () => {
  const points = [179.99, -179.99].map((lng) => ({ lat: -16.8, lng }));
  const fitted = fitBounds(getBounds(points), SIZE);
  expect(points.map((point) => Math.round(projectPoint(fitted, point).x))).toEqual([16, 384]);
});

test.each([
  [2.5, 'metric', '200 m', 80],
  [25, 'metric', '2 km', 80],
  [3.048, 'imperial', '500 ft', 50],
  [20, 'imperial', '1 mi', 80],
] as const)('the scale bar at %s m per pixel in %s units is %s', (metersPerPixel, units, label, width) => {
  expect(calculateScaleBar(metersPerPixel, units)).toEqual({ label, width: expect.closeTo(width, 0) });
});

test('buildPlanPaths merges 200 shapes of one style into one path', () => {
  const shapes = Array.from({ length: 200 }, (_, index) => createShape(index, index));
  expect(buildPlanPaths(shapes, viewport).paths).toHaveLength(1);
});

test('buildPlanPaths omits vertices that are indistinguishable at the zoom level', () => {
  const [path] = buildPlanPaths([createShape(100, 100)], viewport).paths;
  expect(path!.data.split('l').length).toBeLessThan(40);
});

test('buildPlanPaths omits off-screen shapes', () => {
  expect(buildPlanPaths([createShape(-50, 100)], viewport).paths).toEqual([]);
});
