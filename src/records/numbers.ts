/** The phone's separators: `1,240.5` or `1.240,5`. */
export interface NumberStyle {
  decimal: string;
  group: string;
}

export const POINT_STYLE: NumberStyle = { decimal: '.', group: ',' };

/** Stands for a figure that is not known, which is never shown as zero. */
export const UNKNOWN = '—';

/** Half away from zero, as on paper: 1.005 is 1.01, though its binary value lies just below. */
export function roundTo(value: number, decimals = 0): number {
  const scale = 10 ** decimals;
  const rounded = Math.round(Math.abs(value) * scale * (1 + 8 * Number.EPSILON)) / scale;
  return value < 0 && rounded > 0 ? -rounded : rounded;
}

function digitsOf(value: number, most: number, least: number): [whole: string, fraction: string] {
  const [whole = '0', fraction = ''] = roundTo(value, most).toFixed(most).split('.');
  return [whole, fraction.replace(/0+$/, '').padEnd(least, '0')];
}

/** With at most `most` decimals and at least `least`. */
export function formatNumber(value: number, style: NumberStyle, most: number, least = 0): string {
  const [whole, fraction] = digitsOf(value, most, least);
  const grouped = whole.length > 3 ? whole.replace(/\B(?=(\d{3})+$)/g, style.group) : whole;
  return fraction ? grouped + style.decimal + fraction : grouped;
}

const GROUPED_BY = {
  ',': /^[-+]?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/,
  '.': /^[-+]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/,
};

/**
 * Reads a typed number: undefined when blank, NaN when it is not one. The other decimal mark is
 * understood wherever it can't be a thousands mark, since some keypads offer only one of the two.
 */
export function parseNumber(text: string, style: NumberStyle): number | undefined {
  const typed = text.replace(/[\s'’]/g, '');
  if (!typed) return undefined;
  const isGrouped = (style.group === ',' || style.group === '.') && GROUPED_BY[style.group].test(typed);
  const plain = (isGrouped ? typed.replaceAll(style.group, '') : typed).replace(',', '.');
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function sum(values: Iterable<number>): number {
  let total = 0;
  for (const value of values) total += value;
  return total;
}

export function mean(values: readonly number[]): number | undefined {
  return values.length ? sum(values) / values.length : undefined;
}

/** Undefined when none of them is known. */
export function sumKnown(values: readonly (number | undefined)[]): number | undefined {
  const known = values.filter((value) => value !== undefined);
  return known.length > 0 ? sum(known) : undefined;
}
