/** Packages that ship ES modules, Flow or TypeScript, by how their names begin. */
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@ui-kitten',
  '@gorhom',
  '@?firebase',
  'p-timeout',
];

const SCRIPTS = '\\.[jt]sx?$';

const projectFor = platform => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transform: {
      'node_modules/@?firebase/.+\\.m?js$': '<rootDir>/test/app/support/toCommonJs.js',
      '\\.mjs$': transform[SCRIPTS],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  };
};

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 60_000 };
