import {
  createContext,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useIsForeground} from '../components/hooks/useIsForeground';
import {useStableCallback} from '../components/hooks/useStableCallback';
import {
  createSoundPlayer,
  type SoundPlayer,
} from '../services/sound/soundPlayer';
import {useRecordings} from './RecordingsContext';
import {useServices} from './ServicesContext';
import {useSettings} from './SettingsContext';
import {useRequiredContext} from './useRequiredContext';

const SoundContext = createContext<SoundPlayer | null>(null);

export function SoundProvider({children}: {children: ReactNode}): ReactElement {
  const {audio} = useServices();
  const {sfxOn, musicOn} = useSettings().settings;
  const {recordings, removeRecording} = useRecordings();
  const isForeground = useIsForeground();

  const getFilePath = useStableCallback(
    (contentId: string) => recordings.get(contentId)?.filePath,
  );
  const onFileMissing = useStableCallback(removeRecording);
  const [player] = useState(() =>
    createSoundPlayer(audio, {getFilePath, onFileMissing}),
  );

  // A layout effect runs before the effects of screens that start a sound.
  useLayoutEffect(() => {
    player.updateConditions({sfxOn, musicOn, isForeground});
  }, [player, sfxOn, musicOn, isForeground]);

  useEffect(() => player.stopAll, [player]);

  return <SoundContext value={player}>{children}</SoundContext>;
}

/** The player and its methods keep their identity across renders. */
export function useSound(): SoundPlayer {
  return useRequiredContext(SoundContext);
}

/** Music plays while any mounted caller passes isPlaying = true. */
export function useMusic(isPlaying: boolean): void {
  const {requestMusic} = useSound();
  useEffect(
    () => (isPlaying ? requestMusic() : undefined),
    [isPlaying, requestMusic],
  );
}

/** Speaks clipId on mount and when it changes; null is silent. Unmounting stops the speech. */
export function useSpeech(clipId: string | null): void {
  const {speak, stopSpeech} = useSound();
  useEffect(() => {
    if (clipId === null) {
      return;
    }
    speak([clipId]);
    return stopSpeech;
  }, [clipId, speak, stopSpeech]);
}
