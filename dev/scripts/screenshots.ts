import assert from 'node:assert/strict';
import path from 'node:path';
import { chromium, type Browser } from '@playwright/test';

import { PALETTES, type Scheme } from '@/constants/theme';
import { attachDriver, type Driver } from '@/dev/bench/browser/driver';
import {
  LOADED_HOME,
  openAnimal,
  RECORD_BUTTON,
  returnToTabs,
  searchHerd,
} from '@/dev/bench/browser/navigation';
import { by } from '@/dev/bench/browser/targets';
import { emulatorsForTests } from '@/dev/emulators/forTests';
import { seedRanch } from '@/dev/emulators/seed';
import { chromiumOptions } from '@/dev/harness/chromium';
import { createPhone } from '@/dev/harness/phone';
import { settled } from '@/dev/harness/settled';
import { buildWeb } from '@/dev/harness/webBuild';
import { ROOT } from '@/dev/processes';
import { createDemoRanch } from '@/dev/sample/demo';
import type { Ranch } from '@/src/ranch/core';
import { herdOnHold } from '@/src/ranch/health/withdrawal';
import type { Animal } from '@/src/ranch/herd/animal';
import { lastWeight } from '@/src/ranch/herd/weights';
import { dayOf, daysBetween } from '@/src/records/days';
import { compareText } from '@/src/records/text';

import { script } from './script';

const OUTPUT_PATH = path.join(ROOT, 'docs/images/screens.png');
const DEVICE_SCALE_FACTOR = 2;
/** Rounding each colour channel to this many levels is invisible, and makes the PNG much smaller. */
const LEVEL_COUNT = 26;
const DAILY_GAIN_LB = 2.2;

interface Screenshot {
  png: Buffer;
  colorScheme: Scheme;
}

/** The youngest animal in withdrawal, whose weight chart rises. */
function getFeaturedCalf(ranch: Ranch): Animal {
  const [calf] = herdOnHold(ranch)
    .map(({ animal }) => animal)
    .filter((animal) => ranch.weights(animal).length > 2)
    .sort((a, b) => compareText(b.record.birthDate ?? '', a.record.birthDate ?? ''));
  assert(calf, 'The demo ranch has no animal in withdrawal with three weights.');
  return calf;
}

async function captureScreen({ page }: Driver, colorScheme: Scheme = 'light'): Promise<Screenshot> {
  await page.emulateMedia({ colorScheme });
  await settled(page);
  return { png: await page.screenshot({ animations: 'disabled' }), colorScheme };
}

async function weighInChute(driver: Driver, ranch: Ranch, calf: Animal): Promise<void> {
  const previous = lastWeight(ranch, calf);
  assert(previous, `Animal ${calf.id} has no weight.`);
  const gainLb = DAILY_GAIN_LB * daysBetween(previous.date, ranch.today);
  const weightLb = Math.round(ranch.measures.weight.toShown(previous.weightKg) + gainLb);

  await driver.tap(RECORD_BUTTON, by.button('Work the chute'));
  for (const product of ['7-way', 'Pour-on']) await driver.tap(by.button('Add a product'), by.radio(product));
  await driver.tap(by.button('Start working'));
  await driver.waitFor(by.button('Summary and finish'));
  await driver.page.keyboard.type(`${calf.externalId}\n`);
  await driver.waitFor(by.button('Save and next'));
  for (const digit of String(weightLb)) await driver.phone.button(digit).tap();
}

async function captureScreens(driver: Driver, ranch: Ranch): Promise<Screenshot[]> {
  const calf = getFeaturedCalf(ranch);
  assert(calf.tag, `Animal ${calf.id} has no tag.`);

  await driver.waitFor(LOADED_HOME);
  const home = await captureScreen(driver);
  await searchHerd(driver, '41');
  const herd = await captureScreen(driver);
  await openAnimal(driver, calf.tag);
  const animal = await captureScreen(driver);
  await returnToTabs(driver);
  await driver.tap(by.tab('Fields'));
  const fields = await captureScreen(driver);
  await driver.phone.cut();
  await weighInChute(driver, ranch, calf);
  return [home, herd, animal, await captureScreen(driver, 'dark'), fields];
}

function renderFrame({ png, colorScheme }: Screenshot): string {
  const { background, border } = PALETTES[colorScheme];
  return `<img
    srcset="data:image/png;base64,${png.toString('base64')} ${DEVICE_SCALE_FACTOR}x"
    style="padding: 20px 4px 12px; border: 2px solid ${border}; border-radius: 36px; background: ${background}; filter: url(#posterize)"
  >`;
}

function renderPosterizeFilter(): string {
  const levels = Array.from({ length: LEVEL_COUNT }, (_, index) => index / (LEVEL_COUNT - 1)).join(' ');
  const channels = ['R', 'G', 'B'].map(
    (channel) => `<feFunc${channel} type="discrete" tableValues="${levels}" />`,
  );
  return `<svg>
    <filter id="posterize" color-interpolation-filters="sRGB">
      <feComponentTransfer>${channels.join('')}</feComponentTransfer>
    </filter>
  </svg>`;
}

/** The background is transparent, to suit a light or a dark page. */
async function writeStrip(browser: Browser, screenshots: Screenshot[]): Promise<void> {
  const page = await browser.newPage({ deviceScaleFactor: DEVICE_SCALE_FACTOR });
  await page.setContent(
    `<main style="display: flex; gap: 20px; width: max-content">${screenshots.map(renderFrame).join('')}</main>
    ${renderPosterizeFilter()}`,
  );
  await page.locator('main').screenshot({ path: OUTPUT_PATH, omitBackground: true });
}

script(async (own) => {
  const [{ ports }] = await Promise.all([own(emulatorsForTests()), buildWeb()]);
  const { owner, draft } = await seedRanch(ports, (crew) =>
    createDemoRanch({ today: dayOf(Date.now()), ...crew }),
  );
  const browser = await chromium.launch(chromiumOptions());
  await own({ stop: () => browser.close() });

  const phone = await createPhone(browser, ports, { hasTouch: true, deviceScaleFactor: DEVICE_SCALE_FACTOR });
  const driver = await attachDriver(phone);
  await phone.restart();
  await phone.signIn(owner);
  await phone.synced();
  await writeStrip(browser, await captureScreens(driver, draft.ranch));
  console.log(`Wrote ${path.relative(ROOT, OUTPUT_PATH)}`);
  return 0;
});
