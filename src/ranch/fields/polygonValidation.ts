import { LIMITS } from '@/src/records/limits';
import { roundTo } from '@/src/records/numbers';
import type { Point } from '@/src/records/schemas/land';

import {
  calculateAreaHa,
  getBounds,
  getEdges,
  METERS_PER_DEGREE,
  SQUARE_METERS_PER_HA,
  wrapLongitude,
  type Polygon,
} from './geometry';

/** About 1 cm. */
const COORDINATE_DECIMALS = 7;
/** Also keeps the cross products of grid coordinates below 2^53, where they are exact. */
const MAX_SPAN_DEGREES = 2;
const MIN_MEAN_WIDTH_METERS = 0.25;

export const POLYGON_ERROR_MESSAGES = {
  tooFewPoints: 'A boundary needs at least 3 points. Add another corner.',
  tooManyPoints: `A boundary can have at most ${LIMITS.boundaryPoints} points. Remove some.`,
  tooLarge: 'These points are too far apart for one field. Undo, and zoom in closer.',
  collinear: 'These points are in a straight line. Move one, or add a corner.',
  selfIntersecting: 'The boundary crosses itself. Move a point, or undo.',
};

export type PolygonError = keyof typeof POLYGON_ERROR_MESSAGES;

/** Integer coordinates relative to the first vertex. */
interface GridPoint {
  x: number;
  y: number;
}
type Segment = [GridPoint, GridPoint];

/** Rounds coordinates, and removes consecutive duplicates and a closing vertex that repeats the first. */
export function normalizePolygon(points: Polygon): Point[] {
  const rounded = points.map(({ lat, lng }) => ({
    lat: roundTo(lat, COORDINATE_DECIMALS),
    lng: roundTo(wrapLongitude(lng), COORDINATE_DECIMALS),
  }));
  return getEdges(rounded)
    .filter(([start, end]) => start.lat !== end.lat || start.lng !== end.lng)
    .map(([start]) => start);
}

function convertToGrid(polygon: Polygon): GridPoint[] {
  const [origin] = polygon;
  if (!origin) return [];
  return polygon.map(({ lat, lng }) => ({
    x: Math.round(wrapLongitude(lng - origin.lng) * 10 ** COORDINATE_DECIMALS),
    y: Math.round((lat - origin.lat) * 10 ** COORDINATE_DECIMALS),
  }));
}

/** Returns 1 if `point` is left of the segment's line, -1 if it is right, and 0 if it is collinear. */
function getOrientation([start, end]: Segment, point: GridPoint): number {
  return Math.sign((end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x));
}

function hasOverlap(a: Segment, b: Segment, axis: keyof GridPoint): boolean {
  return (
    Math.max(a[0][axis], a[1][axis]) >= Math.min(b[0][axis], b[1][axis]) &&
    Math.max(b[0][axis], b[1][axis]) >= Math.min(a[0][axis], a[1][axis])
  );
}

/** Touching and collinear overlap both count as intersections. */
function hasIntersection(a: Segment, b: Segment): boolean {
  return (
    hasOverlap(a, b, 'x') &&
    hasOverlap(a, b, 'y') &&
    getOrientation(a, b[0]) * getOrientation(a, b[1]) <= 0 &&
    getOrientation(b, a[0]) * getOrientation(b, a[1]) <= 0
  );
}

function hasSelfIntersection(edges: readonly Segment[]): boolean {
  return edges.some((edge, index) => {
    // Adjacent edges share a vertex and are skipped. The last edge is adjacent to the first.
    const nonAdjacentEdges = edges.slice(index + 2, index === 0 ? -1 : undefined);
    return nonAdjacentEdges.some((other) => hasIntersection(edge, other));
  });
}

/** Returns undefined if `points`, once normalized, form a simple polygon with a positive area. */
export function validatePolygon(points: Polygon): PolygonError | undefined {
  const polygon = normalizePolygon(points);
  if (polygon.length < 3) return 'tooFewPoints';
  if (polygon.length > LIMITS.boundaryPoints) return 'tooManyPoints';

  const { south, north, west, east } = getBounds(polygon);
  const spanDegrees = Math.max(north - south, east - west);
  if (spanDegrees > MAX_SPAN_DEGREES) return 'tooLarge';

  const vertices = convertToGrid(polygon);
  const edges = getEdges(vertices);
  if (vertices.every((vertex) => getOrientation(edges[0] as Segment, vertex) === 0)) return 'collinear';
  if (hasSelfIntersection(edges)) return 'selfIntersecting';

  const meanWidthMeters =
    (calculateAreaHa(polygon) * SQUARE_METERS_PER_HA) / (spanDegrees * METERS_PER_DEGREE);
  return meanWidthMeters < MIN_MEAN_WIDTH_METERS ? 'collinear' : undefined;
}
