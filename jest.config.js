/** Packages that ship code which Node can't run as it is. */
const COMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@?firebase',
  '@shopify',
  'gifted-charts',
  'saxen',
  'standard-navigation',
];

// Jest runs only tests/native, where the app meets React Native itself in place of react-native-web.
module.exports = {
  testTimeout: 240_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/native/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/native/setup.ts'],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${COMPILED.join('|')})`,
      '/node_modules/(react-native-\\w+/plugin|@react-native/babel-preset)/',
    ],
  })),
};
