import letterRows from './generated/letters.json';
import strokeRows from './source/strokes.json';
import {getWord, type Word} from './words';

/** Side length of the square that holds stroke coordinates; y points down. */
export const STROKE_BOX_SIZE = 100;

export type Stroke = readonly {x: number; y: number}[];

export interface Letter {
  index: number;
  /** Names the letter in stored progress; also its clip id. */
  contentId: string;
  glyph: string;
  nameLatin: string;
  nameThaana: string;
  pictureWord: Word;
  strokes: readonly Stroke[];
}

export const LETTERS: readonly Letter[] = letterRows.map((row, index) => ({
  index,
  contentId: `letter-${row.nameLatin}`,
  glyph: row.glyph,
  nameLatin: row.nameLatin,
  nameThaana: row.nameThaana,
  pictureWord: getWord(row.pictureWordId),
  strokes: strokeRows[index].strokes.map(stroke =>
    stroke.map(([x, y]) => ({x, y})),
  ),
}));

export function isLetter(item: Letter | Word): item is Letter {
  return 'glyph' in item;
}
