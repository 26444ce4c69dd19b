import { existsSync, readFileSync } from 'node:fs';
import Papa from 'papaparse';

import { expect, freshLogin, test, type Phone } from './support';
import { openTab, tapButtons } from './support/actions';
import { getRadio } from './support/locators';

const CALF_WEIGHTS_PATH = '../shared/data/kenward-calf-weights.csv';

async function signUp(phone: Phone) {
  const { email, password } = freshLogin();
  await phone.button('Create an account').click();
  await phone.field('Email').fill(email);
  await phone.field('Password').fill(password);
  await phone.button('Create account').click();
}

async function expectAllRecords(phone: Phone) {
  await expect(phone.button(/^60 head in withdrawal/)).toBeVisible();
  await openTab(phone, 'Herd');
  await expect(phone.text('60 head')).toBeVisible();
  await phone.button(/^A1 /).click();
  await expect(phone.page.getByRole('group', { name: 'Gain, kg/day' })).toContainText('0.48');
  await expect(phone.button(/^Vaccination Today/)).toHaveCount(1);
  await phone.button(/^Show earlier/).click();
  await expect(phone.button(/^Weighed /)).toHaveCount(11);
  await phone.button('Back').click();
}

test("a new user's offline records survive a restart and sync to a hand", async ({ openPhone }) => {
  test.skip(!existsSync(CALF_WEIGHTS_PATH), `${CALF_WEIGHTS_PATH} does not exist.`);
  const rows = Papa.parse<string[]>(readFileSync(CALF_WEIGHTS_PATH, 'utf8')).data;
  const [owner, hand] = await Promise.all([openPhone(), openPhone()]);

  await test.step('sign up and create a ranch', async () => {
    await signUp(owner);
    await owner.button(/^Create a ranch/).click();
    await owner.field('Ranch name').fill('Dry Creek');
    await owner.field('Your name').fill('Owner');
    await getRadio(owner, /^kg, mm/).click();
    await owner.button('Create ranch').click();
  });

  await test.step('bulk add A1 to A60', async () => {
    await openTab(owner, 'Herd');
    await owner.button('Bulk add').click();
    await owner.field('Prefix').fill('A');
    await owner.field('From').fill('1');
    await owner.field('To').fill('60');
    await owner.button('Add 60 head').click();
    await expect(owner.text('60 head')).toBeVisible();
    await owner.synced();
  });

  await test.step("enter A1's eleven weights offline", async () => {
    await owner.cut();
    await owner.button(/^A1 /).click();
    for (const [, , date = '', weightKg = ''] of rows.filter(([tag]) => tag === 'A1')) {
      await owner.button('Weight').click();
      await owner.field('Weight').fill(weightKg);
      await owner.pickDay(getRadio(owner, /^Pick a date/), date);
      await owner.button('Save weight').click();
    }
    await owner.button('Event').waitFor();
    await owner.button('Back').click();
  });

  await test.step('vaccinate all 60 offline', async () => {
    await tapButtons(owner, 'Record', 'Vaccination', 'Animals', 'Select all', 'Use 60 head');
    await owner.field('Meat withdrawal').fill('21');
    await owner.button('Save for 60 head').click();
    await expect(owner.text('Vaccination, 60 head')).toBeVisible();
  });

  await test.step('restart offline, then reconnect', async () => {
    await owner.restart();
    await expect(owner.text('Offline · 71 pending')).toBeVisible();
    await expectAllRecords(owner);
    await owner.restore();
    await owner.synced();
  });

  await test.step('a hand joins by code and receives every record', async () => {
    await openTab(owner, 'More');
    await owner.button(/^Crew/).click();
    await signUp(hand);
    await hand.button(/^Join a ranch/).click();
    await hand.field('Join code').fill(await owner.text(/^[A-Z0-9]{6}$/).innerText());
    await hand.field('Your name').fill('Hand');
    await hand.button('Join ranch').click();
    await hand.synced();
    await expectAllRecords(hand);
  });
});
