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

/** Packages that need no Flow or Babel plugin in Jest. esbuild compiles them many times faster. */
const ESBUILD_PACKAGES = [
  '@?firebase',
  '@react-navigation',
  '@ui-kitten',
  'expo/virtual',
  'react-native/Libraries/Renderer/implementations',
  'react-native-(gesture-handler|reanimated|screens|svg|worklets)',
];

const SCRIPTS = '\\.[jt]sx?$';

const createProject = (platform, testDirectory) => {
  const [, { caller }] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS];
  // As in the phone's bundles. Without an engine, Babel also compiles everything down to ES5.
  const babelTransform = ['babel-jest', { caller: { ...caller, engine: 'hermes' } }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: [`<rootDir>/${testDirectory}`],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transform: {
      [`node_modules/(${ESBUILD_PACKAGES.join('|')})/.+\\.(m?js|tsx?)$`]:
        '<rootDir>/test/app/support/esbuildTransformer.js',
      [SCRIPTS]: babelTransform,
      '\\.mjs$': babelTransform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  };
};

module.exports = {
  // Every test of platform-specific code is in test/app/device, which runs on both presets.
  projects: [createProject('ios', 'test/app'), createProject('android', 'test/app/device')],
  // The first render in a run also transforms React Native's lazily loaded modules.
  testTimeout: 180_000,
};
