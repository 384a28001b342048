import {noop} from 'es-toolkit/function';
import {useEffect, useRef, useState} from 'react';
import {useIsForeground} from '../../../components/hooks/useIsForeground';
import {useStableCallback} from '../../../components/hooks/useStableCallback';
import {useRecordings} from '../../../contexts/RecordingsContext';
import {useServices} from '../../../contexts/ServicesContext';
import {useSound} from '../../../contexts/SoundContext';
import type {
  Draft,
  RecordingResult,
  RecordingSession,
} from '../../../services/sound/recordingSession';
import type {Microphone} from './useMicrophone';

export const DOUBLE_TAP_MS = 350;

export type RecorderStatus =
  | 'idle'
  | 'starting'
  | 'recording'
  | RecordingResult['status']
  | 'saving'
  | 'kept'
  | 'deleted';

export interface Recorder {
  status: RecorderStatus;
  isCustom: boolean;
  startRecording(): void;
  stopRecording(): void;
  /** Plays the draft if there is one, and otherwise what children hear. */
  playCurrent(): void;
  keepDraft(): void;
  discardDraft(): void;
  deleteRecording(): void;
  openSettings(): void;
}

/** The recorder of one contentId. Key the calling component by contentId. */
export function useRecorder(
  contentId: string,
  microphone: Microphone,
): Recorder {
  const {audio} = useServices();
  const {recordings, keepRecording, removeRecording} = useRecordings();
  const sound = useSound();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<RecorderStatus>('idle');
  const sessionRef = useRef<RecordingSession | null>(null);
  const draftRef = useRef<Draft | null>(null);
  const stoppedAtMsRef = useRef(-Infinity);

  const releaseResources = useStableCallback(() => {
    sessionRef.current?.cancel();
    sound.stopSpeech();
    if (draftRef.current) {
      audio.delete(draftRef.current.filePath).catch(noop);
      draftRef.current = null;
    }
  });
  useEffect(() => releaseResources, [releaseResources]);

  useEffect(() => {
    if (status === 'recording' && !isForeground) {
      sessionRef.current?.cancel();
    }
  }, [status, isForeground]);

  async function startRecording(): Promise<void> {
    // Record replaces Stop, so a double tap on Stop would discard the draft.
    const isDoubleTap =
      performance.now() - stoppedAtMsRef.current < DOUBLE_TAP_MS;
    if (sessionRef.current || isDoubleTap) {
      return;
    }
    releaseResources();
    setStatus('starting');
    sessionRef.current = microphone.startSession(() => setStatus('recording'));
    const result = await sessionRef.current.result;
    sessionRef.current = null;
    setStatus(result.status);
    if (result.status === 'recorded') {
      stoppedAtMsRef.current = performance.now();
      draftRef.current = result.draft;
      playCurrent();
    }
  }

  function playCurrent(): void {
    if (draftRef.current) {
      sound.playFile(draftRef.current.filePath);
    } else {
      sound.speak([contentId]);
    }
  }

  async function keepDraft(): Promise<void> {
    const draft = draftRef.current;
    if (!draft) {
      return;
    }
    // Cleared during the write, so that unmounting cannot delete a saved file.
    draftRef.current = null;
    setStatus('saving');
    const isSaved = await keepRecording({...draft, contentId});
    draftRef.current = isSaved ? null : draft;
    setStatus(isSaved ? 'kept' : 'recorded');
  }

  return {
    status,
    isCustom: recordings.has(contentId),
    startRecording,
    stopRecording: () => sessionRef.current?.stop(),
    playCurrent,
    keepDraft,
    discardDraft() {
      releaseResources();
      setStatus('idle');
    },
    async deleteRecording() {
      sound.stopSpeech();
      if (await removeRecording(contentId)) {
        setStatus('deleted');
      }
    },
    openSettings() {
      microphone.openSettings();
      setStatus('idle');
    },
  };
}
