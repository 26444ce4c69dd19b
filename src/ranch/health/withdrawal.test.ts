import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createDraft } from '@/dev/sample/draft';
import { addDays } from '@/src/records/days';
import type { Fields } from '@/src/records/kinds';

import { blankWithdrawals, fillWithdrawal } from './blankWithdrawals';
import { deleteEvent } from './corrections';
import { herdOnHold, holdBadge, holdOn, holdStop, holdWords } from './withdrawal';

function setUp(today = '2026-03-10') {
  const draft = createDraft({ today });
  const animalId = draft.addAnimal('641');
  return {
    draft,
    animalId,
    dose: (date: string, withdrawalDays?: number, more: Partial<Fields<'events'>> = {}) =>
      draft.add('events', { animalId, type: 'treatment', date, product: 'Oxytet', withdrawalDays, ...more }),
    hold: (day?: string) => holdOn(draft.ranch, draft.animal(animalId), day),
  };
}

describe('a withdrawal hold', () => {
  it('of 28 days from 1 March holds through 29 March, and is clear on 30 March', () => {
    const { dose, hold } = setUp();
    dose('2026-03-01', 28);
    expect(hold('2026-02-28')).toBeUndefined();
    expect(hold('2026-03-01')?.clearOn).toBe('2026-03-30');
    expect(hold('2026-03-29')?.clearOn).toBe('2026-03-30');
    expect(hold('2026-03-30')).toBeUndefined();
    expect(holdWords(hold()!, '2026-03-10')).toEqual({
      title: 'In withdrawal.',
      detail: 'Clear to sell Mar 30.',
    });
  });

  it('ends on the latest clear date, whichever dose came last', () => {
    const { dose, hold } = setUp();
    dose('2026-03-01', 28);
    dose('2026-03-09', 4);
    expect(hold()?.clearOn).toBe('2026-03-30');
  });

  it('counts a dose that a phone further east dated tomorrow', () => {
    const { draft, dose, hold } = setUp('2026-03-11');
    dose('2026-03-11', 4);
    draft.today = '2026-03-10';
    expect(hold()?.clearOn).toBe('2026-03-16');
  });

  it('is none for 0 days, even on the day of the dose', () => {
    const { dose, hold } = setUp();
    dose('2026-03-10', 0);
    expect(hold()).toBeUndefined();
  });

  it('comes from a product given with any kind of event', () => {
    const { dose, hold } = setUp();
    dose('2026-03-01', undefined, { type: 'branding', product: undefined });
    expect(hold()).toBeUndefined();
    dose('2026-03-02', 21, { type: 'other', subject: 'Dehorning' });
    expect(hold()?.clearOn).toBe('2026-03-24');
    dose('2026-03-03', undefined, { type: 'branding' });
    expect(hold('2027-01-01')?.unrecorded).toHaveLength(1);
  });

  it('follows an animal into the record that it is merged with', () => {
    const { draft, animalId, dose } = setUp();
    dose('2026-03-01', 28);
    const intoId = draft.addAnimal('641B');
    draft.add('merges', { animalId, intoId, date: '2026-03-10' });
    expect(herdOnHold(draft.ranch).map(({ animal }) => animal.id)).toEqual([intoId]);
  });

  it('is lifted by deleting the dose, which says so first', () => {
    const { draft, dose, hold } = setUp();
    const plan = draft.run(deleteEvent, { id: dose('2026-03-01', 28).id });
    expect(plan.questions[0]?.message).toContain('will no longer hold 641');
    expect(hold()).toBeUndefined();
  });

  it('holds on exactly the days that some dose covers', () => {
    const doses = fc.array(fc.tuple(fc.nat(60), fc.nat(40)), { maxLength: 5 });
    fc.assert(
      fc.property(doses, fc.nat(110), (given, day) => {
        const { dose, hold } = setUp('2026-12-31');
        for (const [on, days] of given) dose(addDays('2026-02-01', on), days);
        const isCovered = given.some(([on, days]) => days > 0 && on <= day && day <= on + days);
        expect(!!hold(addDays('2026-02-01', day))).toBe(isCovered);
      }),
      { seed: 5, numRuns: 200 },
    );
  });
});

describe('while a correction has a rival', () => {
  function contested(shownDays: number | undefined, rival: Partial<Fields<'events'>>) {
    const { draft, animalId, dose } = setUp();
    const event = dose('2026-03-01', shownDays);
    const events = [{ ...event, rival: { ...event, ...rival } }];
    return holdOn({ ...draft.ranch, events: () => events }, draft.animal(animalId));
  }

  it('the longer period holds, on either side', () => {
    expect(contested(4, { withdrawalDays: 28 })?.clearOn).toBe('2026-03-30');
    expect(contested(28, { withdrawalDays: 4 })?.clearOn).toBe('2026-03-30');
    expect(contested(4, { date: '2026-03-08' })?.clearOn).toBe('2026-03-13');
  });

  it('days that the owner filled in stand, unless the rival names another product', () => {
    expect(contested(4, { withdrawalDays: undefined })).toBeUndefined();
    expect(contested(4, { withdrawalDays: undefined, product: 'Tulathromycin' })?.unrecorded).toHaveLength(1);
  });
});

describe('withdrawal days left blank', () => {
  it('are never clear, however long ago, and name no day to sell', () => {
    const { dose, hold } = setUp();
    dose('2020-05-01', undefined, { type: 'vaccination', product: undefined });
    expect(holdBadge(hold()!)).toBe('Hold?');
    dose('2026-03-01', 28);
    expect(holdWords(hold()!, '2026-03-10')).toEqual({
      title: 'Withdrawal not recorded.',
      detail: 'A vaccination on May 1, 2020. Another dose clears Mar 30.',
    });
  });

  it('are filled in once for every dose of a product, which learns them too', () => {
    const { draft, dose, hold } = setUp();
    const product = draft.add('products', { name: 'Oxytet', use: 'treatment' });
    dose('2026-03-01', undefined, { productId: product.id });
    dose('2026-02-01', undefined, { animalId: draft.addAnimal('642'), product: 'OXYTET' });
    const blanks = blankWithdrawals(draft.ranch, draft.ranch.animals());
    expect(blanks.map(({ events }) => events.length)).toEqual([2]);
    const eventIds = blanks[0]!.events.map(({ id }) => id);
    expect(fillWithdrawal(draft.ranch, { eventIds, withdrawalDays: undefined }).ok).toBe(false);
    expect(draft.run(fillWithdrawal, { eventIds, withdrawalDays: 28 }).label).toBe(
      '28-day withdrawal, 2 head',
    );
    expect(hold()).toMatchObject({ clearOn: '2026-03-30', unrecorded: [] });
    expect(draft.ranch.get('products', product.id)?.withdrawalDays).toBe(28);
  });

  it('can be filled in by their author or the owner, and by no other hand', () => {
    const { draft, dose } = setUp();
    const owners = dose('2026-03-01');
    draft.role = 'hand';
    const own = dose('2026-03-02');
    const mayFill = (id: string) => fillWithdrawal(draft.ranch, { eventIds: [id], withdrawalDays: 0 }).ok;
    expect(blankWithdrawals(draft.ranch, draft.ranch.animals()).map((blank) => blank.mayFill)).toEqual([
      true,
      false,
    ]);
    expect([mayFill(owners.id), mayFill(own.id)]).toEqual([false, true]);
    draft.role = 'owner';
    expect(mayFill(own.id)).toBe(true);
  });
});

describe('the stop on selling or culling', () => {
  it('names those held on that date, and those not recorded', () => {
    const { draft, dose } = setUp();
    dose('2026-03-01', 28);
    dose('2026-03-01', undefined, { animalId: draft.addAnimal('700') });
    draft.addAnimal('800');
    const stop = (day: string) => holdStop(draft.ranch, draft.ranch.animals(), day)?.message;
    expect(stop('2026-03-10')).toBe(
      '641 is in withdrawal, clear to sell Mar 30. Withdrawal not recorded for 700.',
    );
    expect(stop('2026-02-28')).toBeUndefined();
  });
});
