import {createSound} from 'react-native-nitro-sound';
import {createSerialQueue} from './serialQueue';

export interface Player {
  /** Resolves when playback ends, is stopped or is replaced. */
  play(uri: string): Promise<void>;
  stop(): Promise<void>;
}

export function createPlayer(): Player {
  const sound = createSound();
  // nitro-sound runs each call on a thread pool, so overlapping calls race.
  const enqueue = createSerialQueue();
  // The end event does not fire on stop, so play() and stop() call this.
  let resolvePlayback: (() => void) | undefined;

  return {
    play(uri) {
      return new Promise((resolve, reject) => {
        resolvePlayback?.();
        resolvePlayback = resolve;

        enqueue(async () => {
          // Stopping first keeps the previous end event from the new listener.
          await sound.stopPlayer();
          const isLatestRequest = resolvePlayback === resolve;
          if (isLatestRequest) {
            // A sound has one end listener; this replaces the previous one.
            sound.addPlaybackEndListener(() => resolve());
            await sound.startPlayer(uri);
          }
        }).catch(reject);
      });
    },

    async stop() {
      resolvePlayback?.();
      resolvePlayback = undefined;
      await enqueue(() => sound.stopPlayer());
    },
  };
}
