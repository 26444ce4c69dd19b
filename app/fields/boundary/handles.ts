import type { Polygon } from '@/src/ranch/fields/geometry';
import type { Point } from '@/src/records/schemas/land';

import { measureDistance, projectPoint, type Pixel, type Viewport } from '../map/viewport';
import { VERTEX_HIT_RADIUS } from './drawing';

interface Handle {
  index: number;
  point: Point;
  pixel: Pixel;
}

/** In radians: 0 on a straight edge, π at a reversal. */
function calculateTurnAngle(previous: Pixel, vertex: Pixel, next: Pixel): number {
  const incomingAngle = Math.atan2(vertex.y - previous.y, vertex.x - previous.x);
  const outgoingAngle = Math.atan2(next.y - vertex.y, next.x - vertex.x);
  return Math.acos(Math.cos(outgoingAngle - incomingAngle));
}

/** Returns the on-screen vertices. Where they overlap, keeps `activeIndex`, else the sharpest corner. */
export function selectHandles(
  points: Polygon,
  viewport: Viewport,
  activeIndex: number | undefined,
): Handle[] {
  const pixels = points.map((point) => projectPoint(viewport, point));
  const getPixel = (index: number): Pixel => pixels.at(index % pixels.length) as Pixel;
  const candidates = points
    .map((point, index) => {
      const pixel = getPixel(index);
      const turnAngle = calculateTurnAngle(getPixel(index - 1), pixel, getPixel(index + 1));
      return { index, point, pixel, priority: index === activeIndex ? Infinity : turnAngle };
    })
    .filter(({ pixel: { x, y } }) => x >= 0 && y >= 0 && x <= viewport.width && y <= viewport.height)
    .sort((a, b) => b.priority - a.priority);

  const handles: Handle[] = [];
  for (const candidate of candidates) {
    const isOverlapping = handles.some(
      ({ pixel }) => measureDistance(pixel, candidate.pixel) < VERTEX_HIT_RADIUS,
    );
    if (!isOverlapping) handles.push(candidate);
  }
  return handles.sort((a, b) => a.index - b.index);
}
