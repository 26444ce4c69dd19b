import { expect, it } from 'vitest';

import { createDraft } from '@/dev/sample/draft';

import { saveExpense } from '../money/expenses';
import { saveTrade } from '../money/saveTrade';
import { buildAnimalRecord } from './animalRecord';
import { buildReport } from './catalog';
import { printReport } from './pdf';
import { wrapText } from './pdfLayout';

const today = '2026-10-15';
const date = '2026-03-01';

it('prints every row once, with the ranch, title, dates, heading and totals on each page', async () => {
  const draft = createDraft({ today });
  const tags = Array.from({ length: 500 }, (_, index) => `R${index}`);
  for (const tag of tags) {
    const weighing = { animalId: draft.addAnimal(tag), method: 'scale', weightKg: 200 } as const;
    for (const day of [date, today]) draft.add('weights', { ...weighing, date: day });
  }
  const report = buildReport(draft.ranch, 'weightGain', { range: { from: date, to: today } });
  const { html } = await printReport(draft.ranch, report);
  expect(html.match(/(?<=<td>)R\d+/g)).toEqual(tags);
  const pages = html.split('<section>').slice(1);
  expect(pages.length).toBeGreaterThan(10);
  for (const page of pages) {
    expect(page).toMatch(/Weight gain.*Dry Creek.*Mar 1 – Oct 15, 2026.*<th>Tag<.*<tfoot><tr><td>Average/s);
  }
});

it('prints an animal’s whole record as text, with no money on it', async () => {
  const markup = '<img src=x>';
  const draft = createDraft({ today, name: markup });
  const animalId = draft.addAnimal(markup, {
    name: markup,
    breed: markup,
    notes: markup,
    externalId: markup,
  });
  const dose = { product: markup, lot: 'C2291', withdrawalDays: 28, cost: 4_44 };
  draft.add('events', { animalId, type: 'treatment', date, ...dose });
  draft.run(saveExpense, { category: 'vet', date, amount: 4_44, animalId });
  const sale = { animalIds: [animalId], price: 4_44, counterparty: 'Valley Auction' };
  draft.run(saveTrade, { ...sale, kind: 'sale', date: today, priceBasis: 'total' });

  const { html } = await printReport(draft.ranch, buildAnimalRecord(draft.ranch, draft.animal(animalId)));
  expect(html).toContain('Lot C2291 · Clear on Mar 30, 2026');
  expect(html).toContain('&#60;img src=x&#62;');
  expect(html).not.toMatch(/<img|\$|4\.44|expense|Valley/);
});

it('continues a sale’s long list of tags on further pages', async () => {
  const draft = createDraft({ today });
  const tags = Array.from({ length: 500 }, (_, index) => `STOCKER-${index}`);
  const animalIds = tags.map((tag) => draft.addAnimal(tag));
  draft.run(saveTrade, { kind: 'sale', date: today, animalIds, priceBasis: 'head', price: 900_00 });
  const report = buildReport(draft.ranch, 'sales', { range: { from: date, to: today } });
  const { html } = await printReport(draft.ranch, report);
  expect(html.match(/STOCKER-\d+/g)).toEqual(tags);
  expect(html.split('<section>')[2]).toContain('STOCKER-');
});

it.each([
  ['', ['']],
  ['one two three', ['one two', 'three']],
  ['one\n\n  two', ['one two']],
  ['982000123456789', ['9820001', '2345678', '9']],
])('wrapText wraps %j at 7 characters', (text, expected) => {
  expect(wrapText(text, 7)).toEqual(expected);
});
