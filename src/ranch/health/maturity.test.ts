import { describe, expect, it } from 'vitest';

import { createDraft } from '@/dev/sample/draft';

import { jobsFor } from '../chute/jobs';
import { saveWorking, workingsOf } from '../chute/workings';
import { partitionByEligibility } from './eventChecks';
import { logEvent } from './logEvent';

const date = '2026-10-15';

/** A cow, her twins and the herd bull, as they are selected by their group. */
function createMixedGroup() {
  const draft = createDraft({ today: date });
  const cowId = draft.addAnimal('41');
  const calfFields = { origin: 'born', birthDate: '2026-03-01', damId: cowId } as const;
  const heiferCalfId = draft.addAnimal('41-26', { ...calfFields, sex: 'heifer' });
  const bullCalfId = draft.addAnimal('41-26B', { ...calfFields, sex: 'male' });
  const herdBullId = draft.addAnimal('900', { sex: 'male', birthDate: '2022-02-01' });
  return { draft, heiferCalfId, bullCalfId, herdBullId };
}

describe('an event for a group of mixed ages', () => {
  it.each(['pregCheck', 'breeding'] as const)('excludes an unweaned heifer from %s', (type) => {
    const { draft } = createMixedGroup();
    const { animals, leftOut } = partitionByEligibility(draft.ranch, draft.ranch.animals(), { type, date });
    expect(animals.map(({ tag }) => tag)).toEqual(['41']);
    expect(leftOut).toContain('41-26 (not weaned)');
  });

  it('includes a weaned heifer in a preg check', () => {
    const { draft, heiferCalfId } = createMixedGroup();
    draft.run(logEvent, { type: 'weaning', date, animalIds: [heiferCalfId] });
    expect(
      partitionByEligibility(draft.ranch, [draft.animal(heiferCalfId)], { type: 'pregCheck', date }).leftOut,
    ).toBeUndefined();
  });

  it('includes a bulk-added heifer with an estimated birth date in a preg check', () => {
    const { draft } = createMixedGroup();
    const heiferId = draft.addAnimal('R1', {
      sex: 'heifer',
      origin: 'born',
      birthDate: date,
      birthAccuracy: 'estimated',
    });
    expect(
      partitionByEligibility(draft.ranch, [draft.animal(heiferId)], { type: 'pregCheck', date }).leftOut,
    ).toBeUndefined();
  });

  it('excludes the herd bull from weaning', () => {
    const { draft } = createMixedGroup();
    expect(
      partitionByEligibility(draft.ranch, draft.ranch.animals(), { type: 'weaning', date }).leftOut,
    ).toBe('41 (a dam); 900 (grown)');
  });

  it('asks for confirmation before castrating the herd bull', () => {
    const { draft, bullCalfId, herdBullId } = createMixedGroup();
    const plan = draft.run(logEvent, { type: 'castration', date, animalIds: [bullCalfId, herdBullId] });
    expect(plan.questions).toMatchObject([{ title: 'Castrate 900?' }]);
  });
});

describe('adults without a birth date', () => {
  it('excludes a dry cow from the weaning of her group', () => {
    const { draft } = createMixedGroup();
    draft.addAnimal('52');
    const { animals } = partitionByEligibility(draft.ranch, draft.ranch.animals(), { type: 'weaning', date });
    expect(animals.map(({ tag }) => tag)).toEqual(['41-26', '41-26B']);
  });

  it('excludes a dry cow from a weaning task at the chute', () => {
    const { draft } = createMixedGroup();
    const dryCowId = draft.addAnimal('52');
    draft.run(saveWorking, {
      name: 'Fall',
      weigh: false,
      pregCheck: true,
      products: [],
      tasks: [{ type: 'weaning' }],
    });
    expect(jobsFor(draft.ranch, workingsOf(draft.ranch)[0]!, draft.animal(dryCowId))).toEqual([]);
  });

  it('weans a selection that has only the default sex', () => {
    const draft = createDraft({ today: date });
    for (const tag of ['1', '2']) draft.addAnimal(tag);
    expect(
      partitionByEligibility(draft.ranch, draft.ranch.animals(), { type: 'weaning', date }).leftOut,
    ).toBeUndefined();
  });

  it('asks for confirmation before castrating a bull that was turned in', () => {
    const { draft, bullCalfId } = createMixedGroup();
    const bullId = draft.addAnimal('901', { sex: 'male' });
    const groupId = draft.add('groups', { name: 'Main herd' }).id;
    draft.run(logEvent, { type: 'bullIn', date: '2026-06-01', animalIds: [bullId], groupId });
    const plan = draft.run(logEvent, { type: 'castration', date, animalIds: [bullCalfId, bullId] });
    expect(plan.questions).toMatchObject([{ title: 'Castrate 901?' }]);
  });
});
