import {getWord, type Word} from './words';

/** The parts of the island scene, from top to bottom. */
export const STICKER_ZONES = ['sky', 'land', 'sea'] as const;

type StickerZone = (typeof STICKER_ZONES)[number];

export interface Sticker {
  word: Word;
  zone: StickerZone;
  requiredStars: number;
}

// Raising a star count takes the sticker away from children who have it.
const STICKER_ROWS: [
  wordId: string,
  zone: StickerZone,
  requiredStars: number,
][] = [
  ['coconut-palm', 'land', 1],
  ['fish', 'sea', 5],
  ['sun', 'sky', 9],
  ['turtle', 'sea', 14],
  ['house', 'land', 20],
  ['kite', 'sky', 26],
  ['dhoni', 'sea', 33],
  ['hermit-crab', 'land', 40],
  ['crow', 'sky', 48],
  ['coral', 'sea', 57],
  ['swing', 'land', 66],
  ['butterfly', 'sky', 76],
  ['tuna', 'sea', 87],
  ['young-coconut', 'land', 98],
  ['rain', 'sky', 110],
  ['dolphin', 'sea', 123],
  ['drum', 'land', 136],
  ['aeroplane', 'sky', 150],
  ['ray', 'sea', 165],
  ['mosque', 'land', 180],
  ['moon', 'sky', 196],
  ['flag', 'land', 213],
  ['rainbow', 'sky', 231],
  ['whale-shark', 'sea', 250],
];

export const STICKERS: readonly Sticker[] = STICKER_ROWS.map(
  ([wordId, zone, requiredStars]) => ({
    word: getWord(wordId),
    zone,
    requiredStars,
  }),
);
