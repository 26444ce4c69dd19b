import { describe, expect, it } from 'vitest';

import { createDraft } from '@/dev/sample/draft';

import { doseFor, productDetails } from './doses';
import { logEvent, type EventInput } from './logEvent';
import { deleteProduct, describeProduct, productsByLastUse, saveProduct } from './products';

const TODAY = '2026-10-15';

function setUp() {
  const draft = createDraft({ today: TODAY });
  const lb = draft.ranch.measures.weight.toStored;
  const product = draft.add('products', {
    name: 'Pour-on',
    use: 'treatment',
    dose: 1,
    doseUnit: 'mL',
    dosePerKg: lb(22),
    route: 'pourOn',
    withdrawalDays: 48,
    unitPrice: 4.5,
  });
  const steer = draft.addAnimal('641', { sex: 'steer' });
  const input = (more: Partial<EventInput> = {}): EventInput => ({
    type: 'treatment',
    date: TODAY,
    animalIds: [steer],
    ...productDetails(draft.ranch, product),
    ...more,
  });
  const weigh = (date: string, pounds: number, animalId = steer) =>
    draft.add('weights', { animalId, date, weightKg: lb(pounds), method: 'scale' });
  const dose = () => doseFor(draft.ranch, draft.animal(steer), product, TODAY);
  const lastEvent = (id = steer) => draft.ranch.events(draft.animal(id)).at(-1);
  return { draft, lb, product, steer, input, weigh, dose, lastEvent };
}

describe('a dose by weight', () => {
  it('of 1 mL per 22 lb at 562 lb is 25.5 mL, and its price gives the cost', () => {
    const { weigh, dose } = setUp();
    weigh('2026-10-01', 562);
    expect(dose()).toMatchObject({ dose: 25.5, cost: 115, weight: { date: '2026-10-01', estimated: false } });
  });

  it('takes a weight 30 days old, and not one of 31', () => {
    const { weigh, dose } = setUp();
    weigh('2026-09-14', 500);
    expect(dose()).toEqual({ needsWeight: true });
    weigh('2026-09-15', 506);
    expect(dose().dose).toBe(23);
  });

  it('asks for an estimate, and uses it only for those without a weight', () => {
    const { draft, lb, steer, input, weigh, lastEvent } = setUp();
    const calf = draft.addAnimal('650');
    const runt = draft.addAnimal('651');
    weigh('2026-10-01', 562);
    const animalIds = [steer, calf, runt];
    expect(logEvent(draft.ranch, input({ animalIds }))).toEqual({
      ok: false,
      problems: { weightKg: 'Estimate a weight. 650, 651 had none in the last 30 days.' },
    });
    draft.run(logEvent, input({ animalIds, weightKg: lb(440), weightsKg: { [runt]: lb(220) } }));
    expect(animalIds.map((id) => lastEvent(id)?.dose)).toEqual([25.5, 20, 10]);
    expect(animalIds.map((id) => lastEvent(id)?.cost)).toEqual([115, 90, 45]);
  });

  it('remembers an estimate for the next dose, but never as a weighing', () => {
    const { draft, lb, input, dose } = setUp();
    draft.run(logEvent, input({ date: '2026-10-12', weightKg: lb(440) }));
    expect(dose()).toMatchObject({ dose: 20, weight: { date: '2026-10-12', estimated: true } });
    expect(draft.ranch.all('weights')).toEqual([]);
  });
});

describe('a product', () => {
  it('offers the lot and expiry of its latest use, whoever logged it', () => {
    const { draft, product, input, weigh } = setUp();
    weigh('2026-10-01', 562);
    draft.role = 'hand';
    draft.run(logEvent, input({ lot: 'B2', lotExpiry: '2027-01-31' }));
    draft.run(logEvent, input({ date: '2026-10-02', lot: 'A1' }));
    expect(productDetails(draft.ranch, product)).toMatchObject({ lot: 'B2', lotExpiry: '2027-01-31' });
  });

  it('flags a lot from the day after it expires', () => {
    const { draft, input, weigh } = setUp();
    weigh('2026-10-01', 562);
    expect(logEvent(draft.ranch, input({ lotExpiry: TODAY }))).toMatchObject({ questions: [] });
    expect(logEvent(draft.ranch, input({ lot: 'A1', lotExpiry: '2026-10-14' }))).toMatchObject({
      questions: [{ message: 'Lot A1 expired on Oct 14.' }],
    });
  });

  it('can be edited or deleted without rewriting history', () => {
    const { draft, product, input, weigh, lastEvent } = setUp();
    weigh('2026-10-01', 562);
    draft.run(logEvent, input());
    draft.run(saveProduct, {
      id: product.id,
      name: 'Ivermectin',
      use: 'treatment',
      withdrawalDays: 0,
      unitPrice: 9,
    });
    draft.run(deleteProduct, { id: product.id });
    expect(lastEvent()).toMatchObject({ product: 'Pour-on', withdrawalDays: 48, cost: 115 });
  });

  it('refuses a taken name and half a label, each beside its field', () => {
    const { draft } = setUp();
    expect(
      saveProduct(draft.ranch, {
        name: ' pour-ON',
        use: 'treatment',
        dose: 2,
        doseCount: 2,
        withdrawalDays: 1.5,
      }),
    ).toEqual({
      ok: false,
      problems: {
        name: 'Pour-on is already on the list.',
        doseUnit: 'Enter a unit, such as mL.',
        repeatDays: 'Enter the days between doses.',
        withdrawalDays: 'Enter a whole number.',
      },
    });
  });

  it('is listed by last use, in the words of its label, until it is retired', () => {
    const { draft, lb, input } = setUp();
    draft.add('products', { name: '7-way', use: 'vaccination', doseCount: 2, repeatDays: 21 });
    draft.add('products', { name: 'Old', use: 'vaccination', retired: true });
    draft.run(logEvent, input({ weightKg: lb(500) }));
    expect(productsByLastUse(draft.ranch).map((product) => describeProduct(draft.ranch, product))).toEqual([
      '1 mL per 22 lb · Pour-on · 48-day withdrawal',
      'Withdrawal not recorded · 2 doses, 21 days apart',
    ]);
  });
});
