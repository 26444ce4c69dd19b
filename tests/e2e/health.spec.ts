import type { Draft } from '@/dev/sample/draft';
import { logEvent } from '@/src/ranch/health/logEvent';
import { addDays } from '@/src/records/days';

import { expect, seed, test, today, type Phone } from './support';
import {
  answerDialog,
  auditScreen,
  countTaps,
  formatDayOffset,
  openTab,
  tapButtons,
} from './support/actions';
import { getRadio, getResultLine, getSearchBox } from './support/locators';

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
const VACCINE_LABEL = {
  dose: 2,
  doseUnit: 'mL',
  route: 'sq',
  withdrawalDays: 21,
  doseCount: 2,
  repeatDays: 5,
} as const;

async function openAnimal(phone: Phone, tag: string) {
  await getSearchBox(phone).fill(tag);
  await phone.button(new RegExp(`^${tag} `)).click();
}

/** Adds steers tagged from 601 up, in the group "Spring calves". */
function addCalves(draft: Draft, headCount: number) {
  const groupId = draft.add('groups', { name: 'Spring calves' }).id;
  return Array.from({ length: headCount }, (_, index) =>
    draft.addAnimal(`${601 + index}`, { sex: 'steer', groupId }),
  );
}

function addVaccine(draft: Draft) {
  return draft.add('products', { name: '7-way', use: 'vaccination', ...VACCINE_LABEL }).id;
}

/** Three calves whose first dose makes a booster due today. */
function addCalvesDueForBooster(draft: Draft) {
  draft.run(logEvent, {
    type: 'vaccination',
    date: addDays(today, -VACCINE_LABEL.repeatDays),
    animalIds: addCalves(draft, 3),
    product: '7-way',
    productId: addVaccine(draft),
    ...VACCINE_LABEL,
  });
}

test('acceptance 4: a vaccination of 10 head at 5.00 is on each timeline and in each cost', async ({
  openPhone,
}) => {
  const ranch = await seed((draft) => {
    draft.run(logEvent, { type: 'branding', date: today, animalIds: addCalves(draft, 10), cost: 250 });
  });
  const phone = await openPhone(ranch.owner);
  await openTab(phone, 'Herd');
  await tapButtons(phone, 'Select', 'Select all', 'Actions for 10 head', 'Log an event', 'Vaccination');
  await phone.field('Cost per head').fill('5.00');
  await expect(getResultLine(phone, 'Total cost')).toContainText('$50.00');
  await tapButtons(phone, 'Save for 10 head');
  await expect(phone.text('Vaccination, 10 head')).toBeVisible();

  await openTab(phone, 'Home');
  for (let tag = 601; tag <= 610; tag++) {
    await openAnimal(phone, `${tag}`);
    await expect(phone.button(/^Vaccination Today/)).toHaveCount(1);
    await expect(phone.text('$7.50').first()).toBeVisible();
    await tapButtons(phone, 'Back');
  }
});

test('a group is vaccinated offline in six taps from Home', async ({ openPhone }) => {
  const ranch = await seed((draft) => [addCalves(draft, 12), addVaccine(draft)]);
  const phone = await openPhone(ranch.hand);
  await phone.cut();
  const tapCount = await countTaps(phone, async () => {
    await tapButtons(phone, 'Record', 'Vaccination', 'Animals', /^Spring calves/, '7-way');
    await auditScreen(phone, 'vaccination');
    await tapButtons(phone, 'Save for 12 head');
  });
  expect(tapCount).toBe(6);
  await expect(phone.text('Offline · 12 pending')).toBeVisible();
  await expect(phone.button(`12 head in withdrawal Last one clears ${formatDayOffset(22)}`)).toBeVisible();
  await expect(phone.button(`Booster · 12 head ${formatDayOffset(5)} · 7-way · Spring calves`)).toBeVisible();
});

test("a hand completes the owner's follow-up from its reminder, and the server accepts it", async ({
  openPhone,
}) => {
  const phone = await openPhone((await seed(addCalvesDueForBooster)).hand);
  await tapButtons(phone, /^Booster · 3 head Today/);
  await expect(getResultLine(phone, 'Dose')).toContainText('2 of 2');
  await phone.cut();
  await tapButtons(phone, 'Save for 3 head');
  await expect(phone.text('Offline · 3 pending')).toBeVisible();
  await phone.restore();
  await phone.synced();
  await expect(phone.text('No follow-ups or births this week.')).toBeVisible();
});

test('a follow-up is dismissed from the due list', async ({ openPhone }) => {
  const phone = await openPhone((await seed(addCalvesDueForBooster)).hand);
  await tapButtons(phone, 'All due');
  await tapButtons(phone, 'Dismiss Booster · 3 head');
  await expect(phone.text('Nothing is due')).toBeVisible();
});

test("the owner corrects a hand's batch for all its animals, then deletes it for one", async ({
  openPhone,
}) => {
  const ranch = await seed((draft) => {
    draft.role = 'hand';
    addCalvesDueForBooster(draft);
  });
  const phone = await openPhone(ranch.owner);
  await tapButtons(phone, /^3 head in withdrawal/, /^601 .*Hold$/);
  await expect(phone.text(`In withdrawal. Clear to sell ${formatDayOffset(17)}.`)).toBeVisible();
  await tapButtons(phone, /^Vaccination /);
  await tapButtons(phone, 'Edit all 3');
  await phone.field('Meat withdrawal').fill('60');
  await tapButtons(phone, 'Save for 3 head');
  await expect(getResultLine(phone, 'Corrected by')).toContainText('Owner');
  await tapButtons(phone, 'Delete', 'Only 601');
  await answerDialog(phone, 'Delete');
  await expect(phone.button('Event')).toBeVisible();
  await tapButtons(phone, 'Back');
  await openTab(phone, 'Home');
  await expect(phone.button(`2 head in withdrawal Last one clears ${formatDayOffset(56)}`)).toBeVisible();
});

test('blank withdrawal days are filled in from Home', async ({ openPhone }) => {
  const ranch = await seed((draft) => {
    draft.run(logEvent, { type: 'vaccination', date: today, animalIds: addCalves(draft, 3) });
  });
  const phone = await openPhone(ranch.owner, SMALL_PHONE);
  await tapButtons(phone, /^Withdrawal not recorded 3 head/);
  await phone.field('Meat withdrawal').fill('21');
  await tapButtons(phone, 'Save for 3 head');
  await expect(phone.button(`3 head in withdrawal Last one clears ${formatDayOffset(22)}`)).toBeVisible();
});

test('a preg check excludes a steer and sets the due date of a cow', async ({ openPhone }) => {
  const ranch = await seed((draft) => [draft.addAnimal('41'), draft.addAnimal('641', { sex: 'steer' })]);
  const phone = await openPhone(ranch.hand, SMALL_PHONE);
  await tapButtons(phone, 'Record', 'Preg check', 'Animals', 'Select all', 'Use 2 head');
  await expect(phone.text('Left out: 641 (steer).')).toBeVisible();
  await phone.field('Days bred').fill('280');
  await expect(phone.text(`due ${formatDayOffset(3)}`)).toBeVisible();
  await auditScreen(phone, 'preg-check');
  await tapButtons(phone, 'Save for 41');
  await expect(phone.button(`Calving · Cow 41 ${formatDayOffset(3)}`)).toBeVisible();
});

test('a product added inside the treatment form is dosed by an estimated weight', async ({ openPhone }) => {
  const phone = await openPhone((await seed((draft) => draft.addAnimal('41'))).owner, SMALL_PHONE);
  await openAnimal(phone, '41');
  await tapButtons(phone, 'Event', 'Treatment', 'Foot rot', 'Product');
  const productValues = {
    'Product name': 'Oxytetracycline',
    Dose: '1',
    'Per body weight': '22',
    'Meat withdrawal': '28',
    'Price per mL': '0.125',
  };
  for (const [label, value] of Object.entries(productValues)) {
    await phone.page.getByRole('dialog').getByLabel(label, { exact: true }).fill(value);
  }
  await tapButtons(phone, 'Add product', 'Save for 41');
  await expect(phone.text('Estimate a weight. 41 had none in the last 30 days.')).toBeVisible();
  await phone.field('Estimated weight').fill('562');
  await expect(phone.text('25.5 mL for 562 lb')).toBeVisible();
  await expect(phone.field('Cost per head')).toHaveValue('3.19');
  await auditScreen(phone, 'treatment');
  await tapButtons(phone, 'Save for 41');
  await expect(phone.text(`In withdrawal. Clear to sell ${formatDayOffset(29)}.`)).toBeVisible();
  await expect(phone.button(/^Treatment · Foot rot Today Oxytetracycline · 25.5 mL/)).toBeVisible();
});

test('a product is edited from the product list', async ({ openPhone }) => {
  const phone = await openPhone((await seed(addVaccine)).owner);
  await openTab(phone, 'More');
  await tapButtons(phone, /^Products/, /^7-way 2 mL · SQ/);
  await getRadio(phone, 'IM').click();
  await tapButtons(phone, 'Save product');
  await expect(phone.button(/^7-way 2 mL · IM/)).toBeVisible();
});
