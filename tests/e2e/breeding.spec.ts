import { addDays, formatDay, type Day } from '@/src/records/days';

import { expect, seed, shot, test, today, type Phone } from './support';
import { auditScreen, countTaps, formatDayOffset, openTab, tapButtons } from './support/actions';
import { getRadio, getResultLine } from './support/locators';

const CALVING_DATE = addDays(today, -190);
const BULL_IN_DATE = addDays(CALVING_DATE, -295);
const CALF_TAG = `41-${CALVING_DATE.slice(2, 4)}`;

async function pickDate(phone: Phone, date: Day) {
  await phone.pickDay(getRadio(phone, 'Pick a date'), date);
}

/** Starts on an animal's page. */
async function openEventForm(phone: Phone, typeName: string, date?: Day) {
  await tapButtons(phone, 'Event', typeName);
  if (date) await pickDate(phone, date);
}

/** Waits for a form to close, then leaves the animal's page behind it. */
async function leaveAnimalPage(phone: Phone) {
  await phone.button('Event').waitFor();
  await tapButtons(phone, 'Back');
}

test('a calf is recorded from its dam in three taps', async ({ openPhone }) => {
  const phone = await openPhone((await seed((draft) => draft.addAnimal('41'))).hand);
  await openTab(phone, 'Herd');
  await tapButtons(phone, /^41 /);
  const tapCount = await countTaps(phone, async () => {
    await tapButtons(phone, 'Record calving');
    await getRadio(phone, 'Heifer').click();
    await tapButtons(phone, 'Save calving');
  });
  expect(tapCount).toBe(3);
  await expect(phone.button(new RegExp(`^41-${today.slice(2, 4)} Heifer`))).toBeVisible();
});

test("one cow's year: bull in, checked bred, twins, branding, castration, treatment and hold, weaning", async ({
  openPhone,
}) => {
  const ranch = await seed((draft) => {
    const groupId = draft.add('groups', { name: 'Main herd' }).id;
    const birthDate = addDays(CALVING_DATE, -730);
    draft.addAnimal('41', { name: 'Juniper', sex: 'heifer', breed: 'Angus', birthDate, groupId });
    draft.addAnimal('52', { name: 'Clover' });
    draft.addAnimal('900', { name: 'Duke', sex: 'male', breed: 'Hereford' });
    draft.add('products', { name: 'Oxytet', use: 'treatment', dose: 25, doseUnit: 'mL', withdrawalDays: 28 });
  });
  const phone = await openPhone(ranch.owner);
  await phone.cut();
  await openTab(phone, 'Herd');

  await test.step('bull in and out', async () => {
    await tapButtons(phone, /^900 Duke/);
    await openEventForm(phone, 'Bull in', BULL_IN_DATE);
    await tapButtons(phone, /^Turned in with/);
    await getRadio(phone, /^Main herd/).click();
    await shot(phone, 'bull-in');
    await tapButtons(phone, 'Save for 900');
    await openEventForm(phone, 'Bull out', addDays(BULL_IN_DATE, 60));
    await expect(phone.button('Pulled from: Main herd')).toBeVisible();
    await tapButtons(phone, 'Save for 900');
    await leaveAnimalPage(phone);
    await tapButtons(phone, /^41 Juniper/);
    const [firstDue, lastDue] = [283, 343].map((days) => formatDay(addDays(BULL_IN_DATE, days), today));
    await expect(phone.text(`Exposed · due ${firstDue} to ${lastDue}`).first()).toBeVisible();
  });

  await test.step('preg check', async () => {
    await openEventForm(phone, 'Preg check', addDays(CALVING_DATE, -163));
    await phone.field('Days bred').fill('120');
    await tapButtons(phone, 'Save for 41');
    await expect(phone.text(`Bred · due ${formatDay(CALVING_DATE, today)}`).first()).toBeVisible();
  });

  await test.step('twins', async () => {
    await tapButtons(phone, 'Record calving');
    await pickDate(phone, CALVING_DATE);
    await expect(phone.button(/^Sire: 900 Duke/)).toBeVisible();
    await expect(phone.field('Breed')).toHaveValue('Hereford × Angus');
    await expect(phone.button('Group: Main herd')).toBeVisible();
    await getRadio(phone, 'Bull').click();
    await phone.field('Birth weight').fill('80');
    await shot(phone, 'calving');
    await tapButtons(phone, 'Add a twin');
    await expect(phone.field('Tag').last()).toHaveValue(`${CALF_TAG}B`);
    await getRadio(phone, 'Heifer').last().click();
    await auditScreen(phone, 'calving-twins');
    await tapButtons(phone, 'Save calving');
    await expect(phone.button(new RegExp(`^${CALF_TAG} Bull.*Born 80 lb`))).toBeVisible();
    await expect(phone.text(/^Bred · due/)).toHaveCount(0);
  });

  await test.step('graft of the heifer twin', async () => {
    await tapButtons(phone, new RegExp(`^${CALF_TAG}B Heifer`), 'More actions', 'Graft onto a foster dam');
    await tapButtons(phone, /^Foster dam/);
    await phone.page.getByRole('dialog').getByText('Clover').click();
    await tapButtons(phone, 'Save graft');
    await leaveAnimalPage(phone);
    await expect(phone.text('Grafted onto 52')).toBeVisible();
  });

  await test.step('branding and castration of the bull twin', async () => {
    await tapButtons(phone, new RegExp(`^${CALF_TAG} Bull`));
    await openEventForm(phone, 'Branding', addDays(CALVING_DATE, 60));
    await shot(phone, 'branding');
    await tapButtons(phone, 'Left hip', `Save for ${CALF_TAG}`);
    await expect(phone.button(/^Branding .*Left hip/)).toBeVisible();
    await openEventForm(phone, 'Castration', addDays(CALVING_DATE, 60));
    await getRadio(phone, 'Band').click();
    await tapButtons(phone, `Save for ${CALF_TAG}`);
    await expect(phone.button(/^Castration .*Band/)).toBeVisible();
  });

  await test.step('treatment and hold', async () => {
    await openEventForm(phone, 'Treatment', addDays(today, -5));
    await tapButtons(phone, 'Pinkeye', 'Oxytet', `Save for ${CALF_TAG}`);
    await expect(phone.text(`In withdrawal. Clear to sell ${formatDayOffset(24)}.`)).toBeVisible();
  });

  await test.step('weaning', async () => {
    await openEventForm(phone, 'Weaning');
    await phone.field('Weaning weight').fill('550');
    await tapButtons(phone, `Save for ${CALF_TAG}`);
    await expect(getResultLine(phone, 'Adjusted 205-day weight')).toContainText('647.1 lb');
  });

  await test.step("the dam's page", async () => {
    await leaveAnimalPage(phone);
    const calfLine = new RegExp(`^${CALF_TAG} Steer.*Weaned 550 lb 205-day 647.1 lb.*Hold`);
    await expect(phone.button(calfLine)).toBeVisible();
    await getResultLine(phone, 'Average 205-day weight').scrollIntoViewIfNeeded();
    await auditScreen(phone, 'cow');
  });
});
