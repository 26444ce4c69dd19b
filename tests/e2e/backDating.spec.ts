import type { Draft } from '@/dev/sample/draft';
import { addDays } from '@/src/records/days';

import { expect, seed, test, today, type Phone } from './support';
import { auditScreen, formatDayOffset, openTab, tapButtons } from './support/actions';
import { getRadio, getSearchBox } from './support/locators';

const ENTRY_DAY_OFFSET = -4;

/** Heifers is 1, 2, 3 and 4 on the entry's day. Since then, 3 moved out, 4 died and 5 arrived. */
function addChangedGroup(draft: Draft) {
  const groupId = draft.add('groups', { name: 'Heifers' }).id;
  const date = addDays(today, -2);
  for (const tag of ['1', '2']) draft.addAnimal(tag, { groupId });
  draft.add('events', { type: 'move', date, animalId: draft.addAnimal('3', { groupId }) });
  draft.add('events', {
    type: 'statusChange',
    status: 'dead',
    date,
    animalId: draft.addAnimal('4', { groupId }),
  });
  draft.addAnimal('5', { groupId, arrivalDate: date });
}

function backDateEntry(phone: Phone) {
  return phone.pickDay(getRadio(phone, 'Pick a date'), addDays(today, ENTRY_DAY_OFFSET));
}

test('a group picked before the date is saved with its members of that date', async ({ openPhone }) => {
  const phone = await openPhone((await seed(addChangedGroup)).hand);
  await phone.cut();
  await tapButtons(phone, 'Record', 'Vaccination', 'Animals', 'Heifers · 3');
  await backDateEntry(phone);
  await expect(phone.text(`As Heifers stood on ${formatDayOffset(ENTRY_DAY_OFFSET)}.`)).toBeVisible();
  await auditScreen(phone, 'back-dated-group');
  await tapButtons(phone, 'Save for 4 head');
  await getSearchBox(phone).fill('3');
  await tapButtons(phone, /^3 /);
  await expect(phone.button(new RegExp(`^Vaccination ${formatDayOffset(ENTRY_DAY_OFFSET)}`))).toBeVisible();
});

test('a group picked after the date has its members of that date', async ({ openPhone }) => {
  const phone = await openPhone((await seed(addChangedGroup)).hand);
  await tapButtons(phone, 'Record', 'Vaccination');
  await backDateEntry(phone);
  await tapButtons(phone, 'Animals', 'Heifers · 4');
  await expect(phone.button('Animals: Heifers · 4 head')).toBeVisible();
});

test('a sale opened for a group lists its saleable members of the sale’s date', async ({ openPhone }) => {
  const phone = await openPhone((await seed(addChangedGroup)).owner);
  await openTab(phone, 'Herd', 'Groups', /^Heifers/, 'Record sale');
  await backDateEntry(phone);
  await expect(phone.button('Animals: 1, 2, 3 · 3 head')).toBeVisible();
});

test('individually selected animals that make up a group get an offer of its past members', async ({
  openPhone,
}) => {
  const phone = await openPhone((await seed(addChangedGroup)).hand);
  await tapButtons(phone, 'Record', 'Vaccination', 'Animals');
  for (const name of [/^1 /, /^2 /, /^5 /]) await phone.page.getByRole('checkbox', { name }).click();
  await tapButtons(phone, 'Use 3 head');
  await backDateEntry(phone);
  await expect(phone.button('Animals: 1, 2, 5 · 3 head')).toBeVisible();
  await auditScreen(phone, 'back-dated-offer');
  await tapButtons(phone, 'Use that day’s 4 head');
  await expect(phone.button('Animals: Heifers · 4 head')).toBeVisible();
});
