import { expect, it } from 'vitest';

import type { Report } from '@/src/ranch/reports/report';

import { formatRemainingColumns, paginateColumns } from './columnPages';

const report: Report = {
  title: 'Weight gain',
  subtitle: '',
  figures: [],
  rows: [],
  columns: [{ title: 'Tag' }, { title: 'First' }, { title: 'Last' }, { title: 'Gain', leads: true }],
};

function getPageTitles(width: number) {
  const pages = paginateColumns(report, ['601', '231', '628', '2.61'], width, 1);
  return pages.map((page) => page.map(({ column }) => column.title));
}

it('keeps the report’s column order when every column fits', () => {
  expect(getPageTitles(358)).toEqual([['Tag', 'First', 'Last', 'Gain']]);
});

it('puts a leading column on the first page when the columns do not fit', () => {
  expect(getPageTitles(160)).toEqual([
    ['Tag', 'First', 'Gain'],
    ['Tag', 'Last'],
  ]);
});

it('counts the columns that follow each page, without the repeated key column', () => {
  const pages = paginateColumns(report, ['601', '231', '628', '2.61'], 110, 1);
  const labels = pages.map((_, pageIndex) => formatRemainingColumns(pages, pageIndex));
  expect(labels).toEqual(['2 more columns', '1 more column', 'Last columns']);
});
