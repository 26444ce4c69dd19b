import { addDays } from '@/src/records/days';

import { expect, seed, shot, test, today, type Phone } from './support';
import { openTab } from './support/actions';

const OVERDUE_ITEM = /^Loader tractor · Oil change Overdue by 10 h/;

async function setMeter(phone: Phone, value: string) {
  await phone.button('Meter').click();
  await phone.field('Meter').fill(value);
  await phone.button('Save reading').click();
}

function seedTractor() {
  return seed((draft) => {
    const equipmentId = draft.add('equipment', { name: 'Loader tractor', meterUnit: 'hours' }).id;
    const date = addDays(today, -100);
    draft.add('maintenance', { equipmentId, type: 'repair', date, meterReading: 1_000, cost: 300_00 });
    const lastDone = { lastDoneDate: date, lastDoneMeter: 1_000 };
    draft.add('schedules', { equipmentId, task: 'Oil change', intervalMeter: 250, ...lastDone });
  });
}

test('acceptance 8: the owner’s meter reading makes an oil change overdue on Home', async ({ openPhone }) => {
  const phone = await openPhone((await seed()).owner);
  await phone.cut();

  await test.step('add a machine', async () => {
    await openTab(phone, 'Equipment');
    await shot(phone, 'equipment-empty');
    await phone.button('Add machine').click();
    await phone.field('Name').fill('Loader tractor');
    await phone.field('Meter today').fill('1,000');
    await phone.button('Save machine').click();
  });

  await test.step('schedule an oil change every 250 h, last done at 1,000 h', async () => {
    await phone.button('Add schedule').click();
    await phone.button('Oil change').click();
    await phone.field('Hours between').fill('250');
    await expect(phone.field('Meter when last done')).toHaveValue('1000');
    await phone.button('Save schedule').click();
    await expect(phone.text('250 h left')).toBeVisible();
  });

  await test.step('set the meter to 1,260 h', async () => {
    await setMeter(phone, '1260');
    await expect(phone.text('Overdue by 10 h')).toBeVisible();
  });

  await test.step('Home lists the item after an offline restart', async () => {
    await phone.restart();
    await expect(phone.button(OVERDUE_ITEM)).toBeVisible();
  });

  await test.step('the server accepts every record', async () => {
    await phone.restore();
    await phone.synced();
  });
});

test('acceptance 8: a hand’s meter reading makes an oil change overdue on Home', async ({ openPhone }) => {
  const phone = await openPhone((await seedTractor()).hand);

  await test.step('set the meter of the owner’s machine to 1,260 h', async () => {
    await openTab(phone, 'Equipment');
    await phone.button(/^Loader tractor/).click();
    await setMeter(phone, '1260');
    await expect(phone.text('Overdue by 10 h')).toBeVisible();
  });

  await test.step('the machine’s page has no cost total and no edit button', async () => {
    await expect(phone.text(/cost/i)).toHaveCount(0);
    await expect(phone.button('Edit machine')).toHaveCount(0);
  });

  await test.step('Home lists the item', async () => {
    await phone.button('Back').click();
    await openTab(phone, 'Home');
    await phone.synced();
    await phone.button(OVERDUE_ITEM).click();
  });

  await test.step('logging the task resets the schedule', async () => {
    await phone.button(/^Oil change\. Overdue/).click();
    await phone.field('Cost').fill('185');
    await phone.button('Save service').click();
    await expect(phone.text('250 h left')).toBeVisible();
  });

  await test.step('deleting the entry restores the schedule', async () => {
    await phone.button(/^Oil change Today/).click();
    await phone.button('Delete service').click();
    await expect(phone.button(/^Oil change\. Overdue by 10 h/)).toBeVisible();
  });
});
