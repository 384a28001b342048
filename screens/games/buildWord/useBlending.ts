import {useState} from 'react';
import {getPhraseClipId, getSyllableClipId} from '../../../content/clips';
import type {Word} from '../../../content/words';
import {useSound} from '../../../contexts/SoundContext';

interface Blending {
  startBlending: () => Promise<void>;
  isSlotLit: (slotIndex: number) => boolean;
  isWordLit: boolean;
  /** True once the whole word has been spoken, or the speech was interrupted. */
  isBlended: boolean;
}

/** Speaks a word syllable by syllable and then whole, and tracks the part that is being spoken. */
export function useBlending(word: Word): Blending {
  const sound = useSound();
  const [clipIndex, setClipIndex] = useState(-1);
  const wordClipIndex = word.syllables.length;
  const isWordLit = clipIndex >= wordClipIndex;

  async function startBlending(): Promise<void> {
    const clipIds = [
      ...word.syllables.map(getSyllableClipId),
      word.contentId,
      // The next item waits for speech to end, so the dhoni departs during this clip.
      getPhraseClipId('well-done'),
    ];
    await sound.speak(clipIds, setClipIndex);
    setClipIndex(clipIds.length);
  }

  return {
    startBlending,
    isSlotLit: slotIndex => isWordLit || slotIndex === clipIndex,
    isWordLit,
    isBlended: clipIndex > wordClipIndex,
  };
}
