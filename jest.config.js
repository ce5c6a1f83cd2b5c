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

/** Code that needs Babel's worklets plugin. SWC compiles all other code, many times faster. */
const WORKLET_DIRECTORIES = [
  'node_modules/@gorhom/bottom-sheet',
  'node_modules/react-native-drawer-layout',
  'src/presentation/screens/ride/waiting',
];

const FLOW_PARSER = { syntax: 'flow', jsx: true, all: true, enums: true, components: true };
const TYPESCRIPT_PARSER = { syntax: 'typescript' };

/** Each test file loads every module again, so a library's imports load on first use. */
const LIBRARY_OPTIONS = {
  module: { lazy: { patterns: ['.'] }, strictMode: false },
  sourceMaps: true,
  inlineSourcesContent: false,
  inputSourceMap: false,
};

const createSwcTransform = (platform, parser, options) => {
  // As in babel-preset-expo: class fields are assignments, and `process.env.EXPO_OS` is inlined.
  const transform = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
  };
  return ['@swc/jest', { ...options, jsc: { parser, transform } }];
};

const createProject = (platform, testDirectory) => {
  const [, { caller }] = require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'];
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
      [`(${WORKLET_DIRECTORIES.join('|')})/.+\\.[jt]sx?$`]: babelTransform,
      '\\.m?jsx?$': createSwcTransform(platform, FLOW_PARSER, LIBRARY_OPTIONS),
      'node_modules/.+\\.tsx?$': createSwcTransform(platform, TYPESCRIPT_PARSER, LIBRARY_OPTIONS),
      '\\.tsx?$': createSwcTransform(platform, TYPESCRIPT_PARSER),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    // Reading a global through Jest's sandbox is slow, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Number', 'Object', 'Reflect', 'String'],
    // Fake timers otherwise start at the real time, and some screens depend on the hour or the date.
    fakeTimers: { now: Date.parse('2027-01-08T09:00:00+05:30') },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  };
};

/** Runs the production entry against the test stack, and replaces only native modules. */
const createIntegrationProject = platform => ({
  ...createProject(platform, 'test/phone'),
  displayName: `phone-${platform}`,
  // The stack runs on the real clock.
  fakeTimers: {},
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
});

module.exports = {
  projects: [
    createProject('ios', 'test/app'),
    // Every unit test of platform-specific code is in test/app/device, which runs on both presets.
    createProject('android', 'test/app/device'),
    createIntegrationProject('ios'),
    createIntegrationProject('android'),
  ],
  // The first render in a run also transforms React Native's lazily loaded modules.
  testTimeout: 180_000,
};
