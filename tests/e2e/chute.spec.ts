import { collection, getDocs } from 'firebase/firestore/lite';

import { namedPorts } from '@/dev/emulators/forTests';
import { asServer } from '@/dev/emulators/seed';
import { settled } from '@/dev/harness/settled';
import { eidOf, penCalves, startWorking } from '@/dev/sample/chuteDay';
import { roundTo, sum } from '@/src/records/numbers';

import { expect, seed, test, type Phone } from './support';
import { auditScreen, countTaps, formatDayOffset, openTab, tapButtons } from './support/actions';
import { getRadio } from './support/locators';

const UNKNOWN_TAG = 900;
const UNKNOWN_EID = eidOf(7777);

/** A distinct weight for each tag, so that a weight saved to the wrong animal fails the test. */
function getWeightLb(tag: number) {
  return 470 + ((tag * 7) % 100);
}

function listTags(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Clicks each digit of a number, or a named button, in one task: nothing renders or is stored in between. */
function pressKeys(phone: Phone, ...inputs: (number | string)[]) {
  const labels = inputs.flatMap((input) => (typeof input === 'number' ? [...String(input)] : input));
  return phone.page.evaluate((names) => {
    for (const name of names) document.querySelector<HTMLElement>(`button[aria-label="${name}"]`)!.click();
  }, labels);
}

/** Types with two thumbs: each button is touched before the previous one is released. */
async function touchOverlapping(phone: Phone, ...names: (string | RegExp)[]) {
  const session = await phone.page.context().newCDPSession(phone.page);
  let heldPoints: { id: number; x: number; y: number }[] = [];
  for (const [id, name] of names.entries()) {
    const { x, y, width, height } = (await phone.button(name).boundingBox())!;
    const point = { id, x: x + width / 2, y: y + height / 2 };
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [...heldPoints, point],
    });
    if (id > 0) await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: heldPoints });
    heldPoints = [point];
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function scanEid(phone: Phone, eid: string) {
  return phone.page.keyboard.type(`${eid.slice(0, 3)} ${eid.slice(3)}\n`);
}

function selectAnimalByTag(phone: Phone, tag: number) {
  return phone.button(new RegExp(`^${tag} `)).click();
}

/** The timeout allows for the 24 queued saves that can precede this one. */
function expectSaved(phone: Phone, tag: number) {
  return expect(phone.button(`Undo ${tag} · ${getWeightLb(tag)} lb`)).toBeVisible({ timeout: 90_000 });
}

function getCurrentAnimal(phone: Phone) {
  return phone.page.getByRole('group', { name: 'In the chute' });
}

/** One line for each weight and event on the server that belongs to a working. */
async function fetchWorkingRecords(ranch: Awaited<ReturnType<typeof seed>>) {
  const [animals = [], weights = [], events = []] = await asServer(namedPorts(), (db) =>
    Promise.all(
      ['animals', 'weights', 'events'].map(async (kind) =>
        (await getDocs(collection(db, 'ranches', ranch.id, kind))).docs.map((document) => document.data()),
      ),
    ),
  );
  const tagsById = new Map(animals.map(({ id, tag }) => [id, tag]));
  const { format } = ranch.draft.ranch.measures.weight;
  return [...weights, ...events]
    .filter(({ workingId }) => workingId)
    .map(({ animalId, weightKg, product, dose, lot, externalId }) =>
      [tagsById.get(animalId), weightKg && format(weightKg), product, dose, lot, externalId]
        .filter(Boolean)
        .join(' '),
    );
}

test('50 head are worked offline, and a second phone receives exactly their records', async ({
  openPhone,
}) => {
  const ranch = await seed((draft) => penCalves(draft, 51));
  const workedTags = [...listTags(601, 650), UNKNOWN_TAG];
  const phone = await openPhone(ranch.hand);
  const { page } = phone;
  await phone.cut();

  await test.step('set up the working', async () => {
    await tapButtons(phone, 'Record', /^Work the chute/, /^Group/);
    await getRadio(phone, /^Spring calves/).click();
    await phone.field('Name').fill('Fall working');
    for (const name of [/^7-way/, /^Pour-on/]) {
      await tapButtons(phone, 'Add a product');
      await getRadio(phone, name).click();
    }
    await phone.field('Lot of 7-way').fill('C2291');
    await auditScreen(phone, 'chute-setup');
    await tapButtons(phone, 'Start working');
    await expect(phone.text('0 of 51 worked')).toBeVisible();
  });

  await test.step('two taps a head, with the next tag keyed immediately after Save', async () => {
    const tags = listTags(601, 624);
    await pressKeys(phone, 601);
    const tapCount = await countTaps(phone, async () => {
      for (const tag of tags) {
        await selectAnimalByTag(phone, tag);
        await pressKeys(phone, getWeightLb(tag), 'Save and next', tag + 1);
      }
    });
    expect(tapCount).toBe(2 * tags.length);
    await auditScreen(phone, 'chute-next');
  });

  await test.step('the gain and dose follow the weight, and a double tap saves once', async () => {
    await selectAnimalByTag(phone, 625);
    await pressKeys(phone, getWeightLb(625));
    await expect(phone.text('+140 lb · 2.0 lb/day')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Pour-on 24.8 mL' })).toBeChecked();
    await auditScreen(phone, 'chute');
    await phone.button('Save and next').dblclick();
    await expectSaved(phone, 625);
  });

  await test.step('the working resumes after a restart', async () => {
    await phone.restart();
    await tapButtons(phone, /^Resume Fall working.*25 of 51 worked/);
    await expectSaved(phone, 625);
  });

  await test.step('a repeat is not dosed twice', async () => {
    await scanEid(phone, eidOf(610));
    await expect(page.getByRole('alert')).toContainText('Already worked');
    await expect(page.getByRole('checkbox', { name: '7-way given' })).toBeDisabled();
    await tapButtons(phone, 'Save and next');
  });

  await test.step('an unknown tag is added as a new animal', async () => {
    await pressKeys(phone, UNKNOWN_TAG);
    await tapButtons(phone, `Add ${UNKNOWN_TAG} as a new animal`);
    await pressKeys(phone, getWeightLb(UNKNOWN_TAG));
    await page.getByRole('checkbox', { name: 'Steer' }).click();
    await tapButtons(phone, 'Save and next');
    await expectSaved(phone, UNKNOWN_TAG);
  });

  await test.step('Undo reverts the last animal', async () => {
    await scanEid(phone, eidOf(651));
    await pressKeys(phone, 500, 'Save and next');
    await tapButtons(phone, 'Undo 651 · 500 lb');
    await expect(getCurrentAnimal(phone)).toContainText('651');
    await tapButtons(phone, 'Back', 'Don’t save');
    await expect(page.getByRole('alertdialog')).toBeHidden();
  });

  await test.step('an unknown EID is assigned to a known animal', async () => {
    await scanEid(phone, UNKNOWN_EID);
    await pressKeys(phone, 626);
    await selectAnimalByTag(phone, 626);
    await pressKeys(phone, getWeightLb(626), 'Save and next');
    await tapButtons(phone, 'Save anyway');
    await expectSaved(phone, 626);
  });

  await test.step('one tap a head with an EID reader', async () => {
    const tags = listTags(627, 650);
    const tapCount = await countTaps(phone, async () => {
      for (const tag of tags) {
        await scanEid(phone, eidOf(tag));
        await pressKeys(phone, getWeightLb(tag), 'Save and next');
      }
    });
    expect(tapCount).toBe(tags.length);
    await expectSaved(phone, 650);
    await expect(phone.text('51 of 52 worked')).toBeVisible();
  });

  await phone.restore();
  await phone.synced();

  await test.step("the owner's phone shows the summary and finishes the working", async () => {
    const owner = await openPhone(ranch.owner);
    await tapButtons(owner, /^Resume Fall working.*51 of 52 worked/, '1 not seen');
    await expect(owner.button(/^651 /)).toBeVisible();
    const weightsLb = workedTags.map(getWeightLb);
    const pourOnMl = sum(weightsLb.map((weightLb) => roundTo(weightLb / 22, 1)));
    await expect(owner.page.getByRole('group', { name: 'Average weight' })).toContainText(
      `${roundTo(sum(weightsLb) / 51, 1)}`,
    );
    await expect(owner.text('102 mL · 51 head')).toBeVisible();
    await expect(owner.text(`${pourOnMl.toLocaleString('en-US')} mL · 51 head`)).toBeVisible();
    await tapButtons(owner, 'Finish');
    await openTab(owner, 'More');
    await tapButtons(owner, /^Chute workings/);
    await expect(owner.button(/^Fall working.*51 head/)).toBeVisible();
  });

  await test.step('the server holds each weight and dose once, on the correct animal', async () => {
    const expected = workedTags.flatMap((tag) => [
      `${tag} ${getWeightLb(tag)} lb`,
      `${tag} 7-way 2 C2291`,
      `${tag} Pour-on ${roundTo(getWeightLb(tag) / 22, 1)}`,
    ]);
    const actual = await fetchWorkingRecords(ranch);
    expect(actual.sort()).toEqual([...expected, `626 ${UNKNOWN_EID}`].sort());
  });
});

test('overlapping touches give each digit to the correct animal', async ({ openPhone }) => {
  const ranch = await seed((draft) => startWorking(draft, penCalves(draft, 2)));
  const phone = await openPhone(ranch.hand, { hasTouch: true });
  await tapButtons(phone, /^Resume Fall working/);
  // Gesture Handler finishes configuring a detector one frame after it mounts.
  await settled(phone.page);
  await touchOverlapping(phone, ...'601', /^601 /, ...'487', 'Save and next', ...'602');
  await expect(phone.button('Undo 601 · 487 lb')).toBeVisible();
  await expect(phone.page.getByRole('group', { name: 'Tag' })).toHaveText(/EID602$/);
});

test('a storage failure at the chute keeps the entry for a retry', async ({ openPhone }) => {
  const ranch = await seed((draft) => startWorking(draft, penCalves(draft, 2)));
  const phone = await openPhone(ranch.hand);
  await tapButtons(phone, /^Resume Fall working/);
  await expect(phone.text('0 of 2 worked')).toBeVisible();
  await phone.fail('storage');
  await scanEid(phone, eidOf(601));
  await pressKeys(phone, getWeightLb(601), 'Save and next');
  await expect(phone.page.getByRole('alert')).toContainText('601 is not saved.');
  await phone.fail();
  await tapButtons(phone, 'Try again');
  await expectSaved(phone, 601);
});

test('an open heifer is treated, retagged and sorted in one save on a small phone', async ({ openPhone }) => {
  const ranch = await seed((draft) => {
    draft.add('groups', { name: 'Opens' });
    draft.add('products', { name: 'Oxytet', use: 'treatment', dose: 25, doseUnit: 'mL', withdrawalDays: 28 });
    startWorking(draft, penCalves(draft, 2), { weigh: false, pregCheck: true, products: [] });
  });
  const phone = await openPhone(ranch.hand, { viewport: { width: 320, height: 568 } });
  await tapButtons(phone, /^Resume Fall working/, '6', '0', '2');
  await selectAnimalByTag(phone, 602);
  await phone.page.getByRole('checkbox', { name: 'Open' }).click();
  await tapButtons(phone, 'Treat', 'Oxytet');
  await phone.field('Meat withdrawal').fill('45');
  await auditScreen(phone, 'chute-treat');
  await tapButtons(phone, 'Add treatment', 'Retag');
  await phone.field('New tag').fill('702');
  await tapButtons(phone, 'Done', 'Sort to');
  await getRadio(phone, /^Opens/).click();
  await expect(getCurrentAnimal(phone)).toContainText('Sort to Opens · New tag 702');
  await auditScreen(phone, 'chute-small');
  await tapButtons(phone, 'Save and next', 'Summary and finish');
  await expect(phone.text(`Last dose clears ${formatDayOffset(46)}`)).toBeVisible();
  await getRadio(phone, 'Open').click();
  await tapButtons(phone, /^702 /, 'Open its record');
  await expect(phone.button(/^Moved to Opens/)).toBeVisible();
});
