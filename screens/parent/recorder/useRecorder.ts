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
import {
  getInitialItem,
  getNextItem,
  getUnrecordedItems,
  LETTERS_TOPIC,
  type RecordableItem,
} from './recordableItems';
import {useMicrophone} from './useMicrophone';

export type ItemStatus =
  | 'idle'
  | 'starting'
  | 'recording'
  | RecordingResult['status']
  | 'saving'
  | 'kept'
  | 'deleted';

export interface Recorder {
  item: RecordableItem;
  status: ItemStatus | 'topic-finished';
  isCustom: boolean;
  hasDraft: boolean;
  /** Discards the draft of the previous item. */
  selectItem(item: RecordableItem): void;
  /** Finishes the topic after its last item. */
  selectNextItem(): void;
  startRecording(): void;
  stopRecording(): void;
  /** Plays the draft if there is one, and otherwise what children hear. */
  playCurrent(): void;
  /** Finishes the topic when item was its only one without a recording. */
  keepDraft(): void;
  /** Also cancels a recording in progress. */
  discardDraft(): void;
  deleteRecording(): void;
  openSettings(): void;
}

/** Holds the selected item and the state of its recording. */
export function useRecorder(): Recorder {
  const {audio} = useServices();
  const {recordings, keepRecording, removeRecording} = useRecordings();
  const sound = useSound();
  const microphone = useMicrophone();
  const isForeground = useIsForeground();
  const [item, setItem] = useState(() =>
    getInitialItem(LETTERS_TOPIC, recordings),
  );
  const [status, setStatus] = useState<Recorder['status']>('idle');
  const sessionRef = useRef<RecordingSession | null>(null);
  const draftRef = useRef<Draft | null>(null);
  const {contentId, topic} = item;
  const isCustom = recordings.has(contentId);

  const releaseResources = useStableCallback(() => {
    sessionRef.current?.cancel();
    sessionRef.current = null;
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

  function discardDraft(): void {
    releaseResources();
    setStatus('idle');
  }

  function selectItem(newItem: RecordableItem): void {
    // A failed write restores the draft, which must stay with its own item.
    if (status !== 'saving') {
      discardDraft();
      setItem(newItem);
    }
  }

  function selectNextItem(): void {
    const nextItem = getNextItem(item);
    if (nextItem) {
      selectItem(nextItem);
    } else {
      releaseResources();
      setStatus('topic-finished');
    }
  }

  async function startRecording(): Promise<void> {
    if (sessionRef.current) {
      return;
    }
    releaseResources();
    setStatus('starting');
    // Once released, a session is no longer in sessionRef and sets no status.
    const session = microphone.startSession(() => {
      if (sessionRef.current === session) {
        setStatus('recording');
      }
    });
    sessionRef.current = session;
    const result = await session.result;
    if (sessionRef.current !== session) {
      return;
    }
    sessionRef.current = null;
    setStatus(result.status);
    if (result.status === 'recorded') {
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
    const completesTopic =
      !isCustom && getUnrecordedItems(topic, recordings).length === 1;
    // Cleared during the write, so that unmounting cannot delete a saved file.
    draftRef.current = null;
    setStatus('saving');
    if (await keepRecording({...draft, contentId})) {
      setStatus(completesTopic ? 'topic-finished' : 'kept');
    } else {
      draftRef.current = draft;
      setStatus('recorded');
    }
  }

  async function deleteRecording(): Promise<void> {
    sound.stopSpeech();
    if (await removeRecording(contentId)) {
      setStatus('deleted');
    }
  }

  function openSettings(): void {
    microphone.openSettings();
    setStatus('idle');
  }

  return {
    item,
    status,
    isCustom,
    hasDraft: status === 'recorded',
    selectItem,
    selectNextItem,
    startRecording,
    stopRecording: () => sessionRef.current?.stop(),
    playCurrent,
    keepDraft,
    discardDraft,
    deleteRecording,
    openSettings,
  };
}
