import type { MapRegion } from '@/src/devices';
import {
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapLongitude,
  type Bounds,
} from '@/src/ranch/fields/geometry';
import { clamp } from '@/src/records/numbers';
import type { Point } from '@/src/records/schemas/land';

/** Relative to the top left corner of the map. */
export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** In Web Mercator, the projection of the tile map. `centerY` is scaled to degrees of longitude. */
export interface Viewport extends Size {
  centerLng: number;
  centerY: number;
  degreesPerPixel: number;
}

/** About 5 cm. */
const MIN_DEGREES_PER_PIXEL = 5e-7;
const MAX_DEGREES_PER_PIXEL = 0.2;
const MAX_MERCATOR_Y = 180;
/** The vertical padding leaves room for the scale bar. */
const FIT_PADDING: Pixel = { x: 16, y: 26 };

export function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function projectPoint(viewport: Viewport, { lat, lng }: Point): Pixel {
  return {
    x: viewport.width / 2 + wrapLongitude(lng - viewport.centerLng) / viewport.degreesPerPixel,
    y: viewport.height / 2 - (projectLatitude(lat) - viewport.centerY) / viewport.degreesPerPixel,
  };
}

export function unprojectPixel(viewport: Viewport, { x, y }: Pixel): Point {
  return {
    lat: unprojectLatitude(viewport.centerY - (y - viewport.height / 2) * viewport.degreesPerPixel),
    lng: wrapLongitude(viewport.centerLng + (x - viewport.width / 2) * viewport.degreesPerPixel),
  };
}

export function measureDistance(a: Pixel, b: Pixel): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Returns the index of the smallest of `distances`, or undefined if it exceeds `maxDistance`. */
export function findNearestIndex(distances: readonly number[], maxDistance: number): number | undefined {
  const minDistance = distances.reduce((min, distance) => Math.min(min, distance), Infinity);
  return minDistance <= maxDistance ? distances.indexOf(minDistance) : undefined;
}

export function getMetersPerPixel({ centerY, degreesPerPixel }: Viewport): number {
  return degreesPerPixel * METERS_PER_DEGREE * Math.cos(unprojectLatitude(centerY) * RADIANS_PER_DEGREE);
}

export function isInViewport(viewport: Viewport, { south, north, west, east }: Bounds): boolean {
  const topLeft = projectPoint(viewport, { lat: north, lng: west });
  const bottomRight = projectPoint(viewport, { lat: south, lng: east });
  return (
    bottomRight.x >= 0 && bottomRight.y >= 0 && topLeft.x <= viewport.width && topLeft.y <= viewport.height
  );
}

export function getBoundsAround({ lat, lng }: Point, radiusMeters: number): Bounds {
  const latRadius = radiusMeters / METERS_PER_DEGREE;
  const lngRadius = latRadius / Math.cos(lat * RADIANS_PER_DEGREE);
  return { south: lat - latRadius, north: lat + latRadius, west: lng - lngRadius, east: lng + lngRadius };
}

export function fitBounds({ south, north, west, east }: Bounds, size: Size): Viewport {
  const top = projectLatitude(north);
  const bottom = projectLatitude(south);
  const degreesPerPixel = Math.max(
    (east - west) / Math.max(1, size.width - 2 * FIT_PADDING.x),
    (top - bottom) / Math.max(1, size.height - 2 * FIT_PADDING.y),
  );
  return {
    ...size,
    centerLng: wrapLongitude((west + east) / 2),
    centerY: (top + bottom) / 2,
    degreesPerPixel: clamp(degreesPerPixel, MIN_DEGREES_PER_PIXEL, MAX_DEGREES_PER_PIXEL),
  };
}

/** Moves the map's content by `offset`. */
export function panViewport(viewport: Viewport, offset: Pixel): Viewport {
  return {
    ...viewport,
    centerLng: wrapLongitude(viewport.centerLng - offset.x * viewport.degreesPerPixel),
    centerY: clamp(viewport.centerY + offset.y * viewport.degreesPerPixel, -MAX_MERCATOR_Y, MAX_MERCATOR_Y),
  };
}

/** Magnifies by `factor`. The point under `focalPixel`, by default the center, does not move. */
export function zoomViewport(viewport: Viewport, factor: number, focalPixel?: Pixel): Viewport {
  const degreesPerPixel = clamp(
    viewport.degreesPerPixel / factor,
    MIN_DEGREES_PER_PIXEL,
    MAX_DEGREES_PER_PIXEL,
  );
  const zoomed = { ...viewport, degreesPerPixel };
  if (!focalPixel) return zoomed;
  const displaced = projectPoint(zoomed, unprojectPixel(viewport, focalPixel));
  return panViewport(zoomed, { x: focalPixel.x - displaced.x, y: focalPixel.y - displaced.y });
}

export function convertToRegion({ centerLng, centerY, degreesPerPixel, width, height }: Viewport): MapRegion {
  const halfHeight = (height * degreesPerPixel) / 2;
  return {
    latitude: unprojectLatitude(centerY),
    longitude: centerLng,
    latitudeDelta: unprojectLatitude(centerY + halfHeight) - unprojectLatitude(centerY - halfHeight),
    longitudeDelta: width * degreesPerPixel,
  };
}

export function applyRegion(viewport: Viewport, region: MapRegion): Viewport {
  // A native map reports an empty region until it has been laid out.
  if (region.longitudeDelta <= 0) return viewport;
  return {
    ...viewport,
    centerLng: region.longitude,
    centerY: projectLatitude(region.latitude),
    degreesPerPixel: region.longitudeDelta / viewport.width,
  };
}
