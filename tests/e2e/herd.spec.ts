import { retagAnimal } from '@/src/ranch/herd/retag';
import { changeStatus } from '@/src/ranch/herd/status';
import { saveWeight } from '@/src/ranch/herd/weights';
import { addDays, yearOf } from '@/src/records/days';

import { audit, expect, seed, shot, test, today, type Phone } from './support';

const PICTURE = 'assets/icon.png';

const tab = (phone: Phone, name: string) => phone.page.getByRole('tab', { name }).click();
const radio = (phone: Phone, name: string | RegExp) => phone.page.getByRole('radio', { name, exact: true });
const search = (phone: Phone) => phone.page.getByRole('searchbox').last();
const answer = (phone: Phone, name: string) =>
  phone.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();

async function menu(phone: Phone, action: string) {
  await phone.button('More actions').click();
  await phone.button(action).click();
}

async function look(phone: Phone, name: string) {
  await audit(phone.page);
  await shot(phone, name);
}

test('acceptance 1: a duplicate tag is blocked, and names the animal that has it', async ({ openPhone }) => {
  const phone = await openPhone((await seed()).owner);
  await tab(phone, 'Herd');
  await look(phone, 'herd-empty');
  await phone.button('Add animal').click();
  await phone.field('Tag').fill('A12');
  await phone.field('Breed').fill('Angus');
  await phone.button('Save and add another').click();
  await expect(phone.field('Tag')).toHaveValue('');
  await expect(phone.field('Breed')).toHaveValue('Angus');

  await phone.field('Tag').fill('a12 ');
  await phone.button('Save animal').click();
  await expect(phone.text(/Duplicate tag: an active cow already has A12/)).toBeVisible();
  await look(phone, 'animal-form');
  await phone.button('Open A12').click();
  await expect(phone.page.getByRole('heading', { name: 'Angus cow' })).toBeVisible();
  await phone.button('Back').click();

  await phone.field('Tag').fill('A13');
  await radio(phone, 'Purchased').click();
  await phone.button('Save animal').click();
  await expect(phone.page.getByRole('heading', { name: 'Purchase' })).toBeVisible();
  await expect(phone.button(/^Animals: A13/)).toBeVisible();
  await phone.button('Back').click();
  await expect(phone.text('2 head')).toBeVisible();
});

test('acceptance 2: a bulk add of R1 to R50 lists 50 active animals', async ({ openPhone }) => {
  const phone = await openPhone((await seed()).owner);
  await tab(phone, 'Herd');
  await phone.button('Bulk add').click();
  await phone.field('Prefix').fill('R');
  await phone.field('From').fill('1');
  await phone.field('To').fill('99999999999');
  await expect(phone.text('Add at most 500 at a time.')).toBeVisible();
  await phone.field('To').fill('50');
  await phone.button('Add 50 head').click();
  await expect(phone.button('Status: Active')).toBeVisible();
  await expect(phone.text('50 head')).toBeVisible();
  await expect(phone.button(/^R1 /)).toBeVisible();
  await search(phone).fill('r50');
  await expect(phone.button(/^R50 /)).toBeVisible();
  await phone.button('Clear').click();

  await phone.button('Bulk add').click();
  await radio(phone, 'Paste a list').click();
  await phone.field('Tags, one on each line').fill('r50\nR51\nR52\nR52');
  await expect(phone.text(/^2 to skip: r50, R52/)).toBeVisible();
  await look(phone, 'bulk-add');
  await phone.button('Add 2 head').click();

  await phone.button('Select').click();
  await search(phone).fill('R5');
  await expect(phone.text('4 of 52')).toBeVisible();
  await phone.button('Select all').click();
  await look(phone, 'herd-selecting');
  await phone.button('Actions for 4 head').click();
  await phone.button('Move to a group').click();
  await phone.button('Move to').click();
  await phone.field('New group').fill('Replacements');
  await phone.button('Add group').click();
  await expect(phone.button('Move to: Replacements')).toBeVisible();
  await look(phone, 'move-form');
  await phone.button('Move 4 head').click();
  await phone.button('Edit groups').click();
  await look(phone, 'groups');
  await phone.button('Replacements 4 cows 4 head').click();
  await phone.button('Rename or retire').click();
  await phone.page.getByRole('switch', { name: 'Retired' }).click();
  await phone.button('Save group').click();
  await expect(phone.text('Move its 4 head to another group first.')).toBeVisible();
  await look(phone, 'group-form');
});

test('acceptance 3: 250 kg on 1 March and 280 kg on 31 March gain 1.0 kg/day', async ({ openPhone }) => {
  const year = yearOf(today) - 1;
  const ranch = await seed(
    (draft) => {
      const animalId = draft.addAnimal('641', { sex: 'steer', externalId: '982000123456789' });
      draft.run(saveWeight, { animalId, date: `${year}-03-01`, weightKg: 250 });
    },
    { units: 'metric' },
  );
  const phone = await openPhone(ranch.owner);
  await search(phone).pressSequentially('LA 982 000123456789\n');
  await phone.button('Weight').click();
  await phone.pickDay(radio(phone, 'Pick a date'), `${year}-03-31`);
  await phone.field('Weight').fill('820');
  await phone.button('Save weight').click();
  await expect(phone.text('Is 820 kg right?')).toBeVisible();
  await answer(phone, 'Cancel');
  await phone.field('Weight').fill('280');
  await expect(phone.text('+30 kg · 1.0 kg/day')).toBeVisible();
  await look(phone, 'weight-form');
  await phone.button('Save weight').click();
  await expect(phone.text('1.0 kg/day over 30 days')).toBeVisible();

  await phone.button(/^Weighed 280 kg/).click();
  await look(phone, 'entry');
  await phone.button('Delete').click();
  await expect(phone.page.getByRole('group', { name: 'Gain, kg/day' })).toContainText('—');
});

test('a hand works offline while the owner edits the same cow, and both end with all of it', async ({
  openPhone,
}) => {
  const ranch = await seed((draft) => {
    const animalId = draft.addAnimal('141', { breed: 'Angus' });
    draft.run(retagAnimal, { animalId, date: addDays(today, -30), tag: '288' });
  });
  const [owner, hand] = await Promise.all([openPhone(ranch.owner), openPhone(ranch.hand)]);
  await hand.cut();
  for (const phone of [owner, hand]) {
    await search(phone).fill('77');
    await phone.button('Add 77').click();
    await phone.button('Save animal').click();
    await expect(phone.button(/^77 Cow/)).toBeVisible();
    await search(phone).fill('141');
    await phone.button(/^288 Cow Was tag 141 until/).click();
  }

  await expect(hand.button('Edit animal')).toBeHidden();
  await menu(hand, 'Retag');
  await hand.field('New tag').fill('300');
  await look(hand, 'retag-form');
  await hand.button('Save retag').click();
  await hand.button('Add photo').click();
  await hand.pickFile(hand.button('Take a photo'), PICTURE);
  await expect(hand.text('Upload pending')).toBeVisible();
  await menu(hand, 'Change status');
  await radio(hand, 'Missing').click();
  await hand.button('Mark 1 head missing').click();
  await hand.button('Mark found').click();
  await hand.button('Mark 1 head found').click();

  await owner.button('Edit animal').click();
  await owner.field('Name').fill('Juniper');
  await owner.button('Save changes').click();
  await hand.restore();

  for (const phone of [owner, hand]) {
    await expect(phone.page.getByRole('heading', { name: 'Juniper' })).toBeVisible();
    for (const entry of ['Retagged 300', 'Photo', 'Missing', 'Back in the herd']) {
      await expect(phone.button(new RegExp(`^${entry} Today.*by Hand`))).toBeVisible();
    }
  }
  await look(hand, 'animal');
  await hand.button(/^Photo of/).click();
  await expect(hand.text(/Uploaded$/)).toBeVisible();
  await look(hand, 'photo');

  await owner.button('Back').click();
  await owner.button('Clear').click();
  await owner.button(/^2 animals have tag 77/).click();
  await look(owner, 'duplicate');
  await owner.button('Keep and merge').first().click();
  await answer(owner, 'Merge');
  await expect(owner.button(/^Active 2 head/)).toBeVisible();
});

test('a found cow whose tag is taken gets another, and her photo outlasts a denied camera and failed uploads', async ({
  openPhone,
}) => {
  const ranch = await seed((draft) => {
    const animalIds = [draft.addAnimal('41', { name: 'Juniper' })];
    draft.run(changeStatus, { animalIds, status: 'missing', date: addDays(today, -9) });
    draft.addAnimal('41', { sex: 'heifer' });
  });
  const phone = await openPhone(ranch.hand, { viewport: { width: 320, height: 568 } });
  await tab(phone, 'Herd');
  await search(phone).fill('41');
  await phone.button('Show 1 hidden by filters').click();
  await look(phone, 'herd-narrow');
  await phone.button(/^41 Juniper/).click();

  await phone.deny('camera');
  await phone.fail('uploads');
  await phone.button('Add photo').click();
  await phone.button('Take a photo').click();
  await expect(phone.text(/open Settings, choose Headgate/)).toBeVisible();
  await phone.pickFile(phone.button('Use the gallery'), PICTURE);
  await expect(phone.button(/^Photo of/)).toBeVisible();

  await phone.button('Mark found').click();
  await phone.button('Mark 1 head found').click();
  await expect(phone.text(/Another animal has tag 41 now/)).toBeVisible();
  await look(phone, 'status-form');
  await phone.field('New tag for 41 Juniper').fill('41X');
  await phone.button('Mark 1 head found').click();
  await expect(phone.button(/^Retagged 41X/)).toBeVisible();

  await expect(phone.text('1 photo failed to upload.')).toBeVisible();
  await phone.fail();
  await phone.button('Retry').click();
  await phone.button(/^Photo of/).click();
  await expect(phone.text(/Uploaded$/)).toBeVisible();
  await phone.button('Delete photo').click();
  await expect(phone.button('Add photo')).toBeVisible();
  await expect(phone.button(/^Photo of/)).toBeHidden();
});
