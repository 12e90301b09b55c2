import '@coached/app/src/platform/phone/intl.ts';
import { format } from 'node:util';
import { afterEach, expect, jest } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

// Each native half is replaced by its own library's mock. jest-expo does the same for Expo's.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The date picker publishes no mock of these, and on Android it does not load without them.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker'])
  NativeModules[`RNC${name}`] = {};

configure({ asyncUtilTimeout: 20_000 });

// The timers that empty React Query's cache would keep Jest waiting for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, ms) => setTimeout(callback, ms).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const EXPECTED_NOISE = [
  // The server answers when it likes, and not inside `act`.
  /not wrapped in act|not configured to support act/,
  // react-native-draggable-flatlist was compiled for older versions of React and Reanimated.
  /outdated JSX transform|Dependencies should only be used on the web/,
];
const complaints = new Set<string>();

// React recovers from much that is wrong, and says so only on the console.
for (const level of ['error', 'warn'] as const) {
  jest.spyOn(console, level).mockImplementation((...parts) => {
    if (!EXPECTED_NOISE.some((noise) => noise.test(String(parts[0]))))
      complaints.add(format(...parts));
  });
}

afterEach(() => {
  const heard = [...complaints];
  complaints.clear();
  expect(heard).toEqual([]);
});
