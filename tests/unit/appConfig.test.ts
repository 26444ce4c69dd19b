import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';
import { beforeAll, expect, test } from 'vitest';
import { ROOT, run } from '@/dev/processes';
import { version } from '@/package.json';

interface NativeFiles {
  ios: { infoPlist: InfoPlist };
  android: { manifest: AndroidConfig.Manifest.AndroidManifest; gradleProperties: object[] };
}

/** The config as Expo resolves it, with what every plugin would write into the native projects. */
async function resolve(settings: Record<string, string>) {
  const env = { EXPO_NO_DOTENV: '1', APP_IDENTIFIER: '', ANDROID_MAPS_API_KEY: '', ...settings };
  const config: ExpoConfig = JSON.parse(
    await run('expo', ['config', '--type', 'introspect', '--json'], { env }),
  );
  const { ios, android }: NativeFiles = config._internal?.modResults;
  const { manifest } = android.manifest;
  const application = manifest.application![0]!;
  const mapsKey = application['meta-data']?.find(({ $ }) => $['android:name'].endsWith('geo.API_KEY'));
  return { config, ...ios, ...android, manifest, application, mapsKey: mapsKey?.$['android:value'] };
}

let build: Awaited<ReturnType<typeof resolve>>;
beforeAll(async () => {
  build = await resolve({});
}, 120_000);

test('the app has its name, identifiers and version, and follows the system’s dark mode', () => {
  expect(build.config).toMatchObject({
    ios: { bundleIdentifier: 'app.headgate.ranch' },
    android: { package: 'app.headgate.ranch' },
    experiments: { reactCompiler: true },
  });
  expect(build.infoPlist).toMatchObject({
    CFBundleDisplayName: 'Headgate',
    CFBundleShortVersionString: version,
    UIUserInterfaceStyle: 'Automatic',
  });
});

test('the icons and splash images are square PNGs, large enough for the stores', () => {
  const { icon, android, plugins } = build.config;
  const files = JSON.stringify([icon, android?.adaptiveIcon, plugins]).match(/assets\/[\w-]+\.png/g);
  expect(files).toHaveLength(5);
  for (const file of files!) {
    const png = readFileSync(path.join(ROOT, file));
    expect([png.toString('ascii', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)], file).toEqual([
      'PNG',
      1024,
      1024,
    ]);
  }
});

test('iOS asks only for the camera, photos and location in use, each in Headgate’s own words', () => {
  const reasons = Object.entries(build.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Headgate .*animal/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Headgate .*animal/),
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Headgate .*fields/),
  });
});

test('Android asks only for what is in use, and keeps the records out of cloud backups', () => {
  const asked = build.manifest['uses-permission']!.filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(build.application.$['android:allowBackup']).toBe('false');
});

test('Android’s storage cap is lifted', () => {
  expect(build.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});

test('Android keeps the activity when a hardware keyboard connects', () => {
  const configChanges = build.application.activity![0]!.$['android:configChanges']!.split('|');
  expect(configChanges).toEqual(expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']));
});

test('phones are locked to portrait', () => {
  expect(build.application.activity![0]!.$['android:screenOrientation']).toBe('portrait');
  expect(build.infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationPortraitUpsideDown',
  ]);
});

test('an iPad supports all four orientations, as multitasking requires', () => {
  expect(build.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

test('right-to-left layout is disabled', () => {
  expect(build.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});

test('the maps key and the identifier come from settings', async () => {
  expect(build).toMatchObject({ mapsKey: undefined, config: { extra: { hasAndroidMapsKey: false } } });
  expect(await resolve({ ANDROID_MAPS_API_KEY: 'key-1', APP_IDENTIFIER: 'com.example.herd' })).toMatchObject({
    mapsKey: 'key-1',
    config: {
      extra: { hasAndroidMapsKey: true },
      ios: { bundleIdentifier: 'com.example.herd' },
      android: { package: 'com.example.herd' },
    },
  });
});
