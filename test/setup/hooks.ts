import {format} from 'node:util';
import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import {setUpTests} from 'react-native-reanimated';
import {clearUserPosition} from '../../src/hooks/userPositionStore';

setUpTests();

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
