import { afterEach, describe, expect, jest, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import type { Backend } from '@/src/auth/backend';
import { phoneCopies } from '@/src/auth/copies';
import type { Seat } from '@/src/auth/remembered';
import { phoneDevices } from '@/src/devices/expo';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));
jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('expo-print');
jest.mock('expo-sharing');

const { spares, photoFiles, share, camera, location, pickDay, DayPickerHost } = phoneDevices;

/** Has a mocked library call answer with just the fields that matter. */
function answer(call: (...args: never[]) => Promise<unknown>, result: object) {
  jest.mocked(call).mockResolvedValueOnce(result);
}

function cachedFile(name: string, text: string) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file.uri;
}

afterEach(() => void jest.useRealTimers());

test('NetInfo never calls its reachability host', () => {
  expect(jest.mocked(NetInfo.configure).mock.calls[0]?.[0].reachabilityShouldRun?.()).toBe(false);
});

describe('files', () => {
  test('a spare of any name is listed and read back as it was written', async () => {
    const names = ['user/ranch:12', '..', '50% #1?'];
    for (const name of names) await spares.write(name, `é ${name}`);
    expect((await spares.list()).sort()).toEqual([...names].sort());
    for (const name of names) expect(await spares.read(name)).toBe(`é ${name}`);
    for (const name of [...names, 'never written']) await spares.remove(name);
    expect(await spares.list()).toEqual([]);
  });

  test('a photo stays in its folder whatever it is called, until it is removed', async () => {
    const name = '../cow.jpg';
    await photoFiles.keep(name, cachedFile('picked.jpg', 'abc'));
    expect(new File((await photoFiles.uri(name))!).parentDirectory.name).toBe('photos');
    expect(await photoFiles.bytes(name)).toHaveLength(3);
    await photoFiles.remove(name);
    expect(await photoFiles.uri(name)).toBeUndefined();
  });

  test('a shared file and a shared PDF go out under their own names', async () => {
    await share.file({ name: 'Bar/7 sales.csv', mimeType: 'text/csv', content: 'a,b' });
    answer(printToFileAsync, { uri: cachedFile('random.pdf', '%PDF') });
    await share.pdf({ name: 'Sales.pdf', html: '<p>Sales</p>' });

    const sent = jest.mocked(shareAsync).mock.calls.map(([uri, options]) => {
      const file = new File(uri);
      return [file.name, file.textSync(), options?.mimeType];
    });
    expect(sent).toEqual([
      ['Bar-7 sales.csv', 'a,b', 'text/csv'],
      ['Sales.pdf', '%PDF', 'application/pdf'],
    ]);
  });
});

describe('temporary files', () => {
  test.each(['DocumentPicker', 'ImagePicker', 'ImageManipulator'])(
    'a ranch wipe empties %s',
    async (name) => {
      const directory = new Directory(Paths.cache, name);
      directory.create();
      new File(directory, 'picked').write('abc');
      await phoneCopies(phoneDevices, {} as Backend).wipe({ userId: 'user', ranchId: 'ranch' } as Seat);
      expect(directory.list()).toEqual([]);
    },
  );

  test.each([
    { ageMinutes: 59, isRetained: true },
    { ageMinutes: 61, isRetained: false },
  ])('a file shared $ageMinutes minutes ago is retained: $isRetained', async ({ ageMinutes, isRetained }) => {
    await share.file({ name: 'export.csv', mimeType: 'text/csv', content: 'a,b' });
    const file = new File(jest.mocked(shareAsync).mock.lastCall![0]);
    jest.useFakeTimers({ now: file.lastModified! + ageMinutes * 60_000 });
    await phoneDevices.clearTemporaryFiles();
    expect(file.exists).toBe(isRetained);
  });
});

describe('camera', () => {
  test('a refusal and a change of mind are told apart', async () => {
    answer(requestCameraPermissionsAsync, { granted: false });
    expect(await camera.take()).toEqual({ status: 'denied' });
    answer(requestCameraPermissionsAsync, { granted: true });
    answer(launchCameraAsync, { canceled: true, assets: null });
    expect(await camera.take()).toEqual({ status: 'cancelled' });
  });

  test.each([
    { width: 4000, height: 3000, resizes: [[{ width: 1600 }]] },
    { width: 3000, height: 4000, resizes: [[{ height: 1600 }]] },
    { width: 800, height: 600, resizes: [] },
  ])('a photo of $width by $height comes out no longer than 1,600', async ({ resizes, ...size }) => {
    const image = { ...size, release() {}, saveAsync: async () => ({ uri: 'small.jpg' }) };
    const context = { resize: jest.fn(), release() {}, renderAsync: async () => image };
    jest.mocked<(uri: string) => object>(ImageManipulator.manipulate).mockReturnValueOnce(context);
    answer(launchImageLibraryAsync, { assets: [{ uri: 'large.jpg' }] });

    expect(await camera.choose()).toEqual({ status: 'picked', uri: 'small.jpg' });
    expect(context.resize.mock.calls).toEqual(resizes);
  });
});

test('location is found, denied, or given up on', async () => {
  answer(requestForegroundPermissionsAsync, { granted: false });
  expect(await location.current()).toEqual({ status: 'denied' });

  answer(requestForegroundPermissionsAsync, { granted: true });
  answer(getCurrentPositionAsync, { coords: { latitude: 45, longitude: -108, accuracy: 4 } });
  expect(await location.current()).toEqual({ status: 'found', lat: 45, lng: -108, accuracyMetres: 4 });

  jest.useFakeTimers();
  answer(requestForegroundPermissionsAsync, { granted: true });
  answer(getCurrentPositionAsync, new Promise(() => {}));
  const waiting = location.current();
  await jest.runAllTimersAsync();
  expect(await waiting).toEqual({ status: 'unavailable' });
});

test('the date picker speaks in local days, and allows all of its last day', async () => {
  const lateEvening = new Date(2026, 2, 8, 23, 30);
  const open = jest.spyOn(DateTimePickerAndroid, 'open');
  const picked = pickDay({ value: '2026-03-01', max: '2026-03-08' });
  render(<DayPickerHost />, { wrapper: PaperProvider });

  const event = { nativeEvent: { timestamp: lateEvening.getTime(), utcOffset: 0 } };
  const dates = { value: new Date(2026, 2, 1, 12), maximumDate: new Date(2026, 2, 8, 23, 59, 59, 999) };
  if (Platform.OS === 'ios') {
    const calendar = screen.UNSAFE_getByType(DateTimePicker);
    expect(calendar.props).toMatchObject(dates);
    fireEvent(calendar, 'valueChange', event, lateEvening);
    fireEvent.press(screen.getByText('Use this date'));
  } else {
    expect(open.mock.lastCall?.[0]).toMatchObject(dates);
    open.mock.lastCall?.[0].onValueChange?.(event, lateEvening);
  }
  expect(await picked).toBe('2026-03-08');
});
