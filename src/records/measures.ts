import { CURRENCIES, type CurrencyCode } from './currencies';
import { formatNumber, parseNumber, roundTo, UNKNOWN, type NumberStyle } from './numbers';

export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const LB_PER_KG = 2.20462;
const MM_PER_INCH = 25.4;
export const HA_PER_ACRE = 0.40468564224;

/** Carries one quantity between its stored form (metric, or minor units) and what people read and type. */
export interface Measure {
  unit: string;
  toShown(stored: number): number;
  toStored(shown: number): number;
  /** The stored value of typed text: undefined when blank, NaN when it is not a number. */
  parse(text: string): number | undefined;
  /** For an input: "1240.5", or blank. */
  typed(stored: number | undefined): string;
  /** Without its unit: "1,240.5", or a dash. */
  figure(stored: number | undefined): string;
  /** With its unit: "1,240.5 lb", or a dash. */
  format(stored: number | undefined): string;
}

export interface Measures {
  style: NumberStyle;
  /** Counts, doses, rates and meters, which are stored as typed. */
  number: Measure;
  weight: Measure;
  /** Weight a day. */
  gain: Measure;
  rain: Measure;
  area: Measure;
  temperature: Measure;
  money: Measure & { digits: number };
  /** Money for each unit of something, which can hold a fraction of a cent. */
  unitPrice: Measure;
}

interface Scale {
  unit: string;
  /** Shown = stored × factor + offset. */
  factor?: number;
  offset?: number;
  decimals(shown: number): [most: number, least?: number];
  settle?(stored: number): number;
  withUnit?(figure: string): string;
}

function measure(style: NumberStyle, scale: Scale): Measure {
  const { unit, factor = 1, offset = 0 } = scale;
  // Seven decimals keep every typed digit, and keep stored numbers short.
  const settle = scale.settle ?? ((stored: number): number => roundTo(stored, 7));
  const withUnit = scale.withUnit ?? ((figure: string): string => (unit ? `${figure} ${unit}` : figure));
  // Two decimals fewer once converted, so that an edit made in metric units leaves no stray digit.
  const typedDecimals = factor === 1 ? 5 : 3;
  const isKnown = (stored: number | undefined): stored is number => Number.isFinite(stored);
  const toShown = (stored: number): number => stored * factor + offset;
  const toStored = (shown: number): number => settle((shown - offset) / factor);
  const figure = (stored: number | undefined): string =>
    isKnown(stored) ? formatNumber(toShown(stored), style, ...scale.decimals(toShown(stored))) : UNKNOWN;
  return {
    unit,
    toShown,
    toStored,
    figure,
    parse: (text) => {
      const shown = parseNumber(text.replace(unit, ''), style);
      return shown === undefined ? undefined : toStored(shown);
    },
    typed: (stored) =>
      isKnown(stored) ? formatNumber(toShown(stored), { ...style, group: '' }, typedDecimals) : '',
    format: (stored) => (isKnown(stored) ? withUnit(figure(stored)) : UNKNOWN),
  };
}

function moneyMeasure(style: NumberStyle, currency: CurrencyCode, finerDigits = 0): Measures['money'] {
  const { symbol, digits } = CURRENCIES[currency];
  const money = measure(style, {
    unit: symbol,
    factor: 10 ** -digits,
    decimals: () => [digits + finerDigits, digits],
    settle: (stored) => roundTo(stored, finerDigits),
    withUnit: (figure) => (figure.startsWith('-') ? `-${symbol}${figure.slice(1)}` : symbol + figure),
  });
  return {
    ...money,
    digits,
    typed: (stored) => money.typed(stored) && money.figure(stored).replaceAll(style.group, ''),
  };
}

/** A lighter animal, such as a newborn lamb, is weighed to hundredths. */
const MIN_TENTHS_WEIGHT = 10;
/** From this shown weight up, a tenth that comes from unit conversion is false precision. */
const MIN_WHOLE_WEIGHT = 100;

function isInTenths(value: number): boolean {
  return roundTo(value, 4) === roundTo(value, 1);
}

/** A weight that was entered in the other unit system shows no decimal: 250 kg is 551 lb. */
function getWeightDecimals(shown: number, units: UnitSystem): number {
  if (Math.abs(shown) < MIN_TENTHS_WEIGHT) return 2;
  if (shown < MIN_WHOLE_WEIGHT || isInTenths(shown)) return 1;
  return isInTenths(units === 'imperial' ? shown / LB_PER_KG : shown * LB_PER_KG) ? 0 : 1;
}

export function createMeasures(units: UnitSystem, currency: CurrencyCode, style: NumberStyle): Measures {
  const imperial = units === 'imperial';
  const weight = imperial ? { unit: 'lb', factor: LB_PER_KG } : { unit: 'kg' };
  return {
    style,
    number: measure(style, { unit: '', decimals: () => [4] }),
    weight: measure(style, { ...weight, decimals: (shown) => [getWeightDecimals(shown, units)] }),
    gain: measure(style, {
      ...weight,
      unit: `${weight.unit}/day`,
      decimals: (shown) => (Math.abs(roundTo(shown, 2)) < 1 ? [2, 2] : [1, 1]),
    }),
    rain: measure(
      style,
      imperial
        ? { unit: 'in', factor: 1 / MM_PER_INCH, decimals: () => [2, 2] }
        : { unit: 'mm', decimals: () => [1] },
    ),
    area: measure(style, {
      ...(imperial ? { unit: 'ac', factor: 1 / HA_PER_ACRE } : { unit: 'ha' }),
      decimals: (shown) => [shown < 10 ? 2 : 1],
    }),
    temperature: measure(style, {
      ...(imperial ? { unit: '°F', factor: 1.8, offset: 32 } : { unit: '°C' }),
      decimals: () => [1],
    }),
    money: moneyMeasure(style, currency),
    unitPrice: moneyMeasure(style, currency, 3),
  };
}
