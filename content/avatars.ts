import {getWord, type Word} from './words';

// A stored avatarId is a 1-based index into this list: never reorder it.
const AVATAR_WORD_IDS = [
  'turtle',
  'octopus',
  'parrot',
  'cat',
  'whale',
  'crab',
  'rabbit',
  'butterfly',
  'lion',
  'elephant',
  'owl',
  'frog',
];

export const AVATAR_IDS: readonly number[] = AVATAR_WORD_IDS.map(
  (_wordId, index) => index + 1,
);

export function getAvatarWord(avatarId: number): Word {
  return getWord(AVATAR_WORD_IDS[avatarId - 1]);
}
