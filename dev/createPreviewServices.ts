import type {AppServices} from '../services/types';
import {createBrowserAudio} from './browserAudio';
import {createBrowserDatabase} from './browserDatabase';
import {createBrowserKeyValueStore} from './browserKeyValueStore';
import {browserMicrophonePermission} from './browserMicrophonePermission';

/** Each storageName has its own database, settings and recordings. */
export async function createPreviewServices(
  storageName: string,
): Promise<AppServices> {
  return {
    database: await createBrowserDatabase(storageName),
    keyValueStore: createBrowserKeyValueStore(storageName),
    audio: createBrowserAudio(storageName),
    microphonePermission: browserMicrophonePermission,
  };
}
