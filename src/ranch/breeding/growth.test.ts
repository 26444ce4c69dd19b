import { describe, expect, it } from 'vitest';

import { createDraft } from '@/dev/sample/draft';
import { addDays } from '@/src/records/days';
import type { Fields } from '@/src/records/kinds';

import { adjustedWeaningWeight } from './growth';

const BORN = '2026-03-01';

interface Case {
  dam?: Partial<Fields<'animals'>>;
  calf?: Partial<Fields<'animals'>>;
  age?: number;
  birthLb?: number;
  atChute?: boolean;
  method?: Fields<'weights'>['method'];
}

function adjusted({ dam, calf, age = 190, birthLb = 80, atChute, method = 'scale' }: Case = {}) {
  const draft = createDraft({ today: '2027-01-01' });
  const { weight } = draft.ranch.measures;
  const damId = draft.addAnimal('41', { birthDate: '2024-03-10', ...dam });
  const animalId = draft.addAnimal('41-26', { origin: 'born', sex: 'male', birthDate: BORN, damId, ...calf });
  const weigh = (date: string, lb: number, occasion?: 'birth' | 'weaning') =>
    draft.add('weights', { animalId, date, weightKg: weight.toStored(lb), method, occasion });
  if (birthLb) weigh(BORN, birthLb, 'birth');
  draft.add('events', { animalId, type: 'weaning', date: addDays(BORN, age) });
  weigh(addDays(BORN, age), 550, atChute ? undefined : 'weaning');
  const result = adjustedWeaningWeight(draft.ranch, draft.animal(animalId));
  return result && (result.lacks ?? weight.format(result.weightKg));
}

describe('the adjusted 205-day weight', () => {
  it('is 647.1 lb for a bull calf of 80 lb, 550 lb at 190 days, out of a two-year-old', () => {
    expect(adjusted()).toBe('647.1 lb');
  });

  it('takes a weight from the chute on the day of weaning', () => {
    expect(adjusted({ atChute: true })).toBe('647.1 lb');
  });

  it.each([
    [1, '647.1 lb', '641.1 lb'],
    [2, '647.1 lb', '641.1 lb'],
    [3, '627.1 lb', '623.1 lb'],
    [4, '607.1 lb', '605.1 lb'],
    [5, '587.1 lb', '587.1 lb'],
    [10, '587.1 lb', '587.1 lb'],
    [11, '607.1 lb', '605.1 lb'],
  ])('allows for a dam of %i, known by her birth year alone', (years, male, female) => {
    const dam = { birthDate: `${2026 - years}-12-31`, birthAccuracy: 'year' } as const;
    expect(adjusted({ dam, calf: { sex: 'steer' } })).toBe(male);
    expect(adjusted({ dam, calf: { sex: 'heifer' } })).toBe(female);
  });

  it('takes the dam’s age to the nearest year', () => {
    expect(adjusted({ dam: { birthDate: '2023-10-01' } })).toBe('647.1 lb');
    expect(adjusted({ dam: { birthDate: '2023-08-01' } })).toBe('627.1 lb');
  });

  it('holds from 160 to 250 days old', () => {
    const outside = 'a weaning weight at 160 to 250 days old';
    expect([159, 160, 250, 251].map((age) => adjusted({ age }))).toEqual([
      outside,
      '742.2 lb',
      '525.4 lb',
      outside,
    ]);
  });

  it('says what it lacks', () => {
    expect(adjusted({ birthLb: 0 })).toBe('a birth weight');
    expect(adjusted({ dam: { birthDate: undefined } })).toBe('the dam’s birth year');
    expect(adjusted({ calf: { birthAccuracy: 'estimated' } })).toBe('an exact birth date');
    expect(adjusted({ calf: { sex: undefined } })).toBe('the calf’s sex');
  });

  it('is not calculated from an estimated weaning weight', () => {
    expect(adjusted({ method: 'estimate' })).toBe('a weaning weight from a scale');
  });

  it('is for cattle only', () => {
    expect(adjusted({ calf: { species: 'sheep' } })).toBeUndefined();
  });
});
