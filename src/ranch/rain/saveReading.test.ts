import { beforeEach, describe, expect, test } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { problemsIn, questionsIn } from '@/dev/sample/outcomes';

import { deleteRecords } from '../core';
import { findGauge, getDefaultGauge, listGauges } from './gauges';
import { saveRainReading, type RainReadingInput } from './saveReading';

const TODAY = '2026-10-15';
const READING = { location: 'Windmill', date: TODAY, amountMm: 12.7 };
const POSITION = { lat: 45.8, lng: -108.5 };

let draft: Draft;
beforeEach(() => {
  draft = createDraft({ today: TODAY });
});

const proposeReading = (overrides: Partial<RainReadingInput> = {}) =>
  saveRainReading(draft.ranch, { ...READING, ...overrides });
const saveReading = (overrides?: Partial<RainReadingInput>) =>
  draft.save(proposeReading(overrides)).writes[0]!.id;

describe('validation', () => {
  test.each([0, 500])('accepts %d mm', (amountMm) => {
    expect(proposeReading({ amountMm }).ok).toBe(true);
  });

  test.each([-0.1, 500.1])('rejects %d mm, stating the limit in the ranch’s unit', (amountMm) => {
    expect(problemsIn(proposeReading({ amountMm }))).toEqual({ amountMm: 'Enter between 0 and 19.685 in.' });
  });

  test('accepts the limit as stated in inches', () => {
    expect(proposeReading({ amountMm: draft.ranch.measures.rain.parse('19.685') }).ok).toBe(true);
  });

  test.each([
    ['amountMm', undefined],
    ['amountMm', NaN],
    ['location', '  '],
    ['date', '2026-10-16'],
  ])('rejects %s = %s', (field, value) => {
    expect(Object.keys(problemsIn(proposeReading({ [field]: value })))).toEqual([field]);
  });

  test('rejects an edit of a reading that no longer exists', () => {
    expect(problemsIn(proposeReading({ id: 'missing' }))).toEqual({ form: 'This reading has been deleted.' });
  });
});

describe('a second reading', () => {
  test('asks for the same gauge and day, ignoring case and outer spaces', () => {
    saveReading();
    expect(questionsIn(proposeReading({ location: ' windmill ' }))).toMatchObject([
      { message: 'Windmill already has 0.50 in on Oct 15. Adding this makes 1.00 in for the day.' },
    ]);
  });

  test.each([{ location: 'Barn' }, { date: '2026-10-14' }])('does not ask with %o', (overrides) => {
    saveReading();
    expect(questionsIn(proposeReading(overrides))).toEqual([]);
  });

  test('does not ask again when only the amount is edited', () => {
    saveReading();
    expect(questionsIn(proposeReading({ id: saveReading(), amountMm: 3 }))).toEqual([]);
  });

  test('asks when an edit moves a reading to a day that has one', () => {
    saveReading();
    expect(questionsIn(proposeReading({ id: saveReading({ date: '2026-10-14' }) }))).toHaveLength(1);
  });
});

describe('the derived gauge', () => {
  test('keeps its spelling when a reading uses another case', () => {
    saveReading();
    saveReading({ location: 'WINDMILL ' });
    expect(listGauges(draft.ranch).map(({ name }) => name)).toEqual(['Windmill']);
  });

  test('keeps its position when the reading that set it is deleted', () => {
    const id = saveReading({ date: '2026-10-01', position: POSITION });
    saveReading();
    draft.run(deleteRecords, { kind: 'rainReadings', ids: [id], what: 'Rain reading' });
    expect(findGauge(draft.ranch, 'Windmill')?.position).toEqual(POSITION);
  });

  test('does not pass its position to a gauge that one reading moves to', () => {
    saveReading({ date: '2026-10-01', position: POSITION });
    saveReading({ id: saveReading(), location: 'Barn' });
    expect(findGauge(draft.ranch, 'Barn')).toMatchObject({ position: undefined });
  });

  test('keeps its position when its only reading is renamed', () => {
    saveReading({ id: saveReading({ position: POSITION }), location: 'Barn' });
    expect(findGauge(draft.ranch, 'Barn')?.position).toEqual(POSITION);
  });

  test('defaults to the one that the current user read last', () => {
    saveReading();
    draft.role = 'hand';
    saveReading({ location: 'Barn' });
    draft.role = 'owner';
    expect(getDefaultGauge(draft.ranch)?.name).toBe('Windmill');
  });
});
