import { expect, freshLogin, seed, test } from './support';
import { addAnimals, countServerAnimals, signOut } from './support/accounts';
import { answerDialog, auditScreen, openTab } from './support/actions';
import { readStoredValues } from './support/storedRecords';

const JOIN_CODE_PATTERN = /^[A-Z0-9]{6}$/;

test('an owner creates a ranch, and a hand joins by its code, then leaves', async ({ openPhone }) => {
  const [owner, hand] = await Promise.all([openPhone(), openPhone()]);
  const login = freshLogin();

  await test.step('unknown credentials show an inline error', async () => {
    await expect(owner.button('Sign in')).toBeVisible();
    await owner.signIn(login);
    await expect(owner.text(/don’t match/)).toBeVisible();
    await auditScreen(owner, 'sign-in');
  });

  await test.step('the owner signs up', async () => {
    await owner.button('Create an account').click();
    await expect(owner.field('Email')).toHaveValue(login.email);
    await owner.field('Password').fill('short');
    await owner.button('Create account').click();
    await expect(owner.text('Use at least 8 characters.')).toBeVisible();
    await auditScreen(owner, 'sign-up');
    await owner.field('Password').fill(login.password);
    await owner.button('Create account').click();
  });

  await test.step('the ranch form keeps its values after a network error', async () => {
    await owner.button(/^Create a ranch/).click();
    await owner.field('Ranch name').fill(' Rancho Peñasco ');
    await owner.field('Your name').fill('Manager');
    await owner.cut();
    await owner.button('Create ranch').click();
    await expect(owner.text(/Can’t reach the server/)).toBeVisible();
    await auditScreen(owner, 'create-ranch');
    await owner.restore();
    await owner.button('Create ranch').click();
    await expect(owner.text('Rancho Peñasco')).toBeVisible();
  });

  const previousCode = await test.step('the owner shares the join code, then renews it', async () => {
    await openTab(owner, 'More', /^Crew/);
    const sharedCode = (await owner.sharedFile(owner.button('Share'))).text.slice(-6);
    await owner.button('New code').click();
    await answerDialog(owner, 'Make a new code');
    await expect(owner.text(JOIN_CODE_PATTERN)).not.toHaveText(sharedCode);
    return sharedCode;
  });

  await test.step('the hand signs up with an unused email', async () => {
    await hand.button('Create an account').click();
    await hand.field('Email').fill(login.email);
    await hand.field('Password').fill(login.password);
    await hand.button('Create account').click();
    await expect(hand.text(/already has an account/)).toBeVisible();
    await hand.field('Email').fill(`${freshLogin().email} `);
    await hand.button('Create account').click();
  });

  await test.step('only the current code is accepted, in any case and spacing', async () => {
    const code = await owner.text(JOIN_CODE_PATTERN).innerText();
    await hand.button(/^Join a ranch/).click();
    await hand.field('Join code').fill(previousCode);
    await hand.field('Your name').fill('Day hand');
    await hand.button('Join ranch').click();
    await expect(hand.text(/No ranch has this code/)).toBeVisible();
    await auditScreen(hand, 'join-ranch');
    await hand.field('Join code').fill(`${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
    await hand.button('Join ranch').click();
    await expect(hand.text('Rancho Peñasco')).toBeVisible();
  });

  await test.step('the hand is offered no owner controls', async () => {
    await openTab(hand, 'More');
    await expect(hand.button(/^Crew/)).toBeVisible();
    await expect(hand.button(/^(Ranch settings|Request data deletion)/)).toHaveCount(0);
    await hand.button(/^Crew/).click();
    await expect(hand.text('Manager')).toBeVisible();
    await expect(hand.text('Join code')).toBeHidden();
    await hand.button('Back').click();
  });

  await test.step('the hand’s new name reaches the owner', async () => {
    await hand.button(/^Your account/).click();
    await hand.button(/^Name/).click();
    await hand.field('Your name').fill('Night calver');
    await hand.button('Save name').click();
    await expect(hand.button('Save name')).toBeHidden();
    await expect(owner.text('Night calver')).toBeVisible();
    await auditScreen(owner, 'crew');
    await auditScreen(hand, 'account');
  });

  await test.step('the hand leaves and deletes their account', async () => {
    await hand.button('Leave this ranch').click();
    await answerDialog(hand, 'Leave ranch');
    await expect(hand.text(/You have left the ranch/)).toBeVisible();
    await auditScreen(hand, 'no-ranch');
    await hand.button('Delete account').click();
    await answerDialog(hand, 'Delete my account');
    await expect(hand.text(/Your account was deleted/)).toBeVisible();
    await expect(owner.text('Past crew')).toBeVisible();
    await expect(owner.text('Night calver')).toBeVisible();
  });
});

test('settings changed offline persist across a restart', async ({ openPhone }) => {
  const phone = await openPhone((await seed()).owner);
  await phone.cut();
  await openTab(phone, 'More', /^Ranch settings/);
  await phone.field('Ranch name').fill('Wet Creek');
  await phone.button('Save settings').click();
  await phone.button(/^Theme/).click();
  await phone.page.getByRole('radio', { name: /^Dark/ }).click();
  await expect(phone.button('Theme Dark')).toBeVisible();

  await phone.restart();
  await expect(phone.text('Wet Creek')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('a theme is applied only once it is stored', async ({ openPhone }) => {
  const phone = await openPhone((await seed()).owner);
  await openTab(phone, 'More', /^Theme/);
  const releaseStorage = await phone.holdStorage();
  await phone.page.getByRole('radio', { name: /^Dark/ }).click();
  await expect(phone.page.getByRole('radio')).toHaveCount(0);
  await expect(phone.button('Theme Match the phone')).toBeVisible();

  await releaseStorage();
  await expect(phone.button('Theme Dark')).toBeVisible();
});

test('the More screens open offline', async ({ openPhone }) => {
  const phone = await openPhone((await seed()).owner);
  await phone.cut();
  await openTab(phone, 'More');
  await expect(phone.text(/^Headgate \d+\.\d+/)).toBeVisible();
  await phone.button(/^What is stored where/).click();
  await expect(phone.text(/no ads or analytics/)).toBeVisible();
  await phone.button('Back').click();
  await phone.button(/^Crew/).click();
  await expect(phone.text('Connect to see the join code.')).toBeVisible();
});

test('a removed hand keeps their unsent records', async ({ openPhone }) => {
  const ranch = await seed();
  const [owner, hand] = await Promise.all([
    openPhone(ranch.owner),
    openPhone(ranch.hand, { viewport: { width: 320, height: 568 } }),
  ]);
  await hand.cut();
  await addAnimals(hand, 3);
  await openTab(owner, 'More', /^Crew/);
  await owner.button('Remove Hand').click();
  await answerDialog(owner, 'Remove');
  await expect(owner.text('Past crew')).toBeVisible();
  await hand.restore();

  await test.step('they can be exported', async () => {
    const { text } = await hand.sharedFile(hand.button('Export my entries'));
    expect(text.match(/\bR\d\b/g)).toEqual(['R1', 'R2', 'R3']);
    await auditScreen(hand, 'off-crew');
  });

  await test.step('they sync after the hand rejoins', async () => {
    await hand.button('Join again with a code').click();
    await hand.field('Join code').fill(await owner.text(JOIN_CODE_PATTERN).innerText());
    await hand.field('Your name').fill('Hand');
    await hand.button('Join ranch').click();
    await hand.synced();
    expect(await countServerAnimals(ranch.id)).toBe(3);
  });
});

test('a deletion request wipes the ranch from signed-in and signed-out phones', async ({ openPhone }) => {
  const ranch = await seed((draft) => draft.addAnimal('41'));
  const [owner, hand] = await Promise.all([openPhone(ranch.owner), openPhone(ranch.hand)]);
  await signOut(hand);

  await test.step('the owner stores a photo', async () => {
    await openTab(owner, 'Herd');
    await owner.button(/^41/).click();
    await owner.button('Add photo').click();
    await owner.pickFile(owner.button('Choose from the gallery'), 'assets/icon.png');
    await expect(owner.button(/^Photo of/)).toBeVisible();
    expect(await readStoredValues(owner, 'photos')).not.toEqual([]);
    await owner.button('Back').click();
  });

  await test.step('the request requires the ranch name', async () => {
    await openTab(owner, 'More', /^Request data deletion/);
    await owner.field('Ranch name').fill('Dry');
    await owner.button('Delete the ranch for good').click();
    await expect(owner.text(/isn’t the ranch’s name/)).toBeVisible();
    await auditScreen(owner, 'delete-ranch');
    await owner.field('Ranch name').fill('dry creek ');
    await owner.button('Delete the ranch for good').click();
    await expect(owner.text(/The ranch was deleted/)).toBeVisible();
  });

  await test.step('no stored value remains', async () => {
    for (const phone of [owner, hand]) {
      for (const tableName of ['storage', 'spares', 'photos'])
        await expect.poll(() => readStoredValues(phone, tableName)).toEqual([]);
    }
  });
});
