import { describe, expect, it } from 'vitest';

import { createDraft } from '@/dev/sample/draft';

import { deleteEvent } from './corrections';
import { describeEvent } from './describe';
import { describeDue, dismissFollowUps, herdDue } from './due';
import { followUpDetails } from './reminders';
import { logEvent, type EventInput } from './logEvent';

const COURSE = { product: 'Penicillin', withdrawalDays: 10, doseCount: 3, repeatDays: 2 };

function setUp() {
  const draft = createDraft({ today: '2026-03-10' });
  const groupId = draft.add('groups', { name: 'Main herd' }).id;
  const ids = ['1', '2', '3'].map((tag) => draft.addAnimal(tag, { groupId }));
  const cow = ids[0]!;
  const entry = (date: string, more: Partial<EventInput>): EventInput => ({
    type: 'treatment',
    date,
    animalIds: [cow],
    ...more,
  });
  return {
    draft,
    ids,
    cow,
    groupId,
    entry,
    log: (date: string, more: Partial<EventInput> = COURSE) => draft.run(logEvent, entry(date, more)),
    due: () => herdDue(draft.ranch).map((item) => Object.values(describeDue(draft.ranch, item)).join(' | ')),
    history: () =>
      draft.ranch.events(draft.animal(cow)).map((event) => describeEvent(draft.ranch, event).detail),
  };
}

describe('a course of doses', () => {
  it('is numbered: each completes only the next, and the last sets no more', () => {
    const { log, due, history } = setUp();
    log('2026-03-06');
    expect(due()).toEqual(['Dose 2 of 3 · Cow 1 | Overdue by 2 days · Penicillin']);
    log('2026-03-08');
    expect(due()).toEqual(['Dose 3 of 3 · Cow 1 | Today · Penicillin']);
    log('2026-03-10');
    expect(due()).toEqual([]);
    expect(history()).toEqual([1, 2, 3].map((dose) => `Penicillin · Dose ${dose} of 3`));
  });

  it('starts again at 1 once it is finished', () => {
    const { log, history } = setUp();
    for (const day of ['01', '03', '05', '10']) log(`2026-03-${day}`);
    expect(history().at(-1)).toBe('Penicillin · Dose 1 of 3');
  });

  it('carries on when the next dose names only the product, in any case', () => {
    const { log, due } = setUp();
    log('2026-03-08');
    log('2026-03-10', { product: 'penicillin', withdrawalDays: 10 });
    expect(due()).toEqual(['Dose 3 of 3 · Cow 1 | Mar 12 · penicillin']);
  });

  it('leaves one dose due when two phones log the same one', () => {
    const { draft, entry, log, due } = setUp();
    log('2026-03-08');
    const plans = [1, 2].map(() => logEvent(draft.ranch, entry('2026-03-10', COURSE)));
    for (const plan of plans) draft.save(plan);
    expect(due()).toEqual(['Dose 3 of 3 · Cow 1 | Mar 12 · Penicillin']);
  });

  it('questions a repeat that comes early, and not one on time', () => {
    const { log } = setUp();
    log('2026-03-05');
    expect(log('2026-03-07').questions).toEqual([]);
    expect(log('2026-03-08').questions).toMatchObject([
      { message: '1 already had Penicillin on Mar 7. The next dose is due Mar 9.' },
    ]);
  });

  it('questions any product given twice in a day', () => {
    const { log } = setUp();
    log('2026-03-10', { product: 'Vitamin B' });
    expect(log('2026-03-10', { product: 'Vitamin B' }).questions).toMatchObject([
      { message: '1 already had Vitamin B today.' },
    ]);
  });
});

describe('a follow-up', () => {
  const BOOSTED = { type: 'vaccination', product: '7-way', doseCount: 2, repeatDays: 21 } as const;

  it('is one line for a batch, less those that had it or have left', () => {
    const { draft, ids, log, due } = setUp();
    log('2026-02-20', { ...BOOSTED, animalIds: ids });
    expect(due()).toEqual(['Booster · 3 head | Mar 13 · 7-way · Main herd']);
    log('2026-03-10', BOOSTED);
    draft.add('events', { animalId: ids[1]!, type: 'statusChange', status: 'dead', date: '2026-03-10' });
    expect(due()).toEqual(['Booster · Cow 3 | Mar 13 · 7-way']);
  });

  it('stays due when another product is given', () => {
    const { log, due } = setUp();
    log('2025-02-17', BOOSTED);
    log('2026-03-10', { type: 'vaccination', product: 'Pinkeye' });
    expect(due()).toEqual(['Booster · Cow 1 | Overdue by 365 days · 7-way']);
  });

  it('is completed by a hand from the reminder with a new record, and is due again if that is deleted', () => {
    const { draft, log, due } = setUp();
    const [owners] = log('2026-03-01', { subject: 'Pinkeye', dueDate: '2026-03-11' }).writes;
    draft.role = 'hand';
    const { writes } = log('2026-03-10', {
      type: 'other',
      subject: 'Looked fine',
      followUpIds: [owners!.id],
    });
    expect(writes).toMatchObject([{ fields: { completes: owners!.id } }]);
    expect(due()).toEqual([]);
    draft.run(deleteEvent, { id: writes[0]!.id });
    expect(due()).toEqual(['Pinkeye recheck · Cow 1 | Tomorrow']);
  });

  it('is dismissed by anyone, once', () => {
    const { draft, ids, log, due } = setUp();
    log('2026-02-20', { ...BOOSTED, animalIds: ids });
    draft.role = 'hand';
    const item = herdDue(draft.ranch)[0]!;
    expect(draft.run(dismissFollowUps, item).label).toBe('Booster dismissed, 3 head');
    expect(due()).toEqual([]);
    expect(dismissFollowUps(draft.ranch, item).ok).toBe(false);
  });

  it('can be declined, though the label calls for one', () => {
    const { log, due } = setUp();
    log('2026-03-10', { ...BOOSTED, dueDate: null });
    expect(due()).toEqual([]);
  });

  it('of a breeding is done by any preg check, which brings the birth into the list', () => {
    const { ids, log, due } = setUp();
    log('2026-01-09', { type: 'breeding', dueDate: '2026-03-10' });
    expect(due()).toEqual(['Preg check · Cow 1 | Today', 'Calving · Cow 1 | Oct 19']);
    log('2026-03-10', { type: 'pregCheck', result: 'bred', daysBred: 40, animalIds: ids });
    expect(due()).toEqual(['Calving · 3 head | Nov 8 · Main herd']);
  });
});

describe('the form opened from a reminder', () => {
  it("has the dose and the longer withdrawal that a vet set, and today's lot", () => {
    const { draft, ids, log } = setUp();
    const label = { dose: 10, doseUnit: 'mL', withdrawalDays: 10 };
    const productId = draft.add('products', { name: 'Penicillin', use: 'treatment', ...label }).id;
    const [due] = log('2026-03-08', {
      ...COURSE,
      ...label,
      productId,
      subject: 'Foot rot',
      dose: 30,
      withdrawalDays: 45,
      lot: 'A',
    }).writes;
    log('2026-03-09', { ...COURSE, productId, animalIds: [ids[1]!], lot: 'B' });
    expect(followUpDetails(draft.ranch, [due!.id])).toMatchObject({
      subject: 'Foot rot',
      dose: 30,
      withdrawalDays: 45,
      doseCount: 3,
      lot: 'B',
    });
  });

  it("never offers one animal's dose for the rest", () => {
    const { draft, ids, log } = setUp();
    const byWeight = { dose: 1, doseUnit: 'mL', dosePerKg: 10, weightKg: 200, weightsKg: { [ids[0]!]: 600 } };
    log('2026-03-08', { ...COURSE, ...byWeight, animalIds: ids });
    expect(followUpDetails(draft.ranch, herdDue(draft.ranch)[0]!.followUpIds)).toMatchObject({
      product: 'Penicillin',
      dose: undefined,
    });
  });
});
