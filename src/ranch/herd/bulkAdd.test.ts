import { beforeEach, expect, test } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { problemsIn } from '@/dev/sample/outcomes';

import { bulkAdd, previewBulk } from './bulkAdd';
import { readTags, type TagSource } from './tagList';

const template = { species: 'cattle', sex: 'steer', origin: 'born', birthDate: '2027-03-01' } as const;
let draft: Draft;
beforeEach(() => void (draft = createDraft({ today: '2027-06-01' })));

const tagsIn = (source: TagSource) => readTags(source).tags.map(({ tag }) => tag);

test('a range keeps its prefix and its zeros', () => {
  expect(tagsIn({ prefix: 'R', start: '9', end: '11' })).toEqual(['R9', 'R10', 'R11']);
  const tags = tagsIn({ start: '001', end: '050' });
  expect([tags[0], tags[9], tags.at(-1), tags.length]).toEqual(['001', '010', '050', 50]);
});

test.each([
  ['50', '1', /backwards/],
  ['1', '501', /at most 500/],
  ['1', '9'.repeat(400), /at most 500/],
  ['9'.repeat(400), '9'.repeat(400), /15 digits/],
  ['1', '2.5', /whole number/],
])('the range %s to %s is refused', (start, end, message) => {
  expect(problemsIn(bulkAdd(draft.ranch, { template, tags: { start, end } })).end).toMatch(message);
});

test('a list reads as people paste it', () => {
  expect(tagsIn({ list: '\uFEFFA1\r\n\r\n  A2 \t\r"A3"\nA4, A5;A6' })).toEqual([
    'A1',
    'A2',
    'A3',
    'A4',
    'A5',
    'A6',
  ]);
  expect(readTags({ list: '41\t982 000123456789\n982000123456780' }).tags).toEqual([
    { tag: '41', externalId: '982 000123456789' },
    { externalId: '982000123456780' },
  ]);
  expect(readTags({ list: ' \n' }).problems).toHaveProperty('list');
  expect(readTags({ list: 'A\n'.repeat(1_000_000) }).problems.list).toMatch(/at most 500/);
  expect(readTags({ list: 'A,,,'.repeat(501) }).problems.list).toMatch(/at most 500/);
});

test('a bad row blocks only itself', () => {
  draft.addAnimal('A2');
  const input = { template, tags: { list: `A1\na2\nA3\nA3\n${'X'.repeat(21)}\nA4\tAngus\nA5,9.82E+14` } };
  const problems = [
    undefined,
    /already has A2/,
    undefined,
    /listed twice/,
    /20 characters/,
    /columns/,
    /spreadsheet/,
  ];
  expect(previewBulk(draft.ranch, input).rows.map((row) => row.problem)).toEqual(
    problems.map((text) => text && expect.stringMatching(text)),
  );
  expect(draft.run(bulkAdd, input).label).toBe('2 head added, 5 skipped');
  expect(draft.ranch.animals().map(({ tag }) => tag)).toEqual(['A1', 'A2', 'A3']);
  expect(problemsIn(bulkAdd(draft.ranch, input)).form).toMatch(/None of these/);
});

test('500 head each get a birth, estimated unless said to be exact', () => {
  draft.run(bulkAdd, { template, tags: { start: '1', end: '500' } });
  draft.run(bulkAdd, { template, tags: { list: 'X' }, isBirthExact: true });
  const accuracies = draft.ranch.animals().map(({ record }) => record.birthAccuracy);
  expect(accuracies).toEqual([...Array(500).fill('estimated'), undefined]);
  expect(draft.ranch.where('events', 'type', 'birth')).toHaveLength(501);
});

test('a fault in the template is named by its field', () => {
  const outcome = bulkAdd(draft.ranch, {
    template: { ...template, birthDate: '2027-06-02' },
    tags: { list: '1' },
  });
  expect(Object.keys(problemsIn(outcome))).toEqual(['birthDate']);
});
