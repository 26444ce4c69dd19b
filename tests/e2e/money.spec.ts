import type { Page } from '@playwright/test';
import Papa from 'papaparse';

import type { Draft } from '@/dev/sample/draft';
import { saveTrade } from '@/src/ranch/money/saveTrade';
import { unguardText } from '@/src/ranch/reports/csv';
import { addDays } from '@/src/records/days';

import { expect, seed, shot, test, today, type Phone } from './support';
import { auditScreen, openTab } from './support/actions';
import { getFigure, getResultLine } from './support/locators';

const BUYER = 'Valley Auction';
const SALE_PRICE = 987_654_32;

function addSoldAnimal(draft: Draft, tag: string) {
  draft.run(saveTrade, {
    kind: 'sale',
    date: today,
    animalIds: [draft.addAnimal(tag)],
    priceBasis: 'total',
    price: SALE_PRICE,
    counterparty: BUYER,
  });
}

async function readStorage(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

interface Fiber {
  return: Fiber;
  memoizedProps?: { navigation?: { navigate(route: string, params?: object): void } };
}

/** The app has no URLs, so this calls the `navigation` prop of the screen that contains the Back button. */
function navigateToRoute(phone: Phone, route: string, params?: object) {
  return phone.button('Back').evaluate(
    (element, target) => {
      let fiber: Fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))![1];
      while (!fiber.memoizedProps?.navigation) fiber = fiber.return;
      fiber.memoizedProps.navigation.navigate(target.route, target.params);
    },
    { route, params },
  );
}

test('acceptance 5: an offline sale marks a steer sold and updates the reports', async ({ openPhone }) => {
  const ranch = await seed((draft) => {
    const groupId = draft.add('groups', { name: 'Stockers' }).id;
    for (const tag of ['641', '642']) draft.addAnimal(tag, { sex: 'steer', origin: 'born', groupId });
  });
  const phone = await openPhone(ranch.owner);
  const { page } = phone;
  await phone.cut();

  await test.step('record an expense for the group', async () => {
    await openTab(phone, 'More', /^Expenses/, /^Add expense/);
    await page.getByRole('radio', { name: 'Feed' }).click();
    await phone.field('Amount').fill('100');
    await page.getByRole('radio', { name: 'Yesterday' }).click();
    await page.getByRole('radio', { name: 'Group' }).click();
    await phone.button(/^Group/).click();
    await page.getByRole('radio', { name: /^Stockers/ }).click();
    await phone.button('Save expense').click();
    await expect(getFigure(phone, 'Total')).toContainText('$100.00');
    await phone.button('Back').click();
  });

  await test.step('record the sale', async () => {
    await openTab(phone, 'Herd', /^641 /, /^More actions/, /^Record sale/);
    await expect(phone.text(/^Last synced: Today.*won’t stop this sale/)).toBeVisible();
    await phone.field('Buyer').fill(BUYER);
    await phone.field('Average weight').fill('550');
    await page.getByRole('radio', { name: 'Per cwt' }).click();
    await phone.field('Price per cwt').fill('165');
    await auditScreen(phone, 'sale-form');
    await phone.button('Save sale · $907.50').click();
  });

  await test.step('the steer is sold, with a margin net of its share of the expense', async () => {
    await expect(phone.button(/^Sold/)).toBeVisible();
    await expect(getResultLine(phone, 'Margin')).toContainText('$857.50');
    await shot(phone, 'sold-animal');
    await phone.button('Back').click();
  });

  await test.step('the inventory count drops by 1', async () => {
    await openTab(phone, 'More', /^Reports/, /^Cattle inventory/);
    await expect(getFigure(phone, 'Opening')).toContainText('2 head');
    await expect(getFigure(phone, /^On /)).toContainText('1 head');
    await phone.button('Back').click();
  });

  await test.step('the sales report lists the sale', async () => {
    await phone.button(/^Sales/).click();
    await phone.button(/Head 1, Net \(USD\) 907.50/).click();
    await expect(getResultLine(phone, 'Buyer')).toContainText(BUYER);
  });

  await test.step('the server accepts every record', async () => {
    await phone.restart();
    await phone.restore();
    await phone.synced();
  });
});

test('acceptance 9: a hand has no access to financial screens or data', async ({ openPhone }) => {
  const ranch = await seed((draft) => {
    addSoldAnimal(draft, 'SOLD1');
    const dose = { type: 'vaccination', date: today, withdrawalDays: 0, cost: 5_00 } as const;
    draft.add('events', { ...dose, animalId: draft.addAnimal('41') });
  });
  const [phone, ownerPhone] = await Promise.all([openPhone(ranch.hand), openPhone(ranch.owner)]);
  const financialText = phone.text(/\$|\b(sales?|purchases?|expenses?|costs?|financial|price)\b/i);

  await test.step('the Record menu has no financial entry', async () => {
    await phone.button('Record').click();
    await expect(phone.button('Vaccination')).toBeVisible();
    await expect(financialText).toHaveCount(0);
    await phone.button('Close').click();
  });

  await test.step('an animal’s page and menu have no financial entry', async () => {
    await openTab(phone, 'Herd', /^41 /);
    await expect(phone.button(/^Vaccination/)).toBeVisible();
    await expect(financialText).toHaveCount(0);
    await phone.button('More actions').click();
    await expect(phone.button('Share as PDF')).toBeVisible();
    await expect(financialText).toHaveCount(0);
    await phone.button('Close').click();
    await phone.button('Back').click();
  });

  await test.step('More and Reports have no financial entry', async () => {
    await openTab(phone, 'More');
    await expect(phone.button(/^Reports/)).toBeVisible();
    await expect(financialText).toHaveCount(0);
    await phone.button(/^Reports/).click();
    await expect(phone.button(/^Treatment record/)).toBeVisible();
    await expect(financialText).toHaveCount(0);
  });

  await test.step('direct navigation opens a herd report but no financial screen', async () => {
    await navigateToRoute(phone, 'Report', { name: 'treatments' });
    await expect(getFigure(phone, 'Doses')).toBeVisible();
    for (const route of ['Trades', 'TradeForm', 'Expenses', 'ExpenseForm']) {
      await navigateToRoute(phone, route, { kind: 'sale' });
      await expect(getFigure(phone, 'Doses')).toBeVisible();
    }
    for (const name of ['sales', 'purchases', 'financial']) {
      await navigateToRoute(phone, 'Report', { name });
      await expect(phone.button(/^Treatment record/)).toBeVisible();
      await expect(financialText).toHaveCount(0);
    }
  });

  await test.step('only the owner’s phone stores the price and the buyer', async () => {
    const handStorage = await readStorage(phone.page);
    const ownerStorage = await readStorage(ownerPhone.page);
    expect(handStorage).toContain('SOLD1');
    for (const value of [BUYER, String(SALE_PRICE)]) {
      expect(ownerStorage).toContain(value);
      expect(handStorage).not.toContain(value);
    }
  });
});

test('acceptance 10: the weight gain CSV matches the preview', async ({ openPhone }) => {
  const ranch = await seed(
    (draft) => {
      for (const [tag, weightKg] of Object.entries({ '007': 280, '=1+1': 235, Peña: 295 })) {
        const fields = { animalId: draft.addAnimal(tag), method: 'scale' } as const;
        draft.add('weights', { ...fields, date: addDays(today, -30), weightKg: 250 });
        draft.add('weights', { ...fields, date: today, weightKg });
      }
    },
    { units: 'metric' },
  );
  const expectedRows = [
    ['007', '250', '280', '30', '1.00'],
    ['=1+1', '250', '235', '30', '-0.50'],
    ['Peña', '250', '295', '30', '1.50'],
  ];
  const phone = await openPhone(ranch.owner);
  await phone.cut();
  await openTab(phone, 'More', /^Reports/, /^Weight gain/);
  await expect(phone.button(/^Tag /)).toHaveText(expectedRows.map((cells) => cells.join('')));

  const file = await phone.sharedFile(phone.button('CSV'));
  const [, ...rows] = Papa.parse<string[]>(file.text.trim(), { transform: unguardText }).data;
  expect(file.name).toBe(`Weight gain, Dry Creek, ${today}.csv`);
  expect(rows.map((cells) => cells.slice(0, 5))).toEqual(expectedRows);
});

test('a report is shared as a PDF', async ({ openPhone }) => {
  const phone = await openPhone((await seed((draft) => addSoldAnimal(draft, '641'))).owner);
  await openTab(phone, 'More', /^Reports/, /^Sales/);

  const printView = await phone.sharedPdf(phone.button('PDF'));

  await expect(printView.getByRole('row', { name: BUYER })).toContainText('987,654.32');
});

test('a withdrawal blocks a sale until the animal is removed from it', async ({ openPhone }) => {
  const ranch = await seed((draft) => {
    draft.addAnimal('641');
    draft.add('events', {
      animalId: draft.addAnimal('642'),
      type: 'treatment',
      date: today,
      withdrawalDays: 28,
    });
  });
  const phone = await openPhone(ranch.owner);
  await openTab(phone, 'Herd', /^641 /, /^More actions/, /^Record sale/, /^Animals/);
  await phone.page.getByRole('checkbox', { name: /^642 / }).click();
  await phone.button('Use 2 head').click();
  await phone.field('Price per head').fill('900');
  await phone.button('Save sale · $1,800.00').click();
  await expect(phone.text(/give a reason/)).toBeVisible();
  await shot(phone, 'sale-hold');

  await phone.button('Take 642 off').click();
  await phone.button('Save sale · $900.00').click();
  await expect(phone.button(/^Sold/)).toBeVisible();
});

test('the owner prices animals that a hand added', async ({ openPhone }) => {
  const ranch = await seed((draft) => {
    draft.role = 'hand';
    for (const tag of ['7', '8']) draft.addAnimal(tag, { arrivalDate: today });
  });
  const phone = await openPhone(ranch.owner, { viewport: { width: 320, height: 640 } });
  await phone.button(/^Price needed for 2 head/).click();
  await phone.field('Price per head').fill('1,500');
  await phone.field('Commission and freight').fill('200');
  await auditScreen(phone, 'purchase-form');
  await phone.button('Save purchase · $3,200.00').click();
  await phone.synced();
  await expect(phone.button(/^Price needed/)).toHaveCount(0);
});

test('voiding a sale requires a new tag when the old one is in use', async ({ openPhone }) => {
  const ranch = await seed((draft) => {
    addSoldAnimal(draft, '7');
    draft.addAnimal('7');
  });
  const phone = await openPhone(ranch.owner);
  await openTab(phone, 'More', /^Sales and purchases/, /^Sale of cow 7/, /^Void sale/);
  await phone.field('New tag for 7').fill('7B');
  await shot(phone, 'void-sale');
  await phone.button('Retag and void the sale').click();
  await phone.button('Void').click();
  await expect(phone.text('No sales or purchases yet')).toBeVisible();
  await phone.button('Back').click();
  await openTab(phone, 'Herd');
  await expect(phone.button(/^7B /)).toBeVisible();
});
