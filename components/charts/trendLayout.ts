import dayjs from 'dayjs';
import { addDays, daysBetween, type Day } from '@/src/records/days';

/** One reading. A null value is a known gap, which the line does not cross. */
export interface TrendPoint {
  day: Day;
  value: number | null;
}

export interface PlacedPoint {
  x: number;
  value: number;
  /** Whether a line leads here from the point before. */
  joined: boolean;
}

export interface TimeAxis {
  first: Day;
  days: number;
  width: number;
}

const STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
/** Points closer than this many pixels are drawn as their highest and lowest. */
const BUCKET = 3;

/** Three or four round values, lowest first, that take in zero and every value. */
export function valueTicks(values: readonly number[]): number[] {
  const low = Math.min(0, ...values);
  const high = Math.max(0, ...values);
  const rough = (high - low || 2) / 2;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = (STEPS.find((size) => size * magnitude >= rough) ?? 10) * magnitude;
  const from = Math.floor(low / step);
  const count = Math.max(2, Math.ceil(high / step) - from) + 1;
  return Array.from({ length: count }, (_, index) => Number(((from + index) * step).toPrecision(12)));
}

function xOf(axis: TimeAxis, offset: number): number {
  return axis.days === 0 ? axis.width / 2 : (offset / axis.days) * axis.width;
}

/** Up to four evenly spaced dates, worded to suit the length of the axis. */
export function dayTicks(axis: TimeAxis): { x: number; label: string }[] {
  const steps = Math.min(3, axis.days);
  const pattern = axis.days > 330 ? 'MMM [’]YY' : axis.days > 120 ? 'MMM' : 'MMM D';
  return Array.from({ length: steps + 1 }, (_, index) => {
    const offset = steps === 0 ? 0 : Math.round((axis.days * index) / steps);
    return { x: xOf(axis, offset), label: dayjs(addDays(axis.first, offset)).format(pattern) };
  });
}

/** Places readings, oldest first, on the axis, and thins a crowd of them without losing its peaks. */
export function placePoints(
  points: readonly TrendPoint[],
  axis: TimeAxis,
  maxGapDays = Infinity,
): PlacedPoint[] {
  const buckets: PlacedPoint[][] = [];
  let previous: number | null = null;
  for (const { day, value } of points) {
    if (value === null) {
      previous = null;
      continue;
    }
    const offset = daysBetween(axis.first, day);
    const point = {
      x: xOf(axis, offset),
      value,
      joined: previous !== null && offset - previous <= maxGapDays,
    };
    const bucket = buckets.at(-1);
    if (point.joined && bucket?.[0] && point.x - bucket[0].x < BUCKET) bucket.push(point);
    else buckets.push([point]);
    previous = offset;
  }
  return buckets.flatMap(extremes);
}

function extremes(bucket: PlacedPoint[]): PlacedPoint[] {
  const lowest = bucket.reduce((best, point) => (point.value < best.value ? point : best));
  const highest = bucket.reduce((best, point) => (point.value >= best.value ? point : best));
  return bucket.filter((point) => point === lowest || point === highest || !point.joined);
}
