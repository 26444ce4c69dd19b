import { retagAnimal } from '@/src/ranch/herd/retag';
import { changeStatus } from '@/src/ranch/herd/status';
import { saveWeight } from '@/src/ranch/herd/weights';
import { addDays, yearOf } from '@/src/records/days';

import { expect, seed, test, today, type Phone } from './support';
import { answerDialog, auditScreen, openTab } from './support/actions';
import { getHeading, getRadio, getSearchBox } from './support/locators';

const PHOTO_PATH = 'assets/icon.png';

async function chooseMenuAction(phone: Phone, action: string) {
  await phone.button('More actions').click();
  await phone.button(action).click();
}

test('acceptance 1: a duplicate tag is blocked, and links the animal that has it', async ({ openPhone }) => {
  const phone = await openPhone((await seed()).owner);
  await openTab(phone, 'Herd');
  await auditScreen(phone, 'herd-empty');
  await phone.button('Add animal').click();
  await phone.field('Tag').fill('A12');
  await phone.field('Breed').fill('Angus');
  await phone.button('Save and add another').click();
  await expect(phone.field('Tag')).toHaveValue('');
  await expect(phone.field('Breed')).toHaveValue('Angus');

  await phone.field('Tag').fill('a12 ');
  await phone.button('Save animal').click();
  await expect(phone.text(/Duplicate tag: an active cow already has A12/)).toBeVisible();
  await auditScreen(phone, 'animal-form');
  await phone.button('Open A12').click();
  await expect(getHeading(phone, 'Angus cow')).toBeVisible();
});

test('acceptance 2: a bulk add of R1 to R50 lists 50 active animals', async ({ openPhone }) => {
  const phone = await openPhone((await seed()).owner);
  await openTab(phone, 'Herd');
  await phone.button('Bulk add').click();
  await phone.field('Prefix').fill('R');
  await phone.field('From').fill('1');
  await phone.field('To').fill('50');
  await phone.button('Add 50 head').click();
  await expect(phone.button('Status: Active')).toBeVisible();
  await expect(phone.text('50 head')).toBeVisible();
  await expect(phone.button(/^R1 /)).toBeVisible();
  await getSearchBox(phone).fill('r50');
  await expect(phone.button(/^R50 /)).toBeVisible();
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

  await test.step('an EID scan opens the animal', async () => {
    await getSearchBox(phone).pressSequentially('LA 982 000123456789\n');
    await expect(phone.text('ID 982 000123456789')).toBeVisible();
  });
  await test.step('an implausible weight asks for confirmation', async () => {
    await phone.button('Weight').click();
    await phone.pickDay(getRadio(phone, 'Pick a date'), `${year}-03-31`);
    await phone.field('Weight').fill('820');
    await phone.button('Save weight').click();
    await expect(phone.text('Is 820 kg right?')).toBeVisible();
    await answerDialog(phone, 'Cancel');
  });
  await test.step('the form and the animal page show the gain', async () => {
    await phone.field('Weight').fill('280');
    await expect(phone.text('+30 kg · 1.0 kg/day')).toBeVisible();
    await phone.button('Save weight').click();
    await expect(phone.text('1.0 kg/day over 30 days')).toBeVisible();
  });
});

test('a pasted list skips only its duplicate rows', async ({ openPhone }) => {
  const phone = await openPhone((await seed((draft) => draft.addAnimal('R50'))).hand);
  await openTab(phone, 'Herd');
  await phone.button('Bulk add').click();
  await getRadio(phone, 'Paste a list').click();
  await phone.field('Tags, one on each line').fill('r50\nR51\nR52\nR52');
  await expect(phone.text(/^2 to skip: r50, R52/)).toBeVisible();
  await auditScreen(phone, 'bulk-add');
  await phone.button('Add 2 head').click();
  await expect(phone.text('3 head')).toBeVisible();
});

test('saving a purchased animal opens the purchase form', async ({ openPhone }) => {
  const phone = await openPhone((await seed()).owner);
  await openTab(phone, 'Herd');
  await phone.button('Add animal').click();
  await phone.field('Tag').fill('A13');
  await getRadio(phone, 'Purchased').click();
  await phone.button('Save animal').click();
  await expect(getHeading(phone, 'Purchase')).toBeVisible();
  await expect(phone.button(/^Animals: A13/)).toBeVisible();
});

test('a sire added from the picker becomes the field’s value', async ({ openPhone }) => {
  const phone = await openPhone((await seed()).owner);
  await openTab(phone, 'Herd');
  await phone.button('Add animal').click();
  await phone.button(/^Sire/).click();
  await getSearchBox(phone).fill('900');
  await phone.button('Add 900').click();
  await expect(phone.field('Tag')).toHaveValue('900');
  await getRadio(phone, 'Bull').click();
  await phone.button('Save animal').click();
  await expect(phone.button('Sire: 900 · Bull')).toBeVisible();
});

test('the list keeps its scroll position on return from an animal', async ({ openPhone }) => {
  const ranch = await seed((draft) => {
    for (let number = 1; number <= 60; number++) draft.addAnimal(`R${number}`);
  });
  const phone = await openPhone(ranch.hand);
  await openTab(phone, 'Herd');
  await phone.button('R1 Cow').hover();
  await phone.page.mouse.wheel(0, 2000);
  await phone.button('R33 Cow').click();
  await expect(phone.button('Add photo')).toBeVisible();
  await phone.button('Back').click();
  await expect(phone.button('R33 Cow')).toBeInViewport();
});

test('an animal’s page shows its tag in the header once it is scrolled', async ({ openPhone }) => {
  const ranch = await seed((draft) => void draft.addAnimal('R7'));
  const phone = await openPhone(ranch.owner, { viewport: { width: 320, height: 568 } });
  await openTab(phone, 'Herd', 'R7 Cow');
  await expect(phone.text('Added by')).toBeVisible();
  await expect(getHeading(phone, 'R7')).toBeHidden();
  await phone.text('Added by').scrollIntoViewIfNeeded();
  await expect(getHeading(phone, 'R7')).toBeInViewport();
});

test('all matches of a search move to a new group', async ({ openPhone }) => {
  const ranch = await seed((draft) => ['R4', 'R5', 'R50'].map((tag) => draft.addAnimal(tag)));
  const phone = await openPhone(ranch.hand);
  await openTab(phone, 'Herd');
  await phone.button('Select').click();
  await getSearchBox(phone).fill('R5');
  await expect(phone.text('2 of 3')).toBeVisible();
  await phone.button('Select all').click();
  await auditScreen(phone, 'herd-selecting');
  await phone.button('Actions for 2 head').click();
  await phone.button('Move to a group').click();
  await phone.button('Move to').click();
  await phone.field('New group').fill('Replacements');
  await phone.button('Add group').click();
  await expect(phone.button('Move to: Replacements')).toBeVisible();
  await phone.button('Move 2 head').click();
  await phone.button('Groups').click();
  await expect(phone.button('Replacements 2 cows 2 head')).toBeVisible();
});

test('a hand’s offline entries and the owner’s rename both reach both phones', async ({ openPhone }) => {
  const ranch = await seed((draft) => {
    const animalId = draft.addAnimal('141', { breed: 'Angus' });
    draft.run(retagAnimal, { animalId, date: addDays(today, -30), tag: '288' });
  });
  const [owner, hand] = await Promise.all([openPhone(ranch.owner), openPhone(ranch.hand)]);
  await hand.cut();

  await test.step('both find the cow by her former tag', async () => {
    for (const phone of [owner, hand]) {
      await getSearchBox(phone).fill('141');
      await phone.button(/^288 Cow Was tag 141 until/).click();
    }
  });
  await test.step('the hand retags her', async () => {
    await chooseMenuAction(hand, 'Retag');
    await hand.field('New tag').fill('300');
    await hand.button('Save retag').click();
  });
  await test.step('the hand photographs her', async () => {
    await hand.button('Add photo').click();
    await hand.pickFile(hand.button('Take a photo'), PHOTO_PATH);
    await expect(hand.text('Upload pending')).toBeVisible();
  });
  await test.step('the hand reports her missing, then found', async () => {
    await chooseMenuAction(hand, 'Change status');
    await getRadio(hand, 'Missing').click();
    await hand.button('Mark 1 head missing').click();
    await hand.button('Mark found').click();
    await hand.button('Mark 1 head found').click();
  });
  await test.step('the owner renames her', async () => {
    await owner.button('Edit animal').click();
    await owner.field('Name').fill('Juniper');
    await owner.button('Save changes').click();
  });
  await test.step('after sync both phones show every change', async () => {
    await hand.restore();
    for (const phone of [owner, hand]) {
      await expect(getHeading(phone, 'Juniper')).toBeVisible();
      for (const title of ['Retagged 300', 'Photo', 'Missing', 'Back in the herd']) {
        await expect(phone.button(new RegExp(`^${title} Today.*by Hand`))).toBeVisible();
      }
    }
  });
});

test('the owner merges two records of one tag from Home', async ({ openPhone }) => {
  const ranch = await seed((draft) => {
    draft.addAnimal('77');
    draft.role = 'hand';
    draft.addAnimal('77');
  });
  const phone = await openPhone(ranch.owner);
  await phone.button(/^2 animals have tag 77/).click();
  await phone.button('Keep and merge').first().click();
  await answerDialog(phone, 'Merge');
  await expect(phone.button(/^Active 1 head/)).toBeVisible();
});

test('a found cow whose tag was reused needs a new tag', async ({ openPhone }) => {
  const ranch = await seed((draft) => {
    const animalIds = [draft.addAnimal('41', { name: 'Juniper' })];
    draft.run(changeStatus, { animalIds, status: 'missing', date: addDays(today, -9) });
    draft.addAnimal('41', { sex: 'heifer' });
  });
  const phone = await openPhone(ranch.hand, { viewport: { width: 320, height: 568 } });
  await openTab(phone, 'Herd');
  await getSearchBox(phone).fill('41');
  await phone.button('Show 1 hidden by filters').click();
  await auditScreen(phone, 'herd-narrow');
  await phone.button(/^41 Juniper/).click();
  await phone.button('Mark found').click();
  await phone.button('Mark 1 head found').click();
  await expect(phone.text(/Another animal has tag 41 now/)).toBeVisible();
  await auditScreen(phone, 'status-form');
  await phone.field('New tag for 41 Juniper').fill('41X');
  await phone.button('Mark 1 head found').click();
  await expect(phone.button(/^Retagged 41X/)).toBeVisible();
});

test.describe('photos', () => {
  let phone: Phone;

  test.beforeEach(async ({ openPhone }) => {
    phone = await openPhone((await seed((draft) => draft.addAnimal('41'))).hand);
    await getSearchBox(phone).fill('41');
    await phone.button(/^41 Cow/).click();
    await phone.button('Add photo').click();
  });

  test('a denied camera explains Settings and offers the gallery', async () => {
    await phone.deny('camera');
    await phone.button('Take a photo').click();
    await expect(phone.text(/open Settings, choose Headgate/)).toBeVisible();
    await phone.pickFile(phone.button('Use the gallery'), PHOTO_PATH);
    await expect(phone.button(/^Photo of/)).toBeVisible();
  });

  test('Retry uploads a photo whose upload failed', async () => {
    await phone.fail('uploads');
    await phone.pickFile(phone.button('Take a photo'), PHOTO_PATH);
    await expect(phone.text('1 photo failed to upload.')).toBeVisible();
    await phone.fail();
    await phone.button('Retry').click();
    await phone.button(/^Photo of/).click();
    await expect(phone.text(/Uploaded$/)).toBeVisible();
  });
});
