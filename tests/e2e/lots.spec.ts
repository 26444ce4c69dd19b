import { penCalves, startWorking } from '@/dev/sample/chuteDay';
import type { Draft } from '@/dev/sample/draft';
import { addDays } from '@/src/records/days';

import { expect, seed, test, today } from './support';
import { formatDayOffset, tapButtons } from './support/actions';

const OLD_LOT = { lot: 'A1', lotExpiry: addDays(today, 30) };
const OLD_EXPIRY_LABEL = `Lot expires: ${formatDayOffset(30)}`;

/** An open working that gives 7-way from `OLD_LOT`, which is also the lot of its latest use. */
function addWorking(draft: Draft) {
  const pen = penCalves(draft, 2);
  const bottle = { productId: pen.vaccine, ...OLD_LOT };
  const date = addDays(today, -60);
  draft.add('events', { ...bottle, type: 'vaccination', product: '7-way', animalId: pen.calves[0]!, date });
  startWorking(draft, pen, { products: [bottle, { productId: pen.pourOn, ...OLD_LOT }] });
}

test('a new lot clears the prefilled expiry in the chute’s treatment sheet', async ({ openPhone }) => {
  const phone = await openPhone((await seed(addWorking)).hand);
  await tapButtons(phone, /^Resume Fall working/, '6', '0', '2', /^602 /, 'Treat', 'Pour-on');
  await expect(phone.button(OLD_EXPIRY_LABEL)).toBeVisible();
  await phone.field('Lot').fill('B2');
  await expect(phone.button('Lot expires')).toContainText('Not noted');
});

test('a new lot clears only its own product’s expiry in the chute’s setup', async ({ openPhone }) => {
  const phone = await openPhone((await seed(addWorking)).hand);
  await tapButtons(phone, /^Resume Fall working/, /^Products and lots/);
  await phone.field('Lot of 7-way').fill('B2');
  await expect(phone.button(/^Expires/)).toContainText(['None', formatDayOffset(30)]);
});

test('the event form keeps an expiry with its lot', async ({ openPhone }) => {
  const phone = await openPhone((await seed(addWorking)).hand);
  await tapButtons(phone, 'Record', 'Vaccination');

  await test.step('a lot typed before the product does not take its expiry', async () => {
    await tapButtons(phone, 'Site, given by and more');
    await phone.field('Lot').fill('B2');
    await tapButtons(phone, '7-way');
    await expect(phone.field('Lot')).toHaveValue('B2');
    await expect(phone.button('Lot expires')).toContainText('Not noted');
  });

  await test.step('a new lot clears the prefilled expiry', async () => {
    await tapButtons(phone, 'Clear product', '7-way');
    await expect(phone.button(OLD_EXPIRY_LABEL)).toBeVisible();
    await phone.field('Lot').fill('A12');
    await expect(phone.button('Lot expires')).toContainText('Not noted');
  });

  await test.step('retyping the prefilled lot restores it', async () => {
    await phone.field('Lot').fill(OLD_LOT.lot);
    await expect(phone.button(OLD_EXPIRY_LABEL)).toBeVisible();
  });

  await test.step('a picked expiry is kept', async () => {
    await phone.pickDay(phone.button(OLD_EXPIRY_LABEL), addDays(today, 90));
    await phone.field('Lot').fill('B2');
    await expect(phone.button(`Lot expires: ${formatDayOffset(90)}`)).toBeVisible();
  });
});
