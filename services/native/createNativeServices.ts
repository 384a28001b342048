import AsyncStorage from '@react-native-async-storage/async-storage';
import type {AppServices} from '../types';
import {createAudioService} from './audioService';
import {microphonePermission} from './microphonePermission';
import {createSqliteDatabase} from './sqliteDatabase';

/** Does no I/O: App opens the database, so that a failure offers Retry. */
export function createNativeServices(): AppServices {
  return {
    database: createSqliteDatabase(),
    keyValueStore: AsyncStorage,
    audio: createAudioService(),
    microphonePermission,
  };
}
