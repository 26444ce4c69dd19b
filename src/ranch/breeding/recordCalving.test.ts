import { describe, expect, it } from 'vitest';

import { createDraft } from '@/dev/sample/draft';

import { animalsWith } from '../herd/counts';
import { unweanedCalves } from '../herd/family';
import { suggestCalfTag } from '../herd/identity';
import { calvingsOf, meanCalvingInterval } from './calvings';
import { fosterCalvesOf, graftCalf } from './graft';
import { birthWeightOf } from './growth';
import { possibleSires } from './likelySire';
import { pregnancyOf } from './pregnancy';
import { calfBreed, correctBirth, recordCalving, type CalvingInput } from './recordCalving';

const TODAY = '2027-03-25';
const HEIFER = { tag: '41-27', sex: 'heifer' } as const;

function shed() {
  const draft = createDraft({ today: TODAY });
  const groupId = draft.add('groups', { name: 'Main herd' }).id;
  const damId = draft.addAnimal('41', { groupId, sex: 'heifer', breed: 'Angus', birthDate: '2022-03-01' });
  draft.add('events', {
    animalId: damId,
    type: 'pregCheck',
    date: '2026-10-15',
    result: 'bred',
    daysBred: 120,
  });
  const plan = (input: Partial<CalvingInput>) =>
    recordCalving(draft.ranch, { damId, date: TODAY, calves: [HEIFER], ...input });
  const dam = () => draft.animal(damId);
  return {
    ...{ draft, groupId, damId, dam, plan },
    calve: (input: Partial<CalvingInput> = {}) => draft.save(plan(input)),
    calvings: () => calvingsOf(draft.ranch, dam()),
  };
}

describe('a calving', () => {
  it('offers 41-27 for dam 41’s calf of 2027, and 41-27B for its twin', () => {
    const { draft, dam } = shed();
    expect(suggestCalfTag(draft.ranch, dam(), TODAY)).toBe('41-27');
    expect(suggestCalfTag(draft.ranch, dam(), TODAY, ['41-27'])).toBe('41-27B');
  });

  it('creates twins with their births and weights, and ends her pregnancy, in one save', () => {
    const { draft, groupId, dam, calve, calvings } = shed();
    const calves = [
      { ...HEIFER, weightKg: 30 },
      { tag: '41-27B', sex: 'male', weightKg: 32 },
    ] as const;
    expect(calve({ calves, ease: 2, groupId }).questions).toEqual([]);
    const twins = calvings()[0]!.calves;
    expect(twins).toMatchObject([
      { tag: '41-27', groupId },
      { tag: '41-27B', enteredOn: TODAY },
    ]);
    expect(twins.map((calf) => birthWeightOf(draft.ranch, calf)?.weightKg)).toEqual([30, 32]);
    expect(draft.ranch.events(twins[0]!)).toMatchObject([{ type: 'birth', ease: 2 }]);
    expect(pregnancyOf(draft.ranch, dam())).toBeUndefined();
    expect(dam().sex).toBe('female');
  });

  it('keeps a stillborn calf in her record and out of inventory, with no tag', () => {
    const { draft, dam, calve, calvings } = shed();
    calve({ calves: [{ stillborn: true }] });
    expect(calvings()).toMatchObject([{ calves: [], losses: [{ result: 'stillborn' }] }]);
    expect(animalsWith(draft.ranch, 'active')).toHaveLength(1);
    expect(dam().sex).toBe('female');
    draft.run(correctBirth, {
      id: calvings()[0]!.losses[0]!.id,
      result: 'abortion',
      date: '2027-01-02',
      ease: 1,
    });
    expect(calvings()[0]?.losses[0]).not.toHaveProperty('ease');
    expect(dam().sex).toBe('heifer');
  });

  it('names the calf that each problem belongs to', () => {
    const { plan } = shed();
    expect(
      plan({ calves: [HEIFER, { tag: '41-27', weightKg: NaN }, { sex: 'male', fosterDamId: '' }] }),
    ).toEqual({
      ok: false,
      problems: {
        'calves[1].tag': expect.stringContaining('Duplicate tag'),
        'calves[1].sex': 'Choose one.',
        'calves[1].weightKg': 'Enter a number.',
        'calves[2].tag': 'Give it a tag.',
        'calves[2].fosterDamId': 'Choose the foster dam.',
      },
    });
  });

  it('refuses a future date and a male dam', () => {
    const { draft, plan } = shed();
    expect(plan({ date: '2027-03-26' })).toEqual({
      ok: false,
      problems: { date: 'Pick today or an earlier day.' },
    });
    expect(plan({ damId: draft.addAnimal('B1', { sex: 'male' }) })).toHaveProperty('problems.damId');
  });

  it('questions a second calving too soon, and a weight that no newborn has', () => {
    const { plan, calve } = shed();
    expect(plan({ calves: [{ ...HEIFER, weightKg: 360 }] })).toMatchObject({
      questions: [{ title: 'Is 794 lb right?' }],
    });
    calve({ date: '2027-02-01' });
    const calves = [{ ...HEIFER, tag: '41-27B' }];
    expect(plan({ calves })).toMatchObject({ questions: [{ title: 'Is this the right dam?' }] });
    expect(plan({ calves, date: '2027-02-02' })).toMatchObject({
      questions: [{ title: 'Add to the same birth?' }],
    });
  });

  it('has an interval from her last, where a stillbirth counts and an abortion doesn’t', () => {
    const { calve, calvings } = shed();
    calve({ date: '2024-03-01', calves: [{ ...HEIFER, tag: '41-24' }] });
    calve({ date: '2025-03-11', calves: [{ stillborn: true }] });
    calve({ date: '2025-11-01', calves: [] });
    calve();
    expect(calvings().map(({ intervalDays }) => intervalDays)).toEqual([undefined, 375, undefined, 744]);
    expect(meanCalvingInterval(calvings())).toBe(559.5);
  });
});

describe('the likely sire', () => {
  it('is the bull that she ran with at conception, unless an insemination fits', () => {
    const { draft, groupId, damId, dam } = shed();
    const bull = (tag: string, from: string, to: string) => {
      const animalId = draft.addAnimal(tag, { sex: 'male', breed: 'Hereford' });
      draft.add('events', { animalId, type: 'bullIn', date: from, groupId });
      draft.add('events', { animalId, type: 'bullOut', date: to, groupId });
    };
    const sires = () => possibleSires(draft.ranch, dam(), TODAY);
    bull('B1', '2026-06-01', '2026-07-10');
    bull('B2', '2026-07-10', '2026-08-20');
    expect(sires().map(({ tag }) => tag)).toEqual(['B1']);
    expect(calfBreed(dam(), sires()[0])).toBe('Hereford × Angus');
    bull('B3', '2026-06-01', '2026-08-20');
    expect(sires()).toHaveLength(2);
    const sireId = draft.addAnimal('AI7', { sex: 'male', status: 'reference', breed: 'angus' });
    draft.add('events', { animalId: damId, type: 'breeding', date: '2026-06-12', sireId });
    expect(sires().map(({ tag }) => tag)).toEqual(['AI7']);
    expect(calfBreed(dam(), sires()[0])).toBe('Angus');
  });
});

describe('a grafted calf', () => {
  it.each(['at birth', 'later'])('keeps its birth dam and gains a foster dam, %s', (when) => {
    const { draft, damId, dam, calve, calvings } = shed();
    const groupId = draft.add('groups', { name: 'Barn' }).id;
    const fosterDamId = draft.addAnimal('52', { groupId });
    calve({ calves: [when === 'later' ? HEIFER : { ...HEIFER, fosterDamId }] });
    const calfId = calvings()[0]!.calves[0]!.id;
    if (when === 'later') draft.run(graftCalf, { calfId, fosterDamId, date: TODAY });
    expect(draft.animal(calfId)).toMatchObject({ fosterDamId, groupId, record: { damId } });
    expect(fosterCalvesOf(draft.ranch, draft.animal(fosterDamId))).toHaveLength(1);
    expect(calvingsOf(draft.ranch, draft.animal(fosterDamId))).toEqual([]);
    expect(unweanedCalves(draft.ranch, [dam()])).toEqual([]);
    for (const wrong of [
      calfId,
      fosterDamId,
      draft.addAnimal('S', { sex: 'steer' }),
      draft.addAnimal('E', { species: 'sheep' }),
    ]) {
      expect(graftCalf(draft.ranch, { calfId, fosterDamId: wrong, date: TODAY })).toHaveProperty(
        'problems.fosterDamId',
      );
    }
  });
});
