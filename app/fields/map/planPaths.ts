import type { MapShape, MapShapeStyle } from '@/src/devices';
import { getBounds, wrapLongitude, type Polygon } from '@/src/ranch/fields/geometry';
import type { Point } from '@/src/records/schemas/land';

import { isInViewport, projectLatitude, projectPoint, type Viewport } from './viewport';

export interface PlanPaths {
  /** Path coordinates are integers, in units of this many pixels. */
  pixelsPerUnit: number;
  paths: { data: string; style: MapShapeStyle }[];
}

const MIN_UNITS_PER_PIXEL = 4;
/** A vertex within this distance of the previous one, 1.5 to 3 pixels, is omitted. */
const SIMPLIFY_TOLERANCE_UNITS = 12;

/** The unit changes only when the zoom level doubles, so most frames of a gesture hit this cache. */
const relativePathCache = new WeakMap<Polygon, { degreesPerUnit: number; data: string }>();

/** Returns SVG path commands relative to `origin`, which is the first vertex of `polygon`. */
function buildRelativePath(polygon: Polygon, origin: Point, degreesPerUnit: number): string {
  const toleranceDegrees = SIMPLIFY_TOLERANCE_UNITS * degreesPerUnit;
  const originY = projectLatitude(origin.lat);
  const deltas: [dx: number, dy: number][] = [];
  let previous = { point: origin, x: 0, y: 0 };
  let signedArea = 0;
  for (const point of polygon) {
    const isRedundant =
      Math.abs(point.lat - previous.point.lat) < toleranceDegrees &&
      Math.abs(point.lng - previous.point.lng) < toleranceDegrees;
    if (isRedundant) continue;
    const x = Math.round(wrapLongitude(point.lng - origin.lng) / degreesPerUnit);
    const y = Math.round((originY - projectLatitude(point.lat)) / degreesPerUnit);
    deltas.push([x - previous.x, y - previous.y]);
    signedArea += previous.x * y - x * previous.y;
    previous = { point, x, y };
  }
  deltas.push([-previous.x, -previous.y]);
  // Overlapping subpaths with opposite winding would leave a hole in the fill.
  const commands =
    signedArea >= 0
      ? deltas.map((delta) => `l${delta[0]} ${delta[1]}`)
      : deltas.reverse().map((delta) => `l${-delta[0]} ${-delta[1]}`);
  return `${commands.join('')}z`;
}

function getRelativePath(polygon: Polygon, origin: Point, degreesPerUnit: number): string {
  const cached = relativePathCache.get(polygon);
  if (cached?.degreesPerUnit === degreesPerUnit) return cached.data;
  const data = buildRelativePath(polygon, origin, degreesPerUnit);
  relativePathCache.set(polygon, { degreesPerUnit, data });
  return data;
}

/** Converts the visible shapes to SVG paths. Consecutive shapes with the same `style` share one path. */
export function buildPlanPaths(shapes: readonly MapShape[], viewport: Viewport): PlanPaths {
  const degreesPerUnit = 2 ** Math.floor(Math.log2(viewport.degreesPerPixel / MIN_UNITS_PER_PIXEL));
  const pixelsPerUnit = degreesPerUnit / viewport.degreesPerPixel;
  const paths: PlanPaths['paths'] = [];
  for (const { points, style } of shapes) {
    const origin = points[0];
    if (!origin || !isInViewport(viewport, getBounds(points))) continue;
    const { x, y } = projectPoint(viewport, origin);
    const moveCommand = `M${Math.round(x / pixelsPerUnit)} ${Math.round(y / pixelsPerUnit)}`;
    const data = moveCommand + getRelativePath(points, origin, degreesPerUnit);
    const lastPath = paths.at(-1);
    if (lastPath?.style === style) lastPath.data += data;
    else paths.push({ data, style });
  }
  return { pixelsPerUnit, paths };
}
