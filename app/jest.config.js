import { join } from 'node:path';

// These ship as ES modules or untranspiled source, which Jest cannot run as it is.
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'gifted-charts-core',
  'p-limit',
  'yocto-queue',
  'uuid',
];

// These follow flows whose code is the same on both phones, so one preset runs them.
const ON_EITHER = ['care', 'family', 'handbook', 'photobook', 'visits'];

const project = (platform, skipped = []) => ({
  preset: `jest-expo/${platform}`,
  rootDir: import.meta.dirname,
  testMatch: ['<rootDir>/test/*.test.js'],
  testPathIgnorePatterns: skipped.map((name) => `/${name}.test.js`),
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/support/mockLibraries.js',
  ],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: join(import.meta.dirname, 'babel.config.cjs'),
        caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  // With real timers, a chart's animation outlives its test.
  fakeTimers: { enableGlobally: true, doNotFake: ['Date'] },
});

export default {
  projects: [project('ios'), project('android', ON_EITHER)],
  maxWorkers: 2,
  testTimeout: 60_000,
};
