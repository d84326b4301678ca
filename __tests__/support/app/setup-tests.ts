import { configure } from '@testing-library/react-native';
import { fetchOnDevice } from './network';
import { nodeGlobals } from './node-globals';

// `defineProperty` replaces Expo's lazy getters without running them.
for (const [name, value] of Object.entries({ ...nodeGlobals, fetch: fetchOnDevice })) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// React reads the time for each unit of work, and the preset's `jest.fn` would record every call.
performance.now = Date.now;
// React's development build captures a stack for each element, and Jest's default depth is 100.
Error.stackTraceLimit = 12;

// The emulators answer in real time, and share the processor with other test files.
configure({ asyncUtilTimeout: 15_000 });

// The Firestore emulator sometimes corrupts a gRPC listen stream (firebase/firebase-tools#8654), which silences every
// listener of that app. The first failure is still printed, so that a retry cannot hide another cause.
jest.retryTimes(2, { logErrorsBeforeRetry: true });

// Snapshots and responses arrive at any moment, so updates outside `act` are expected.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// Libraries leave timers of several minutes behind, such as TanStack Query's cache expiry, which would keep Jest alive.
const timers: NodeJS.Timeout[] = [];
for (const name of ['setTimeout', 'setInterval'] as const) {
  const startTimer = new Proxy(globalThis[name], {
    apply(target, _, args) {
      const timer: NodeJS.Timeout = Reflect.apply(target, globalThis, args);
      timers.push(timer);
      // A response that arrives after the last test can start another one, which nothing clears.
      return timer.unref();
    },
  });
  Object.assign(globalThis, { [name]: startTimer });
}
afterAll(() => timers.forEach(clearTimeout));
