import { afterEach, beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { App } from '@/app/App';
import { WhoIsNext } from '@/app/chute/WhoIsNext';
import { AnimalLine } from '@/app/shared/AnimalLine';
import { MenuTile } from '@/components';
import { createDemoRanch } from '@/dev/sample/demo';
import { createWorkbook } from '@/dev/transfer/workbook';
import { phoneDevices } from '@/src/devices/expo';
import { createFakeBackend } from './fakeBackend';

jest.mock('expo-document-picker');
jest.mock('expo-sharing');

/** Fixed, because the demo ranch's records vary with the season. */
const TODAY = '2027-01-09';
jest.useFakeTimers({ now: new Date(`${TODAY}T12:00`) });

/** Longer than the app's double-tap guards. */
const PRESS_INTERVAL_MS = 700;

const backend = createFakeBackend(
  createDemoRanch({
    today: TODAY,
    animals: 24,
    seasons: 1,
    fieldCount: 2,
    machineCount: 1,
  }),
);
// jest-expo's mock of expo-crypto returns no bytes.
const devices = {
  ...phoneDevices,
  randomBytes: (count: number) => crypto.getRandomValues(new Uint8Array(count)),
};
const consoleError = jest.spyOn(console, 'error');

/** Jest has no layout engine, and charts and maps render nothing until they have a size. */
async function dispatchLayoutEvents() {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 240 } } };
  const views = screen.UNSAFE_root.findAll(({ type, props }) => String(type) === 'View' && props.onLayout);
  await act(async () => views.forEach((view) => view.props.onLayout(event)));
}

/** Lists what a browser tolerates and a phone throws on: text outside `Text`, and NaN in an SVG path. */
function findInvalidContent(tree: ReturnType<typeof screen.toJSON> | string): string[] {
  return [tree ?? []].flat().flatMap((node) => {
    if (typeof node === 'string') return node;
    if (node.type === 'Text') return [];
    if (/NaN|Infinity|undefined/.test(node.props.d ?? '')) return node.props.d;
    return node.children?.flatMap(findInvalidContent) ?? [];
  });
}

/** Presses each control, found by its label or else its text, and validates the tree that results. */
async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    const control = screen.queryAllByLabelText(name).at(-1) ?? (await screen.findAllByText(name)).at(-1)!;
    // fireEventAsync would await the handler, which can depend on a fake timer.
    await act(async () => void fireEvent.press(control));
    await dispatchLayoutEvents();
    await act(() => jest.advanceTimersByTimeAsync(PRESS_INTERVAL_MS));
    expect(findInvalidContent(screen.toJSON())).toEqual([]);
  }
}

beforeAll(async () => {
  await renderAsync(<App devices={devices} backend={backend} />);
  await fireEventAsync.changeText(await screen.findByLabelText('Email'), 'owner@example.com');
  await fireEventAsync.changeText(screen.getByLabelText('Password'), 'long enough');
  await pressControls('Sign in');
  await screen.findByText('Synced');
  await screen.unmountAsync();
});

beforeEach(async () => {
  await renderAsync(<App devices={devices} backend={backend} />);
  await screen.findByText(/^Synced$|pending$/);
});

afterEach(() => {
  const errors = [...consoleError.mock.calls];
  consoleError.mockClear();
  expect(errors).toEqual([]);
});

test('every tab renders', async () => {
  for (const name of ['Herd', 'Fields', 'Equipment', 'Weather', 'More']) {
    await pressControls(name);
    expect(screen.getByRole('heading', { name })).toBeTruthy();
  }
});

test('every form in the Record menu renders', async () => {
  await pressControls('Record');
  const labels: string[] = screen.UNSAFE_getAllByType(MenuTile).map((tile) => tile.props.label);
  for (const label of labels) {
    await pressControls(label);
    expect(screen.getAllByLabelText(/^(Save|Move|Record|Mark)/)).not.toEqual([]);
    await pressControls('Back', 'Record');
  }
});

test('the animal page renders its history', async () => {
  await pressControls('Herd');
  await fireEventAsync.changeText(screen.getByLabelText('Tag, name or ID'), '-');
  await pressControls(/^\d+-\d\d$/);
  expect(await screen.findByText('History')).toBeTruthy();
});

test('the chute saves a weight typed on the keypad', async () => {
  await pressControls('Record', 'Work the chute', 'Start working', '1');
  await fireEventAsync.press(screen.UNSAFE_getByType(WhoIsNext).findAllByType(AnimalLine)[0]!);
  await pressControls('9', '5', '0', 'Save and next');
  expect(await screen.findByLabelText(/^Undo .*950 lb/)).toBeTruthy();
});

test('a report is shared as a CSV file', async () => {
  await pressControls('More', 'Reports', 'Weight gain', /CSV/);
  await screen.findByText(/CSV/);
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(await new File(uri).text()).toContain('Tag,');
});

test('a workbook is imported with Expo’s TextDecoder', async () => {
  const file = new File(Paths.cache, 'herd.xlsx');
  file.write(
    createWorkbook({
      Herd: [
        ['Tag', 'Name'],
        ['X1', 'Niña'],
      ],
    }),
  );
  const asset = { uri: file.uri, name: file.name, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await pressControls('More', 'Import', 'Choose a file', /^Import 1 animal/, 'See the herd');
  await fireEventAsync.changeText(screen.getByLabelText('Tag, name or ID'), 'X1');
  expect(await screen.findByText(/Niña/)).toBeTruthy();
});
