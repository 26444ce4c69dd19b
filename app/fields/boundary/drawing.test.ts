import { expect, test } from 'vitest';

import { fitBounds, getBoundsAround, unprojectPixel } from '../map/viewport';
import { reduceDrawing, type DrawingAction } from './drawing';
import { selectHandles } from './handles';

const viewport = fitBounds(getBoundsAround({ lat: 45, lng: -108 }, 500), { width: 400, height: 400 });
const getPoint = (x: number, y: number) => unprojectPixel(viewport, { x, y });
const [A, B, C] = [getPoint(100, 100), getPoint(300, 100), getPoint(300, 300)];
const NEIGHBOR = [getPoint(10, 10), getPoint(50, 10), getPoint(50, 50)];
const context = { viewport, neighbors: [NEIGHBOR] };

const createTap = (x: number, y: number): DrawingAction => ({
  type: 'tap',
  point: getPoint(x, y),
  ...context,
});
const applyActions = (...actions: DrawingAction[]) =>
  actions.reduce(reduceDrawing, { points: [A, B, C], undoStack: [] }).points;

test('a tap away from the outline appends a vertex', () => {
  expect(applyActions(createTap(100, 300))).toEqual([A, B, C, getPoint(100, 300)]);
});

test('a double tap appends one vertex', () => {
  expect(applyActions(createTap(100, 300), createTap(103, 302))).toHaveLength(4);
});

test('a tap on an edge inserts a vertex between its endpoints', () => {
  expect(applyActions(createTap(200, 95))).toEqual([A, getPoint(200, 95), B, C]);
});

test('a tap moves the selected vertex', () => {
  expect(applyActions(createTap(305, 105), createTap(350, 40))).toEqual([A, getPoint(350, 40), C]);
});

test('a tap snaps to a nearby vertex of a neighbor', () => {
  expect(applyActions(createTap(55, 55)).at(-1)).toBe(NEIGHBOR[2]);
});

test('a drag snaps to a nearby vertex of a neighbor', () => {
  expect(applyActions({ type: 'drag', index: 0, point: getPoint(55, 55), ...context })[0]).toBe(NEIGHBOR[2]);
});

test('a placed position is appended even beside an existing vertex', () => {
  expect(applyActions({ type: 'place', point: getPoint(298, 302) })).toHaveLength(4);
});

test('removeSelected removes only the selected vertex', () => {
  expect(applyActions(createTap(300, 100), { type: 'removeSelected' })).toEqual([A, C]);
});

test('undo reverts one edit at a time', () => {
  expect(applyActions(createTap(100, 300), { type: 'clear' }, { type: 'undo' })).toHaveLength(4);
});

test('undo with an empty stack keeps the initial points', () => {
  expect(applyActions({ type: 'undo' })).toEqual([A, B, C]);
});

test('selectHandles prefers a corner to an overlapping vertex on a straight edge', () => {
  const handles = selectHandles([A, getPoint(290, 100), B, C], viewport, undefined);
  expect(handles.map(({ point }) => point)).toEqual([A, B, C]);
});
