import {format} from 'node:util';
import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native/pure';
import {setUpTests} from 'react-native-reanimated';
import {clearUserPosition} from '../../src/hooks/userPositionStore';

setUpTests();

// On a loaded machine, one render of the whole app can exceed the default of one second.
configure({asyncUtilTimeout: 10_000});

// Unmounting a query or mutation starts a five-minute garbage collection timer. Until it
// fires, it would keep Jest's worker alive, and the test file's whole heap with it.
const queryTimers: NodeJS.Timeout[] = [];

timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    queryTimers.push(timer);
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});

afterAll(() => {
  jest.useRealTimers();
  queryTimers.forEach(timer => clearTimeout(timer));
});

let errorMessages: string[] = [];

beforeEach(() => {
  clearUserPosition();
  clearAllMockStorages();
  errorMessages = [];
  // A test that expects an error replaces this with its own `mockImplementation`.
  jest.spyOn(console, 'error').mockImplementation((...args) => {
    errorMessages.push(format(...args));
  });
});

afterEach(() => {
  if (errorMessages.length > 0) {
    throw new Error(`Unexpected console.error:\n${errorMessages.join('\n\n')}`);
  }
});
