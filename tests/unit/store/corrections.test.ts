import { expect, test } from 'vitest';

import type { SimulatedPhone } from '@/dev/soak/world';
import { mayEdit, remove, type Write } from '@/src/ranch/core';
import { findDifferences } from '@/src/ranch/disputes/differences';
import { describeDispute, settleDispute, type Verdict } from '@/src/ranch/disputes/disputes';

import { cow, crew, dose } from './support';

function settle(phone: SimulatedPhone, verdict: Verdict) {
  const plan = settleDispute(phone.ranch, { ...phone.sync.disputes[0]!, verdict });
  if (!plan.ok) throw new Error(JSON.stringify(plan.problems));
  return phone.save(plan.label, ...plan.writes);
}

/** The hand logs a dose. Then each changes it without seeing the other's change. */
async function disagree(owners: Write, hands: Write) {
  const ranch = await crew();
  const { owner, hand, pass } = ranch;
  await hand.save('Dose', dose('a'));
  await pass();
  hand.line.set({ signal: 'cut' });
  await owner.save('Correction', owners);
  await hand.save('Edit', hands);
  hand.line.set({ signal: 'good' });
  await pass();
  return ranch;
}

test('a correction stands in for the hand’s record, which stays theirs; Undo gives it back', async () => {
  const { owner, hand, server, pass, wait } = await crew();
  await hand.save('Dose', dose('a'));
  await pass();
  const logged = hand.ranch.get('events', 'a')!;
  const receipt = await owner.save('Correction', dose('a', { withdrawalDays: 28 }));
  await pass();
  const corrected = hand.ranch.get('events', 'a')!;
  expect(corrected).toMatchObject({ withdrawalDays: 28, createdBy: 'hand', correctedBy: 'owner' });
  expect(corrected.createdAt).toBe(logged.createdAt);
  expect(mayEdit(hand.ranch, corrected)).toBe(false);
  expect(server.get('events', 'a')).toEqual(logged);

  await wait(owner.store.undo(receipt));
  await pass();
  expect(hand.ranch.get('events', 'a')).toEqual(logged);
  await hand.save('Edit', dose('a', { lot: 'B' }));
  await pass();
  expect(owner.ranch.get('events', 'a')?.lot).toBe('B');
  expect(owner.sync.disputes).toEqual([]);
});

const deletion = remove('events', { id: 'a' });
const days = (withdrawalDays: number) => dose('a', { withdrawalDays });

test.each([
  [days(14), days(35), 'You corrected it, and hand changed it too', 14, 'shown', 14],
  [days(14), days(35), 'You corrected it, and hand changed it too', 14, 'rival', 35],
  [deletion, days(35), 'You deleted it, and hand changed it', 35, 'shown', 35],
  [deletion, days(35), 'You deleted it, and hand changed it', 35, 'delete', undefined],
  [days(14), deletion, 'You corrected it, and hand deleted it', 14, 'shown', 14],
  [days(14), deletion, 'You corrected it, and hand deleted it', 14, 'delete', undefined],
] as const)(
  'the owner settles a rival version (%#)',
  async (owners, hands, summary, shown, verdict, kept) => {
    const { owner, hand, pass, wait } = await disagree(owners, hands);
    expect(describeDispute(owner.ranch, owner.sync.disputes[0]!)?.summary).toBe(summary);
    expect(owner.ranch.get('events', 'a')?.withdrawalDays).toBe(shown);

    const receipt = await settle(owner, verdict);
    await pass();
    expect(hand.ranch.get('events', 'a')?.withdrawalDays).toBe(kept);
    expect(hand.sync.disputes).toEqual([]);
    await wait(owner.store.undo(receipt));
    expect(describeDispute(owner.ranch, owner.sync.disputes[0]!)?.summary).toBe(summary);
  },
);

test.each([days(14), deletion])('the same change on both phones is no dispute (%#)', async (write) => {
  const { owner } = await disagree(write, write);
  expect(owner.sync.disputes).toEqual([]);
});

test.each([
  ['shown', ['calf', 'cow', 'dam'], 1],
  ['delete', ['calf', 'cow'], 0],
] as const)(
  'a deleted animal that others’ records point to waits for the owner: %s',
  async (verdict, ids, events) => {
    const { owner, hand, pass } = await crew();
    await hand.save('Dam', cow('dam'));
    await owner.save('Work', dose('a', { animalId: 'dam' }), cow('calf', { damId: 'dam' }));
    await hand.save('Deleted', remove('animals', { id: 'dam' }));
    await pass();
    expect(describeDispute(owner.ranch, owner.sync.disputes[0]!)).toMatchObject({
      title: 'Animal · dam',
      summary: 'hand deleted it, but 2 records depend on it',
    });
    await settle(owner, verdict);
    await pass();
    expect(hand.ranch.animals().map(({ id }) => id)).toEqual(ids);
    expect(hand.ranch.all('events')).toHaveLength(events);
    expect(hand.sync.disputes).toEqual([]);
  },
);

test('differences are in a rancher’s words and units', async () => {
  const { ranch } = (await crew()).owner;
  const first = {
    weightKg: 250,
    type: 'pregCheck',
    damId: 'cow',
    batchId: 'x',
    date: '2027-01-02',
    cost: 150,
  };
  expect(
    findDifferences(ranch, first, { weightKg: 255, type: 'note', date: '2026-12-30', cost: 150 }),
  ).toEqual([
    { label: 'Weight', values: ['250 kg', '255 kg'] },
    { label: 'Type', values: ['Preg check', 'Note'] },
    { label: 'Dam', values: ['cow', '—'] },
    { label: 'Date', values: ['Jan 2', 'Dec 30, 2026'] },
  ]);
});

test('a difference in the case of user text is listed', async () => {
  const { ranch } = (await crew()).owner;
  expect(findDifferences(ranch, { name: 'juniper' }, { name: 'Juniper' })).toEqual([
    { label: 'Name', values: ['juniper', 'Juniper'] },
  ]);
});

test('deleting a corrected animal writes only its content and stamp', async () => {
  const { owner, hand, pass } = await crew();
  await hand.save('Calf', cow('calf'));
  await pass();
  await owner.save('Correction', cow('calf', { name: 'Juniper' }));
  const receipt = await owner.save('Deletion', remove('animals', { id: 'calf' }));
  expect(receipt.records[0]?.document).toEqual({
    ...cow('calf', { name: 'Juniper' }).fields,
    id: 'calf',
    createdBy: 'owner',
    createdAt: expect.any(Number),
    updatedAt: expect.any(Number),
    corrects: expect.any(Number),
    deleted: true,
  });
});
