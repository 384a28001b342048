import {getWord, type Word} from './words';

// Raising a star count takes the sticker away from children who have it.
const REQUIRED_STARS = {
  'coconut-palm': 1,
  fish: 5,
  sun: 9,
  turtle: 14,
  house: 20,
  kite: 26,
  dhoni: 33,
  'hermit-crab': 40,
  crow: 48,
  coral: 57,
  swing: 66,
  butterfly: 76,
  tuna: 87,
  'young-coconut': 98,
  rain: 110,
  dolphin: 123,
  drum: 136,
  aeroplane: 150,
  ray: 165,
  mosque: 180,
  moon: 196,
  flag: 213,
  rainbow: 231,
  'whale-shark': 250,
};

/** The id of the sticker's word. */
export type StickerId = keyof typeof REQUIRED_STARS;

export interface Sticker {
  id: StickerId;
  word: Word;
  /** A picture of the word with a white border. */
  imageId: string;
  requiredStars: number;
}

/** In the order of unlocking. */
export const STICKERS: readonly Sticker[] = Object.entries(REQUIRED_STARS).map(
  ([id, requiredStars]) => ({
    id: id as StickerId,
    word: getWord(id),
    imageId: `sticker-${id}`,
    requiredStars,
  }),
);
