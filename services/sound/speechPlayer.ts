import {noop} from 'es-toolkit/function';
import type {AudioService} from '../types';
import {createPlaybackChannel, type PlaybackChannel} from './playbackChannel';

export interface RecordingLookup {
  /** Returns the filePath of the parent's recording of contentId, if any. */
  getFilePath(contentId: string): string | undefined;
  onFileMissing(contentId: string): void;
}

export interface SpeechPlayer {
  /**
   * Replaces earlier speech with clipIds, played in order once the feedback
   * channel is idle. A parent's recording takes priority over the bundled clip.
   * Resolves with false when interrupted.
   */
  speak(
    clipIds: readonly string[],
    onClipStart?: (index: number) => void,
  ): Promise<boolean>;
  /** Replaces earlier speech with a file that has no Recording row yet. */
  playFile(filePath: string): void;
  stop(): Promise<void>;
  /** Returns the pending speak, or null while there is none. */
  getSequence(): Promise<boolean> | null;
}

export function createSpeechPlayer(
  audio: AudioService,
  recordings: RecordingLookup,
  feedbackChannel: PlaybackChannel,
): SpeechPlayer {
  const channel = createPlaybackChannel(audio, 'speech');
  let latestSequenceId = 0;
  let sequence: Promise<boolean> | null = null;

  function stop(): Promise<void> {
    latestSequenceId += 1;
    sequence = null;
    return channel.stop();
  }

  async function reportIfMissing(
    contentId: string,
    filePath: string,
  ): Promise<void> {
    const fileExists = await audio.exists(filePath);
    if (!fileExists && recordings.getFilePath(contentId) === filePath) {
      recordings.onFileMissing(contentId);
    }
  }

  async function playClip(clipId: string, sequenceId: number): Promise<void> {
    const filePath = recordings.getFilePath(clipId);
    if (filePath) {
      if ((await channel.play({filePath})) !== 'failed') {
        return;
      }
      // A rejected play does not prove that the file is missing.
      reportIfMissing(clipId, filePath).catch(noop);
    }
    if (sequenceId === latestSequenceId) {
      await channel.play({clipId});
    }
  }

  async function playSequence(
    clipIds: readonly string[],
    onClipStart?: (index: number) => void,
  ): Promise<boolean> {
    const sequenceId = latestSequenceId;
    // Without feedback there is no await, so the first clip starts synchronously.
    if (feedbackChannel.getPlayback()) {
      await feedbackChannel.getPlayback();
    }
    for (const [index, clipId] of clipIds.entries()) {
      if (sequenceId !== latestSequenceId) {
        return false;
      }
      onClipStart?.(index);
      await playClip(clipId, sequenceId);
    }
    return sequenceId === latestSequenceId;
  }

  return {
    speak(clipIds, onClipStart) {
      stop();
      const newSequence = playSequence(clipIds, onClipStart).finally(() => {
        if (sequence === newSequence) {
          sequence = null;
        }
      });
      sequence = newSequence;
      return newSequence;
    },
    playFile(filePath) {
      stop();
      channel.play({filePath});
    },
    stop,
    getSequence: () => sequence,
  };
}
