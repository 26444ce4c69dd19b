import type { Point } from '@/src/records/schemas/land';

import { memoOn } from '../core';

/** An implicitly closed ring: the last vertex connects to the first. */
export type Polygon = readonly Point[];

/** Across the antimeridian, `east` exceeds 180, so that `west <= east` always holds. */
export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

const EARTH_RADIUS_METERS = 6_371_008.8;
export const SQUARE_METERS_PER_HA = 10_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Normalizes a longitude, or a difference of longitudes, to [-180, 180). */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Returns each vertex paired with its successor, including the closing edge. */
export function getEdges<Vertex>(vertices: readonly Vertex[]): [Vertex, Vertex][] {
  return vertices.map((vertex, index) => [vertex, vertices[(index + 1) % vertices.length] as Vertex]);
}

/** Sums the spherical excess between each edge and the equator. Independent of winding order. */
export function calculateAreaHa(polygon: Polygon): number {
  let excess = 0;
  for (const [start, end] of getEdges(polygon)) {
    const startTangent = Math.tan((start.lat * RADIANS_PER_DEGREE) / 2);
    const endTangent = Math.tan((end.lat * RADIANS_PER_DEGREE) / 2);
    const spanTangent = Math.tan((wrapLongitude(end.lng - start.lng) * RADIANS_PER_DEGREE) / 2);
    excess += 2 * Math.atan2(spanTangent * (startTangent + endTangent), 1 + startTangent * endTangent);
  }
  return (Math.abs(excess) * EARTH_RADIUS_METERS ** 2) / SQUARE_METERS_PER_HA;
}

/** A planar approximation, accurate over the size of a ranch. */
export function calculateDistanceMeters(a: Point, b: Point): number {
  const eastDegrees = wrapLongitude(b.lng - a.lng) * Math.cos(a.lat * RADIANS_PER_DEGREE);
  return Math.hypot(b.lat - a.lat, eastDegrees) * METERS_PER_DEGREE;
}

function findExtremes(points: readonly Point[]): Bounds {
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  // An indexed loop avoids an iterator: this visits every vertex of the ranch before the tab's first paint.
  for (let index = 0; index < points.length; index++) {
    const { lat, lng } = points[index] as Point;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lng < west) west = lng;
    if (lng > east) east = lng;
  }
  return { south, north, west, east };
}

/** `points` must not be empty. */
export const getBounds = memoOn((points: readonly Point[]): Bounds => {
  const bounds = findExtremes(points);
  const crossesAntimeridian = bounds.east - bounds.west > 180;
  if (!crossesAntimeridian) return bounds;
  return findExtremes(points.map(({ lat, lng }) => ({ lat, lng: lng < 0 ? lng + 360 : lng })));
});

/** Returns the bounds that enclose all `polygons`, or undefined if there are none. */
export function getCombinedBounds(polygons: readonly Polygon[]): Bounds | undefined {
  const corners = polygons.map(getBounds).flatMap(({ south, north, west, east }) => [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ]);
  return corners.length > 0 ? getBounds(corners) : undefined;
}

/** Returns where the edges cross the latitude of `origin`, in degrees east of it, ascending. */
function findScanlineCrossings(polygon: Polygon, origin: Point): number[] {
  return getEdges(polygon)
    .filter(([start, end]) => start.lat > origin.lat !== end.lat > origin.lat)
    .map(([start, end]) => {
      const fraction = (origin.lat - start.lat) / (end.lat - start.lat);
      return wrapLongitude(start.lng - origin.lng) + fraction * wrapLongitude(end.lng - start.lng);
    })
    .sort((a, b) => a - b);
}

export function containsPoint(polygon: Polygon, point: Point): boolean {
  return findScanlineCrossings(polygon, point).filter((offset) => offset > 0).length % 2 === 1;
}

export interface InteriorSpan {
  center: Point;
  widthDegrees: number;
}

/** The widest interior segment at mid-latitude. Unlike a centroid, its center is inside a concave polygon. */
export const getInteriorSpan = memoOn((polygon: Polygon): InteriorSpan => {
  const { south, north, west } = getBounds(polygon);
  const origin = { lat: (south + north) / 2, lng: west };
  const spans = getEdges(findScanlineCrossings(polygon, origin)).filter((_, index) => index % 2 === 0);
  const [start, end] = spans.sort((a, b) => b[1] - b[0] - (a[1] - a[0]))[0] ?? [0, 0];
  return {
    center: { lat: origin.lat, lng: wrapLongitude(west + (start + end) / 2) },
    widthDegrees: end - start,
  };
});

/**
 * A boundary drawn with no position fix, tiles or neighboring field has a shape and a size but no location.
 * It is stored around 0° N 0° E, in open ocean, where it cannot be mistaken for a located field.
 */
export const SKETCH_ORIGIN: Point = { lat: 0, lng: 0 };
const SKETCH_RANGE_DEGREES = 2;

export function isSketchPoint({ lat, lng }: Point): boolean {
  return Math.abs(lat) < SKETCH_RANGE_DEGREES && Math.abs(lng) < SKETCH_RANGE_DEGREES;
}

export function isSketch([firstPoint]: Polygon): boolean {
  return firstPoint !== undefined && isSketchPoint(firstPoint);
}
