import { createMeasures } from '@/src/records/measures';
import { parseNumber, POINT_STYLE } from '@/src/records/numbers';

export type WeightUnit = 'kg' | 'lb';
export type DecimalMark = '.' | ',';

const NUMBER_STYLES = { '.': POINT_STYLE, ',': { decimal: ',', group: '.' } };
const MEASURES = {
  kg: createMeasures('metric', 'USD', POINT_STYLE).weight,
  lb: createMeasures('imperial', 'USD', POINT_STYLE).weight,
};
const MAX_WEIGHT_LENGTH = 40;

export function parseUnit(word: string): WeightUnit | undefined {
  if (/^(kgs?|kilos?|kilograms?)\.?$/i.test(word)) return 'kg';
  return /^(lbs?|pounds?|#)\.?$/i.test(word) ? 'lb' : undefined;
}

/** Splits "562 lb" into its numeral and its unit. */
export function splitWeight(cell: string): { numeral: string; unit?: WeightUnit } {
  const text = cell.slice(0, MAX_WEIGHT_LENGTH).normalize('NFKC');
  const [, numeral = '', suffix = ''] = /^(.*\d)\s*([a-z#]+\.?)$/i.exec(text) ?? [];
  const unit = parseUnit(suffix);
  return unit ? { numeral, unit } : { numeral: text };
}

/** Whether `numeral` is a valid weight under both decimal marks: "1.240" is a cow or a piglet. */
export function isAmbiguousNumeral(numeral: string): boolean {
  return /^[1-4][.,]\d{3}$/.test(numeral);
}

/** Returns the mark in `numeral` if it cannot be a thousands separator. */
export function inferDecimalMark(numeral: string): DecimalMark | undefined {
  if (/^[1-9]\d?[.,]\d{3}$/.test(numeral)) return undefined;
  return /([.,])\d+$/.exec(numeral)?.[1] as DecimalMark | undefined;
}

/** Returns NaN when `numeral` is not a number. */
export function parseNumeral(numeral: string, defaultMark: DecimalMark): number {
  if (/^\d([.,]\d+)?e[-+]\d+$/i.test(numeral)) return Number(numeral.replace(',', '.'));
  // `parseNumber` ignores spaces, and would join two numbers such as "55 60".
  if (/\d\s+(?!\d{3}\b)\d/.test(numeral)) return NaN;
  return parseNumber(numeral, NUMBER_STYLES[inferDecimalMark(numeral) ?? defaultMark]) ?? NaN;
}

export function convertToKg(value: number, unit: WeightUnit): number {
  return MEASURES[unit].toStored(value);
}
