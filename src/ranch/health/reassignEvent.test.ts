import { beforeEach, expect, it } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { problemsIn } from '@/dev/sample/outcomes';
import type { Id } from '@/src/records/ids';

import { openFollowUps } from './followUps';
import { logEvent, type EventInput } from './logEvent';
import { reassignEvent } from './reassignEvent';
import { holdOn } from './withdrawal';

const date = '2026-03-01';
let draft: Draft;
let sourceId: Id;
let targetId: Id;

beforeEach(() => {
  draft = createDraft({ today: date });
  sourceId = draft.addAnimal('14', { sex: 'heifer' });
  targetId = draft.addAnimal('41', { sex: 'steer' });
});

function createEvent(input: Partial<EventInput>): Id {
  return draft.run(logEvent, { type: 'treatment', date, animalIds: [sourceId], ...input }).writes[0]!.id;
}

it('moves the withdrawal hold to the target', () => {
  draft.run(reassignEvent, { id: createEvent({ withdrawalDays: 28 }), animalId: targetId });
  const clearDates = [sourceId, targetId].map((id) => holdOn(draft.ranch, draft.animal(id))?.clearOn);
  expect(clearDates).toEqual([undefined, '2026-03-30']);
});

it('moves the weaned state to the target', () => {
  draft.run(reassignEvent, { id: createEvent({ type: 'weaning' }), animalId: targetId });
  expect([sourceId, targetId].map((id) => draft.animal(id).weanedOn)).toEqual([undefined, date]);
});

it('moves the weaning weight with its event', () => {
  draft.run(reassignEvent, { id: createEvent({ type: 'weaning', weightKg: 250 }), animalId: targetId });
  expect(draft.ranch.all('weights')).toMatchObject([{ animalId: targetId, weightKg: 250 }]);
});

it('completes the open course of the target', () => {
  const course = { product: 'Oxytet', doseCount: 2, repeatDays: 3 };
  createEvent({ ...course, date: '2026-02-26', animalIds: [targetId] });
  draft.run(reassignEvent, { id: createEvent(course), animalId: targetId });
  expect(openFollowUps(draft.ranch, draft.animal(targetId))).toEqual([]);
});

it('refuses a target that the event type excludes', () => {
  const id = createEvent({ type: 'pregCheck', result: 'open' });
  expect(problemsIn(reassignEvent(draft.ranch, { id, animalId: targetId }))).toEqual({
    form: "Preg check can't apply to 41 (steer).",
  });
});
