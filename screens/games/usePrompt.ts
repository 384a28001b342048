import {uniq} from 'es-toolkit/array';
import {useEffect, useRef, useState} from 'react';
import {useForegroundTimeout} from '../../components/hooks/useForegroundTimeout';
import {useStableCallback} from '../../components/hooks/useStableCallback';
import {useSound} from '../../contexts/SoundContext';

const IDLE_REPEAT_MS = 8000;
const IDLE_HINT_MS = 15000;

interface PromptOptions {
  /** The current item's prompt. It is spoken whenever its identity changes. */
  itemClipIds: string[];
  /** Spoken once, before the item's prompt. */
  introClipId: string | null;
  isPlaying: boolean;
  onHintTimeout: () => void;
}

interface Prompt {
  changePrompt: (clipIds: string[]) => void;
  replayPrompt: () => void;
  reportActivity: () => void;
}

/** Speaks the prompt, and repeats it and asks for a hint when the child is idle. */
export function usePrompt({
  itemClipIds,
  introClipId,
  isPlaying,
  onHintTimeout,
}: PromptOptions): Prompt {
  const sound = useSound();
  const clipIdsRef = useRef(itemClipIds);
  const [activityCount, setActivityCount] = useState(0);

  useEffect(() => {
    clipIdsRef.current = itemClipIds;
    sound.speak(
      introClipId ? uniq([introClipId, ...itemClipIds]) : itemClipIds,
    );
  }, [introClipId, itemClipIds, sound]);

  useForegroundTimeout(
    () => sound.speak(clipIdsRef.current),
    isPlaying ? IDLE_REPEAT_MS : null,
    activityCount,
  );
  useForegroundTimeout(
    onHintTimeout,
    isPlaying ? IDLE_HINT_MS : null,
    activityCount,
  );

  const reportActivity = useStableCallback(() =>
    setActivityCount(count => count + 1),
  );
  const changePrompt = useStableCallback((clipIds: string[]) => {
    clipIdsRef.current = clipIds;
    sound.speak(clipIds);
    reportActivity();
  });
  const replayPrompt = useStableCallback(() => {
    sound.speak(clipIdsRef.current);
  });

  return {changePrompt, replayPrompt, reportActivity};
}
