import type {EffectClipId, FeedbackClipId} from '../../content/clips';
import type {AudioService} from '../types';
import {createMusicLoop} from './musicLoop';
import {createPlaybackChannel} from './playbackChannel';
import {
  createSpeechPlayer,
  type RecordingLookup,
  type SpeechPlayer,
} from './speechPlayer';

interface SoundConditions {
  sfxOn: boolean;
  musicOn: boolean;
  isForeground: boolean;
  /** On iOS, starting a player makes the audio session playback-only. */
  isRecording: boolean;
}

/** No method rejects, and every playback has a timeout. */
export interface SoundPlayer extends Pick<SpeechPlayer, 'speak' | 'playFile'> {
  /** Stops speech and replaces earlier feedback. Does nothing unless sfxOn. */
  playFeedback(clipId: FeedbackClipId): void;
  /** Replaces the earlier effect. Does nothing unless sfxOn. */
  playEffect(clipId: EffectClipId): void;
  stopSpeech(): void;
  /** Stops speech, feedback and effects; music continues. */
  stopAll(): void;
  /** Resolves when neither speech nor feedback is playing. */
  waitForSilence(): Promise<void>;
  /** Music plays while any request is open. Returns the release function. */
  requestMusic(): () => void;
  /** Resolves when the channels that the changes silence have stopped. */
  updateConditions(changes: Partial<SoundConditions>): Promise<void>;
}

export function createSoundPlayer(
  audio: AudioService,
  recordings: RecordingLookup,
): SoundPlayer {
  const feedback = createPlaybackChannel(audio, 'feedback');
  const effect = createPlaybackChannel(audio, 'effect');
  const speech = createSpeechPlayer(audio, recordings, feedback);
  const music = createMusicLoop(audio);
  const conditions: SoundConditions = {
    sfxOn: true,
    musicOn: true,
    isForeground: true,
    isRecording: false,
  };
  let musicRequestCount = 0;

  function canPlay(): boolean {
    return conditions.isForeground && !conditions.isRecording;
  }

  async function stopClips(): Promise<void> {
    await Promise.all([speech.stop(), feedback.stop(), effect.stop()]);
  }

  async function updateMusic(): Promise<void> {
    if (canPlay() && conditions.musicOn && musicRequestCount > 0) {
      music.start();
    } else {
      await music.stop();
    }
  }

  return {
    async speak(clipIds, onClipStart) {
      // Applies a deferred music release before the speech starts.
      updateMusic();
      return canPlay() && speech.speak(clipIds, onClipStart);
    },
    playFile(filePath) {
      if (canPlay()) {
        speech.playFile(filePath);
      }
    },
    playFeedback(clipId) {
      if (canPlay() && conditions.sfxOn) {
        speech.stop();
        feedback.play({clipId});
      }
    },
    playEffect(clipId) {
      if (canPlay() && conditions.sfxOn) {
        effect.play({clipId});
      }
    },
    stopSpeech() {
      speech.stop();
    },
    stopAll() {
      stopClips();
    },
    async waitForSilence() {
      while (speech.getSequence() || feedback.getPlayback()) {
        await Promise.all([speech.getSequence(), feedback.getPlayback()]);
      }
    },
    requestMusic() {
      musicRequestCount += 1;
      updateMusic();
      return () => {
        musicRequestCount -= 1;
        // Deferred, so that a request from the next screen prevents a restart.
        setTimeout(updateMusic, 0);
      };
    },
    async updateConditions(changes) {
      Object.assign(conditions, changes);
      await Promise.all([updateMusic(), canPlay() ? null : stopClips()]);
    },
  };
}
