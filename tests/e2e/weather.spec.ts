import { settled } from '@/dev/harness/settled';
import { addSampleRain } from '@/dev/sample/rain';
import { addDays, formatDay, yearOf } from '@/src/records/days';

import { expect, seed, test, today, type Phone } from './support';
import { answerDialog, auditScreen, openTab } from './support/actions';
import { getFigure, getRadio } from './support/locators';

const HISTORY_CALL = '**/getWeatherHistory';

const getChart = (phone: Phone, name: RegExp) => phone.page.getByRole('img', { name });

async function openHistory(phone: Phone) {
  await openTab(phone, 'Weather');
  await getRadio(phone, 'History').click();
}

function seedOneGauge() {
  return seed((draft) =>
    draft.add('rainReadings', { location: 'Windmill', date: today, amountMm: 25.4, lat: 45.8, lng: -108.5 }),
  );
}

function stubHistoryError(phone: Phone, status: string, message: string) {
  const error = { status, message, details: { problems: { form: message } } };
  return phone.page.route(HISTORY_CALL, (route) => route.fulfill({ status: 400, json: { error } }));
}

test('acceptance 6: a weight and a rain reading saved offline reach a second phone', async ({
  openPhone,
}) => {
  const ranch = await seed((draft) => draft.addAnimal('A12'));
  const phone = await openPhone(ranch.hand);
  await phone.cut();

  await test.step('rain is saved in three taps and appears on Home', async () => {
    await phone.button('Record').click();
    await phone.button('Rain').click();
    await expect(phone.field('Amount')).toBeFocused();
    await phone.page.keyboard.type('0.15');
    await auditScreen(phone, 'rain-form-first');
    await phone.button('Save reading').click();
    await expect(phone.text('Rain, last 7 days · 0.15 in')).toBeVisible();
  });

  await test.step('the weight appears on the animal', async () => {
    await openTab(phone, 'Herd');
    await phone.button(/^A12 /).click();
    await phone.button('Weight').click();
    await phone.field('Weight').fill('1240');
    await phone.button('Save weight').click();
    await expect(phone.button(/^Weighed 1,240 lb/)).toBeVisible();
    await phone.button('Back').click();
  });

  await test.step('two pending records sync after reconnecting', async () => {
    await expect(phone.text('Offline · 2 pending')).toBeVisible();
    await phone.restore();
    await phone.synced();
  });

  await test.step('a second phone shows both records', async () => {
    const secondPhone = await openPhone(ranch.owner);
    await openTab(secondPhone, 'Weather');
    await expect(secondPhone.button(/^Headquarters 0.15 in today/)).toBeVisible();
    await openTab(secondPhone, 'Herd');
    await secondPhone.button(/^A12 /).click();
    await expect(secondPhone.button(/^Weighed 1,240 lb/)).toBeVisible();
  });
});

test('acceptance 11: weather history offline with no cache asks for a connection', async ({ openPhone }) => {
  const phone = await openPhone((await seedOneGauge()).hand);

  await test.step('the connect message appears', async () => {
    await phone.cut();
    await openHistory(phone);
    await expect(phone.text('Connect to load weather history')).toBeVisible();
    await expect(phone.text('Offline')).toBeVisible();
  });

  await test.step('reconnecting loads the history, credited as sample data', async () => {
    await phone.restore();
    await expect(getChart(phone, /^Past rain by day/)).toBeVisible();
    await expect(getChart(phone, /^Daily high and low, in °F/)).toBeVisible();
    await expect(phone.text('Sample data, not real weather.')).toBeVisible();
    await auditScreen(phone, 'history');
  });

  await test.step('an offline restart shows the cache with its fetched date', async () => {
    const expectedTotal = await getFigure(phone, 'Rain').textContent();
    await phone.cut();
    await phone.restart();
    await openHistory(phone);
    await expect(phone.text(`Fetched ${formatDay(today, today)}.`)).toBeVisible();
    await expect(getFigure(phone, 'Rain')).toHaveText(expectedTotal!);
  });
});

test('history loads for a typed position when location is denied', async ({ openPhone }) => {
  const phone = await openPhone((await seed()).owner);
  await phone.deny('geolocation');
  await openHistory(phone);
  await phone.button('Choose a position').click();
  await phone.button('Use where I am').click();
  await expect(phone.text(/^Location is off for Headgate/)).toBeVisible();
  await auditScreen(phone, 'history-position');

  await phone.field('Position').fill('31.5 N, 99.25 W');
  await phone.button('Show history').click();
  await expect(phone.button('Place: 31.5, -99.25')).toBeVisible();
  await expect(getChart(phone, /^Past rain by day/)).toBeVisible();
});

test('history reports an unconfigured weather service', async ({ openPhone }) => {
  const phone = await openPhone((await seedOneGauge()).owner);
  await stubHistoryError(phone, 'FAILED_PRECONDITION', 'Unset');
  await openHistory(phone);
  await expect(phone.text('Weather history isn’t set up')).toBeVisible();
  await auditScreen(phone, 'history-unconfigured');
});

test('a failed history request can be retried', async ({ openPhone }) => {
  const phone = await openPhone((await seedOneGauge()).owner);
  await stubHistoryError(phone, 'RESOURCE_EXHAUSTED', 'The weather service is busy.');
  await openHistory(phone);
  await expect(phone.text('The weather service is busy.')).toBeVisible();

  await phone.page.unroute(HISTORY_CALL);
  await phone.button('Try again').click();
  await expect(getChart(phone, /^Past rain by day/)).toBeVisible();
});

test('history is shown only once it is cached', async ({ openPhone }) => {
  const phone = await openPhone((await seedOneGauge()).owner);
  // A failed first request lets the cache be read before storage is held.
  await stubHistoryError(phone, 'RESOURCE_EXHAUSTED', 'The weather service is busy.');
  await openHistory(phone);
  await phone.button('Try again').waitFor();
  await phone.page.unroute(HISTORY_CALL);
  const releaseStorage = await phone.holdStorage('weatherCache');
  const response = phone.page.waitForResponse(HISTORY_CALL);
  await phone.button('Try again').click();
  await (await response).finished();
  await settled(phone.page);
  await expect(getChart(phone, /^Past rain by day/)).toBeHidden();

  await releaseStorage();
  await expect(getChart(phone, /^Past rain by day/)).toBeVisible();
});

test('a second reading on one day is added only after confirmation', async ({ openPhone }) => {
  const phone = await openPhone((await seedOneGauge()).hand);
  await openTab(phone, 'Weather');
  await phone.button('New reading').click();
  await phone.field('Amount').fill('0.25');
  await phone.button('Save reading').click();
  await expect(phone.text(/^Windmill already has 1.00 in/)).toBeVisible();
  await answerDialog(phone, 'Cancel');

  await phone.button('Save reading').click();
  await answerDialog(phone, 'Add reading');
  await expect(getFigure(phone, 'This year')).toContainText('1.25 in');
});

test('the owner merges a gauge that a hand mistyped', async ({ openPhone }) => {
  const ranch = await seed((draft) => {
    draft.add('rainReadings', { location: 'Windmill', date: addDays(today, -1), amountMm: 5 });
    draft.role = 'hand';
    draft.add('rainReadings', { location: 'Windmil', date: today, amountMm: 12.7 });
  });
  const phone = await openPhone(ranch.owner);
  await openTab(phone, 'Weather');
  await phone.button(/^Windmil 0.50 in today/).click();
  await phone.button('Edit gauge').click();
  await phone.field('Gauge name').fill('windmill ');
  await phone.button('Save gauge').click();
  await answerDialog(phone, 'Combine gauges');
  await expect(phone.text('2 readings')).toBeVisible();

  await phone.button('Back').click();
  await expect(phone.button(/^Windmil/)).toHaveAccessibleName(/^Windmill 0.50 in today/);
  await phone.synced();
});

test('the ranch and each gauge have a monthly chart compared with the year before', async ({ openPhone }) => {
  const ranch = await seed((draft) => addSampleRain(draft, { gaugeCount: 2, years: 3, seed: 1 }));
  const phone = await openPhone(ranch.owner);
  const lastYearChart = getChart(
    phone,
    new RegExp(`^Rain by month in ${yearOf(today) - 1}.*June \\S+ against`),
  );
  await openTab(phone, 'Weather');
  await phone.button('Previous year').click();
  await expect(lastYearChart).toBeVisible();

  await phone.button(/^Windmill /).click();
  await phone.button('Previous year').click();
  await expect(lastYearChart).toBeVisible();
});
