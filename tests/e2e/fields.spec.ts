import type { Draft } from '@/dev/sample/draft';
import { moveGroupIn } from '@/src/ranch/fields/rotations';
import { yearOf } from '@/src/records/days';
import { HA_PER_ACRE } from '@/src/records/measures';

import { expect, seed, shot, test, today, type Phone } from './support';
import { auditScreen, openTab } from './support/actions';
import { getHeading, getRadio } from './support/locators';

const YEAR = yearOf(today) - 1;

const getPlan = (phone: Phone) => phone.page.getByRole('img', { name: 'Plan of the fields' });
const openField = (phone: Phone, name: string) => phone.button(new RegExp(`^${name} ·`)).click();

async function tapPlan(phone: Phone, ...pixels: [x: number, y: number][]) {
  for (const [x, y] of pixels) await getPlan(phone).click({ position: { x, y } });
}

async function dragOnPlan(phone: Phone, start: [x: number, y: number], end: [x: number, y: number]) {
  const { x, y } = (await getPlan(phone).boundingBox())!;
  await phone.page.mouse.move(x + start[0], y + start[1]);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + end[0], y + end[1], { steps: 8 });
  await phone.page.mouse.up();
}

/** Adds three 160-acre fields, and a group of 2 head that has been in Field A since May 1. */
function addGrazingGroup(draft: Draft) {
  const groupId = draft.add('groups', { name: 'Heifers' }).id;
  for (const tag of ['1', '2']) draft.addAnimal(tag, { groupId });
  const [fieldA] = ['A', 'B', 'C'].map((letter) =>
    draft.add('fields', { name: `Field ${letter}`, areaHa: 160 * HA_PER_ACRE }),
  );
  draft.run(moveGroupIn, { groupId, fieldId: fieldA!.id, date: `${YEAR}-05-01` });
}

/** Starts and ends on the Fields tab. */
async function moveGroupTo(phone: Phone, fieldName: string, date: string) {
  await openField(phone, fieldName);
  await phone.button('Move group in').click();
  await phone.pickDay(getRadio(phone, 'Pick a date'), date);
  await phone.button('Move 2 head in').click();
  await expect(phone.text('Heifers · 2 head')).toBeVisible();
  await phone.button('Back').click();
}

for (const role of ['owner', 'hand'] as const) {
  test(`acceptance 7: a move by the ${role} closes the previous rotation`, async ({ openPhone }) => {
    const phone = await openPhone((await seed(addGrazingGroup))[role]);
    await openTab(phone, 'Fields');
    await moveGroupTo(phone, 'Field B', `${YEAR}-05-10`);
    await expect(phone.button(/^Field B/)).toContainText('Heifers, 2 head');
    await expect(phone.button(/^Field A/)).toContainText('Rested');
    await openField(phone, 'Field A');
    await expect(phone.text(`May 1, ${YEAR} – May 10, ${YEAR}`)).toBeVisible();
    await expect(phone.text('9 days')).toBeVisible();
  });
}

test('acceptance 12: a boundary of two points cannot be saved', async ({ openPhone }) => {
  const phone = await openPhone((await seed()).owner);
  await openTab(phone, 'Fields');
  await phone.button('Draw a field').click();
  await expect(phone.text(/^Tap each corner/)).toBeVisible();
  await tapPlan(phone, [60, 120], [280, 120]);
  await expect(phone.text('2 points')).toBeVisible();
  await phone.button('Save field').click();
  await expect(phone.text(/needs at least 3 points/)).toBeVisible();
  await auditScreen(phone, 'boundary-two-points');
  await phone.button('Back').click();
  await phone.button('Leave').click();
  await expect(phone.text('No fields yet')).toBeVisible();
});

test('offline moves from two phones merge in date order, leaving one open rotation', async ({
  openPhone,
}) => {
  const ranch = await seed(addGrazingGroup);
  const [owner, hand] = await Promise.all([openPhone(ranch.owner), openPhone(ranch.hand)]);
  for (const phone of [owner, hand]) {
    await phone.cut();
    await openTab(phone, 'Fields');
  }
  await moveGroupTo(owner, 'Field B', `${YEAR}-05-10`);
  await moveGroupTo(hand, 'Field C', `${YEAR}-05-06`);
  await Promise.all([owner.restore(), hand.restore()]);

  for (const phone of [owner, hand]) {
    await expect(phone.button(/^Field C/)).toContainText('Rested');
    await expect(phone.button(/Heifers, 2 head/)).toHaveText(/^Field B/);
    await openField(phone, 'Field C');
    await expect(phone.text(`May 6, ${YEAR} – May 10, ${YEAR}`)).toBeVisible();
  }
});

test('a field is drawn by hand while offline with location denied', async ({ openPhone }) => {
  const phone = await openPhone((await seed()).hand);
  await phone.deny('geolocation');
  await phone.cut();
  await openTab(phone, 'Fields');
  await phone.button('Draw a field').click();

  await test.step('a self-intersection is reported', async () => {
    await tapPlan(phone, [60, 120], [280, 120], [60, 340], [200, 380]);
    await expect(phone.text(/crosses itself/)).toBeVisible();
    await shot(phone, 'boundary-crossed');
  });
  await test.step('dragging a vertex resolves it', async () => {
    await dragOnPlan(phone, [60, 340], [320, 340]);
    await expect(phone.text(/ ac · 4 points$/)).toBeVisible();
  });
  await test.step('the saved field survives a restart', async () => {
    await phone.button('Save field').click();
    await phone.field('Name').fill('Windmill');
    await auditScreen(phone, 'boundary-name');
    await phone.button(/^Save [\d.]+ ac$/).click();
    await expect(phone.button(/^Windmill ·/)).toBeVisible();
    await phone.restart();
    await openTab(phone, 'Fields');
    await getPlan(phone).click();
    await expect(getHeading(phone, 'Windmill')).toBeVisible();
  });
});

test('points dropped at the device position give the spherical area', async ({ openPhone }) => {
  const phone = await openPhone((await seed(undefined, { units: 'metric' })).owner);
  await openTab(phone, 'Fields');
  await phone.button('Draw a field').click();
  const corners = [
    { latitude: 45, longitude: -108 },
    { latitude: 45.01, longitude: -108 },
    { latitude: 45, longitude: -107.99 },
  ];
  for (const [index, corner] of corners.entries()) {
    await phone.page.context().setGeolocation(corner);
    await phone.button('Point here').click();
    await expect(phone.text(new RegExp(`${index + 1} points?$`))).toBeVisible();
  }
  await expect(phone.text('43.7 ha · 3 points')).toBeVisible();
});

test('field work is saved with an amount of rate × area', async ({ openPhone }) => {
  const phone = await openPhone((await seed(addGrazingGroup)).owner);
  await openTab(phone, 'Fields');
  await openField(phone, 'Field A');
  await phone.button('Log field work').click();
  await phone.field('Product').fill('2,4-D');
  await phone.field('Rate').fill('2');
  await phone.field('Total cost').fill('1240');
  await phone.button('Save spray').click();
  await expect(phone.text(/^2 pt\/ac · 320 pt · \$1,240\.00/)).toBeVisible();
});
