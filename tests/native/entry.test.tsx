import { beforeEach, expect, jest, test } from '@jest/globals';
import type { ComponentType } from 'react';

const FIREBASE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-release',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};

/** Imports index.tsx with `settings` in the environment, and renders the component that it registers. */
function renderReleaseEntry(settings: Record<string, string>) {
  Object.assign(process.env, settings);
  const { createElement } = jest.requireActual<typeof import('react')>('react');
  const { AppRegistry } = jest.requireActual<typeof import('react-native')>('react-native');
  const { render } = jest.requireActual<typeof import('@testing-library/react-native/pure')>(
    '@testing-library/react-native/pure',
  );
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@/index');
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  return render(createElement(getRootComponent() as ComponentType));
}

beforeEach(() => {
  // index.tsx reads its settings at import time.
  jest.resetModules();
  // Importing expo replaces the global fetch, so the spy is installed after it.
  jest.requireActual('expo');
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network request failed'));
});

test('the release entry renders the sign-in screen without a network request', async () => {
  const screen = renderReleaseEntry(FIREBASE_SETTINGS);
  expect(await screen.findByRole('button', { name: 'Sign in' }, { timeout: 60_000 })).toBeTruthy();
  expect(fetch).not.toHaveBeenCalled();
  screen.unmount();
});

test('the release entry names a missing setting', () => {
  const screen = renderReleaseEntry({ ...FIREBASE_SETTINGS, EXPO_PUBLIC_FIREBASE_PROJECT_ID: '' });
  expect(screen.getByText(/EXPO_PUBLIC/).props.children).toBe('EXPO_PUBLIC_FIREBASE_PROJECT_ID');
  screen.unmount();
});
