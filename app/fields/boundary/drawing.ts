import { getBounds, getEdges, type Polygon } from '@/src/ranch/fields/geometry';
import { clamp } from '@/src/records/numbers';
import type { Point } from '@/src/records/schemas/land';

import {
  findNearestIndex,
  isInViewport,
  measureDistance,
  projectPoint,
  type Pixel,
  type Viewport,
} from '../map/viewport';

export interface Drawing {
  points: Polygon;
  /** The vertex that the next tap moves. */
  selectedIndex?: number;
  /** Previous values of `points`, oldest first. */
  undoStack: readonly Polygon[];
}

interface SnapContext {
  viewport: Viewport;
  /** Other fields, whose vertices attract a nearby tap or drag. */
  neighbors: readonly Polygon[];
}

export type DrawingAction =
  | ({ type: 'tap'; point: Point } & SnapContext)
  | ({ type: 'drag'; index: number; point: Point } & SnapContext)
  /** Appends `point`, or moves the selected vertex to it, without hit testing or snapping. */
  | { type: 'place'; point: Point }
  | { type: 'removeSelected' | 'deselect' | 'undo' | 'clear' };

/** In pixels. */
export const VERTEX_HIT_RADIUS = 24;
const EDGE_HIT_RADIUS = 14;
const SNAP_RADIUS = 12;

function findNearestVertex(
  vertices: Polygon,
  point: Point,
  viewport: Viewport,
  radius: number,
): number | undefined {
  const pixel = projectPoint(viewport, point);
  const distances = vertices.map((vertex) => measureDistance(pixel, projectPoint(viewport, vertex)));
  return findNearestIndex(distances, radius);
}

function measureDistanceToEdge(pixel: Pixel, [start, end]: [Pixel, Pixel]): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const projection = ((pixel.x - start.x) * dx + (pixel.y - start.y) * dy) / (dx * dx + dy * dy || 1);
  const fraction = clamp(projection, 0, 1);
  return measureDistance(pixel, { x: start.x + fraction * dx, y: start.y + fraction * dy });
}

function findNearestEdge(vertices: Polygon, point: Point, viewport: Viewport): number | undefined {
  const pixel = projectPoint(viewport, point);
  const edges = getEdges(vertices.map((vertex) => projectPoint(viewport, vertex)));
  const distances = edges.map((edge) => measureDistanceToEdge(pixel, edge));
  return findNearestIndex(distances, EDGE_HIT_RADIUS);
}

function snapPoint(point: Point, { viewport, neighbors }: SnapContext): Point {
  const vertices = neighbors.filter((polygon) => isInViewport(viewport, getBounds(polygon))).flat();
  const index = findNearestVertex(vertices, point, viewport, SNAP_RADIUS);
  return index === undefined ? point : (vertices[index] as Point);
}

function commitPoints(drawing: Drawing, points: Polygon): Drawing {
  return { points, undoStack: [...drawing.undoStack, drawing.points] };
}

function moveVertex(drawing: Drawing, movedIndex: number, point: Point): Drawing {
  const points = drawing.points.map((vertex, index) => (index === movedIndex ? point : vertex));
  return commitPoints(drawing, points);
}

function placePoint(drawing: Drawing, point: Point, insertionIndex = drawing.points.length): Drawing {
  const { points, selectedIndex } = drawing;
  if (selectedIndex !== undefined) return moveVertex(drawing, selectedIndex, point);
  return commitPoints(drawing, [...points.slice(0, insertionIndex), point, ...points.slice(insertionIndex)]);
}

/** In order of precedence, a tap selects a vertex, moves the selected vertex, splits an edge, or appends. */
function applyTap(drawing: Drawing, point: Point, context: SnapContext): Drawing {
  const vertexIndex = findNearestVertex(drawing.points, point, context.viewport, VERTEX_HIT_RADIUS);
  if (vertexIndex !== undefined) return { ...drawing, selectedIndex: vertexIndex };
  const edgeIndex = findNearestEdge(drawing.points, point, context.viewport);
  return placePoint(drawing, snapPoint(point, context), edgeIndex === undefined ? undefined : edgeIndex + 1);
}

/** The editing logic for both the tile map and the SVG plan. */
export function reduceDrawing(drawing: Drawing, action: DrawingAction): Drawing {
  const { points, selectedIndex, undoStack } = drawing;
  switch (action.type) {
    case 'tap':
      return applyTap(drawing, action.point, action);
    case 'drag':
      return moveVertex(drawing, action.index, snapPoint(action.point, action));
    case 'place':
      return placePoint(drawing, action.point);
    case 'removeSelected':
      return commitPoints(
        drawing,
        points.filter((_, index) => index !== selectedIndex),
      );
    case 'deselect':
      return { points, undoStack };
    case 'undo':
      return { points: undoStack.at(-1) ?? points, undoStack: undoStack.slice(0, -1) };
    case 'clear':
      return commitPoints(drawing, []);
  }
}
