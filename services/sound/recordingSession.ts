import {noop} from 'es-toolkit/function';
import {withTimeout} from 'es-toolkit/promise';
import type {Recording} from '../../domain/types';
import type {AudioService} from '../types';
import type {SoundPlayer} from './soundPlayer';

export const MAX_RECORDING_MS = 5000;
const MIN_RECORDING_MS = 300;
/** Android can reject stop() for a recording shorter than this. */
const MIN_ENCODABLE_MS = 1000;
const RECORDER_TIMEOUT_MS = 5000;

/** A recorded file that has no Recording row until the parent keeps it. */
export type Draft = Omit<Recording, 'contentId'>;

export type RecordingResult =
  | {status: 'recorded'; draft: Draft}
  | {status: 'denied' | 'too-short' | 'failed' | 'cancelled'};

export interface RecordingSession {
  /** Never rejects. Only the status 'recorded' leaves a file. */
  result: Promise<RecordingResult>;
  stop(): void;
  cancel(): void;
}

interface RecordingSessionOptions {
  audio: AudioService;
  sound: SoundPlayer;
  /** Resolves when the microphone is available, with false when it is denied. */
  acquireMicrophone(): Promise<boolean>;
  onStart(): void;
}

/** Records until stop, cancel or MAX_RECORDING_MS, with all playback stopped. */
export function startRecordingSession({
  audio,
  sound,
  acquireMicrophone,
  onStart,
}: RecordingSessionOptions): RecordingSession {
  let isCancelled = false;
  let requestStop = noop;
  const stopRequest = new Promise<void>(resolve => {
    requestStop = resolve;
  });

  /** Resolves with false when the recorder produced no valid file. */
  function stopRecorder(): Promise<boolean> {
    return withTimeout(() => audio.stop(), RECORDER_TIMEOUT_MS).then(
      () => true,
      () => false,
    );
  }

  async function startRecorder(): Promise<string> {
    await withTimeout(
      () => sound.updateConditions({isRecording: true}),
      RECORDER_TIMEOUT_MS,
    );
    try {
      return await withTimeout(() => audio.record(), RECORDER_TIMEOUT_MS);
    } catch (error) {
      // A start that completes after its timeout would leave the microphone open.
      stopRecorder();
      throw error;
    }
  }

  /** Resolves with the elapsed time in milliseconds. */
  async function waitForStop(): Promise<number> {
    const startMs = performance.now();
    const timer = setTimeout(requestStop, MAX_RECORDING_MS);
    await stopRequest;
    clearTimeout(timer);
    return Math.round(performance.now() - startMs);
  }

  async function recordDraft(): Promise<RecordingResult> {
    if (!(await acquireMicrophone())) {
      return {status: 'denied'};
    }
    if (isCancelled) {
      return {status: 'cancelled'};
    }
    const filePath = await startRecorder();
    onStart();
    const durationMs = await waitForStop();
    const isEncoded = await stopRecorder();

    if (!isCancelled && isEncoded && durationMs >= MIN_RECORDING_MS) {
      const recordedAt = new Date().toISOString();
      return {status: 'recorded', draft: {filePath, durationMs, recordedAt}};
    }
    audio.delete(filePath).catch(noop);
    if (isCancelled) {
      return {status: 'cancelled'};
    }
    return {status: durationMs < MIN_ENCODABLE_MS ? 'too-short' : 'failed'};
  }

  return {
    result: recordDraft()
      .catch((): RecordingResult => ({status: 'failed'}))
      .finally(() => {
        sound.updateConditions({isRecording: false});
      }),
    stop: requestStop,
    cancel() {
      isCancelled = true;
      requestStop();
    },
  };
}
