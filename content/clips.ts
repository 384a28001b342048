import type {PhraseId} from './phrases';

// The clip id of a letter or a word is its contentId.

export const FEEDBACK_CLIP_IDS = ['wow', 'try-again'] as const;
export type FeedbackClipId = (typeof FEEDBACK_CLIP_IDS)[number];

export const EFFECT_CLIP_IDS = [
  'pop',
  'flip',
  'star',
  'splash',
  'chime',
] as const;
export type EffectClipId = (typeof EFFECT_CLIP_IDS)[number];

export const MUSIC_CLIP_ID = 'music';

export function getPhraseClipId(phraseId: PhraseId): string {
  return `phrase-${phraseId}`;
}

/** Asset names must be ASCII, so the id holds hexadecimal code points. */
export function getSyllableClipId(syllable: string): string {
  const codePoints = [...syllable].map(character =>
    character.charCodeAt(0).toString(16),
  );
  return `syllable-${codePoints.join('-')}`;
}
