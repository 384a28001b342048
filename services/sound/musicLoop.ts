import {MUSIC_CLIP_ID} from '../../content/clips';
import type {AudioService} from '../types';
import {createPlaybackChannel} from './playbackChannel';

/** Both are above zero, so a play that settles at once cannot busy-loop. */
const RESTART_DELAY_MS = {ended: 500, failed: 10_000};

interface MusicLoop {
  /** Does nothing while the loop is running. */
  start(): void;
  stop(): Promise<void>;
}

export function createMusicLoop(audio: AudioService): MusicLoop {
  const channel = createPlaybackChannel(audio, 'music');
  let isRunning = false;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  async function playMusic(): Promise<void> {
    const result = await channel.play({clipId: MUSIC_CLIP_ID});
    if (isRunning && result !== 'interrupted') {
      restartTimer = setTimeout(playMusic, RESTART_DELAY_MS[result]);
    }
  }

  return {
    start() {
      if (!isRunning) {
        isRunning = true;
        playMusic();
      }
    },
    stop() {
      isRunning = false;
      clearTimeout(restartTimer);
      return channel.stop();
    },
  };
}
