import { configure } from '@testing-library/react-native';
import { runInThisContext } from 'node:vm';

/** jest-expo replaces these with stubs or partial polyfills; emulator clients need Node's own. */
const NODE_GLOBALS = [
  'fetch',
  'Headers',
  'ReadableStream',
  'Request',
  'Response',
  'TextDecoder',
  'TransformStream',
  'URL',
  'URLSearchParams',
];

for (const name of NODE_GLOBALS) {
  // runInThisContext evaluates in Node's main context, outside Jest's sandbox.
  const value = runInThisContext(name);
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The first call of a function includes its cold start in the emulator.
configure({ asyncUtilTimeout: 30_000 });
