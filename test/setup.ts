import {format} from 'node:util';
import {installDevice} from './device';
import './seedRandom';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();

const START_TIME = new Date(2027, 0, 9, 10);

let consoleMessages = [];

beforeEach(() => {
  jest.useFakeTimers({now: START_TIME, doNotFake: ['nextTick']});
  installDevice();
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output: ${consoleMessages[0]}`);
  }
});
