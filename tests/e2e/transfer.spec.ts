import { existsSync } from 'node:fs';

import { unzipSync } from 'fflate';

import { settled } from '@/dev/harness/settled';
import { createWorkbook } from '@/dev/transfer/workbook';

import { expect, seed, test, today, type Phone } from './support';
import { auditScreen, openTab } from './support/actions';
import { getRadio, getSearchBox } from './support/locators';

const KENWARD_PATH = '../shared/data/kenward-calf-weights.csv';

function pickContent(phone: Phone, name: string, content: string | Uint8Array) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  return phone.pickFile(phone.button('Choose a file'), file);
}

test('imports the Kenward weights offline, once, and undoes the import', async ({ openPhone }) => {
  test.skip(!existsSync(KENWARD_PATH), `${KENWARD_PATH} is absent.`);
  const phone = await openPhone((await seed(undefined, { units: 'metric' })).owner);
  await phone.cut();

  await test.step('the first import adds 60 animals, 2 groups and 660 weights', async () => {
    await openTab(phone, 'Herd');
    await phone.button(/^Import/).click();
    await phone.pickFile(phone.button('Choose a file'), KENWARD_PATH);
    await expect(phone.button('Import 60 animals and 660 weights')).toBeEnabled();
    await auditScreen(phone, 'import-preview');
    await phone.button('Import 60 animals and 660 weights').click();
    await expect(phone.button('Undo this import')).toBeEnabled();
    await auditScreen(phone, 'import-result');
    await phone.button('See the herd').click();
    await expect(phone.text(/722 pending/)).toBeVisible();
    await openTab(phone, 'More', /^Groups/);
    await expect(phone.text(/30 head/)).toHaveCount(2);
  });

  await test.step('a second import after a restart adds nothing', async () => {
    await phone.restart();
    await openTab(phone, 'More', /^Import/);
    await phone.pickFile(phone.button('Choose a file'), KENWARD_PATH);
    await expect(phone.button('Nothing new to import')).toBeDisabled();
    await expect(phone.button(/^Already here.*660/)).toBeVisible();
  });

  await test.step('Undo empties the ranch', async () => {
    await phone.button('Change').click();
    await phone.button('Undo').click();
    await phone.button('Undo import').click();
    await expect(phone.text('60 animals and 660 weights removed')).toBeVisible();
    await phone.button('Back').click();
    await phone.button(/^Export everything/).click();
    await expect(phone.page.getByRole('listitem')).toHaveText(Array(5).fill(/\D0$/));
  });
});

test('resolves the questions and problems of pasted cells', async ({ openPhone }) => {
  const phone = await openPhone((await seed()).owner, { viewport: { width: 320, height: 640 } });

  await test.step('ambiguous values block the import until they are answered', async () => {
    await openTab(phone, 'More', /^Import/);
    await phone.button('Paste cells').click();
    await phone
      .field('Cells')
      .fill('Tag\tSex\tDOB\tMama\n41\tCow\t2019\t\n641\tStag\t03/04/2026\t41\n41\tBull\t\t\n52\tH\t\t99');
    await auditScreen(phone, 'import-paste');
    await phone.button('Preview').click();
    await expect(phone.button('Answer 2 questions first')).toBeDisabled();
    await auditScreen(phone, 'import-questions');
    await getRadio(phone, 'Apr 3, 2026').click();
    await getRadio(phone, 'Steer').click();
    await expect(phone.button('Import 3 animals')).toBeEnabled();
  });

  await test.step('an unmatched column can be assigned', async () => {
    await phone.text('Columns').scrollIntoViewIfNeeded();
    await phone.button(/^Mama/).click();
    await getSearchBox(phone).fill('dam');
    await getRadio(phone, 'Dam').click();
    await phone.button(/^New rows/).click();
    await expect(phone.text('Line 3 · Born on Apr 3, 2026 · Dam 41')).toBeVisible();
    await auditScreen(phone, 'import-rows');
    await phone.button('Close').last().click();
  });

  await test.step('problem rows are shared as a CSV', async () => {
    const { text } = await phone.sharedFile(phone.button('Share the problem rows'));
    expect(text).toContain('41,Bull,,,4,Duplicate tag: 41 is listed twice.');
    await auditScreen(phone, 'import-problems');
  });

  await test.step('a failed save keeps the answers', async () => {
    await phone.fail('storage');
    await phone.button('Import 3 animals').click();
    await expect(phone.text(/^Not saved/)).toBeVisible();
    await phone.fail();
  });

  await test.step('the server accepts the imported records', async () => {
    await phone.button('Import 3 animals').click();
    await phone.button('See the herd').click();
    await expect(phone.text('641')).toBeVisible();
    await phone.synced();
  });
});

test('cancelling the import of a large workbook saves nothing', async ({ openPhone }) => {
  const phone = await openPhone((await seed()).owner);
  await phone.cut();
  // Hermes has no Worker, and this worksheet is over the size at which fflate would start one.
  await phone.page.evaluate(() => Reflect.deleteProperty(window, 'Worker'));
  const rows = Array.from({ length: 10_000 }, (_, index) => [`T${index}`, 'Cow']);
  await openTab(phone, 'More', /^Import/);
  await pickContent(phone, 'herd.xlsx', createWorkbook({ Herd: [['Tag', 'Sex'], ...rows] }));
  const releaseStorage = await phone.holdStorage();
  await phone.button('Import 10000 animals').click();
  await phone.button('Cancel').click();
  await releaseStorage();
  await expect(phone.button('Import 10000 animals')).toBeEnabled();

  await phone.restart();
  await openTab(phone, 'More', /^Export everything/);
  await expect(phone.page.getByRole('listitem')).toHaveText(Array(5).fill(/\D0$/));
});

test('an import killed before its Undo entry is stored saves nothing', async ({ openPhone }) => {
  const phone = await openPhone((await seed()).owner);
  await phone.cut();
  await openTab(phone, 'More', /^Import/);
  await pickContent(phone, 'herd.csv', 'Tag,Sex\n41,Cow');
  await phone.holdStorage('imports');
  await phone.button('Import 1 animal').click();
  await settled(phone.page);

  await phone.restart();
  await openTab(phone, 'Herd');
  await expect(phone.text('No animals yet')).toBeVisible();
});

test('an export made before deletion imports into a new ranch', async ({ openPhone }) => {
  const source = await seed((draft) => {
    const animalId = draft.addAnimal('007', { name: 'Ñandú' });
    draft.add('weights', { animalId, date: today, weightKg: 254.9192151, method: 'scale' });
  });

  const zip = await test.step('export offline from the deletion screen', async () => {
    const phone = await openPhone(source.owner);
    await phone.cut();
    await openTab(phone, 'More', /^Request data deletion/);
    await auditScreen(phone, 'export-offer');
    await phone.button('Export everything first').click();
    const file = await phone.sharedFile(phone.button('Export and share'));
    expect(Object.keys(unzipSync(file.bytes))).toEqual(
      expect.arrayContaining(['animals.csv', 'weights.csv', 'rain.csv']),
    );
    return file;
  });

  await test.step('import the animals, then the weights', async () => {
    const phone = await openPhone((await seed()).owner);
    await openTab(phone, 'More', /^Import/);
    await pickContent(phone, zip.name, zip.bytes);
    await phone.button('Import 1 animal').click();
    await phone.button('Next: weights.csv').click();
    await phone.button('Import 1 weight').click();
    await phone.button('See the herd').click();
    await expect(phone.button(/007.*Ñandú/)).toContainText('562 lb');
    await phone.synced();
  });
});
