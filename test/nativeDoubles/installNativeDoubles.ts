// Import this before any file of services/native/.
import {resetSounds} from './hybridSound';
import * as mockNitroModules from './nitroModules';
import * as mockFileSystem from './reactNativeFs';

// The doubles keep their state across jest.resetModules(), as native code does
// across a JavaScript reload.
jest.mock('react-native-nitro-modules', () => mockNitroModules);
jest.mock('@dr.pogodin/react-native-fs', () => mockFileSystem);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => {
  mockFileSystem.resetFileSystem();
  resetSounds();
});
