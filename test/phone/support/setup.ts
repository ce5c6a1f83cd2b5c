import '../../support/muteLibraryWarnings';
import { configure } from '@testing-library/react-native';
import { SAMPLE_SETTINGS } from '../../app/device/sampleSettings';
import { testStack } from '../../support/address';
import { killApp } from './appProcess';
import { clearStorage } from './native/install';
import { resetLocation } from './native/location';
import { resetSystem } from './native/system';
import { resetNetwork } from './network';

Object.assign(process.env, SAMPLE_SETTINGS, { EXPO_PUBLIC_FIREBASE_PROJECT_ID: testStack.project });

// React captures a stack trace for each element, and Jest's default limit is 100 frames.
Error.stackTraceLimit = 10;

// The app's clock advances by itself, but not while the process is busy, so a slow machine does not
// expire the app's timeouts. Its timers also end with the test file. Testing Library must not
// fast-forward this clock while it waits for the stack.
jest.useFakeTimers({
  advanceTimers: true,
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
});
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

configure({ asyncUtilTimeout: 60_000 });

beforeEach(async () => {
  // Responses arrive on real sockets, so React must render outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.setSystemTime(jest.getRealSystemTime());
  jest.clearAllMocks();
  resetNetwork();
  resetLocation();
  resetSystem();
  await clearStorage();
});

afterEach(killApp);
