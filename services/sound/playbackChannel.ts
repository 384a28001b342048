import {noop} from 'es-toolkit/function';
import type {AudioChannel, AudioService, AudioSource} from '../types';

/** Above the longest source of each channel; the end event is not reliable. */
const PLAYBACK_TIMEOUT_MS: Record<AudioChannel, number> = {
  music: 60_000,
  speech: 7_000,
  feedback: 2_500,
  effect: 3_000,
};

type PlaybackResult = 'ended' | 'failed' | 'interrupted';

export interface PlaybackChannel {
  /** Replaces the current source. Never rejects; a timeout counts as 'ended'. */
  play(source: AudioSource): Promise<PlaybackResult>;
  /** Resolves the pending play with 'interrupted' at once. Never rejects. */
  stop(): Promise<void>;
  /** Returns the pending play, or null while the channel is idle. */
  getPlayback(): Promise<PlaybackResult> | null;
}

export function createPlaybackChannel(
  audio: AudioService,
  channel: AudioChannel,
): PlaybackChannel {
  let playback: Promise<PlaybackResult> | null = null;
  let settlePlayback: ((result: PlaybackResult) => void) | null = null;
  let latestStop = Promise.resolve();

  function play(source: AudioSource): Promise<PlaybackResult> {
    settlePlayback?.('interrupted');
    playback = new Promise(resolve => {
      const timer = setTimeout(
        () => stopWithResult('ended'),
        PLAYBACK_TIMEOUT_MS[channel],
      );

      function settle(result: PlaybackResult): void {
        if (settlePlayback === settle) {
          clearTimeout(timer);
          playback = null;
          settlePlayback = null;
          resolve(result);
        }
      }

      settlePlayback = settle;
      audio.play(source, channel).then(
        () => settle('ended'),
        () => settle('failed'),
      );
    });
    return playback;
  }

  function stopWithResult(result: PlaybackResult): Promise<void> {
    if (settlePlayback) {
      settlePlayback(result);
      latestStop = audio.stopPlayback(channel).catch(noop);
    }
    return latestStop;
  }

  return {
    play,
    stop: () => stopWithResult('interrupted'),
    getPlayback: () => playback,
  };
}
