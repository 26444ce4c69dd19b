import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { currenciesLike } from './currencies';
import { createMeasures } from './measures';
import { parseNumber, POINT_STYLE, roundTo } from './numbers';

const COMMA_STYLE = { decimal: ',', group: '.' };
const SPACE_STYLE = { decimal: ',', group: '\u202f' };
const imperial = createMeasures('imperial', 'USD', POINT_STYLE);
const metric = createMeasures('metric', 'EUR', COMMA_STYLE);

describe('typed numbers', () => {
  test.each([
    ['1,240.5', POINT_STYLE, 1240.5],
    ['1,240', POINT_STYLE, 1240],
    ['2,5', POINT_STYLE, 2.5],
    ['0,125', POINT_STYLE, 0.125],
    ['1,50,000', POINT_STYLE, 150000],
    [' .5 ', POINT_STYLE, 0.5],
    ['1.240,5', COMMA_STYLE, 1240.5],
    ['1.240', COMMA_STYLE, 1240],
    ['2.5', COMMA_STYLE, 2.5],
    ['1 240,5', SPACE_STYLE, 1240.5],
    ['', POINT_STYLE, undefined],
    ['1e5', POINT_STYLE, NaN],
    ['1.2.3', POINT_STYLE, NaN],
    ['1,240.5', COMMA_STYLE, NaN],
    ['heavy', POINT_STYLE, NaN],
  ])('%j in %j is %j', (text, style, value) => {
    expect(parseNumber(text, style)).toBe(value);
  });

  test('halves round up, as on paper', () => {
    expect([roundTo(1.005, 2), roundTo(2.5), roundTo(-2.5), roundTo(-0.2)]).toEqual([1.01, 3, -3, 0]);
  });
});

describe('units', () => {
  test('what was typed reads back as typed', () => {
    expect(imperial.weight.format(imperial.weight.parse('562'))).toBe('562 lb');
    expect(imperial.rain.format(imperial.rain.parse('0.15'))).toBe('0.15 in');
    expect(imperial.area.format(imperial.area.parse('160'))).toBe('160 ac');
    expect(imperial.temperature.format(imperial.temperature.parse('104.2'))).toBe('104.2 °F');
    expect(metric.weight.format(metric.weight.parse('1.240,5'))).toBe('1.240,5 kg');
  });

  test('any typed figure survives storage and an edit', () => {
    const measures = [imperial.weight, imperial.rain, imperial.area, imperial.temperature];
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 9_999_999 }),
        fc.constantFrom(...measures),
        (hundredths, measure) => {
          const typed = String(hundredths / 100);
          expect(measure.typed(measure.parse(typed))).toBe(typed);
        },
      ),
      { seed: 1 },
    );
  });

  test('an edit made in the other units changes nothing that is shown', () => {
    const edited = metric.weight.parse(metric.weight.typed(imperial.weight.parse('562')));
    expect(imperial.weight.format(edited)).toBe('562 lb');
    expect(imperial.weight.typed(edited)).toBe('562');
  });

  test('a weight of 100 or more converted from the other unit system is a whole number', () => {
    expect(imperial.weight.format(metric.weight.parse('250'))).toBe('551 lb');
    expect(metric.weight.format(imperial.weight.parse('562'))).toBe('255 kg');
  });

  test('a converted weight under 100 keeps its decimal', () => {
    expect(imperial.weight.format(metric.weight.parse('36'))).toBe('79.4 lb');
  });

  test('a weight under 10 keeps two decimals', () => {
    expect(metric.weight.format(metric.weight.parse('3,85'))).toBe('3,85 kg');
  });

  test('gain has one decimal, or two when under 1', () => {
    expect([1, 0.481203, -0.25].map(metric.gain.format)).toEqual([
      '1,0 kg/day',
      '0,48 kg/day',
      '-0,25 kg/day',
    ]);
    expect(imperial.gain.format(1)).toBe('2.2 lb/day');
  });

  test('unknown is not zero', () => {
    expect([imperial.weight.format(undefined), imperial.money.format(undefined)]).toEqual(['—', '—']);
  });
});

describe('money', () => {
  test.each([
    ['USD', '$13,612.50', 1361250, '$13,612.50'],
    ['USD', '1.005', 101, '$1.01'],
    ['JPY', '1500', 1500, '¥1,500'],
    ['KWD', '1.25', 1250, 'KD1.250'],
  ] as const)('%s %s is %i minor units', (currency, typed, minor, shown) => {
    const { money } = createMeasures('metric', currency, POINT_STYLE);
    expect(money.parse(typed)).toBe(minor);
    expect(money.format(minor)).toBe(shown);
    expect(money.parse(money.typed(minor))).toBe(minor);
  });

  test('a loss has its sign before the symbol', () => {
    expect(imperial.money.format(-1050)).toBe('-$10.50');
  });

  test('the currency can change only to one with the same minor unit', () => {
    expect(currenciesLike('USD')).toContain('EUR');
    expect(currenciesLike('USD')).not.toContain('JPY');
  });
});
