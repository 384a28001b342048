import type {AudioChannel, AudioService, AudioSource} from '../types';
import {getClipUri} from './clipUri';
import {createPlayer, type Player} from './player';
import {createRecorder} from './recorder';
import {
  deleteFile,
  getAbsolutePath,
  hasFile,
  listFiles,
} from './recordingFiles';

function getSourceUri(source: AudioSource): string {
  return 'clipId' in source
    ? getClipUri(source.clipId)
    : getAbsolutePath(source.filePath);
}

export function createAudioService(): AudioService {
  const players: Record<AudioChannel, Player> = {
    music: createPlayer(),
    speech: createPlayer(),
    feedback: createPlayer(),
    effect: createPlayer(),
  };
  const {record, stop} = createRecorder();

  return {
    async play(source, channel) {
      await players[channel].play(getSourceUri(source));
    },
    stopPlayback: channel => players[channel].stop(),
    record,
    stop,
    exists: hasFile,
    listFiles,
    delete: deleteFile,
  };
}
