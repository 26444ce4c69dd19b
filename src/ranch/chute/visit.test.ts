import { describe, expect, it } from 'vitest';

import { eidOf, penCalves, startWorking } from '@/dev/sample/chuteDay';
import { createDraft } from '@/dev/sample/draft';

import { weaningWeightOf } from '../breeding/growth';
import { pregnancyOf } from '../breeding/pregnancy';
import { holdOn } from '../health/withdrawal';
import { extraProblems } from './jobs';
import { candidatesFor, progressOf } from './roster';
import { summarize } from './summary';
import { saveVisit, takeBackVisit, type VisitInput } from './visit';
import { deleteWorking, finishWorking, saveWorking, setupOf, workingsOf, type Setup } from './workings';

function day(setup?: Partial<Setup>) {
  const draft = createDraft({ today: '2026-10-15' });
  const pen = penCalves(draft, 4);
  const chute = startWorking(draft, pen, setup);
  const workingId = chute().working.id;
  const { weight } = draft.ranch.measures;
  const plan = (animalId: string, lb?: number, more: Partial<VisitInput> = {}) =>
    saveVisit(draft.ranch, { workingId, animalId, weightKg: lb && weight.toStored(lb), ...more });
  const [bull, heifer, third, fourth] = pen.calves as [string, string, string, string];
  return {
    ...{ draft, pen, chute, workingId, weight, plan, bull, heifer, third, fourth },
    work: (...input: Parameters<typeof plan>) => draft.save(plan(...input)),
    events: (id: string) => draft.ranch.events(draft.animal(id)),
    summary: () => summarize(draft.ranch, chute().working),
    progress: () => progressOf(draft.ranch, chute().working),
  };
}

describe('an animal through the chute', () => {
  it('gets its weight and each product, dosed for that weight', () => {
    const { draft, bull, work, events } = day();
    expect(work(bull, 562)).toMatchObject({ label: '601 · 562 lb', questions: [], writes: { length: 3 } });
    expect(events(bull)).toMatchObject([
      { type: 'vaccination', product: '7-way', dose: 2, lot: 'C2291' },
      { type: 'treatment', product: 'Pour-on', dose: 25.5 },
    ]);
    expect(holdOn(draft.ranch, draft.animal(bull))?.clearOn).toBe('2026-12-03');
  });

  it('is not dosed twice, though it can get what it missed and a corrected weight', () => {
    const { draft, pen, bull, work, events, weight } = day();
    work(bull, 526, { skipped: [pen.pourOn] });
    expect(work(bull, undefined, { skipped: [pen.pourOn] })).toMatchObject({ writes: [], questions: [] });
    work(bull, 562);
    expect(events(bull).map(({ dose }) => dose)).toEqual([2, 25.5]);
    expect(draft.ranch.weights(draft.animal(bull)).map(({ weightKg }) => weight.figure(weightKg))).toEqual([
      '405',
      '562',
    ]);
  });

  it('is not dosed again in a second working of the same day', () => {
    const { draft, pen, bull, work, events } = day();
    work(bull, 562);
    work(bull, 562, { workingId: startWorking(draft, pen)().working.id });
    expect(events(bull)).toHaveLength(2);
  });

  it('counts as seen with everything skipped', () => {
    const { pen, bull, work, progress } = day();
    expect(work(bull, undefined, { skipped: [pen.vaccine, pen.pourOn] }).questions).toMatchObject([
      { title: 'No weight.' },
    ]);
    expect(progress()).toMatchObject({ worked: 1, total: 4 });
  });

  it('needs a guess for a dose by weight when there is no scale', () => {
    const { draft, bull, plan, work } = day({ weigh: false });
    expect(plan(bull)).toMatchObject({
      problems: { weightKg: expect.stringContaining('Pour-on goes by weight') },
    });
    work(bull, 550);
    expect(draft.ranch.weights(draft.animal(bull)).at(-1)?.method).toBe('estimate');
  });

  it('can be treated, noted, retagged, sorted and marked in the one save', () => {
    const { draft, bull, work, events, progress } = day({ products: [] });
    const productId = draft.add('products', {
      name: 'Oxytet',
      use: 'treatment',
      dose: 4.5,
      doseUnit: 'mL',
      dosePerKg: 45,
    }).id;
    const groupId = draft.add('groups', { name: 'Sick pen' }).id;
    work(bull, 480, {
      extras: [{ productId, subject: 'Pinkeye', dose: 20 }],
      notes: 'Left eye',
      tag: '701',
      groupId,
      toCull: true,
    });
    expect(draft.animal(bull)).toMatchObject({ tag: '701', groupId, toCull: true });
    expect(events(bull).slice(-2)).toMatchObject([{ subject: 'Pinkeye', dose: 20 }, { notes: 'Left eye' }]);
    expect(progress()).toMatchObject({ worked: 1, total: 4 });
    expect(
      Object.keys(
        extraProblems(draft.ranch, draft.animal(bull), { productId, dose: NaN, temperatureC: 104 }),
      ),
    ).toEqual(['dose', 'temperatureC']);
  });

  it('stores the withdrawal and lot entered for its own treatment', () => {
    const { pen, bull, work, events } = day();
    work(bull, 562, { extras: [{ productId: pen.pourOn, withdrawalDays: 90, lot: 'X1' }] });
    expect(events(bull).at(-1)).toMatchObject({ product: 'Pour-on', withdrawalDays: 90, lot: 'X1' });
  });

  it('needs confirmation for a castration when it is an adult', () => {
    const { draft, work } = day({ tasks: [{ type: 'castration' }] });
    const herdBullId = draft.addAnimal('900', { sex: 'male', birthDate: '2022-02-01' });
    expect(work(herdBullId, 1900).questions).toMatchObject([{ title: 'Castrate 900?' }]);
  });

  it('gets only the tasks that can apply to it', () => {
    const tasks: Setup['tasks'] = [{ type: 'castration', method: 'Band' }, { type: 'weaning' }];
    const { draft, bull, heifer, work, events } = day({ products: [], tasks, pregCheck: true });
    expect(work(bull, 562).questions).toEqual([]);
    expect(work(heifer, 540).questions).toMatchObject([{ title: 'No preg result.' }]);
    expect(draft.animal(bull).sex).toBe('steer');
    expect(events(heifer).map(({ type }) => type)).toEqual(['weaning']);
    expect(weaningWeightOf(draft.ranch, draft.animal(heifer))?.occasion).toBe('weaning');
  });

  it('has its preg check corrected by a second pass', () => {
    const { draft, heifer, work, plan, events } = day({ products: [], weigh: false, pregCheck: true });
    expect(plan(heifer, undefined, { result: 'bred', daysBred: 390 }).ok).toBe(false);
    work(heifer, undefined, { result: 'open' });
    work(heifer, undefined, { result: 'bred', daysBred: 120 });
    expect(events(heifer)).toHaveLength(1);
    expect(pregnancyOf(draft.ranch, draft.animal(heifer))?.due?.from).toBe('2027-03-27');
  });

  it('is added to the group when it is a stranger', () => {
    const { draft, pen, work, plan, events, progress } = day();
    expect(plan('twin', 500, { isNew: true, tag: '601' })).toMatchObject({
      problems: { tag: expect.stringContaining('Duplicate') },
    });
    work('new', 500, { isNew: true, tag: '900', externalId: eidOf(900), sex: 'steer' });
    expect(draft.animal('new')).toMatchObject({
      tag: '900',
      externalId: eidOf(900),
      groupId: pen.groupId,
      enteredOn: undefined,
    });
    expect(events('new')).toHaveLength(2);
    expect(progress()).toMatchObject({ worked: 1, total: 5 });
  });

  it('is found if it was missing, and questioned once if it was sold', () => {
    const { draft, bull, heifer, work } = day();
    draft.add('events', { animalId: bull, type: 'statusChange', date: '2026-09-01', status: 'missing' });
    draft.add('events', { animalId: heifer, type: 'statusChange', date: '2026-09-01', status: 'sold' });
    expect(work(bull, 562).questions).toEqual([]);
    expect(draft.animal(bull).status).toBe('active');
    expect(work(heifer, 540).questions).toHaveLength(1);
  });

  it('asks before a new EID replaces the old', () => {
    const { draft, bull, work } = day();
    expect(work(bull, 562, { externalId: eidOf(900) }).questions).toMatchObject([
      { title: 'Replace its ID?' },
    ]);
    expect(draft.animal(bull).externalId).toBe(eidOf(900));
  });

  it('can be taken out again, hold and all', () => {
    const { draft, bull, work, workingId, progress } = day();
    work(bull, 562);
    draft.run(takeBackVisit, { workingId, animalId: bull });
    expect(progress().worked).toBe(0);
    expect(holdOn(draft.ranch, draft.animal(bull))).toBeUndefined();
  });
});

describe('a keyed tag', () => {
  it('shows both cow 41 and her calf, the group being worked first', () => {
    const { draft, pen, chute } = day();
    const cows = draft.add('groups', { name: 'Cows' }).id;
    draft.addAnimal('41', { groupId: cows });
    for (const tag of ['41-27', '410', '411', '412', '141']) draft.addAnimal(tag, { groupId: pen.groupId });
    const offered = (groupId: string) =>
      candidatesFor(draft.ranch, { ...chute().working, groupId }, '41', 4).map(({ tag }) => tag);
    expect(offered(pen.groupId)).toEqual(['41-27', '41', '410', '411']);
    expect(offered(cows)).toEqual(['41', '41-27', '410', '411']);
  });

  it('ranks partial matches that are not yet worked first', () => {
    const { draft, chute, bull, work } = day();
    work(bull, 562);
    const candidates = candidatesFor(draft.ranch, chute().working, '60', 4);
    expect(candidates.map(({ tag }) => tag)).toEqual(['602', '603', '604', '601']);
  });

  it('offers one that was sold only while nobody else wears its tag', () => {
    const { draft, chute } = day();
    draft.addAnimal('77', { status: 'sold' });
    const offered = () => candidatesFor(draft.ranch, chute().working, '77', 4).map(({ status }) => status);
    expect(offered()).toEqual(['sold']);
    draft.addAnimal('77');
    expect(offered()).toEqual(['active']);
  });
});

describe('a working', () => {
  it('takes a hand’s new lot and finish without a write to the owner’s record', () => {
    const { draft, pen, chute, workingId: id, bull, heifer, work, summary } = day();
    work(bull, 562);
    draft.role = 'hand';
    draft.run(saveWorking, {
      ...setupOf(chute().working),
      id,
      products: [{ productId: pen.vaccine, lot: ' C2300 ', lotExpiry: '' }],
    });
    work(heifer, 540);
    draft.run(finishWorking, { id });
    expect(workingsOf(draft.ranch)).toMatchObject([{ id, finished: true, revision: 2 }]);
    expect(summary().products[0]).toEqual({
      name: '7-way',
      doses: 2,
      dose: 4,
      doseUnit: 'mL',
      lots: ['C2291', 'C2300'],
    });
  });

  it('reports the clear date of its longest withdrawal', () => {
    const { bull, work, summary } = day();
    work(bull, 562);
    expect(summary()).toMatchObject({ lastClearDate: '2026-12-03', hasUnrecordedWithdrawal: false });
  });

  it('asks before starting with an expired lot', () => {
    const { draft, pen, chute } = day();
    const products = [{ productId: pen.vaccine, lotExpiry: '2026-10-14' }];
    expect(draft.run(saveWorking, { ...setupOf(chute().working), products }).questions).toHaveLength(1);
  });

  it('sums up head, weights, gain, percent bred and who was not seen', () => {
    const { draft, bull, heifer, fourth, work, summary, weight } = day({ pregCheck: true });
    work(bull, 545);
    work(heifer, 475, { result: 'bred' });
    work(fourth, 510, { result: 'open' });
    const { worked, notSeen, meanWeightKg, meanKgPerDay, checked, bred, products } = summary();
    expect(worked.map(({ animal }) => animal.tag)).toEqual(['604', '602', '601']);
    expect(notSeen.map(({ tag }) => tag)).toEqual(['603']);
    expect([weight.format(meanWeightKg), draft.ranch.measures.gain.format(meanKgPerDay)]).toEqual([
      '510 lb',
      '1.5 lb/day',
    ]);
    expect([bred, checked]).toEqual([1, 2]);
    expect(products[1]?.dose).toBeCloseTo(24.8 + 21.6 + 23.2);
  });

  it('counts an animal once, and says so, when two phones worked it apart', () => {
    const { draft, bull, plan, summary } = day();
    for (const outcome of [plan(bull, 562), plan(bull, 560)]) draft.save(outcome);
    expect(summary()).toMatchObject({ worked: { length: 1 }, dosedTwice: [{ tag: '601' }] });
  });

  it('remembers who was not seen after the group has moved on', () => {
    const { draft, pen, workingId: id, bull, third, work, progress } = day();
    work(bull, 562);
    draft.run(finishWorking, { id });
    draft.today = '2027-05-01';
    draft.add('events', { animalId: third, type: 'statusChange', date: '2027-01-05', status: 'sold' });
    draft.addAnimal('701', { groupId: pen.groupId, origin: 'born', birthDate: '2027-03-01' });
    expect(progress().notSeen.map(({ tag }) => tag)).toEqual(['602', '603', '604']);
  });

  it('can be deleted only while nothing was worked in it', () => {
    const { draft, workingId: id, bull, work } = day();
    expect(deleteWorking(draft.ranch, { id }).ok).toBe(true);
    work(bull, 562);
    expect(deleteWorking(draft.ranch, { id }).ok).toBe(false);
  });
});
