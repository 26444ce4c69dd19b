import { describe, expect, it } from 'vitest';

import { createDraft } from '@/dev/sample/draft';
import type { Fields } from '@/src/records/kinds';

import { deleteRecords } from '../core';
import { dueDateFor } from './gestation';
import { expectedBirths, pregnancyOf } from './pregnancy';
import { describePregnancy } from './words';

function herd(today = '2026-11-01') {
  const draft = createDraft({ today });
  const groupId = draft.add('groups', { name: 'Main herd' }).id;
  const cow = draft.addAnimal('41', { groupId });
  const bull = draft.addAnimal('B1', { sex: 'male' });
  const log = (
    animalId: string,
    type: Fields<'events'>['type'],
    date: string,
    more: Partial<Fields<'events'>> = {},
  ) => draft.add('events', { animalId, type, date, ...more });
  const season = (from: string, to?: string) => {
    log(bull, 'bullIn', from, { groupId });
    if (to) log(bull, 'bullOut', to, { groupId });
  };
  const calve = (birthDate: string) =>
    draft.addAnimal(`41-${birthDate}`, { origin: 'born', sex: 'heifer', birthDate, damId: cow, groupId });
  const state = (id = cow) => pregnancyOf(draft.ranch, draft.animal(id));
  return { draft, groupId, cow, bull, log, season, calve, state };
}

const on = (day: string) => ({ from: day, to: day });

describe('due dates', () => {
  it.each([
    ['cattle', '2026-10-11'],
    ['horse', '2026-12-07'],
    ['sheep', '2026-05-28'],
    ['goat', '2026-05-31'],
    ['pig', '2026-04-25'],
    ['other', undefined],
  ] as const)('follow the gestation of %s', (species, due) => {
    expect(dueDateFor(species, '2026-01-01')).toBe(due);
  });

  it('put a cow 120 days bred on 2026-10-15 at 2027-03-27', () => {
    const { cow, log, state } = herd();
    log(cow, 'pregCheck', '2026-10-15', { result: 'bred', daysBred: 120 });
    expect(state()).toEqual({ state: 'bred', since: '2026-10-15', due: on('2027-03-27') });
    expect(describePregnancy(state()!, '2026-11-01')).toBe('Bred · due Mar 27, 2027');
  });

  it('come from the latest insemination, and stretch to a clean-up bull', () => {
    const { cow, log, season, state } = herd();
    log(cow, 'breeding', '2026-05-10');
    log(cow, 'breeding', '2026-06-01');
    expect(state()).toMatchObject({ state: 'exposed', due: on('2027-03-11') });
    season('2026-06-15', '2026-07-31');
    expect(state()?.due).toEqual({ from: '2027-03-11', to: '2027-05-10' });
  });

  it('give way to a later check, and return when it is deleted', () => {
    const { draft, cow, log, season, state } = herd();
    season('2026-06-01', '2026-07-31');
    const check = log(cow, 'pregCheck', '2026-10-15', { result: 'bred', daysBred: 120 });
    expect(state()?.due).toEqual(on('2027-03-27'));
    draft.run(deleteRecords, { kind: 'events', ids: [check.id], what: 'Check' });
    expect(state()).toMatchObject({ state: 'exposed', due: { from: '2027-03-11', to: '2027-05-10' } });
  });

  it('keep the bull’s window when a check gives no days', () => {
    const { cow, log, season, state } = herd();
    season('2026-06-01', '2026-07-31');
    log(cow, 'pregCheck', '2026-10-15', { result: 'bred' });
    expect(state()).toMatchObject({ state: 'bred', due: { from: '2027-03-11', to: '2027-05-10' } });
  });
});

describe('a pregnancy', () => {
  it('ends with an open result, even when the bull was never logged out', () => {
    const { cow, log, season, state } = herd();
    season('2026-06-01');
    log(cow, 'pregCheck', '2026-10-15', { result: 'open' });
    expect(state()).toEqual({ state: 'open', since: '2026-10-15', due: undefined });
    season('2026-10-20');
    expect(state()).toMatchObject({ state: 'exposed', since: '2026-10-20' });
  });

  it.each(['live', 'stillborn', 'abortion'] as const)('ends with a birth: %s', (result) => {
    const { draft, cow, log, calve, state } = herd('2027-04-01');
    log(cow, 'pregCheck', '2026-10-15', { result: 'bred', daysBred: 120 });
    expect(expectedBirths(draft.ranch)).toHaveLength(1);
    if (result === 'live') calve('2027-03-25');
    else log(cow, 'calfLoss', '2027-03-25', { result });
    expect(state()).toBeUndefined();
    expect(expectedBirths(draft.ranch)).toEqual([]);
    expect(pregnancyOf(draft.ranch, draft.animal(cow), '2027-03-24')?.state).toBe('bred');
  });

  it('stays overdue until the next season when no calving is logged', () => {
    const { cow, log, season, state } = herd('2027-08-15');
    log(cow, 'pregCheck', '2026-10-15', { result: 'bred', daysBred: 120 });
    expect(state()?.due).toEqual(on('2027-03-27'));
    season('2027-06-01', '2027-07-31');
    expect(state()).toMatchObject({ state: 'exposed', since: '2027-06-01' });
  });

  it('is not expected of a cow that has left', () => {
    const { draft, cow, log } = herd();
    log(cow, 'pregCheck', '2026-10-15', { result: 'bred', daysBred: 120 });
    log(cow, 'statusChange', '2026-10-20', { status: 'sold' });
    expect(expectedBirths(draft.ranch)).toEqual([]);
  });
});

describe('expectedBirths', () => {
  it('reuses a cow’s result when another animal is added', () => {
    const { draft, season } = herd();
    season('2026-06-01');
    const [before] = expectedBirths(draft.ranch);
    draft.addAnimal('52');
    expect(expectedBirths(draft.ranch)).toContain(before);
  });

  it('shortens the due range when the bull is sold', () => {
    const { draft, bull, log, season } = herd();
    season('2026-06-01');
    expectedBirths(draft.ranch);
    log(bull, 'statusChange', '2026-06-11', { status: 'sold' });
    expect(expectedBirths(draft.ranch)[0]?.due).toEqual({ from: '2027-03-11', to: '2027-03-21' });
  });
});

describe('a bull', () => {
  it('covers the weaned females of his own species, and no others', () => {
    const { draft, groupId, log, season, calve } = herd();
    const calf = calve('2026-03-01');
    draft.addAnimal('S1', { sex: 'steer', groupId });
    draft.addAnimal('E1', { species: 'sheep', groupId });
    draft.addAnimal('52');
    season('2026-06-01');
    const covered = () => expectedBirths(draft.ranch).map(({ dam, due }) => [dam.tag, due.from]);
    expect(covered()).toEqual([['41', '2027-03-11']]);
    log(calf, 'weaning', '2026-10-01');
    expect(covered()).toEqual([
      ['41', '2027-03-11'],
      ['41-2026-03-01', '2027-07-11'],
    ]);
  });

  it('covers a cow that calves after he went in', () => {
    const { season, calve, state } = herd('2026-06-12');
    season('2025-07-01', '2025-09-05');
    season('2026-06-01');
    expect(state()?.due).toEqual({ from: '2026-04-10', to: '2026-06-15' });
    calve('2026-06-10');
    expect(state()).toMatchObject({ state: 'exposed', since: '2026-06-10' });
  });

  it('covers a cow only while she is in the group', () => {
    const { draft, groupId, log, season, state } = herd();
    const visitor = draft.addAnimal('52');
    const latecomer = draft.addAnimal('60', { groupId, arrivalDate: '2026-08-15' });
    season('2026-06-01', '2026-07-31');
    log(visitor, 'move', '2026-06-10', { groupId });
    log(visitor, 'move', '2026-06-20');
    expect(state(visitor)?.due).toEqual({ from: '2027-03-20', to: '2027-03-30' });
    expect(state(latecomer)).toBeUndefined();
  });

  it('is out when he dies or goes in with another group', () => {
    const { draft, bull, log, season, state } = herd();
    season('2026-06-01');
    log(bull, 'statusChange', '2026-07-31', { status: 'dead' });
    expect(state()?.due?.to).toBe('2027-05-10');
    log(bull, 'bullIn', '2026-06-20', { groupId: draft.add('groups', { name: 'Heifers' }).id });
    expect(state()?.due?.to).toBe('2027-03-30');
  });

  it('gives this year’s window to a cow that missed last year', () => {
    const { season, state } = herd();
    season('2025-06-01', '2025-07-31');
    season('2026-06-01', '2026-07-31');
    expect(state()?.due).toEqual({ from: '2027-03-11', to: '2027-05-10' });
  });
});
