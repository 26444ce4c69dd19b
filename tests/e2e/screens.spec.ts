import { attachDriver } from '@/dev/bench/browser/driver';
import { returnToTabs, SEARCH_BOX } from '@/dev/bench/browser/navigation';
import { followSteps } from '@/dev/bench/browser/screenScenario';
import { by } from '@/dev/bench/browser/targets';
import { REPORT_LIST, SCREEN_DEFINITIONS } from '@/dev/bench/scenarios/screens';
import { penCalves, startWorking } from '@/dev/sample/chuteDay';
import { addEdgeCases, LONGEST_TAG } from '@/dev/sample/edgeCases';

import { expect, seed, seedDemo, test } from './support';
import { auditScreen, openTab, tapButtons } from './support/actions';

const { button, heading, tab } = by;

/** Fixed, because the demo ranch's records vary with the season. */
const DEMO_DAY = '2027-01-09';
const SMALLEST_PHONE = { viewport: { width: 320, height: 568 }, hasTouch: true };

/** The benchmarks' screen visits, then the two routes that have scenarios of their own. */
const VISITS: typeof SCREEN_DEFINITIONS = [
  ...SCREEN_DEFINITIONS.filter(([name]) => !name.startsWith('list-') && !name.endsWith('-return')),
  ['screen-report', REPORT_LIST, button('Cattle inventory'), button('CSV')],
  [
    'screen-animal',
    [tab('Home'), ({ driver }) => driver.fill(SEARCH_BOX, LONGEST_TAG)],
    button(LONGEST_TAG),
    heading('History'),
  ],
];

test('every route passes the audit on the smallest phone', async ({ openPhone }) => {
  test.slow();
  const { owner, draft } = await seedDemo({ today: DEMO_DAY }, addEdgeCases);
  const phone = await openPhone(owner, SMALLEST_PHONE);
  const driver = await attachDriver(phone);
  await phone.cut();
  await phone.page.clock.setSystemTime(`${DEMO_DAY}T12:00`);
  await phone.restart();
  await phone.button('Record').waitFor();
  const navigation = await phone.getNavigation();
  const visitedRoutes = new Set<string | undefined>(['Tabs']);

  for (const [name, steps, trigger, ...expectedTargets] of VISITS) {
    await test.step(name, async () => {
      await followSteps({ driver, ranch: draft.ranch }, [...steps, trigger]);
      for (const target of expectedTargets) await driver.waitFor(target);
      visitedRoutes.add(await navigation.evaluate((container) => container.getCurrentRoute()?.name));
      await auditScreen(phone, name);
      await returnToTabs(driver);
    });
  }

  const stack = await navigation.evaluate((container) => container.getRootState()!);
  const routeNames = [...stack.routeNames, ...stack.routes[0]!.state!.routeNames!];
  expect(
    routeNames.filter((name) => !visitedRoutes.has(name)),
    'routes without a visit',
  ).toEqual([]);
});

test('report rows below the viewport render on scroll on the smallest phone', async ({ openPhone }) => {
  const ranch = await seed((draft) => draft.addAnimal('41'));
  const phone = await openPhone(ranch.owner, SMALLEST_PHONE);
  await openTab(phone, 'More', /^Reports/, /^Cattle inventory/);

  await phone.button('More columns').hover();
  await phone.page.mouse.wheel(0, 400);

  await expect(phone.button(/^Class Cow/)).toBeInViewport();
  await auditScreen(phone, 'report-rows');
});

test('a screen that throws offers a way back and keeps unsent records', async ({ openPhone }) => {
  const ranch = await seed();
  const phone = await openPhone(ranch.owner);
  await phone.cut();
  await phone.button('Log rain').click();
  await phone.field('Amount').fill('0.15');
  await phone.button('Save reading').click();
  await expect(phone.text('Offline · 1 pending')).toBeVisible();

  const navigation = await phone.getNavigation();
  // The Animal screen throws without its params.
  await navigation.evaluate((container) => container.navigate('Animal'));
  await expect(phone.text('This screen hit a problem')).toBeVisible();
  expect(phone.errors.splice(0)).toEqual([expect.stringContaining('TypeError')]);
  await auditScreen(phone, 'crash');
  await phone.button('Go back').click();

  await expect(phone.text('Rain, last 7 days · 0.15 in')).toBeVisible();
  await expect(phone.text('Offline · 1 pending')).toBeVisible();
});

test('opening a form dismisses the toast of the previous save', async ({ openPhone }) => {
  const ranch = await seed();
  const phone = await openPhone(ranch.owner);
  await phone.button('Log rain').click();
  await phone.field('Amount').fill('0.15');
  await phone.button('Save reading').click();
  await expect(phone.button('Undo')).toBeVisible();

  await phone.button('Log rain').click();
  await phone.field('Amount').fill('0.2');

  // A retrying assertion would also pass once the toast timed out.
  expect(await phone.button('Undo').count()).toBe(0);
});

test('the chute shows the typed weight at 200% text on the smallest phone', async ({ openPhone }) => {
  const ranch = await seed((draft) => startWorking(draft, penCalves(draft, 1)));
  const phone = await openPhone(ranch.owner, { ...SMALLEST_PHONE, fontScale: 2 });

  await tapButtons(phone, /Fall working/, '6', /^601/);
  await phone.button('Save and next').waitFor();
  await tapButtons(phone, '5', '6', '2');

  await expect(phone.text(/^562/)).toBeInViewport({ ratio: 1 });
});

test('a name wraps below the longest tag at 200% text on the smallest phone', async ({ openPhone }) => {
  const ranch = await seed((draft) => draft.addAnimal(LONGEST_TAG, { name: 'Bartholomew' }));
  const phone = await openPhone(ranch.owner, { ...SMALLEST_PHONE, fontScale: 2 });

  await openTab(phone, 'Herd');

  await expect(async () => {
    const tagBox = (await phone.text(LONGEST_TAG).boundingBox())!;
    const nameBox = (await phone.text('Bartholomew').boundingBox())!;
    expect(nameBox.x).toBe(tagBox.x);
  }).toPass({ timeout: 25_000 });
});
