import { beforeEach, expect, test } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { problemsIn, questionsIn } from '@/dev/sample/outcomes';

import { findGauge, listGauges } from './gauges';
import { updateGauge, type GaugeInput } from './updateGauge';

const BARN_POSITION = { lat: 45.8, lng: -108.5 };
const WINDMILL_POSITION = { lat: 45.9, lng: -108.4 };

let draft: Draft;
beforeEach(() => {
  draft = createDraft({ today: '2026-10-15' });
  draft.add('rainReadings', { location: 'Windmill', date: '2026-10-01', amountMm: 1, ...WINDMILL_POSITION });
  draft.add('rainReadings', { location: 'Barn', date: '2026-10-01', amountMm: 2, ...BARN_POSITION });
  draft.role = 'hand';
  draft.add('rainReadings', { location: 'Barn', date: '2026-10-02', amountMm: 3 });
  draft.role = 'owner';
});

const updateBarn = (overrides: Partial<GaugeInput>) =>
  updateGauge(draft.ranch, { currentName: 'Barn', location: 'Barn', position: BARN_POSITION, ...overrides });
const countReadingsByGauge = () =>
  Object.fromEntries(listGauges(draft.ranch).map(({ name, readings }) => [name, readings.length]));

test.each(['Calving barn', 'BARN'])('renaming to %s rewrites every reading', (location) => {
  draft.save(updateBarn({ location }));
  expect(countReadingsByGauge()).toEqual({ [location]: 2, Windmill: 1 });
});

test('another gauge’s name merges the two', () => {
  draft.save(updateBarn({ location: 'windmill ' }));
  expect(countReadingsByGauge()).toEqual({ Windmill: 3 });
});

test('a merge asks first and counts the days that both gauges have', () => {
  expect(questionsIn(updateBarn({ location: 'Windmill' }))[0]?.message).toBe(
    '2 readings from Barn will move to Windmill. On 1 day both were read, and those amounts will add up.',
  );
});

test('a merge keeps the target’s position', () => {
  draft.save(updateBarn({ location: 'Windmill' }));
  expect(findGauge(draft.ranch, 'Windmill')?.position).toEqual(WINDMILL_POSITION);
});

test.each([{ lat: 0, lng: 0 }, undefined])('sets the position to %o', (position) => {
  draft.save(updateBarn({ position }));
  expect(findGauge(draft.ranch, 'Barn')).toMatchObject({ position });
});

test('rejects a blank name', () => {
  expect(problemsIn(updateBarn({ location: ' ' }))).toEqual({ location: 'Name the gauge.' });
});

test('a hand cannot rename a gauge that has another user’s readings', () => {
  draft.role = 'hand';
  expect(updateBarn({ location: 'Shed' }).ok).toBe(false);
});
