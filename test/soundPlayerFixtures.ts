import {createSoundPlayer} from '../services/sound/soundPlayer';
import {CLIP_DURATION_MS, createFakeAudio} from './fakeAudio';

export const RECORDING_PATH = 'haa.m4a';

export function createPlayer() {
  const audio = createFakeAudio();
  const filePaths = new Map();
  const onFileMissing = jest.fn();
  const player = createSoundPlayer(audio, {
    getFilePath: contentId => filePaths.get(contentId),
    onFileMissing,
  });
  return {audio, player, filePaths, onFileMissing};
}

export function createPlayerWithRecording() {
  const context = createPlayer();
  context.filePaths.set('letter-haa', RECORDING_PATH);
  context.audio.files.add(RECORDING_PATH);
  return context;
}

export function advanceByClips(clipCount) {
  return jest.advanceTimersByTimeAsync(clipCount * CLIP_DURATION_MS);
}
