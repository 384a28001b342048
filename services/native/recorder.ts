import {createSound} from 'react-native-nitro-sound';
import type {AudioService} from '../types';
import {allocateFilePath, getAbsolutePath} from './recordingFiles';
import {createSerialQueue} from './serialQueue';

export function createRecorder(): Pick<AudioService, 'record' | 'stop'> {
  const sound = createSound();
  // A stop that overtakes its start would leave the microphone open.
  const enqueue = createSerialQueue();

  return {
    record() {
      return enqueue(async () => {
        const filePath = await allocateFilePath();
        // iOS release builds corrupt the recorder options, so none is passed.
        // The default on both platforms is AAC in an MPEG-4 container.
        await sound.startRecorder(getAbsolutePath(filePath));
        return filePath;
      });
    },

    async stop() {
      await enqueue(() => sound.stopRecorder());
    },
  };
}
