import { doc, updateDoc } from 'firebase/firestore/lite';

import { namedPorts } from '@/dev/emulators/forTests';
import { asServer } from '@/dev/emulators/seed';
import { addDays } from '@/src/records/days';

import { expect, seed, test, today, type Phone } from './support';
import {
  addAnimals,
  completePasswordReset,
  countServerAnimals,
  fillBulkAdd,
  requestPasswordReset,
  signOut,
} from './support/accounts';
import { answerDialog, auditScreen, openTab } from './support/actions';
import { getHeading } from './support/locators';
import { countStoredRecords } from './support/storedRecords';

/** Starts and ends on a tab. */
async function renameAnimal(phone: Phone, tag: string, name: string) {
  await openTab(phone, 'Herd');
  await phone.button(new RegExp(`^${tag} `)).click();
  await phone.button('Edit animal').click();
  await phone.field('Name').fill(name);
  await phone.button('Save changes').click();
  await expect(getHeading(phone, name)).toBeVisible();
  await phone.button('Back').click();
}

/** The rules reject a write by anyone but `createdBy`. */
function setServerAuthor(ranchId: string, animalId: string, createdBy: string) {
  return asServer(namedPorts(), (firestore) =>
    updateDoc(doc(firestore, 'ranches', ranchId, 'animals', animalId), { createdBy }),
  );
}

async function getDownloadedCount(phone: Phone) {
  const label = await phone.text(/^Download.* · /).innerText();
  return Number(label.replaceAll(',', '').match(/\d+/));
}

test('the app is usable on a hung connection, including at launch', async ({ openPhone }) => {
  const ranch = await seed((draft) => draft.addAnimal('41'));
  const phone = await openPhone(ranch.owner);
  await phone.hang();

  await test.step('a save completes and the badge reports offline', async () => {
    await addAnimals(phone, 3);
    await expect(phone.button('Offline · 3 pending')).toBeVisible();
  });

  await test.step('the herd opens and a save completes after a restart', async () => {
    await phone.restart();
    await expect(phone.button(/^Active 4 head/)).toBeVisible();
    await renameAnimal(phone, '41', 'Juniper');
    await phone.button(/4 pending$/).click();
    await expect(phone.text('3 records')).toBeVisible();
    await auditScreen(phone, 'sync-pending');
  });

  await test.step('the queue drains on reconnect', async () => {
    await phone.restore();
    await phone.synced();
    expect(await countServerAnimals(ranch.id)).toBe(4);
  });
});

test('one rejected record among 500 leaves 499 synced', async ({ openPhone }) => {
  const ranch = await seed((draft) => draft.addAnimal('41'));
  const phone = await openPhone(ranch.owner);
  await phone.cut();
  await addAnimals(phone, 499);
  await renameAnimal(phone, '41', 'Juniper');
  await expect(phone.button('Offline · 500 pending')).toBeVisible();
  await setServerAuthor(ranch.id, ranch.fillResult, ranch.draft.userIds.hand);

  await test.step('the other 499 reach the server', async () => {
    await phone.restore();
    await expect(phone.button('1 rejected')).toBeVisible({ timeout: 120_000 });
    expect(await countServerAnimals(ranch.id)).toBe(1 + 499);
  });

  await test.step('the rejected record is listed after a restart', async () => {
    await phone.restart();
    await phone.button(/^1 record rejected/).click();
    await expect(phone.button('Retry')).toBeVisible();
    await auditScreen(phone, 'sync-rejected');
  });

  await test.step('Retry sends it once the rules allow it', async () => {
    await setServerAuthor(ranch.id, ranch.fillResult, ranch.draft.userIds.owner);
    await phone.button('Retry').click();
    await phone.synced();
  });
});

test('Discard restores the server’s version of a rejected record', async ({ openPhone }) => {
  const ranch = await seed((draft) => draft.addAnimal('41', { name: 'Sage' }));
  const phone = await openPhone(ranch.owner, { viewport: { width: 320, height: 568 } });
  await phone.cut();
  await renameAnimal(phone, '41', 'Juniper');
  await setServerAuthor(ranch.id, ranch.fillResult, ranch.draft.userIds.hand);
  await phone.restore();
  await phone.button('1 rejected').click();
  await auditScreen(phone, 'sync-rejected-narrow');
  await phone.button('Discard').click();
  await answerDialog(phone, 'Discard');
  await phone.synced();
  await phone.button('Back').click();
  await expect(phone.button(/^41 Sage/)).toBeVisible();
});

test('an expired sign-in with 200 pending records loses none', async ({ openPhone }) => {
  const ranch = await seed();
  const phone = await openPhone();
  await requestPasswordReset(phone, ranch.owner.email);
  await auditScreen(phone, 'reset');
  await phone.button('Back to sign in').click();
  await phone.signIn(ranch.owner);
  await phone.synced();
  await phone.cut();
  await addAnimals(phone, 200);

  await test.step('a password reset expires the sign-in', async () => {
    // Firestore accepts a revoked token for up to an hour, so only Auth is reachable here.
    await phone.page.route(/Firestore|\/documents/, (route) => route.abort());
    await completePasswordReset(ranch.owner.email, 'another-password');
    await phone.restore();
    await phone.restart();
    await expect(phone.text(/Your sign-in has expired/)).toBeVisible();
    await auditScreen(phone, 'expired');
    expect(await countServerAnimals(ranch.id)).toBe(0);
  });

  await test.step('the next sign-in sends all 200', async () => {
    await phone.page.unrouteAll();
    await phone.field('Password').fill('another-password');
    await phone.field('Password').press('Enter');
    await expect(phone.button(/^Active 200 head/)).toBeVisible();
    await phone.synced();
    expect(await countServerAnimals(ranch.id)).toBe(200);
  });
});

test('a second user on the same phone sees nothing of the first', async ({ openPhone }) => {
  const [firstRanch, secondRanch] = await Promise.all([
    seed((draft) => draft.addAnimal('41')),
    seed((draft) => draft.addAnimal('900'), { name: 'High Mesa' }),
  ]);
  const phone = await openPhone(firstRanch.owner);

  await test.step('the first user signs out with pending records', async () => {
    await phone.cut();
    await addAnimals(phone, 5);
    await openTab(phone, 'More', /^Sign out/);
    await expect(phone.page.getByRole('alertdialog')).toContainText('5 records haven’t reached the ranch');
    await answerDialog(phone, 'Sign out');
    await expect(phone.button('Sign in')).toBeVisible();
    expect(await phone.button('Undo').count()).toBe(0);
    await phone.restore();
  });

  for (const { description, login, expectedTag } of [
    { description: 'another ranch’s owner', login: secondRanch.owner, expectedTag: /^900 / },
    { description: 'a hand of the same ranch', login: firstRanch.hand, expectedTag: /^41 / },
  ]) {
    await test.step(`${description} sees only their ranch’s synced animal`, async () => {
      await phone.signIn(login);
      await phone.synced();
      await expect(phone.button(/^Active 1 head/)).toBeVisible();
      await openTab(phone, 'Herd');
      await expect(phone.button(expectedTag)).toBeVisible();
      expect(await countServerAnimals(firstRanch.id)).toBe(1);
      await signOut(phone);
    });
  }

  await test.step('the pending records sync when the first user returns', async () => {
    await phone.signIn(firstRanch.owner);
    await phone.synced();
    expect(await countServerAnimals(firstRanch.id)).toBe(6);
  });
});

test('a new phone receives all 15,000 records though interrupted twice', async ({ openPhone }) => {
  const pollOptions = { timeout: 120_000, intervals: [50] };
  const ranch = await seed((draft) => {
    for (let tag = 1; tag <= 500; tag++) {
      const animalId = draft.addAnimal(String(tag));
      for (let week = 1; week <= 29; week++) {
        const date = addDays(today, -7 * week);
        if (week % 2 === 0) draft.add('events', { animalId, date, type: 'other' });
        else draft.add('weights', { animalId, date, weightKg: 400 - week, method: 'scale' });
      }
    }
  });
  const phone = await openPhone();
  await phone.signIn(ranch.hand);

  await test.step('the download pauses when the connection drops', async () => {
    await expect.poll(() => getDownloadedCount(phone), pollOptions).toBeGreaterThan(2_000);
    await phone.cut();
    await expect(phone.text(/^Download paused · /)).toBeVisible();
    await auditScreen(phone, 'download-paused');
    await phone.restore();
  });

  await test.step('progress persists across a restart', async () => {
    await expect.poll(() => getDownloadedCount(phone), pollOptions).toBeGreaterThan(7_000);
    await phone.hang();
    // The displayed count includes pages that are still being written.
    await expect.poll(() => countStoredRecords(phone)).toBeGreaterThan(7_000);
    await phone.restart();
    await expect.poll(() => getDownloadedCount(phone)).toBeGreaterThan(7_000);
    expect(await countStoredRecords(phone)).toBeLessThan(15_000);
    await phone.restore();
  });

  await test.step('every record is stored', async () => {
    await phone.synced(pollOptions.timeout);
    await expect(phone.button(/^Active 500 head/)).toBeVisible();
    expect(await countStoredRecords(phone)).toBe(15_000);
  });
});

test('a partial first download shows no head count and no duplicate for a reused tag', async ({
  openPhone,
}) => {
  const ranch = await seed((draft) => {
    const animalId = draft.addAnimal('41');
    draft.add('events', { animalId, date: today, type: 'statusChange', status: 'dead' });
    draft.addAnimal('41');
  });
  const phone = await openPhone();
  // Otherwise the link's timeout would pause the download during the assertions.
  await phone.disableTimeouts(5_000);
  // The request for the first page of events never completes.
  await phone.page.route(/:runQuery/, async (route) => {
    if (!route.request().postData()?.includes('"events"')) await route.continue();
  });

  await phone.signIn(ranch.owner);
  await phone.field('Tag, name or ID').fill('41');
  await expect(phone.button(/^41 /)).toHaveCount(2);
  await phone.field('Tag, name or ID').clear();

  await expect(phone.text(/^Downloading the ranch · /)).toBeVisible();
  await expect(phone.button(/^Active \d/)).toBeHidden();
  await expect(phone.text(/animals have tag 41/)).toBeHidden();
});

test('a failed storage write shows an error and keeps the form', async ({ openPhone }) => {
  const phone = await openPhone((await seed()).owner);
  await fillBulkAdd(phone, 3);
  await phone.fail('storage');
  await phone.button('Add 3 head').click();
  await expect(phone.text(/^Not saved/)).toBeVisible();
  await phone.fail();
  await phone.button('Add 3 head').click();
  await expect(phone.text('3 head')).toBeVisible();
});

test('the owner resolves a correction that conflicts with a hand’s offline edit', async ({ openPhone }) => {
  const ranch = await seed((draft) => {
    draft.role = 'hand';
    draft.addAnimal('41');
  });
  const [owner, hand] = await Promise.all([openPhone(ranch.owner), openPhone(ranch.hand)]);
  await hand.cut();
  await Promise.all([renameAnimal(owner, '41', 'Juniper'), renameAnimal(hand, '41', 'Sage')]);
  await hand.restore();
  await expect(hand.button(/^41 Juniper/)).toBeVisible();

  await openTab(owner, 'Home');
  await owner.button(/You corrected it, and Hand changed it too/).click();
  await expect(owner.page.getByRole('group', { name: 'Hand', exact: true })).toContainText('Sage');
  await auditScreen(owner, 'dispute');
  await owner.button('Use theirs').click();
  await expect(hand.button(/^41 Sage/)).toBeVisible();
});
